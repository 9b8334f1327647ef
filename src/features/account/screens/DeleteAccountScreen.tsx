import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ownSpace } from "@/src/services/session/AccountSession";
import { Text } from "@/src/shared/atoms/Text";
import { Screen } from "@/src/shared/components/Screen";
import { goBack } from "@/src/shared/navigation";
import { useAccountState, useKeeper, useSession } from "@/src/shared/providers/session";
import { showToast } from "@/src/shared/store/toast";
import { DeletionForm } from "../components/DeletionForm";
import { deleteAccount } from "../services/deletion";

export default function DeleteAccountScreen(): ReactNode {
    const { t } = useTranslation();
    const keeper = useKeeper();
    const session = useSession();
    const owned = useAccountState(ownSpace);

    async function handleDelete(password: string): Promise<void> {
        await deleteAccount(keeper, session, password);
        showToast({ message: t("deletion.accountDone") });
    }

    return (
        <Screen title={t("deletion.account")} onBack={goBack}>
            <Text>{t("deletion.accountText")}</Text>
            {owned && <Text>{t("deletion.spaceText")}</Text>}
            <DeletionForm label={t("deletion.account")} space={owned} onDelete={handleDelete} />
        </Screen>
    );
}
