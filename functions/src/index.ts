import { buildFunctions } from "./buildFunctions";

// A store release hands in its ReceiptVerifier here; see docs/releasing.md. Until then every receipt is refused.
export const {
    verifyPurchase,
    refreshEntitlement,
    createSpace,
    createInvite,
    revokeInvite,
    redeemInvite,
    removeMember,
    leaveSpace,
    deleteSpace,
    deleteAccount,
} = buildFunctions({});
