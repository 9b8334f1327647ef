import { initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";
import { error as logError } from "firebase-functions/logger";
import { HttpsError, onCall, type CallableFunction } from "firebase-functions/v2/https";
import { callableInputs, type CallableInput, type CallableName, type CallableOutput } from "@/src/model/callables";
import { recordOf } from "@/src/utils/lists";
import { describeCall, refusal, type Call } from "./call";
import { createSpace } from "./createSpace";
import { deleteAccount, deleteSpace } from "./deletion";
import { createInvite, redeemInvite, revokeInvite } from "./invites";
import { leaveSpace, removeMember } from "./members";
import { refreshEntitlement, verifyPurchase } from "./purchases";
import type { ReceiptVerifier } from "./ReceiptVerifier";

type Handlers = { [N in CallableName]: (call: Call, input: CallableInput<N>) => Promise<CallableOutput[N]> };
type Callable = CallableFunction<unknown, Promise<unknown>>;

const handlers: Handlers = {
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
};

const TIMEOUT_SECONDS: Partial<Record<CallableName, number>> = { deleteSpace: 540, deleteAccount: 540 };

export function buildFunctions({ verifier }: { verifier?: ReceiptVerifier }): Record<CallableName, Callable> {
    const db = getFirestore(initializeApp());

    function expose<N extends CallableName>(name: N): Callable {
        return onCall({ timeoutSeconds: TIMEOUT_SECONDS[name] ?? 60 }, async (request) => {
            const call = describeCall(request, db, verifier);
            const input = await callableInputs[name].validate(request.data ?? {}, { stripUnknown: true }).catch(() => {
                throw refusal("malformed");
            });
            try {
                return await handlers[name](call, input as CallableInput<N>);
            } catch (error) {
                if (error instanceof HttpsError) throw error;
                logError(`${name} failed`, error);
                throw refusal("unknown");
            }
        });
    }

    return recordOf(Object.keys(handlers) as CallableName[], expose);
}
