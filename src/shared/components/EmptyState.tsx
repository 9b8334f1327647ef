import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/src/shared/atoms/Text";
import type { Mood } from "@/src/shared/companion/artwork";
import { PipInDisc } from "@/src/shared/companion/PipInDisc";
import { SPACE } from "@/src/shared/theme/tokens";

interface EmptyStateProps {
    title: string;
    text: string;
    mood?: Mood;
    /** What to do next. */
    children?: ReactNode;
}

export function EmptyState({ title, text, mood = "curious", children }: EmptyStateProps): ReactNode {
    return (
        <View style={styles.box}>
            <PipInDisc mood={mood} size={132} />
            <Text role="heading" aria-level={2} type="title" centered style={styles.title}>
                {title}
            </Text>
            <Text tone="muted" centered style={styles.text}>
                {text}
            </Text>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    box: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACE.sm, paddingVertical: SPACE.lg },
    title: { marginTop: SPACE.sm, maxWidth: "100%" },
    text: { width: "100%", maxWidth: 320, marginBottom: SPACE.sm },
});
