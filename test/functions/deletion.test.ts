import { adminDb } from "@/dev/seed/admin";
import { plantMember } from "@/dev/seed/plant";
import { deleteAccount, deleteSpace } from "@/functions/src/deletion";
import { HOUR } from "@/src/utils/time";
import { plantFamily } from "../support/family";
import { NEW_SPACE, call, stored } from "./support";

test("an interrupted deletion has ended the members' access, and finishes when repeated", async () => {
    const { owner, member, spaceId, add, addInvite, live } = await plantFamily();
    await add("events", [{ kind: "meal", at: 1000 }]);
    const code = await addInvite();

    const failing = Object.assign(Object.create(adminDb), {
        recursiveDelete: () => Promise.reject(new Error("Interrupted")),
    });
    await expect(deleteSpace({ db: failing, uid: owner.id, signedInAt: Date.now() }, { spaceId })).rejects.toThrow(
        "Interrupted",
    );
    for (const path of [`spaces/${spaceId}/members/${member.id}`, `invites/${code}`, `entitlements/${spaceId}`])
        expect(await stored(path)).toBeUndefined();
    expect(await live("events")).toHaveLength(1);

    expect([await call(owner, "deleteSpace", { spaceId }), await call(owner, "deleteSpace", { spaceId })]).toEqual([
        null,
        null,
    ]);
    expect(await stored(`spaces/${spaceId}`)).toBeUndefined();
    expect(await adminDb.doc(`spaces/${spaceId}`).listCollections()).toEqual([]);
    expect(await call(owner, "createSpace", NEW_SPACE)).toEqual({ spaceId: expect.not.stringMatching(spaceId) });
});

test.each([deleteSpace, deleteAccount])("%p needs a password given in the last minutes", async (handler) => {
    const { owner, spaceId } = await plantFamily();
    await expect(handler({ db: adminDb, uid: owner.id, signedInAt: Date.now() - HOUR }, { spaceId })).rejects.toThrow(
        "password-needed",
    );
    expect(await stored(`entitlements/${spaceId}`)).toBeDefined();
});

test("deleting an account takes its own space along, and leaves its entries elsewhere", async () => {
    const [own, helped] = [await plantFamily(), await plantFamily()];
    await plantMember(helped.spaceId, own.owner);
    await helped.add("events", [{ kind: "walk", at: 1000 }], own.owner);
    await call(own.owner, "deleteAccount", {});

    const { id } = own.owner;
    for (const path of [
        `spaces/${own.spaceId}`,
        `users/${id}`,
        `subscribers/${id}`,
        `spaces/${helped.spaceId}/members/${id}`,
    ])
        expect(await stored(path)).toBeUndefined();
    expect(await helped.live("events")).toMatchObject([{ createdBy: id, createdByName: "Ana" }]);
});
