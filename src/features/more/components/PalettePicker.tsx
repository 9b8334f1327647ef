import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/src/shared/atoms/Button";
import { Icon } from "@/src/shared/atoms/Icon";
import { Notice } from "@/src/shared/atoms/Notice";
import { Row } from "@/src/shared/atoms/Row";
import { Tappable } from "@/src/shared/atoms/Tappable";
import { Text } from "@/src/shared/atoms/Text";
import { PipInDisc } from "@/src/shared/companion/PipInDisc";
import { Card } from "@/src/shared/components/Card";
import { useFailureToast } from "@/src/shared/hooks/useFailureToast";
import { useTask } from "@/src/shared/hooks/useTask";
import { useIsOwner, useSpace, useSpaceState } from "@/src/shared/providers/session";
import { changeSettings } from "@/src/shared/store/settings";
import { PALETTES, PALETTE_IDS } from "@/src/shared/theme/palettes";
import { RADIUS, SPACE, TOUCH } from "@/src/shared/theme/tokens";
import { useTheme } from "@/src/shared/theme/useTheme";

export function PalettePicker(): ReactNode {
    const { t } = useTranslation();
    const showFailure = useFailureToast();
    const { paletteId, scheme } = useTheme();
    const { spaceId, services } = useSpace();
    const isOwner = useIsOwner();
    const familyPalette = useSpaceState(({ space }) => space?.paletteId);
    const sharing = useTask();

    return (
        <Card icon="color-palette-outline" title={t("settings.palette")}>
            <PipInDisc key={paletteId} mood="greeting" size={132} />
            <Row wrap gap="xs" role="radiogroup" aria-label={t("settings.palette")}>
                {PALETTE_IDS.map((id) => (
                    <Tappable
                        key={id}
                        role="radio"
                        aria-checked={id === paletteId}
                        onPress={() => changeSettings({ paletteId: id }, showFailure)}
                        style={styles.option}
                    >
                        <View
                            style={[
                                styles.swatch,
                                {
                                    backgroundColor: PALETTES[id][scheme].accent,
                                    borderColor: PALETTES[id][scheme].wash,
                                },
                            ]}
                        >
                            {id === paletteId && <Icon name="checkmark" tone="onAccent" />}
                        </View>
                        <Text type="fine" tone={id === paletteId ? "text" : "muted"}>
                            {t(`settings.palettes.${id}`)}
                        </Text>
                    </Tappable>
                ))}
            </Row>
            <Notice tone="danger" text={sharing.error} />
            {isOwner && familyPalette !== paletteId && (
                <Button
                    look="tinted"
                    label={t("settings.makeDefault")}
                    busy={sharing.busy}
                    onPress={() => sharing.run(() => services.backend.directory.savePalette(spaceId, paletteId))}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    option: { flexGrow: 1, alignItems: "center", gap: SPACE.xs },
    swatch: {
        width: TOUCH,
        height: TOUCH,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: RADIUS.pill,
        borderWidth: 5,
    },
});
