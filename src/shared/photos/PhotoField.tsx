import { openSettings } from "expo-linking";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { pickPhoto, type PhotoSource } from "@/src/services/photos/pickPhoto";
import type { PhotoEdit } from "@/src/services/session/SpaceSession";
import { Button } from "@/src/shared/atoms/Button";
import { Chip } from "@/src/shared/atoms/Chip";
import { Loading } from "@/src/shared/atoms/Loading";
import { Notice } from "@/src/shared/atoms/Notice";
import { Row } from "@/src/shared/atoms/Row";
import type { Field } from "@/src/shared/hooks/useForm";
import { useTask } from "@/src/shared/hooks/useTask";
import { FieldFrame } from "@/src/shared/inputs/FieldFrame";
import { useKeeper } from "@/src/shared/providers/session";
import { SPACE } from "@/src/shared/theme/tokens";
import { Photo } from "./Photo";
import { usePhotoUri } from "./usePhotoUri";

interface PhotoFieldProps extends Field<PhotoEdit> {
    /** The photo that the document has now. */
    savedKey?: string;
}

export function PhotoField({ savedKey, value, onChange }: PhotoFieldProps): ReactNode {
    const { t } = useTranslation();
    const { files } = useKeeper().services;
    const task = useTask();
    const [denied, setDenied] = useState(false);
    const keptKey = value === undefined ? savedKey : undefined;
    const keptUri = usePhotoUri(keptKey);

    function handlePick(source: PhotoSource): void {
        void task.run(async () => {
            const picked = await pickPhoto(source, files);
            setDenied(picked === "denied");
            if (typeof picked === "object") onChange(picked);
        });
    }

    return (
        <FieldFrame label={t("photo.label")} error={task.error}>
            <Row gap="md">
                <Photo
                    uri={task.busy ? undefined : (value?.uri ?? keptUri)}
                    placeholder={task.busy ? <Loading /> : undefined}
                    style={styles.preview}
                />
                <Row wrap style={styles.actions}>
                    <Chip icon="camera-outline" label={t("photo.take")} onPress={() => handlePick("camera")} />
                    <Chip icon="images-outline" label={t("photo.choose")} onPress={() => handlePick("library")} />
                    {Boolean(value ?? keptKey) && (
                        <Chip
                            icon="trash-outline"
                            label={t("photo.remove")}
                            onPress={() => onChange(savedKey ? null : undefined)}
                        />
                    )}
                </Row>
            </Row>
            {denied && (
                <View style={styles.denied}>
                    <Notice tone="warning" text={t("photo.denied")} />
                    <Button look="outlined" label={t("photo.openSettings")} onPress={() => task.run(openSettings)} />
                </View>
            )}
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    preview: { width: 88, height: 88 },
    actions: { flex: 1, rowGap: 0 },
    denied: { gap: SPACE.sm, marginTop: SPACE.sm },
});
