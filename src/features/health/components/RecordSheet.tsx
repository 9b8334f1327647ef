import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { RecordType } from "@/src/model/entities";
import { Button } from "@/src/shared/atoms/Button";
import { Notice } from "@/src/shared/atoms/Notice";
import { Sheet } from "@/src/shared/components/Sheet";
import { Submit } from "@/src/shared/components/Submit";
import { useFailureToast } from "@/src/shared/hooks/useFailureToast";
import { useForm } from "@/src/shared/hooks/useForm";
import { useFormat } from "@/src/shared/hooks/useFormat";
import { usePlanEnded, useSpace } from "@/src/shared/providers/session";
import { askFirst } from "@/src/shared/store/confirmation";
import { fold } from "@/src/utils/text";
import { FIELDS_OF, recordForm } from "../helpers/recordForms";
import { deleteRecord, mayDelete, ofType, saveRecord, type RecordEntry } from "../services/records";
import { RecordField } from "./RecordField";
import { RecordRow } from "./RecordRow";

interface RecordSheetProps {
    type: RecordType;
    /** Absent for a new record. */
    record?: RecordEntry;
    /** All of the space's records, newest first. */
    records: RecordEntry[];
    onClose(): void;
}

export function RecordSheet({ type, record, records, onClose }: RecordSheetProps): ReactNode {
    const { t } = useTranslation();
    const format = useFormat();
    const space = useSpace();
    const planEnded = usePlanEnded();
    const showFailure = useFailureToast();
    const currency = ofType(records, "expense")[0]?.currency ?? format.currency;
    const [{ initial, schema, toContent }] = useState(() =>
        recordForm(type, record, () => space.now(), { ...format, currency }),
    );
    const form = useForm({
        initial,
        schema,
        onSubmit: (values) => saveRecord(space, toContent(values), record?.id),
        onSaved: onClose,
    });
    const isOthers = record !== undefined && record.createdBy !== space.userId;
    const lastDose =
        type === "medicine" && !record
            ? ofType(records, type).find(({ name }) => fold(name) === fold(form.values.name))
            : undefined;

    async function handleDelete(target: RecordEntry): Promise<void> {
        if (await askFirst(t("health.deleting", { returnObjects: true })))
            await deleteRecord(space, target).then(onClose, showFailure);
    }

    return (
        <Sheet title={t(record ? "health.record" : `health.types.${type}.fresh`)} dirty={form.dirty} onClose={onClose}>
            {isOthers ? (
                <>
                    <RecordRow record={record} />
                    <Notice text={t("errors.not-author")} />
                </>
            ) : (
                <>
                    {FIELDS_OF[type].map((name) => (
                        <RecordField key={name} name={name} form={form} />
                    ))}
                    <Notice
                        tone="warning"
                        text={
                            lastDose &&
                            t("health.lastDose", {
                                when: format.moment(lastDose.at, space.now()),
                                name: lastDose.createdByName,
                            })
                        }
                    />
                    <Submit form={form} />
                </>
            )}
            {record && !planEnded && mayDelete(space, record) && (
                <Button look="outlined" danger label={t("common.delete")} onPress={() => handleDelete(record)} />
            )}
        </Sheet>
    );
}
