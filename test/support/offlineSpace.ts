import { randomBytes } from "node:crypto";
import { newDoc } from "@/dev/seed/history";
import { createFormat } from "@/src/i18n/format";
import { COLLECTIONS } from "@/src/model/documents";
import { starterRoutine } from "@/src/model/starterRoutine";
import { systemClock } from "@/src/services/Clock";
import { SpaceSession } from "@/src/services/session/SpaceSession";
import { copyFolder } from "@/src/services/storage/keys";
import { LocalCopy } from "@/src/services/sync/LocalCopy";
import { chunk } from "@/src/utils/lists";
import { memoryFiles } from "./memoryFiles";
import { MemoryStore } from "./MemoryStore";

export const ANA = { id: "ana", displayName: "Ana", email: "ana@pupfolk.test" };
export const BEN = { id: "ben", displayName: "Ben" };
export const ANAS_MEMBERSHIP = {
    spaceId: "home",
    userId: ANA.id,
    displayName: ANA.displayName,
    role: "owner",
    active: true,
};

export function formatFor(habits = {}) {
    return createFormat({
        language: "en",
        locale: "en-GB",
        hour24: true,
        weightUnit: "kg",
        currency: "GBP",
        paper: "a4",
        decimalComma: false,
        ...habits,
    });
}

export function parcelOf(collection, fields, author = ANA) {
    const signed =
        collection === "events" || collection === "healthRecords" ? { createdByName: author.displayName } : {};
    return { collection, doc: newDoc(author, fields.at ?? 1000, { ...signed, ...fields }) };
}

export function starterParcels() {
    return [
        parcelOf("puppies", { name: "Mochi", sex: "female" }),
        ...starterRoutine("en").map((item) => parcelOf("routineItems", item)),
    ];
}

/** Fills a phone's storage as a finished first load would have. */
export async function storeAsSynced(storage, parcels, address = ANAS_MEMBERSHIP) {
    for (const collection of COLLECTIONS) {
        const copy = await LocalCopy.open(storage, `${copyFolder(address)}/${collection}`);
        const docs = parcels.flatMap((parcel) => (parcel.collection === collection ? parcel.doc : []));
        for (const page of chunk(docs, 500)) await copy.merge(page);
        await copy.merge([], () => ({ cursor: Date.now(), loaded: true }));
    }
    return storage;
}

/** Ana's space on a phone that never connects. */
export function openOffline(storage, services = {}) {
    const backend = { transport: () => undefined };
    return SpaceSession.open(
        { storage, backend, clock: systemClock, randomBytes, files: memoryFiles(), ...services },
        ANAS_MEMBERSHIP,
        () => {},
    );
}

export async function offlineSpace(parcels = starterParcels(), services = {}) {
    return openOffline(await storeAsSynced(new MemoryStore(), parcels), services);
}
