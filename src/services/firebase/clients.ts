import { initializeApp, type FirebaseApp, type FirebaseOptions } from "firebase/app";
import { initializeAuth, type Auth, type Persistence } from "firebase/auth";
import { getFirestore, type Firestore } from "firebase/firestore";
import { getFirestore as getLiteFirestore, type Firestore as LiteFirestore } from "firebase/firestore/lite";
import { getFunctions, type Functions } from "firebase/functions";

export interface FirebaseClients {
    app: FirebaseApp;
    auth: Auth;
    /** For listening only. Offline, its writes hang and land later, even after an Undo. */
    live: Firestore;
    /** For writes and single reads, which fail at once when offline. */
    lite: LiteFirestore;
    functions: Functions;
}

export function openFirebase(options: FirebaseOptions, persistence: Persistence, name?: string): FirebaseClients {
    const app = initializeApp(options, name);
    return {
        app,
        auth: initializeAuth(app, { persistence }),
        live: getFirestore(app),
        lite: getLiteFirestore(app),
        functions: getFunctions(app),
    };
}
