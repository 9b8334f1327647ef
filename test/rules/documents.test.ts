import {
    collection,
    collectionGroup,
    doc,
    getDocsFromServer,
    query,
    serverTimestamp,
    where,
    writeBatch,
} from "firebase/firestore";
import { LIMITS } from "@/src/model/limits";
import { withoutUndefined } from "@/src/utils/withoutUndefined";
import { FIELDS, allowed, envelope, rulesFixture } from "./support";

const { as, plant, plantSpace, maySet } = rulesFixture();
beforeAll(() => plantSpace());

const text = (max: number) => [
    ["x".repeat(max), "🐶".repeat(max / 2)],
    ["x".repeat(max + 1), "", 5, null],
];
const DAYS = [["2028-02-29"], ["2026-02-30", "2026-13-01", "24.07.2026", "2026-07-24T00:00", 20260724, null]];
const PHOTO_KEYS = [["home_owner_1.jpg"], ["../secret", "", 1]];
const record = (type, fields) => ["healthRecords", { type, createdByName: "Ana", ...fields }];

/** For each field, the values that pass and those that do not. */
const SHAPES = [
    [
        "events",
        FIELDS.events,
        {
            kind: [["note"], ["bath", undefined]],
            at: [
                [0, LIMITS.maxInstant],
                [-1, 1.5, LIMITS.maxInstant + 1, "1000", undefined],
            ],
            createdByName: text(LIMITS.name),
            note: text(LIMITS.note),
            photoKey: PHOTO_KEYS,
            potty: [[["pee", "poop", "accident"]], [["pee", "pee"], ["sick"], "pee"]],
            endedAt: [[undefined], [2000]],
            restored: [[true], ["yes"]],
            syncState: [[undefined], ["pending"]],
            createdBy: [["owner"], ["member", undefined]],
            updatedAt: [[0], ["now", 1.5, undefined]],
            deleted: [[false], [true, "no", undefined]],
            syncedAt: [[serverTimestamp()], [new Date(), undefined]],
        },
    ],
    [
        "events",
        { ...FIELDS.events, kind: "nap" },
        {
            endedAt: [
                [1000, 2000],
                [999, null],
            ],
            potty: [[undefined], [["pee"]]],
        },
    ],
    ["ticks", FIELDS.ticks, { date: DAYS, eventId: text(128), routineItemId: text(128), note: [[undefined], ["x"]] }],
    [
        "routineItems",
        FIELDS.routineItems,
        {
            time: [
                ["00:00", "23:59"],
                ["24:00", "7:15", "07:60"],
            ],
            kind: [["train"], ["note"]],
            label: [
                ["", "x".repeat(LIMITS.label)],
                ["x".repeat(LIMITS.label + 1), undefined],
            ],
            order: [[99], [-1, 0.5]],
        },
    ],
    [
        "puppies",
        FIELDS.puppies,
        {
            name: text(LIMITS.name),
            sex: [["unknown"], ["yes", undefined]],
            breed: text(LIMITS.breed),
            birthDate: DAYS,
            homeDate: DAYS,
            photoKey: PHOTO_KEYS,
            microchip: text(LIMITS.microchip),
            vetPhone: text(LIMITS.phone),
            careNotes: text(LIMITS.careNotes),
        },
    ],
    [
        "healthRecords",
        FIELDS.healthRecords,
        {
            kg: [
                [LIMITS.minKg, LIMITS.maxKg],
                [0.09, 120.1, "4", NaN],
            ],
            date: DAYS,
            type: [["weight"], ["note", "bath"]],
            text: [[undefined], ["x"]],
        },
    ],
    [
        ...record("vaccination", { name: "DHPP", givenOn: "2026-07-24" }),
        { name: text(LIMITS.title), givenOn: DAYS, nextDue: DAYS },
    ],
    [
        ...record("medicine", { name: "Wormer", at: 1000 }),
        { dose: text(LIMITS.dose), at: [[5], ["noon"]], nextDue: DAYS },
    ],
    [
        ...record("vetVisit", { date: "2026-07-24", reason: "Check" }),
        { reason: text(LIMITS.title), notes: text(LIMITS.note) },
    ],
    [...record("note", { date: "2026-07-24", text: "Itchy" }), { text: text(LIMITS.note), restored: [[true], [1]] }],
    [
        ...record("expense", { date: "2026-07-24", category: "vet", amount: 9.5, currency: "EUR" }),
        {
            category: [["other"], ["toys"]],
            amount: [
                [0.01, LIMITS.maxAmount],
                [0, -1, LIMITS.maxAmount + 1, "9"],
            ],
            currency: [["JPY"], ["eur", "EURO"]],
        },
    ],
];

const CASES = SHAPES.flatMap(([name, base, fields]) =>
    Object.entries(fields).map(([field, [good, bad]]) => ({ name, base, field, good, bad })),
);

test.each(CASES)("$name: $field keeps to its limits", async ({ name, base, field, good, bad }) => {
    const passed = [];
    for (const value of [...good, ...bad]) {
        const data = withoutUndefined(envelope("owner", { ...base, [field]: value }));
        if (await maySet("owner", `spaces/home/${name}/${crypto.randomUUID()}`, data)) passed.push(value);
    }
    expect(passed).toEqual(good);
});

const live = (updatedAt, note) => envelope("author", { ...FIELDS.events, updatedAt, note });
const tombstone = (updatedAt) => envelope("author", { updatedAt, deleted: true });

test.each([
    ["a newer edit", live(5, "a"), live(6, "b"), true],
    ["an older edit", live(5, "a"), live(4, "b"), false],
    ["an identical replay", live(5, "a"), live(5, "a"), true],
    ["another edit of the same instant", live(5, "a"), live(5, "b"), false],
    ["an older tombstone", live(5, "a"), tombstone(1), true],
    ["a tombstone before the document exists", undefined, tombstone(1), true],
    ["a tombstone again", tombstone(5), tombstone(5), true],
    ["a newer edit of a tombstone", tombstone(5), live(6, "b"), false],
])("%s", async (_, before, after, isAllowed) => {
    const path = `spaces/home/events/${crypto.randomUUID()}`;
    if (before) await plant({ [path]: before });
    expect(await maySet("author", path, after)).toBe(isAllowed);
});

test("a full batch of the largest documents stays within the rules' limits", async () => {
    for (const [name, base, fields] of SHAPES) {
        const batch = writeBatch(as("owner"));
        const full = withoutUndefined(
            envelope("owner", {
                ...Object.fromEntries(Object.entries(fields).map(([field, [good]]) => [field, good[0]])),
                ...base,
            }),
        );
        for (let n = 0; n < 10; n++) batch.set(doc(as("owner"), `spaces/home/${name}/${crypto.randomUUID()}`), full);
        expect([name, await allowed(batch.commit())]).toEqual([name, true]);
    }
});

test("people query their own memberships and invites, and nobody else's", async () => {
    const memberships = (uid, of) =>
        allowed(getDocsFromServer(query(collectionGroup(as(uid), "members"), where("userId", "==", of))));
    const invites = (uid, field, value) =>
        allowed(getDocsFromServer(query(collection(as(uid), "invites"), where(field, "==", value))));
    expect([await memberships("removed", "removed"), await memberships("member", "owner")]).toEqual([true, false]);
    expect([
        await invites("owner", "createdBy", "owner"),
        await invites("member", "createdBy", "owner"),
        await invites("member", "spaceId", "home"),
    ]).toEqual([true, false, false]);
});

test("a person creates their own profile, but no role and no membership", async () => {
    const profile = { displayName: "Ola", email: "ola@pupfolk.test", createdAt: serverTimestamp() };
    expect(await maySet("member", "users/outsider", profile)).toBe(false);
    expect(await maySet("outsider", "users/outsider", { ...profile, role: "owner" })).toBe(false);
    expect(await maySet("outsider", "users/outsider", profile)).toBe(true);
    expect(
        await maySet("outsider", "spaces/home/members/outsider", {
            userId: "outsider",
            displayName: "Ola",
            role: "member",
            active: true,
        }),
    ).toBe(false);
});
