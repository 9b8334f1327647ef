import { CLOCK_SLACK, readLatest, readLatestByKind, type LatestByKind } from "@/src/features/journal/services/latest";
import { readPuppy } from "@/src/features/puppy/services/profile";
import { readChecklist, type ChecklistRow } from "@/src/features/routine/services/checklist";
import type { Entry } from "@/src/model/documents";
import type { Instant } from "@/src/model/entities";
import type { SpaceReader } from "@/src/services/sync/SpaceReader";
import { median } from "@/src/utils/lists";
import { DAY, HOUR } from "@/src/utils/time";

const INTERVAL_SPAN = 7 * DAY;
const MIN_GAPS = 3;
const OPEN_FOR = 4 * HOUR;

export interface Overview {
    puppy?: Entry<"puppies">;
    latest: LatestByKind;
    lastPoop?: Entry<"events">;
    usualInterval?: number;
    /** The nap or walk that is probably still going on. */
    ongoing?: Entry<"events">;
    checklist: ChecklistRow[];
}

/** The median gap between consecutive potty events of the last seven days. */
async function readUsualInterval(data: SpaceReader, now: Instant): Promise<number | undefined> {
    const trips = await data.find("events", { tag: "potty", from: now - INTERVAL_SPAN, to: now + CLOCK_SLACK });
    const gaps = trips.flatMap((trip, index) => {
        const before = trips[index + 1];
        return before ? trip.at - before.at : [];
    });
    return gaps.length >= MIN_GAPS ? median(gaps) : undefined;
}

function ongoingOf({ nap, walk }: LatestByKind, now: Instant): Entry<"events"> | undefined {
    const last = nap && (!walk || nap.at > walk.at) ? nap : walk;
    return last && last.endedAt === undefined && now - last.at < OPEN_FOR ? last : undefined;
}

/** Everything that Today shows. */
export async function readOverview(data: SpaceReader, now: Instant): Promise<Overview> {
    const [puppy, latest, lastPoop, usualInterval, checklist] = await Promise.all([
        readPuppy(data),
        readLatestByKind(data, now),
        readLatest(data, "poop", now),
        readUsualInterval(data, now),
        readChecklist(data, now),
    ]);
    return { puppy, latest, lastPoop, usualInterval, checklist, ongoing: ongoingOf(latest, now) };
}
