import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ChecklistRow } from "@/src/features/routine/services/checklist";
import { Badge } from "@/src/shared/atoms/Badge";
import { Card } from "@/src/shared/components/Card";
import { Rows } from "@/src/shared/components/Rows";
import { ChecklistItem } from "./ChecklistItem";

interface ChecklistCardProps {
    rows: ChecklistRow[];
}

export function ChecklistCard({ rows }: ChecklistCardProps): ReactNode {
    const { t } = useTranslation();
    if (rows.length === 0) return null;
    const progress = t("common.outOf", { part: rows.filter((row) => row.doneBy).length, whole: rows.length });

    return (
        <Card icon="time-outline" title={t("today.routine")} aside={<Badge label={progress} />}>
            <Rows>
                {rows.map((row) => (
                    <ChecklistItem key={row.item.id} {...row} />
                ))}
            </Rows>
        </Card>
    );
}
