import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { nameSchema } from "@/src/model/schemas/account";
import { Sheet } from "@/src/shared/components/Sheet";
import { Submit } from "@/src/shared/components/Submit";
import { useForm } from "@/src/shared/hooks/useForm";
import { TextField } from "@/src/shared/inputs/TextField";
import { useKeeper, useSession, useSpace } from "@/src/shared/providers/session";

interface RenameSheetProps {
    onClose(): void;
}

export function RenameSheet({ onClose }: RenameSheetProps): ReactNode {
    const { t } = useTranslation();
    const keeper = useKeeper();
    const session = useSession();
    const form = useForm({
        initial: { displayName: useSpace().me.displayName },
        schema: nameSchema,
        onSubmit: ({ displayName }) => keeper.rename(session, displayName),
        onSaved: onClose,
    });

    return (
        <Sheet title={t("family.rename")} dirty={form.dirty} onClose={onClose}>
            <TextField
                label={t("account.name")}
                hint={t("family.renameHint")}
                autoCapitalize="words"
                onSubmitEditing={form.submit}
                {...form.field("displayName")}
            />
            <Submit form={form} />
        </Sheet>
    );
}
