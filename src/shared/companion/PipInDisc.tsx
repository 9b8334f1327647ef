import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "@/src/shared/theme/themedStyles";
import { RADIUS } from "@/src/shared/theme/tokens";
import type { Mood } from "./artwork";
import { Pip } from "./Pip";

interface PipInDiscProps {
    mood: Mood;
    size: number;
}

export function PipInDisc({ mood, size }: PipInDiscProps): ReactNode {
    const styles = useStyles();
    return (
        <View style={[styles.disc, { width: size, height: size }]}>
            <Pip mood={mood} size={size * 0.8} />
        </View>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    disc: {
        alignSelf: "center",
        alignItems: "center",
        justifyContent: "center",
        borderRadius: RADIUS.pill,
        backgroundColor: colors.wash,
    },
}));
