import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { editEvent } from "@/src/features/journal/services/logging";
import type { Entry } from "@/src/model/documents";
import { Button } from "@/src/shared/atoms/Button";
import { KindTile } from "@/src/shared/atoms/KindTile";
import { Card } from "@/src/shared/components/Card";
import { ListRow } from "@/src/shared/components/ListRow";
import { Rows } from "@/src/shared/components/Rows";
import { useFailureToast } from "@/src/shared/hooks/useFailureToast";
import { useFormat } from "@/src/shared/hooks/useFormat";
import { useSpace } from "@/src/shared/providers/session";

interface OngoingCardProps {
    event: Entry<"events">;
}

/** Lets the author of a nap or a walk end it. */
export function OngoingCard({ event }: OngoingCardProps): ReactNode {
    const { t } = useTranslation();
    const format = useFormat();
    const space = useSpace();
    const showFailure = useFailureToast();
    if (event.createdBy !== space.userId) return null;

    function handleEnd(): void {
        editEvent(space, event.id, { endedAt: Math.max(space.now(), event.at) }).catch(showFailure);
    }

    return (
        <Card>
            <Rows>
                <ListRow
                    lead={<KindTile kind={event.kind} />}
                    title={t(`kinds.${event.kind}`)}
                    detail={t("today.since", { time: format.time(event.at) })}
                    trail={
                        <Button
                            look="tinted"
                            label={t(event.kind === "nap" ? "today.wokeUp" : "today.backHome")}
                            onPress={handleEnd}
                        />
                    }
                />
            </Rows>
        </Card>
    );
}
