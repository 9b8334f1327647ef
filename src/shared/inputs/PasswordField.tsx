import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/src/shared/atoms/IconButton";
import { TextField, type TextFieldProps } from "./TextField";

export function PasswordField(props: Omit<TextFieldProps, "label">): ReactNode {
    const { t } = useTranslation();
    const [shown, setShown] = useState(false);
    return (
        <TextField
            label={t("account.password")}
            secureTextEntry={!shown}
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="current-password"
            {...props}
        >
            <IconButton
                icon={shown ? "eye-off-outline" : "eye-outline"}
                tone="muted"
                label={t(shown ? "account.hideTyped" : "account.showTyped")}
                onPress={() => setShown(!shown)}
            />
        </TextField>
    );
}
