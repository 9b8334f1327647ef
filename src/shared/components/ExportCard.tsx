import type { ReactNode } from "react";
import { Button } from "@/src/shared/atoms/Button";
import type { IconName } from "@/src/shared/atoms/Icon";
import { Notice } from "@/src/shared/atoms/Notice";
import { Text } from "@/src/shared/atoms/Text";
import { useTask } from "@/src/shared/hooks/useTask";
import { Card } from "./Card";

interface ExportCardProps {
    icon: IconName;
    title: string;
    text: string;
    label: string;
    onExport(): Promise<void>;
}

export function ExportCard({ icon, title, text, label, onExport }: ExportCardProps): ReactNode {
    const task = useTask();
    return (
        <Card icon={icon} title={title}>
            <Text type="small" tone="muted">
                {text}
            </Text>
            <Notice tone="danger" text={task.error} />
            <Button
                look="tinted"
                icon="share-outline"
                label={label}
                busy={task.busy}
                onPress={() => task.run(onExport)}
            />
        </Card>
    );
}
