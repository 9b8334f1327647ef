import { StyleSheet } from "react-native";
import type { Theme } from "./themes";
import { useTheme } from "./useTheme";

/** Makes a hook that returns the style sheet for the present theme. Each sheet is built once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T): () => T {
    const sheets = new Map<Theme, T>();

    function sheetFor(theme: Theme): T {
        const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
        sheets.set(theme, sheet);
        return sheet;
    }

    return function useStyles(): T {
        return sheetFor(useTheme());
    };
}
