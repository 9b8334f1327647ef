import type { ReactNode } from "react";
import { create } from "zustand";
import type { Plan } from "@/src/services/BillingService";
import { Button } from "@/src/shared/atoms/Button";
import { Row } from "@/src/shared/atoms/Row";
import { Text } from "@/src/shared/atoms/Text";
import { Dialog } from "@/src/shared/components/Dialog";
import type { StoreChoice } from "./localBilling";

const useCheckout = create<{ plan?: Plan; answer?(choice: StoreChoice): void }>(() => ({}));

const SIMULATIONS: [StoreChoice, string][] = [
    ["slow", "Slow"],
    ["fail", "Fail"],
    ["renew", "Renew"],
    ["grace", "Grace"],
    ["expire", "Expire"],
];

export function askShopper(plan: Plan): Promise<StoreChoice> {
    return new Promise<StoreChoice>((answer) => useCheckout.setState({ plan, answer })).finally(() =>
        useCheckout.setState({}, true),
    );
}

/** Stands where the app store's payment sheet would. */
export function StoreOverlay(): ReactNode {
    const { plan, answer } = useCheckout();
    if (!plan || !answer) return null;

    return (
        <Dialog title="Local test store" onClose={() => answer("cancel")}>
            <Text tone="muted">{`The ${plan.id} plan, ${plan.price} ${plan.currency}. No money moves.`}</Text>
            <Button label="Confirm" onPress={() => answer("confirm")} />
            <Row wrap>
                {SIMULATIONS.map(([choice, label]) => (
                    <Button key={choice} look="outlined" label={label} onPress={() => answer(choice)} />
                ))}
            </Row>
            <Button look="text" label="Cancel" onPress={() => answer("cancel")} />
        </Dialog>
    );
}
