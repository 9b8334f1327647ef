import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Entry } from "@/src/model/documents";
import { Badge } from "./Badge";

interface SyncBadgeProps {
    state: Entry["syncState"];
}

export function SyncBadge({ state }: SyncBadgeProps): ReactNode {
    const { t } = useTranslation();
    return state && <Badge label={t("common.notSynced")} tone={state === "failed" ? "danger" : "warning"} />;
}
