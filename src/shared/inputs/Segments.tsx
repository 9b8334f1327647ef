import type { ReactNode } from "react";
import { View } from "react-native";
import { Tappable } from "@/src/shared/atoms/Tappable";
import { Text } from "@/src/shared/atoms/Text";
import type { Field } from "@/src/shared/hooks/useForm";
import { themedStyles } from "@/src/shared/theme/themedStyles";
import { RADIUS, SPACE } from "@/src/shared/theme/tokens";
import { useEqualShare } from "./useEqualShare";

interface SegmentsProps<T> extends Field<T> {
    label: string;
    options: readonly T[];
    nameOf(option: T): string;
}

/** Switches what a screen shows. More than three wrap onto a second line, so that none is hidden. */
export function Segments<T extends string | number>({
    label,
    options,
    nameOf,
    value,
    onChange,
}: SegmentsProps<T>): ReactNode {
    const styles = useStyles();
    const share = useEqualShare();
    return (
        <View role="tablist" aria-label={label} style={styles.track}>
            {options.map((option) => (
                <Tappable
                    key={option}
                    role="tab"
                    aria-selected={option === value}
                    onPress={() => onChange(option)}
                    style={[styles.segment, share, option === value && styles.active]}
                >
                    <Text type="label" tone={option === value ? "onAccent" : "muted"} centered>
                        {nameOf(option)}
                    </Text>
                </Tappable>
            ))}
        </View>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    track: {
        flexDirection: "row",
        flexWrap: "wrap",
        padding: 2,
        borderRadius: RADIUS.md,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.card,
    },
    segment: { padding: SPACE.xs, borderRadius: RADIUS.md - 2 },
    active: { backgroundColor: colors.accent },
}));
