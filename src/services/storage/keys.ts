/** The number is the on-device format. Changing a stored shape means a new number and a migration. */
const ROOT = "pupfolk/1";

export const SETTINGS_KEY = `${ROOT}/settings`;
export const ACCOUNT_KEY = `${ROOT}/account`;

export interface SpaceAddress {
    userId: string;
    spaceId: string;
}

export function userFolder(userId: string): string {
    return `${ROOT}/users/${userId}`;
}

export function spaceFolder({ userId, spaceId }: SpaceAddress): string {
    return `${userFolder(userId)}/${spaceId}`;
}

/** What the server also has. It can be dropped and fetched again. */
export function copyFolder(address: SpaceAddress): string {
    return `${spaceFolder(address)}/copy`;
}

/** What only this phone has. It outlasts signing out. */
export function unsentFolder(address: SpaceAddress): string {
    return `${spaceFolder(address)}/unsent`;
}
