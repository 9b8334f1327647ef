import { HOUR, MINUTE, SECOND } from "@/src/utils/time";
import { MemoryStore } from "@/test/support/MemoryStore";
import { simulatedStage } from "@/test/sync/support/simulatedStage";
import { create, put, remove } from "../changes";
import { SpaceSync } from "../SpaceSync";

const meal = (note?) => ({ kind: "meal", at: 1000, createdByName: "Ben", note });

async function memberPhone() {
    const { server, clock, accounts, networkFor } = simulatedStage(2, 0);
    const network = networkFor(accounts[1], () => 0.5);
    const transport = (await network.connect()).backend.transport();
    const [storage, onConnectionDoubt] = [new MemoryStore(), jest.fn()];
    const open = () =>
        SpaceSync.open({ userId: accounts[1].id, spaceId: "home", storage, clock, transport, onConnectionDoubt });
    return { server, clock, network, transport, storage, onConnectionDoubt, open, sync: await open() };
}

test("undo drops an entry that was never sent, and tombstones one that may have been", async () => {
    const { server, clock, network, sync } = await memberPhone();
    await sync.write(() => [create("events", "unsent", meal())]);
    await sync.write(() => [remove("events", "unsent")]);
    network.set("deaf");
    sync.connect();
    await sync.write(() => [create("events", "sent", meal())]);
    await clock.wait(SECOND);
    await sync.write(() => [remove("events", "sent")]);
    network.set("up");
    await clock.wait(MINUTE);
    expect(server.rowsOf("events").map(({ doc }) => [doc.id, doc.deleted])).toEqual([["sent", true]]);
});

test("a refused entry stays visible, blocks nothing, and backs off to one try an hour", async () => {
    const { server, clock, transport, sync } = await memberPhone();
    await sync.write(() => [
        create("routineItems", "step", { time: "07:00", kind: "meal", label: "", order: 0 }),
        create("events", "behind", meal()),
    ]);
    sync.connect();
    await clock.wait(3 * HOUR);
    expect(server.rowsOf("events")).toHaveLength(1);
    expect(await sync.get("routineItems", "step")).toMatchObject({ syncState: "failed" });

    const tries = jest.spyOn(transport, "fetch");
    await clock.wait(5 * HOUR);
    expect(tries).toHaveBeenCalledTimes(5);
});

test("an offline edit that is older than the server's gives way to it", async () => {
    const { server, clock, sync } = await memberPhone();
    await sync.write(() => [put("events", "one", meal("older"))]);
    server.store(
        [
            {
                collection: "events",
                doc: { ...meal("newer"), id: "one", createdBy: "member1", updatedAt: clock.now() + 1, deleted: false },
            },
        ],
        0,
    );
    sync.connect([]);
    await clock.wait(MINUTE);
    expect(await sync.find("events")).toEqual([server.rowsOf("events")[0].doc]);
});

test("a document that surfaces behind the cursor while the phone is away is not missed", async () => {
    const { server, clock, sync, open } = await memberPhone();
    sync.connect();
    await sync.write(() => [create("events", "first", meal())]);
    await clock.wait(SECOND);
    await sync.close();
    server.store(
        [{ collection: "events", doc: { ...server.rowsOf("events")[0].doc, id: "late" } }],
        clock.now() - 4 * MINUTE,
    );

    const reopened = await open();
    reopened.connect();
    await clock.wait(SECOND);
    expect(await reopened.find("events")).toHaveLength(2);
});

test("after a restore its documents are read again once, not at every start, and no value passes 512 KB", async () => {
    const { clock, transport, storage, sync, open } = await memberPhone();
    const largest = () => Math.max(...[...storage.values.values()].map((value) => Buffer.byteLength(value)));
    await sync.write(() =>
        Array.from({ length: 400 }, (_, n) =>
            put("events", `e${n}`, meal((n % 100 < 50 ? "\u0001" : "犬").repeat(1000))),
        ),
    );
    expect(largest()).toBeLessThan(512_000);
    sync.connect();
    await clock.wait(10 * MINUTE);
    await sync.close();
    expect(largest()).toBeLessThan(512_000);

    const { listen } = transport;
    const reads = [];
    transport.listen = (collection, since, deliver) =>
        listen(
            collection,
            since,
            (delivery) => (collection === "events" && reads.push(delivery.docs.length), deliver(delivery)),
        );
    for (let start = 0; start < 3; start++) {
        const reopened = await open();
        reopened.connect();
        await clock.wait(SECOND);
        await reopened.close();
    }
    expect(reads).toEqual([400, 0, 0]);
});

test("a listener that does not repeat this phone's own write is suspected; one that does is not", async () => {
    const { clock, network, sync, onConnectionDoubt } = await memberPhone();
    sync.connect();
    await sync.write(() => [create("events", "heard", meal())]);
    await clock.wait(MINUTE);
    expect(onConnectionDoubt).not.toHaveBeenCalled();

    network.set("stalled");
    network.set("up");
    await sync.write(() => [create("events", "unheard", meal())]);
    await clock.wait(MINUTE);
    expect(onConnectionDoubt).toHaveBeenCalledTimes(1);
});

test("an unreadable outbox page is kept for recovery, and the other pages are still sent", async () => {
    const { server, clock, storage, sync, open } = await memberPhone();
    await sync.write(() => Array.from({ length: 120 }, (_, n) => put("events", `e${n}`, meal())));
    for (const key of storage.values.keys())
        if (/outbox\/(0|pages)$/.test(key)) storage.values.set(key, "[{half a page");
    (await open()).connect();
    await clock.wait(MINUTE);
    expect(server.rowsOf("events")).toHaveLength(70);
    expect([...storage.values].filter(([key]) => key.includes("unreadable"))).toEqual([
        [expect.any(String), "[{half a page"],
    ]);
});
