import { useState, type ReactNode } from "react";
import { Platform, View } from "react-native";
import { Svg } from "react-native-svg";

interface ChartFrameProps {
    /** What the chart shows, in words. */
    summary: string;
    height: number;
    onTouch?(x: number, y: number, width: number): void;
    children(width: number): ReactNode;
}

/** A drawing as wide as its card. */
export function ChartFrame({ summary, height, onTouch, children }: ChartFrameProps): ReactNode {
    const [width, setWidth] = useState(0);
    return (
        <View
            accessible
            role="img"
            aria-label={summary}
            // On a phone, a touch's position is relative to the innermost view that takes it.
            style={[{ height }, Platform.OS !== "web" && { pointerEvents: "box-only" }]}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
            onStartShouldSetResponder={() => onTouch !== undefined}
            onResponderRelease={({ nativeEvent }) => onTouch?.(nativeEvent.locationX, nativeEvent.locationY, width)}
        >
            {width > 0 && (
                <Svg width={width} height={height}>
                    {children(width)}
                </Svg>
            )}
        </View>
    );
}
