import { LinearGradient } from "expo-linear-gradient";
import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Platform, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/src/shared/atoms/IconButton";
import { Row } from "@/src/shared/atoms/Row";
import { Text } from "@/src/shared/atoms/Text";
import { themedStyles } from "@/src/shared/theme/themedStyles";
import { COLUMN, SPACE } from "@/src/shared/theme/tokens";
import { useTheme } from "@/src/shared/theme/useTheme";
import { OfflineBanner } from "./OfflineBanner";

export interface ScreenProps {
    title?: string;
    onBack?(): void;
    /** In the header, after the title. */
    header?: ReactNode;
    /** Stays in view below the content, and above the keyboard. */
    footer?: ReactNode;
    /** The content is a list that scrolls by itself. */
    ownScroll?: boolean;
    children: ReactNode;
}

export function Screen({ title, onBack, header, footer, ownScroll, children }: ScreenProps): ReactNode {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const styles = useStyles();
    const { top, bottom, left, right } = useSafeAreaInsets();
    // In a browser, a tab that is not in front would otherwise stay within reach of the keyboard.
    const isHidden = !useIsFocused() && Platform.OS === "web";
    const clearOfHomeBar = { paddingBottom: bottom + SPACE.md };

    return (
        <KeyboardAvoidingView behavior="padding" style={[styles.screen, isHidden && styles.hidden]}>
            <LinearGradient colors={[colors.wash, colors.ground]} style={styles.wash} />
            <View style={[styles.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
                <OfflineBanner />
                {(title !== undefined || header !== undefined) && (
                    <Row gap="xs" style={[styles.header, onBack && styles.headerWithBack]}>
                        {onBack && <IconButton icon="chevron-back" label={t("common.back")} onPress={onBack} />}
                        {title !== undefined && (
                            <Text role="heading" type="heading" maxFontSizeMultiplier={1.4} numberOfLines={2} fill>
                                {title}
                            </Text>
                        )}
                        {header}
                    </Row>
                )}
                {ownScroll ? (
                    <View style={[styles.fill, COLUMN]}>{children}</View>
                ) : (
                    <ScrollView
                        tabIndex={0}
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={[styles.content, !footer && clearOfHomeBar]}
                    >
                        {children}
                    </ScrollView>
                )}
                {Boolean(footer) && <View style={[styles.footer, clearOfHomeBar]}>{footer}</View>}
            </View>
        </KeyboardAvoidingView>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.ground },
    hidden: { display: "none" },
    fill: { flex: 1 },
    wash: { position: "absolute", top: 0, left: 0, right: 0, height: 220 },
    header: { ...COLUMN, minHeight: 60, paddingVertical: SPACE.sm, paddingLeft: SPACE.md, paddingRight: SPACE.sm },
    headerWithBack: { paddingLeft: SPACE.xs },
    content: { ...COLUMN, flexGrow: 1, gap: SPACE.md, padding: SPACE.md, paddingTop: SPACE.xs },
    footer: { ...COLUMN, gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingTop: SPACE.sm },
}));
