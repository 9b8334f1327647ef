import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SEXES } from "@/src/model/entities";
import type { Form } from "@/src/shared/hooks/useForm";
import { Choice } from "@/src/shared/inputs/Choice";
import { PickerField } from "@/src/shared/inputs/PickerField";
import { TextField } from "@/src/shared/inputs/TextField";
import { PhotoField } from "@/src/shared/photos/PhotoField";
import type { PuppyDraft } from "../hooks/usePuppyForm";

interface PuppyFieldsProps {
    form: Form<PuppyDraft>;
    photoKey?: string;
}

export function PuppyFields({ form, photoKey }: PuppyFieldsProps): ReactNode {
    const { t } = useTranslation();
    return (
        <>
            <TextField label={t("puppy.name")} autoCapitalize="words" autoComplete="off" {...form.field("name")} />
            <PhotoField savedKey={photoKey} {...form.field("photo")} />
            <TextField label={t("puppy.breed")} autoCapitalize="words" {...form.field("breed")} />
            <Choice
                label={t("puppy.sex")}
                options={SEXES}
                nameOf={(sex) => t(`puppy.sexes.${sex}`)}
                {...form.field("sex")}
            />
            <PickerField optional mode="date" label={t("puppy.birthDate")} {...form.field("birthDate")} />
            <PickerField optional mode="date" label={t("puppy.homeDate")} {...form.field("homeDate")} />
        </>
    );
}
