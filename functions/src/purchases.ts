import type { CallableInput } from "@/src/model/callables";
import { allowsWrites, type Entitlement } from "@/src/model/family";
import { refusal, type Call } from "./call";
import {
    entitlementData,
    entitlementRef,
    hashedId,
    requireRole,
    spaceRef,
    subscriberRef,
    toEntitlement,
} from "./store";

/** Phones stop logging only at the word "expired", so a date that has passed is spelled out. */
export function asOfNow({ status, plan, expiresAt }: Entitlement): Entitlement {
    return { status: allowsWrites({ status, plan, expiresAt }, Date.now()) ? status : "expired", plan, expiresAt };
}

/** Checks a receipt, ties it to the caller, and passes its plan on to the caller's space. */
export async function verifyPurchase(
    { db, verifier, uid }: Call,
    { receipt }: CallableInput<"verifyPurchase">,
): Promise<Entitlement> {
    const purchase = await verifier?.verify(receipt);
    if (!purchase) throw refusal("receipt-refused");
    const entitlement = asOfNow(purchase);
    const claimRef = db.collection("purchases").doc(hashedId(purchase.purchaseId));

    return db.runTransaction(async (tx) => {
        const claim = await tx.get(claimRef);
        if (claim.exists && claim.get("userId") !== uid) throw refusal("receipt-in-use");
        const subscriber = (await tx.get(subscriberRef(db, uid))).data();
        const held = subscriber && asOfNow(toEntitlement(subscriber));
        // Restoring an old, ended subscription on another phone must not displace the one that is running.
        if (held && subscriber.claimId !== claimRef.id && entitlement.status === "expired") return held;

        const covered = subscriber?.spaceId ? await tx.get(entitlementRef(db, subscriber.spaceId)) : undefined;
        tx.set(claimRef, { userId: uid });
        tx.set(
            subscriberRef(db, uid),
            { receipt, claimId: claimRef.id, ...entitlementData(entitlement) },
            { merge: true },
        );
        if (covered?.exists) tx.set(covered.ref, entitlementData(entitlement));
        return entitlement;
    });
}

/** Asks the store about the owner's receipt again. Any member may call it. */
export async function refreshEntitlement(
    call: Call,
    { spaceId }: CallableInput<"refreshEntitlement">,
): Promise<Entitlement> {
    const { db, verifier } = call;
    await requireRole(call, spaceId, "member");
    const ownerRef = subscriberRef(db, (await spaceRef(db, spaceId).get()).get("ownerId"));
    const receipt: string | undefined = (await ownerRef.get()).get("receipt");
    const purchase = receipt ? await verifier?.verify(receipt) : undefined;

    return db.runTransaction(async (tx) => {
        const stored = (await tx.get(entitlementRef(db, spaceId))).data();
        if (!stored) throw refusal("plan-ended");
        const held = toEntitlement(stored);
        // The owner has sent a newer receipt while the store was being asked.
        if ((await tx.get(ownerRef)).get("receipt") !== receipt) return held;

        const entitlement = asOfNow(purchase ?? (receipt ? { ...held, status: "expired" } : held));
        if (JSON.stringify(entitlement) !== JSON.stringify(held)) {
            tx.set(entitlementRef(db, spaceId), entitlementData(entitlement));
            if (receipt) tx.update(ownerRef, entitlementData(entitlement));
        }
        return entitlement;
    });
}
