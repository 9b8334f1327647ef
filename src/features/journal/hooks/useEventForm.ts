import { mixed } from "yup";
import type { Entry } from "@/src/model/documents";
import { canEnd, type CareEvent, type EventKind, type PottyDetail } from "@/src/model/entities";
import { problem } from "@/src/model/problems";
import { eventSchema } from "@/src/model/schemas/documents";
import { fromMoment, pastMoment, toMoment, type Moment } from "@/src/model/schemas/moment";
import type { PhotoEdit } from "@/src/services/session/SpaceSession";
import { useForm, type Form } from "@/src/shared/hooks/useForm";
import { goBack } from "@/src/shared/navigation";
import { useSpace } from "@/src/shared/providers/session";
import { changedFields } from "@/src/utils/changedFields";
import { editEvent } from "../services/logging";

interface EventDraft {
    kind: EventKind;
    note: string;
    details: PottyDetail[];
    start: Moment;
    end: Moment | undefined;
    photo: PhotoEdit;
}

export function useEventForm(event: Entry<"events">): Form<EventDraft> {
    const space = useSpace();
    const past = pastMoment(() => space.now());
    const afterStart = past.test(
        "order",
        problem("beforeStart"),
        (end, { parent }) => !end || !(fromMoment(end) < fromMoment(parent.start)),
    );
    const initial: EventDraft = {
        kind: event.kind,
        note: event.note ?? "",
        details: event.potty ?? [],
        start: toMoment(event.at),
        end: event.endedAt === undefined ? undefined : toMoment(event.endedAt),
        photo: undefined,
    };

    return useForm({
        initial,
        schema: eventSchema.pick(["kind", "note"]).shape({
            details: mixed<PottyDetail[]>(),
            start: past.required(),
            end: mixed<Moment>().when("kind", ([kind], unchecked) => (canEnd(kind) ? afterStart : unchecked)),
            photo: mixed<{ uri: string }>().nullable(),
        }),
        onSubmit({ kind, note, details, start, end, photo }) {
            const edited = {
                kind,
                note,
                potty: details?.length ? details : undefined,
                at: fromMoment(start),
                endedAt: end && fromMoment(end),
            };
            return editEvent(space, event.id, changedFields<CareEvent>(event, edited), photo);
        },
        onSaved: goBack,
    });
}
