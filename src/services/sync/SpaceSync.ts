import { createStore, type StoreApi } from "zustand/vanilla";
import { COLLECTIONS, type Collection, type Doc, type Entry, type Stored } from "@/src/model/documents";
import { Failure } from "@/src/model/Failure";
import { Alarm, type Cancel, type Clock } from "@/src/services/Clock";
import { copyFolder, type SpaceAddress } from "@/src/services/storage/keys";
import type { KeyValueStore } from "@/src/services/storage/KeyValueStore";
import { groupBy, recordOf } from "@/src/utils/lists";
import { SerialQueue } from "@/src/utils/SerialQueue";
import { SECOND } from "@/src/utils/time";
import { applyChange, type Change } from "./changes";
import { Follower } from "./Follower";
import { LocalCopy, type Advance } from "./LocalCopy";
import { Outbox } from "./Outbox";
import { createMatcher, newestFirst, type Query } from "./query";
import { Sender } from "./Sender";
import type { SpaceReader } from "./SpaceReader";
import type { Parcel, Transport } from "./Transport";

/** How long a listener may take to repeat what this phone has just written. */
const ECHO_LIMIT = 10 * SECOND;

export interface SyncPorts extends SpaceAddress {
    storage: KeyValueStore;
    clock: Clock;
    transport: Transport;
    /** A write could not reach the server, or the listeners seem to have gone deaf. */
    onConnectionDoubt(): void;
}

export interface SyncStatus {
    /** Documents in the outbox. */
    queued: number;
    /** Those that a person would call an entry: all but ticks. */
    unsent: number;
    /** Collections whose first load has not finished. */
    loading: Collection[];
}

/** One space's data on this phone: the server's copy, overlaid by the outbox. */
export class SpaceSync implements SpaceReader {
    readonly status: StoreApi<SyncStatus>;

    private readonly writes = new SerialQueue();
    private readonly watchers = new Set<(collection: Collection) => void>();
    private readonly sender: Sender;
    private readonly followers: Record<Collection, Follower>;
    private readonly echo: Alarm;
    private followed: readonly Collection[] = [];
    private closed = false;

    private constructor(
        private readonly ports: SyncPorts,
        private readonly outbox: Outbox,
        private readonly copies: Record<Collection, LocalCopy>,
    ) {
        const { transport, clock } = ports;
        this.status = createStore(() => this.currentStatus());
        this.echo = new Alarm(clock);
        this.sender = new Sender({
            outbox,
            transport,
            clock,
            receive: (collection, docs) => this.receive(collection, docs),
            onRefusal: (collection) => this.announce(collection),
            onSent: (parcels) => this.expectEcho(parcels),
            onUnreachable: ports.onConnectionDoubt,
        });
        this.followers = recordOf(COLLECTIONS, (collection) => {
            const receive = (docs: Stored[], advance: Advance): Promise<void> => {
                this.echo.clear();
                return this.receive(collection, docs, advance).finally(() => this.echo.clear());
            };
            return new Follower({ collection, copy: copies[collection], transport, clock, receive });
        });
    }

    /** Reads the outbox and each collection's root; shards are read when a screen needs them. */
    static async open(ports: SyncPorts): Promise<SpaceSync> {
        const [outbox, ...copies] = await Promise.all([
            Outbox.open(ports.storage, ports),
            ...COLLECTIONS.map(async (name) => [
                name,
                await LocalCopy.open(ports.storage, `${copyFolder(ports)}/${name}`),
            ]),
        ]);
        return new SpaceSync(ports, outbox, Object.fromEntries(copies));
    }

    /** Sends what is queued and follows these collections. Call it again whenever the connection may be better. */
    connect(followed: readonly Collection[] = COLLECTIONS): void {
        if (this.closed) return;
        this.followed = followed;
        this.sendNow();
        for (const collection of COLLECTIONS) {
            if (followed.includes(collection)) this.followers[collection].start();
            else this.followers[collection].stop();
        }
    }

    sendNow(): void {
        if (!this.closed) this.sender.resume();
    }

    /** Resolves once nothing more will be written to storage. */
    async close(): Promise<void> {
        await this.writes.run(() => (this.closed = true));
        this.sender.stop();
        this.echo.clear();
        for (const collection of COLLECTIONS) this.followers[collection].stop();
        await Promise.all(COLLECTIONS.map((collection) => this.copies[collection].idle()));
        await this.outbox.idle();
    }

    watch(watcher: (collection: Collection) => void): Cancel {
        this.watchers.add(watcher);
        return () => this.watchers.delete(watcher);
    }

    find<C extends Collection>(collection: C, query?: Query<C>): Promise<Entry<C>[]>;
    async find(collection: Collection, query: Query = {}): Promise<Entry[]> {
        const { where, limit } = query;
        // Taken in the same step as the copy's root, so a document that syncs meanwhile is found exactly once.
        const unsent = new Map(this.outbox.of(collection));
        if (unsent.size === 0) return this.copies[collection].search(query);

        const found: Entry[] = await this.copies[collection].search({
            ...query,
            where: (doc) => !unsent.has(doc.id) && (!where || where(doc)),
        });
        const matches = createMatcher(query);
        for (const doc of unsent.values()) if (!doc.deleted && matches(doc)) found.push(doc);
        const newest = found.sort(newestFirst).slice(0, limit);
        return newest.map((doc) => (unsent.has(doc.id) ? this.markUnsent(doc) : doc));
    }

    get<C extends Collection>(collection: C, id: string): Promise<Entry<C> | undefined>;
    async get(collection: Collection, id: string): Promise<Entry | undefined> {
        const doc = (await this.lookUp(collection, [id])).get(id);
        if (!doc || doc.deleted) return undefined;
        return this.isUnsent(collection, id) ? this.markUnsent(doc) : doc;
    }

    /** What is known under each id, tombstones included. */
    lookUp<C extends Collection>(collection: C, ids: readonly string[]): Promise<Map<string, Stored<C>>>;
    async lookUp(collection: Collection, ids: readonly string[]): Promise<Map<string, Stored>> {
        const unsent = this.outbox.of(collection);
        const queued = ids.flatMap((id) => unsent.get(id) ?? []);
        const synced = await this.copies[collection].lookUp(ids.filter((id) => !unsent.has(id)));
        return new Map([...queued, ...synced].map((doc) => [doc.id, doc]));
    }

    isUnsent(collection: Collection, id: string): boolean {
        return this.outbox.of(collection).has(id);
    }

    /** Whether the first load has finished, of one collection or of all. */
    isLoaded(collection?: Collection): boolean {
        return (collection ? [collection] : COLLECTIONS).every((name) => this.copies[name].progress.loaded);
    }

    /** Resolves once the changes are on disk. Plans run one at a time, so each reads what those before it wrote. */
    write(plan: (data: SpaceReader) => Change[] | Promise<Change[]>): Promise<void> {
        return this.writes.run(async () => {
            if (this.closed) throw new Failure("not-saved");
            const planned = groupBy(await plan(this), (change) => change.collection);
            const parcels = new Map<Parcel, Change>();
            for (const [collection, changes] of planned) {
                const known = await this.lookUp(
                    collection,
                    changes.flatMap(({ id, isNew }) => (isNew ? [] : id)),
                );
                for (const change of changes) {
                    const doc = applyChange(change, known.get(change.id), this.ports.userId, this.ports.clock.now());
                    if (doc) parcels.set({ collection, doc }, change);
                }
            }
            await this.outbox.add([...parcels.keys()], (parcel) => parcels.get(parcel)?.isNew === true);
            this.sender.nudge();
            this.publishStatus();
            for (const collection of planned.keys()) this.announce(collection);
        });
    }

    /** The one way in for whatever the server holds: listener, page, accepted write or lost conflict. */
    private async receive(collection: Collection, docs: Stored[], advance?: Advance): Promise<void> {
        if (this.closed) return;
        const merged = await this.copies[collection].merge(docs, advance);
        let settled = false;
        try {
            if (!this.closed) settled = await this.outbox.settle(collection, docs);
        } finally {
            this.publishStatus();
            if (merged || settled) this.announce(collection);
        }
    }

    /** A parcel that is still queued when the server accepts it has not come back through the listener yet. */
    private expectEcho(parcels: Parcel[]): void {
        const awaited = ({ collection, doc }: Parcel): boolean =>
            this.followed.includes(collection) && this.outbox.of(collection).get(doc.id) === doc;
        if (!this.closed && parcels.some(awaited)) this.echo.set(ECHO_LIMIT, this.ports.onConnectionDoubt);
    }

    private markUnsent(doc: Doc): Entry {
        return { ...doc, syncState: this.sender.wasRefused(doc) ? "failed" : "pending" };
    }

    private announce(collection: Collection): void {
        for (const watcher of this.watchers) watcher(collection);
    }

    private publishStatus(): void {
        this.status.setState(this.currentStatus());
    }

    private currentStatus(): SyncStatus {
        return {
            queued: this.outbox.size,
            unsent: this.outbox.size - this.outbox.of("ticks").size,
            loading: COLLECTIONS.filter((collection) => !this.isLoaded(collection)),
        };
    }
}
