import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/src/shared/atoms/Icon";
import { IconButton } from "@/src/shared/atoms/IconButton";
import { Tappable } from "@/src/shared/atoms/Tappable";
import { Text } from "@/src/shared/atoms/Text";
import { Photo } from "@/src/shared/photos/Photo";
import { usePhotoUri } from "@/src/shared/photos/usePhotoUri";
import { FIXED } from "@/src/shared/theme/palettes";
import { RADIUS, SPACE } from "@/src/shared/theme/tokens";

interface EventPhotoProps {
    photoKey: string;
}

/** An event's photo, which opens to the full screen. */
export function EventPhoto({ photoKey }: EventPhotoProps): ReactNode {
    const { t } = useTranslation();
    const { top } = useSafeAreaInsets();
    const uri = usePhotoUri(photoKey);
    const [isOpen, setIsOpen] = useState(false);
    const placeholder = (
        <>
            <Icon name="image-outline" size={32} />
            <Text type="small" tone="muted" centered>
                {t("photo.unavailable")}
            </Text>
        </>
    );
    if (!uri) return <Photo uri={undefined} placeholder={placeholder} style={styles.absent} />;

    return (
        <>
            <Tappable aria-label={t("photo.open")} onPress={() => setIsOpen(true)}>
                <Photo uri={uri} placeholder={placeholder} style={styles.photo} />
            </Tappable>
            {isOpen && (
                <Modal
                    statusBarTranslucent
                    animationType="fade"
                    aria-label={t("photo.label")}
                    onRequestClose={() => setIsOpen(false)}
                >
                    <View style={styles.viewer}>
                        <Image
                            source={{ uri }}
                            contentFit="contain"
                            accessibilityLabel={t("photo.label")}
                            style={StyleSheet.absoluteFill}
                        />
                        <View style={[styles.close, { top: top + SPACE.sm }]}>
                            <IconButton
                                icon="close"
                                color={FIXED.white}
                                label={t("common.close")}
                                onPress={() => setIsOpen(false)}
                            />
                        </View>
                    </View>
                </Modal>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    absent: { padding: SPACE.lg },
    photo: { aspectRatio: 4 / 3 },
    viewer: { flex: 1, backgroundColor: FIXED.black },
    close: { position: "absolute", right: SPACE.sm, borderRadius: RADIUS.pill, backgroundColor: FIXED.black },
});
