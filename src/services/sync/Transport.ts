import type { Collection, Stored } from "@/src/model/documents";
import type { Cancel } from "@/src/services/Clock";

export interface Parcel {
    collection: Collection;
    doc: Stored;
}

export interface Delivery {
    docs: Stored[];
    /** The newest `syncedAt` among `docs`, or 0. */
    newestSyncedAt: number;
    /** True when the server vouches that the listener has now seen everything. */
    current: boolean;
}

export interface Page {
    docs: Stored[];
    /** Where the next page starts; absent after the last. */
    next?: string;
}

/**
 * One space's line to the server. A request that the server turns down rejects with the reason "refused".
 * Any other rejection means that it may or may not have landed.
 */
export interface Transport {
    /** Writes all of the parcels or none. */
    send(parcels: Parcel[]): Promise<void>;
    fetch(collection: Collection, id: string): Promise<Stored | undefined>;
    page(collection: Collection, position: string | undefined): Promise<Page>;
    /** Delivers every document with `syncedAt` after `since`, now and as they change, until `onError`. */
    listen(
        collection: Collection,
        since: number,
        onDelivery: (delivery: Delivery) => void,
        onError: () => void,
    ): Cancel;
    /** A time that the server's clock has certainly reached. */
    serverTime(): Promise<number>;
    /** Whether this person's membership and the space's plan allow writing right now. */
    mayWrite(): Promise<boolean>;
}
