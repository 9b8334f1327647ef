import { createContext, use, type Context } from "react";
import { themeFor, type Theme } from "./themes";

export const ThemeContext: Context<Theme> = createContext(themeFor(undefined, "light"));

export function useTheme(): Theme {
    return use(ThemeContext);
}
