import { BACKUP_FORMAT, BACKUP_VERSION, type Backup, type BackupEntries } from "@/src/model/backup";
import { COLLECTIONS, type Collection, type Doc } from "@/src/model/documents";
import type { Instant } from "@/src/model/entities";
import { countingTicks } from "@/src/model/ticks";
import type { SpaceDetails } from "@/src/services/Backend";
import type { Services } from "@/src/services/Services";
import type { SpaceSession } from "@/src/services/session/SpaceSession";
import type { SpaceAddress } from "@/src/services/storage/keys";
import { Outbox } from "@/src/services/sync/Outbox";
import { chunk } from "@/src/utils/lists";
import { fileStem } from "@/src/utils/text";
import { dayOf } from "@/src/utils/time";

const ENTRIES_PER_PART = 1000;

function assemble(
    spaceId: string,
    details: SpaceDetails,
    entries: BackupEntries,
    scope: Backup["scope"],
    exportedAt: Instant,
): Backup {
    const members = new Map(
        details.members?.map(({ userId, displayName, role, active }) => [
            userId,
            { userId, displayName, role, active },
        ]),
    );
    // People who have left are listed too, so that every `createdBy` names a member.
    for (const { createdBy, createdByName } of [...entries.events, ...entries.healthRecords]) {
        if (!members.has(createdBy))
            members.set(createdBy, { userId: createdBy, displayName: createdByName, role: "member", active: false });
    }
    return {
        format: BACKUP_FORMAT,
        version: BACKUP_VERSION,
        scope,
        exportedAt,
        space: { id: spaceId, ...details.space },
        entitlement: details.entitlement,
        members: [...members.values()],
        photoKeys: [...entries.puppies, ...entries.events].flatMap(({ photoKey }) => photoKey ?? []),
        ...entries,
    };
}

/** The whole space, unsent entries included. It rejects rather than give part of the history. */
function readBackup(space: SpaceSession): Promise<Backup> {
    return space.readWhole(async (data) => {
        const [puppies, routineItems, events, allTicks, healthRecords] = await Promise.all([
            data.find("puppies"),
            data.find("routineItems"),
            data.find("events"),
            data.find("ticks"),
            data.find("healthRecords"),
        ]);
        const itemIds = new Set(routineItems.map(({ id }) => id));
        const ticks = countingTicks(allTicks, events).flatMap(({ tick }) =>
            itemIds.has(tick.routineItemId) ? tick : [],
        );
        return assemble(
            space.spaceId,
            space.state.getState(),
            { puppies, routineItems, events, ticks, healthRecords },
            "whole",
            space.now(),
        );
    });
}

/** What is left in the outbox of a space that has ended. */
export async function readUnsent({ storage, clock }: Services, address: SpaceAddress): Promise<Backup> {
    const outbox = await Outbox.open(storage, address);
    const live = <C extends Collection>(collection: C): Doc<C>[] =>
        [...outbox.of(collection).values()].filter((doc): doc is Doc & Doc<C> => !doc.deleted);
    const entries = {
        puppies: [],
        routineItems: [],
        events: live("events"),
        ticks: [],
        healthRecords: live("healthRecords"),
    };
    return assemble(address.spaceId, {}, entries, "unsent", clock.now());
}

function lineOf({ deleted, ...entry }: { id: string; deleted?: boolean }): string {
    return `\n    ${JSON.stringify(entry)}`;
}

/** The file as JSON with one entry to a line. */
function* partsOf(backup: Backup): Generator<string> {
    const { puppies, routineItems, events, ticks, healthRecords, ...head } = backup;
    yield JSON.stringify(head, null, 2).replace(/\n}$/, "");
    for (const collection of COLLECTIONS) {
        yield `,\n  "${collection}": [`;
        for (const [index, entries] of chunk<{ id: string }>(backup[collection], ENTRIES_PER_PART).entries()) {
            yield (index > 0 ? "," : "") + entries.map(lineOf).join(",");
        }
        yield "\n  ]";
    }
    yield "\n}\n";
}

export function saveBackup({ files }: Services, backup: Backup, puppyName: string | undefined): Promise<void> {
    const stem = fileStem(
        "Pupfolk",
        puppyName,
        backup.scope === "unsent" ? "unsent" : "backup",
        dayOf(backup.exportedAt),
    );
    return files.saveAndShare({ name: `${stem}.json`, type: "json", parts: partsOf(backup) });
}

export async function exportBackup(space: SpaceSession): Promise<void> {
    const backup = await readBackup(space);
    await saveBackup(space.services, backup, backup.puppies[0]?.name);
}
