import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EXPENSE_CATEGORIES } from "@/src/model/entities";
import { Row } from "@/src/shared/atoms/Row";
import type { Form } from "@/src/shared/hooks/useForm";
import { useFormat } from "@/src/shared/hooks/useFormat";
import { Choice } from "@/src/shared/inputs/Choice";
import { MomentField } from "@/src/shared/inputs/MomentField";
import { PickerField } from "@/src/shared/inputs/PickerField";
import { TextField } from "@/src/shared/inputs/TextField";
import type { DraftField, RecordDraft } from "../helpers/recordForms";

interface RecordFieldProps {
    name: DraftField;
    form: Form<RecordDraft>;
}

export function RecordField({ name, form }: RecordFieldProps): ReactNode {
    const { t } = useTranslation();
    const { weightUnit } = useFormat();
    if (name === "when") return <MomentField {...form.field(name)} />;
    const label = t(`health.fields.${name}`);

    switch (name) {
        case "date":
        case "givenOn":
        case "nextDue":
            return <PickerField mode="date" optional={name === "nextDue"} label={label} {...form.field(name)} />;
        case "category":
            return (
                <Choice
                    label={label}
                    options={EXPENSE_CATEGORIES}
                    nameOf={(each) => t(`health.categories.${each}`)}
                    {...form.field(name)}
                />
            );
        case "weight":
            return (
                <Row wrap>
                    <TextField fill inputMode="decimal" label={label} unit={weightUnit} {...form.field(name)} />
                    {weightUnit === "lb" && (
                        <TextField
                            fill
                            inputMode="decimal"
                            label={t("health.fields.ounces")}
                            unit="oz"
                            {...form.field("ounces")}
                        />
                    )}
                </Row>
            );
        case "price":
            return (
                <Row wrap>
                    <TextField fill inputMode="decimal" label={label} {...form.field(name)} />
                    <TextField
                        fill
                        autoCapitalize="characters"
                        autoCorrect={false}
                        label={t("health.fields.currency")}
                        {...form.field("currency")}
                    />
                </Row>
            );
        default:
            return <TextField multiline={name === "notes" || name === "text"} label={label} {...form.field(name)} />;
    }
}
