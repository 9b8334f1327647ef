import { isDeepStrictEqual } from "node:util";
import { Failure } from "@/src/model/Failure";

const PAGE_SIZE = 25;

/** Firestore and the rules, as far as sync can tell. It shares no logic with the app. */
export class SimulatedServer {
    readonly rows = new Map<string, { collection; doc; syncedAt: number; version: number }>();
    readonly watchers = new Set<() => void>();
    version = 0;
    planActive = true;

    constructor(readonly members) {}

    member(userId: string) {
        return this.members.find((member) => member.userId === userId);
    }

    requireMember(userId: string) {
        if (!this.member(userId).active) throw new Failure("refused");
    }

    changed() {
        for (const watcher of [...this.watchers]) watcher();
    }

    store(parcels, syncedAt: number) {
        for (const { collection, doc } of parcels)
            this.rows.set(`${collection}/${doc.id}`, {
                collection,
                doc: { ...doc },
                syncedAt,
                version: ++this.version,
            });
        this.changed();
    }

    commit(userId: string, parcels, requestTime: number) {
        this.requireMember(userId);
        if (!this.planActive || !parcels.every((parcel) => this.allows(userId, parcel))) throw new Failure("refused");
        this.store(parcels, requestTime);
    }

    rowsOf(collection: string) {
        return [...this.rows.values()].filter((row) => row.collection === collection);
    }

    /** Newest first and tombstones last, by a position that an edit can move a document across. */
    page(collection: string, position = "") {
        const keyOf = (doc) => `${doc.deleted ? 9e13 : 5e13 - (doc.at ?? 0)} ${doc.id}`;
        const rest = this.rowsOf(collection).flatMap(({ doc }) => (keyOf(doc) > position ? doc : []));
        const docs = rest.sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1)).slice(0, PAGE_SIZE);
        return { docs, next: docs.length === PAGE_SIZE ? keyOf(docs.at(-1)) : undefined };
    }

    private allows(userId: string, { collection, doc }) {
        const before = this.rows.get(`${collection}/${doc.id}`)?.doc;
        const isOwner = this.member(userId).role === "owner";
        if (["puppies", "routineItems"].includes(collection) && !isOwner) return false;
        if (doc.createdBy !== userId && !(isOwner && collection === "healthRecords" && doc.deleted && before))
            return false;
        if (!before) return true;
        return (
            before.createdBy === doc.createdBy &&
            (doc.deleted || (!before.deleted && (doc.updatedAt > before.updatedAt || isDeepStrictEqual(doc, before))))
        );
    }
}
