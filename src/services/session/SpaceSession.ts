import { v7 as uuidV7 } from "uuid";
import { createStore, type StoreApi } from "zustand/vanilla";
import { Failure } from "@/src/model/Failure";
import { allowsWrites, type Membership } from "@/src/model/family";
import type { SpaceDetails } from "@/src/services/Backend";
import { Alarm, type Cancel } from "@/src/services/Clock";
import { photoPrefix } from "@/src/services/photos/photoKeys";
import { PhotoQueue, type PhotoHolder } from "@/src/services/photos/PhotoQueue";
import type { Services } from "@/src/services/Services";
import { copyFolder, type SpaceAddress } from "@/src/services/storage/keys";
import { readJson, removeFolder, saveJson } from "@/src/services/storage/KeyValueStore";
import type { Change } from "@/src/services/sync/changes";
import type { SpaceReader } from "@/src/services/sync/SpaceReader";
import { SpaceSync } from "@/src/services/sync/SpaceSync";
import { SerialQueue } from "@/src/utils/SerialQueue";
import { MINUTE, SECOND } from "@/src/utils/time";
import { untilState } from "./untilState";

const PLAN_CHECK_EVERY = 5 * MINUTE;
const PAGE_TIMEOUT = 20 * SECOND;

export interface SpaceState extends SpaceDetails {
    me: Membership;
}

/** A newly picked photo, `null` to remove the present one, or `undefined` to leave it as it is. */
export type PhotoEdit = { uri: string } | null | undefined;

type Planned = Change[] | Promise<Change[]>;

/** One space as the signed-in person has it: its data, its photos, its people and its plan. */
export class SpaceSession implements SpaceAddress {
    readonly spaceId: string;
    readonly userId: string;
    readonly state: StoreApi<SpaceState>;

    private readonly detailWrites = new SerialQueue();
    private readonly planAlarm: Alarm;
    private stopWatching: Cancel | undefined;
    private closed = false;

    private constructor(
        readonly services: Services,
        readonly data: SpaceSync,
        readonly photos: PhotoQueue,
        initial: SpaceState,
    ) {
        this.spaceId = initial.me.spaceId;
        this.userId = initial.me.userId;
        this.state = createStore(() => initial);
        this.planAlarm = new Alarm(services.clock);
    }

    static async open(services: Services, me: Membership, onConnectionDoubt: () => void): Promise<SpaceSession> {
        const { storage, clock, backend } = services;
        const address = { userId: me.userId, spaceId: me.spaceId };
        const [data, details] = await Promise.all([
            SpaceSync.open({ ...address, storage, clock, transport: backend.transport(me.spaceId), onConnectionDoubt }),
            readJson<SpaceDetails>(storage, `${copyFolder(address)}/details`),
        ]);
        return new SpaceSession(services, data, await PhotoQueue.open(services, address, data), { ...details, me });
    }

    get me(): Membership {
        return this.state.getState().me;
    }

    /** A passed renewal date blocks nothing; only the server's word does. */
    get planEnded(): boolean {
        return this.state.getState().entitlement?.status === "expired";
    }

    /** Entries and photos that only this phone has. */
    get unsentCount(): number {
        return this.data.status.getState().unsent + this.photos.unsent.getState().length;
    }

    now(): number {
        return this.services.clock.now();
    }

    newId(): string {
        return uuidV7({ msecs: this.now(), random: this.services.randomBytes(16) });
    }

    /** Resolves once the changes are saved on this phone. */
    async write(plan: (data: SpaceReader) => Planned): Promise<void> {
        if (this.planEnded) throw new Failure("plan-ended");
        await this.data.write(plan);
    }

    /** Like `write`, for a document with a photo. The plan gets the `photoKey` change to spread into its fields. */
    writeWithPhoto(
        holder: PhotoHolder,
        photo: PhotoEdit,
        plan: (data: SpaceReader, photoField: { photoKey?: string }) => Planned,
    ): Promise<void> {
        if (photo === undefined) return this.write((data) => plan(data, {}));
        const key = `${photoPrefix(this.spaceId, this.userId)}${this.newId()}.jpg`;
        const added = photo ? { key, uri: photo.uri } : undefined;
        return this.photos.change(holder, added, () => this.write((data) => plan(data, { photoKey: added?.key })));
    }

    /** Runs `read` on the whole history. It waits for the first load as long as that makes headway. */
    async readWhole<T>(read: (data: SpaceSync) => Promise<T>): Promise<T> {
        // A space that is not on screen loads nothing by itself.
        if (!this.stopWatching && !this.data.isLoaded()) this.connect(true);
        for (;;) {
            const before = this.data.status.getState();
            if (this.data.isLoaded()) {
                const result = await read(this.data);
                // Reading can be what finds a damaged shard.
                if (this.data.isLoaded()) return result;
            } else {
                await untilState(
                    this.data.status,
                    (status) => status !== before,
                    this.services.clock,
                    PAGE_TIMEOUT,
                ).catch((error: unknown) => {
                    throw new Failure("history-incomplete", error);
                });
            }
        }
    }

    /** Every space sends its entries and knows its puppy's name. Only the one on screen follows the rest. */
    connect(onScreen: boolean): void {
        if (this.closed) return;
        this.disconnect();
        this.data.connect(onScreen ? undefined : ["puppies"]);
        this.photos.resume();
        if (!onScreen) return;
        let planSeen = false;
        this.stopWatching = this.services.backend.directory.watchSpace(this.spaceId, (details) => {
            this.updateDetails(details);
            if (details.entitlement && !planSeen) this.watchPlan();
            planSeen ||= details.entitlement !== undefined;
        });
    }

    /** Has the server ask the store again, so that a renewal arrives without the owner opening the app. */
    async refreshPlan(): Promise<void> {
        this.updateDetails({
            entitlement: await this.services.backend.call("refreshEntitlement", { spaceId: this.spaceId }),
        });
    }

    async close(): Promise<void> {
        this.closed = true;
        this.disconnect();
        await this.photos.close();
        await this.data.close();
        await this.detailWrites.idle();
    }

    /** Closes, and removes from the phone all that the server also has. */
    async closeAndClear(): Promise<void> {
        await this.close();
        await removeFolder(this.services.storage, copyFolder(this));
        await this.photos.dropUploaded();
    }

    private disconnect(): void {
        this.stopWatching?.();
        this.stopWatching = undefined;
        this.planAlarm.clear();
    }

    private updateDetails(changes: SpaceDetails): void {
        if (this.closed) return;
        const { me, ...previousDetails } = this.state.getState();
        const details = { ...previousDetails, ...changes };
        if (JSON.stringify(details) === JSON.stringify(previousDetails)) return;
        this.state.setState(changes);
        if (changes.entitlement && changes.entitlement.status !== "expired") this.data.sendNow();
        // The stored value is a cache that the listeners refill at the next start, so a failed write is ignored.
        this.detailWrites
            .run(() => saveJson(this.services.storage, `${copyFolder(this)}/details`, details))
            .catch(() => undefined);
    }

    private watchPlan(): void {
        this.planAlarm.set(PLAN_CHECK_EVERY, () => this.watchPlan());
        const { entitlement } = this.state.getState();
        // If this fails, the alarm above tries again.
        if (entitlement && !allowsWrites(entitlement, this.now())) this.refreshPlan().catch(() => undefined);
    }
}
