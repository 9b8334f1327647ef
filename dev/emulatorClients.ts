import { connectAuthEmulator, type Persistence } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFirestoreEmulator as connectLiteEmulator } from "firebase/firestore/lite";
import { connectFunctionsEmulator } from "firebase/functions";
import { openFirebase, type FirebaseClients } from "@/src/services/firebase/clients";
import { PORTS, PROJECT_ID } from "./addresses";

interface EmulatorOptions {
    host: string;
    persistence: Persistence;
    ports?: Pick<typeof PORTS, "auth" | "firestore" | "functions">;
    /** Tells apart several devices in one process. */
    name?: string;
}

export function emulatorClients({ host, persistence, ports = PORTS, name }: EmulatorOptions): FirebaseClients {
    const clients = openFirebase({ projectId: PROJECT_ID, apiKey: "emulator" }, persistence, name);
    connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
    connectFirestoreEmulator(clients.live, host, ports.firestore);
    connectLiteEmulator(clients.lite, host, ports.firestore);
    connectFunctionsEmulator(clients.functions, host, ports.functions);
    return clients;
}
