import { openURL } from "expo-linking";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Day, Puppy } from "@/src/model/entities";
import { Button } from "@/src/shared/atoms/Button";
import { IconButton } from "@/src/shared/atoms/IconButton";
import { Text } from "@/src/shared/atoms/Text";
import { Card } from "@/src/shared/components/Card";
import { Fact } from "@/src/shared/components/Fact";
import { ListRow } from "@/src/shared/components/ListRow";
import { Rows } from "@/src/shared/components/Rows";
import { useFormat } from "@/src/shared/hooks/useFormat";
import { PuppyAvatar } from "@/src/shared/photos/PuppyAvatar";
import { useIsOwner } from "@/src/shared/providers/session";
import { showToast } from "@/src/shared/store/toast";
import { dotted } from "@/src/utils/text";
import { phoneLink } from "../services/careCard";

interface EssentialsCardProps {
    puppy: Puppy;
    today: Day;
}

export function EssentialsCard({
    puppy: { name, breed, birthDate, photoKey, careNotes, vetPhone, microchip },
    today,
}: EssentialsCardProps): ReactNode {
    const { t } = useTranslation();
    const format = useFormat();
    const isOwner = useIsOwner();

    function handleCall(phone: string): void {
        openURL(phoneLink(phone)).catch(() => showToast({ message: t("care.cannotCall"), isError: true }));
    }

    return (
        <Card>
            <Rows>
                <ListRow
                    lead={<PuppyAvatar photoKey={photoKey} size={56} />}
                    title={name}
                    detail={dotted(breed, format.age(birthDate, today))}
                    trail={
                        isOwner && (
                            <IconButton
                                icon="create-outline"
                                label={t("common.edit")}
                                onPress={() => router.push("/puppy")}
                            />
                        )
                    }
                />
            </Rows>
            <Text selectable tone={careNotes ? "text" : "muted"}>
                {careNotes ?? t(isOwner ? "care.addNotes" : "care.noNotes")}
            </Text>
            {microchip !== undefined && (
                <Rows>
                    <Fact label={t("puppy.microchip")} value={microchip} />
                </Rows>
            )}
            {vetPhone !== undefined && (
                <Button
                    look="tinted"
                    icon="call-outline"
                    label={t("care.call", { phone: vetPhone })}
                    onPress={() => handleCall(vetPhone)}
                />
            )}
        </Card>
    );
}
