/** The shape of the English texts with any wording, so that a missing or stray key fails the type check. */
export type Translation<T> = { readonly [K in keyof T]: T[K] extends string ? string : Translation<T[K]> };
