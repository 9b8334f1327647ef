import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import { useTheme } from "@/src/shared/theme/useTheme";
import type { MarkKind } from "../helpers/rhythm";

/** Each kind has a shape of its own, drawn from its centre, so that the chart reads without its colours. */
const SHAPES: Record<MarkKind, string> = {
    potty: "m-2.6 0a2.6 2.6 0 1 0 5.2 0a2.6 2.6 0 1 0-5.2 0z",
    meal: "m-2.8-2.8h5.6v5.6h-5.6z",
    walk: "m0-3.4l3.6 6.4h-7.2z",
    nap: "m-4-2h8v4h-8z",
    train: "m0-3.6l3.2 3.6l-3.2 3.6l-3.2-3.6z",
    note: "m-.8-3h1.6v6h-1.6z",
    accident: "m-3.2-3.2l6.4 6.4m0-6.4l-6.4 6.4",
};

interface MarksProps {
    kind: MarkKind;
    points: { x: number; y: number }[];
}

/** All marks of one kind as a single path: a month has hundreds, and on a phone each element is a native view. */
export function Marks({ kind, points }: MarksProps): ReactNode {
    const { colors, kinds } = useTheme();
    const d = points.map(({ x, y }) => `M${x} ${y}${SHAPES[kind]}`).join("");
    if (!d) return null;
    return kind === "accident" ? (
        <Path d={d} fill="none" stroke={colors.danger} strokeWidth={2.2} strokeLinecap="round" />
    ) : (
        <Path d={d} fill={kinds[kind].ink} />
    );
}
