import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Membership } from "@/src/model/family";
import { LIMITS } from "@/src/model/limits";
import { Badge } from "@/src/shared/atoms/Badge";
import { IconButton } from "@/src/shared/atoms/IconButton";
import { IconTile } from "@/src/shared/atoms/IconTile";
import { Loading } from "@/src/shared/atoms/Loading";
import { Notice } from "@/src/shared/atoms/Notice";
import { Card } from "@/src/shared/components/Card";
import { ListRow } from "@/src/shared/components/ListRow";
import { Rows } from "@/src/shared/components/Rows";
import { useTask } from "@/src/shared/hooks/useTask";
import { useIsOwner, useSpace, useSpaceState } from "@/src/shared/providers/session";
import { askFirst } from "@/src/shared/store/confirmation";
import { RenameSheet } from "./RenameSheet";

function ownerThenByName(a: Membership, b: Membership): number {
    return Number(b.role === "owner") - Number(a.role === "owner") || a.displayName.localeCompare(b.displayName);
}

export function MembersCard(): ReactNode {
    const { t } = useTranslation();
    const space = useSpace();
    const isOwner = useIsOwner();
    const members = useSpaceState((state) => state.members);
    const removal = useTask();
    const [renaming, setRenaming] = useState(false);
    if (!members) return <Loading />;

    async function handleRemove({ spaceId, userId, displayName: name }: Membership): Promise<void> {
        if (!(await askFirst(t("family.removal", { name, returnObjects: true })))) return;
        await removal.run(() => space.services.backend.call("removeMember", { spaceId, userId }));
    }

    function actionFor(member: Membership): ReactNode {
        if (member.userId === space.userId)
            return <IconButton icon="create-outline" label={t("family.rename")} onPress={() => setRenaming(true)} />;
        const label = t("family.remove", { name: member.displayName });
        return (
            isOwner && (
                <IconButton
                    icon="person-remove-outline"
                    tone="muted"
                    label={label}
                    onPress={() => handleRemove(member)}
                />
            )
        );
    }

    return (
        <Card
            icon="people-outline"
            title={t("family.members")}
            aside={<Badge label={t("common.outOf", { part: members.length, whole: LIMITS.members })} />}
        >
            <Rows>
                {[...members].sort(ownerThenByName).map((member) => (
                    <ListRow
                        key={member.userId}
                        lead={<IconTile icon={member.role === "owner" ? "home-outline" : "person-outline"} />}
                        title={member.displayName}
                        badge={member.userId === space.userId && <Badge label={t("family.you")} />}
                        detail={t(`family.roles.${member.role}`)}
                        trail={actionFor(member)}
                    />
                ))}
            </Rows>
            {removal.busy && <Loading />}
            <Notice tone="danger" text={removal.error} />
            {renaming && <RenameSheet onClose={() => setRenaming(false)} />}
        </Card>
    );
}
