import { COLLECTIONS, supersedes, type Collection, type Stored } from "@/src/model/documents";
import { keysUnder, parseStored, saveAll, saveJson, type KeyValueStore } from "@/src/services/storage/KeyValueStore";
import { unsentFolder, type SpaceAddress } from "@/src/services/storage/keys";
import { chunk, recordOf } from "@/src/utils/lists";
import { SerialQueue } from "@/src/utils/SerialQueue";
import type { Parcel } from "./Transport";

/** Keeps a tap's write small, and a page of the longest notes under 512 KB. */
const PAGE_SIZE = 50;

type PageContent = Map<string, Parcel>;

function keyOf(collection: Collection, id: string): string {
    return `${collection}/${id}`;
}

async function countPages(storage: KeyValueStore, folder: string): Promise<number> {
    const count = parseStored<number>((await storage.getItem(`${folder}/pages`)) ?? "1");
    if (typeof count === "number") return count;
    const numbers = (await keysUnder(storage, folder)).map((key) => Number(key.slice(folder.length + 1)) || 0);
    return Math.max(0, ...numbers) + 1;
}

/** The latest unsent state of each changed document, in order. Memory changes only after the disk has. */
export class Outbox {
    private readonly changes = new SerialQueue();
    private readonly pages: PageContent[] = [];
    private readonly pageOf = new Map<string, number>();
    private readonly docs = recordOf(COLLECTIONS, () => new Map<string, Stored>());
    /** Made since this start and never handed to the sender, so the server cannot know them. */
    private readonly neverSent = new Set<string>();

    private constructor(
        private readonly storage: KeyValueStore,
        private readonly folder: string,
    ) {}

    static async open(storage: KeyValueStore, address: SpaceAddress): Promise<Outbox> {
        const folder = `${unsentFolder(address)}/outbox`;
        const outbox = new Outbox(storage, folder);
        const length = await countPages(storage, folder);
        const texts = await Promise.all(Array.from({ length }, (_, n) => storage.getItem(`${folder}/${n}`)));
        for (const [number, text] of texts.entries()) await outbox.replay(number, text ?? "[]");
        return outbox;
    }

    get size(): number {
        return this.pageOf.size;
    }

    of(collection: Collection): ReadonlyMap<string, Stored> {
        return this.docs[collection];
    }

    /** Queues parcels. `isNew` says which of them are the first state of their document. */
    add(parcels: Parcel[], isNew: (parcel: Parcel) => boolean): Promise<void> {
        return this.changes.run(async () => {
            const edited = new Map<number, PageContent>();
            const appended: [string, Parcel][] = [];
            for (const parcel of parcels) {
                const key = keyOf(parcel.collection, parcel.doc.id);
                const number = this.pageOf.get(key);
                if (number === undefined) appended.push([key, parcel]);
                else if (parcel.doc.deleted && this.neverSent.has(key)) this.edit(edited, number).delete(key);
                else this.edit(edited, number).set(key, parcel);
            }
            // What fits on one page is never split, so an event and its tick are saved in one atomic write.
            const fits = (this.pages.at(-1)?.size ?? 0) + Math.min(appended.length, PAGE_SIZE) <= PAGE_SIZE;
            const first = this.pages.length - Number(fits);
            for (const [offset, part] of chunk(appended, PAGE_SIZE).entries()) {
                for (const [key, parcel] of part) this.edit(edited, first + offset).set(key, parcel);
            }
            await this.commit(edited);
            for (const [key, parcel] of appended) if (isNew(parcel)) this.neverSent.add(key);
        });
    }

    /** The oldest parcels that are due. From here on they may have reached the server. */
    take(limit: number, isDue: (parcel: Parcel) => boolean): Promise<Parcel[]> {
        return this.changes.run(() => {
            const taken: Parcel[] = [];
            for (const page of this.pages) {
                for (const [key, parcel] of page) {
                    if (!isDue(parcel)) continue;
                    this.neverSent.delete(key);
                    if (taken.push(parcel) === limit) return taken;
                }
            }
            return taken;
        });
    }

    /** Clears each parcel that the server's document equals or beats. Resolves to whether there was any. */
    settle(collection: Collection, onServer: Stored[]): Promise<boolean> {
        return this.changes.run(async () => {
            const edited = new Map<number, PageContent>();
            for (const doc of onServer) {
                const queued = this.docs[collection].get(doc.id);
                if (!queued || supersedes(queued, doc)) continue;
                const key = keyOf(collection, doc.id);
                this.edit(edited, this.pageOf.get(key) ?? 0).delete(key);
            }
            await this.commit(edited);
            if (this.size === 0 && this.pages.length > 1) await this.shrink();
            return edited.size > 0;
        });
    }

    idle(): Promise<void> {
        return this.changes.idle();
    }

    private async replay(number: number, text: string): Promise<void> {
        const parcels = parseStored<Parcel[]>(text);
        const page: PageContent = new Map();
        // Nobody else has these entries, so an unreadable page is kept for recovery, not overwritten.
        if (!Array.isArray(parcels)) await saveAll(this.storage, [[`${this.folder}/unreadable-${number}`, text]]);
        for (const parcel of Array.isArray(parcels) ? parcels : []) {
            // A write of several pages that failed part-way can leave a document on two of them.
            if (!supersedes(parcel.doc, this.docs[parcel.collection].get(parcel.doc.id))) continue;
            const key = keyOf(parcel.collection, parcel.doc.id);
            this.pages[this.pageOf.get(key) ?? number]?.delete(key);
            page.set(key, parcel);
        }
        this.adopt(number, page);
    }

    private edit(edited: Map<number, PageContent>, number: number): PageContent {
        const page = edited.get(number) ?? new Map(this.pages[number]);
        edited.set(number, page);
        return page;
    }

    private async commit(edited: Map<number, PageContent>): Promise<void> {
        const count = Math.max(...edited.keys()) + 1;
        if (count > this.pages.length) await saveJson(this.storage, `${this.folder}/pages`, count);
        await saveAll(
            this.storage,
            [...edited].map(([number, page]) => [`${this.folder}/${number}`, JSON.stringify([...page.values()])]),
        );
        for (const [number, page] of edited) this.adopt(number, page);
    }

    private adopt(number: number, page: PageContent): void {
        for (const [key, { collection, doc }] of this.pages[number] ?? []) {
            if (page.has(key)) continue;
            this.pageOf.delete(key);
            this.neverSent.delete(key);
            this.docs[collection].delete(doc.id);
        }
        for (const [key, { collection, doc }] of page) {
            this.pageOf.set(key, number);
            this.docs[collection].set(doc.id, doc);
        }
        this.pages[number] = page;
    }

    /** Spare empty pages only slow the next start, so failing to drop them is no error. */
    private async shrink(): Promise<void> {
        const spare = this.pages.splice(1).map((_, index) => `${this.folder}/${index + 1}`);
        await this.storage.multiRemove([...spare, `${this.folder}/pages`]).catch(() => undefined);
    }
}
