import { createStore, type StoreApi } from "zustand/vanilla";
import type { Account } from "@/src/model/family";
import { LIMITS } from "@/src/model/limits";
import type { Identity } from "@/src/services/Backend";
import type { Cancel } from "@/src/services/Clock";
import type { Services } from "@/src/services/Services";
import { ACCOUNT_KEY, userFolder } from "@/src/services/storage/keys";
import { readJson, removeFolder, saveJson } from "@/src/services/storage/KeyValueStore";
import { SerialQueue } from "@/src/utils/SerialQueue";
import { AccountSession } from "./AccountSession";

export interface KeeperState {
    /** False until it is known whether anyone is signed in. */
    ready: boolean;
    session?: AccountSession;
    /** The phone's storage failed while a session was being opened or closed. */
    fault?: unknown;
}

/** Knows who is signed in, and opens and closes their session. */
export class SessionKeeper {
    readonly state: StoreApi<KeeperState> = createStore<KeeperState>(() => ({ ready: false }));

    private readonly steps = new SerialQueue();
    private stopWatching: Cancel | undefined;
    /** Firebase reports a new account before it can be given a name. */
    private nameAtSignUp: string | undefined;

    constructor(readonly services: Services) {}

    /** Firebase asks the network before it says who is signed in, so the last account opens without waiting for it. */
    start(): void {
        this.state.setState({ fault: undefined });
        this.step(async () => {
            const account = await readJson<Account>(this.services.storage, ACCOUNT_KEY);
            if (account && !this.session) await this.open(account);
        });
        this.stopWatching?.();
        this.stopWatching = this.services.backend.accounts.watch((identity) => this.step(() => this.become(identity)));
    }

    stop(): Promise<void> {
        this.stopWatching?.();
        return this.steps.run(async () => {
            const { session } = this;
            this.state.setState({ ready: false, session: undefined });
            await session?.close();
        });
    }

    async signUp(displayName: string, email: string, password: string): Promise<void> {
        this.nameAtSignUp = displayName;
        await this.services.backend.accounts.signUp(email, password);
    }

    async rename(session: AccountSession, displayName: string): Promise<void> {
        const spaceIds = session.state.getState().spaces.map(({ spaceId }) => spaceId);
        await this.services.backend.accounts.saveName(displayName, spaceIds);
        await this.steps.run(() => this.remember(session, { ...session.account, displayName }));
    }

    /** Deletes the sign-in itself, and then all that the phone holds for it. */
    async deleteUser({ account }: AccountSession): Promise<void> {
        await this.services.backend.accounts.deleteUser();
        await this.steps.run(async () => {
            await this.become(undefined);
            await removeFolder(this.services.storage, userFolder(account.id));
        });
    }

    private get session(): AccountSession | undefined {
        return this.state.getState().session;
    }

    private step(task: () => Promise<void>): void {
        this.steps.run(task).catch((fault: unknown) => this.state.setState({ fault }));
    }

    private async become(identity: Identity | undefined): Promise<void> {
        const before = this.session;
        if (before && before.account.id !== identity?.id) {
            this.state.setState({ session: undefined });
            await before.closeAndClear();
            await this.services.storage.multiRemove([ACCOUNT_KEY]);
        }
        if (!identity) return this.state.setState({ ready: true });

        const known = identity.displayName ?? this.session?.account.displayName ?? this.nameAtSignUp;
        const displayName = known ?? identity.email.replace(/@.*/, "").slice(0, LIMITS.name);
        const account = { id: identity.id, email: identity.email, displayName };
        this.nameAtSignUp = undefined;
        await this.remember(this.session ?? (await this.open(account)), account);
        // If this fails, the account still has no name at the next start, and it is tried again.
        if (!identity.displayName) this.services.backend.accounts.saveName(displayName, []).catch(() => undefined);
    }

    private async open(account: Account): Promise<AccountSession> {
        const session = await AccountSession.open(this.services, account);
        this.state.setState({ ready: true, session });
        return session;
    }

    private async remember(session: AccountSession, account: Account): Promise<void> {
        if (session !== this.session) return;
        session.state.setState({ account });
        // A full disk must not lock anyone out: without this, the next start only waits for Firebase.
        await saveJson(this.services.storage, ACCOUNT_KEY, account).catch(() => undefined);
    }
}
