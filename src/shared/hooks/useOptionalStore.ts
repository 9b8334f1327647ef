import { useCallback, useSyncExternalStore } from "react";
import type { StoreApi } from "zustand";

export function useOptionalStore<S, T>(store: StoreApi<S> | undefined, select: (state: S) => T): T | undefined {
    const subscribe = useCallback((onChange: () => void) => store?.subscribe(onChange) ?? (() => undefined), [store]);
    return useSyncExternalStore(subscribe, () => store && select(store.getState()));
}
