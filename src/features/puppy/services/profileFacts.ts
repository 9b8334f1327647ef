import type { Format } from "@/src/i18n/format";
import type { Day, Puppy } from "@/src/model/entities";

/** What is known of the puppy, as labels and values. */
export function profileFacts(puppy: Puppy, today: Day, format: Format): [label: string, value: string][] {
    const { t } = format;
    const facts: [string, string | undefined][] = [
        [t("puppy.breed"), puppy.breed],
        [t("puppy.sex"), t(`puppy.sexes.${puppy.sex}`)],
        [t("puppy.birthDate"), puppy.birthDate && format.day(puppy.birthDate)],
        [t("puppy.age"), format.age(puppy.birthDate, today)],
        [t("puppy.homeDate"), puppy.homeDate && format.day(puppy.homeDate)],
        [t("puppy.microchip"), puppy.microchip],
    ];
    return facts.filter((fact): fact is [string, string] => fact[1] !== undefined);
}
