import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import DraggableFlatList, { type DragEndParams } from "react-native-draggable-flatlist";
import type { Entry } from "@/src/model/documents";
import { starterRoutine } from "@/src/model/starterRoutine";
import { Button } from "@/src/shared/atoms/Button";
import { IconButton } from "@/src/shared/atoms/IconButton";
import { Loading } from "@/src/shared/atoms/Loading";
import { Text } from "@/src/shared/atoms/Text";
import { EmptyState } from "@/src/shared/components/EmptyState";
import { PlanEndedNotice } from "@/src/shared/components/PlanEndedNotice";
import { Screen } from "@/src/shared/components/Screen";
import { useFailureToast } from "@/src/shared/hooks/useFailureToast";
import { useFormat } from "@/src/shared/hooks/useFormat";
import { useIsLoading } from "@/src/shared/hooks/useIsLoading";
import { useLive } from "@/src/shared/hooks/useLive";
import { useIsOwner, usePlanEnded, useSpace } from "@/src/shared/providers/session";
import { askFirst } from "@/src/shared/store/confirmation";
import { SPACE } from "@/src/shared/theme/tokens";
import { StepRow } from "../components/StepRow";
import { StepSheet } from "../components/StepSheet";
import { moveStep, readRoutine, replaceRoutine, type PlacedStep } from "../services/routine";

type Item = Entry<"routineItems">;

export default function RoutineScreen(): ReactNode {
    const { t } = useTranslation();
    const { language } = useFormat();
    const space = useSpace();
    const isOwner = useIsOwner();
    const canEdit = !usePlanEnded() && isOwner;
    const showFailure = useFailureToast();
    const saved = useLive(readRoutine);
    const isLoading = useIsLoading("routineItems") || !saved;
    const [sheet, setSheet] = useState<{ step?: PlacedStep }>();
    // The list must get the dropped order at once, or the row jumps back until the save has been read.
    const [dropped, setDropped] = useState<{ over: typeof saved; items: Item[] }>();
    const items = (dropped && dropped.over === saved ? dropped.items : saved) ?? [];

    function handleDrop({ data, from, to }: DragEndParams<Item>): void {
        const moved = data[to];
        if (!moved || from === to) return;
        setDropped({ over: saved, items: data });
        moveStep(space, moved.id, to).catch((error: unknown) => {
            setDropped(undefined);
            showFailure(error);
        });
    }

    function handleMove({ id }: PlacedStep, by: number): void {
        const to = items.findIndex((item) => item.id === id) + by;
        const place = t("common.outOf", { part: to + 1, whole: items.length });
        if (items[to])
            moveStep(space, id, to).then(() => AccessibilityInfo.announceForAccessibility(place), showFailure);
    }

    async function handleReset(): Promise<void> {
        if (await askFirst(t("routine.resetting", { returnObjects: true })))
            await replaceRoutine(space, starterRoutine(language)).catch(showFailure);
    }

    return (
        <Screen
            ownScroll
            title={t("tabs.routine")}
            header={canEdit && <IconButton icon="add-circle" label={t("routine.add")} onPress={() => setSheet({})} />}
        >
            <DraggableFlatList
                data={items}
                keyExtractor={({ id }) => id}
                activationDistance={12}
                initialNumToRender={15}
                tabIndex={0}
                containerStyle={styles.list}
                contentContainerStyle={styles.content}
                onDragEnd={handleDrop}
                renderItem={({ item, drag, isActive }) => (
                    <StepRow
                        item={item}
                        editing={
                            canEdit
                                ? {
                                      isDragged: isActive,
                                      onDrag: drag,
                                      onEdit: () => setSheet({ step: item }),
                                      onMove: (by) => handleMove(item, by),
                                  }
                                : undefined
                        }
                    />
                )}
                ListHeaderComponent={
                    <View style={styles.header}>
                        <PlanEndedNotice />
                        <Text type="small" tone="muted">
                            {t("routine.example")} {t(isOwner ? "routine.ticksItself" : "routine.ownerEdits")}
                        </Text>
                    </View>
                }
                ListEmptyComponent={
                    isLoading ? (
                        <Loading />
                    ) : (
                        <EmptyState
                            title={t("routine.empty")}
                            text={t(isOwner ? "routine.emptyText" : "routine.emptyForMember")}
                        />
                    )
                }
                ListFooterComponent={
                    canEdit && !isLoading ? (
                        <Button look="text" label={t("routine.reset")} onPress={handleReset} />
                    ) : null
                }
            />
            {sheet && <StepSheet step={sheet.step} onMove={handleMove} onClose={() => setSheet(undefined)} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    list: { flex: 1 },
    content: { padding: SPACE.md, paddingTop: 0 },
    header: { gap: SPACE.sm, marginBottom: SPACE.md },
});
