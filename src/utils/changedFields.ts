/** The fields of `after` that differ, so that saving a form leaves alone what was changed elsewhere meanwhile. */
export function changedFields<T extends object>(before: T, after: Partial<T>): Partial<T> {
    const differs = ([name, value]: [string, unknown]): boolean =>
        JSON.stringify(value) !== JSON.stringify(before[name as keyof T]);
    return Object.fromEntries(Object.entries(after).filter(differs)) as Partial<T>;
}
