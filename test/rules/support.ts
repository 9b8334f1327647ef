import { readFileSync } from "node:fs";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { Timestamp, doc, serverTimestamp, setDoc, setLogLevel, writeBatch } from "firebase/firestore";
import { PORTS } from "@/dev/addresses";
import { DAY } from "@/src/utils/time";

export const FIELDS = {
    events: { kind: "potty", at: 1000, createdByName: "Ana" },
    ticks: { routineItemId: "step", date: "2026-07-24", eventId: "event" },
    routineItems: { time: "07:15", kind: "meal", label: "Breakfast", order: 0 },
    puppies: { name: "Mochi", sex: "female" },
    healthRecords: { type: "weight", date: "2026-07-24", kg: 4.35, createdByName: "Ana" },
};

export function envelope(createdBy: string, more = {}) {
    return { createdBy, updatedAt: 2000, deleted: false, syncedAt: serverTimestamp(), ...more };
}

export function allowed(request: Promise<unknown>) {
    return request.then(
        () => true,
        (error) => (error.code === "permission-denied" ? false : Promise.reject(error)),
    );
}

/** Loads `firestore.rules` into a project of the calling file's own. */
export function rulesFixture() {
    const databases = new Map();
    let environment;
    setLogLevel("silent");

    beforeAll(async () => {
        const firestore = { host: "127.0.0.1", port: PORTS.firestore, rules: readFileSync("firestore.rules", "utf8") };
        environment = await initializeTestEnvironment({
            projectId: `demo-rules-${crypto.randomUUID().slice(0, 8)}`,
            firestore,
        });
    });
    afterAll(() => environment.cleanup());

    function as(uid: string) {
        if (!databases.has(uid))
            databases.set(
                uid,
                (uid === "signedOut"
                    ? environment.unauthenticatedContext()
                    : environment.authenticatedContext(uid)
                ).firestore(),
            );
        return databases.get(uid);
    }

    function plant(documents: Record<string, object>) {
        return environment.withSecurityRulesDisabled(async (context) => {
            const db = context.firestore();
            const batch = writeBatch(db);
            for (const [path, data] of Object.entries(documents)) batch.set(doc(db, path), data);
            await batch.commit();
        });
    }

    /** The space "home" with owner, author, member and removed; the outsider owns another. */
    function plantSpace(status = "active", expiresIn = DAY) {
        const member = (userId, role = "member", active = true) => ({ userId, role, active, displayName: userId });
        const plan = (status, length) => ({
            status,
            plan: "yearly",
            expiresAt: Timestamp.fromMillis(Date.now() + length),
        });
        return plant({
            "spaces/home": { ownerId: "owner", puppyId: "puppy", paletteId: "apricot" },
            "spaces/home/members/owner": member("owner", "owner"),
            "spaces/home/members/author": member("author"),
            "spaces/home/members/member": member("member"),
            "spaces/home/members/removed": member("removed", "member", false),
            "entitlements/home": plan(status, expiresIn),
            "spaces/away/members/outsider": member("outsider", "owner"),
            "entitlements/away": plan("active", DAY),
        });
    }

    return { as, plant, plantSpace, maySet: (uid, path, data) => allowed(setDoc(doc(as(uid), path), data)) };
}
