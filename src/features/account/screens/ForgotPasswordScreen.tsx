import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { emailSchema } from "@/src/model/schemas/account";
import { Button } from "@/src/shared/atoms/Button";
import { Text } from "@/src/shared/atoms/Text";
import { EmptyState } from "@/src/shared/components/EmptyState";
import { Screen } from "@/src/shared/components/Screen";
import { Submit } from "@/src/shared/components/Submit";
import { useForm } from "@/src/shared/hooks/useForm";
import { goBack } from "@/src/shared/navigation";
import { useKeeper } from "@/src/shared/providers/session";
import { EmailField } from "../components/EmailField";

export default function ForgotPasswordScreen(): ReactNode {
    const { t, i18n } = useTranslation();
    const { accounts } = useKeeper().services.backend;
    const form = useForm({
        initial: { email: "" },
        schema: emailSchema,
        onSubmit: ({ email }) => accounts.sendPasswordReset(email, i18n.language),
    });

    return (
        <Screen title={t("account.reset.title")} onBack={goBack}>
            {form.saved ? (
                <EmptyState
                    mood="pleased"
                    title={t("account.reset.sentTitle")}
                    text={t("account.reset.sent", { email: form.values.email.trim() })}
                >
                    <Button label={t("common.done")} onPress={goBack} />
                </EmptyState>
            ) : (
                <>
                    <Text tone="muted">{t("account.reset.text")}</Text>
                    <EmailField onSubmitEditing={form.submit} {...form.field("email")} />
                    <Submit form={form} label={t("account.reset.send")} />
                </>
            )}
        </Screen>
    );
}
