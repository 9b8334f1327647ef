import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "@/src/shared/theme/tokens";
import { Text } from "./Text";

interface CaptionProps {
    children: string;
}

/** Names the group below it, and so sits closer to that than to the one above. */
export function Caption({ children }: CaptionProps): ReactNode {
    return (
        <Text role="heading" aria-level={2} type="caption" tone="muted" style={styles.caption}>
            {children}
        </Text>
    );
}

const styles = StyleSheet.create({ caption: { marginTop: SPACE.sm, marginBottom: -SPACE.sm, marginLeft: SPACE.xs } });
