import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Instant } from "@/src/model/entities";
import { Row } from "@/src/shared/atoms/Row";
import { Text } from "@/src/shared/atoms/Text";
import { Pip } from "@/src/shared/companion/Pip";
import { Card } from "@/src/shared/components/Card";
import { SPACE } from "@/src/shared/theme/tokens";
import { companionFor } from "../helpers/companion";
import type { Overview } from "../services/overview";

interface CompanionCardProps {
    overview: Overview;
    now: Instant;
}

export function CompanionCard({ overview, now }: CompanionCardProps): ReactNode {
    const { t } = useTranslation();
    const { mood, tip } = companionFor(overview, now);
    return (
        <Card>
            <Row testID="companion" gap="md">
                <Pip mood={mood} size={88} />
                <View accessible style={styles.words}>
                    <Text type="caption" tone="accent">
                        {t("today.pipSays")}
                    </Text>
                    <Text type="small">{t(`tips.${tip}`)}</Text>
                </View>
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({ words: { flex: 1, gap: SPACE.xs } });
