import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { Failure } from "@/src/model/Failure";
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

interface SettingsState extends Settings {
    isHydrated: boolean;
}

export const useSettings = create(
    persist<SettingsState, [], [], Settings>(() => ({ appearance: "system", lessonsDone: [], isHydrated: false }), {
        name: SETTINGS_KEY,
        storage: createJSONStorage(() => AsyncStorage),
        partialize: ({ isHydrated, ...settings }) => settings,
        // The callback also runs when the read fails; the defaults then apply.
        onRehydrateStorage: () => () => changeSettings({ isHydrated: true }),
    }),
);

/** Applies `changes` at once. If they cannot be persisted, they last until the app restarts and `onError` is called. */
export function changeSettings(changes: Partial<SettingsState>, onError?: (error: Failure) => void): void {
    const write = Promise.resolve(useSettings.setState(changes));
    write.catch((error: unknown) => onError?.(new Failure("not-saved", error)));
}
