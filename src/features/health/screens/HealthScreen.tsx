import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { shareReport } from "@/src/features/report/services/report";
import { RECORD_TYPES, type RecordType } from "@/src/model/entities";
import { Button } from "@/src/shared/atoms/Button";
import { Chip } from "@/src/shared/atoms/Chip";
import { Loading } from "@/src/shared/atoms/Loading";
import { Notice } from "@/src/shared/atoms/Notice";
import { CardSlice } from "@/src/shared/components/CardSlice";
import { EmptyState } from "@/src/shared/components/EmptyState";
import { PlanEndedNotice } from "@/src/shared/components/PlanEndedNotice";
import { Screen } from "@/src/shared/components/Screen";
import { useFormat } from "@/src/shared/hooks/useFormat";
import { useIsLoading } from "@/src/shared/hooks/useIsLoading";
import { useLive } from "@/src/shared/hooks/useLive";
import { useTask } from "@/src/shared/hooks/useTask";
import { Segments } from "@/src/shared/inputs/Segments";
import { usePlanEnded, useSpace } from "@/src/shared/providers/session";
import { SPACE } from "@/src/shared/theme/tokens";
import { DuesCard } from "../components/DuesCard";
import { ExpenseTotalsCard } from "../components/ExpenseTotalsCard";
import { GrowthCard } from "../components/GrowthCard";
import { RecordRow } from "../components/RecordRow";
import { RecordSheet } from "../components/RecordSheet";
import { duesOf, ofType, readRecords, type RecordEntry } from "../services/records";

export default function HealthScreen(): ReactNode {
    const { t } = useTranslation();
    const format = useFormat();
    const space = useSpace();
    const planEnded = usePlanEnded();
    const report = useTask();
    const records = useLive(readRecords);
    const isLoading = useIsLoading("healthRecords") || !records;
    const [type, setType] = useState<RecordType>("weight");
    const [sheet, setSheet] = useState<{ record?: RecordEntry }>();
    const shown = ofType(records ?? [], type);

    return (
        <Screen
            ownScroll
            title={t("tabs.health")}
            header={
                <View style={styles.report}>
                    <Chip
                        icon={report.busy ? "hourglass-outline" : "document-text-outline"}
                        label={t("report.button")}
                        onPress={() => report.busy || report.run(() => shareReport(space, format))}
                    />
                </View>
            }
        >
            <FlatList
                data={shown}
                renderItem={({ item, index }) => (
                    <CardSlice isFirst={index === 0} isLast={index === shown.length - 1}>
                        <RecordRow record={item} onPress={() => setSheet({ record: item })} />
                    </CardSlice>
                )}
                ListHeaderComponent={
                    <View style={styles.header}>
                        <Notice tone="danger" text={report.error} />
                        <PlanEndedNotice />
                        <Segments
                            label={t("health.records")}
                            options={RECORD_TYPES}
                            nameOf={(each) => t(`health.types.${each}.tab`)}
                            value={type}
                            onChange={setType}
                        />
                        <GrowthCard weighings={ofType(shown, "weight")} />
                        <DuesCard dues={duesOf(shown)} />
                        <ExpenseTotalsCard expenses={ofType(shown, "expense")} />
                    </View>
                }
                ListEmptyComponent={
                    isLoading ? (
                        <Loading />
                    ) : (
                        <EmptyState
                            title={t(`health.types.${type}.empty`)}
                            text={t(`health.types.${type}.emptyText`)}
                        />
                    )
                }
            />
            {!planEnded && (
                <View style={styles.footer}>
                    <Button icon="add" label={t(`health.types.${type}.add`)} onPress={() => setSheet({})} />
                </View>
            )}
            {sheet && (
                <RecordSheet
                    type={type}
                    record={sheet.record}
                    records={records ?? []}
                    onClose={() => setSheet(undefined)}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    report: { marginRight: SPACE.sm, maxWidth: "56%" },
    header: { gap: SPACE.md, padding: SPACE.md, paddingTop: SPACE.xs },
    footer: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
