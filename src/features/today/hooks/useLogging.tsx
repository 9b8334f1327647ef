import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { deleteEvent, editEvent } from "@/src/features/journal/services/logging";
import type { EventKind, Instant } from "@/src/model/entities";
import { useFailureToast } from "@/src/shared/hooks/useFailureToast";
import { useFormat } from "@/src/shared/hooks/useFormat";
import { useSpace } from "@/src/shared/providers/session";
import { hideToast, showToast } from "@/src/shared/store/toast";
import { ToastExtras } from "../components/ToastExtras";
import { tapLogger, type Logged } from "../services/tap";

/** Logs an event, and says so by touch and by toast once it is on disk. */
export function useLogging(): (kind: EventKind, at?: Instant) => void {
    const { t } = useTranslation();
    const format = useFormat();
    const space = useSpace();
    const showFailure = useFailureToast();
    const [logTap] = useState(() => tapLogger(space));

    function confirm(kind: EventKind, { id, echoOf }: Logged): void {
        void notificationAsync(NotificationFeedbackType.Success);
        if (kind === "note") {
            hideToast();
            return router.push(`/edit-event/${id}?fresh=1`);
        }
        showToast({
            message: t("today.logged", { kind: t(`kinds.${kind}`) }),
            warning:
                echoOf && t("today.echo", { name: echoOf.createdByName, when: format.ago(echoOf.at, space.now()) }),
            action: {
                label: t("today.undo"),
                onPress() {
                    hideToast();
                    deleteEvent(space, id).catch(showFailure);
                },
            },
            extras: (
                <ToastExtras
                    key={id}
                    eventId={id}
                    onDetails={
                        kind === "potty" ? (potty) => editEvent(space, id, { potty }).catch(showFailure) : undefined
                    }
                />
            ),
        });
    }

    function refuse(error: unknown): void {
        void notificationAsync(NotificationFeedbackType.Error);
        showFailure(error);
    }

    return (kind, at) => void logTap(kind, at).then((logged) => logged && confirm(kind, logged), refuse);
}
