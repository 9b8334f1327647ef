import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { isAccident, type CareEvent } from "@/src/model/entities";
import { ListRow } from "@/src/shared/components/ListRow";
import { Rows } from "@/src/shared/components/Rows";
import { useFormat } from "@/src/shared/hooks/useFormat";
import { groupBy } from "@/src/utils/lists";
import type { TrendDay } from "../services/trends";

interface RhythmInWordsProps {
    days: TrendDay[];
}

export function RhythmInWords({ days }: RhythmInWordsProps): ReactNode {
    const { t } = useTranslation();
    const format = useFormat();
    const timeOf = ({ at, endedAt }: CareEvent): string =>
        endedAt ? `${format.time(at)}–${format.time(endedAt)}` : format.time(at);

    function describe(events: CareEvent[]): string {
        const byName = groupBy([...events].reverse(), (event) =>
            t(isAccident(event) ? "potty.accident" : `kinds.${event.kind}`),
        );
        return [...byName].map(([name, ofKind]) => `${name}: ${ofKind.map(timeOf).join(", ")}`).join("\n");
    }

    return (
        <Rows>
            {[...days].reverse().map(({ day, events }) => (
                <ListRow
                    key={day}
                    testID="rhythm-day"
                    title={format.day(day, "weekday")}
                    detail={describe(events) || t("trends.nothing")}
                />
            ))}
        </Rows>
    );
}
