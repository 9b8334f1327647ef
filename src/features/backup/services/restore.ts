import { editPuppy, readPuppy } from "@/src/features/puppy/services/profile";
import { matchSteps, readRoutine, replaceRoutine } from "@/src/features/routine/services/routine";
import type { BackupEntries, BackupEntry } from "@/src/model/backup";
import { fieldsOf } from "@/src/model/documents";
import type { Puppy } from "@/src/model/entities";
import { Failure } from "@/src/model/Failure";
import { tickId } from "@/src/model/ticks";
import type { SpaceSession } from "@/src/services/session/SpaceSession";
import { put } from "@/src/services/sync/changes";
import { changedFields } from "@/src/utils/changedFields";
import { recordOf } from "@/src/utils/lists";
import { inSteps } from "../helpers/inSteps";

export interface RestorePreview {
    events: number;
    healthRecords: number;
    /** Entries that this space has already. */
    known: number;
    /** Entries that were deleted here, and stay deleted. */
    deleted: number;
}

export interface RestoreChoices {
    profile: boolean;
    routine: boolean;
}

export function previewRestore(space: SpaceSession, backup: BackupEntries): Promise<RestorePreview> {
    return space.readWhole(async (data) => {
        const preview: RestorePreview = { events: 0, healthRecords: 0, known: 0, deleted: 0 };
        for (const collection of ["events", "healthRecords"] as const) {
            const known = await data.lookUp(
                collection,
                backup[collection].map(({ id }) => id),
            );
            preview[collection] = backup[collection].length - known.size;
            for (const doc of known.values()) preview[doc.deleted ? "deleted" : "known"] += 1;
        }
        return preview;
    });
}

/** The present photo stays: the file holds no picture to put in its place. */
async function restoreProfile(space: SpaceSession, saved: BackupEntry<"puppies">): Promise<void> {
    const present = await readPuppy(space.data);
    if (!present) return;
    const cleared = recordOf(Object.keys(fieldsOf<"puppies">(present)), () => undefined);
    const edits = changedFields<Puppy>(present, {
        ...cleared,
        ...fieldsOf<"puppies">(saved),
        photoKey: present.photoKey ?? saved.photoKey,
    });
    if (Object.keys(edits).length > 0) await editPuppy(space, present.id, edits, undefined);
}

/** Resolves to the id that each of the file's items has in this space, if it has one. */
async function restoreRoutine(
    space: SpaceSession,
    items: BackupEntry<"routineItems">[],
    replace: boolean,
): Promise<Map<string, string | undefined>> {
    const steps = [...items].sort((a, b) => a.order - b.order);
    if (replace) await replaceRoutine(space, steps);
    return new Map(matchSteps(steps, await readRoutine(space.data)).map(({ step, matchId }) => [step.id, matchId]));
}

function addUnknown(
    space: SpaceSession,
    collection: "events" | "healthRecords",
    entries: BackupEntry<typeof collection>[],
): Promise<void> {
    return space.write(async () => {
        const known = await space.data.lookUp(
            collection,
            entries.map(({ id }) => id),
        );
        return entries
            .filter(({ id }) => !known.has(id))
            .map((entry) =>
                put(collection, entry.id, { ...fieldsOf<typeof collection>(entry), restored: true }, entry.updatedAt),
            );
    });
}

/** A tick counts only for its author's event, and only while its item is in the routine. */
function addTicks(
    space: SpaceSession,
    ticks: BackupEntry<"ticks">[],
    itemIds: Map<string, string | undefined>,
): Promise<void> {
    return space.write(async (data) => {
        const inRoutine = new Set((await readRoutine(data)).map(({ id }) => id));
        const events = await space.data.lookUp(
            "events",
            ticks.map(({ eventId }) => eventId),
        );
        const known = await space.data.lookUp(
            "ticks",
            ticks.map(({ id }) => id),
        );
        return ticks.flatMap(({ id, eventId, date, ...saved }) => {
            const [event, present, routineItemId] = [
                events.get(eventId),
                known.get(id),
                itemIds.get(saved.routineItemId),
            ];
            const wouldCount = event?.deleted === false && event.createdBy === space.userId && tickId(event) === id;
            const isNeeded = !present || (!present.deleted && !inRoutine.has(present.routineItemId));
            return routineItemId && wouldCount && isNeeded ? put("ticks", id, { routineItemId, date, eventId }) : [];
        });
    });
}

/** Adds what the space lacks, through the outbox. Stopped half-way or run twice, it can simply be run again. */
export async function restoreBackup(
    space: SpaceSession,
    backup: BackupEntries,
    replace: RestoreChoices,
    onProgress: (share: number) => void,
): Promise<void> {
    if (space.me.role !== "owner") throw new Failure("not-owner");
    await space.readWhole(async () => {
        const step = inSteps(backup.healthRecords.length + backup.events.length + backup.ticks.length, onProgress);
        if (replace.profile && backup.puppies[0]) await restoreProfile(space, backup.puppies[0]);
        const itemIds = await restoreRoutine(space, backup.routineItems, replace.routine);
        await step(backup.healthRecords, (part) => addUnknown(space, "healthRecords", part));
        await step(backup.events, (part) => addUnknown(space, "events", part));
        await step(backup.ticks, (part) => addTicks(space, part, itemIds));
    });
}
