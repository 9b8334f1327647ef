import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextField, type TextFieldProps } from "@/src/shared/inputs/TextField";

export function EmailField(props: Omit<TextFieldProps, "label">): ReactNode {
    const { t } = useTranslation();
    return (
        <TextField
            label={t("account.email")}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            {...props}
        />
    );
}
