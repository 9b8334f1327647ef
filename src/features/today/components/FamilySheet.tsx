import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { readPuppy } from "@/src/features/puppy/services/profile";
import { Icon } from "@/src/shared/atoms/Icon";
import { SyncBadge } from "@/src/shared/atoms/SyncBadge";
import { ListRow } from "@/src/shared/components/ListRow";
import { Sheet } from "@/src/shared/components/Sheet";
import { useFailureToast } from "@/src/shared/hooks/useFailureToast";
import { useLive } from "@/src/shared/hooks/useLive";
import { PuppyAvatar } from "@/src/shared/photos/PuppyAvatar";
import { SpaceContext, useSession, useSpace } from "@/src/shared/providers/session";
import { hideToast } from "@/src/shared/store/toast";

interface FamilySheetProps {
    onClose(): void;
}

export function FamilySheet({ onClose }: FamilySheetProps): ReactNode {
    const { t } = useTranslation();
    const session = useSession();
    const { spaces, space: shown } = useStore(session.state);
    const showFailure = useFailureToast();

    function handleSwitch(spaceId: string): void {
        onClose();
        hideToast();
        session.show(spaceId).catch(showFailure);
    }

    return (
        <Sheet title={t("family.yours")} onClose={onClose}>
            <View role="radiogroup" aria-label={t("family.yours")}>
                {spaces.map((space) => (
                    <SpaceContext key={space.spaceId} value={space}>
                        <FamilyRow checked={space === shown} onPress={() => handleSwitch(space.spaceId)} />
                    </SpaceContext>
                ))}
            </View>
        </Sheet>
    );
}

interface FamilyRowProps {
    checked: boolean;
    onPress(): void;
}

function FamilyRow({ checked, onPress }: FamilyRowProps): ReactNode {
    const { t } = useTranslation();
    const space = useSpace();
    const puppy = useLive(readPuppy);
    const hasUnsent = useStore(space.data.status, ({ unsent }) => unsent > 0);

    return (
        <ListRow
            role="radio"
            aria-checked={checked}
            lead={<PuppyAvatar photoKey={puppy?.photoKey} />}
            title={puppy?.name ?? t("common.loading")}
            badge={hasUnsent && <SyncBadge state="pending" />}
            detail={t(`family.roles.${space.me.role}`)}
            trail={checked && <Icon name="checkmark-circle" size={24} tone="accent" />}
            onPress={onPress}
        />
    );
}
