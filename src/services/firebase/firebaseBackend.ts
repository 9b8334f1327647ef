import { disableNetwork, enableNetwork } from "firebase/firestore";
import { doc, getDoc } from "firebase/firestore/lite";
import { httpsCallable } from "firebase/functions";
import type { CallableInput, CallableName, CallableOutput } from "@/src/model/callables";
import type { Backend } from "@/src/services/Backend";
import { MINUTE, SECOND } from "@/src/utils/time";
import type { FirebaseClients } from "./clients";
import { rethrow } from "./failures";
import { firebaseAccounts } from "./firebaseAccounts";
import { createFirebaseDirectory } from "./firebaseDirectory";
import { firestoreTransport } from "./firestoreTransport";
import { ServerClock } from "./ServerClock";

const CALL_LIMIT = 30 * SECOND;
const LONGER_LIMITS: Partial<Record<CallableName, number>> = { deleteSpace: 9 * MINUTE, deleteAccount: 9 * MINUTE };

export function firebaseBackend(clients: FirebaseClients): Backend {
    const serverClock = new ServerClock(clients.auth);

    async function call<N extends CallableName>(name: N, input: CallableInput<N>): Promise<CallableOutput[N]> {
        const timeout = LONGER_LIMITS[name] ?? CALL_LIMIT;
        const callable = httpsCallable<CallableInput<N>, CallableOutput[N]>(clients.functions, name, { timeout });
        return (await callable(input).catch(rethrow)).data;
    }

    return {
        accounts: firebaseAccounts(clients),
        directory: createFirebaseDirectory(clients),
        call,
        transport: (spaceId) => firestoreTransport(clients, call, serverClock, spaceId),

        async probe(userId) {
            await getDoc(doc(clients.lite, "users", userId)).catch(rethrow);
        },

        async reconnect() {
            serverClock.forget();
            await disableNetwork(clients.live);
            await enableNetwork(clients.live);
        },
    };
}
