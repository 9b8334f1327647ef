import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, StyleSheet } from "react-native";
import { Button } from "@/src/shared/atoms/Button";
import { Tappable } from "@/src/shared/atoms/Tappable";
import { Text } from "@/src/shared/atoms/Text";
import { Dialog } from "@/src/shared/components/Dialog";
import type { Field } from "@/src/shared/hooks/useForm";
import { useFormat } from "@/src/shared/hooks/useFormat";
import { SPACE } from "@/src/shared/theme/tokens";
import { useTheme } from "@/src/shared/theme/useTheme";
import { PLAIN_DAY, dayOf, instantOf, wallTimeOf } from "@/src/utils/time";

interface SystemPickerProps extends Field<string> {
    label: string;
    mode: "date" | "time";
}

/** Opens the phone's own picker: Android's dialog, or iOS's wheels in a dialog of ours. */
export function SystemPicker({ label, mode, value, onChange }: SystemPickerProps): ReactNode {
    const { t } = useTranslation();
    const format = useFormat();
    const { scheme } = useTheme();
    const [onWheels, setOnWheels] = useState<Date>();
    const isDate = mode === "date";
    const shown = value ? (isDate ? format.day(value) : format.wallTime(value)) : t("common.choose");

    function handlePick(picked: Date): void {
        setOnWheels(undefined);
        onChange((isDate ? dayOf : wallTimeOf)(picked.getTime()));
    }

    function handleOpen(): void {
        const start = value ? new Date(isDate ? instantOf(value, "12:00") : instantOf(PLAIN_DAY, value)) : new Date();
        Keyboard.dismiss();
        if (Platform.OS === "ios") return setOnWheels(start);
        DateTimePickerAndroid.open({
            mode,
            value: start,
            is24Hour: format.hour24,
            onValueChange: (_, picked) => handlePick(picked),
        });
    }

    return (
        <>
            <Tappable aria-label={label} aria-valuetext={shown} onPress={handleOpen} style={styles.value}>
                <Text tone={value ? "text" : "muted"}>{shown}</Text>
            </Tappable>
            {onWheels && (
                <Dialog title={label} onClose={() => setOnWheels(undefined)}>
                    <DateTimePicker
                        mode={mode}
                        display="spinner"
                        themeVariant={scheme}
                        value={onWheels}
                        onValueChange={(_, picked) => setOnWheels(picked)}
                        style={styles.wheels}
                    />
                    <Button label={t("common.done")} onPress={() => handlePick(onWheels)} />
                </Dialog>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    value: { flex: 1, paddingHorizontal: SPACE.sm + SPACE.xs },
    wheels: { alignSelf: "center" },
});
