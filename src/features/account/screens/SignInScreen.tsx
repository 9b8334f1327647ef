import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { signInSchema } from "@/src/model/schemas/account";
import { Button } from "@/src/shared/atoms/Button";
import { Screen } from "@/src/shared/components/Screen";
import { Submit } from "@/src/shared/components/Submit";
import { useForm } from "@/src/shared/hooks/useForm";
import { PasswordField } from "@/src/shared/inputs/PasswordField";
import { goBack } from "@/src/shared/navigation";
import { useKeeper } from "@/src/shared/providers/session";
import { EmailField } from "../components/EmailField";
import { signIn } from "../helpers/arrival";

export default function SignInScreen(): ReactNode {
    const { t } = useTranslation();
    const keeper = useKeeper();
    const form = useForm({
        initial: { email: "", password: "" },
        schema: signInSchema,
        onSubmit: ({ email, password }) => signIn(keeper, email, password),
    });

    return (
        <Screen title={t("account.signInTitle")} onBack={goBack}>
            <EmailField {...form.field("email")} />
            <PasswordField onSubmitEditing={form.submit} {...form.field("password")} />
            <Submit form={form} label={t("account.signIn")} />
            <Button look="text" label={t("account.forgot")} onPress={() => router.push("/forgot-password")} />
        </Screen>
    );
}
