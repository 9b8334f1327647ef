import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/src/shared/atoms/Text";
import { Screen } from "@/src/shared/components/Screen";
import { goBack } from "@/src/shared/navigation";
import { useSession, useSpace } from "@/src/shared/providers/session";
import { showToast } from "@/src/shared/store/toast";
import { DeletionForm } from "../components/DeletionForm";
import { deleteSpace } from "../services/deletion";

export default function DeleteSpaceScreen(): ReactNode {
    const { t } = useTranslation();
    const session = useSession();
    const space = useSpace();

    async function handleDelete(password: string): Promise<void> {
        await deleteSpace(session, space, password);
        showToast({ message: t("deletion.spaceDone") });
        if (session.state.getState().space) router.dismissTo("/today");
    }

    return (
        <Screen title={t("deletion.space")} onBack={goBack}>
            <Text>{t("deletion.spaceText")}</Text>
            <DeletionForm label={t("deletion.space")} space={space} onDelete={handleDelete} />
        </Screen>
    );
}
