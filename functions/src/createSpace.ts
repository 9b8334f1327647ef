import { randomUUID } from "node:crypto";
import { FieldValue } from "firebase-admin/firestore";
import type { CallableInput, CallableOutput } from "@/src/model/callables";
import { starterRoutine } from "@/src/model/starterRoutine";
import { withoutUndefined } from "@/src/utils/withoutUndefined";
import { refusal, type Call } from "./call";
import { asOfNow } from "./purchases";
import { entitlementData, entitlementRef, memberRef, subscriberRef, toEntitlement } from "./store";

/** Makes the caller's one space. A repeated call finds it and changes nothing. */
export function createSpace(
    { db, uid }: Call,
    input: CallableInput<"createSpace">,
): Promise<CallableOutput["createSpace"]> {
    return db.runTransaction(async (tx) => {
        const subscriber = (await tx.get(subscriberRef(db, uid))).data();
        if (!subscriber) throw refusal("no-purchase");
        if (subscriber.spaceId) return { spaceId: subscriber.spaceId };
        const entitlement = asOfNow(toEntitlement(subscriber));
        if (entitlement.status === "expired") throw refusal("no-purchase");

        const space = db.collection("spaces").doc();
        const puppyId = randomUUID();
        const now = FieldValue.serverTimestamp();
        const envelope = { createdBy: uid, updatedAt: Date.now(), deleted: false, syncedAt: now };
        const { displayName, paletteId } = input;

        tx.create(space, { ownerId: uid, puppyId, paletteId, createdAt: now });
        tx.create(memberRef(db, space.id, uid), {
            userId: uid,
            displayName,
            role: "owner",
            joinedAt: now,
            active: true,
        });
        tx.create(entitlementRef(db, space.id), entitlementData(entitlement));
        tx.create(space.collection("puppies").doc(puppyId), { ...withoutUndefined(input.puppy), ...envelope });
        for (const item of starterRoutine(input.language)) {
            tx.create(space.collection("routineItems").doc(randomUUID()), { ...item, ...envelope });
        }
        tx.update(subscriberRef(db, uid), { spaceId: space.id });
        return { spaceId: space.id };
    });
}
