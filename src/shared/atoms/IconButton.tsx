import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Tone } from "@/src/shared/theme/themes";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";

interface IconButtonProps {
    icon: IconName;
    label: string;
    onPress(): void;
    tone?: Tone;
    color?: string;
}

export function IconButton({ icon, label, onPress, tone = "accent", color }: IconButtonProps): ReactNode {
    return (
        <Tappable aria-label={label} onPress={() => onPress()} style={styles.button}>
            <Icon name={icon} size={24} tone={tone} color={color} />
        </Tappable>
    );
}

const styles = StyleSheet.create({ button: { alignItems: "center" } });
