import { useStore } from "zustand";
import type { Collection } from "@/src/model/documents";
import { useSpace } from "@/src/shared/providers/session";

/** True until this phone has fetched the whole collection once. Until then, finding nothing proves nothing. */
export function useIsLoading(collection: Collection): boolean {
    return useStore(useSpace().data.status, ({ loading }) => loading.includes(collection));
}
