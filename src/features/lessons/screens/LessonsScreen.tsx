import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/src/shared/atoms/Badge";
import { Icon } from "@/src/shared/atoms/Icon";
import { IconTile } from "@/src/shared/atoms/IconTile";
import { ProgressBar } from "@/src/shared/atoms/ProgressBar";
import { Pip } from "@/src/shared/companion/Pip";
import { Card } from "@/src/shared/components/Card";
import { ListRow } from "@/src/shared/components/ListRow";
import { Rows } from "@/src/shared/components/Rows";
import { Screen } from "@/src/shared/components/Screen";
import { goBack } from "@/src/shared/navigation";
import { useSettings } from "@/src/shared/store/settings";
import { LESSONS } from "../helpers/catalogue";

export default function LessonsScreen(): ReactNode {
    const { t } = useTranslation();
    const lessonsDone = useSettings((settings) => settings.lessonsDone);
    const done = LESSONS.filter(({ id }) => lessonsDone.includes(id)).length;
    const progress = t("lessons.progress", { done, total: LESSONS.length });

    return (
        <Screen title={t("lessons.title")} onBack={goBack}>
            <Card>
                <Rows>
                    <ListRow
                        lead={<Pip mood={done === LESSONS.length ? "proud" : "curious"} size={64} />}
                        title={progress}
                        detail={t("lessons.intro")}
                    />
                </Rows>
                <ProgressBar label={progress} share={done / LESSONS.length} />
            </Card>
            <Card>
                <Rows>
                    {LESSONS.map(({ id, icon }) => (
                        <ListRow
                            key={id}
                            lead={<IconTile icon={icon} />}
                            title={t(`lessons.texts.${id}.title`)}
                            detail={t(`lessons.texts.${id}.gist`)}
                            badge={lessonsDone.includes(id) && <Badge label={t("lessons.done")} />}
                            trail={<Icon name="chevron-forward" size={18} />}
                            onPress={() => router.push(`/lessons/${id}`)}
                        />
                    ))}
                </Rows>
            </Card>
        </Screen>
    );
}
