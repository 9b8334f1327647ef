import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Line, Rect } from "react-native-svg";
import { AxisLabel } from "@/src/shared/atoms/AxisLabel";
import { ChartFrame } from "@/src/shared/components/ChartFrame";
import { useFormat } from "@/src/shared/hooks/useFormat";
import { useTheme } from "@/src/shared/theme/useTheme";
import type { TrendDay } from "../services/trends";
import { Legend } from "./Legend";
import { Marks } from "./Marks";

const HEIGHT = 180;
const [LEFT, TOP, BOTTOM] = [24, 8, HEIGHT - 24];

interface PottyBarsProps {
    days: TrendDay[];
}

/** A bar a day. Each accident is a cross at the top of its bar, one unit high. */
export function PottyBars({ days }: PottyBarsProps): ReactNode {
    const { t } = useTranslation();
    const format = useFormat();
    const { colors, kinds } = useTheme();
    const most = 2 * Math.ceil(Math.max(4, ...days.map(({ trips }) => trips)) / 2);
    const yOf = (count: number): number => BOTTOM - ((BOTTOM - TOP) * count) / most;
    const summary = days
        .map(({ day, trips, accidents }) => t("trends.daySummary", { day: format.day(day, "short"), trips, accidents }))
        .join(" ");

    function draw(width: number): ReactNode {
        const slot = (width - LEFT) / days.length;
        const bars = days.map((day, index) => ({
            ...day,
            x: LEFT + (index + 0.5) * slot,
            top: yOf(day.trips - day.accidents),
        }));
        const crosses = bars.flatMap(({ x, trips, accidents }) =>
            Array.from({ length: accidents }, (_, n) => ({ x, y: yOf(trips - n - 0.4) })),
        );
        const labelled = bars.filter((_, index) => (bars.length - 1 - index) % Math.ceil(bars.length / 4) === 0);
        return (
            <>
                {[0, most / 2, most].map((count) => (
                    <Fragment key={count}>
                        <Line x1={LEFT} x2={width} y1={yOf(count)} y2={yOf(count)} stroke={colors.border} />
                        <AxisLabel x={LEFT - 6} y={yOf(count)} anchor="end">
                            {format.number(count)}
                        </AxisLabel>
                    </Fragment>
                ))}
                {bars.map(({ day, x, top }) => (
                    <Rect
                        key={day}
                        x={x - slot * 0.3}
                        y={top}
                        width={slot * 0.6}
                        height={BOTTOM - top}
                        rx={2}
                        fill={kinds.potty.ink}
                    />
                ))}
                <Marks kind="accident" points={crosses} />
                {labelled.map(({ day, x }) => (
                    <AxisLabel key={day} x={Math.min(x, width - 24)} y={HEIGHT - 9}>
                        {format.day(day, "short")}
                    </AxisLabel>
                ))}
            </>
        );
    }

    return (
        <>
            <ChartFrame height={HEIGHT} summary={summary}>
                {draw}
            </ChartFrame>
            <Legend kinds={["potty", "accident"]} />
        </>
    );
}
