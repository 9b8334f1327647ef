import { ValidationError, array, lazy, object, string, type AnyObjectSchema, type Lazy } from "yup";
import { BACKUP_FORMAT, BACKUP_VERSION, MAX_BACKUP_MB, type BackupEntries } from "@/src/model/backup";
import { COLLECTIONS, type Collection } from "@/src/model/documents";
import { RECORD_TYPES } from "@/src/model/entities";
import { LIMITS } from "@/src/model/limits";
import {
    authorSchema,
    eventSchema,
    puppySchema,
    recordSchemas,
    routineItemSchema,
    tickSchema,
} from "@/src/model/schemas/documents";
import { documentId, instant } from "@/src/model/schemas/fields";
import type { PickedFile } from "@/src/services/DeviceFiles";
import { recordOf, sum } from "@/src/utils/lists";
import { inSteps } from "../helpers/inSteps";

/** A file that cannot be restored. */
export class BadBackup extends Error {
    constructor(
        readonly fault: "tooLarge" | "unreadable" | "foreign" | "newer" | "damaged",
        /** Where the damage is, such as `events[12].at`. */
        readonly place: string = "",
    ) {
        super(`${fault} ${place}`);
    }
}

const ENVELOPE = { id: documentId, updatedAt: instant.required() };
const recordBase = authorSchema.shape({ ...ENVELOPE, type: string().required().oneOf(RECORD_TYPES) });
const recordByType = new Map<unknown, AnyObjectSchema>(
    RECORD_TYPES.map((type) => [type, recordBase.shape(recordSchemas[type].fields)]),
);

const SCHEMAS: Record<Collection, AnyObjectSchema | Lazy<{ id: string }>> = {
    puppies: puppySchema.shape(ENVELOPE),
    routineItems: routineItemSchema.shape(ENVELOPE),
    events: eventSchema.shape(ENVELOPE),
    ticks: tickSchema.shape(ENVELOPE),
    healthRecords: lazy((record?: { type?: unknown }) => recordByType.get(record?.type) ?? recordBase),
};

const outline = object({
    ...recordOf(COLLECTIONS, () => array().required()),
    puppies: array().required().max(1),
    routineItems: array().required().max(LIMITS.routineItems),
}).strict();

function parse(bytes: Uint8Array): Record<string, unknown> | null {
    try {
        return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
    } catch {
        throw new BadBackup("unreadable");
    }
}

function checked<T>(validate: () => T, place?: string): T {
    try {
        return validate();
    } catch (error) {
        throw new BadBackup(
            "damaged",
            [place, error instanceof ValidationError && error.path].filter(Boolean).join("."),
        );
    }
}

/** Checks every entry of the file, and gives back the entries with only their known fields. */
export async function openBackup(file: PickedFile, onProgress: (share: number) => void): Promise<BackupEntries> {
    if (file.size > MAX_BACKUP_MB * 2 ** 20) throw new BadBackup("tooLarge");
    const content = parse(await file.bytes());
    if (content?.format !== BACKUP_FORMAT) throw new BadBackup("foreign");
    if (content.version !== BACKUP_VERSION)
        throw new BadBackup(Number(content.version) > BACKUP_VERSION ? "newer" : "damaged", "version");

    const lists = checked(() => outline.validateSync(content));
    const step = inSteps(sum(COLLECTIONS.map((collection) => lists[collection].length)), onProgress);
    const entries = recordOf(COLLECTIONS, () => new Map<string, unknown>());
    for (const collection of COLLECTIONS) {
        const seen = entries[collection];
        await step(lists[collection], (part) => {
            for (const raw of part) {
                const place = `${collection}[${seen.size}]`;
                const entry: { id: string } = checked(
                    () => SCHEMAS[collection].validateSync(raw, { stripUnknown: true }),
                    place,
                );
                if (seen.has(entry.id)) throw new BadBackup("damaged", `${place}.id`);
                seen.set(entry.id, entry);
            }
        });
    }
    return recordOf(COLLECTIONS, (collection) => [...entries[collection].values()]) as BackupEntries;
}
