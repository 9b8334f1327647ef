import type { en } from "./locales/en";

/** The shape of the English texts. Other languages are declared with it, so a missing key fails the type check. */
export type Texts = typeof en;
