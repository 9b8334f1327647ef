import type { Entry } from "@/src/model/documents";
import { EVENT_KINDS, type EventKind, type Instant } from "@/src/model/entities";
import type { Tag } from "@/src/services/sync/query";
import type { SpaceReader } from "@/src/services/sync/SpaceReader";
import { MINUTE } from "@/src/utils/time";

/** Another phone's clock may be this fast. An event further ahead drives no timer yet. */
export const CLOCK_SLACK = 5 * MINUTE;

export type LatestByKind = Partial<Record<EventKind, Entry<"events">>>;

export async function readLatest(data: SpaceReader, tag: Tag, now: Instant): Promise<Entry<"events"> | undefined> {
    return (await data.find("events", { tag, to: now + CLOCK_SLACK, limit: 1 }))[0];
}

export async function readLatestByKind(data: SpaceReader, now: Instant): Promise<LatestByKind> {
    return Object.fromEntries(
        await Promise.all(EVENT_KINDS.map(async (kind) => [kind, await readLatest(data, kind, now)])),
    );
}
