import type { Collection, Fields, Stored } from "@/src/model/documents";
import { withoutUndefined } from "@/src/utils/withoutUndefined";

export interface Change {
    collection: Collection;
    id: string;
    /** The document's whole new content; absent for a removal. */
    fields?: Fields[Collection];
    /** The id was made for this change, so no other device can know it. */
    isNew?: boolean;
    /** Takes the place of the clock's time; a restore keeps the file's. */
    updatedAt?: number;
}

export function create<C extends Collection>(collection: C, id: string, fields: Fields[C]): Change {
    return { collection, id, fields, isNew: true };
}

export function put<C extends Collection>(collection: C, id: string, fields: Fields[C], updatedAt?: number): Change {
    return { collection, id, fields, updatedAt };
}

export function remove(collection: Collection, id: string): Change {
    return { collection, id };
}

/** The document that a change makes, or undefined when there is nothing left to change. */
export function applyChange(
    change: Change,
    previous: Stored | undefined,
    userId: string,
    now: number,
): Stored | undefined {
    if (previous?.deleted || (!previous && !change.fields)) return undefined;
    const envelope = {
        id: change.id,
        createdBy: previous?.createdBy ?? userId,
        // Always later than what it replaces, so that a wrong clock cannot freeze a document.
        updatedAt: Math.max(change.updatedAt ?? now, previous ? previous.updatedAt + 1 : 0),
    };
    return change.fields
        ? { ...withoutUndefined(change.fields), ...envelope, deleted: false }
        : { ...envelope, deleted: true };
}
