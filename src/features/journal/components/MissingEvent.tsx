import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Loading } from "@/src/shared/atoms/Loading";
import { EmptyState } from "@/src/shared/components/EmptyState";
import { Screen } from "@/src/shared/components/Screen";
import { useIsLoading } from "@/src/shared/hooks/useIsLoading";
import { goBack } from "@/src/shared/navigation";

interface MissingEventProps {
    /** The event has been looked for, and is not there. */
    isGone: boolean;
}

export function MissingEvent({ isGone }: MissingEventProps): ReactNode {
    const { t } = useTranslation();
    const isLoading = useIsLoading("events");
    return (
        <Screen title={t("event.title")} onBack={goBack}>
            {isGone && !isLoading ? <EmptyState title={t("event.gone")} text={t("event.goneText")} /> : <Loading />}
        </Screen>
    );
}
