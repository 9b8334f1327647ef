import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "@/src/shared/atoms/Icon";
import { Tappable } from "@/src/shared/atoms/Tappable";
import { Text } from "@/src/shared/atoms/Text";
import type { Field } from "@/src/shared/hooks/useForm";
import { themedStyles } from "@/src/shared/theme/themedStyles";
import { RADIUS, SPACE } from "@/src/shared/theme/tokens";
import { FieldFrame } from "./FieldFrame";
import { useEqualShare } from "./useEqualShare";

interface ChoiceProps<T extends string> extends Field<T> {
    label: string;
    options: readonly T[];
    nameOf(option: T): string;
    icons?: Record<T, IconName>;
}

export function Choice<T extends string>({
    label,
    options,
    nameOf,
    icons,
    value,
    onChange,
}: ChoiceProps<T>): ReactNode {
    const styles = useStyles();
    const share = useEqualShare();
    return (
        <FieldFrame label={label}>
            <View role="radiogroup" aria-label={label} style={styles.options}>
                {options.map((option) => {
                    const checked = option === value;
                    const tone = checked ? "accent" : "text";
                    return (
                        <Tappable
                            key={option}
                            role="radio"
                            aria-checked={checked}
                            onPress={() => onChange(option)}
                            style={[styles.option, share, checked && styles.checked]}
                        >
                            {icons && <Icon name={icons[option]} size={16} tone={tone} />}
                            <Text type="label" tone={tone} centered>
                                {nameOf(option)}
                            </Text>
                        </Tappable>
                    );
                })}
            </View>
        </FieldFrame>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    options: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
    option: {
        flexDirection: "row",
        alignItems: "center",
        gap: SPACE.xs,
        padding: SPACE.xs,
        borderRadius: RADIUS.md,
        borderWidth: 1.5,
        borderColor: colors.border,
        backgroundColor: colors.card,
    },
    checked: { borderColor: colors.accent, backgroundColor: colors.tint },
}));
