import { mixed } from "yup";
import type { Puppy, Sex } from "@/src/model/entities";
import { puppySchema } from "@/src/model/schemas/documents";
import { notAfter, optionalDay } from "@/src/model/schemas/fields";
import type { PhotoEdit } from "@/src/services/session/SpaceSession";
import { useForm, type Form } from "@/src/shared/hooks/useForm";
import { useNow } from "@/src/shared/hooks/useNow";
import { recordOf } from "@/src/utils/lists";
import { dayOf } from "@/src/utils/time";

const TEXTS = ["name", "breed", "birthDate", "homeDate", "microchip", "vetPhone", "careNotes"] as const;

export type PuppyDraft = Record<(typeof TEXTS)[number], string> & { sex: Sex; photo: PhotoEdit };

export function usePuppyForm(
    puppy: Puppy | undefined,
    onSubmit: (puppy: Puppy, photo: PhotoEdit) => Promise<void>,
    onSaved: () => void,
): Form<PuppyDraft> {
    const today = dayOf(useNow());
    const initial: PuppyDraft = {
        ...recordOf(TEXTS, (name) => puppy?.[name] ?? ""),
        sex: puppy?.sex ?? "unknown",
        photo: undefined,
    };
    return useForm({
        initial,
        schema: puppySchema.shape({
            birthDate: notAfter(optionalDay, today),
            photo: mixed<{ uri: string }>().nullable(),
        }),
        // Every field is named, so that one that was emptied replaces its old value.
        onSubmit: ({ photo, ...fields }) => onSubmit({ ...recordOf(TEXTS, () => undefined), ...fields }, photo),
        onSaved,
    });
}
