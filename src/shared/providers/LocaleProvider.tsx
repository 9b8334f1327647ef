import { useCalendars, useLocales } from "expo-localization";
import { useMemo, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { createFormat } from "@/src/i18n/format";
import { translatorFor } from "@/src/i18n/translator";
import { regionalHabits } from "@/src/i18n/habits";
import { FormatContext } from "@/src/shared/hooks/useFormat";
import { useSettings } from "@/src/shared/store/settings";

interface LocaleProviderProps {
    children: ReactNode;
}

export function LocaleProvider({ children }: LocaleProviderProps): ReactNode {
    const locales = useLocales();
    const [{ uses24hourClock }] = useCalendars();
    const language = useSettings((settings) => settings.language);
    const weightUnit = useSettings((settings) => settings.weightUnit);
    const format = useMemo(
        () => createFormat(regionalHabits(locales, uses24hourClock, { language, weightUnit })),
        [locales, uses24hourClock, language, weightUnit],
    );

    return (
        <I18nextProvider i18n={translatorFor(format.language)}>
            <FormatContext value={format}>{children}</FormatContext>
        </I18nextProvider>
    );
}
