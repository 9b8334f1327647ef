import Ionicons from "@expo/vector-icons/Ionicons";
import type { ComponentProps, ReactNode } from "react";
import type { Tone } from "@/src/shared/theme/themes";
import { useTheme } from "@/src/shared/theme/useTheme";

export type IconName = ComponentProps<typeof Ionicons>["name"];

interface IconProps {
    name: IconName;
    size?: number;
    tone?: Tone;
    color?: string;
}

/** Always decoration: the control or the text beside it carries the meaning. */
export function Icon({ name, size = 20, tone = "muted", color }: IconProps): ReactNode {
    const { colors } = useTheme();
    return <Ionicons aria-hidden name={name} size={size} color={color ?? colors[tone]} />;
}
