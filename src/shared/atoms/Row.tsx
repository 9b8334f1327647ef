import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { SPACE } from "@/src/shared/theme/tokens";

interface RowProps extends ViewProps {
    gap?: keyof typeof SPACE;
    wrap?: boolean;
}

export function Row({ gap = "sm", wrap, style, ...rest }: RowProps): ReactNode {
    return (
        <View
            style={[
                { flexDirection: "row", alignItems: "center", gap: SPACE[gap] },
                wrap && { flexWrap: "wrap" },
                style,
            ]}
            {...rest}
        />
    );
}
