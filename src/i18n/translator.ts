import { createInstance, type i18n } from "i18next";
import type { Language } from "@/src/model/starterRoutine";
import { madeOnce } from "@/src/utils/madeOnce";
import { de } from "./locales/de";
import { en } from "./locales/en";

declare module "i18next" {
    interface CustomTypeOptions {
        resources: { translation: typeof en };
    }
}

const resources = { en: { translation: en }, de: { translation: de } };
/** One instance for each language, so that nothing has to wait for a change of language. */
export const translatorFor = madeOnce((language: Language): i18n => {
    const translator = createInstance();
    // React and the report's template do the escaping.
    void translator.init({ lng: language, resources, initAsync: false, interpolation: { escapeValue: false } });
    return translator;
});
