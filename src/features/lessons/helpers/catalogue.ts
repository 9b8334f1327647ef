import type { lessons } from "@/src/i18n/locales/en/lessons";
import type { IconName } from "@/src/shared/atoms/Icon";

export interface Lesson {
    id: keyof typeof lessons.texts;
    icon: IconName;
}

/** In reading order. An id is stored as a done mark, so it never changes. */
export const LESSONS: Lesson[] = [
    { id: "firstNight", icon: "moon-outline" },
    { id: "nameGame", icon: "chatbubble-outline" },
    { id: "bodyLanguage", icon: "eye-outline" },
    { id: "handling", icon: "hand-left-outline" },
    { id: "play", icon: "tennisball-outline" },
    { id: "catchGood", icon: "sparkles-outline" },
    { id: "timeAlone", icon: "hourglass-outline" },
    { id: "trading", icon: "swap-horizontal-outline" },
    { id: "coming", icon: "megaphone-outline" },
    { id: "newThings", icon: "earth-outline" },
];
