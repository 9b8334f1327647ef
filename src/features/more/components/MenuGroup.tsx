import type { ReactNode } from "react";
import { Caption } from "@/src/shared/atoms/Caption";
import { Card } from "@/src/shared/components/Card";
import { Rows } from "@/src/shared/components/Rows";

interface MenuGroupProps {
    title: string;
    children: ReactNode;
}

export function MenuGroup({ title, children }: MenuGroupProps): ReactNode {
    return (
        <>
            <Caption>{title}</Caption>
            <Card>
                <Rows>{children}</Rows>
            </Card>
        </>
    );
}
