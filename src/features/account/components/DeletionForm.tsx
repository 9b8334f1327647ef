import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { object, string } from "yup";
import { exportBackup } from "@/src/features/backup/services/exportBackup";
import { problem } from "@/src/model/problems";
import { password } from "@/src/model/schemas/account";
import type { SpaceSession } from "@/src/services/session/SpaceSession";
import { Notice } from "@/src/shared/atoms/Notice";
import { ExportCard } from "@/src/shared/components/ExportCard";
import { Submit } from "@/src/shared/components/Submit";
import { useForm } from "@/src/shared/hooks/useForm";
import { PasswordField } from "@/src/shared/inputs/PasswordField";
import { TextField } from "@/src/shared/inputs/TextField";
import { fold } from "@/src/utils/text";

interface DeletionFormProps {
    label: string;
    /** The space that would go, if any. Its owner must also type a word. */
    space?: SpaceSession;
    onDelete(password: string): Promise<void>;
}

export function DeletionForm({ label, space, onDelete }: DeletionFormProps): ReactNode {
    const { t } = useTranslation();
    const word = t("deletion.word");
    const form = useForm({
        initial: { typed: "", password: "" },
        schema: object({
            password,
            typed: string().test(
                "word",
                problem("mismatch", word),
                (typed = "") => !space || fold(typed) === fold(word),
            ),
        }),
        onSubmit: (values) => onDelete(values.password),
    });

    return (
        <>
            {space && (
                <>
                    <ExportCard
                        icon="archive-outline"
                        title={t("deletion.backupTitle")}
                        text={t("backup.exportText")}
                        label={t("backup.export")}
                        onExport={() => exportBackup(space)}
                    />
                    <TextField
                        label={t("deletion.type", { word })}
                        autoCapitalize="characters"
                        autoCorrect={false}
                        {...form.field("typed")}
                    />
                </>
            )}
            <PasswordField {...form.field("password")} />
            <Notice tone="warning" text={t("deletion.billing")} />
            <Submit danger form={form} label={label} />
        </>
    );
}
