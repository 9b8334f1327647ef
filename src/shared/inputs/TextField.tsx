import { createContext, createElement, use, useState, type ComponentType, type Context, type ReactNode } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { Text } from "@/src/shared/atoms/Text";
import type { Field } from "@/src/shared/hooks/useForm";
import { FONTS, SPACE, TYPE } from "@/src/shared/theme/tokens";
import { useTheme } from "@/src/shared/theme/useTheme";
import { FieldFrame } from "./FieldFrame";

type Input = ComponentType<TextInputProps>;

/** A sheet puts its own input component here. */
export const InputContext: Context<Input> = createContext<Input>(TextInput);

export interface TextFieldProps extends Field<string>, Omit<TextInputProps, "value" | "onChange" | "style"> {
    label: string;
    hint?: string;
    unit?: string;
    fill?: boolean;
}

/** Takes no `maxLength`: that would cut a pasted text silently, so the schema reports the limit instead. */
export function TextField({ label, error, hint, unit, fill, onChange, children, ...rest }: TextFieldProps): ReactNode {
    const { colors, scheme } = useTheme();
    const [focused, setFocused] = useState(false);
    const props: TextInputProps = {
        "aria-label": label,
        keyboardAppearance: scheme,
        maxFontSizeMultiplier: 2,
        placeholderTextColor: colors.muted,
        onChangeText: onChange,
        onFocus: () => setFocused(true),
        onBlur: () => setFocused(false),
        style: [styles.input, { color: colors.text }, rest.multiline && styles.multiline],
        ...rest,
    };

    return (
        <FieldFrame label={label} error={error} hint={hint} fill={fill} box={focused ? "focused" : "idle"}>
            {createElement(use(InputContext), props)}
            {unit !== undefined && (
                <Text type="small" tone="muted" style={styles.unit}>
                    {unit}
                </Text>
            )}
            {children}
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    input: {
        flex: 1,
        minWidth: 0,
        padding: SPACE.sm + SPACE.xs,
        fontFamily: FONTS.regular,
        fontSize: TYPE.body.fontSize,
        // The frame shows the focus.
        outlineStyle: "solid",
        outlineWidth: 0,
    },
    multiline: { minHeight: 104, maxHeight: 220, textAlignVertical: "top" },
    unit: { paddingRight: SPACE.md, flexShrink: 0 },
});
