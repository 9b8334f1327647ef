import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Button } from "@/src/shared/atoms/Button";
import { Loading } from "@/src/shared/atoms/Loading";
import { Row } from "@/src/shared/atoms/Row";
import { Card } from "@/src/shared/components/Card";
import { EmptyState } from "@/src/shared/components/EmptyState";
import { MenuRow } from "@/src/shared/components/MenuRow";
import { Rows } from "@/src/shared/components/Rows";
import { Screen } from "@/src/shared/components/Screen";
import { useSignOut } from "@/src/shared/hooks/useSignOut";
import { useSession } from "@/src/shared/providers/session";

/** For someone who is signed in and has no space. */
export default function StartScreen(): ReactNode {
    const { t } = useTranslation();
    const { confirmed, account } = useStore(useSession().state);
    const handleSignOut = useSignOut();

    return (
        <Screen>
            <EmptyState
                mood="greeting"
                title={t("account.start.hello", { name: account.displayName })}
                text={t(confirmed ? "account.start.text" : "account.start.looking")}
            >
                {!confirmed && <Loading />}
            </EmptyState>
            {confirmed && (
                <Card>
                    <Rows>
                        <MenuRow
                            icon="key-outline"
                            label={t("family.join.title")}
                            detail={t("account.start.joinDetail")}
                            onPress={() => router.push("/join")}
                        />
                        <MenuRow
                            icon="home-outline"
                            label={t("family.startOwn")}
                            detail={t("account.start.ownDetail")}
                            onPress={() => router.push("/paywall")}
                        />
                    </Rows>
                </Card>
            )}
            <Row wrap>
                <Button fill look="text" label={t("account.signOut")} onPress={handleSignOut} />
                {confirmed && (
                    <Button
                        fill
                        look="text"
                        danger
                        label={t("deletion.account")}
                        onPress={() => router.push("/delete-account")}
                    />
                )}
            </Row>
        </Screen>
    );
}
