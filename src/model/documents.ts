import type { CareEvent, HealthRecord, Instant, Puppy, RoutineItem, Tick } from "./entities";

/** The synced collections of a space, and the fields of each besides the envelope. */
export interface Fields {
    puppies: Puppy;
    routineItems: RoutineItem;
    events: CareEvent;
    ticks: Tick;
    healthRecords: HealthRecord;
}

export type Collection = keyof Fields;

export const COLLECTIONS: readonly Collection[] = ["puppies", "routineItems", "events", "ticks", "healthRecords"];

interface Envelope {
    id: string;
    createdBy: string;
    updatedAt: Instant;
}

export type Doc<C extends Collection = Collection> = Fields[C] & Envelope & { deleted: false };
export type Tombstone = Envelope & { deleted: true };
export type Stored<C extends Collection = Collection> = Doc<C> | Tombstone;

/** A live document as screens see it. `syncState` is absent once the server has it. */
export type Entry<C extends Collection = Collection> = Doc<C> & { syncState?: "pending" | "failed" };

/** Last write wins, except that a tombstone beats everything and is final. The rules apply the same order. */
export function supersedes(next: Stored, previous: Stored | undefined): boolean {
    if (!previous) return true;
    return !previous.deleted && (next.deleted || next.updatedAt > previous.updatedAt);
}

export function fieldsOf<C extends Collection>(entry: Fields[C] & Envelope): Fields[C] {
    const { id, createdBy, updatedAt, deleted, syncState, ...fields } = entry as Entry;
    return fields as Fields[C];
}
