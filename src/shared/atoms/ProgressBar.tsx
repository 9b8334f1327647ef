import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Hue } from "@/src/shared/theme/palettes";
import { RADIUS } from "@/src/shared/theme/tokens";
import { useTheme } from "@/src/shared/theme/useTheme";

interface ProgressBarProps {
    label: string;
    /** From 0 to 1; more fills the bar. */
    share: number;
    hue?: Hue;
}

export function ProgressBar({ label, share, hue }: ProgressBarProps): ReactNode {
    const { colors } = useTheme();
    const percent = Math.round(Math.min(1, Math.max(0, share || 0)) * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[styles.bar, { backgroundColor: hue?.tint ?? colors.tint }]}
        >
            <View style={[styles.bar, { width: `${percent}%`, backgroundColor: hue?.ink ?? colors.accent }]} />
        </View>
    );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: RADIUS.pill } });
