import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { themedStyles } from "@/src/shared/theme/themedStyles";
import { RADIUS, SPACE } from "@/src/shared/theme/tokens";

export interface SlicePlace {
    isFirst: boolean;
    isLast: boolean;
}

interface CardSliceProps extends SlicePlace {
    children: ReactNode;
}

/** One item of a virtualised list. A run of them looks like one card. */
export function CardSlice({ isFirst, isLast, children }: CardSliceProps): ReactNode {
    const styles = useStyles();
    return <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>{children}</View>;
}

const useStyles = themedStyles(({ colors }) => ({
    slice: {
        marginHorizontal: SPACE.md,
        paddingHorizontal: SPACE.sm + SPACE.xs,
        borderColor: colors.border,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderLeftWidth: 1,
        borderRightWidth: 1,
        backgroundColor: colors.card,
    },
    first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
    last: {
        borderBottomWidth: 1,
        borderBottomLeftRadius: RADIUS.lg,
        borderBottomRightRadius: RADIUS.lg,
        marginBottom: SPACE.md,
    },
}));
