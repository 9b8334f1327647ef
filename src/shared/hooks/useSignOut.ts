import { useTranslation } from "react-i18next";
import { useSession } from "@/src/shared/providers/session";
import { askFirst } from "@/src/shared/store/confirmation";
import { changeSettings } from "@/src/shared/store/settings";
import { hideToast } from "@/src/shared/store/toast";
import { sum } from "@/src/utils/lists";
import { useFailureToast } from "./useFailureToast";

export function useSignOut(): () => Promise<void> {
    const { t } = useTranslation();
    const session = useSession();
    const showFailure = useFailureToast();

    return async () => {
        const { spaces, online } = session.state.getState();
        const count = sum(spaces.map((space) => space.unsentCount));
        if (count > 0 || !online) {
            const message = count > 0 ? t("account.signOutUnsent", { count }) : t("account.signOutOffline");
            if (!(await askFirst({ title: t("account.signOutTitle"), message, yes: t("account.signOut") }))) return;
        }
        hideToast();
        changeSettings({ errand: undefined });
        await session.services.backend.accounts.signOut().catch(showFailure);
    };
}
