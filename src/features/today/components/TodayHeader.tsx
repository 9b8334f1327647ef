import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Day, Puppy } from "@/src/model/entities";
import { Chip } from "@/src/shared/atoms/Chip";
import { Icon } from "@/src/shared/atoms/Icon";
import { Row } from "@/src/shared/atoms/Row";
import { Tappable } from "@/src/shared/atoms/Tappable";
import { Text } from "@/src/shared/atoms/Text";
import { useFormat } from "@/src/shared/hooks/useFormat";
import { PuppyAvatar } from "@/src/shared/photos/PuppyAvatar";
import { useAccountState } from "@/src/shared/providers/session";
import { SPACE } from "@/src/shared/theme/tokens";
import { dotted } from "@/src/utils/text";
import { FamilySheet } from "./FamilySheet";

interface TodayHeaderProps {
    puppy?: Puppy;
    today: Day;
}

export function TodayHeader({ puppy, today }: TodayHeaderProps): ReactNode {
    const { t } = useTranslation();
    const format = useFormat();
    const hasSeveral = useAccountState(({ spaces }) => spaces.length > 1);
    const [switching, setSwitching] = useState(false);
    const age = format.age(puppy?.birthDate, today);

    return (
        <Row style={styles.header}>
            <Tappable
                aria-label={dotted(puppy?.name, age, t(hasSeveral ? "family.switch" : "puppy.title"))}
                onPress={() => (hasSeveral ? setSwitching(true) : router.push("/puppy"))}
                style={styles.puppy}
            >
                <PuppyAvatar photoKey={puppy?.photoKey} />
                <View style={styles.words}>
                    <Text type="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                        {puppy?.name}
                    </Text>
                    {age !== undefined && (
                        <Text type="tag" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                            {age}
                        </Text>
                    )}
                </View>
                {hasSeveral && <Icon name="chevron-down" tone="accent" />}
            </Tappable>
            <Chip icon="id-card-outline" label={t("care.title")} onPress={() => router.push("/care-card")} />
            {switching && <FamilySheet onClose={() => setSwitching(false)} />}
        </Row>
    );
}

const styles = StyleSheet.create({
    header: { flex: 1, marginRight: SPACE.sm },
    puppy: { flex: 1, flexDirection: "row", alignItems: "center", justifyContent: "flex-start", gap: SPACE.sm },
    words: { flexShrink: 1 },
});
