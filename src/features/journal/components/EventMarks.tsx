import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import type { Entry } from "@/src/model/documents";
import { Badge } from "@/src/shared/atoms/Badge";
import { SyncBadge } from "@/src/shared/atoms/SyncBadge";
import { Text } from "@/src/shared/atoms/Text";
import { useFormat } from "@/src/shared/hooks/useFormat";
import { useSpace } from "@/src/shared/providers/session";
import { useTheme } from "@/src/shared/theme/useTheme";
import { dotted } from "@/src/utils/text";

interface EventMarksProps {
    event: Entry<"events">;
}

/** What stands beside an event's kind: its potty details or its length, and whether it has synced. */
export function EventMarks({
    event: { kind, at, endedAt, potty = [], photoKey, syncState },
}: EventMarksProps): ReactNode {
    const { t } = useTranslation();
    const format = useFormat();
    const { kinds } = useTheme();
    const photoWaits = useStore(useSpace().photos.unsent, (keys) => photoKey !== undefined && keys.includes(photoKey));
    const words = dotted(
        ...potty.map((detail) => detail !== "accident" && t(`potty.${detail}`)),
        endedAt !== undefined && format.duration(endedAt - at),
    );

    return (
        <>
            {words !== "" && (
                <Text type="label" color={kinds[kind].ink}>
                    {words}
                </Text>
            )}
            {potty.includes("accident") && <Badge tone="danger" label={t("potty.accident")} />}
            <SyncBadge state={syncState ?? (photoWaits ? "pending" : undefined)} />
        </>
    );
}
