import type { Collection, Doc } from "@/src/model/documents";
import type { EventKind, PottyDetail, RecordType } from "@/src/model/entities";
import { compareText } from "@/src/utils/lists";

export type Tag = EventKind | PottyDetail | RecordType | "photo";

/** `from`, `to` and `tag` are answered from the index; `where` has to open the shards that those leave. */
export interface Query<C extends Collection = Collection> {
    /** Inclusive bounds on `timeOf`. */
    from?: number;
    to?: number;
    tag?: Tag;
    where?(doc: Doc<C>): boolean;
    /** Keeps the newest. */
    limit?: number;
}

/** An event's instant, or a dated document's day as UTC midnight. */
export function timeOf(doc: Doc): number {
    if ("at" in doc) return doc.at;
    if ("givenOn" in doc) return Date.parse(doc.givenOn);
    return "date" in doc ? Date.parse(doc.date) : 0;
}

export function tagsOf(doc: Doc): Tag[] {
    const tags: Tag[] = [];
    if ("kind" in doc) tags.push(doc.kind);
    if ("type" in doc) tags.push(doc.type);
    if ("potty" in doc && doc.potty) tags.push(...doc.potty);
    if ("photoKey" in doc) tags.push("photo");
    return tags;
}

export function matcher({ from = -Infinity, to = Infinity, tag, where }: Query): (doc: Doc) => boolean {
    return (doc) => {
        const time = timeOf(doc);
        return time >= from && time <= to && (!tag || tagsOf(doc).includes(tag)) && (!where || where(doc));
    };
}

export function newestFirst(a: Doc, b: Doc): number {
    return timeOf(b) - timeOf(a) || compareText(b.id, a.id);
}
