import type { ReceiptVerifier } from "@/functions/src/ReceiptVerifier";
import type { BillingService } from "@/src/services/BillingService";

/** `shopper` makes a new account of the same store that confirms each purchase. */
export function describeReceiptVerifier(name: string, verifier: ReceiptVerifier, shopper: () => BillingService) {
    const buy = async (billing, plan) => verifier.verify((await billing.purchase(plan)).receipt);

    describe(`ReceiptVerifier: ${name}`, () => {
        test("says of a receipt what the store said", async () => {
            const { receipt, ...terms } = await shopper().purchase("monthly");
            expect(await verifier.verify(receipt)).toMatchObject(terms);
        });

        test("keeps one id through a change of plan, and gives another shopper another", async () => {
            const billing = shopper();
            const { purchaseId } = await buy(billing, "monthly");
            expect(await buy(billing, "yearly")).toMatchObject({ purchaseId, plan: "yearly" });
            expect(await buy(shopper(), "monthly")).not.toMatchObject({ purchaseId });
        });

        test("refuses what is no receipt", async () => {
            expect(await verifier.verify("not a receipt")).toBeUndefined();
        });
    });
}
