import { deleteApp } from "firebase/app";
import { inMemoryPersistence, signInWithEmailAndPassword } from "firebase/auth";
import { setLogLevel } from "firebase/firestore";
import { setLogLevel as setLiteLogLevel } from "firebase/firestore/lite";
import { emulatorClients } from "@/dev/emulatorClients";
import { PASSWORD } from "@/dev/seed/plant";
import { firebaseBackend } from "@/src/services/firebase/firebaseBackend";

// The SDKs print every refusal and every lost connection, and tests cause those on purpose.
setLogLevel("silent");
setLiteLogLevel("silent");

/** The app's own backend against the emulators, signed in if an account is given. */
export async function connectAs(account?: { email: string }, ports?) {
    const clients = emulatorClients({
        host: "127.0.0.1",
        persistence: inMemoryPersistence,
        ports,
        name: crypto.randomUUID(),
    });
    if (account) await signInWithEmailAndPassword(clients.auth, account.email, PASSWORD);
    return { clients, backend: firebaseBackend(clients), close: () => deleteApp(clients.app) };
}
