import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { themedStyles } from "@/src/shared/theme/themedStyles";
import { RADIUS, SPACE } from "@/src/shared/theme/tokens";
import { useTheme } from "@/src/shared/theme/useTheme";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface ButtonProps {
    label: string;
    onPress(): void;
    look?: "solid" | "tinted" | "outlined" | "text";
    icon?: IconName;
    danger?: boolean;
    busy?: boolean;
    disabled?: boolean;
    /** Shares the width of a row. */
    fill?: boolean;
}

export function Button({ label, onPress, look = "solid", icon, danger, busy, disabled, fill }: ButtonProps): ReactNode {
    const styles = useStyles();
    const { colors } = useTheme();
    const hue = danger ? colors.danger : colors.accent;
    const ink = look === "solid" ? colors.onAccent : hue;

    return (
        <Tappable
            aria-busy={busy}
            disabled={disabled || busy}
            onPress={() => onPress()}
            style={[
                styles.button,
                look === "solid" ? { backgroundColor: hue } : styles[look],
                fill && styles.fill,
                disabled && styles.disabled,
            ]}
        >
            {busy ? <ActivityIndicator aria-hidden color={ink} /> : icon && <Icon name={icon} color={ink} />}
            <Text type="strong" color={ink} centered>
                {label}
            </Text>
        </Tappable>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    button: {
        minHeight: 48,
        maxWidth: "100%",
        flexDirection: "row",
        alignItems: "center",
        gap: SPACE.sm,
        paddingHorizontal: SPACE.md,
        paddingVertical: SPACE.sm,
        borderRadius: RADIUS.md,
    },
    tinted: { backgroundColor: colors.tint },
    outlined: { borderWidth: 1.5, borderColor: colors.border, backgroundColor: colors.card },
    text: {},
    fill: { flexGrow: 1 },
    disabled: { opacity: 0.45 },
}));
