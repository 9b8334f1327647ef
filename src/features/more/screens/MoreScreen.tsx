import Constants from "expo-constants";
import { router, type Href } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { exportBackup } from "@/src/features/backup/services/exportBackup";
import { ownSpace } from "@/src/services/session/AccountSession";
import { Text } from "@/src/shared/atoms/Text";
import { MenuRow } from "@/src/shared/components/MenuRow";
import { Screen } from "@/src/shared/components/Screen";
import { useFailureToast } from "@/src/shared/hooks/useFailureToast";
import { useSignOut } from "@/src/shared/hooks/useSignOut";
import { useTask } from "@/src/shared/hooks/useTask";
import { useAccountState, useIsOwner, useSpace } from "@/src/shared/providers/session";
import { MenuGroup } from "../components/MenuGroup";

function open(screen: Href): () => void {
    return () => router.push(screen);
}

export default function MoreScreen(): ReactNode {
    const { t } = useTranslation();
    const space = useSpace();
    const isOwner = useIsOwner();
    const ownsSpace = useAccountState(ownSpace) !== undefined;
    const email = useAccountState(({ account }) => account.email);
    const backup = useTask();
    const showFailure = useFailureToast();
    const handleSignOut = useSignOut();

    function handleExport(): void {
        if (!backup.busy) void backup.run(() => exportBackup(space).catch(showFailure));
    }

    return (
        <Screen title={t("tabs.more")}>
            <MenuGroup title={t("more.puppy")}>
                <MenuRow icon="paw-outline" label={t("puppy.title")} onPress={open("/puppy")} />
                <MenuRow icon="stats-chart-outline" label={t("trends.title")} onPress={open("/trends")} />
                <MenuRow icon="school-outline" label={t("lessons.title")} onPress={open("/lessons")} />
            </MenuGroup>
            <MenuGroup title={t("more.family")}>
                <MenuRow icon="people-outline" label={t("family.title")} onPress={open("/members")} />
                <MenuRow icon="key-outline" label={t("family.join.title")} onPress={open("/join")} />
                {isOwner && <MenuRow icon="card-outline" label={t("plan.title")} onPress={open("/subscription")} />}
                {!ownsSpace && <MenuRow icon="home-outline" label={t("family.startOwn")} onPress={open("/paywall")} />}
            </MenuGroup>
            <MenuGroup title={t("more.app")}>
                <MenuRow
                    icon="color-palette-outline"
                    label={t("settings.title")}
                    detail={t("settings.detail")}
                    onPress={open("/settings")}
                />
                <MenuRow
                    icon="share-outline"
                    label={t("backup.export")}
                    detail={t(backup.busy ? "backup.preparing" : "backup.exportDetail")}
                    onPress={handleExport}
                />
                <MenuRow icon="archive-outline" label={t("backup.title")} onPress={open("/backup")} />
            </MenuGroup>
            <MenuGroup title={t("more.account")}>
                <MenuRow icon="log-out-outline" label={t("account.signOut")} detail={email} onPress={handleSignOut} />
                {isOwner && (
                    <MenuRow danger icon="trash-outline" label={t("deletion.space")} onPress={open("/delete-space")} />
                )}
                <MenuRow
                    danger
                    icon="person-remove-outline"
                    label={t("deletion.account")}
                    onPress={open("/delete-account")}
                />
            </MenuGroup>
            <Text type="fine" tone="muted" centered>
                {t("more.about", { version: Constants.expoConfig?.version })}
            </Text>
        </Screen>
    );
}
