import { millisecondsInMinute } from "date-fns/constants";
import { FieldValue } from "firebase-admin/firestore";
import type { CallableInput } from "@/src/model/callables";
import { COLLECTIONS } from "@/src/model/documents";
import { refusal, type Call } from "./call";
import { entitlementRef, invitesOf, memberRef, membershipsOf, requireRole, spaceRef, subscriberRef } from "./store";

const PASSWORD_LASTS = 5 * millisecondsInMinute;

function requireFreshPassword({ signedInAt }: Call): void {
    if (Date.now() - signedInAt > PASSWORD_LASTS) throw refusal("password-needed");
}

/** The others' access goes first and the owner's membership last, so an interrupted deletion can be repeated. */
async function eraseSpace({ db, uid }: Call, spaceId: string): Promise<void> {
    const space = spaceRef(db, spaceId);
    await db.runTransaction(async (tx) => {
        const members = await tx.get(space.collection("members"));
        const invites = await tx.get(invitesOf(db, spaceId));
        for (const member of members.docs) if (member.id !== uid) tx.delete(member.ref);
        for (const invite of invites.docs) tx.delete(invite.ref);
        // Without a plan the rules refuse every write, so nothing can land behind the sweep below.
        tx.delete(entitlementRef(db, spaceId));
    });

    for (const name of COLLECTIONS) await db.recursiveDelete(space.collection(name));

    await db.runTransaction(async (tx) => {
        const subscriber = await tx.get(subscriberRef(db, uid));
        if (subscriber.get("spaceId") === spaceId) tx.update(subscriber.ref, { spaceId: FieldValue.delete() });
        tx.delete(space);
        tx.delete(memberRef(db, spaceId, uid));
    });
}

export async function deleteSpace(call: Call, { spaceId }: CallableInput<"deleteSpace">): Promise<void> {
    if (!(await spaceRef(call.db, spaceId).get()).exists) return;
    await requireRole(call, spaceId, "owner");
    requireFreshPassword(call);
    await eraseSpace(call, spaceId);
}

/** Removes all but the caller's entries in other people's spaces. The app then deletes the sign-in. */
export async function deleteAccount(call: Call): Promise<void> {
    const { db, uid } = call;
    requireFreshPassword(call);
    for (const me of (await membershipsOf(db, uid).get()).docs) {
        const space = me.ref.parent.parent;
        if (space && me.get("role") === "owner") await eraseSpace(call, space.id);
        else await me.ref.delete();
    }

    const claims = await db.collection("purchases").where("userId", "==", uid).get();
    const batch = db.batch().delete(subscriberRef(db, uid)).delete(db.collection("users").doc(uid));
    for (const claim of claims.docs) batch.delete(claim.ref);
    await batch.commit();
}
