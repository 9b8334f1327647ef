import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "@/src/shared/theme/tokens";
import { useTheme } from "@/src/shared/theme/useTheme";
import { TINT_OF, type Emphasis } from "./Badge";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface NoticeProps {
    /** Nothing is drawn without it. */
    text: string | undefined;
    tone?: Emphasis;
}

export function Notice({ text, tone = "accent" }: NoticeProps): ReactNode {
    const { colors } = useTheme();
    const isError = tone === "danger";

    useEffect(() => {
        if (text && isError) AccessibilityInfo.announceForAccessibility(text);
    }, [text, isError]);

    if (!text) return null;
    return (
        <View role={isError ? "alert" : undefined} style={[styles.notice, { backgroundColor: colors[TINT_OF[tone]] }]}>
            <Icon name={tone === "accent" ? "information-circle-outline" : "alert-circle-outline"} tone={tone} />
            <Text type="small" fill>
                {text}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    notice: { flexDirection: "row", gap: SPACE.sm, padding: SPACE.sm + SPACE.xs, borderRadius: RADIUS.md },
});
