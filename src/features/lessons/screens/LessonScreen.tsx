import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/shared/atoms/Button";
import { Text } from "@/src/shared/atoms/Text";
import { Card } from "@/src/shared/components/Card";
import { Screen } from "@/src/shared/components/Screen";
import { useFailureToast } from "@/src/shared/hooks/useFailureToast";
import { goBack } from "@/src/shared/navigation";
import { changeSettings, useSettings } from "@/src/shared/store/settings";
import { LESSONS } from "../helpers/catalogue";

export default function LessonScreen(): ReactNode {
    const { t } = useTranslation();
    const showFailure = useFailureToast();
    const { id } = useLocalSearchParams<{ id: string }>();
    const lessonsDone = useSettings((settings) => settings.lessonsDone);
    const lesson = LESSONS.find((each) => each.id === id);
    if (!lesson) return <Redirect href="/lessons" />;

    const { title, gist, paragraphs, tryToday } = t(`lessons.texts.${lesson.id}`, { returnObjects: true });
    const isDone = lessonsDone.includes(id);

    function handleToggle(): void {
        changeSettings(
            { lessonsDone: isDone ? lessonsDone.filter((each) => each !== id) : [...lessonsDone, id] },
            showFailure,
        );
        if (!isDone) goBack();
    }

    return (
        <Screen title={title} onBack={goBack}>
            <Text type="title" tone="accent">
                {gist}
            </Text>
            {paragraphs.map((paragraph) => (
                <Text key={paragraph}>{paragraph}</Text>
            ))}
            <Card icon={lesson.icon} title={t("lessons.tryToday")}>
                <Text>{tryToday}</Text>
            </Card>
            <Button
                look={isDone ? "outlined" : "solid"}
                label={t(isDone ? "lessons.markUndone" : "lessons.markDone")}
                onPress={handleToggle}
            />
        </Screen>
    );
}
