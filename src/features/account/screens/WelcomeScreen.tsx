import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { Button } from "@/src/shared/atoms/Button";
import { IconTile } from "@/src/shared/atoms/IconTile";
import { Row } from "@/src/shared/atoms/Row";
import { Text } from "@/src/shared/atoms/Text";
import { PipInDisc } from "@/src/shared/companion/PipInDisc";
import { Screen } from "@/src/shared/components/Screen";
import { SPACE } from "@/src/shared/theme/tokens";

const PROMISES = [
    ["tap", "finger-print-outline"],
    ["shared", "people-outline"],
    ["vet", "medkit-outline"],
] as const;

export default function WelcomeScreen(): ReactNode {
    const { t } = useTranslation();
    const { height } = useWindowDimensions();

    return (
        <Screen
            footer={
                <>
                    <Button label={t("account.signUp")} onPress={() => router.push("/sign-up")} />
                    <Row wrap>
                        <Button
                            fill
                            look="outlined"
                            label={t("account.signIn")}
                            onPress={() => router.push("/sign-in")}
                        />
                        <Button
                            fill
                            look="outlined"
                            label={t("family.join.title")}
                            onPress={() => router.push("/join")}
                        />
                    </Row>
                </>
            }
        >
            <View style={styles.stage}>
                <PipInDisc mood="greeting" size={Math.min(240, height * 0.45 - 140)} />
                <Text role="heading" type="display" centered>
                    {t("common.appName")}
                </Text>
                <Text tone="muted" centered style={styles.tagline}>
                    {t("account.tagline")}
                </Text>
                {PROMISES.map(([key, icon]) => (
                    <Row key={key} gap="md">
                        <IconTile icon={icon} />
                        <Text type="label" fill>
                            {t(`account.promises.${key}`)}
                        </Text>
                    </Row>
                ))}
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    stage: {
        flexGrow: 1,
        width: "100%",
        maxWidth: 330,
        alignSelf: "center",
        justifyContent: "center",
        gap: SPACE.sm,
        paddingTop: SPACE.md,
    },
    tagline: { marginBottom: SPACE.md },
});
