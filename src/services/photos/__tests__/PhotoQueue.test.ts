import { randomBytes } from "node:crypto";
import { deleteEvent, editEvent, logEvent } from "@/src/features/journal/services/logging";
import { SpaceSession } from "@/src/services/session/SpaceSession";
import { MINUTE } from "@/src/utils/time";
import { memoryFiles } from "@/test/support/memoryFiles";
import { MemoryStore } from "@/test/support/MemoryStore";
import { simulatedStage } from "@/test/sync/support/simulatedStage";

async function phoneWithPhoto() {
    const { server, clock, accounts, networkFor } = simulatedStage(1, 0);
    const { backend } = await networkFor(accounts[0], () => 0.5).connect();
    const uploaded = new Map();
    const media = {
        put: jest.fn(async (key, uri) => void uploaded.set(key, uri)),
        remove: async (key) => void uploaded.delete(key),
    };
    const services = { backend, clock, media, randomBytes, storage: new MemoryStore(), files: memoryFiles() };
    const open = () => SpaceSession.open(services, server.members[0], () => {});
    const space = await open();
    const id = await logEvent(space, "note");
    await editEvent(space, id, {}, { uri: "first.jpg" });
    return { ...services, uploaded, open, space, id };
}

test("a photo waits for its event, counts as unsent, and is retried across signing out", async () => {
    const { clock, media, uploaded, open, space } = await phoneWithPhoto();
    await clock.wait(MINUTE);
    expect(media.put).not.toHaveBeenCalled();

    media.put.mockRejectedValueOnce(new Error("down")).mockRejectedValueOnce(new Error("down"));
    space.connect(true);
    await clock.wait(2000);
    expect(space.unsentCount).toBe(1);
    await space.closeAndClear();

    const reopened = await open();
    reopened.connect(true);
    await clock.wait(MINUTE);
    expect([[...uploaded.values()], reopened.unsentCount]).toEqual([["first.jpg"], 0]);
});

test("a replaced photo is removed, and the last one goes with its event", async () => {
    const { clock, files, uploaded, space, id } = await phoneWithPhoto();
    space.connect(true);
    await clock.wait(MINUTE);
    await editEvent(space, id, {}, { uri: "second.jpg" });
    await clock.wait(MINUTE);
    expect([...uploaded.values()]).toEqual(["second.jpg"]);
    await deleteEvent(space, id);
    await clock.wait(MINUTE);
    expect([uploaded.size, await files.photos.keys()]).toEqual([0, []]);
});

test("deleting a restored event leaves the other space's photo alone", async () => {
    const { clock, uploaded, space, id } = await phoneWithPhoto();
    uploaded.set("other_ana_1.jpg", "theirs.jpg");
    space.connect(true);
    await editEvent(space, id, { photoKey: "other_ana_1.jpg" });
    await deleteEvent(space, id);
    await clock.wait(MINUTE);
    expect([...uploaded.values()]).toEqual(["theirs.jpg"]);
});
