import {
    collection,
    collectionGroup,
    doc,
    onSnapshot,
    query,
    where,
    type DocumentData,
    type DocumentReference,
    type DocumentSnapshot,
    type Query,
    type QueryDocumentSnapshot,
    type QuerySnapshot,
} from "firebase/firestore";
import { doc as liteDoc, updateDoc } from "firebase/firestore/lite";
import type { Invite, Membership } from "@/src/model/family";
import type { Directory } from "@/src/services/Backend";
import type { FirebaseClients } from "./clients";
import { rethrow } from "./failures";
import { RetryingListener } from "./RetryingListener";

const WITH_METADATA = { includeMetadataChanges: true };

interface QueryHandlers {
    onServerSnapshot(docs: QueryDocumentSnapshot[]): void;
    onCachedSnapshot?(): void;
    onError?(): void;
}

function watchQuery(source: Query, { onServerSnapshot, onCachedSnapshot, onError }: QueryHandlers): RetryingListener {
    function handleSnapshot(snapshot: QuerySnapshot): void {
        if (snapshot.metadata.fromCache) onCachedSnapshot?.();
        else onServerSnapshot(snapshot.docs);
    }
    return new RetryingListener(
        (handleError) => onSnapshot(source, WITH_METADATA, handleSnapshot, handleError),
        onError,
    );
}

function watchDocument(source: DocumentReference, onServerData: (data: DocumentData) => void): RetryingListener {
    function handleSnapshot(snapshot: DocumentSnapshot): void {
        if (!snapshot.metadata.fromCache && snapshot.exists()) onServerData(snapshot.data());
    }
    return new RetryingListener((handleError) => onSnapshot(source, WITH_METADATA, handleSnapshot, handleError));
}

function toMembership(snapshot: QueryDocumentSnapshot): Membership {
    const { userId, displayName, role, active } = snapshot.data();
    return { spaceId: snapshot.ref.parent.parent?.id ?? "", userId, displayName, role, active };
}

function toInvite(snapshot: QueryDocumentSnapshot): Invite {
    const { spaceId, expiresAt, revoked, usedCount } = snapshot.data();
    return { code: snapshot.id, spaceId, expiresAt: expiresAt.toMillis(), revoked, usedCount };
}

export function createFirebaseDirectory({ live, lite }: FirebaseClients): Directory {
    const membershipListeners = new Set<RetryingListener>();

    function refreshMemberships(): void {
        for (const listener of membershipListeners) listener.restart();
    }

    return {
        watchMemberships(userId, onChange) {
            const listener = watchQuery(query(collectionGroup(live, "members"), where("userId", "==", userId)), {
                onServerSnapshot: (docs) => onChange(docs.map(toMembership)),
                onCachedSnapshot: () => onChange(undefined),
            });
            membershipListeners.add(listener);
            return () => {
                membershipListeners.delete(listener);
                listener.stop();
            };
        },

        watchSpace(spaceId, onChange) {
            const listeners = [
                watchDocument(doc(live, "spaces", spaceId), ({ ownerId, puppyId, paletteId }) =>
                    onChange({ space: { ownerId, puppyId, paletteId } }),
                ),
                watchDocument(doc(live, "entitlements", spaceId), ({ status, plan, expiresAt }) =>
                    onChange({ entitlement: { status, plan, expiresAt: expiresAt.toMillis() } }),
                ),
                watchQuery(query(collection(live, "spaces", spaceId, "members"), where("active", "==", true)), {
                    onServerSnapshot: (docs) => onChange({ members: docs.map(toMembership) }),
                    // The SDK reports `permission-denied` at once, but holds back the changed membership until the
                    // server next marks the stream as consistent. Restarting a listener forces that marker.
                    onError: refreshMemberships,
                }),
            ];
            return () => listeners.forEach((listener) => listener.stop());
        },

        watchInvites({ userId, spaceId }, onChange) {
            const invites = query(
                collection(live, "invites"),
                where("createdBy", "==", userId),
                where("spaceId", "==", spaceId),
            );
            const listener = watchQuery(invites, { onServerSnapshot: (docs) => onChange(docs.map(toInvite)) });
            return () => listener.stop();
        },

        savePalette: (spaceId, paletteId) => updateDoc(liteDoc(lite, "spaces", spaceId), { paletteId }).catch(rethrow),
    };
}
