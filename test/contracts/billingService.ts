import type { BillingService } from "@/src/services/BillingService";

/** `shopper` makes a store account that has never subscribed, and that answers the payment sheet like this. */
export function describeBillingService(
    name: string,
    shopper: (answer: "confirm" | "cancel" | "fail") => BillingService,
) {
    describe(`BillingService: ${name}`, () => {
        test("offers a newcomer three plans with a 7-day trial, and nothing to restore", async () => {
            const billing = shopper("confirm");
            expect((await billing.getPlans()).map(({ id, months, trialDays }) => [id, months, trialDays])).toEqual([
                ["monthly", 1, 7],
                ["semiannual", 6, 7],
                ["yearly", 12, 7],
            ]);
            expect(await billing.restore()).toBeUndefined();
        });

        test("remembers a purchase, and offers no second trial", async () => {
            const billing = shopper("confirm");
            const purchase = await billing.purchase("yearly");
            expect(purchase).toMatchObject({ plan: "yearly", status: "trial", receipt: expect.any(String) });
            expect([await billing.getEntitlement(), await billing.restore()]).toEqual([purchase, purchase]);
            expect((await billing.getPlans()).map(({ trialDays }) => trialDays)).toEqual([0, 0, 0]);
        });

        test("tells a cancelled purchase from a failed one, and keeps neither", async () => {
            const [cancelling, failing] = [shopper("cancel"), shopper("fail")];
            expect(await cancelling.purchase("monthly")).toBeUndefined();
            await expect(failing.purchase("monthly")).rejects.toThrow();
            expect([await cancelling.getEntitlement(), await failing.getEntitlement()]).toEqual([undefined, undefined]);
        });
    });
}
