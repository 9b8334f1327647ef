import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { EVENT_KINDS, type CareEvent } from "@/src/model/entities";
import { Icon } from "@/src/shared/atoms/Icon";
import { KIND_ICONS } from "@/src/shared/atoms/KindTile";
import { Row } from "@/src/shared/atoms/Row";
import { Text } from "@/src/shared/atoms/Text";
import { SPACE } from "@/src/shared/theme/tokens";
import { useTheme } from "@/src/shared/theme/useTheme";
import { countByKind } from "../services/timeline";

interface DayHeaderProps {
    title: string;
    events: CareEvent[];
}

export function DayHeader({ title, events }: DayHeaderProps): ReactNode {
    const { t } = useTranslation();
    const { kinds } = useTheme();
    const counts = countByKind(events);
    const logged = EVENT_KINDS.filter((kind) => counts[kind] > 0);

    return (
        <Row wrap style={styles.header}>
            <Text role="heading" aria-level={2} type="caption" tone="muted">
                {title}
            </Text>
            <Row
                wrap
                accessible
                role="img"
                aria-label={logged.map((kind) => `${t(`kinds.${kind}`)} ${counts[kind]}`).join(", ")}
            >
                {logged.map((kind) => (
                    <Row key={kind} style={styles.count}>
                        <Icon name={KIND_ICONS[kind]} size={14} color={kinds[kind].ink} />
                        <Text type="tag" color={kinds[kind].ink}>
                            {counts[kind]}
                        </Text>
                    </Row>
                ))}
            </Row>
        </Row>
    );
}

const styles = StyleSheet.create({
    header: { justifyContent: "space-between", paddingHorizontal: SPACE.md + SPACE.xs, paddingVertical: SPACE.sm },
    count: { gap: 2 },
});
