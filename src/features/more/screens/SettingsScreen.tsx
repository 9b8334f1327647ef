import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LANGUAGES } from "@/src/model/starterRoutine";
import { WEIGHT_UNITS } from "@/src/model/weight";
import { Card } from "@/src/shared/components/Card";
import { Screen } from "@/src/shared/components/Screen";
import { useFailureToast } from "@/src/shared/hooks/useFailureToast";
import { useFormat } from "@/src/shared/hooks/useFormat";
import { Choice } from "@/src/shared/inputs/Choice";
import { goBack } from "@/src/shared/navigation";
import { changeSettings, useSettings } from "@/src/shared/store/settings";
import { PalettePicker } from "../components/PalettePicker";

export default function SettingsScreen(): ReactNode {
    const { t } = useTranslation();
    const showFailure = useFailureToast();
    const format = useFormat();
    const settings = useSettings();

    return (
        <Screen title={t("settings.title")} onBack={goBack}>
            <PalettePicker />
            <Card>
                <Choice
                    label={t("settings.appearance")}
                    options={["system", "light", "dark"]}
                    nameOf={(option) => t(`settings.options.${option}`)}
                    value={settings.appearance}
                    onChange={(appearance) => changeSettings({ appearance }, showFailure)}
                />
                <Choice
                    label={t("settings.language")}
                    options={["system", ...LANGUAGES]}
                    nameOf={(option) => t(`settings.options.${option}`)}
                    value={settings.language ?? "system"}
                    onChange={(language) =>
                        changeSettings({ language: language === "system" ? undefined : language }, showFailure)
                    }
                />
                <Choice
                    label={t("settings.units")}
                    options={WEIGHT_UNITS}
                    nameOf={(option) => t(`settings.options.${option}`)}
                    value={format.weightUnit}
                    onChange={(weightUnit) => changeSettings({ weightUnit }, showFailure)}
                />
            </Card>
        </Screen>
    );
}
