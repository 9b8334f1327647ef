import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Icon } from "@/src/shared/atoms/Icon";
import { themedStyles } from "@/src/shared/theme/themedStyles";
import { RADIUS, SPACE } from "@/src/shared/theme/tokens";

interface PhotoProps {
    uri: string | undefined;
    style: StyleProp<ViewStyle>;
    /** Shown in place of the usual icon when there is no picture. */
    placeholder?: ReactNode;
}

export function Photo({ uri, style, placeholder }: PhotoProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const [brokenUri, setBrokenUri] = useState<string>();

    return (
        <View style={[styles.frame, style]}>
            {uri && uri !== brokenUri ? (
                <Image
                    source={{ uri }}
                    recyclingKey={uri}
                    accessibilityLabel={t("photo.label")}
                    onError={() => setBrokenUri(uri)}
                    style={StyleSheet.absoluteFill}
                />
            ) : (
                (placeholder ?? <Icon name="image-outline" size={24} />)
            )}
        </View>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    frame: {
        alignItems: "center",
        justifyContent: "center",
        gap: SPACE.sm,
        overflow: "hidden",
        borderRadius: RADIUS.md,
        backgroundColor: colors.tint,
    },
}));
