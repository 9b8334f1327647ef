import { randomBytes } from "node:crypto";
import { v7 as uuidV7 } from "uuid";
import type { Collection, Doc, Fields } from "@/src/model/documents";
import type { CareEvent, EventKind } from "@/src/model/entities";
import type { Account } from "@/src/model/family";
import { chooseItemToTick, findTickCandidates, tickId } from "@/src/model/ticks";
import type { Parcel } from "@/src/services/sync/Transport";
import { MINUTE, daysUpTo, dayOf, instantOf, wallTimeOf } from "@/src/utils/time";
import { withoutUndefined } from "@/src/utils/withoutUndefined";

type Person = Pick<Account, "id" | "displayName">;

/** A made-up puppy's day of 25 entries, as "time kind" with a length in minutes where it has one. */
const DAY_PLAN = (
    "03:10 potty, 06:55 potty, 07:18 meal, 07:38 potty, 08:05 nap 85, 09:40 potty, 10:05 walk 20, 10:40 nap 60, " +
    "11:45 potty, 12:05 meal, 12:25 potty, 13:00 note, 13:45 potty, 14:05 train, 15:00 nap 95, 16:45 potty, " +
    "17:30 meal, 17:50 potty, 18:10 walk 25, 18:50 nap 45, 19:45 potty, 20:05 train, 20:30 nap 50, 21:35 potty, 23:15 potty"
)
    .split(", ")
    .map((step) => step.split(" ") as [time: string, kind: EventKind, minutes?: string]);

export const EVENTS_PER_DAY = DAY_PLAN.length;

const NOTES: Record<EventKind, string[]> = {
    potty: ["Went to the door by herself", "Straight out and done, even in the rain"],
    meal: ["Left a few bits", "Half in the bowl, half in the snuffle mat", "Sat and waited for the bowl"],
    walk: ["Met the old beagle by the café", "Watched the bin lorry from my arms", "Loose lead all the way home"],
    nap: ["Took herself to the crate", "Out cold on my foot"],
    train: ["Name game in the garden", "Sit, five out of five", "Paws and ears, very relaxed"],
    note: [
        "Discovered her own tail",
        "Stole a sock and traded it back",
        "Hiccups after play",
        "Barked at the broom, then made friends",
        "Settled alone for five minutes",
    ],
};

export function newDoc<C extends Collection>(author: Person, at: number, fields: Fields[C]): Doc<C> {
    const id = uuidV7({ msecs: at, random: randomBytes(16) });
    return Object.assign({ id, createdBy: author.id, updatedAt: at, deleted: false as const }, fields);
}

/** A Lehmer generator: the same seed gives the same history. */
export function seededRandom(seed: number): () => number {
    let state = (seed % 2_147_483_646) + 1;
    return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

interface HistoryOptions {
    /** The last of them does the middle of the day, as a walker would. */
    people: [Person, ...Person[]];
    routine: Doc<"routineItems">[];
    days: number;
    until: number;
    seed: number;
}

/** Made-up events with their ticks, oldest first. Accidents thin out as the days go by. */
export function inventHistory({ people, routine, days, until, seed }: HistoryOptions): Parcel[] {
    const random = seededRandom(seed);
    const pick = <T>(items: T[]): T | undefined => items[Math.floor(random() * items.length)];
    const parcels: Parcel[] = [];

    for (const [dayNumber, date] of daysUpTo(dayOf(until), days).entries()) {
        const tickedItemIds = new Set<string>();
        for (const [step, [time, kind, minutes]] of DAY_PLAN.entries()) {
            const at = instantOf(date, time) + Math.round((random() - 0.5) * 16 * MINUTE);
            if (at > until) break;
            const author = (time >= "09:30" && time < "12:30" ? people.at(-1) : pick(people.slice(0, -1))) ?? people[0];
            const endedAt = at + Math.round(Number(minutes) * (0.6 + random() * 0.3)) * MINUTE;
            const event: CareEvent = {
                kind,
                at,
                createdByName: author.displayName,
                note: kind === "note" || random() < 0.12 ? pick(NOTES[kind]) : undefined,
                endedAt: endedAt <= until ? endedAt : undefined,
            };
            if (kind === "potty") {
                event.potty = DAY_PLAN[step - 1]?.[1] === "meal" && random() < 0.85 ? ["pee", "poop"] : ["pee"];
                if (random() < 0.28 * (0.92 - dayNumber / days))
                    Object.assign(event, { potty: ["pee", "accident"], note: undefined });
            }
            const doc = newDoc<"events">(author, at, withoutUndefined(event));
            parcels.push({ collection: "events", doc });

            const item = chooseItemToTick(findTickCandidates(routine, kind, wallTimeOf(at)), tickedItemIds);
            if (!item) continue;
            tickedItemIds.add(item.id);
            const tick = newDoc<"ticks">(author, at, { routineItemId: item.id, date, eventId: doc.id });
            parcels.push({ collection: "ticks", doc: { ...tick, id: tickId(doc) } });
        }
    }
    return parcels;
}
