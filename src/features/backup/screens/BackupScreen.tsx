import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ExportCard } from "@/src/shared/components/ExportCard";
import { Screen } from "@/src/shared/components/Screen";
import { useFormat } from "@/src/shared/hooks/useFormat";
import { goBack } from "@/src/shared/navigation";
import { useIsOwner, useSpace } from "@/src/shared/providers/session";
import { RestoreCard } from "../components/RestoreCard";
import { exportBackup } from "../services/exportBackup";
import { exportJournalCsv } from "../services/journalCsv";

export default function BackupScreen(): ReactNode {
    const { t } = useTranslation();
    const format = useFormat();
    const space = useSpace();
    const isOwner = useIsOwner();

    return (
        <Screen title={t("backup.title")} onBack={goBack}>
            <ExportCard
                icon="archive-outline"
                title={t("backup.exportTitle")}
                text={t("backup.exportText")}
                label={t("backup.export")}
                onExport={() => exportBackup(space)}
            />
            <ExportCard
                icon="grid-outline"
                title={t("backup.csvTitle")}
                text={t("backup.csvText")}
                label={t("backup.csv")}
                onExport={() => exportJournalCsv(space, format)}
            />
            {isOwner && <RestoreCard />}
        </Screen>
    );
}
