import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LIMITS } from "@/src/model/limits";
import { Button } from "@/src/shared/atoms/Button";
import { Row } from "@/src/shared/atoms/Row";
import { Text } from "@/src/shared/atoms/Text";
import { Pip } from "@/src/shared/companion/Pip";
import { Screen } from "@/src/shared/components/Screen";
import { abandonErrand } from "@/src/shared/navigation";
import { PlanChooser } from "../components/PlanChooser";
import { useCheckout } from "../hooks/useCheckout";

export default function PaywallScreen(): ReactNode {
    const { t } = useTranslation();
    const checkout = useCheckout(() => router.replace("/create-space"), true);

    return (
        <Screen title={t("plan.paywallTitle")} onBack={abandonErrand}>
            <Row gap="md">
                <Pip mood="pleased" size={96} />
                <Text fill>{t("plan.pitch", { helpers: LIMITS.members - 1 })}</Text>
            </Row>
            <PlanChooser checkout={checkout} />
            <Button look="text" label={t("plan.joinInstead")} onPress={() => router.replace("/join")} />
        </Screen>
    );
}
