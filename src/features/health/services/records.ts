import type { Entry } from "@/src/model/documents";
import type { Day, RecordContent, RecordType } from "@/src/model/entities";
import { Failure } from "@/src/model/Failure";
import type { SpaceSession } from "@/src/services/session/SpaceSession";
import { create, put, remove } from "@/src/services/sync/changes";
import type { SpaceReader } from "@/src/services/sync/SpaceReader";
import { compareText } from "@/src/utils/lists";
import { fold } from "@/src/utils/text";
import { dayOf } from "@/src/utils/time";

export type RecordEntry<T extends RecordType = RecordType> = Extract<Entry<"healthRecords">, { type: T }>;
export type Due = RecordEntry<"vaccination" | "medicine"> & { nextDue: Day };

export function dayOfRecord(record: RecordContent): Day {
    if (record.type === "medicine") return dayOf(record.at);
    return record.type === "vaccination" ? record.givenOn : record.date;
}

/** Newest first. */
export function readRecords(data: SpaceReader): Promise<RecordEntry[]> {
    return data.find("healthRecords");
}

export function ofType<T extends RecordType>(records: RecordEntry[], type: T): RecordEntry<T>[] {
    return records.filter((record): record is RecordEntry<T> => record.type === type);
}

/** The due dates that stand, soonest first: a date stands until a later record of that name follows. */
export function duesOf(newestFirst: RecordEntry[]): Due[] {
    const oldestFirst = [...ofType(newestFirst, "vaccination"), ...ofType(newestFirst, "medicine")].reverse();
    const latest = new Map(oldestFirst.map((record) => [`${record.type} ${fold(record.name)}`, record]));
    return [...latest.values()]
        .filter((record): record is Due => record.nextDue !== undefined)
        .sort((a, b) => compareText(a.nextDue, b.nextDue));
}

export function mayDelete(space: SpaceSession, record: RecordEntry): boolean {
    return record.createdBy === space.userId || space.me.role === "owner";
}

export function saveRecord(space: SpaceSession, content: RecordContent, id?: string): Promise<void> {
    return space.write(async (data) => {
        if (!id) return [create("healthRecords", space.newId(), { ...content, createdByName: space.me.displayName })];
        const before = await data.get("healthRecords", id);
        if (!before) throw new Failure("gone");
        if (before.createdBy !== space.userId) throw new Failure("not-author");
        return [
            put("healthRecords", id, { ...content, createdByName: before.createdByName, restored: before.restored }),
        ];
    });
}

export async function deleteRecord(space: SpaceSession, record: RecordEntry): Promise<void> {
    if (!mayDelete(space, record)) throw new Failure("not-author");
    await space.write(() => [remove("healthRecords", record.id)]);
}
