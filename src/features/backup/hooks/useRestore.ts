import { useState } from "react";
import { useTranslation } from "react-i18next";
import { MAX_BACKUP_MB, type BackupEntries } from "@/src/model/backup";
import { useTask } from "@/src/shared/hooks/useTask";
import { useSpace } from "@/src/shared/providers/session";
import { BadBackup, openBackup } from "../services/openBackup";
import { previewRestore, restoreBackup, type RestoreChoices, type RestorePreview } from "../services/restore";

export type RestoreStage =
    | { name: "choosing"; refusal?: string }
    | { name: "previewing"; backup: BackupEntries; preview: RestorePreview }
    | { name: "sending"; total: number };

export interface Restore {
    stage: RestoreStage;
    busy: boolean;
    /** From 0 to 1, while a file is being checked or added. */
    progress?: number;
    error?: string;
    choose(): void;
    start(backup: BackupEntries, replace: RestoreChoices): void;
    cancel(): void;
}

export function useRestore(): Restore {
    const { t } = useTranslation();
    const space = useSpace();
    const task = useTask();
    const [stage, setStage] = useState<RestoreStage>({ name: "choosing" });
    const [progress, setProgress] = useState<number>();

    function explain(error: unknown): RestoreStage {
        if (!(error instanceof BadBackup)) throw error;
        return {
            name: "choosing",
            refusal: t(`backup.faults.${error.fault}`, { place: error.place, max: MAX_BACKUP_MB }),
        };
    }

    function advance(work: () => Promise<RestoreStage>): void {
        void task.run(() =>
            work()
                .catch(explain)
                .then(setStage)
                .finally(() => setProgress(undefined)),
        );
    }

    return {
        stage,
        progress,
        busy: task.busy,
        error: task.error ?? (stage.name === "choosing" ? stage.refusal : undefined),
        cancel: () => setStage({ name: "choosing" }),

        choose: () =>
            advance(async () => {
                const file = await space.services.files.pick();
                if (!file) return { name: "choosing" };
                const backup = await openBackup(file, setProgress);
                return { name: "previewing", backup, preview: await previewRestore(space, backup) };
            }),

        start: (backup, replace) =>
            advance(async () => {
                await restoreBackup(space, backup, replace, setProgress);
                return { name: "sending", total: space.data.status.getState().queued };
            }),
    };
}
