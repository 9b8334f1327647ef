import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "@/src/shared/atoms/Chip";
import { Row } from "@/src/shared/atoms/Row";
import { Text } from "@/src/shared/atoms/Text";
import { useFailureToast } from "@/src/shared/hooks/useFailureToast";
import { useIsOwner, usePlanEnded, useSpace } from "@/src/shared/providers/session";
import { showToast } from "@/src/shared/store/toast";
import { themedStyles } from "@/src/shared/theme/themedStyles";
import { RADIUS, SPACE } from "@/src/shared/theme/tokens";

/** Says that the space is read-only, if it is. Only the owner is offered renewal. */
export function PlanEndedNotice(): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const space = useSpace();
    const isOwner = useIsOwner();
    const showFailure = useFailureToast();
    if (!usePlanEnded()) return null;

    function handleCheck(): void {
        space
            .refreshPlan()
            .then(() => showToast({ message: t(space.planEnded ? "plan.stillEnded" : "plan.renewed") }), showFailure);
    }

    return (
        <Row wrap style={styles.notice}>
            <View style={styles.words}>
                <Text type="label">{t(isOwner ? "plan.yoursEnded" : "plan.ownersEnded")}</Text>
                <Text type="small">{t("plan.readOnly")}</Text>
            </View>
            {isOwner ? (
                <Chip label={t("plan.renew")} onPress={() => router.push("/subscription")} />
            ) : (
                <Chip label={t("plan.checkAgain")} onPress={handleCheck} />
            )}
        </Row>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    notice: {
        paddingVertical: SPACE.sm,
        paddingHorizontal: SPACE.md,
        borderRadius: RADIUS.md,
        backgroundColor: colors.warningTint,
    },
    words: { flexGrow: 1, flexBasis: 160 },
}));
