import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import type { Tone } from "@/src/shared/theme/themes";
import { TYPE } from "@/src/shared/theme/tokens";
import { useTheme } from "@/src/shared/theme/useTheme";

interface TextProps extends NativeTextProps {
    type?: keyof typeof TYPE;
    tone?: Tone;
    /** A kind's colour, in place of a tone. */
    color?: string;
    centered?: boolean;
    /** Takes the room that is left in a row. */
    fill?: boolean;
}

export function Text({ type = "body", tone = "text", color, centered, fill, style, ...rest }: TextProps): ReactNode {
    const { colors } = useTheme();
    return (
        <NativeText
            maxFontSizeMultiplier={2}
            style={[
                TYPE[type],
                { color: color ?? colors[tone], flexShrink: 1 },
                centered && { textAlign: "center" },
                fill && { flex: 1 },
                style,
            ]}
            {...rest}
        />
    );
}
