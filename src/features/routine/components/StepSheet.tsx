import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ROUTINE_KINDS } from "@/src/model/entities";
import { routineItemSchema } from "@/src/model/schemas/documents";
import { Button } from "@/src/shared/atoms/Button";
import { KIND_ICONS } from "@/src/shared/atoms/KindTile";
import { Row } from "@/src/shared/atoms/Row";
import { Sheet } from "@/src/shared/components/Sheet";
import { Submit } from "@/src/shared/components/Submit";
import { useFailureToast } from "@/src/shared/hooks/useFailureToast";
import { useForm } from "@/src/shared/hooks/useForm";
import { Choice } from "@/src/shared/inputs/Choice";
import { PickerField } from "@/src/shared/inputs/PickerField";
import { TextField } from "@/src/shared/inputs/TextField";
import { useSpace } from "@/src/shared/providers/session";
import { askFirst } from "@/src/shared/store/confirmation";
import { deleteStep, saveStep, type PlacedStep, type Step } from "../services/routine";

const schema = routineItemSchema.omit(["order"]);
const BLANK: Step = { time: "09:00", kind: "potty", label: "" };

interface StepSheetProps {
    /** Absent for a new step. */
    step?: PlacedStep;
    onMove(step: PlacedStep, by: number): void;
    onClose(): void;
}

export function StepSheet({ step, onMove, onClose }: StepSheetProps): ReactNode {
    const { t } = useTranslation();
    const space = useSpace();
    const showFailure = useFailureToast();
    const { time, kind, label } = step ?? BLANK;
    const form = useForm({
        // A label that is only the kind's name follows the kind when that changes.
        initial: { time, kind, label: label === t(`kinds.${kind}`) ? "" : label },
        schema,
        onSubmit: (fields) =>
            saveStep(space, { ...fields, label: fields.label || t(`kinds.${fields.kind}`) }, step?.id),
        onSaved: onClose,
    });

    async function handleDelete(id: string): Promise<void> {
        if (await askFirst(t("routine.deleting", { returnObjects: true })))
            await deleteStep(space, id).then(onClose, showFailure);
    }

    return (
        <Sheet title={t(step ? "routine.editStep" : "routine.newStep")} dirty={form.dirty} onClose={onClose}>
            <Choice
                label={t("event.kind")}
                options={ROUTINE_KINDS}
                icons={KIND_ICONS}
                nameOf={(each) => t(`kinds.${each}`)}
                {...form.field("kind")}
            />
            <Row wrap>
                <PickerField fill mode="time" label={t("common.time")} {...form.field("time")} />
                <TextField
                    fill
                    label={t("routine.label")}
                    placeholder={t(`kinds.${form.values.kind}`)}
                    {...form.field("label")}
                />
            </Row>
            <Submit form={form} />
            {step && (
                <Row wrap>
                    <Button fill look="outlined" label={t("routine.moveUp")} onPress={() => onMove(step, -1)} />
                    <Button fill look="outlined" label={t("routine.moveDown")} onPress={() => onMove(step, 1)} />
                    <Button
                        fill
                        look="outlined"
                        danger
                        label={t("common.delete")}
                        onPress={() => handleDelete(step.id)}
                    />
                </Row>
            )}
        </Sheet>
    );
}
