import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { BackupEntries } from "@/src/model/backup";
import { Button } from "@/src/shared/atoms/Button";
import { Icon } from "@/src/shared/atoms/Icon";
import { Row } from "@/src/shared/atoms/Row";
import { Fact } from "@/src/shared/components/Fact";
import { ListRow } from "@/src/shared/components/ListRow";
import { Rows } from "@/src/shared/components/Rows";
import { useFormat } from "@/src/shared/hooks/useFormat";
import type { Restore } from "../hooks/useRestore";
import type { RestoreChoices, RestorePreview } from "../services/restore";

const COUNTS = ["events", "healthRecords", "known", "deleted"] as const;

interface RestoreSummaryProps {
    backup: BackupEntries;
    preview: RestorePreview;
    restore: Restore;
}

/** What a file would add, and the owner's say on its profile and routine. */
export function RestoreSummary({ backup, preview, restore }: RestoreSummaryProps): ReactNode {
    const { t } = useTranslation();
    const format = useFormat();
    const [replace, setReplace] = useState<RestoreChoices>({ profile: false, routine: false });
    const [puppy] = backup.puppies;

    function renderChoice(part: keyof RestoreChoices, detail: string): ReactNode {
        return (
            <ListRow
                role="checkbox"
                aria-checked={replace[part]}
                lead={<Icon name={replace[part] ? "checkbox" : "square-outline"} size={24} tone="accent" />}
                title={t(`backup.replace.${part}`)}
                detail={detail}
                onPress={() => setReplace({ ...replace, [part]: !replace[part] })}
            />
        );
    }

    return (
        <>
            <Rows>
                {COUNTS.map((count) => (
                    <Fact key={count} label={t(`backup.preview.${count}`)} value={format.number(preview[count])} />
                ))}
                {puppy && renderChoice("profile", puppy.name)}
                {puppy && renderChoice("routine", t("backup.steps", { count: backup.routineItems.length }))}
            </Rows>
            <Row wrap>
                <Button
                    fill
                    look="outlined"
                    label={t("common.cancel")}
                    disabled={restore.busy}
                    onPress={restore.cancel}
                />
                <Button
                    fill
                    label={t("backup.restore")}
                    busy={restore.busy}
                    onPress={() => restore.start(backup, replace)}
                />
            </Row>
        </>
    );
}
