import { isDeepStrictEqual } from "node:util";
import { COLLECTIONS } from "@/src/model/documents";
import { Outbox } from "@/src/services/sync/Outbox";
import { MemoryStore } from "../../support/MemoryStore";
import type { Device } from "./Device";

const plain = (value) => value && JSON.parse(JSON.stringify(value));
const holds = (doc, fields) => isDeepStrictEqual(plain({ ...doc, ...fields }), plain(doc));

function promise(name: string, kept: unknown, evidence: unknown) {
    if (!kept) throw new Error(`Broken: ${name}\n${JSON.stringify(evidence)?.slice(0, 1500)}`);
}

async function checkView(device: Device, server: Map<string, object>, mayHold: boolean) {
    const { data } = device.space ?? {};
    promise("a member keeps their space", data, device.account);
    const shown = new Map();
    for (const collection of COLLECTIONS) {
        for (const doc of await data.find(collection)) {
            promise("nothing is doubled", !shown.has(`${collection}/${doc.id}`), doc);
            shown.set(`${collection}/${doc.id}`, doc);
        }
    }
    promise("the first load finishes", data.isLoaded(), data.status.getState());

    for (const path of new Set([...shown.keys(), ...server.keys()])) {
        const [here, there] = [shown.get(path), server.get(path)];
        if (data.isUnsent(...path.split("/"))) {
            promise("everything is sent while the plan runs", mayHold, { path, here, there });
            promise("what is held is shown as not synced", !here || here.syncState, here);
        } else {
            promise(
                "every device equals the server",
                isDeepStrictEqual(plain(here), there?.deleted ? undefined : plain(there)),
                { path, here, there },
            );
        }
    }
}

async function checkWrites(device: Device, spaceId: string, server: Map<string, object>, allWrites) {
    const outbox = await Outbox.open(new MemoryStore(device.disk), { userId: device.account.id, spaceId });
    for (const write of device.writes.filter(({ confirmed }) => confirmed)) {
        const { collection, id, fields, confirmed } = write;
        const rivals = allWrites.filter((other) => other.id === id && other !== write);
        const [there, queued] = [server.get(`${collection}/${id}`), outbox.of(collection).get(id)];

        if (!fields) {
            // A tick that this phone has not seen is left alone: without its event it does not count.
            const isUnseenTick = collection === "ticks" && confirmed.vanished;
            promise("nothing undone returns", !there || there.deleted || queued?.deleted || isUnseenTick, {
                write,
                there,
            });
            continue;
        }
        const isAccountedFor = (doc) =>
            doc &&
            (holds(doc, fields) ||
                (doc.updatedAt >= confirmed.updatedAt &&
                    rivals.some((rival) => rival.fields && holds(doc, rival.fields))));
        const wasDeleted = rivals.some((rival) => !rival.fields) && (!there || there.deleted || queued?.deleted);
        promise(
            "every confirmed write is there, replaced by a later one, or still queued",
            isAccountedFor(there) || isAccountedFor(queued) || wasDeleted,
            { write, there },
        );

        const isOutdated = (earlier) =>
            earlier.id === id && earlier.confirmed?.updatedAt >= confirmed.updatedAt && !confirmed.deleted;
        const earlier = device.writes.slice(0, device.writes.indexOf(write));
        promise(
            "an edit is later than what its own phone wrote before",
            collection === "ticks" || !earlier.some(isOutdated),
            write,
        );
    }
}

export async function checkPromises(stage, devices: Device[], { mayHold }) {
    const server = await stage.documents();
    const allWrites = devices.flatMap(({ writes }) => writes);
    for (const { crash } of allWrites) if (crash) throw crash;

    for (const [path, doc] of server)
        promise("nothing is doubled", stage.planted.has(path) || allWrites.some(({ id }) => id === doc.id), doc);
    for (const device of devices) {
        await checkWrites(device, stage.spaceId, server, allWrites);
        if (stage.removed.has(device.account)) {
            const kept = [...device.disk.keys()].filter((key) => key.includes("/copy/"));
            promise("a removed member's phone is cleared", device.session && !device.space && kept.length === 0, kept);
        } else {
            await checkView(device, server, mayHold);
        }
    }
}
