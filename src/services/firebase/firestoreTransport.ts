import { Timestamp, collection, onSnapshot, query, where } from "firebase/firestore";
import {
    collection as liteCollection,
    doc,
    getDoc,
    serverTimestamp,
    writeBatch,
    type CollectionReference,
} from "firebase/firestore/lite";
import type { Collection } from "@/src/model/documents";
import { reasonOf } from "@/src/model/Failure";
import type { Backend } from "@/src/services/Backend";
import type { Transport } from "@/src/services/sync/Transport";
import type { FirebaseClients } from "./clients";
import { rethrow } from "./failures";
import { readPage, toStored } from "./firestorePages";
import type { ServerClock } from "./ServerClock";

export function firestoreTransport(
    { live, lite }: FirebaseClients,
    call: Backend["call"],
    serverClock: ServerClock,
    spaceId: string,
): Transport {
    const folder = (name: Collection): CollectionReference => liteCollection(lite, "spaces", spaceId, name);

    return {
        async send(parcels) {
            try {
                const batch = writeBatch(lite);
                for (const parcel of parcels) {
                    const { id, ...fields } = parcel.doc;
                    batch.set(doc(folder(parcel.collection), id), { ...fields, syncedAt: serverTimestamp() });
                }
                await batch.commit();
            } catch (error) {
                rethrow(error);
            }
        },

        async fetch(name, id) {
            const found = await getDoc(doc(folder(name), id)).catch(rethrow);
            return found.exists() ? toStored(id, found.data()) : undefined;
        },

        page: (name, position) => readPage(folder(name), name, position).catch(rethrow),

        listen: (name, since, onDelivery, onError) =>
            onSnapshot(
                query(collection(live, "spaces", spaceId, name), where("syncedAt", ">", Timestamp.fromMillis(since))),
                { includeMetadataChanges: true },
                (snapshot) => {
                    let newestSyncedAt = 0;
                    const docs = snapshot.docChanges().flatMap((change) => {
                        if (change.type === "removed") return [];
                        const data = change.doc.data();
                        newestSyncedAt = Math.max(newestSyncedAt, Math.floor(data.syncedAt.toMillis()));
                        return toStored(change.doc.id, data);
                    });
                    onDelivery({ docs, newestSyncedAt, current: !snapshot.metadata.fromCache });
                },
                onError,
            ),

        serverTime: () => serverClock.read(),

        async mayWrite() {
            try {
                return (await call("refreshEntitlement", { spaceId })).status !== "expired";
            } catch (error) {
                if (["not-member", "plan-ended"].includes(reasonOf(error))) return false;
                throw error;
            }
        },
    };
}
