import { LIMITS } from "@/src/model/limits";
import { problem } from "@/src/model/problems";
import { KG_PER_OUNCE, KG_PER_POUND, OUNCES_PER_POUND, roundToGram, type WeightUnit } from "@/src/model/weight";
import { decimalsOf } from "./expenses";

/** A value, or the problem that kept the text from being one. */
export type Reading = { value: number; problem?: undefined } | { value?: undefined; problem: string };

const WITH_POINT = /^(\d+|[1-9]\d{0,2}(?:[, '’]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})?(?:\.(\d*))?$/;
const WITH_COMMA = /^(\d+|[1-9]\d{0,2}(?:[. '’]\d{3})+)?(?:,(\d*))?$/;

/** Every number that the text can mean: "1,234.5" has one, "1,234" has two. */
function meaningsOf(text: string): number[] {
    const tidy = text.trim().replace(/\s+/g, " ");
    const meanings = [WITH_POINT, WITH_COMMA].flatMap((pattern) => {
        const [, whole = "", fraction = ""] = pattern.exec(tidy) ?? [];
        return whole || fraction ? Number(`0${whole.replace(/\D/g, "")}.${fraction}`) : [];
    });
    return [...new Set(meanings)];
}

const WEIGHT =
    /^(?:([\d.,\s]+)(?:(kgs?|kilos?|kilogramm?s?)|(g|gramm?s?)|(lbs?|pounds?))?\.?)??\s*(?:([\d.,]+)\s*(?:oz|ounces?)\.?)?$/;
const MAX_NUMBER_TEXT = 40;

/** In kg. A unit in the text wins over the form's own. */
export function readWeight(text: string, ouncesText: string, unit: WeightUnit): Reading {
    if (!text.trim() && !ouncesText.trim()) return { problem: problem("required") };
    const match = text.length <= MAX_NUMBER_TEXT && WEIGHT.exec(text.trim().toLowerCase());
    if (!match) return { problem: problem("number") };

    const [, main = "0", kilos, grams, pounds, ouncesInText] = match;
    const inPounds = Boolean(pounds ?? ouncesInText) || (unit === "lb" && !kilos && !grams);
    const [ounces] = inPounds ? meaningsOf(ouncesInText ?? (ouncesText.replace(/oz/i, "").trim() || "0")) : [0];
    const amounts = meaningsOf(main);
    if (ounces === undefined || amounts.length === 0 || (ouncesInText && (kilos ?? grams)))
        return { problem: problem("number") };
    if (ounces >= OUNCES_PER_POUND && amounts[0] !== 0) return { problem: problem("ounces") };

    // "4,350" may be four or four thousand, and only one of those can be a dog.
    const value = amounts
        .map((amount) => roundToGram(amount * (inPounds ? KG_PER_POUND : grams ? 0.001 : 1) + ounces * KG_PER_OUNCE))
        .find((kg) => kg >= LIMITS.minKg && kg <= LIMITS.maxKg);
    return value === undefined ? { problem: problem("weightRange") } : { value };
}

const SYMBOL_FITS: Record<string, RegExp> = {
    "€": /EUR/,
    "£": /P$/,
    "¥": /JPY|CNY/,
    "₹": /INR/,
    $: /D$|MXN|BRL|ARS|CLP|COP|UYU/,
};

export function readAmount(text: string, currency: string): Reading {
    if (!text.trim()) return { problem: problem("required") };
    const [mark = ""] = /[€£¥₹$]|[A-Z]{3}/.exec(text.toUpperCase()) ?? [];
    const decimals = decimalsOf(currency);
    const meanings = meaningsOf(
        text
            .toUpperCase()
            .replace(mark, "")
            .replace(/([.,])[-–]+\s*$/, "$1"),
    );
    if (meanings.length === 0) return { problem: problem("number") };
    if (mark && mark !== currency && !SYMBOL_FITS[mark]?.test(currency))
        return { problem: problem("otherCurrency", mark) };
    if (meanings.length > 1 && decimals > 0) return { problem: problem("ambiguousNumber", text.trim()) };

    const value = Math.max(...meanings);
    if (value <= 0 || value > LIMITS.maxAmount) return { problem: problem("amountRange") };
    return Number(value.toFixed(decimals)) === value ? { value } : { problem: problem("decimals", decimals) };
}
