import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Button } from "@/src/shared/atoms/Button";
import { Notice } from "@/src/shared/atoms/Notice";
import { ProgressBar } from "@/src/shared/atoms/ProgressBar";
import { Text } from "@/src/shared/atoms/Text";
import { Card } from "@/src/shared/components/Card";
import { PlanEndedNotice } from "@/src/shared/components/PlanEndedNotice";
import { usePlanEnded, useSpace } from "@/src/shared/providers/session";
import { useRestore } from "../hooks/useRestore";
import { RestoreSummary } from "./RestoreSummary";

export function RestoreCard(): ReactNode {
    const { t } = useTranslation();
    const planEnded = usePlanEnded();
    const restore = useRestore();
    const queued = useStore(useSpace().data.status, (status) => status.queued);
    const { stage, progress } = restore;

    return (
        <Card icon="refresh-outline" title={t("backup.restoreTitle")}>
            <Text type="small" tone="muted">
                {t("backup.restoreText")}
            </Text>
            <PlanEndedNotice />
            {stage.name === "sending" && (
                <>
                    <Notice text={t(queued > 0 ? "backup.sending" : "backup.restored")} />
                    {queued > 0 && <ProgressBar label={t("backup.progress")} share={1 - queued / stage.total} />}
                </>
            )}
            {progress !== undefined && <ProgressBar label={t("backup.progress")} share={progress} />}
            <Notice tone="danger" text={restore.error} />
            {stage.name === "previewing" ? (
                <RestoreSummary backup={stage.backup} preview={stage.preview} restore={restore} />
            ) : (
                <Button
                    look="tinted"
                    label={t("backup.choose")}
                    busy={restore.busy}
                    disabled={planEnded}
                    onPress={restore.choose}
                />
            )}
        </Card>
    );
}
