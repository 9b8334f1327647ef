import type { ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";
import { useTheme } from "@/src/shared/theme/useTheme";

interface ScrimProps {
    onPress(): void;
}

/** The shade behind a sheet or a dialog. Screen readers skip it, as those have a button that does the same. */
export function Scrim({ onPress }: ScrimProps): ReactNode {
    const { colors } = useTheme();
    return (
        <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => onPress()}
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
    );
}
