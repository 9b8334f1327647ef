import { isAccident, type EventKind, type Instant } from "@/src/model/entities";
import type { Mood } from "@/src/shared/companion/artwork";
import { HOUR, MINUTE } from "@/src/utils/time";
import type { Overview } from "../services/overview";

const PLEASED_FOR = 2 * MINUTE;
const VARIANTS = ["a", "b", "c"] as const;

type Occasion = EventKind | "accident" | "done" | "night" | "morning" | "day" | "evening";

function occasionOf({ latest, ongoing, checklist }: Overview, now: Instant): [Occasion, Mood] {
    const [last] = Object.values(latest)
        .filter(Boolean)
        .sort((a, b) => b.at - a.at);
    const hour = new Date(now).getHours();
    const allDone = checklist.length > 0 && checklist.every((row) => row.doneBy);
    const isFresh = last !== undefined && now - last.at < PLEASED_FOR;

    // Anything but a note after a nap means that the puppy is up, even if nobody ended the nap.
    if (ongoing?.kind === "nap" && (last?.id === ongoing.id || last?.kind === "note")) return ["nap", "asleep"];
    if (isFresh && isAccident(last)) return ["accident", "curious"];
    if (isFresh) return allDone ? ["done", "proud"] : [last.kind, "pleased"];
    if (hour >= 22 || hour < 6) return ["night", "asleep"];
    if (allDone) return ["done", "proud"];
    return [hour < 11 ? "morning" : hour < 18 ? "day" : "evening", "greeting"];
}

/** Pip's mood, and a tip that fits the moment. The tip changes with the hour and the day, not at random. */
export function companionFor(
    overview: Overview,
    now: Instant,
): { mood: Mood; tip: `${Occasion}.${(typeof VARIANTS)[number]}` } {
    const [occasion, mood] = occasionOf(overview, now);
    const turn = Math.floor(now / HOUR) + new Date(now).getDate();
    return { mood, tip: `${occasion}.${VARIANTS[turn % VARIANTS.length] ?? "a"}` };
}
