import type { CallableInput } from "@/src/model/callables";
import { refusal, type Call } from "./call";
import { invitesOf, memberRef, requireRole } from "./store";

/** Also revokes the space's codes, or the person could simply join again. */
export function removeMember(call: Call, { spaceId, userId }: CallableInput<"removeMember">): Promise<void> {
    const { db, uid } = call;
    return db.runTransaction(async (tx) => {
        await requireRole(call, spaceId, "owner", tx);
        if (userId === uid) throw refusal("owner-must-stay");
        const member = await tx.get(memberRef(db, spaceId, userId));
        if (member.get("active") !== true) return;
        const invites = await tx.get(invitesOf(db, spaceId).where("revoked", "==", false));
        tx.update(member.ref, { active: false });
        for (const invite of invites.docs) tx.update(invite.ref, { revoked: true });
    });
}

export async function leaveSpace({ db, uid }: Call, { spaceId }: CallableInput<"leaveSpace">): Promise<void> {
    const me = await memberRef(db, spaceId, uid).get();
    if (!me.exists) throw refusal("not-member");
    if (me.get("role") === "owner") throw refusal("owner-must-stay");
    await me.ref.update({ active: false });
}
