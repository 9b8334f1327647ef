import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/src/shared/atoms/Text";
import { themedStyles } from "@/src/shared/theme/themedStyles";
import { RADIUS, SPACE } from "@/src/shared/theme/tokens";

interface FieldFrameProps {
    label: string;
    error?: string;
    hint?: string;
    /** Draws an input's box around the children. */
    box?: "idle" | "focused";
    /** Shares the width of a row. */
    fill?: boolean;
    children: ReactNode;
}

export function FieldFrame({ label, error, hint, box, fill, children }: FieldFrameProps): ReactNode {
    const styles = useStyles();
    const remark = error ?? hint;
    return (
        <View style={[styles.field, fill && styles.fill]}>
            <Text type="label" tone="muted">
                {label}
            </Text>
            <View
                style={box && [styles.box, box === "focused" && styles.focused, error !== undefined && styles.refused]}
            >
                {children}
            </View>
            {remark !== undefined && (
                <Text role={error ? "alert" : undefined} type="small" tone={error ? "danger" : "muted"}>
                    {remark}
                </Text>
            )}
        </View>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    field: { gap: SPACE.xs },
    fill: { flexGrow: 1, flexBasis: 136, alignSelf: "flex-start" },
    box: {
        minHeight: 48,
        flexDirection: "row",
        alignItems: "center",
        borderWidth: 1,
        borderRadius: RADIUS.md,
        borderColor: colors.outline,
        backgroundColor: colors.card,
    },
    focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
    refused: { borderColor: colors.danger },
}));
