import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Entitlement, PlanId } from "@/src/model/family";
import type { Plan } from "@/src/services/BillingService";
import { useTask } from "@/src/shared/hooks/useTask";
import { useKeeper } from "@/src/shared/providers/session";
import { SECOND } from "@/src/utils/time";
import { buyPlan, restorePlan, resumePurchase } from "../services/purchases";

const SLOW_AFTER = 4 * SECOND;

export interface Checkout {
    plans: Plan[] | "loading" | "unreachable" | "cannotSell";
    busy: boolean;
    error?: string;
    /** Something to say that is no error: the purchase is slow, was cancelled, or has run out. */
    remark?: string;
    reloadPlans(): void;
    buy(plan: PlanId): void;
    restore(): void;
}

/** With `resume`, it first looks for a purchase that the server may not have seen yet. */
export function useCheckout(onActive: () => void, resume: boolean): Checkout {
    const { t } = useTranslation();
    const { services } = useKeeper();
    const task = useTask();
    const [plans, setPlans] = useState<Checkout["plans"]>(services.billing ? "loading" : "cannotSell");
    const [remark, setRemark] = useState<"slow" | "cancelled" | "ranOut">();

    function reloadPlans(): void {
        services.billing?.getPlans().then(setPlans, () => setPlans("unreachable"));
    }

    function attempt(request: () => Promise<Entitlement | undefined>, ifNothing?: "cancelled"): void {
        setRemark(undefined);
        const cancelSlow = services.clock.after(SLOW_AFTER, () => setRemark("slow"));
        void task.run(async () => {
            const entitlement = await request().finally(() => {
                cancelSlow();
                setRemark(undefined);
            });
            if (!entitlement) setRemark(ifNothing);
            else if (entitlement.status === "expired") setRemark("ranOut");
            else onActive();
        });
    }

    const handleOpen = useEffectEvent(() => {
        reloadPlans();
        if (resume) attempt(() => resumePurchase(services));
    });
    useEffect(() => services.clock.after(0, () => handleOpen()), [services]);

    return {
        plans,
        busy: task.busy,
        error: task.error,
        remark: remark && t(`plan.remarks.${remark}`),
        reloadPlans,
        buy: (plan) => attempt(() => buyPlan(services, plan), "cancelled"),
        restore: () => attempt(() => restorePlan(services)),
    };
}
