import type { FirebaseOptions } from "firebase/app";

/** The Firebase project of this build, and the names of any settings that it lacks. */
export function readFirebaseSettings(): { options: FirebaseOptions; missing: string[] } {
    // Expo fills in only variables that are spelled out in full.
    const settings = {
        EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY?.trim(),
        EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID?.trim(),
        EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID?.trim(),
    };
    return {
        options: {
            apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
            projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
            appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID,
        },
        missing: Object.entries(settings).flatMap(([name, value]) => (value ? [] : name)),
    };
}
