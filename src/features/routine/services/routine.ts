import type { Entry } from "@/src/model/documents";
import type { RoutineItem } from "@/src/model/entities";
import { Failure } from "@/src/model/Failure";
import { LIMITS } from "@/src/model/limits";

import { byOrder } from "@/src/model/ticks";
import type { SpaceSession } from "@/src/services/session/SpaceSession";
import { put, remove, type Change } from "@/src/services/sync/changes";
import type { SpaceReader } from "@/src/services/sync/SpaceReader";
import { changedFields } from "@/src/utils/changedFields";

export type Step = Omit<RoutineItem, "order">;
export type PlacedStep = Step & { id: string };
type Item = Entry<"routineItems">;

export async function readRoutine(data: SpaceReader): Promise<Item[]> {
    return (await data.find("routineItems")).sort(byOrder);
}

/** Turns the routine into the list that `arrange` makes of it, writing only the items that differ. */
function rewriteRoutine(space: SpaceSession, arrange: (present: Item[]) => PlacedStep[]): Promise<void> {
    return space.write(async (data) => {
        const present = await readRoutine(data);
        const wanted = arrange(present);
        if (wanted.length > Math.max(LIMITS.routineItems, present.length)) throw new Failure("routine-full");

        const writes = wanted.flatMap(({ id, time, kind, label }, order): Change[] => {
            const before = present.find((item) => item.id === id);
            const fields = { time, kind, label, order };
            return before && Object.keys(changedFields(before, fields)).length === 0
                ? []
                : [put("routineItems", id, fields)];
        });
        const dropped = present.filter((item) => !wanted.some(({ id }) => id === item.id));
        return [...writes, ...dropped.map(({ id }) => remove("routineItems", id))];
    });
}

/** Pairs each step with a present item of the same kind and time, if one is left, so that its ticks go on counting. */
export function matchSteps<S extends Step>(steps: S[], present: PlacedStep[]): { step: S; matchId?: string }[] {
    const unmatched = new Set(present);
    return steps.map((step) => {
        const match = [...unmatched].find(({ kind, time }) => kind === step.kind && time === step.time);
        if (match) unmatched.delete(match);
        return { step, matchId: match?.id };
    });
}

function insertAt(steps: PlacedStep[], index: number, step: PlacedStep): PlacedStep[] {
    return [...steps.slice(0, index), step, ...steps.slice(index)];
}

/** A new step, or one whose time has changed, moves to where that time belongs. */
export function saveStep(space: SpaceSession, fields: Step, existingId?: string): Promise<void> {
    const step = { ...fields, id: existingId ?? space.newId() };
    return rewriteRoutine(space, (present) => {
        const place = present.findIndex(({ id }) => id === step.id);
        if (existingId && place < 0) throw new Failure("gone");
        const others = present.filter(({ id }) => id !== step.id);
        const keepsTime = present[place]?.time === step.time;
        return insertAt(others, keepsTime ? place : others.findLastIndex(({ time }) => time <= step.time) + 1, step);
    });
}

export function moveStep(space: SpaceSession, id: string, toIndex: number): Promise<void> {
    return rewriteRoutine(space, (present) => {
        const step = present.find((item) => item.id === id);
        return step
            ? insertAt(
                  present.filter((item) => item !== step),
                  Math.max(0, toIndex),
                  step,
              )
            : present;
    });
}

export function deleteStep(space: SpaceSession, id: string): Promise<void> {
    return space.write(() => [remove("routineItems", id)]);
}

/** A step that is not in the routine already gets a fresh id, since tombstones are final. */
export function replaceRoutine(space: SpaceSession, steps: Step[]): Promise<void> {
    return rewriteRoutine(space, (present) =>
        matchSteps(steps, present).map(({ step, matchId }) => ({ ...step, id: matchId ?? space.newId() })),
    );
}
