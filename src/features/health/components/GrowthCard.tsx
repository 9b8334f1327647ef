import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { readPuppy } from "@/src/features/puppy/services/profile";
import { Figure } from "@/src/shared/atoms/Figure";
import { Notice } from "@/src/shared/atoms/Notice";
import { Row } from "@/src/shared/atoms/Row";
import { Card } from "@/src/shared/components/Card";
import { useFormat } from "@/src/shared/hooks/useFormat";
import { useLive } from "@/src/shared/hooks/useLive";
import { weeklyGain, type Weighing } from "../services/growth";
import { GrowthChart } from "./GrowthChart";

interface GrowthCardProps {
    /** Newest first. */
    weighings: Weighing[];
}

export function GrowthCard({ weighings }: GrowthCardProps): ReactNode {
    const { t } = useTranslation();
    const format = useFormat();
    const puppy = useLive(readPuppy);
    const [latest] = weighings;
    const gain = weeklyGain(weighings);
    if (!latest) return null;

    return (
        <Card>
            <Row wrap>
                <Figure label={t("health.growth.latest")} value={format.weight(latest.kg)} />
                <Figure
                    label={t("health.growth.weekly")}
                    value={gain === undefined ? undefined : format.weightChange(gain)}
                />
            </Row>
            {weighings.length > 1 ? (
                <GrowthChart weighings={weighings} birthDate={puppy?.birthDate} />
            ) : (
                <Notice text={t("health.types.weight.emptyText")} />
            )}
        </Card>
    );
}
