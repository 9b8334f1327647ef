import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { PlanStatus } from "@/src/model/family";
import { Badge, type Emphasis } from "@/src/shared/atoms/Badge";
import { Caption } from "@/src/shared/atoms/Caption";
import { IconTile } from "@/src/shared/atoms/IconTile";
import { Loading } from "@/src/shared/atoms/Loading";
import { Card } from "@/src/shared/components/Card";
import { ListRow } from "@/src/shared/components/ListRow";
import { Rows } from "@/src/shared/components/Rows";
import { Screen } from "@/src/shared/components/Screen";
import { useFormat } from "@/src/shared/hooks/useFormat";
import { goBack } from "@/src/shared/navigation";
import { usePlanEnded, useSpaceState } from "@/src/shared/providers/session";
import { showToast } from "@/src/shared/store/toast";
import { dayOf } from "@/src/utils/time";
import { PlanChooser } from "../components/PlanChooser";
import { useCheckout } from "../hooks/useCheckout";

const TONES: Record<PlanStatus, Emphasis> = { trial: "accent", active: "accent", grace: "warning", expired: "danger" };

export default function SubscriptionScreen(): ReactNode {
    const { t } = useTranslation();
    const format = useFormat();
    const entitlement = useSpaceState((state) => state.entitlement);
    const planEnded = usePlanEnded();
    const checkout = useCheckout(() => showToast({ message: t("plan.upToDate") }), planEnded);

    return (
        <Screen title={t("plan.title")} onBack={goBack}>
            {entitlement ? (
                <>
                    <Card>
                        <Rows>
                            <ListRow
                                lead={<IconTile icon="card-outline" />}
                                title={t(`plan.names.${entitlement.plan}`)}
                                badge={
                                    <Badge
                                        label={t(`plan.statuses.${entitlement.status}`)}
                                        tone={TONES[entitlement.status]}
                                    />
                                }
                                detail={t(`plan.dates.${entitlement.status}`, {
                                    date: format.day(dayOf(entitlement.expiresAt)),
                                })}
                            />
                        </Rows>
                    </Card>
                    <Caption>{t("plan.plans")}</Caption>
                    <PlanChooser
                        checkout={checkout}
                        current={{ plan: entitlement.plan, buyLabel: t(planEnded ? "plan.renew" : "plan.change") }}
                    />
                </>
            ) : (
                <Loading />
            )}
        </Screen>
    );
}
