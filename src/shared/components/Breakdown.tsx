import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/shared/atoms/Button";
import { BareScreen } from "./BareScreen";
import { EmptyState } from "./EmptyState";

interface BreakdownProps {
    retry(): void;
}

/** What the error boundary shows. */
export function Breakdown({ retry }: BreakdownProps): ReactNode {
    const { t } = useTranslation();
    return (
        <BareScreen>
            <EmptyState title={t("common.breakdown.title")} text={t("common.breakdown.text")}>
                <Button label={t("common.tryAgain")} onPress={retry} />
            </EmptyState>
        </BareScreen>
    );
}
