import { adminDb } from "@/dev/seed/admin";
import { plantAccount } from "@/dev/seed/plant";
import { DAY } from "@/src/utils/time";
import { plantFamily } from "../support/family";
import { NEW_SPACE, call, receiptFor, stored } from "./support";

test("a purchase and repeated calls make one whole space", async () => {
    const ana = await plantAccount("Ana");
    await call(ana, "verifyPurchase", receiptFor());
    const answers = await Promise.all([1, 2, 3].map(() => call(ana, "createSpace", NEW_SPACE)));

    const { docs } = await adminDb.collection("spaces").where("ownerId", "==", ana.id).get();
    expect(docs).toHaveLength(1);
    const [space] = docs;
    expect(answers).toEqual(Array(3).fill({ spaceId: space.id }));
    expect(await stored(`spaces/${space.id}/members/${ana.id}`)).toMatchObject({ role: "owner", active: true });
    expect(await stored(`entitlements/${space.id}`)).toMatchObject({ status: "trial", plan: "monthly" });
    expect(await stored(`spaces/${space.id}/puppies/${space.get("puppyId")}`)).toMatchObject({
        name: "Olive",
        createdBy: ana.id,
    });
    const routine = await space.ref.collection("routineItems").orderBy("order").get();
    expect(routine.docs.map((item) => `${item.get("time")} ${item.get("kind")}`).join(", ")).toBe(
        "07:00 potty, 07:15 meal, 08:00 nap, 10:00 walk, 12:00 meal, 12:15 potty, 14:00 train, 15:00 nap, 17:30 meal, 18:00 walk, 21:30 potty",
    );
});

test("an unknown receipt and an ended one make no space", async () => {
    const ana = await plantAccount("Ana");
    expect(await call(ana, "verifyPurchase", { receipt: "made up" })).toBe("receipt-refused");
    await call(ana, "verifyPurchase", receiptFor({ status: "expired" }));
    expect(await call(ana, "createSpace", NEW_SPACE)).toBe("no-purchase");
});

test("one subscription serves one account, until that is deleted", async () => {
    const [ana, ola] = [await plantAccount("Ana"), await plantAccount("Ola")];
    const purchaseId = crypto.randomUUID();
    await call(ana, "verifyPurchase", receiptFor({ purchaseId }));
    expect(await call(ola, "verifyPurchase", receiptFor({ purchaseId, status: "active" }))).toBe("receipt-in-use");
    await call(ana, "deleteAccount", {});
    expect(await call(ola, "verifyPurchase", receiptFor({ purchaseId, status: "active" }))).toMatchObject({
        status: "active",
    });
});

test("a change of plan reaches the space, and an old ended subscription does not displace it", async () => {
    const { owner, spaceId } = await plantFamily();
    await call(owner, "verifyPurchase", receiptFor({ purchaseId: owner.id, plan: "semiannual", status: "active" }));
    await call(owner, "verifyPurchase", receiptFor({ status: "expired" }));
    expect(await stored(`entitlements/${spaceId}`)).toMatchObject({ plan: "semiannual", status: "active" });
});

test("a member's call spells out the end of the grace, and later brings the renewal", async () => {
    const { member, spaceId, setPlan, setStorePlan } = await plantFamily();
    await setPlan("grace", Date.now() - DAY);
    await call(member, "refreshEntitlement", { spaceId });
    expect(await stored(`entitlements/${spaceId}`)).toMatchObject({ status: "expired" });
    await setStorePlan("active");
    await call(member, "refreshEntitlement", { spaceId });
    expect(await stored(`entitlements/${spaceId}`)).toMatchObject({ status: "active" });
});
