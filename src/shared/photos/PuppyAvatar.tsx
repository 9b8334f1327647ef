import type { ReactNode } from "react";
import { Icon } from "@/src/shared/atoms/Icon";
import { themedStyles } from "@/src/shared/theme/themedStyles";
import { RADIUS } from "@/src/shared/theme/tokens";
import { Photo } from "./Photo";
import { usePhotoUri } from "./usePhotoUri";

interface PuppyAvatarProps {
    photoKey: string | undefined;
    size?: number;
}

export function PuppyAvatar({ photoKey, size = 44 }: PuppyAvatarProps): ReactNode {
    const styles = useStyles();
    const uri = usePhotoUri(photoKey);
    return (
        <Photo
            uri={uri}
            style={[styles.disc, { width: size, height: size }]}
            placeholder={<Icon name="paw" size={size / 2} tone="accent" />}
        />
    );
}

const useStyles = themedStyles(({ colors }) => ({
    disc: { borderRadius: RADIUS.pill, borderWidth: 2, borderColor: colors.card },
}));
