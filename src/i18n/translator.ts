import { createInstance, type i18n } from "i18next";
import type { Language } from "@/src/model/starterRoutine";
import { de } from "./locales/de";
import { en } from "./locales/en";

declare module "i18next" {
    interface CustomTypeOptions {
        resources: { translation: typeof en };
    }
}

const resources = { en: { translation: en }, de: { translation: de } };
const translators = new Map<Language, i18n>();

export function translatorFor(language: Language): i18n {
    let translator = translators.get(language);
    if (!translator) {
        translator = createInstance();
        // React and the report's template do the escaping.
        void translator.init({ lng: language, resources, initAsync: false, interpolation: { escapeValue: false } });
        translators.set(language, translator);
    }
    return translator;
}
