import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { POTTY_DETAILS, type PottyDetail } from "@/src/model/entities";
import { Chip } from "@/src/shared/atoms/Chip";
import type { Field } from "@/src/shared/hooks/useForm";

/** Pee, poop and accident in any combination. The chips go in the caller's row. */
export function PottyChips({ value, onChange }: Field<PottyDetail[]>): ReactNode {
    const { t } = useTranslation();
    return POTTY_DETAILS.map((detail) => (
        <Chip
            key={detail}
            role="checkbox"
            label={t(`potty.${detail}`)}
            checked={value.includes(detail)}
            onPress={() => onChange(POTTY_DETAILS.filter((each) => value.includes(each) !== (each === detail)))}
        />
    ));
}
