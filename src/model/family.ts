import type { Instant } from "./entities";
import { LIMITS } from "./limits";

export const PLAN_IDS = ["monthly", "semiannual", "yearly"] as const;

export type PlanId = (typeof PLAN_IDS)[number];
export type PlanStatus = "trial" | "active" | "grace" | "expired";
export type Role = "owner" | "member";

export interface Account {
    id: string;
    email: string;
    displayName: string;
}

export interface Space {
    ownerId: string;
    puppyId: string;
    paletteId: string;
}

export interface Membership {
    spaceId: string;
    userId: string;
    displayName: string;
    role: Role;
    active: boolean;
}

export interface Entitlement {
    status: PlanStatus;
    plan: PlanId;
    /** The next renewal; in grace, the end of the grace. */
    expiresAt: Instant;
}

export interface Invite {
    code: string;
    spaceId: string;
    expiresAt: Instant;
    revoked: boolean;
    usedCount: number;
}

export type InviteState = "live" | "revoked" | "expired" | "used-up";

export function inviteState(invite: Pick<Invite, "revoked" | "expiresAt" | "usedCount">, now: Instant): InviteState {
    if (invite.revoked) return "revoked";
    if (invite.expiresAt <= now) return "expired";
    return invite.usedCount >= LIMITS.inviteUses ? "used-up" : "live";
}

export function allowsWrites(entitlement: Entitlement, now: Instant): boolean {
    return entitlement.status !== "expired" && entitlement.expiresAt > now;
}
