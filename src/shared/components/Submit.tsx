import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/shared/atoms/Button";
import { Notice } from "@/src/shared/atoms/Notice";
import type { FormStatus } from "@/src/shared/hooks/useForm";

interface SubmitProps {
    form: FormStatus;
    label?: string;
    danger?: boolean;
}

/** A form's button, with the reason above it when the form was refused. */
export function Submit({ form, label, danger }: SubmitProps): ReactNode {
    const { t } = useTranslation();
    return (
        <>
            <Notice tone="danger" text={form.error} />
            <Button label={label ?? t("common.save")} busy={form.busy} danger={danger} onPress={form.submit} />
        </>
    );
}
