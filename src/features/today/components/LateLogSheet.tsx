import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import type { EventKind, Instant } from "@/src/model/entities";
import { fromMoment, pastMoment, toMoment } from "@/src/model/schemas/moment";
import { Sheet } from "@/src/shared/components/Sheet";
import { Submit } from "@/src/shared/components/Submit";
import { useForm } from "@/src/shared/hooks/useForm";
import { MinutesAgoChips } from "@/src/shared/inputs/MinutesAgoChips";
import { MomentField } from "@/src/shared/inputs/MomentField";
import { useSpace } from "@/src/shared/providers/session";

interface LateLogSheetProps {
    kind: EventKind;
    onLog(kind: EventKind, at: Instant): void;
    onClose(): void;
}

export function LateLogSheet({ kind, onLog, onClose }: LateLogSheetProps): ReactNode {
    const { t } = useTranslation();
    const space = useSpace();

    function handlePick(at: Instant): void {
        onClose();
        onLog(kind, at);
    }

    const form = useForm({
        initial: { when: toMoment(space.now()) },
        schema: object({ when: pastMoment(() => space.now()).required() }),
        onSubmit: async ({ when }) => handlePick(fromMoment(when)),
    });

    return (
        <Sheet title={t("today.lateTitle", { kind: t(`kinds.${kind}`) })} onClose={onClose}>
            <MinutesAgoChips onPick={handlePick} />
            <MomentField {...form.field("when")} />
            <Submit form={form} />
        </Sheet>
    );
}
