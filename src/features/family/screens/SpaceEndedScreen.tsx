import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { readUnsent, saveBackup } from "@/src/features/backup/services/exportBackup";
import type { Backup } from "@/src/model/backup";
import { endToAnnounce } from "@/src/services/session/AccountSession";
import { Button } from "@/src/shared/atoms/Button";
import { Notice } from "@/src/shared/atoms/Notice";
import { EmptyState } from "@/src/shared/components/EmptyState";
import { Screen } from "@/src/shared/components/Screen";
import { useFailureToast } from "@/src/shared/hooks/useFailureToast";
import { useTask } from "@/src/shared/hooks/useTask";
import { useAccountState, useSession } from "@/src/shared/providers/session";

export default function SpaceEndedScreen(): ReactNode {
    const { t } = useTranslation();
    const session = useSession();
    const ended = useAccountState(endToAnnounce);
    const task = useTask();
    const showFailure = useFailureToast();
    const [read, setRead] = useState<Backup>();
    const spaceId = ended?.spaceId;

    useEffect(() => {
        if (spaceId) readUnsent(session.services, { userId: session.account.id, spaceId }).then(setRead, showFailure);
    }, [session, spaceId, showFailure]);

    if (!ended) return null;
    const unsent = read?.space.id === ended.spaceId ? read : undefined;
    const count = unsent ? unsent.events.length + unsent.healthRecords.length : 0;
    const puppy = ended.puppyName ?? t("puppy.unnamed");

    return (
        <Screen>
            <EmptyState
                title={t(`family.ended.${ended.cause}.title`)}
                text={t(`family.ended.${ended.cause}.text`, { puppy })}
            />
            <Notice tone="danger" text={task.error} />
            {unsent && count > 0 && (
                <>
                    <Notice tone="warning" text={t("family.ended.unsent", { count })} />
                    <Button
                        icon="download-outline"
                        label={t("family.ended.save")}
                        onPress={() => task.run(() => saveBackup(session.services, unsent, puppy))}
                    />
                </>
            )}
            <Button
                look={count > 0 ? "outlined" : "solid"}
                label={t("common.continue")}
                disabled={!unsent}
                busy={task.busy}
                onPress={() => task.run(() => session.dismiss(ended.spaceId))}
            />
        </Screen>
    );
}
