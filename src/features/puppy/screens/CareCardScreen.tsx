import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Share } from "react-native";
import { IconButton } from "@/src/shared/atoms/IconButton";
import { IconTile } from "@/src/shared/atoms/IconTile";
import { KindTile } from "@/src/shared/atoms/KindTile";
import { Loading } from "@/src/shared/atoms/Loading";
import { Text } from "@/src/shared/atoms/Text";
import { Card } from "@/src/shared/components/Card";
import { ListRow } from "@/src/shared/components/ListRow";
import { Rows } from "@/src/shared/components/Rows";
import { Screen } from "@/src/shared/components/Screen";
import { useFormat } from "@/src/shared/hooks/useFormat";
import { useIsLoading } from "@/src/shared/hooks/useIsLoading";
import { useLive } from "@/src/shared/hooks/useLive";
import { useNow } from "@/src/shared/hooks/useNow";
import { goBack } from "@/src/shared/navigation";
import { showToast } from "@/src/shared/store/toast";
import { dayOf } from "@/src/utils/time";
import { EssentialsCard } from "../components/EssentialsCard";
import { careCardText, careSections, readCareCard, type CareCard } from "../services/careCard";

export default function CareCardScreen(): ReactNode {
    const { t } = useTranslation();
    const format = useFormat();
    const now = useNow();
    const read = useLive(readCareCard, now);
    // "No medicine today" must not be said before the records are here.
    const card = useIsLoading("healthRecords") ? undefined : read;

    function handleShare(shared: CareCard): void {
        Share.share({ message: careCardText(shared, now, format) }).catch(() =>
            showToast({ message: t("common.cannotShare"), isError: true }),
        );
    }

    return (
        <Screen
            title={t("care.title")}
            onBack={goBack}
            header={
                card && <IconButton icon="share-outline" label={t("common.share")} onPress={() => handleShare(card)} />
            }
        >
            {read?.puppy && <EssentialsCard puppy={read.puppy} today={dayOf(now)} />}
            {!card && <Loading />}
            {card &&
                careSections(card, now, format).map(({ id, lines }) => (
                    <Card key={id} title={t(`care.sections.${id}.title`)}>
                        {lines.length === 0 ? (
                            <Text tone="muted">{t(`care.sections.${id}.empty`)}</Text>
                        ) : (
                            <Rows>
                                {lines.map(({ kind, title, detail }, index) => (
                                    <ListRow
                                        key={index}
                                        lead={kind ? <KindTile kind={kind} /> : <IconTile icon="bandage-outline" />}
                                        title={title}
                                        detail={detail}
                                    />
                                ))}
                            </Rows>
                        )}
                    </Card>
                ))}
        </Screen>
    );
}
