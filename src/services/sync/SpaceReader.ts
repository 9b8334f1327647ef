import type { Collection, Entry } from "@/src/model/documents";
import type { Query } from "./query";

/** A space's data as this phone knows it, unsent changes included. It never waits for the network. */
export interface SpaceReader {
    /** Live documents, newest first. */
    find<C extends Collection>(collection: C, query?: Query<C>): Promise<Entry<C>[]>;
    get<C extends Collection>(collection: C, id: string): Promise<Entry<C> | undefined>;
}
