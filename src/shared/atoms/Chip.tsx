import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "@/src/shared/theme/themedStyles";
import { RADIUS, SPACE } from "@/src/shared/theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface ChipProps {
    label: string;
    onPress(): void;
    role?: "button" | "radio" | "checkbox";
    checked?: boolean;
    icon?: IconName;
    /** Shows the icon alone, where there is no room for the label. */
    iconOnly?: boolean;
}

export function Chip({ label, onPress, role = "button", checked, icon, iconOnly }: ChipProps): ReactNode {
    const styles = useStyles();
    const tone = checked ? "onAccent" : "text";
    return (
        <Tappable role={role} aria-label={label} aria-checked={checked} onPress={() => onPress()}>
            <View style={[styles.pill, checked && styles.checked]}>
                {icon && <Icon name={icon} size={iconOnly ? 20 : 16} tone={tone} />}
                {!iconOnly && (
                    <Text type="label" tone={tone}>
                        {label}
                    </Text>
                )}
            </View>
        </Tappable>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    pill: {
        minHeight: 36,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: SPACE.xs,
        paddingHorizontal: SPACE.sm + SPACE.xs,
        borderRadius: RADIUS.pill,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.card,
    },
    checked: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
