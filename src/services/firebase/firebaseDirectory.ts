import {
    collection,
    collectionGroup,
    doc,
    onSnapshot,
    query,
    where,
    type DocumentData,
    type DocumentReference,
    type Query,
    type QueryDocumentSnapshot,
} from "firebase/firestore";
import { doc as liteDoc, updateDoc } from "firebase/firestore/lite";
import type { Invite, Membership } from "@/src/model/family";
import type { Directory } from "@/src/services/Backend";
import { Alarm, systemClock, type Cancel } from "@/src/services/Clock";
import { SECOND } from "@/src/utils/time";
import type { FirebaseClients } from "./clients";
import { rethrow } from "./failures";

const RELISTEN_DELAY = 10 * SECOND;
const WITH_METADATA = { includeMetadataChanges: true };

/** Firestore ends a listener for good at its first error. */
function keepListening(listen: (onError: () => void) => Cancel): Cancel {
    const alarm = new Alarm(systemClock);
    const start = (): Cancel => listen(() => alarm.set(RELISTEN_DELAY, () => (stop = start())));
    let stop = start();
    return () => {
        alarm.clear();
        stop();
    };
}

function watchQuery(source: Query, onDocs: (docs: QueryDocumentSnapshot[]) => void, onCached?: () => void): Cancel {
    return keepListening((onError) =>
        onSnapshot(
            source,
            WITH_METADATA,
            (found) => (found.metadata.fromCache ? onCached?.() : onDocs(found.docs)),
            onError,
        ),
    );
}

function watchDocument(source: DocumentReference, onData: (data: DocumentData) => void): Cancel {
    return keepListening((onError) =>
        onSnapshot(
            source,
            WITH_METADATA,
            (found) => !found.metadata.fromCache && found.exists() && onData(found.data()),
            onError,
        ),
    );
}

function toMembership(snapshot: QueryDocumentSnapshot): Membership {
    const { userId, displayName, role, active } = snapshot.data();
    return { spaceId: snapshot.ref.parent.parent?.id ?? "", userId, displayName, role, active };
}

function toInvite(snapshot: QueryDocumentSnapshot): Invite {
    const { spaceId, expiresAt, revoked, usedCount } = snapshot.data();
    return { code: snapshot.id, spaceId, expiresAt: expiresAt.toMillis(), revoked, usedCount };
}

export function firebaseDirectory({ live, lite }: FirebaseClients): Directory {
    return {
        watchMemberships: (userId, onChange) =>
            watchQuery(
                query(collectionGroup(live, "members"), where("userId", "==", userId)),
                (docs) => onChange(docs.map(toMembership)),
                () => onChange(undefined),
            ),

        watchSpace(spaceId, onChange) {
            const stops = [
                watchDocument(doc(live, "spaces", spaceId), ({ ownerId, puppyId, paletteId }) =>
                    onChange({ space: { ownerId, puppyId, paletteId } }),
                ),
                watchDocument(doc(live, "entitlements", spaceId), ({ status, plan, expiresAt }) =>
                    onChange({ entitlement: { status, plan, expiresAt: expiresAt.toMillis() } }),
                ),
                watchQuery(query(collection(live, "spaces", spaceId, "members"), where("active", "==", true)), (docs) =>
                    onChange({ members: docs.map(toMembership) }),
                ),
            ];
            return () => stops.forEach((stop) => stop());
        },

        watchInvites: ({ userId, spaceId }, onChange) =>
            watchQuery(
                query(collection(live, "invites"), where("createdBy", "==", userId), where("spaceId", "==", spaceId)),
                (docs) => onChange(docs.map(toInvite)),
            ),

        savePalette: (spaceId, paletteId) => updateDoc(liteDoc(lite, "spaces", spaceId), { paletteId }).catch(rethrow),
    };
}
