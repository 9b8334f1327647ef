import { useTranslation } from "react-i18next";
import { askFirst } from "@/src/shared/store/confirmation";

export function useDiscardQuestion(): () => Promise<boolean> {
    const { t } = useTranslation();
    return () => askFirst(t("common.discard", { returnObjects: true }));
}
