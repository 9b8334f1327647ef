import { Fragment, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Circle, Line, Polyline } from "react-native-svg";
import type { Day } from "@/src/model/entities";
import { AxisLabel } from "@/src/shared/atoms/AxisLabel";
import { Text } from "@/src/shared/atoms/Text";
import { ChartFrame } from "@/src/shared/components/ChartFrame";
import { useFormat } from "@/src/shared/hooks/useFormat";
import { useTheme } from "@/src/shared/theme/useTheme";
import { dotted } from "@/src/utils/text";
import { plotGrowth, type Frame, type GrowthPoint, type Weighing } from "../services/growth";

const HEIGHT = 220;

function frameFor(width: number): Frame {
    return { left: 56, right: width - 10, top: 10, bottom: HEIGHT - 26 };
}

interface GrowthChartProps {
    /** Newest first. */
    weighings: Weighing[];
    birthDate?: Day;
}

export function GrowthChart({ weighings, birthDate }: GrowthChartProps): ReactNode {
    const { t } = useTranslation();
    const format = useFormat();
    const { colors } = useTheme();
    const [touched, setTouched] = useState<GrowthPoint>();
    const chosen = weighings.some(
        ({ id, kg, date }) => id === touched?.id && kg === touched.kg && date === touched.date,
    )
        ? touched
        : undefined;
    const [newest, oldest] = [weighings[0], weighings.at(-1)];
    const describe = (weighing?: Weighing): string =>
        weighing ? `${format.weight(weighing.kg)} (${format.day(weighing.date)})` : "";
    const dateStyle = newest?.date.slice(0, 4) === oldest?.date.slice(0, 4) ? "short" : "full";

    function handleTouch(x: number, y: number, width: number): void {
        const distance = (point: GrowthPoint): number => Math.hypot(point.x - x, (point.y - y) / 4);
        setTouched(
            plotGrowth(weighings, format.weightUnit, frameFor(width))?.points.sort(
                (a, b) => distance(a) - distance(b),
            )[0],
        );
    }

    function draw(width: number): ReactNode {
        const frame = frameFor(width);
        const plot = plotGrowth(weighings, format.weightUnit, frame);
        if (!plot) return null;
        const hasRoom = dateStyle === "short" || width > 320 || plot.dateTicks.length === 1;
        return (
            <>
                {plot.weightTicks.map(({ y, value }) => (
                    <Fragment key={value}>
                        <Line x1={frame.left} x2={frame.right} y1={y} y2={y} stroke={colors.border} />
                        <AxisLabel
                            x={frame.left - 10}
                            y={y}
                            anchor="end"
                        >{`${format.number(value)} ${format.weightUnit}`}</AxisLabel>
                    </Fragment>
                ))}
                {plot.dateTicks
                    .filter(({ anchor }) => hasRoom || anchor !== "middle")
                    .map(({ x, date, anchor }) => (
                        <AxisLabel key={anchor} x={x} y={HEIGHT - 10} anchor={anchor}>
                            {format.day(date, dateStyle)}
                        </AxisLabel>
                    ))}
                <Polyline
                    points={plot.line}
                    fill="none"
                    stroke={colors.accent}
                    strokeWidth={2.5}
                    strokeLinejoin="round"
                />
                {plot.points.map(({ id, x, y }) => (
                    <Circle
                        key={id}
                        testID="weight-point"
                        cx={x}
                        cy={y}
                        r={id === chosen?.id ? 7 : plot.radius}
                        fill={id === chosen?.id ? colors.accent : colors.card}
                        stroke={colors.accent}
                        strokeWidth={plot.radius / 2}
                    />
                ))}
            </>
        );
    }

    return (
        <>
            <ChartFrame
                height={HEIGHT}
                summary={t("health.growth.summary", {
                    total: weighings.length,
                    from: describe(oldest),
                    to: describe(newest),
                })}
                onTouch={handleTouch}
            >
                {draw}
            </ChartFrame>
            <Text testID="weight-reading" type={chosen ? "label" : "small"} tone={chosen ? "text" : "muted"} centered>
                {chosen
                    ? dotted(
                          format.day(chosen.date),
                          format.weight(chosen.kg),
                          format.age(birthDate, chosen.date),
                          chosen.change !== undefined && format.weightChange(chosen.change),
                      )
                    : t("health.growth.tapHint")}
            </Text>
        </>
    );
}
