import { collection, deleteDoc, doc, getDocFromServer, getDocsFromServer, updateDoc } from "firebase/firestore";
import { DAY } from "@/src/utils/time";
import { FIELDS, allowed, envelope, rulesFixture } from "./support";

const { as, plant, plantSpace, maySet } = rulesFixture();

const PEOPLE = ["owner", "author", "member", "removed", "outsider", "signedOut"];
const FAMILY = ["owner", "author", "member"];
const PLANS = [
    { status: "trial", expiresIn: DAY, writable: true },
    { status: "active", expiresIn: DAY, writable: true },
    { status: "grace", expiresIn: DAY, writable: true },
    { status: "expired", expiresIn: DAY, writable: false },
    { status: "active", expiresIn: -1000, writable: false },
];

/** Each operation is tried by all six people, so every denial stands beside the same request being allowed. */
async function whoMay(attempts: Record<string, (uid: string) => Promise<boolean>>, reset: () => Promise<void>) {
    const result = {};
    await reset();
    for (const [name, attempt] of Object.entries(attempts)) {
        result[name] = [];
        for (const uid of PEOPLE) {
            if (!(await attempt(uid))) continue;
            result[name].push(uid);
            if (!["read", "list", "create"].includes(name)) await reset();
        }
    }
    return result;
}

function readsAndDelete(path: string) {
    return {
        read: (uid) => allowed(getDocFromServer(doc(as(uid), path))),
        list: (uid) => allowed(getDocsFromServer(collection(as(uid), path.replace(/\/[^/]+$/, "")))),
        delete: (uid) => allowed(deleteDoc(doc(as(uid), path))),
    };
}

describe.each(PLANS)(
    "under a plan that is $status, and lets people write: $writable",
    ({ status, expiresIn, writable }) => {
        const ifWritable = (people) => (writable ? people : []);
        beforeEach(() => plantSpace(status, expiresIn));

        test.each([
            { name: "events", author: "author", create: FAMILY, tombstone: ["author"] },
            { name: "ticks", author: "author", create: FAMILY, tombstone: ["author"] },
            { name: "healthRecords", author: "author", create: FAMILY, tombstone: ["owner", "author"] },
            { name: "routineItems", author: "owner", create: ["owner"], tombstone: ["owner"] },
            { name: "puppies", author: "owner", create: ["owner"], tombstone: ["owner"] },
            { name: "events", author: "removed", create: FAMILY, tombstone: [] },
            { name: "healthRecords", author: "removed", create: FAMILY, tombstone: ["owner"] },
        ])("$name by $author", async ({ name, author, create, tombstone }) => {
            const path = `spaces/home/${name}/${crypto.randomUUID()}`;
            const attempts = {
                ...readsAndDelete(path),
                create: (uid) => maySet(uid, `${path}-${uid}`, envelope(uid, FIELDS[name])),
                update: (uid) => maySet(uid, path, envelope(author, FIELDS[name])),
                takeOver: (uid) => maySet(uid, path, envelope(uid, FIELDS[name])),
                tombstone: (uid) => maySet(uid, path, envelope(author, { deleted: true })),
            };
            const editors = ifWritable(FAMILY.filter((uid) => uid === author));
            expect(
                await whoMay(attempts, () => plant({ [path]: envelope(author, { ...FIELDS[name], updatedAt: 1000 }) })),
            ).toEqual({
                read: FAMILY,
                list: FAMILY,
                create: ifWritable(create),
                update: editors,
                takeOver: editors,
                tombstone: ifWritable(tombstone),
                delete: [],
            });
        });

        test.each([
            { path: "spaces/home", change: { paletteId: "ocean" }, read: FAMILY, update: ifWritable(["owner"]) },
            { path: "spaces/home", change: { ownerId: "member" }, read: FAMILY },
            {
                path: "spaces/home/members/author",
                change: { displayName: "New" },
                read: FAMILY,
                list: FAMILY,
                update: ["author"],
            },
            { path: "spaces/home/members/author", change: { role: "owner" }, read: FAMILY, list: FAMILY },
            {
                path: "spaces/home/members/removed",
                change: { active: true },
                read: [...FAMILY, "removed"],
                list: FAMILY,
            },
            {
                path: "spaces/home/members/removed",
                change: { displayName: "New" },
                read: [...FAMILY, "removed"],
                list: FAMILY,
            },
            {
                path: "entitlements/home",
                change: { status: "active", expiresAt: new Date("2099-01-01") },
                read: FAMILY,
            },
            {
                path: "invites/ABCDEF",
                data: { spaceId: "home", createdBy: "owner", revoked: true },
                change: { revoked: false },
                read: ["owner"],
            },
            {
                path: "users/author",
                data: { displayName: "Ana", email: "a@pupfolk.test" },
                change: { displayName: "New" },
                read: ["author"],
                update: ["author"],
            },
            { path: "subscribers/owner", data: { spaceId: "home" }, change: { status: "active" } },
            { path: "purchases/claim", data: { userId: "owner" }, change: { userId: "member" } },
            { path: "attempts/counter", data: { count: 9 }, change: { count: 0 } },
        ])("$path, changing $change", async ({ path, data, change, read = [], list = [], update = [] }) => {
            const attempts = {
                ...readsAndDelete(path),
                create: (uid) => maySet(uid, `${path}X`, { ...data, ...change }),
                update: (uid) => allowed(updateDoc(doc(as(uid), path), change)),
            };
            const reset = () => (data ? plant({ [path]: data }) : plantSpace(status, expiresIn));
            expect(await whoMay(attempts, reset)).toEqual({ read, list, update, create: [], delete: [] });
        });
    },
);
