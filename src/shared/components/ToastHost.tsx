import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/src/shared/atoms/Icon";
import { Row } from "@/src/shared/atoms/Row";
import { Tappable } from "@/src/shared/atoms/Tappable";
import { Text } from "@/src/shared/atoms/Text";
import { useToast } from "@/src/shared/store/toast";
import { NEUTRALS } from "@/src/shared/theme/palettes";
import { themedStyles } from "@/src/shared/theme/themedStyles";
import { themeFor } from "@/src/shared/theme/themes";
import { COLUMN, RADIUS, SPACE, TAB_BAR_HEIGHT, TOUCH } from "@/src/shared/theme/tokens";
import { ThemeContext, useTheme } from "@/src/shared/theme/useTheme";
import { dotted } from "@/src/utils/text";

/** Floats above the tab bar. It is dark in both schemes: a white flash would not be welcome at three in the morning. */
export function ToastHost(): ReactNode {
    const styles = useStyles();
    const theme = useTheme();
    const { bottom } = useSafeAreaInsets();
    const { toast } = useToast();

    useEffect(() => {
        // iOS has no live regions.
        if (toast && Platform.OS === "ios")
            AccessibilityInfo.announceForAccessibility(dotted(toast.message, toast.warning));
    }, [toast]);

    return (
        <View
            role="status"
            aria-live="polite"
            style={[styles.dock, !toast?.action && styles.seeThrough, { bottom: bottom + TAB_BAR_HEIGHT }]}
        >
            {toast && (
                <ThemeContext value={themeFor(theme.paletteId, "dark")}>
                    <View testID="toast" style={styles.toast}>
                        <Row style={styles.line}>
                            <Icon
                                name={toast.isError ? "alert-circle" : "checkmark-circle"}
                                tone={toast.isError ? "danger" : "accent"}
                            />
                            <View style={styles.words}>
                                <Text type="label">{toast.message}</Text>
                                {toast.warning !== undefined && (
                                    <Text type="tag" tone="warning">
                                        {toast.warning}
                                    </Text>
                                )}
                            </View>
                            {toast.action && (
                                <Tappable onPress={toast.action.onPress}>
                                    <Text type="strong" tone="accent">
                                        {toast.action.label}
                                    </Text>
                                </Tappable>
                            )}
                        </Row>
                        {toast.extras}
                    </View>
                </ThemeContext>
            )}
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    dock: { ...COLUMN, position: "absolute", padding: SPACE.sm, pointerEvents: "box-none" },
    seeThrough: { pointerEvents: "none" },
    toast: {
        paddingHorizontal: SPACE.sm + SPACE.xs,
        paddingVertical: SPACE.xs,
        borderRadius: RADIUS.lg,
        borderWidth: 1,
        borderColor: NEUTRALS.dark.outline,
        backgroundColor: NEUTRALS.dark.ground,
        boxShadow: `0 4px 16px ${theme.colors.shadow}`,
    },
    line: { minHeight: TOUCH },
    words: { flex: 1, paddingVertical: SPACE.xs },
}));
