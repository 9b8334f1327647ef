import { randomInt } from "node:crypto";
import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { FieldValue, Timestamp, type DocumentSnapshot } from "firebase-admin/firestore";
import type { CallableInput, CallableOutput } from "@/src/model/callables";
import type { ServerReason } from "@/src/model/Failure";
import { allowsWrites, inviteState, type InviteState } from "@/src/model/family";
import { CODE_ALPHABET, CODE_LENGTH } from "@/src/model/inviteCode";
import { LIMITS } from "@/src/model/limits";
import { refusal, type Call } from "./call";
import { entitlementRef, invitesOf, memberRef, membershipsOf, requireRole, spaceRef, toEntitlement } from "./store";
import { throttleGuesses } from "./throttle";

const LIFETIME = LIMITS.inviteDays * millisecondsInDay;
/** A whole family may redeem one code in the same second. */
const CROWDED = { maxAttempts: 25 };

function randomCode(): string {
    return Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join("");
}

function expiryOf(invite: DocumentSnapshot): number {
    return invite.get("expiresAt").toMillis();
}

function stateOf(invite: DocumentSnapshot): InviteState {
    return inviteState(
        { expiresAt: expiryOf(invite), revoked: invite.get("revoked"), usedCount: invite.get("usedCount") },
        Date.now(),
    );
}

export function createInvite(
    call: Call,
    { spaceId }: CallableInput<"createInvite">,
): Promise<CallableOutput["createInvite"]> {
    const { db, uid } = call;
    return db.runTransaction(async (tx) => {
        await requireRole(call, spaceId, "owner", tx);
        const plan = (await tx.get(entitlementRef(db, spaceId))).data();
        if (!plan || !allowsWrites(toEntitlement(plan), Date.now())) throw refusal("plan-ended");

        const expiresAt = Date.now() + LIFETIME;
        const live = (await tx.get(invitesOf(db, spaceId))).docs.filter((invite) => stateOf(invite) === "live");
        // A call repeated after a lost reply gets the code that the first one made.
        const justMade = live.find(
            (invite) => invite.get("usedCount") === 0 && expiresAt - expiryOf(invite) < millisecondsInMinute,
        );
        if (justMade) return { code: justMade.id };
        if (live.length >= LIMITS.liveInvites) throw refusal("too-many-invites");

        let slot: DocumentSnapshot;
        do slot = await tx.get(db.collection("invites").doc(randomCode()));
        while (slot.exists);
        tx.create(slot.ref, {
            spaceId,
            createdBy: uid,
            expiresAt: Timestamp.fromMillis(expiresAt),
            revoked: false,
            usedCount: 0,
        });
        return { code: slot.id };
    });
}

export async function revokeInvite({ db, uid }: Call, { code }: CallableInput<"revokeInvite">): Promise<void> {
    const invite = await db.collection("invites").doc(code).get();
    // One answer for "not yours" and "no such code", or this would be a way to guess without being throttled.
    if (invite.get("createdBy") !== uid) throw refusal("not-owner");
    await invite.ref.update({ revoked: true });
}

export async function redeemInvite(
    call: Call,
    { code, displayName }: CallableInput<"redeemInvite">,
): Promise<CallableOutput["redeemInvite"]> {
    const { db, uid } = call;
    const outcome = await db.runTransaction<ServerReason | { spaceId: string }>(async (tx) => {
        const countWrongGuess = await throttleGuesses(call, tx);
        const invite = await tx.get(db.collection("invites").doc(code));
        if (!invite.exists) {
            countWrongGuess();
            // Returned, not thrown, so that the count is committed.
            return "invalid";
        }

        const spaceId: string = invite.get("spaceId");
        const members = await tx.get(spaceRef(db, spaceId).collection("members").where("active", "==", true));
        if (members.docs.some((member) => member.id === uid)) return { spaceId };
        const state = stateOf(invite);
        if (state !== "live") return state;
        if (members.size >= LIMITS.members) return "family-full";
        const mine = await tx.get(membershipsOf(db, uid));
        const helped = mine.docs.filter((me) => me.get("active") && me.get("role") === "member");
        if (helped.length >= LIMITS.helpedSpaces) return "too-many-spaces";

        const joinedAt = FieldValue.serverTimestamp();
        tx.set(memberRef(db, spaceId, uid), { userId: uid, displayName, role: "member", joinedAt, active: true });
        tx.update(invite.ref, { usedCount: invite.get("usedCount") + 1 });
        return { spaceId };
    }, CROWDED);

    if (typeof outcome === "string") throw refusal(outcome);
    return outcome;
}
