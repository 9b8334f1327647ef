import { Failure } from "@/src/model/Failure";
import type { Entitlement, PlanId } from "@/src/model/family";
import type { StorePurchase } from "@/src/services/BillingService";
import type { Services } from "@/src/services/Services";

function storeFailed(error: unknown): never {
    throw new Failure("purchase-failed", error);
}

function verify({ backend }: Services, { receipt }: StorePurchase): Promise<Entitlement> {
    return backend.call("verifyPurchase", { receipt });
}

/** Undefined when the person cancels. */
export async function buyPlan(services: Services, plan: PlanId): Promise<Entitlement | undefined> {
    const purchase = await services.billing?.purchase(plan).catch(storeFailed);
    return (
        purchase &&
        verify(services, purchase).catch((error: Failure) => {
            // The store has the money by now, so a plain "you're offline" would invite paying again.
            throw error.reason === "offline" ? new Failure("purchase-unconfirmed", error) : error;
        })
    );
}

export async function restorePlan(services: Services): Promise<Entitlement> {
    const purchase = await services.billing?.restore().catch(storeFailed);
    if (!purchase) throw new Failure("nothing-to-restore");
    return verify(services, purchase);
}

/** Picks up a purchase that was paid for before the app was closed. */
export async function resumePurchase(services: Services): Promise<Entitlement | undefined> {
    const purchase = await services.billing?.getEntitlement().catch(storeFailed);
    return purchase && purchase.status !== "expired" ? verify(services, purchase) : undefined;
}
