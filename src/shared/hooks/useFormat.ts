import { createContext, use, type Context } from "react";
import type { Format } from "@/src/i18n/format";

export const FormatContext: Context<Format | undefined> = createContext<Format | undefined>(undefined);

export function useFormat(): Format {
    const format = use(FormatContext);
    if (!format) throw new Error("useFormat needs a LocaleProvider");
    return format;
}
