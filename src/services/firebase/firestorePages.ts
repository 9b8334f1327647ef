import {
    documentId,
    getDocs,
    limit,
    orderBy,
    query,
    startAfter,
    where,
    type CollectionReference,
    type DocumentData,
} from "firebase/firestore/lite";
import type { Collection, Stored } from "@/src/model/documents";
import type { Page } from "@/src/services/sync/Transport";

/** More than a week of events, so the first page is enough for Today. */
const PAGE_SIZE = 500;

/** The field that puts a collection's newest documents first. The others are small, and go by id. */
const TIME_FIELD: Partial<Record<Collection, string>> = { events: "at", ticks: "date" };

interface Position {
    /** Tombstones have no time field, so they follow in a pass of their own. */
    tombstones?: boolean;
    after?: unknown[];
}

export function toStored(id: string, data: DocumentData): Stored {
    const { syncedAt, ...fields } = data;
    return { ...fields, id } as Stored;
}

export async function readPage(source: CollectionReference, name: Collection, position = "{}"): Promise<Page> {
    const { tombstones, after }: Position = JSON.parse(position);
    const timeField = tombstones ? undefined : TIME_FIELD[name];
    const { docs } = await getDocs(
        query(
            source,
            ...(tombstones ? [where("deleted", "==", true)] : []),
            ...(timeField ? [orderBy(timeField, "desc"), orderBy(documentId(), "desc")] : [orderBy(documentId())]),
            ...(after ? [startAfter(...after)] : []),
            limit(PAGE_SIZE),
        ),
    );

    const last = docs[PAGE_SIZE - 1];
    let next: Position | undefined;
    if (last) next = { tombstones, after: timeField ? [last.get(timeField), last.id] : [last.id] };
    else if (timeField) next = { tombstones: true };
    return { docs: docs.map((found) => toStored(found.id, found.data())), next: next && JSON.stringify(next) };
}
