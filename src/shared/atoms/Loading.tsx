import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { SPACE } from "@/src/shared/theme/tokens";
import { useTheme } from "@/src/shared/theme/useTheme";
import { Text } from "./Text";

interface LoadingProps {
    text?: string;
}

export function Loading({ text }: LoadingProps): ReactNode {
    const { t } = useTranslation();
    const { colors } = useTheme();
    return (
        <View style={styles.box}>
            <ActivityIndicator aria-label={t("common.loading")} color={colors.accent} />
            {text !== undefined && (
                <Text type="small" tone="muted" centered>
                    {text}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({ box: { padding: SPACE.lg, gap: SPACE.sm, alignItems: "center" } });
