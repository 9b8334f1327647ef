import * as production from "@/functions/src/index";
import { writeReceipt } from "@/dev/billing/localReceipt";
import { callableInputs } from "@/src/model/callables";

test("the production entry exports every callable", () => {
    expect(Object.keys(production).sort()).toEqual(Object.keys(callableInputs).sort());
});

test("the production functions refuse the local billing's receipts", async () => {
    const receipt = writeReceipt({ purchaseId: "one", plan: "yearly", status: "active", expiresAt: 4e12 });
    const request = { data: { receipt }, auth: { uid: "ana", token: {} }, rawRequest: new Map() };
    await expect(production.verifyPurchase.run(request)).rejects.toMatchObject({
        details: { reason: "receipt-refused" },
    });
});
