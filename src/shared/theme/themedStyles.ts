import { StyleSheet } from "react-native";
import { madeOnce } from "@/src/utils/madeOnce";
import type { Theme } from "./themes";
import { useTheme } from "./useTheme";

/** Makes a hook that returns the style sheet for the present theme. Each sheet is built once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T): () => T {
    const sheetFor = madeOnce((theme: Theme) => StyleSheet.create(build(theme)));
    return function useStyles(): T {
        return sheetFor(useTheme());
    };
}
