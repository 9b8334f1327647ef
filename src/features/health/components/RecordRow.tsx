import type { ReactNode } from "react";
import type { Format } from "@/src/i18n/format";
import type { RecordType } from "@/src/model/entities";
import type { IconName } from "@/src/shared/atoms/Icon";
import { IconTile } from "@/src/shared/atoms/IconTile";
import { SyncBadge } from "@/src/shared/atoms/SyncBadge";
import { Text } from "@/src/shared/atoms/Text";
import { ListRow } from "@/src/shared/components/ListRow";
import { useFormat } from "@/src/shared/hooks/useFormat";
import { dotted } from "@/src/utils/text";
import { dayOfRecord, type RecordEntry } from "../services/records";

const ICONS: Record<RecordType, IconName> = {
    weight: "scale-outline",
    vaccination: "shield-checkmark-outline",
    medicine: "bandage-outline",
    vetVisit: "medkit-outline",
    note: "document-text-outline",
    expense: "wallet-outline",
};

function wordsFor(record: RecordEntry, format: Format): { title: string; when?: string; more?: string } {
    const { t } = format;
    const day = format.day(dayOfRecord(record));
    const due =
        "nextDue" in record && record.nextDue
            ? `${t("health.fields.nextDue")}: ${format.day(record.nextDue)}`
            : undefined;
    switch (record.type) {
        case "weight":
            return { title: format.weight(record.kg), when: day };
        case "vaccination":
            return { title: record.name, when: day, more: due };
        case "medicine":
            return { title: dotted(record.name, record.dose), when: `${day}, ${format.time(record.at)}`, more: due };
        case "vetVisit":
            return { title: record.reason, when: day, more: record.notes };
        case "note":
            return { title: day, more: record.text };
        case "expense":
            return {
                title: dotted(format.money(record.amount, record.currency), t(`health.categories.${record.category}`)),
                when: day,
            };
    }
}

interface RecordRowProps {
    record: RecordEntry;
    /** Without it the row is the record in full. */
    onPress?(): void;
}

export function RecordRow({ record, onPress }: RecordRowProps): ReactNode {
    const { title, when, more } = wordsFor(record, useFormat());
    return (
        <ListRow
            testID="health-row"
            lead={<IconTile icon={ICONS[record.type]} />}
            title={title}
            detail={dotted(when, record.createdByName)}
            badge={<SyncBadge state={record.syncState} />}
            onPress={onPress}
        >
            {more !== undefined && (
                <Text type="small" numberOfLines={onPress && 3}>
                    {more}
                </Text>
            )}
        </ListRow>
    );
}
