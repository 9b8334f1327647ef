import { createStore, type StoreApi } from "zustand/vanilla";
import type { Account, Membership } from "@/src/model/family";
import { Alarm, type Cancel } from "@/src/services/Clock";
import { removeSpacePhotos } from "@/src/services/photos/spacePhotos";
import type { Services } from "@/src/services/Services";
import { spaceFolder, userFolder } from "@/src/services/storage/keys";
import { readJson, removeFolder, saveJson } from "@/src/services/storage/KeyValueStore";
import { retryDelay } from "@/src/services/sync/retryDelay";
import { SerialQueue } from "@/src/utils/SerialQueue";
import { SECOND } from "@/src/utils/time";
import { Connection } from "./Connection";
import { SpaceSession } from "./SpaceSession";
import { untilState } from "./untilState";

const MEMBERSHIP_TIMEOUT = 20 * SECOND;

/** A space that this person has lost. Its unsent entries stay on the phone until they have seen the notice. */
export interface EndedSpace {
    spaceId: string;
    cause: "removed" | "deleted";
    puppyName?: string;
}

export interface AccountState {
    account: Account;
    spaces: SpaceSession[];
    /** The one on screen. */
    space?: SpaceSession;
    ended: EndedSpace[];
    /** False while an empty `spaces` may only mean that the server has not answered yet. */
    confirmed: boolean;
    /** True while this person is leaving or deleting a space, and so needs no notice of its end. */
    departing: boolean;
    online: boolean;
}

export function endToAnnounce({ ended, departing }: AccountState): EndedSpace | undefined {
    return departing ? undefined : ended[0];
}

export function ownSpace({ spaces }: Pick<AccountState, "spaces">): SpaceSession | undefined {
    return spaces.find(({ me }) => me.role === "owner");
}

interface SavedSpaces {
    memberships: Membership[];
    shownId?: string;
    ended: EndedSpace[];
}

/** The signed-in person's spaces: which there are, which is on screen, and which have ended. */
export class AccountSession {
    readonly state: StoreApi<AccountState>;
    readonly connection: Connection;

    private readonly steps = new SerialQueue();
    private readonly retry: Alarm;
    private latestMemberships: Membership[] = [];
    private stopWatching: Cancel | undefined;
    private closed = false;

    private constructor(
        readonly services: Services,
        account: Account,
    ) {
        const initial: AccountState = {
            account,
            spaces: [],
            ended: [],
            confirmed: false,
            departing: false,
            online: true,
        };
        this.state = createStore(() => initial);
        this.retry = new Alarm(services.clock);
        this.connection = new Connection({
            clock: services.clock,
            probe: () => services.backend.probe(account.id),
            revive: () => services.backend.reconnect().then(() => this.connect()),
            onChange: (online) => this.state.setState({ online }),
        });
    }

    /** Opens from what the phone holds, without waiting for the network. */
    static async open(services: Services, account: Account): Promise<AccountSession> {
        const session = new AccountSession(services, account);
        const saved = await readJson<SavedSpaces>(services.storage, session.savedKey);
        const spaces = await Promise.all((saved?.memberships ?? []).map((me) => session.openSpace(me)));
        const space = spaces.find(({ spaceId }) => spaceId === saved?.shownId) ?? spaces[0];
        session.state.setState({ spaces, space, ended: saved?.ended ?? [] });
        session.connection.doubt();
        session.connect();
        return session;
    }

    get account(): Account {
        return this.state.getState().account;
    }

    /** Puts a space on screen, waiting for it if it has only just been created or joined. */
    async show(spaceId: string): Promise<SpaceSession> {
        const space = await this.until(({ spaces }) => spaces.find((known) => known.spaceId === spaceId));
        await this.steps.run(async () => {
            const before = this.state.getState().space;
            if (before === space) return;
            this.state.setState({ space });
            before?.connect(false);
            space.connect(true);
            await this.save();
        });
        return space;
    }

    /** Runs a request that ends these memberships, then removes the spaces from the phone. */
    async depart(spaceIds: string[], request: () => Promise<void>): Promise<void> {
        this.state.setState({ departing: true });
        try {
            await request();
            await this.until(({ spaces }) => !spaces.some(({ spaceId }) => spaceIds.includes(spaceId)));
            for (const spaceId of spaceIds) await this.dismiss(spaceId);
        } finally {
            this.state.setState({ departing: false });
        }
    }

    /** Removes the last of an ended space, its unsent entries included. */
    dismiss(spaceId: string): Promise<void> {
        return this.steps.run(async () => {
            const { ended } = this.state.getState();
            if (!ended.some((space) => space.spaceId === spaceId)) return;
            const address = { userId: this.account.id, spaceId };
            await removeSpacePhotos(this.services, address);
            await removeFolder(this.services.storage, spaceFolder(address));
            this.state.setState({ ended: ended.filter((space) => space.spaceId !== spaceId) });
            await this.save();
        });
    }

    async close(): Promise<void> {
        this.closed = true;
        this.stopWatching?.();
        this.connection.pause();
        await this.steps.idle();
        this.retry.clear();
        await Promise.all(this.state.getState().spaces.map((space) => space.close()));
    }

    /** Closes, and leaves only unsent entries on the phone, for this account's next sign-in. */
    async closeAndClear(): Promise<void> {
        await this.close();
        const { spaces } = this.state.getState();
        for (const space of spaces) await space.closeAndClear();
        await this.save(spaces.filter((space) => space.unsentCount + space.data.status.getState().queued > 0));
        await this.services.files.clearSaved();
    }

    private get savedKey(): string {
        return `${userFolder(this.account.id)}/spaces`;
    }

    private connect(): void {
        if (this.closed) return;
        const { spaces, space } = this.state.getState();
        for (const each of spaces) each.connect(each === space);
        this.stopWatching?.();
        this.stopWatching = this.services.backend.directory.watchMemberships(this.account.id, (memberships) => {
            if (!memberships) return this.connection.doubt();
            this.connection.confirm();
            this.latestMemberships = memberships;
            this.scheduleReconcile();
        });
    }

    /** Reads `latestMemberships` when its turn comes, so that a retry never applies an outdated list. */
    private scheduleReconcile(): void {
        void this.steps.run(async () => {
            this.retry.clear();
            try {
                if (!this.closed) await this.reconcile(this.latestMemberships);
            } catch (error) {
                this.retry.set(retryDelay(error), () => this.scheduleReconcile());
            }
        });
    }

    private async reconcile(memberships: Membership[]): Promise<void> {
        const before = this.state.getState();
        const spaces: SpaceSession[] = [];
        for (const me of memberships.filter(({ active }) => active)) {
            const known = before.spaces.find(({ spaceId }) => spaceId === me.spaceId);
            if (known && known.me.displayName !== me.displayName) known.state.setState({ me });
            spaces.push(known ?? (await this.openSpace(me)));
        }

        const lost = before.spaces.filter((space) => !spaces.includes(space));
        const ended = before.ended.filter(({ spaceId }) => !spaces.some((space) => space.spaceId === spaceId));
        for (const { spaceId, data } of lost) {
            const [puppy] = await data.find("puppies");
            // Removal keeps the membership, inactive. Deleting the space takes it along.
            const cause = memberships.some((me) => me.spaceId === spaceId) ? "removed" : "deleted";
            ended.push({ spaceId, cause, puppyName: puppy?.name });
        }

        const space = spaces.find((each) => each === before.space) ?? ownSpace({ spaces }) ?? spaces[0];
        this.state.setState({ spaces, space, ended, confirmed: true });
        for (const each of spaces) {
            if (!before.spaces.includes(each) || (each === space && each !== before.space))
                each.connect(each === space);
        }
        for (const each of lost) await each.closeAndClear();
        await this.save();
    }

    private openSpace(me: Membership): Promise<SpaceSession> {
        return SpaceSession.open(this.services, me, () => this.connection.doubt(0));
    }

    private save(spaces: SpaceSession[] = this.state.getState().spaces): Promise<void> {
        const { space, ended } = this.state.getState();
        const saved: SavedSpaces = { memberships: spaces.map(({ me }) => me), shownId: space?.spaceId, ended };
        return saveJson(this.services.storage, this.savedKey, saved);
    }

    private until<T>(pick: (state: AccountState) => T | false | undefined): Promise<T> {
        return untilState(this.state, pick, this.services.clock, MEMBERSHIP_TIMEOUT);
    }
}
