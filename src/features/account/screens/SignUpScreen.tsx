import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LIMITS } from "@/src/model/limits";
import { signUpSchema } from "@/src/model/schemas/account";
import { Button } from "@/src/shared/atoms/Button";
import { Screen } from "@/src/shared/components/Screen";
import { Submit } from "@/src/shared/components/Submit";
import { useForm } from "@/src/shared/hooks/useForm";
import { PasswordField } from "@/src/shared/inputs/PasswordField";
import { TextField } from "@/src/shared/inputs/TextField";
import { goBack } from "@/src/shared/navigation";
import { useKeeper } from "@/src/shared/providers/session";
import { EmailField } from "../components/EmailField";
import { signUp } from "../helpers/arrival";

export default function SignUpScreen(): ReactNode {
    const { t } = useTranslation();
    const keeper = useKeeper();
    const form = useForm({
        initial: { displayName: "", email: "", password: "" },
        schema: signUpSchema,
        onSubmit: ({ displayName, email, password }) => signUp(keeper, displayName, email, password),
    });

    return (
        <Screen title={t("account.signUpTitle")} onBack={goBack}>
            <TextField
                label={t("account.name")}
                hint={t("account.nameHint")}
                autoComplete="given-name"
                autoCapitalize="words"
                {...form.field("displayName")}
            />
            <EmailField {...form.field("email")} />
            <PasswordField
                autoComplete="new-password"
                hint={t("account.passwordHint", { min: LIMITS.minPassword })}
                onSubmitEditing={form.submit}
                {...form.field("password")}
            />
            <Submit form={form} label={t("account.signUp")} />
            <Button look="text" label={t("account.haveAccount")} onPress={() => router.replace("/sign-in")} />
        </Screen>
    );
}
