import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/shared/atoms/Button";
import { IconButton } from "@/src/shared/atoms/IconButton";
import { EmptyState } from "@/src/shared/components/EmptyState";
import { Screen } from "@/src/shared/components/Screen";
import { JournalFilters } from "../components/JournalFilters";
import { TimelineList } from "../components/TimelineList";
import type { JournalFilter } from "../services/timeline";

const EVERYTHING: JournalFilter = { search: "" };

export default function JournalScreen(): ReactNode {
    const { t } = useTranslation();
    const [filter, setFilter] = useState(EVERYTHING);
    const [isFinding, setIsFinding] = useState(false);

    function handleToggleFinder(): void {
        if (isFinding) setFilter({ ...EVERYTHING, kind: filter.kind });
        setIsFinding(!isFinding);
    }

    const empty =
        filter.kind || filter.until || filter.search.trim() ? (
            <EmptyState title={t("journal.noMatch")} text={t("journal.noMatchText")}>
                <Button look="tinted" label={t("journal.showAll")} onPress={() => setFilter(EVERYTHING)} />
            </EmptyState>
        ) : (
            <EmptyState title={t("journal.empty")} text={t("journal.emptyText")}>
                <Button look="tinted" label={t("journal.start")} onPress={() => router.navigate("/today")} />
            </EmptyState>
        );

    return (
        <Screen
            ownScroll
            title={t("tabs.journal")}
            header={
                <IconButton
                    icon={isFinding ? "close" : "search"}
                    label={t(isFinding ? "journal.closeFinder" : "journal.find")}
                    onPress={handleToggleFinder}
                />
            }
        >
            <JournalFilters isFinding={isFinding} value={filter} onChange={setFilter} />
            <TimelineList filter={filter} empty={empty} />
        </Screen>
    );
}
