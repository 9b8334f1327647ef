import type { CallableInput, CallableName, CallableOutput } from "@/src/model/callables";
import type { Entitlement, Invite, Membership, Space } from "@/src/model/family";
import type { Cancel } from "./Clock";
import type { SpaceAddress } from "./storage/keys";
import type { Transport } from "./sync/Transport";

export interface Identity {
    id: string;
    email: string;
    /** Absent until `saveName` has succeeded once. */
    displayName?: string;
}

export interface Accounts {
    watch(onChange: (identity: Identity | undefined) => void): Cancel;
    signUp(email: string, password: string): Promise<void>;
    signIn(email: string, password: string): Promise<void>;
    sendPasswordReset(email: string, language: string): Promise<void>;
    confirmPassword(password: string): Promise<void>;
    /** Sets the name on the account and on its memberships in these spaces. */
    saveName(displayName: string, spaceIds: string[]): Promise<void>;
    signOut(): Promise<void>;
    deleteUser(): Promise<void>;
}

export interface SpaceDetails {
    space?: Space;
    entitlement?: Entitlement;
    members?: Membership[];
}

/** The documents that the server writes and the app reads. Watchers hear only what the server has confirmed. */
export interface Directory {
    /** Hears `undefined` whenever the listener loses the server. */
    watchMemberships(userId: string, onChange: (memberships: Membership[] | undefined) => void): Cancel;
    watchSpace(spaceId: string, onChange: (details: SpaceDetails) => void): Cancel;
    watchInvites(address: SpaceAddress, onChange: (invites: Invite[]) => void): Cancel;
    savePalette(spaceId: string, paletteId: string): Promise<void>;
}

/** Everything that the app asks of the server. Each request rejects with a `Failure`. */
export interface Backend {
    accounts: Accounts;
    directory: Directory;
    call<N extends CallableName>(name: N, input: CallableInput<N>): Promise<CallableOutput[N]>;
    transport(spaceId: string): Transport;
    /** Resolves if the database answers a request. */
    probe(userId: string): Promise<void>;
    /** Drops the listeners' connection and opens a new one. */
    reconnect(): Promise<void>;
}
