import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { useStore } from "zustand";
import { inviteCode } from "@/src/model/schemas/fields";
import { Button } from "@/src/shared/atoms/Button";
import { Notice } from "@/src/shared/atoms/Notice";
import { Submit } from "@/src/shared/components/Submit";
import { useForm } from "@/src/shared/hooks/useForm";
import { TextField } from "@/src/shared/inputs/TextField";
import { finishErrand } from "@/src/shared/navigation";
import { useKeeper } from "@/src/shared/providers/session";
import { changeSettings } from "@/src/shared/store/settings";
import { joinSpace } from "../services/membership";

const schema = object({ code: inviteCode });

interface JoinFormProps {
    initialCode: string;
}

export function JoinForm({ initialCode }: JoinFormProps): ReactNode {
    const { t } = useTranslation();
    const { session } = useStore(useKeeper().state);

    function getAccountFirst(screen: "/sign-up" | "/sign-in", code: string): void {
        changeSettings({ errand: { to: "join", code } });
        router.push(screen);
    }

    const form = useForm({
        initial: { code: initialCode },
        schema,
        onSubmit: async ({ code }) =>
            session ? joinSpace(session, code).then(finishErrand) : getAccountFirst("/sign-up", code),
    });

    return (
        <>
            <TextField
                label={t("family.join.code")}
                autoCapitalize="characters"
                autoCorrect={false}
                autoComplete="off"
                onSubmitEditing={form.submit}
                {...form.field("code")}
            />
            {session ? (
                <Submit form={form} label={t("family.join.join")} />
            ) : (
                <>
                    <Notice text={t("family.join.accountFirst")} />
                    <Button label={t("account.signUp")} onPress={() => getAccountFirst("/sign-up", form.values.code)} />
                    <Button
                        look="outlined"
                        label={t("account.signIn")}
                        onPress={() => getAccountFirst("/sign-in", form.values.code)}
                    />
                </>
            )}
        </>
    );
}
