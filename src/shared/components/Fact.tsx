import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Row } from "@/src/shared/atoms/Row";
import { Text } from "@/src/shared/atoms/Text";
import { SPACE } from "@/src/shared/theme/tokens";

interface FactProps {
    label: string;
    value: string;
}

export function Fact({ label, value }: FactProps): ReactNode {
    return (
        <Row wrap style={styles.fact}>
            <Text tone="muted">{label}</Text>
            <Text type="strong" selectable>
                {value}
            </Text>
        </Row>
    );
}

const styles = StyleSheet.create({
    fact: { justifyContent: "space-between", rowGap: 0, paddingVertical: SPACE.sm + SPACE.xs },
});
