import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Instant } from "@/src/model/entities";
import { IconButton } from "@/src/shared/atoms/IconButton";
import { ProgressBar } from "@/src/shared/atoms/ProgressBar";
import { Row } from "@/src/shared/atoms/Row";
import { Text } from "@/src/shared/atoms/Text";
import { Card } from "@/src/shared/components/Card";
import { useFormat } from "@/src/shared/hooks/useFormat";
import { useIsLoading } from "@/src/shared/hooks/useIsLoading";
import { SPACE, TYPE } from "@/src/shared/theme/tokens";
import { useTheme } from "@/src/shared/theme/useTheme";
import type { Overview } from "../services/overview";

interface PottyCardProps {
    overview: Overview;
    now: Instant;
}

/** Its height never depends on the log, so the buttons below stay under the thumb. */
export function PottyCard({ overview: { latest, lastPoop, usualInterval }, now }: PottyCardProps): ReactNode {
    const { t } = useTranslation();
    const format = useFormat();
    const { kinds } = useTheme();
    const isLoading = useIsLoading("events");
    const { potty } = latest;

    return (
        <Card style={styles.card}>
            <Row style={styles.top}>
                <View accessible style={styles.timer}>
                    <Text type="caption" tone="muted">
                        {t("today.sincePotty")}
                    </Text>
                    <Text
                        testID="potty-timer"
                        type={potty ? "display" : "title"}
                        maxFontSizeMultiplier={1.2}
                        style={styles.figure}
                    >
                        {potty ? format.since(potty.at, now) : t(isLoading ? "common.loading" : "today.noPotty")}
                    </Text>
                </View>
                <IconButton
                    icon="stats-chart-outline"
                    label={t("trends.title")}
                    onPress={() => router.push("/trends")}
                />
            </Row>
            <ProgressBar
                label={t("today.towardUsual")}
                share={potty && usualInterval ? (now - potty.at) / usualInterval : 0}
                hue={kinds.potty}
            />
            <Row wrap style={styles.facts}>
                <View accessible>
                    <Text type="fine" tone="muted">
                        {t("today.usual")}
                    </Text>
                    <Text testID="usual-interval" type="label">
                        {usualInterval === undefined ? t("common.notEnoughData") : format.duration(usualInterval)}
                    </Text>
                </View>
                {lastPoop && (
                    <View accessible style={styles.poop}>
                        <Text type="fine" tone="muted">
                            {t("today.lastPoop")}
                        </Text>
                        <Text type="label">{format.ago(lastPoop.at, now)}</Text>
                    </View>
                )}
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACE.sm, paddingVertical: SPACE.sm + SPACE.xs },
    top: { marginRight: -SPACE.sm, marginBottom: -SPACE.xs },
    timer: { flex: 1 },
    figure: { lineHeight: TYPE.display.lineHeight },
    facts: { justifyContent: "space-between" },
    poop: { alignItems: "flex-end" },
});
