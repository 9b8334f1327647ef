import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/shared/atoms/Button";
import { Notice } from "@/src/shared/atoms/Notice";
import { Screen } from "@/src/shared/components/Screen";
import { useTask } from "@/src/shared/hooks/useTask";
import { goBack } from "@/src/shared/navigation";
import { useIsOwner, useSession, useSpace } from "@/src/shared/providers/session";
import { askFirst } from "@/src/shared/store/confirmation";
import { InvitesCard } from "../components/InvitesCard";
import { MembersCard } from "../components/MembersCard";
import { leaveSpace } from "../services/membership";

export default function MembersScreen(): ReactNode {
    const { t } = useTranslation();
    const session = useSession();
    const space = useSpace();
    const isOwner = useIsOwner();
    const leaving = useTask();

    async function handleLeave(): Promise<void> {
        const count = space.unsentCount;
        const message = count > 0 ? t("family.leave.unsent", { count }) : t("family.leave.message");
        if (!(await askFirst({ title: t("family.leave.title"), message, yes: t("family.leave.yes") }))) return;
        await leaving.run(async () => {
            await leaveSpace(session, space.spaceId);
            if (session.state.getState().space) router.dismissTo("/today");
        });
    }

    return (
        <Screen title={t("family.title")} onBack={goBack}>
            <MembersCard />
            {isOwner ? (
                <InvitesCard />
            ) : (
                <>
                    <Notice text={t("family.ownerInvites")} />
                    <Notice tone="danger" text={leaving.error} />
                    <Button
                        look="outlined"
                        danger
                        label={t("family.leave.button")}
                        busy={leaving.busy}
                        onPress={handleLeave}
                    />
                </>
            )}
        </Screen>
    );
}
