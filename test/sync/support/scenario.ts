import * as fc from "fast-check";
import { deleteRecord, mayDelete, saveRecord } from "@/src/features/health/services/records";
import { deleteEvent, editEvent, logEvent } from "@/src/features/journal/services/logging";
import { editPuppy } from "@/src/features/puppy/services/profile";
import { deleteStep, moveStep, saveStep } from "@/src/features/routine/services/routine";
import { EVENT_KINDS } from "@/src/model/entities";
import { DAY, HOUR, MINUTE } from "@/src/utils/time";
import { parcelOf } from "../../support/offlineSpace";
import { LINK_STATES } from "../../support/Relay";

const pick = (list, n) => list[n % list.length];

/** Acts on one of the few newest documents that pass, so that two phones often pick the same one. */
function onRecent(collection, act, passes = (space, doc) => doc.createdBy === space.userId) {
    return async (space, n) => {
        const doc = pick(await space.data.find(collection, { where: (each) => passes(space, each), limit: 3 }), n);
        if (doc) await act(space, doc, n);
    };
}

const healthNote = (n) => ({ type: "note", date: "2026-07-24", text: `Record ${n}` });

/** What people do, with how often. */
export const ACTIONS = {
    log: [8, (space, n) => logEvent(space, pick(EVENT_KINDS, n))],
    logAndUndo: [
        4,
        async (space, n) => {
            const id = await logEvent(space, pick(EVENT_KINDS, n));
            await new Promise((resolve) => space.services.clock.after(pick([0, 20, 100, 300, 2500], n), resolve));
            await deleteEvent(space, id);
        },
    ],
    editNote: [5, onRecent("events", (space, { id }, n) => editEvent(space, id, { note: `Note ${n}` }))],
    editTime: [
        3,
        onRecent("events", (space, { id, at }, n) =>
            editEvent(space, id, { at: at - pick([MINUTE, HOUR, 2 * DAY], n) }),
        ),
    ],
    deleteEvent: [2, onRecent("events", (space, { id }) => deleteEvent(space, id))],
    addRecord: [2, (space, n) => saveRecord(space, healthNote(n))],
    editRecord: [2, onRecent("healthRecords", (space, { id }, n) => saveRecord(space, healthNote(n), id))],
    deleteRecord: [1, onRecent("healthRecords", deleteRecord, mayDelete)],
    addStep: [
        1,
        onRecent("puppies", (space, _, n) => saveStep(space, { time: "07:30", kind: "walk", label: `Step ${n}` })),
    ],
    moveStep: [1, onRecent("routineItems", (space, { id }, n) => moveStep(space, id, n % 11))],
    deleteStep: [1, onRecent("routineItems", (space, { id }) => deleteStep(space, id))],
    editPuppy: [1, onRecent("puppies", (space, { id }, n) => editPuppy(space, id, { name: `Puppy ${n}` }, undefined))],
};

/** What happens to them. */
export const MISHAPS = {
    link: [6, ({ device, n }) => device.network.set(pick(["up", ...LINK_STATES], n))],
    foreground: [2, ({ device }) => device.session?.connection.wake()],
    kill: [1, ({ device }) => device.kill()],
    killMidWrite: [3, ({ device, n }) => (device.writesUntilKill = n % 8)],
    fullDisk: [2, ({ device }) => (device.diskFull = !device.diskFull)],
    wrongClock: [2, ({ device, n }) => (device.clockOffset = pick([-DAY, 0, DAY], n))],
    damageShard: [
        2,
        async ({ device, n }) => {
            const key = pick(
                [...device.disk.keys()].filter((each) => each.includes("/copy/")),
                n,
            );
            if (key) device.disk.set(key, device.disk.get(key).slice(0, -9));
            await device.kill();
        },
    ],
    plan: [2, ({ stage, n }) => stage.setPlan(n % 2 === 0)],
    removal: [
        1,
        ({ stage, device, n }) => n % 2 === 0 && device.account !== stage.accounts[0] && stage.remove(device.account),
    ],
};

const moves = Object.entries({ ...ACTIONS, ...MISHAPS }).map(([name, [weight]]) => ({
    weight,
    arbitrary: fc.constant(name),
}));

export function scenarios({ members, steps, pauses }) {
    return fc.record({
        seed: fc.noShrink(fc.noBias(fc.integer({ min: 1 }))),
        /** How many devices each member has. The first is the owner. */
        devices: fc.oneof(
            ...[3, members].map((maxLength) =>
                fc.array(fc.constantFrom(1, 2), { minLength: 2, maxLength, size: "max" }),
            ),
        ),
        steps: fc.array(
            fc.record({
                move: fc.oneof(...moves),
                who: fc.nat(21),
                n: fc.nat(9999),
                pause: fc.constantFrom(...pauses),
            }),
            { ...steps, size: "max" },
        ),
    });
}

/** Old events with notes long enough to fill several shards and pages. */
export function pastEvents(accounts, now: number, count: number) {
    return Array.from({ length: count }, (_, n) =>
        parcelOf("events", { kind: "note", at: now - (n + 1) * HOUR, note: "z".repeat(900) }, pick(accounts, n)),
    );
}
