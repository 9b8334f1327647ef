import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import { Text } from "./Text";

interface FigureProps {
    label: string;
    /** Left out when there is too little to work it out from. */
    value: string | undefined;
}

/** One number of a figures card. Figures share a wrapping row. */
export function Figure({ label, value }: FigureProps): ReactNode {
    const { t } = useTranslation();
    return (
        <View accessible style={styles.figure}>
            {value === undefined ? (
                <Text tone="muted">{t("common.notEnoughData")}</Text>
            ) : (
                <Text type="heading">{value}</Text>
            )}
            <Text type="fine" tone="muted">
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, flexBasis: 116, alignSelf: "flex-start" } });
