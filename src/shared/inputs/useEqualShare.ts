import { useWindowDimensions, type ViewStyle } from "react-native";

/** For options of equal width in a wrapping row: three to a line, or two where the text is set large. */
export function useEqualShare(): ViewStyle {
    return { flexGrow: 1, flexBasis: useWindowDimensions().fontScale > 1.15 ? "45%" : "30%" };
}
