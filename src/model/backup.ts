import type { Collection, Fields } from "./documents";
import type { Instant } from "./entities";
import type { Entitlement, Membership, Space } from "./family";

export const BACKUP_FORMAT = "pupfolk-backup";
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MB = 64;

export type BackupEntry<C extends Collection> = Fields[C] & {
    id: string;
    createdBy: string;
    updatedAt: Instant;
    syncState?: "pending" | "failed";
};

export type BackupEntries = { [C in Collection]: BackupEntry<C>[] };

/** Version 1 of the file; see docs/backup-format.md. */
export interface Backup extends BackupEntries {
    format: typeof BACKUP_FORMAT;
    version: typeof BACKUP_VERSION;
    /** "unsent" is only what a phone could not send before it lost the space. */
    scope: "whole" | "unsent";
    exportedAt: Instant;
    space: { id: string } & Partial<Space>;
    entitlement?: Entitlement;
    members: Omit<Membership, "spaceId">[];
    photoKeys: string[];
}
