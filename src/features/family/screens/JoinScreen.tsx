import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/src/shared/atoms/Text";
import { Screen } from "@/src/shared/components/Screen";
import { abandonErrand } from "@/src/shared/navigation";
import { useSettings } from "@/src/shared/store/settings";
import { JoinForm } from "../components/JoinForm";

export default function JoinScreen(): ReactNode {
    const { t } = useTranslation();
    const linked = useLocalSearchParams().code?.toString();
    const remembered = useSettings(({ errand }) => (errand?.to === "join" ? errand.code : ""));

    return (
        <Screen title={t("family.join.title")} onBack={abandonErrand}>
            <Text tone="muted">{t("family.join.text")}</Text>
            <JoinForm key={linked} initialCode={linked ?? remembered} />
        </Screen>
    );
}
