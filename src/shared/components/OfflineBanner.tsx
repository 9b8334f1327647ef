import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "@/src/shared/atoms/Icon";
import { Row } from "@/src/shared/atoms/Row";
import { Text } from "@/src/shared/atoms/Text";
import { useAccountState } from "@/src/shared/providers/session";
import { themedStyles } from "@/src/shared/theme/themedStyles";
import { SPACE } from "@/src/shared/theme/tokens";

export function OfflineBanner(): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    if (!useAccountState(({ online }) => !online)) return null;

    return (
        <Row aria-live="polite" style={styles.banner}>
            <Icon name="cloud-offline-outline" size={14} tone="warning" />
            <Text type="tag" tone="warning" maxFontSizeMultiplier={1.4}>
                {t("common.offline")}
            </Text>
        </Row>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    banner: {
        justifyContent: "center",
        paddingVertical: SPACE.xs,
        paddingHorizontal: SPACE.md,
        backgroundColor: colors.warningTint,
    },
}));
