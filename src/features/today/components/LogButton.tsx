import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { EventKind } from "@/src/model/entities";
import { Icon } from "@/src/shared/atoms/Icon";
import { KIND_ICONS } from "@/src/shared/atoms/KindTile";
import { Tappable } from "@/src/shared/atoms/Tappable";
import { Text } from "@/src/shared/atoms/Text";
import { RADIUS, SPACE } from "@/src/shared/theme/tokens";
import { useTheme } from "@/src/shared/theme/useTheme";
import { useIsShort } from "../hooks/useIsShort";

const ONE_LINE = {
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.3,
    adjustsFontSizeToFit: true,
    minimumFontScale: 0.8,
    centered: true,
};

interface LogButtonProps {
    kind: EventKind;
    /** When this kind was last logged, and by whom. */
    when?: string;
    name?: string;
    onLog(kind: EventKind): void;
    onLogEarlier(kind: EventKind): void;
}

export function LogButton({ kind, when, name, onLog, onLogEarlier }: LogButtonProps): ReactNode {
    const { t } = useTranslation();
    const { ink, tint } = useTheme().kinds[kind];
    const isShort = useIsShort();
    const label = t("today.log", { kind: t(`kinds.${kind}`) });

    return (
        <Tappable
            aria-label={when && name ? `${label}, ${t("today.last", { when, name })}` : label}
            accessibilityActions={[{ name: "logEarlier", label: t("today.logEarlier") }]}
            onAccessibilityAction={() => onLogEarlier(kind)}
            onPress={() => onLog(kind)}
            onLongPress={() => onLogEarlier(kind)}
            style={[styles.button, { backgroundColor: tint, minHeight: isShort ? 72 : 108 }]}
        >
            <View style={[styles.face, isShort && styles.faceInLine]}>
                <Icon name={KIND_ICONS[kind]} size={isShort ? 18 : 30} color={ink} />
                <Text type="strong" color={ink} {...ONE_LINE}>
                    {t(`kinds.${kind}`)}
                </Text>
            </View>
            {when !== undefined && (
                <>
                    <Text type="fine" {...ONE_LINE}>
                        {when}
                    </Text>
                    <Text type="fine" tone="muted" {...ONE_LINE} adjustsFontSizeToFit={false}>
                        {name}
                    </Text>
                </>
            )}
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: {
        flexGrow: 1,
        flexBasis: "30%",
        alignSelf: "stretch",
        paddingVertical: SPACE.xs,
        paddingHorizontal: 2,
        borderRadius: RADIUS.lg,
        userSelect: "none",
    },
    face: { alignItems: "center", justifyContent: "center" },
    faceInLine: { flexDirection: "row", gap: SPACE.xs },
});
