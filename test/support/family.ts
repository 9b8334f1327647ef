import { Timestamp } from "firebase-admin/firestore";
import { writeReceipt } from "@/dev/billing/localReceipt";
import { adminDb } from "@/dev/seed/admin";
import { newDoc } from "@/dev/seed/history";
import { plantAccount, plantDocuments, plantMember, plantSpace } from "@/dev/seed/plant";
import { DAY } from "@/src/utils/time";

export type Family = Awaited<ReturnType<typeof plantFamily>>;

/** A space of its own on the emulators, with the owner Ana, the member Ben and an empty journal. */
export async function plantFamily(puppy = {}) {
    const [owner, member] = [await plantAccount("Ana"), await plantAccount("Ben")];
    const spaceId = await plantSpace(owner, { name: "Mochi", sex: "female", ...puppy });
    await plantMember(spaceId, member);

    /** Changes what the store will say about the owner's subscription, without telling the server. */
    async function setStorePlan(status, expiresAt = Date.now() + (status === "expired" ? -DAY : DAY)) {
        await adminDb
            .doc(`subscribers/${owner.id}`)
            .update({ receipt: writeReceipt({ purchaseId: owner.id, plan: "yearly", status, expiresAt }) });
        return { status, expiresAt: Timestamp.fromMillis(expiresAt) };
    }

    return {
        spaceId,
        owner,
        member,
        setStorePlan,

        async setPlan(status, expiresAt?: number) {
            await adminDb.doc(`entitlements/${spaceId}`).update(await setStorePlan(status, expiresAt));
        },

        async add(collection, list, author = owner) {
            const docs = list.map((fields) =>
                newDoc(author, fields.at ?? Date.now(), { createdByName: author.displayName, ...fields }),
            );
            await plantDocuments(
                spaceId,
                docs.map((doc) => ({ collection, doc })),
            );
            return docs;
        },

        async live(collection) {
            const { docs } = await adminDb
                .collection(`spaces/${spaceId}/${collection}`)
                .where("deleted", "==", false)
                .get();
            return docs.map((doc) => ({ id: doc.id, ...doc.data() }));
        },

        async addInvite(fields = {}) {
            const code =
                fields.code ??
                Array.from(crypto.getRandomValues(new Uint8Array(6)), (byte) =>
                    String.fromCharCode(65 + (byte % 26)),
                ).join("");
            const { expiresAt = Date.now() + DAY, revoked = false, usedCount = 0 } = fields;
            await adminDb
                .doc(`invites/${code}`)
                .set({ spaceId, createdBy: owner.id, expiresAt: Timestamp.fromMillis(expiresAt), revoked, usedCount });
            return code;
        },
    };
}
