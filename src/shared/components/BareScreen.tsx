import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { themedStyles } from "@/src/shared/theme/themedStyles";
import { SPACE } from "@/src/shared/theme/tokens";

interface BareScreenProps {
    children: ReactNode;
}

/** A screen that needs neither the router nor a session, for when those cannot be had. */
export function BareScreen({ children }: BareScreenProps): ReactNode {
    const styles = useStyles();
    return <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>;
}

const useStyles = themedStyles(({ colors }) => ({
    content: { flexGrow: 1, padding: SPACE.lg, backgroundColor: colors.ground },
}));
