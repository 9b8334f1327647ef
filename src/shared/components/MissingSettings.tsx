import type { ReactNode } from "react";
import { translatorFor } from "@/src/i18n/translator";
import { Text } from "@/src/shared/atoms/Text";
import { BareScreen } from "./BareScreen";
import { EmptyState } from "./EmptyState";

interface MissingSettingsProps {
    names: string[];
}

/** For whoever made the build, so it is in the language of the docs. */
export function MissingSettings({ names }: MissingSettingsProps): ReactNode {
    const { t } = translatorFor("en");
    return (
        <BareScreen>
            <EmptyState title={t("common.missingSettings.title")} text={t("common.missingSettings.text")}>
                <Text type="label" centered selectable>
                    {names.join("\n")}
                </Text>
            </EmptyState>
        </BareScreen>
    );
}
