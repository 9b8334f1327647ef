import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { reasonOf } from "@/src/model/Failure";
import { showToast } from "@/src/shared/store/toast";

/** A `catch` handler for one-tap actions, which have no form to show their failure in. */
export function useFailureToast(): (error: unknown) => void {
    const { t } = useTranslation();
    return useCallback((error) => showToast({ message: t(`errors.${reasonOf(error)}`), isError: true }), [t]);
}
