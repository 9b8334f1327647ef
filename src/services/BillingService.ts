import type { Entitlement, PlanId } from "@/src/model/family";

export interface Plan {
    id: PlanId;
    months: number;
    /** For the whole period, in `currency`. */
    price: number;
    currency: string;
    /** 0 for someone who has subscribed before. */
    trialDays: number;
}

/** What the store says. It unlocks nothing until the server has checked the receipt. */
export interface StorePurchase extends Entitlement {
    receipt: string;
}

/** The app store's billing. Each method rejects when the store fails. */
export interface BillingService {
    getPlans(): Promise<Plan[]>;
    /** Buys, renews or changes the plan. Undefined when the person cancels. It may take minutes. */
    purchase(plan: PlanId): Promise<StorePurchase | undefined>;
    /** Asks the store for a past purchase; it may ask the person to sign in. */
    restore(): Promise<StorePurchase | undefined>;
    /** The purchase that this device already knows of, without asking the person anything. */
    getEntitlement(): Promise<StorePurchase | undefined>;
}
