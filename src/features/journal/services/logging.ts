import { fieldsOf, type Entry } from "@/src/model/documents";
import { canEnd, type CareEvent, type EventKind, type Instant } from "@/src/model/entities";
import { Failure } from "@/src/model/Failure";
import { tickId } from "@/src/model/ticks";
import { planTick } from "@/src/features/routine/services/checklist";
import type { PhotoEdit, SpaceSession } from "@/src/services/session/SpaceSession";
import { create, put, remove } from "@/src/services/sync/changes";
import type { SpaceReader } from "@/src/services/sync/SpaceReader";

/** Resolves to the event's id once the event and its tick are on disk. */
export async function logEvent(space: SpaceSession, kind: EventKind, at: Instant = space.now()): Promise<string> {
    const id = space.newId();
    const event: CareEvent = { kind, at, createdByName: space.me.displayName };
    await space.write(async (data) => {
        const ticks = await planTick(data, id, event);
        return [create("events", id, event), ...ticks.map((tick) => ({ ...tick, isNew: true }))];
    });
    return id;
}

/** Drops the details that no longer fit the event's kind or time. */
function consistent(event: CareEvent): CareEvent {
    const { kind, at, potty, endedAt } = event;
    return {
        ...event,
        potty: kind === "potty" && potty?.length ? potty : undefined,
        endedAt: canEnd(kind) && endedAt !== undefined && endedAt >= at ? endedAt : undefined,
    };
}

async function readOwn(space: SpaceSession, data: SpaceReader, id: string): Promise<Entry<"events">> {
    const event = await data.get("events", id);
    if (!event) throw new Failure("gone");
    if (event.createdBy !== space.userId) throw new Failure("not-author");
    return event;
}

export function editEvent(
    space: SpaceSession,
    id: string,
    edits: Partial<CareEvent>,
    photo?: PhotoEdit,
): Promise<void> {
    return space.writeWithPhoto({ collection: "events", id }, photo, async (data, photoField) => {
        const before = await readOwn(space, data, id);
        const event = consistent({ ...fieldsOf<"events">(before), ...edits, ...photoField });
        const needsTick = event.kind !== before.kind || event.at !== before.at;
        return [put("events", id, event), ...(needsTick ? await planTick(data, id, event) : [])];
    });
}

/** Serves Undo too. */
export function deleteEvent(space: SpaceSession, id: string): Promise<void> {
    return space.writeWithPhoto({ collection: "events", id }, null, async (data) => [
        remove("events", id),
        remove("ticks", tickId(await readOwn(space, data, id))),
    ]);
}
