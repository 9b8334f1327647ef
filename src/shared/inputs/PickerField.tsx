import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { IconButton } from "@/src/shared/atoms/IconButton";
import type { Field } from "@/src/shared/hooks/useForm";
import { FONTS, SPACE, TOUCH, TYPE } from "@/src/shared/theme/tokens";
import { useTheme } from "@/src/shared/theme/useTheme";
import { FieldFrame } from "./FieldFrame";
import { SystemPicker } from "./SystemPicker";

interface PickerFieldProps extends Field<string> {
    label: string;
    /** The value is "YYYY-MM-DD" or "HH:mm", or empty. */
    mode: "date" | "time";
    optional?: boolean;
    fill?: boolean;
}

export function PickerField({ label, mode, optional, fill, value, onChange, error }: PickerFieldProps): ReactNode {
    const { t } = useTranslation();
    const { colors, scheme } = useTheme();
    const [focused, setFocused] = useState(false);

    return (
        <FieldFrame label={label} error={error} fill={fill} box={focused ? "focused" : "idle"}>
            {Platform.OS === "web" ? (
                <input
                    type={mode}
                    aria-label={label}
                    value={value}
                    onChange={(event) => onChange(event.target.value)}
                    onFocus={() => setFocused(true)}
                    onBlur={() => setFocused(false)}
                    style={{ ...BROWSER_INPUT, color: colors.text, colorScheme: scheme }}
                />
            ) : (
                <SystemPicker label={label} mode={mode} value={value} onChange={onChange} />
            )}
            {optional && value !== "" && (
                <IconButton
                    icon="close-circle"
                    tone="muted"
                    label={t("common.clear", { field: label })}
                    onPress={() => onChange("")}
                />
            )}
        </FieldFrame>
    );
}

const BROWSER_INPUT = {
    flex: 1,
    minWidth: 0,
    height: TOUCH,
    padding: `0 ${SPACE.sm}px 0 ${SPACE.sm + SPACE.xs}px`,
    border: 0,
    outline: 0,
    background: "none",
    fontFamily: FONTS.regular,
    fontSize: TYPE.body.fontSize,
};
