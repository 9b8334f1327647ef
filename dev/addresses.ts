export const PROJECT_ID = "demo-pupfolk";

export const PORTS = { auth: 9099, firestore: 8080, functions: 5001, app: 8081, media: 8089 };
