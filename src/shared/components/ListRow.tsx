import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { Row } from "@/src/shared/atoms/Row";
import { Tappable } from "@/src/shared/atoms/Tappable";
import { Text } from "@/src/shared/atoms/Text";
import { SPACE } from "@/src/shared/theme/tokens";

interface ListRowProps extends Omit<ViewProps, "style"> {
    title: string;
    detail?: string;
    lead?: ReactNode;
    /** Beside the title. */
    badge?: ReactNode;
    trail?: ReactNode;
    onPress?(): void;
}

export function ListRow({ title, detail, lead, badge, trail, onPress, children, ...rest }: ListRowProps): ReactNode {
    const content = (
        <>
            {lead}
            <View style={styles.words}>
                <Row wrap style={styles.heading}>
                    <Text type="strong">{title}</Text>
                    {badge}
                </Row>
                {Boolean(detail) && (
                    <Text type="small" tone="muted">
                        {detail}
                    </Text>
                )}
                {children}
            </View>
            {trail}
        </>
    );

    return onPress ? (
        <Tappable onPress={() => onPress()} style={styles.row} {...rest}>
            {content}
        </Tappable>
    ) : (
        <View style={styles.row} {...rest}>
            {content}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: SPACE.sm + SPACE.xs, paddingVertical: SPACE.sm + 2 },
    words: { flex: 1 },
    heading: { rowGap: 0 },
});
