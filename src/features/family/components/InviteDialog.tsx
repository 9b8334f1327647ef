import { setStringAsync } from "expo-clipboard";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Share, StyleSheet, View } from "react-native";
import { SvgXml } from "react-native-svg";
import { renderSVG } from "uqr";
import { Button } from "@/src/shared/atoms/Button";
import { Notice } from "@/src/shared/atoms/Notice";
import { Row } from "@/src/shared/atoms/Row";
import { Text } from "@/src/shared/atoms/Text";
import { Dialog } from "@/src/shared/components/Dialog";
import { FIXED } from "@/src/shared/theme/palettes";
import { RADIUS, SPACE } from "@/src/shared/theme/tokens";
import { inviteLink } from "../services/membership";

const QR_SIZE = 160;

interface InviteDialogProps {
    code: string;
    onClose(): void;
}

export function InviteDialog({ code, onClose }: InviteDialogProps): ReactNode {
    const { t } = useTranslation();
    const [outcome, setOutcome] = useState<"copied" | "failed">();
    const link = inviteLink(code);
    const copied = outcome === "copied";
    const handleFailure = (): void => setOutcome("failed");

    return (
        <Dialog title={t("family.invites.dialogTitle")} onClose={onClose}>
            <View accessible role="img" aria-label={t("family.invites.qr", { link })} style={styles.qr}>
                <SvgXml xml={renderSVG(link, { ecc: "M", border: 0 })} width={QR_SIZE} height={QR_SIZE} />
            </View>
            <Text
                testID="invite-code"
                type="display"
                maxFontSizeMultiplier={1.2}
                centered
                selectable
                style={styles.code}
            >
                {code}
            </Text>
            {outcome === "failed" && <Notice tone="warning" text={t("common.cannotShare")} />}
            <Row wrap>
                <Button
                    fill
                    look="tinted"
                    icon={copied ? "checkmark" : "copy-outline"}
                    label={t(copied ? "common.copied" : "common.copy")}
                    onPress={() =>
                        setStringAsync(code).then((done) => setOutcome(done ? "copied" : "failed"), handleFailure)
                    }
                />
                <Button
                    fill
                    icon="share-outline"
                    label={t("common.share")}
                    onPress={() =>
                        Share.share({ message: t("family.invites.message", { code, link }) }).catch(handleFailure)
                    }
                />
            </Row>
            <Button look="text" label={t("common.done")} onPress={onClose} />
        </Dialog>
    );
}

const styles = StyleSheet.create({
    qr: { alignSelf: "center", padding: SPACE.md, borderRadius: RADIUS.md, backgroundColor: FIXED.white },
    code: { letterSpacing: SPACE.xs },
});
