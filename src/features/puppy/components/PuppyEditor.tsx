import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Entry } from "@/src/model/documents";
import { Caption } from "@/src/shared/atoms/Caption";
import { FormScreen } from "@/src/shared/components/FormScreen";
import { PlanEndedNotice } from "@/src/shared/components/PlanEndedNotice";
import { TextField } from "@/src/shared/inputs/TextField";
import { goBack } from "@/src/shared/navigation";
import { useSpace } from "@/src/shared/providers/session";
import { changedFields } from "@/src/utils/changedFields";
import { usePuppyForm } from "../hooks/usePuppyForm";
import { editPuppy } from "../services/profile";
import { PuppyFields } from "./PuppyFields";

interface PuppyEditorProps {
    puppy: Entry<"puppies">;
}

export function PuppyEditor({ puppy }: PuppyEditorProps): ReactNode {
    const { t } = useTranslation();
    const space = useSpace();
    const [opened] = useState(puppy);
    const form = usePuppyForm(
        opened,
        (fields, photo) => editPuppy(space, puppy.id, changedFields(opened, fields), photo),
        goBack,
    );

    return (
        <FormScreen title={t("puppy.title")} form={form}>
            <PlanEndedNotice />
            <PuppyFields form={form} photoKey={puppy.photoKey} />
            <Caption>{t("puppy.forCareCard")}</Caption>
            <TextField
                multiline
                label={t("puppy.careNotes")}
                hint={t("puppy.careNotesHint")}
                {...form.field("careNotes")}
            />
            <TextField label={t("puppy.vetPhone")} inputMode="tel" {...form.field("vetPhone")} />
            <TextField label={t("puppy.microchip")} autoCorrect={false} {...form.field("microchip")} />
        </FormScreen>
    );
}
