import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Moment } from "@/src/model/schemas/moment";
import { Row } from "@/src/shared/atoms/Row";
import type { Field } from "@/src/shared/hooks/useForm";
import { PickerField } from "./PickerField";

interface MomentFieldProps extends Field<Moment> {
    dateLabel?: string;
    timeLabel?: string;
}

export function MomentField({
    dateLabel,
    timeLabel,
    value: { day, time },
    onChange,
    error,
}: MomentFieldProps): ReactNode {
    const { t } = useTranslation();
    return (
        <Row wrap>
            <PickerField
                fill
                mode="date"
                label={dateLabel ?? t("common.date")}
                value={day}
                onChange={(next) => onChange({ day: next, time })}
            />
            <PickerField
                fill
                mode="time"
                label={timeLabel ?? t("common.time")}
                value={time}
                error={error}
                onChange={(next) => onChange({ day, time: next })}
            />
        </Row>
    );
}
