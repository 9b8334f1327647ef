import { useFormik, yupToFormErrors, type FormikValues } from "formik";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { AnySchema, InferType } from "yup";
import { readProblem } from "@/src/model/problems";
import { useTask } from "./useTask";

/** What every input takes. */
export interface Field<T> {
    value: T;
    onChange(value: NoInfer<T>): void;
    error?: string;
}

export interface FormStatus {
    dirty: boolean;
    busy: boolean;
    saved: boolean;
    /** Some field shows an error. */
    flawed: boolean;
    /** Why the last submission was refused. What was typed stays. */
    error?: string;
    submit(): void;
}

export interface Form<V> extends FormStatus {
    values: V;
    field<K extends keyof V & string>(name: K): Field<V[K]>;
}

interface FormOptions<V, S extends AnySchema> {
    /** Read once, so that an update from another phone never overwrites an open form. */
    initial: V;
    schema: S;
    onSubmit(values: InferType<S>): Promise<unknown>;
    /** The place to leave from: it runs once the form has redrawn as saved, and no longer guards its input. */
    onSaved?(): void;
}

export function useForm<V extends FormikValues, S extends AnySchema>({
    initial,
    schema,
    onSubmit,
    onSaved,
}: FormOptions<V, S>): Form<V> {
    const { t } = useTranslation();
    const task = useTask();
    const submitting = useRef(false);
    const [initialValues] = useState(initial);
    const [saved, setSaved] = useState(false);
    const formik = useFormik<V>({
        initialValues,
        validate: (values) => schema.validate(values, { abortEarly: false }).then(() => ({}), yupToFormErrors<V>),
        onSubmit: (values) => task.run(() => onSubmit(schema.cast(values)).then(() => setSaved(true))),
    });
    const errors = formik.submitCount > 0 ? formik.errors : undefined;

    const handleSaved = useEffectEvent(() => onSaved?.());

    useEffect(() => {
        if (saved) handleSaved();
    }, [saved]);

    function describe(message: unknown): string | undefined {
        if (typeof message !== "string") return undefined;
        const { key, detail } = readProblem(message);
        return t(`problems.${key}`, { detail });
    }

    return {
        values: formik.values,
        dirty: formik.dirty,
        busy: task.busy,
        saved,
        flawed: Object.keys(errors ?? {}).length > 0,
        error: task.error,
        submit() {
            // A second tap can come before the button has redrawn as busy.
            if (submitting.current) return;
            submitting.current = true;
            void formik.submitForm().finally(() => (submitting.current = false));
        },
        field: (name) => ({
            value: formik.values[name],
            onChange: (value) => void formik.setFieldValue(name, value),
            error: describe(errors?.[name]),
        }),
    };
}
