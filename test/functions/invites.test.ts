import { adminDb } from "@/dev/seed/admin";
import { plantAccount, plantMember } from "@/dev/seed/plant";
import { DAY } from "@/src/utils/time";
import { plantFamily } from "../support/family";
import { call, stored } from "./support";

const redeem = (account, code) => call(account, "redeemInvite", { code, displayName: account.displayName });
const forgetGuesses = () => adminDb.recursiveDelete(adminDb.collection("attempts"));

beforeEach(forgetGuesses);
afterAll(forgetGuesses);

test("a code lasts seven days, a repeated call makes no second one, and revoking ends it", async () => {
    const { owner, spaceId } = await plantFamily();
    const { code } = await call(owner, "createInvite", { spaceId });
    expect(code).toMatch(/^[A-Z2-9]{6}$/);
    expect(((await stored(`invites/${code}`)).expiresAt.toMillis() - Date.now()) / DAY).toBeCloseTo(7);
    expect(await call(owner, "createInvite", { spaceId })).toEqual({ code });
    await call(owner, "revokeInvite", { code });
    expect(await redeem(await plantAccount("Sam"), code)).toBe("revoked");
});

test("an ended plan, or ten open codes, stop new ones", async () => {
    const { owner, spaceId, addInvite, setPlan } = await plantFamily();
    for (let n = 0; n < 10; n++) await addInvite();
    expect(await call(owner, "createInvite", { spaceId })).toBe("too-many-invites");
    await setPlan("expired");
    expect(await call(owner, "createInvite", { spaceId })).toBe("plan-ended");
});

test("joining twice uses one place, and the owner stays the owner", async () => {
    const { owner, spaceId, addInvite } = await plantFamily();
    const [sam, code] = [await plantAccount("Sam"), await addInvite({ usedCount: 9 })];
    for (const account of [sam, sam, owner]) expect(await redeem(account, code.toLowerCase())).toEqual({ spaceId });
    expect(await stored(`invites/${code}`)).toMatchObject({ usedCount: 10 });
    expect(await stored(`spaces/${spaceId}/members/${owner.id}`)).toMatchObject({ role: "owner" });
    expect(await redeem(await plantAccount("Ola"), code)).toBe("used-up");
});

test("13 redemptions at once stop at 11 members", async () => {
    const { spaceId, addInvite } = await plantFamily();
    const codes = [await addInvite(), await addInvite()];
    const people = await Promise.all(Array.from({ length: 13 }, (_, n) => plantAccount(`Person ${n}`)));
    const answers = await Promise.all(people.map((person, n) => redeem(person, codes[n % 2])));

    expect(answers.filter((answer) => !answer.spaceId)).toEqual(Array(4).fill("family-full"));
    expect((await adminDb.collection(`spaces/${spaceId}/members`).get()).size).toBe(11);
});

test("a person helps in 20 spaces at most, besides their own", async () => {
    const [{ owner: walker }, twentieth, another] = [await plantFamily(), await plantFamily(), await plantFamily()];
    for (let n = 0; n < 19; n++) await plantMember(crypto.randomUUID(), walker);
    expect(await redeem(walker, await twentieth.addInvite())).toEqual({ spaceId: twentieth.spaceId });
    expect(await redeem(walker, await another.addInvite())).toBe("too-many-spaces");
});

test("wrong guesses are throttled for the account, and then for the address", async () => {
    const { spaceId, addInvite } = await plantFamily();
    const code = await addInvite();
    for (let accounts = 0; accounts < 5; accounts++) {
        const guesser = await plantAccount("Guesser");
        for (let guess = 0; guess < 10; guess++) expect(await redeem(guesser, "222222")).toBe("invalid");
        expect(await redeem(guesser, code)).toBe("too-many-attempts");
    }
    const sam = await plantAccount("Sam");
    expect(await redeem(sam, code)).toBe("too-many-attempts");

    for (const counter of await adminDb.collection("attempts").listDocuments())
        await counter.update({ expiresAt: new Date(0) });
    expect(await redeem(sam, code)).toEqual({ spaceId });
});

test("removing a member revokes the live codes; leaving does not", async () => {
    const { owner, member, spaceId, addInvite } = await plantFamily();
    const code = await addInvite();
    await call(member, "leaveSpace", { spaceId });
    expect(await stored(`spaces/${spaceId}/members/${member.id}`)).toMatchObject({ active: false });
    expect(await redeem(member, code)).toEqual({ spaceId });
    await call(owner, "removeMember", { spaceId, userId: member.id });
    expect(await redeem(member, code)).toBe("revoked");
});
