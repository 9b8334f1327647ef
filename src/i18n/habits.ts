import type { Locale } from "expo-localization";
import { LANGUAGES, type Language } from "@/src/model/starterRoutine";
import type { WeightUnit } from "@/src/model/weight";

const POUND_REGIONS = ["US", "LR", "MM"];
const LETTER_REGIONS = ["US", "CA", "MX", "PH", "CL", "CO"];

/** How this person reads and writes. */
export interface Habits {
    language: Language;
    locale: string;
    hour24: boolean;
    weightUnit: WeightUnit;
    currency: string;
    paper: "a4" | "letter";
    decimalComma: boolean;
}

type PhoneLocale = Pick<Locale, "languageCode" | "regionCode" | "currencyCode" | "decimalSeparator">;

/** What was chosen in the app, and for the rest what the phone is set to. */
export function regionalHabits(
    locales: readonly PhoneLocale[],
    uses24hourClock: boolean | null,
    chosen: { language?: Language; weightUnit?: WeightUnit },
): Habits {
    const [spoken] = locales.flatMap(({ languageCode }) => LANGUAGES.filter((known) => known === languageCode));
    const language = chosen.language ?? spoken ?? "en";
    const region = locales[0]?.regionCode ?? "";
    return {
        language,
        locale: region ? `${language}-${region}` : language,
        hour24: uses24hourClock ?? region !== "US",
        weightUnit: chosen.weightUnit ?? (POUND_REGIONS.includes(region) ? "lb" : "kg"),
        currency: locales[0]?.currencyCode ?? (language === "de" ? "EUR" : "USD"),
        paper: LETTER_REGIONS.includes(region) ? "letter" : "a4",
        decimalComma: locales[0]?.decimalSeparator === ",",
    };
}
