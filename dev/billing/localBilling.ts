import { addMonths } from "date-fns/addMonths";
import { PLAN_IDS, type Entitlement, type PlanId } from "@/src/model/family";
import type { BillingService, Plan, StorePurchase } from "@/src/services/BillingService";
import { readJson, saveJson, type KeyValueStore } from "@/src/services/storage/KeyValueStore";
import { DAY, SECOND } from "@/src/utils/time";
import { PLAN_MONTHS, readReceipt, writeReceipt } from "./localReceipt";

export type StoreChoice = "confirm" | "slow" | "fail" | "cancel" | "renew" | "grace" | "expire";

const KEY = "pupfolk-dev/receipts";
const PRICES: Record<PlanId, number> = { monthly: 4.99, semiannual: 23.99, yearly: 35.99 };
const TRIAL_DAYS = 7;
const GRACE = 6 * DAY;
const SLOW = 8 * SECOND;

interface LocalBillingPorts {
    storage: KeyValueStore;
    /** Each app account shops with a store account of its own, so that one device can try many sign-ups. */
    shopper(): Promise<string>;
    ask(plan: Plan): Promise<StoreChoice>;
}

function termsAfter(choice: StoreChoice, plan: Plan, held?: Entitlement): Omit<Entitlement, "plan"> {
    const now = Date.now();
    if (choice === "expire") return { status: "expired", expiresAt: now };
    if (choice === "grace") return { status: "grace", expiresAt: now + GRACE };
    if (choice !== "renew" && !held) return { status: "trial", expiresAt: now + plan.trialDays * DAY };
    if (choice !== "renew" && held?.status === "trial") return { status: "trial", expiresAt: held.expiresAt };
    return { status: "active", expiresAt: addMonths(now, plan.months).getTime() };
}

export function localBilling({ storage, shopper, ask }: LocalBillingPorts): BillingService {
    const receipts = async (): Promise<Record<string, string>> => (await readJson(storage, KEY)) ?? {};

    function toPurchase(receipt = ""): StorePurchase | undefined {
        const purchase = readReceipt(receipt);
        return purchase && { receipt, plan: purchase.plan, status: purchase.status, expiresAt: purchase.expiresAt };
    }

    function planFor(id: PlanId, held?: StorePurchase): Plan {
        return { id, months: PLAN_MONTHS[id], price: PRICES[id], currency: "USD", trialDays: held ? 0 : TRIAL_DAYS };
    }

    async function getEntitlement(): Promise<StorePurchase | undefined> {
        return toPurchase((await receipts())[await shopper()]);
    }

    return {
        getEntitlement,

        async getPlans() {
            const held = await getEntitlement();
            return PLAN_IDS.map((id) => planFor(id, held));
        },

        async purchase(id) {
            const held = await getEntitlement();
            const plan = planFor(id, held);
            const choice = await ask(plan);
            if (choice === "cancel") return undefined;
            if (choice === "fail") throw new Error("The local store declined the payment");
            if (choice === "slow") await new Promise((resolve) => setTimeout(resolve, SLOW));

            const purchaseId = await shopper();
            const receipt = writeReceipt({ purchaseId, plan: id, ...termsAfter(choice, plan, held) });
            await saveJson(storage, KEY, { ...(await receipts()), [purchaseId]: receipt });
            return toPurchase(receipt);
        },

        // As on a shared phone, this can turn up someone else's purchase.
        restore: async () => (await getEntitlement()) ?? toPurchase(Object.values(await receipts()).at(-1)),
    };
}
