import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Hue } from "@/src/shared/theme/palettes";
import { RADIUS } from "@/src/shared/theme/tokens";
import { useTheme } from "@/src/shared/theme/useTheme";
import { Icon, type IconName } from "./Icon";

interface IconTileProps {
    icon: IconName;
    hue?: Hue;
}

export function IconTile({ icon, hue }: IconTileProps): ReactNode {
    const { colors } = useTheme();
    return (
        <View style={[styles.tile, { backgroundColor: hue?.tint ?? colors.tint }]}>
            <Icon name={icon} size={22} color={hue?.ink ?? colors.accent} />
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { width: 40, height: 40, borderRadius: RADIUS.md, alignItems: "center", justifyContent: "center" },
});
