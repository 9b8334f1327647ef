import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/src/shared/atoms/Text";
import { FormScreen } from "@/src/shared/components/FormScreen";
import { useFormat } from "@/src/shared/hooks/useFormat";
import { abandonErrand, finishErrand } from "@/src/shared/navigation";
import { useSession } from "@/src/shared/providers/session";
import { useTheme } from "@/src/shared/theme/useTheme";
import { withoutUndefined } from "@/src/utils/withoutUndefined";
import { PuppyFields } from "../components/PuppyFields";
import { usePuppyForm } from "../hooks/usePuppyForm";
import { createSpace } from "../services/profile";

export default function CreateSpaceScreen(): ReactNode {
    const { t } = useTranslation();
    const session = useSession();
    const { paletteId } = useTheme();
    const { language } = useFormat();
    const form = usePuppyForm(
        undefined,
        (puppy, photo) => createSpace(session, { puppy: withoutUndefined(puppy), paletteId, language }, photo),
        finishErrand,
    );

    return (
        <FormScreen title={t("puppy.createTitle")} form={form} submitLabel={t("puppy.create")} onBack={abandonErrand}>
            <Text tone="muted">{t("puppy.createText")}</Text>
            <PuppyFields form={form} />
        </FormScreen>
    );
}
