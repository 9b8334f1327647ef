import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { PottyDetail } from "@/src/model/entities";
import { Chip } from "@/src/shared/atoms/Chip";
import { Row } from "@/src/shared/atoms/Row";
import { PottyChips } from "@/src/shared/inputs/PottyChips";
import { hideToast, prolongToast } from "@/src/shared/store/toast";
import { useIsShort } from "../hooks/useIsShort";

interface ToastExtrasProps {
    eventId: string;
    /** Given for a potty event. */
    onDetails?(details: PottyDetail[]): void;
}

export function ToastExtras({ eventId, onDetails }: ToastExtrasProps): ReactNode {
    const { t } = useTranslation();
    const isShort = useIsShort();
    const [details, setDetails] = useState<PottyDetail[]>([]);

    function handleDetails(next: PottyDetail[]): void {
        setDetails(next);
        prolongToast();
        onDetails?.(next);
    }

    function handleAdd(): void {
        hideToast();
        router.push(`/edit-event/${eventId}`);
    }

    return (
        <Row wrap gap="xs">
            {onDetails && <PottyChips value={details} onChange={handleDetails} />}
            {/* A third line would cover the log buttons of a short screen. */}
            <Chip
                icon={onDetails && !isShort ? undefined : "create-outline"}
                iconOnly={isShort && onDetails !== undefined}
                label={t("today.addNote")}
                onPress={handleAdd}
            />
        </Row>
    );
}
