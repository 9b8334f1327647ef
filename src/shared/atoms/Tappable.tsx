import type { ReactNode } from "react";
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { TOUCH } from "@/src/shared/theme/tokens";

export interface TappableProps extends Omit<PressableProps, "style" | "children"> {
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
}

/** The base of every control: a button unless told otherwise, large enough for a thumb, and visibly pressed. */
export function Tappable({ role = "button", style, ...rest }: TappableProps): ReactNode {
    return (
        <Pressable role={role} style={({ pressed }) => [styles.target, style, pressed && styles.pressed]} {...rest} />
    );
}

const styles = StyleSheet.create({
    target: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: "center" },
    pressed: { opacity: 0.6 },
});
