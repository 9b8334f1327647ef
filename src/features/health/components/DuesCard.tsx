import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/src/shared/atoms/Badge";
import { Card } from "@/src/shared/components/Card";
import { ListRow } from "@/src/shared/components/ListRow";
import { Rows } from "@/src/shared/components/Rows";
import { useFormat } from "@/src/shared/hooks/useFormat";
import { useNow } from "@/src/shared/hooks/useNow";
import { dayOf } from "@/src/utils/time";
import type { Due } from "../services/records";

interface DuesCardProps {
    dues: Due[];
}

export function DuesCard({ dues }: DuesCardProps): ReactNode {
    const { t } = useTranslation();
    const format = useFormat();
    const today = dayOf(useNow());
    if (dues.length === 0) return null;

    function badgeFor(nextDue: string): ReactNode {
        if (nextDue < today) return <Badge tone="danger" label={t("health.due.overdue")} />;
        return nextDue === today ? (
            <Badge tone="warning" label={t("health.due.today")} />
        ) : (
            <Badge label={t("health.due.upcoming")} />
        );
    }

    return (
        <Card icon="calendar-outline" title={t("health.due.title")}>
            <Rows>
                {dues.map(({ id, name, nextDue }) => (
                    <ListRow key={id} title={name} detail={format.day(nextDue)} trail={badgeFor(nextDue)} />
                ))}
            </Rows>
        </Card>
    );
}
