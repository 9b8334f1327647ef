import type { AccountSession } from "@/src/services/session/AccountSession";

export function inviteLink(code: string): string {
    return `pupfolk://join?code=${code}`;
}

export async function joinSpace(session: AccountSession, code: string): Promise<void> {
    const { displayName } = session.account;
    const { spaceId } = await session.services.backend.call("redeemInvite", { code, displayName });
    await session.show(spaceId);
}

export function leaveSpace(session: AccountSession, spaceId: string): Promise<void> {
    return session.depart([spaceId], () => session.services.backend.call("leaveSpace", { spaceId }));
}
