/** For comparing and searching: lower case, without accents, with single spaces. */
export function fold(text: string): string {
    return text
        .toLowerCase()
        .normalize("NFD")
        .replace(/[\u0300-\u036f]/g, "")
        .replace(/ß/g, "ss")
        .replace(/\s+/g, " ")
        .trim();
}

/** Joins the parts that there are with a middle dot. */
export function dotted(...parts: (string | false | undefined)[]): string {
    return parts.filter(Boolean).join(" · ");
}

/** Keeps letters and digits of any script, so that the name is valid on every file system. */
export function fileStem(...words: (string | undefined)[]): string {
    const runs = words
        .join(" ")
        .normalize("NFC")
        .match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu);
    return runs?.join("-") ?? "";
}
