import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Entry } from "@/src/model/documents";
import { Loading } from "@/src/shared/atoms/Loading";
import { useFormat } from "@/src/shared/hooks/useFormat";
import { useIsLoading } from "@/src/shared/hooks/useIsLoading";
import { useLive } from "@/src/shared/hooks/useLive";
import { useNow } from "@/src/shared/hooks/useNow";
import { dayOf } from "@/src/utils/time";
import { readTimeline, type JournalFilter, type LoggedDay } from "../services/timeline";
import { DayHeader } from "./DayHeader";
import { JournalRow } from "./JournalRow";

const FIRST_LIMIT = 60;
/** Someone reading further down keeps their place when an entry arrives; at the top, the entry comes into view. */
const KEEP_PLACE = { autoscrollToTopThreshold: 40 };

/** A day's header, or with `event` one of its rows. */
type Item = LoggedDay & { event?: Entry<"events"> };

interface TimelineListProps {
    filter: JournalFilter;
    empty: ReactElement;
}

export function TimelineList({ filter, empty }: TimelineListProps): ReactNode {
    const { t } = useTranslation();
    const format = useFormat();
    const today = dayOf(useNow());
    const isLoading = useIsLoading("events");
    const list = useRef<FlashListRef<Item>>(null);
    const [grown, setGrown] = useState({ filter, limit: FIRST_LIMIT });
    const limit = grown.filter === filter ? grown.limit : FIRST_LIMIT;
    const timeline = useLive(readTimeline, filter, limit);
    const items = timeline?.days.flatMap((day): Item[] => [day, ...day.events.map((event) => ({ ...day, event }))]);

    useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filter]);

    function renderItem({ item: { day, events, event } }: { item: Item }): ReactElement {
        if (!event) return <DayHeader title={format.nearDay(day, today)} events={events} />;
        return <JournalRow event={event} isFirst={event === events[0]} isLast={event === events.at(-1)} />;
    }

    if (!items) return <Loading />;
    return (
        <FlashList
            ref={list}
            testID="journal-list"
            data={items}
            renderItem={renderItem}
            keyExtractor={({ day, event }) => event?.id ?? day}
            getItemType={({ event }) => (event ? "event" : "day")}
            maintainVisibleContentPosition={KEEP_PLACE}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            onEndReachedThreshold={2}
            onEndReached={() => timeline?.mayHaveMore && setGrown({ filter, limit: items.length * 2 })}
            ListEmptyComponent={isLoading ? null : empty}
            ListFooterComponent={isLoading ? <Loading text={t("common.loadingHistory")} /> : null}
        />
    );
}
