import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Line, Path, Rect } from "react-native-svg";
import { EVENT_KINDS } from "@/src/model/entities";
import { AxisLabel } from "@/src/shared/atoms/AxisLabel";
import { ChartFrame } from "@/src/shared/components/ChartFrame";
import { useFormat } from "@/src/shared/hooks/useFormat";
import { useTheme } from "@/src/shared/theme/useTheme";
import { marksOf, spansOf, type MarkKind } from "../helpers/rhythm";
import type { Trends } from "../services/trends";
import { Legend } from "./Legend";
import { Marks } from "./Marks";

const KINDS: MarkKind[] = [...EVENT_KINDS, "accident"];
const GRID_HOURS = ["06", "12", "18"];
const LEFT = 52;
const TOP = 20;
const ROW = 26;
/** Potty marks have the lower lane of a row to themselves, since they come right after most other things. */
const LANE = 4.5;

interface RhythmChartProps {
    trends: Trends;
}

export function RhythmChart({ trends: { days, naps } }: RhythmChartProps): ReactNode {
    const { t } = useTranslation();
    const format = useFormat();
    const { colors, kinds } = useTheme();
    const rows = [...days].reverse().map((day, index) => ({ ...day, y: TOP + (index + 0.5) * ROW }));
    const height = TOP + rows.length * ROW;

    function draw(width: number): ReactNode {
        const xOf = (place: number): number => LEFT + 4 + place * (width - LEFT - 8);
        const marks = rows.flatMap(({ events, y }) =>
            marksOf(events).map(({ kind, place }) => ({
                kind,
                x: xOf(place),
                y: kind === "potty" || kind === "accident" ? y + LANE : y - LANE,
            })),
        );
        const spans = rows.flatMap(({ day, y }) =>
            spansOf(naps, day).map(
                ({ start, end }) => `M${xOf(start)} ${y - LANE}h${Math.max(1.5, xOf(end) - xOf(start))}`,
            ),
        );
        return (
            <>
                {rows.map(({ day, y }) => (
                    <Fragment key={day}>
                        <Rect
                            x={LEFT}
                            y={y - ROW / 2 + 2}
                            width={width - LEFT}
                            height={ROW - 4}
                            rx={4}
                            fill={colors.ground}
                        />
                        <AxisLabel x={0} y={y} anchor="start">
                            {format.day(day, "short")}
                        </AxisLabel>
                    </Fragment>
                ))}
                {GRID_HOURS.map((hour) => (
                    <Fragment key={hour}>
                        <Line
                            x1={xOf(Number(hour) / 24)}
                            x2={xOf(Number(hour) / 24)}
                            y1={TOP}
                            y2={height}
                            stroke={colors.border}
                        />
                        <AxisLabel x={xOf(Number(hour) / 24)} y={8}>
                            {format.wallTime(`${hour}:00`).replace(":00 ", " ")}
                        </AxisLabel>
                    </Fragment>
                ))}
                {spans.length > 0 && <Path d={spans.join("")} stroke={kinds.nap.ink} strokeWidth={4} />}
                {KINDS.map((kind) => (
                    <Marks key={kind} kind={kind} points={marks.filter((mark) => mark.kind === kind)} />
                ))}
            </>
        );
    }

    return (
        <>
            <ChartFrame height={height} summary={t("trends.rhythmSummary", { days: days.length })}>
                {draw}
            </ChartFrame>
            <Legend kinds={KINDS} />
        </>
    );
}
