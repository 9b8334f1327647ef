import { addMonths } from "date-fns/addMonths";
import type { VerifiedPurchase } from "@/functions/src/ReceiptVerifier";
import type { PlanId, PlanStatus } from "@/src/model/family";

export const PLAN_MONTHS: Record<PlanId, number> = { monthly: 1, semiannual: 6, yearly: 12 };

const RECEIPT = /^local:([\w-]+):(monthly|semiannual|yearly):(trial|active|grace|expired):(\d{1,14})$/;

/** There is no store behind a local receipt, so it spells out the subscription itself. */
export function writeReceipt({ purchaseId, plan, status, expiresAt }: VerifiedPurchase): string {
    return ["local", purchaseId, plan, status, expiresAt].join(":");
}

/** The subscription as it stands now. Like a real one, it renews by itself unless it is in grace or has ended. */
export function readReceipt(receipt: string): VerifiedPurchase | undefined {
    const [, purchaseId, plan, status, expiresAt] = RECEIPT.exec(receipt) ?? [];
    if (!purchaseId) return undefined;
    const purchase = { purchaseId, plan: plan as PlanId, status: status as PlanStatus, expiresAt: Number(expiresAt) };
    while (purchase.expiresAt <= Date.now() && purchase.status !== "expired") {
        if (purchase.status === "grace") return { ...purchase, status: "expired" };
        purchase.status = "active";
        purchase.expiresAt = addMonths(purchase.expiresAt, PLAN_MONTHS[purchase.plan]).getTime();
    }
    return purchase;
}
