import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/shared/atoms/Button";
import { Row } from "@/src/shared/atoms/Row";
import { Text } from "@/src/shared/atoms/Text";
import { useConfirmation } from "@/src/shared/store/confirmation";
import { Dialog } from "./Dialog";

export function ConfirmationHost(): ReactNode {
    const { t } = useTranslation();
    const { open } = useConfirmation();
    if (!open) return null;

    return (
        <Dialog title={open.title} onClose={() => open.answer(false)}>
            <Text tone="muted">{open.message}</Text>
            <Row wrap>
                <Button fill look="outlined" label={open.no ?? t("common.cancel")} onPress={() => open.answer(false)} />
                <Button fill danger label={open.yes} onPress={() => open.answer(true)} />
            </Row>
        </Dialog>
    );
}
