import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/shared/atoms/Button";
import { Figure } from "@/src/shared/atoms/Figure";
import { Loading } from "@/src/shared/atoms/Loading";
import { Row } from "@/src/shared/atoms/Row";
import { Text } from "@/src/shared/atoms/Text";
import { Card } from "@/src/shared/components/Card";
import { EmptyState } from "@/src/shared/components/EmptyState";
import { Screen } from "@/src/shared/components/Screen";
import { useFormat } from "@/src/shared/hooks/useFormat";
import { useIsLoading } from "@/src/shared/hooks/useIsLoading";
import { useLive } from "@/src/shared/hooks/useLive";
import { useNow } from "@/src/shared/hooks/useNow";
import { Segments } from "@/src/shared/inputs/Segments";
import { goBack } from "@/src/shared/navigation";
import { PottyBars } from "../components/PottyBars";
import { RhythmChart } from "../components/RhythmChart";
import { RhythmInWords } from "../components/RhythmInWords";
import { TREND_SPANS, readTrends } from "../services/trends";

export default function TrendsScreen(): ReactNode {
    const { t } = useTranslation();
    const format = useFormat();
    const [span, setSpan] = useState<number>(TREND_SPANS[0]);
    const [inWords, setInWords] = useState(false);
    const trends = useLive(readTrends, useNow(), span);
    const isLoading = useIsLoading("events");
    const isEmpty = trends?.days.every(({ events }) => events.length === 0);
    const spell = (value?: number): string | undefined =>
        value === undefined ? undefined : format.number(Math.round(value * 10) / 10);

    return (
        <Screen title={t("trends.title")} onBack={goBack}>
            <Segments
                label={t("trends.span")}
                options={TREND_SPANS}
                nameOf={(count) => t("units.days", { count })}
                value={span}
                onChange={setSpan}
            />
            {(isLoading || !trends) && <Loading text={isLoading ? t("common.loadingHistory") : undefined} />}
            {isEmpty && !isLoading && <EmptyState title={t("common.notEnoughData")} text={t("trends.emptyText")} />}
            {trends && !isEmpty && (
                <>
                    <Card>
                        <Row wrap gap="md">
                            <Figure label={t("trends.tripsPerDay")} value={spell(trends.tripsPerDay)} />
                            <Figure label={t("trends.accidentsPerDay")} value={spell(trends.accidentsPerDay)} />
                            <Figure
                                label={t("trends.mealToPotty")}
                                value={
                                    trends.mealToPotty === undefined ? undefined : format.duration(trends.mealToPotty)
                                }
                            />
                            <Figure
                                label={t("trends.sinceAccident")}
                                value={
                                    trends.daysSinceAccident === "never"
                                        ? t("trends.noAccident")
                                        : spell(trends.daysSinceAccident)
                                }
                            />
                        </Row>
                    </Card>
                    <Card icon="pulse-outline" title={t("trends.rhythm")}>
                        {inWords ? <RhythmInWords days={trends.days} /> : <RhythmChart trends={trends} />}
                        <Button
                            look="outlined"
                            label={t(inWords ? "trends.asChart" : "trends.asText")}
                            onPress={() => setInWords(!inWords)}
                        />
                    </Card>
                    <Card icon="water-outline" title={t("trends.bars")}>
                        <PottyBars days={trends.days} />
                    </Card>
                    <Text type="fine" tone="muted" centered>
                        {t("trends.method")}
                    </Text>
                </>
            )}
        </Screen>
    );
}
