import type { Entitlement } from "@/src/model/family";

export interface VerifiedPurchase extends Entitlement {
    /** The same for every receipt of one subscription, through renewals and changes of plan. */
    purchaseId: string;
}

export interface ReceiptVerifier {
    /**
     * The subscription's state now, however old the receipt. Undefined for a receipt that the store does not know.
     * Rejects when the store cannot be asked, which must never end a plan.
     */
    verify(receipt: string): Promise<VerifiedPurchase | undefined>;
}
