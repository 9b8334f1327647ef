import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { inviteState, type Invite } from "@/src/model/family";
import { LIMITS } from "@/src/model/limits";
import { Badge } from "@/src/shared/atoms/Badge";
import { Button } from "@/src/shared/atoms/Button";
import { IconButton } from "@/src/shared/atoms/IconButton";
import { Notice } from "@/src/shared/atoms/Notice";
import { Row } from "@/src/shared/atoms/Row";
import { Text } from "@/src/shared/atoms/Text";
import { Card } from "@/src/shared/components/Card";
import { ListRow } from "@/src/shared/components/ListRow";
import { Rows } from "@/src/shared/components/Rows";
import { useFormat } from "@/src/shared/hooks/useFormat";
import { useNow } from "@/src/shared/hooks/useNow";
import { useTask } from "@/src/shared/hooks/useTask";
import { useAccountState, useSpace } from "@/src/shared/providers/session";
import { askFirst } from "@/src/shared/store/confirmation";
import { dotted } from "@/src/utils/text";
import { DAY, dayOf } from "@/src/utils/time";
import { InviteDialog } from "./InviteDialog";

/** An expired code stays in the list this long, to explain why it stopped working. */
const LISTED_AFTER_EXPIRY = 7 * DAY;

export function InvitesCard(): ReactNode {
    const { t } = useTranslation();
    const format = useFormat();
    const now = useNow();
    const space = useSpace();
    const online = useAccountState((state) => state.online);
    const task = useTask();
    const [invites, setInvites] = useState<Invite[]>([]);
    const [sharedCode, setSharedCode] = useState<string>();
    const { backend } = space.services;
    const listed = invites
        .filter(({ expiresAt }) => now - expiresAt < LISTED_AFTER_EXPIRY)
        .sort((a, b) => b.expiresAt - a.expiresAt);

    useEffect(() => backend.directory.watchInvites(space, setInvites), [backend, space]);

    function handleCreate(): void {
        void task.run(async () => setSharedCode((await backend.call("createInvite", { spaceId: space.spaceId })).code));
    }

    async function handleRevoke(code: string): Promise<void> {
        if (await askFirst(t("family.invites.revoking", { code, returnObjects: true })))
            await task.run(() => backend.call("revokeInvite", { code }));
    }

    function renderInvite(invite: Invite): ReactNode {
        const { code, usedCount, expiresAt } = invite;
        const state = inviteState(invite, now);
        const uses = t("family.invites.uses", { used: usedCount, max: LIMITS.inviteUses });
        if (state !== "live")
            return (
                <ListRow
                    key={code}
                    title={code}
                    detail={uses}
                    badge={<Badge tone="warning" label={t(`family.invites.states.${state}`)} />}
                />
            );
        return (
            <ListRow
                key={code}
                title={code}
                detail={dotted(t("family.invites.until", { date: format.day(dayOf(expiresAt), "short") }), uses)}
                trail={
                    <Row gap="xs">
                        <IconButton
                            icon="qr-code-outline"
                            label={t("family.invites.show", { code })}
                            onPress={() => setSharedCode(code)}
                        />
                        <IconButton
                            icon="close-circle-outline"
                            tone="muted"
                            label={t("family.invites.revoke", { code })}
                            onPress={() => handleRevoke(code)}
                        />
                    </Row>
                }
            />
        );
    }

    return (
        <Card icon="key-outline" title={t("family.invites.title")}>
            <Text type="small" tone="muted">
                {t("family.invites.text", { days: LIMITS.inviteDays, max: LIMITS.inviteUses })}
            </Text>
            {listed.length > 0 && <Rows>{listed.map(renderInvite)}</Rows>}
            {!online && <Notice tone="warning" text={t("family.invites.offline")} />}
            <Notice tone="danger" text={task.error} />
            <Button icon="add" label={t("family.invites.create")} busy={task.busy} onPress={handleCreate} />
            {sharedCode !== undefined && <InviteDialog code={sharedCode} onClose={() => setSharedCode(undefined)} />}
        </Card>
    );
}
