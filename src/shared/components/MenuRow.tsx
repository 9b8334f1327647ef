import type { ReactNode } from "react";
import { Icon, type IconName } from "@/src/shared/atoms/Icon";
import { IconTile } from "@/src/shared/atoms/IconTile";
import { useTheme } from "@/src/shared/theme/useTheme";
import { ListRow } from "./ListRow";

interface MenuRowProps {
    icon: IconName;
    label: string;
    detail?: string;
    danger?: boolean;
    onPress(): void;
}

export function MenuRow({ icon, label, detail, danger, onPress }: MenuRowProps): ReactNode {
    const { colors } = useTheme();
    return (
        <ListRow
            aria-label={label}
            accessibilityHint={detail}
            title={label}
            detail={detail}
            lead={<IconTile icon={icon} hue={danger ? { ink: colors.danger, tint: colors.dangerTint } : undefined} />}
            trail={<Icon name="chevron-forward" size={18} />}
            onPress={onPress}
        />
    );
}
