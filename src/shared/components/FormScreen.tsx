import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDiscardQuestion } from "@/src/shared/hooks/useDiscardQuestion";
import type { FormStatus } from "@/src/shared/hooks/useForm";
import { goBack } from "@/src/shared/navigation";
import { Screen, type ScreenProps } from "./Screen";
import { Submit } from "./Submit";

interface FormScreenProps extends Pick<ScreenProps, "title" | "header" | "onBack" | "children"> {
    form: FormStatus;
    submitLabel?: string;
}

/** A screen that is one form. Leaving it by button, swipe or Android's back key asks before discarding changes. */
export function FormScreen({ form, submitLabel, onBack = goBack, ...screen }: FormScreenProps): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const mayDiscard = useDiscardQuestion();

    usePreventRemove(form.dirty && !form.saved, async ({ data }) => {
        if (await mayDiscard()) navigation.dispatch(data.action);
    });

    // The field at fault may be scrolled out of view.
    const error = form.flawed ? t("common.checkFields") : form.error;
    return <Screen {...screen} onBack={onBack} footer={<Submit form={{ ...form, error }} label={submitLabel} />} />;
}
