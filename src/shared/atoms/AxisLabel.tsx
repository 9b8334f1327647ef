import type { ReactNode } from "react";
import { Text } from "react-native-svg";
import { TYPE } from "@/src/shared/theme/tokens";
import { useTheme } from "@/src/shared/theme/useTheme";

interface AxisLabelProps {
    x: number;
    /** The middle of the text. */
    y: number;
    anchor?: "start" | "middle" | "end";
    children: string;
}

export function AxisLabel({ x, y, anchor = "middle", children }: AxisLabelProps): ReactNode {
    const { colors } = useTheme();
    const { fontFamily, fontSize } = TYPE.fine;
    return (
        <Text
            x={x}
            y={y + fontSize / 3}
            textAnchor={anchor}
            fill={colors.muted}
            fontFamily={fontFamily}
            fontSize={fontSize}
        >
            {children}
        </Text>
    );
}
