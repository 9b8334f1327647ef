export const CODE_ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789";
export const CODE_LENGTH = 6;
export const CODE_PATTERN = /^[A-Z2-9]{6}$/;

/** Codes hold no 0 or 1, so those can only be a misread O or I. */
export function tidyCode(typed: string): string {
    return typed
        .toUpperCase()
        .replace(/[\s\-‐-―]/g, "")
        .replace(/0/g, "O")
        .replace(/1/g, "I");
}
