import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Entry } from "@/src/model/documents";
import { EVENT_KINDS, canEnd } from "@/src/model/entities";
import { fromMoment, toMoment } from "@/src/model/schemas/moment";
import { Button } from "@/src/shared/atoms/Button";
import { KIND_ICONS } from "@/src/shared/atoms/KindTile";
import { Row } from "@/src/shared/atoms/Row";
import { FormScreen } from "@/src/shared/components/FormScreen";
import { useFailureToast } from "@/src/shared/hooks/useFailureToast";
import { Choice } from "@/src/shared/inputs/Choice";
import { FieldFrame } from "@/src/shared/inputs/FieldFrame";
import { MinutesAgoChips } from "@/src/shared/inputs/MinutesAgoChips";
import { MomentField } from "@/src/shared/inputs/MomentField";
import { PottyChips } from "@/src/shared/inputs/PottyChips";
import { TextField } from "@/src/shared/inputs/TextField";
import { goBack } from "@/src/shared/navigation";
import { PhotoField } from "@/src/shared/photos/PhotoField";
import { useSpace } from "@/src/shared/providers/session";
import { MINUTE } from "@/src/utils/time";
import { useEventForm } from "../hooks/useEventForm";
import { deleteEvent } from "../services/logging";

const SUGGESTED_LENGTH = 30 * MINUTE;

interface EventEditorProps {
    event: Entry<"events">;
    /** Opened by the tap that logged it, so the keyboard would hide the toast's Undo. */
    justLogged: boolean;
}

export function EventEditor({ event, justLogged }: EventEditorProps): ReactNode {
    const { t } = useTranslation();
    const space = useSpace();
    const showFailure = useFailureToast();
    const form = useEventForm(event);
    const { kind, start, end } = form.values;

    function handleToggleEnd(): void {
        const suggested = Math.min(fromMoment(start) + SUGGESTED_LENGTH || Infinity, space.now());
        form.field("end").onChange(end ? undefined : toMoment(suggested));
    }

    return (
        <FormScreen
            title={justLogged ? t("today.logged", { kind: t(`kinds.${event.kind}`) }) : t("event.edit")}
            header={
                justLogged &&
                !form.dirty && (
                    <Button
                        look="text"
                        label={t("today.undo")}
                        onPress={() => deleteEvent(space, event.id).then(goBack, showFailure)}
                    />
                )
            }
            form={form}
        >
            <TextField
                multiline
                autoFocus={justLogged}
                label={t("event.note")}
                placeholder={t("event.noteHint")}
                {...form.field("note")}
            />
            <PhotoField savedKey={event.photoKey} {...form.field("photo")} />
            <Choice
                label={t("event.kind")}
                options={EVENT_KINDS}
                icons={KIND_ICONS}
                nameOf={(each) => t(`kinds.${each}`)}
                {...form.field("kind")}
            />
            {kind === "potty" && (
                <FieldFrame label={t("event.details")}>
                    <Row wrap>
                        <PottyChips {...form.field("details")} />
                    </Row>
                </FieldFrame>
            )}
            <MomentField {...form.field("start")} />
            <MinutesAgoChips onPick={(at) => form.field("start").onChange(toMoment(at))} />
            {canEnd(kind) && (
                <>
                    {end && (
                        <MomentField
                            dateLabel={t("event.endDate")}
                            timeLabel={t("event.endTime")}
                            {...form.field("end")}
                            value={end}
                        />
                    )}
                    <Button
                        look="outlined"
                        label={t(end ? "event.removeEnd" : "event.addEnd")}
                        onPress={handleToggleEnd}
                    />
                </>
            )}
        </FormScreen>
    );
}
