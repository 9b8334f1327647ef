import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { Language } from "@/src/model/starterRoutine";
import type { WeightUnit } from "@/src/model/weight";
import { SETTINGS_KEY } from "@/src/services/storage/keys";
import type { PaletteId, Scheme } from "@/src/shared/theme/palettes";

/** This device's choices. One that is left out follows the phone, or for the palette the space. */
export interface Settings {
    appearance: Scheme | "system";
    paletteId?: PaletteId;
    language?: Language;
    weightUnit?: WeightUnit;
    lessonsDone: string[];
    /** What a newcomer set out to do, kept across sign-up and a restart. */
    errand?: { to: "join"; code: string } | { to: "subscribe" };
}

export const useSettings = create(
    persist<Settings & { isRead: boolean }, [], [], Settings>(
        () => ({ appearance: "system", lessonsDone: [], isRead: false }),
        {
            name: SETTINGS_KEY,
            storage: createJSONStorage(() => AsyncStorage),
            partialize: ({ isRead, ...settings }) => settings,
            // Also called when the settings cannot be read; the defaults then stand.
            onRehydrateStorage: () => markAsRead,
        },
    ),
);

function markAsRead(): void {
    useSettings.setState({ isRead: true });
}

export function changeSettings(changes: Partial<Settings>): void {
    useSettings.setState(changes);
}
