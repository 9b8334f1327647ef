import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { CareEvent } from "@/src/model/entities";
import { Button } from "@/src/shared/atoms/Button";
import { KindTile } from "@/src/shared/atoms/KindTile";
import { Notice } from "@/src/shared/atoms/Notice";
import { Row } from "@/src/shared/atoms/Row";
import { Text } from "@/src/shared/atoms/Text";
import { Card } from "@/src/shared/components/Card";
import { Fact } from "@/src/shared/components/Fact";
import { ListRow } from "@/src/shared/components/ListRow";
import { PlanEndedNotice } from "@/src/shared/components/PlanEndedNotice";
import { Rows } from "@/src/shared/components/Rows";
import { Screen } from "@/src/shared/components/Screen";
import { useFailureToast } from "@/src/shared/hooks/useFailureToast";
import { useFormat } from "@/src/shared/hooks/useFormat";
import { useLive } from "@/src/shared/hooks/useLive";
import { useNow } from "@/src/shared/hooks/useNow";
import { FieldFrame } from "@/src/shared/inputs/FieldFrame";
import { MinutesAgoChips } from "@/src/shared/inputs/MinutesAgoChips";
import { PottyChips } from "@/src/shared/inputs/PottyChips";
import { goBack } from "@/src/shared/navigation";
import { usePlanEnded, useSpace } from "@/src/shared/providers/session";
import { askFirst } from "@/src/shared/store/confirmation";
import { HOUR } from "@/src/utils/time";
import { EventMarks } from "../components/EventMarks";
import { EventPhoto } from "../components/EventPhoto";
import { MissingEvent } from "../components/MissingEvent";
import { deleteEvent, editEvent } from "../services/logging";
import { readEvent } from "../services/timeline";

export default function EventScreen(): ReactNode {
    const { t } = useTranslation();
    const format = useFormat();
    const now = useNow();
    const space = useSpace();
    const planEnded = usePlanEnded();
    const showFailure = useFailureToast();
    const { id } = useLocalSearchParams<{ id: string }>();
    const event = useLive(readEvent, id);
    if (!event) return <MissingEvent isGone={event === null} />;

    const isMine = event.createdBy === space.userId;
    const handleEdit = (edits: Partial<CareEvent>): Promise<void> => editEvent(space, id, edits).catch(showFailure);

    async function handleDelete(): Promise<void> {
        if (await askFirst(t("event.deleting", { returnObjects: true })))
            await deleteEvent(space, id).then(goBack, showFailure);
    }

    return (
        <Screen title={t("event.title")} onBack={goBack}>
            <PlanEndedNotice />
            <Card>
                <Rows>
                    <ListRow
                        lead={<KindTile kind={event.kind} />}
                        title={t(`kinds.${event.kind}`)}
                        badge={<EventMarks event={event} />}
                        detail={event.restored ? t("event.restored") : undefined}
                    />
                    <Fact label={t("common.time")} value={format.moment(event.at, now)} />
                    {event.endedAt !== undefined && (
                        <Fact label={t("event.ended")} value={format.moment(event.endedAt, now)} />
                    )}
                    <Fact label={t("event.loggedBy")} value={event.createdByName} />
                </Rows>
                {event.note !== undefined && <Text selectable>{event.note}</Text>}
                {event.photoKey !== undefined && <EventPhoto photoKey={event.photoKey} />}
            </Card>
            {event.syncState === "failed" && <Notice tone="warning" text={t("event.refused")} />}
            {!isMine && <Notice text={t("errors.not-author")} />}
            {isMine && !planEnded && (
                <>
                    {event.kind === "potty" && (
                        <FieldFrame label={t("event.details")}>
                            <Row wrap>
                                <PottyChips value={event.potty ?? []} onChange={(potty) => handleEdit({ potty })} />
                            </Row>
                        </FieldFrame>
                    )}
                    {/* On an older event, a slip of the thumb would lose its time. */}
                    {now - event.at < HOUR && (
                        <FieldFrame label={t("event.earlier")}>
                            <MinutesAgoChips onPick={(at) => handleEdit({ at })} />
                        </FieldFrame>
                    )}
                    <Row wrap>
                        <Button
                            fill
                            look="outlined"
                            danger
                            icon="trash-outline"
                            label={t("common.delete")}
                            onPress={handleDelete}
                        />
                        <Button
                            fill
                            icon="create-outline"
                            label={t("common.edit")}
                            onPress={() => router.push(`/edit-event/${id}`)}
                        />
                    </Row>
                </>
            )}
        </Screen>
    );
}
