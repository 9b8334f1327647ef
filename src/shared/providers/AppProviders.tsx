import { Nunito_500Medium } from "@expo-google-fonts/nunito/500Medium";
import { Nunito_700Bold } from "@expo-google-fonts/nunito/700Bold";
import { Nunito_800ExtraBold } from "@expo-google-fonts/nunito/800ExtraBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { hideAsync } from "expo-splash-screen";
import { useEffect, useState, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useStore } from "zustand";
import type { Services } from "@/src/services/Services";
import { SessionKeeper } from "@/src/services/session/SessionKeeper";
import { Breakdown } from "@/src/shared/components/Breakdown";
import { useReconnection } from "@/src/shared/hooks/useReconnection";
import { useSettings } from "@/src/shared/store/settings";
import { FONTS } from "@/src/shared/theme/tokens";
import { LocaleProvider } from "./LocaleProvider";
import { PaletteProvider } from "./PaletteProvider";
import { KeeperContext } from "./session";

const FONT_FILES = {
    [FONTS.regular]: Nunito_500Medium,
    [FONTS.strong]: Nunito_700Bold,
    [FONTS.heavy]: Nunito_800ExtraBold,
    ...Ionicons.font,
};

interface AppProvidersProps {
    services: Services;
    children: ReactNode;
}

/** Holds the splash screen until fonts, settings and the session have been read from the phone. */
export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
    const [keeper] = useState(() => new SessionKeeper(services));
    const { ready, session, fault } = useStore(keeper.state);
    const areSettingsHydrated = useSettings((settings) => settings.isHydrated);
    const [fontsLoaded, fontError] = useFonts(FONT_FILES);
    const canShow = (ready || fault !== undefined) && areSettingsHydrated && (fontsLoaded || fontError !== null);
    useReconnection(session?.connection);

    useEffect(() => {
        keeper.start();
        return () => void keeper.stop();
    }, [keeper]);

    useEffect(() => {
        if (canShow) void hideAsync();
    }, [canShow]);

    if (!canShow) return null;
    return (
        <GestureHandlerRootView>
            <KeeperContext value={keeper}>
                <LocaleProvider>
                    <PaletteProvider>{fault ? <Breakdown retry={() => keeper.start()} /> : children}</PaletteProvider>
                </LocaleProvider>
            </KeeperContext>
        </GestureHandlerRootView>
    );
}
