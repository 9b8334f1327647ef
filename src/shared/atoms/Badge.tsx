import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "@/src/shared/theme/tokens";
import { useTheme } from "@/src/shared/theme/useTheme";
import { Text } from "./Text";

export const TINT_OF = { accent: "tint", warning: "warningTint", danger: "dangerTint" } as const;

export type Emphasis = keyof typeof TINT_OF;

interface BadgeProps {
    label: string;
    tone?: Emphasis;
}

export function Badge({ label, tone = "accent" }: BadgeProps): ReactNode {
    const { colors } = useTheme();
    return (
        <View style={[styles.badge, { backgroundColor: colors[TINT_OF[tone]] }]}>
            <Text type="tag" tone={tone}>
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { paddingHorizontal: SPACE.sm, paddingVertical: 2, borderRadius: RADIUS.sm, maxWidth: "100%" },
});
