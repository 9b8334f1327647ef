import { plantAccount } from "@/dev/seed/plant";
import { callableInputs } from "@/src/model/callables";
import { plantFamily } from "../support/family";
import { NEW_SPACE, call } from "./support";

test.each(Object.keys(callableInputs))("%s refuses the signed out, and input that is no object", async (name) => {
    expect(await call(undefined, name, {})).toBe("signed-out");
    expect(await call(await plantAccount("Ola"), name, "nonsense")).toBe("malformed");
});

test.each([
    ["verifyPurchase", { receipt: 5 }],
    ["refreshEntitlement", {}],
    ["createSpace", { ...NEW_SPACE, puppy: { name: " ", sex: "male" } }],
    ["createSpace", { ...NEW_SPACE, puppy: { name: "Olive", sex: "male", birthDate: "2026-02-30" } }],
    ["createInvite", { spaceId: "a/members/b" }],
    ["revokeInvite", { code: "../x" }],
    ["redeemInvite", { code: "ABCDEF", displayName: "x".repeat(41) }],
    ["removeMember", { spaceId: "a" }],
    ["leaveSpace", { spaceId: ["a"] }],
    ["deleteSpace", { spaceId: "" }],
])("%s refuses %j", async (name, input) => {
    expect(await call(await plantAccount("Ola"), name, input)).toBe("malformed");
});

test.each([
    ["createInvite", { member: "not-owner", stranger: "not-member" }],
    ["revokeInvite", { member: "not-owner", stranger: "not-owner" }],
    ["removeMember", { owner: "owner-must-stay", member: "not-owner", stranger: "not-member" }],
    ["deleteSpace", { member: "not-owner", stranger: "not-member" }],
    ["leaveSpace", { owner: "owner-must-stay", stranger: "not-member" }],
    ["refreshEntitlement", { stranger: "not-member" }],
    ["createSpace", { member: "no-purchase", stranger: "no-purchase" }],
])("%s refuses the wrong role", async (name, reasons) => {
    const family = { ...(await plantFamily()), stranger: await plantAccount("Ola") };
    const input = { ...NEW_SPACE, spaceId: family.spaceId, userId: family.owner.id, code: await family.addInvite() };
    for (const [role, reason] of Object.entries(reasons))
        expect([role, await call(family[role], name, input)]).toEqual([role, reason]);
});
