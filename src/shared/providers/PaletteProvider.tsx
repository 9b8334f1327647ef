import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { useOptionalStore } from "@/src/shared/hooks/useOptionalStore";
import { useSettings } from "@/src/shared/store/settings";
import { themeFor } from "@/src/shared/theme/themes";
import { ThemeContext } from "@/src/shared/theme/useTheme";
import { useAccountState } from "./session";

interface PaletteProviderProps {
    children: ReactNode;
}

export function PaletteProvider({ children }: PaletteProviderProps): ReactNode {
    const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
    const appearance = useSettings((settings) => settings.appearance);
    const chosen = useSettings((settings) => settings.paletteId);
    const ofSpace = useOptionalStore(
        useAccountState(({ space }) => space?.state),
        ({ space }) => space?.paletteId,
    );
    const theme = themeFor(chosen ?? ofSpace, appearance === "system" ? systemScheme : appearance);

    useEffect(() => {
        void setBackgroundColorAsync(theme.colors.ground);
    }, [theme]);

    return (
        <ThemeContext value={theme}>
            <StatusBar style={theme.scheme === "dark" ? "light" : "dark"} />
            {children}
        </ThemeContext>
    );
}
