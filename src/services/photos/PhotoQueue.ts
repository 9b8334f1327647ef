import { createStore, type StoreApi } from "zustand/vanilla";
import { Failure } from "@/src/model/Failure";
import { Alarm, withinTime, type Cancel } from "@/src/services/Clock";
import type { Services } from "@/src/services/Services";
import { unsentFolder, type SpaceAddress } from "@/src/services/storage/keys";
import { readJson, saveJson } from "@/src/services/storage/KeyValueStore";
import type { SpaceSync } from "@/src/services/sync/SpaceSync";
import { SerialQueue } from "@/src/utils/SerialQueue";
import { HOUR, MINUTE, SECOND } from "@/src/utils/time";
import { belongsTo, photoPrefix } from "./photoKeys";

const FIRST_BACKOFF = 5 * SECOND;
const TRANSFER_LIMIT = 2 * MINUTE;

export interface PhotoHolder {
    collection: "events" | "puppies";
    id: string;
}

/**
 * A photo to square with its document once that has synced: uploaded if it is new and the document names it,
 * removed everywhere if the document does not. So an undo, a lost conflict or a crash leaves no stray photo.
 */
interface Job extends PhotoHolder {
    key: string;
    isNew: boolean;
}

type PhotoPorts = Pick<Services, "storage" | "clock" | "files" | "media">;

export class PhotoQueue {
    /** Keys of the photos that the family cannot see yet. */
    readonly unsent: StoreApi<string[]>;

    private readonly changes = new SerialQueue();
    private readonly rounds = new SerialQueue();
    private readonly alarm: Alarm;
    private readonly stopWatching: Cancel;
    private backoff = 0;
    private closed = false;

    private constructor(
        private readonly ports: PhotoPorts,
        private readonly address: SpaceAddress,
        private readonly sync: SpaceSync,
        private jobs: Job[],
    ) {
        this.unsent = createStore(() => this.unsentKeys());
        this.alarm = new Alarm(ports.clock);
        this.stopWatching = sync.status.subscribe(() => this.nudge());
    }

    static async open(ports: PhotoPorts, address: SpaceAddress, sync: SpaceSync): Promise<PhotoQueue> {
        const jobs = await readJson<Job[]>(ports.storage, `${unsentFolder(address)}/photos`);
        return new PhotoQueue(ports, address, sync, jobs ?? []);
    }

    /**
     * Keeps the photo at `added.uri`, and queues it and the holder's present one, before `write` changes
     * the holder: afterwards, a tombstone no longer says which photo it had.
     */
    async change(
        holder: PhotoHolder,
        added: { key: string; uri: string } | undefined,
        write: () => Promise<void>,
    ): Promise<void> {
        const changing = this.changes.run(async () => {
            const present = (await this.sync.get(holder.collection, holder.id))?.photoKey;
            const jobs = [...this.jobs];
            if (present && belongsTo(this.address.spaceId, present))
                jobs.push({ ...holder, key: present, isNew: false });
            if (added) jobs.push({ ...holder, key: added.key, isNew: true });
            if (jobs.length > this.jobs.length) await this.save(jobs);
            if (added) {
                await this.ports.files.photos.keep(added.key, added.uri).catch((error: unknown) => {
                    throw new Failure("not-saved", error);
                });
            }
            await write();
        });
        await changing.finally(() => this.resume());
    }

    /** Tries everything now. */
    resume(): void {
        this.backoff = 0;
        this.alarm.clear();
        this.nudge();
    }

    async close(): Promise<void> {
        this.stopWatching();
        await this.changes.run(() => (this.closed = true));
        this.alarm.clear();
    }

    /** Drops this person's photos that the media store also has. Without one, these are the only copies. */
    async dropUploaded(): Promise<void> {
        if (!this.ports.media) return;
        const { photos } = this.ports.files;
        const prefix = photoPrefix(this.address.spaceId, this.address.userId);
        const unsent = this.unsentKeys();
        for (const key of await photos.keys())
            if (key.startsWith(prefix) && !unsent.includes(key)) await photos.drop(key);
    }

    private nudge(): void {
        if (this.jobs.length > 0) void this.rounds.run(() => (this.backoff === 0 ? this.work() : undefined));
    }

    private async work(): Promise<void> {
        let failed = false;
        for (const job of this.jobs) await this.square(job).catch(() => (failed = true));
        this.backoff = failed ? Math.min(this.backoff * 2 || FIRST_BACKOFF, HOUR) : 0;
        if (failed && !this.closed) this.alarm.set(this.backoff, () => void this.rounds.run(() => this.work()));
    }

    private async square(job: Job): Promise<void> {
        const { clock, files, media } = this.ports;
        const verdict = await this.changes.run(() => this.judge(job));
        if (verdict === "wait") return;
        if (verdict === "remove") {
            if (media) await withinTime(clock, TRANSFER_LIMIT, media.remove(job.key));
            await files.photos.drop(job.key);
        } else if (media && job.isNew) {
            const uri = await files.photos.uriOf(job.key);
            if (uri) await withinTime(clock, TRANSFER_LIMIT, media.put(job.key, uri));
        }
        await this.changes.run(() => (this.closed ? undefined : this.save(this.jobs.filter((other) => other !== job))));
    }

    private async judge({ collection, id, key }: Job): Promise<"wait" | "keep" | "remove"> {
        if (this.closed || this.sync.isUnsent(collection, id)) return "wait";
        const holder = (await this.sync.lookUp(collection, [id])).get(id);
        if (holder && "photoKey" in holder && holder.photoKey === key) return "keep";
        return holder?.deleted || this.sync.isLoaded(collection) ? "remove" : "wait";
    }

    private async save(jobs: Job[]): Promise<void> {
        await saveJson(this.ports.storage, `${unsentFolder(this.address)}/photos`, jobs);
        this.jobs = jobs;
        this.unsent.setState(this.unsentKeys(), true);
    }

    private unsentKeys(): string[] {
        return this.ports.media ? this.jobs.flatMap((job) => (job.isNew ? job.key : [])) : [];
    }
}
