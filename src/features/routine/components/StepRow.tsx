import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Entry } from "@/src/model/documents";
import { Icon } from "@/src/shared/atoms/Icon";
import { KindTile } from "@/src/shared/atoms/KindTile";
import { Row } from "@/src/shared/atoms/Row";
import { SyncBadge } from "@/src/shared/atoms/SyncBadge";
import { Tappable } from "@/src/shared/atoms/Tappable";
import { ListRow } from "@/src/shared/components/ListRow";
import { useFormat } from "@/src/shared/hooks/useFormat";
import { themedStyles } from "@/src/shared/theme/themedStyles";
import { RADIUS, SPACE } from "@/src/shared/theme/tokens";

interface StepRowProps {
    item: Entry<"routineItems">;
    /** Absent for someone who may only read the routine. */
    editing?: { isDragged: boolean; onEdit(): void; onDrag(): void; onMove(by: number): void };
}

export function StepRow({ item, editing }: StepRowProps): ReactNode {
    const { t } = useTranslation();
    const format = useFormat();
    const styles = useStyles();
    const moves = (["moveUp", "moveDown"] as const).map((name) => ({ name, label: t(`routine.${name}`) }));

    return (
        <Row testID="routine-step" style={[styles.card, editing?.isDragged && styles.lifted]}>
            <View style={styles.main}>
                <ListRow
                    lead={<KindTile kind={item.kind} />}
                    title={format.wallTime(item.time)}
                    detail={item.label}
                    badge={<SyncBadge state={item.syncState} />}
                    onPress={editing?.onEdit}
                    accessibilityActions={editing && moves}
                    onAccessibilityAction={({ nativeEvent }) =>
                        editing?.onMove(nativeEvent.actionName === "moveUp" ? -1 : 1)
                    }
                />
            </View>
            {editing && (
                <Tappable
                    aria-hidden
                    tabIndex={-1}
                    testID="drag-handle"
                    onPressIn={editing.onDrag}
                    style={styles.handle}
                >
                    <Icon name="reorder-two-outline" size={24} />
                </Tappable>
            )}
        </Row>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    card: {
        marginBottom: SPACE.sm,
        paddingLeft: SPACE.sm + SPACE.xs,
        paddingRight: SPACE.xs,
        borderRadius: RADIUS.lg,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.card,
    },
    lifted: { borderColor: colors.accent, boxShadow: `0 4px 16px ${colors.shadow}` },
    main: { flex: 1 },
    handle: { alignSelf: "stretch", alignItems: "center" },
}));
