import { randomUUID } from "node:crypto";
import { FieldValue, Timestamp } from "firebase-admin/firestore";
import { createSpace } from "@/functions/src/createSpace";
import { verifyPurchase } from "@/functions/src/purchases";
import { memberRef, spaceRef } from "@/functions/src/store";
import type { Puppy } from "@/src/model/entities";
import type { Account } from "@/src/model/family";
import type { Parcel } from "@/src/services/sync/Transport";
import { chunk } from "@/src/utils/lists";
import { DAY } from "@/src/utils/time";
import { writeReceipt } from "../billing/localReceipt";
import { localReceiptVerifier } from "../functions/localReceiptVerifier";
import { adminAuth, adminDb } from "./admin";

export const PASSWORD = "good-puppy";

export async function plantAccount(displayName: string, email = `${randomUUID()}@pupfolk.test`): Promise<Account> {
    const { uid } = await adminAuth.createUser({ displayName, email, password: PASSWORD });
    await adminDb.collection("users").doc(uid).set({ displayName, email, createdAt: FieldValue.serverTimestamp() });
    return { id: uid, displayName, email };
}

export async function plantMember(spaceId: string, { id, displayName }: Account): Promise<void> {
    const joinedAt = FieldValue.serverTimestamp();
    await memberRef(adminDb, spaceId, id).set({ userId: id, displayName, role: "member", joinedAt, active: true });
}

/** Subscribes the owner and makes their space, through the functions' own handlers. */
export async function plantSpace({ id, displayName }: Account, puppy: Puppy): Promise<string> {
    const call = { db: adminDb, verifier: localReceiptVerifier, uid: id, signedInAt: Date.now(), address: "" };
    const receipt = writeReceipt({
        purchaseId: id,
        plan: "yearly",
        status: "active",
        expiresAt: Date.now() + 350 * DAY,
    });
    await verifyPurchase(call, { receipt });
    return (await createSpace(call, { displayName, puppy, paletteId: "apricot", language: "en" })).spaceId;
}

/** Writes documents as if each had synced when it was made. */
export async function plantDocuments(spaceId: string, parcels: Parcel[]): Promise<void> {
    for (const part of chunk(parcels, 500)) {
        const batch = adminDb.batch();
        for (const { collection, doc } of part) {
            const { id, ...fields } = doc;
            const syncedAt = Timestamp.fromMillis(Math.min(doc.updatedAt, Date.now()));
            batch.set(spaceRef(adminDb, spaceId).collection(collection).doc(id), { ...fields, syncedAt });
        }
        await batch.commit();
    }
}
