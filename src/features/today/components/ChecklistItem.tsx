import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { ChecklistRow } from "@/src/features/routine/services/checklist";
import { Badge } from "@/src/shared/atoms/Badge";
import { Icon } from "@/src/shared/atoms/Icon";
import { Row } from "@/src/shared/atoms/Row";
import { Text } from "@/src/shared/atoms/Text";
import { useFormat } from "@/src/shared/hooks/useFormat";
import { SPACE, TOUCH } from "@/src/shared/theme/tokens";
import { useTheme } from "@/src/shared/theme/useTheme";
import { dotted } from "@/src/utils/text";

export function ChecklistItem({ item, doneBy, isNext }: ChecklistRow): ReactNode {
    const { t } = useTranslation();
    const format = useFormat();
    const { kinds } = useTheme();
    const time = format.wallTime(item.time);
    const done = doneBy && dotted(doneBy.createdByName, format.time(doneBy.at));

    return (
        <Row
            accessible
            role="checkbox"
            aria-readonly
            aria-checked={doneBy !== undefined}
            aria-label={dotted(`${time} ${item.label}`, done, isNext && t("today.next"))}
            style={styles.row}
        >
            <Icon name={doneBy ? "checkmark-circle" : "ellipse-outline"} size={24} color={kinds[item.kind].ink} />
            <Row wrap style={styles.words}>
                <Text type="small" tone="muted" style={!format.hour24 && styles.wideTime}>
                    {time}
                </Text>
                <Text type="label" style={styles.label}>
                    {item.label}
                </Text>
                {done !== undefined && (
                    <Text type="fine" tone="muted">
                        {done}
                    </Text>
                )}
                {isNext && <Badge label={t("today.next")} />}
            </Row>
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: TOUCH, paddingVertical: SPACE.sm },
    words: { flex: 1, rowGap: 0 },
    wideTime: { minWidth: 64 },
    label: { flexGrow: 1 },
});
