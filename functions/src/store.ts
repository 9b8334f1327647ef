import { createHash } from "node:crypto";
import {
    Timestamp,
    type DocumentData,
    type DocumentReference,
    type Firestore,
    type Query,
    type Transaction,
} from "firebase-admin/firestore";
import type { Entitlement, Role } from "@/src/model/family";
import { refusal, type Call } from "./call";

export function spaceRef(db: Firestore, spaceId: string): DocumentReference {
    return db.collection("spaces").doc(spaceId);
}

export function memberRef(db: Firestore, spaceId: string, uid: string): DocumentReference {
    return spaceRef(db, spaceId).collection("members").doc(uid);
}

export function entitlementRef(db: Firestore, spaceId: string): DocumentReference {
    return db.collection("entitlements").doc(spaceId);
}

/** An account's receipt, the plan that it last showed, and the space that it pays for. */
export function subscriberRef(db: Firestore, uid: string): DocumentReference {
    return db.collection("subscribers").doc(uid);
}

export function membershipsOf(db: Firestore, uid: string): Query {
    return db.collectionGroup("members").where("userId", "==", uid);
}

export function invitesOf(db: Firestore, spaceId: string): Query {
    return db.collection("invites").where("spaceId", "==", spaceId);
}

/** A document id for a value that may hold any character. */
export function hashedId(value: string): string {
    return createHash("sha256").update(value).digest("hex");
}

export function entitlementData({ status, plan, expiresAt }: Entitlement): DocumentData {
    return { status, plan, expiresAt: Timestamp.fromMillis(expiresAt) };
}

export function toEntitlement({ status, plan, expiresAt }: DocumentData): Entitlement {
    return { status, plan, expiresAt: expiresAt.toMillis() };
}

export async function requireRole({ db, uid }: Call, spaceId: string, role: Role, tx?: Transaction): Promise<void> {
    const ref = memberRef(db, spaceId, uid);
    const me = await (tx ? tx.get(ref) : ref.get());
    if (me.get("active") !== true) throw refusal("not-member");
    if (role === "owner" && me.get("role") !== "owner") throw refusal("not-owner");
}
