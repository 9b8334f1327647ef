import { object, string, type InferType } from "yup";
import type { Entitlement } from "./family";
import { LIMITS } from "./limits";
import { puppySchema } from "./schemas/documents";
import { displayName, documentId, inviteCode, requiredText } from "./schemas/fields";
import { LANGUAGES } from "./starterRoutine";

const MAX_RECEIPT_LENGTH = 100_000;

const aboutSpace = object({ spaceId: documentId });

/** The contract between the app and the Cloud Functions. */
export const callableInputs = {
    verifyPurchase: object({ receipt: string().strict().required().max(MAX_RECEIPT_LENGTH) }),
    refreshEntitlement: aboutSpace,
    createSpace: object({
        displayName,
        puppy: puppySchema.omit(["photoKey"]),
        paletteId: requiredText(LIMITS.name),
        language: string().required().oneOf(LANGUAGES),
    }),
    createInvite: aboutSpace,
    revokeInvite: object({ code: inviteCode }),
    redeemInvite: object({ code: inviteCode, displayName }),
    removeMember: aboutSpace.shape({ userId: documentId }),
    leaveSpace: aboutSpace,
    deleteSpace: aboutSpace,
    deleteAccount: object({}),
};

export type CallableName = keyof typeof callableInputs;
export type CallableInput<N extends CallableName> = InferType<(typeof callableInputs)[N]>;

export interface CallableOutput {
    verifyPurchase: Entitlement;
    refreshEntitlement: Entitlement;
    createSpace: { spaceId: string };
    createInvite: { code: string };
    revokeInvite: void;
    redeemInvite: { spaceId: string };
    removeMember: void;
    leaveSpace: void;
    deleteSpace: void;
    deleteAccount: void;
}
