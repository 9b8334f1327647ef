import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useReducedMotion, type CSSAnimationKeyframes } from "react-native-reanimated";
import { Path, Svg } from "react-native-svg";
import { useTheme } from "@/src/shared/theme/useTheme";
import { TAIL, body, head, trimmings, type Mood, type Shape } from "./artwork";

/** Pip moves for about this long in a new mood and then rests, which spares the battery and the eye. */
const LIVELY_FOR = 4800;

interface Motion {
    /** The resting angle, in degrees. */
    rest: number;
    period: number;
    keyframes: CSSAnimationKeyframes;
}

function sway(rest: number, swing: number, period: number): Motion {
    return { rest, period, keyframes: { "50%": { transform: [{ rotate: `${rest + swing}deg` }] } } };
}

const MOTIONS: Record<Mood, { head: Motion; tail: Motion }> = {
    greeting: { head: sway(-3, 6, 2400), tail: sway(0, 14, 600) },
    curious: { head: sway(-9, 4, 2400), tail: sway(0, 8, 1200) },
    pleased: { head: sway(4, -8, 1200), tail: sway(-2, 18, 400) },
    proud: { head: sway(0, -3, 2400), tail: sway(-4, 12, 800) },
    asleep: { head: sway(9, 2, 4800), tail: sway(32, 2, 4800) },
};

interface PipProps {
    mood: Mood;
    size: number;
}

/** The companion. Decoration only: whatever it says stands beside it as text. */
export function Pip({ mood, size }: PipProps): ReactNode {
    const { accent } = useTheme().colors;
    return (
        <View aria-hidden testID={`pip-${mood}`} style={{ width: size, height: size }}>
            <Layer shapes={TAIL} motion={MOTIONS[mood].tail} pivot="67% 82%" />
            <Layer shapes={[...body(accent), ...trimmings(mood, accent)]} />
            <Layer shapes={head(mood)} motion={MOTIONS[mood].head} pivot="50% 56%" />
        </View>
    );
}

interface LayerProps {
    shapes: Shape[];
    motion?: Motion;
    pivot?: string;
}

function Layer({ shapes, motion, pivot }: LayerProps): ReactNode {
    const keepStill = useReducedMotion();
    return (
        <Animated.View
            style={[
                StyleSheet.absoluteFill,
                motion && { transformOrigin: pivot, transform: [{ rotate: `${motion.rest}deg` }] },
                motion &&
                    !keepStill && {
                        animationName: motion.keyframes,
                        animationDuration: motion.period,
                        animationIterationCount: LIVELY_FOR / motion.period,
                        animationTimingFunction: "ease-in-out",
                    },
            ]}
        >
            <Svg viewBox="0 0 200 200" width="100%" height="100%">
                {shapes.map((shape) => (
                    <Path key={shape.d} strokeLinecap="round" strokeLinejoin="round" {...shape} />
                ))}
            </Svg>
        </Animated.View>
    );
}
