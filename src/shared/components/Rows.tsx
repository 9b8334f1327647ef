import { Children, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { themedStyles } from "@/src/shared/theme/themedStyles";
import { SPACE } from "@/src/shared/theme/tokens";

interface RowsProps {
    children: ReactNode;
}

/** The rows of a card, with hairlines between them. */
export function Rows({ children }: RowsProps): ReactNode {
    const styles = useStyles();
    return (
        <View style={styles.rows}>
            {Children.toArray(children)
                .filter(isValidElement)
                .map((row, index) => (
                    <View key={row.key} style={index > 0 && styles.line}>
                        {row}
                    </View>
                ))}
        </View>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    rows: { marginVertical: -SPACE.sm - 2 },
    line: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
}));
