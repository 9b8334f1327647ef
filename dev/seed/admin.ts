import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { PORTS, PROJECT_ID } from "../addresses";

// The Admin SDK takes the emulators' addresses from the environment alone.
process.env.FIRESTORE_EMULATOR_HOST = `127.0.0.1:${PORTS.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `127.0.0.1:${PORTS.auth}`;
process.env.METADATA_SERVER_DETECTION = "none";

const app = initializeApp({ projectId: PROJECT_ID });

export const adminAuth = getAuth(app);
export const adminDb = getFirestore(app);
