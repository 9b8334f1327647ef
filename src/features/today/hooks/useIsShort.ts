import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** On a short screen Today draws closer, so that the timer, all six buttons and the toast fit at once. */
export function useIsShort(): boolean {
    const { height, fontScale } = useWindowDimensions();
    const { top, bottom } = useSafeAreaInsets();
    return (height - top - bottom) / fontScale < 720;
}
