import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Svg } from "react-native-svg";
import { Row } from "@/src/shared/atoms/Row";
import { Text } from "@/src/shared/atoms/Text";
import type { MarkKind } from "../helpers/rhythm";
import { Marks } from "./Marks";

interface LegendProps {
    kinds: readonly MarkKind[];
}

export function Legend({ kinds }: LegendProps): ReactNode {
    const { t } = useTranslation();
    return (
        <Row wrap aria-hidden>
            {kinds.map((kind) => (
                <Row key={kind} gap="xs">
                    <Svg width={14} height={14} viewBox="-5 -5 10 10">
                        <Marks kind={kind} points={[{ x: 0, y: 0 }]} />
                    </Svg>
                    <Text type="fine" tone="muted">
                        {t(kind === "accident" ? "potty.accident" : `kinds.${kind}`)}
                    </Text>
                </Row>
            ))}
        </Row>
    );
}
