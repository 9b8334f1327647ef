import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { PlanId } from "@/src/model/family";
import { Button } from "@/src/shared/atoms/Button";
import { Loading } from "@/src/shared/atoms/Loading";
import { Notice } from "@/src/shared/atoms/Notice";
import { Text } from "@/src/shared/atoms/Text";
import { useFormat } from "@/src/shared/hooks/useFormat";
import { SPACE } from "@/src/shared/theme/tokens";
import type { Checkout } from "../hooks/useCheckout";
import { PlanOption } from "./PlanOption";

interface PlanChooserProps {
    checkout: Checkout;
    /** For someone who has a plan already, and so no trial. */
    current?: { plan: PlanId; buyLabel: string };
}

export function PlanChooser({ checkout, current }: PlanChooserProps): ReactNode {
    const { t } = useTranslation();
    const format = useFormat();
    const [chosenId, setChosenId] = useState<PlanId>(current?.plan ?? "yearly");
    const { plans } = checkout;

    if (plans === "loading") return <Loading />;
    if (plans === "cannotSell") return <Notice tone="warning" text={t("plan.cannotSell")} />;
    if (plans === "unreachable" || !plans[0]) {
        return (
            <>
                <Notice tone="danger" text={t("plan.unreachable")} />
                <Button look="outlined" label={t("common.tryAgain")} onPress={checkout.reloadPlans} />
            </>
        );
    }

    const chosen = plans.find(({ id }) => id === chosenId) ?? plans[0];
    const days = current ? 0 : chosen.trialDays;
    const price = t(`plan.prices.${chosen.id}`, { price: format.money(chosen.price, chosen.currency) });
    const dearestMonth = Math.max(...plans.map((plan) => plan.price / plan.months));

    return (
        <>
            <View role="radiogroup" aria-label={t("plan.plans")} style={styles.plans}>
                {plans.map((plan) => (
                    <PlanOption
                        key={plan.id}
                        plan={plan}
                        dearestMonth={dearestMonth}
                        checked={plan === chosen}
                        onPress={() => setChosenId(plan.id)}
                    />
                ))}
            </View>
            <Notice text={checkout.remark} />
            <Notice tone="danger" text={checkout.error} />
            <Button
                label={current?.buyLabel ?? (days > 0 ? t("plan.startTrial", { days }) : t("plan.subscribe"))}
                busy={checkout.busy}
                onPress={() => checkout.buy(chosen.id)}
            />
            <Text type="fine" tone="muted" centered>
                {days > 0 ? t("plan.trialTerms", { days, price }) : t("plan.terms", { price })}
            </Text>
            <Button look="outlined" label={t("plan.restore")} disabled={checkout.busy} onPress={checkout.restore} />
        </>
    );
}

const styles = StyleSheet.create({ plans: { gap: SPACE.sm } });
