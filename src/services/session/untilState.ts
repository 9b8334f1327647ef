import type { StoreApi } from "zustand/vanilla";
import { withinTime, type Cancel, type Clock } from "@/src/services/Clock";

/** The first truthy value that `pick` finds in the store. Rejects as offline when there is none within `limit`. */
export function untilState<S, T>(
    store: StoreApi<S>,
    pick: (state: S) => T | false | undefined,
    clock: Clock,
    limit: number,
): Promise<T> {
    let unsubscribe: Cancel;
    const found = new Promise<T>((resolve) => {
        function check(state: S): void {
            const value = pick(state);
            if (value) resolve(value);
        }
        unsubscribe = store.subscribe(check);
        check(store.getState());
    });
    return withinTime(clock, limit, found).finally(() => unsubscribe());
}
