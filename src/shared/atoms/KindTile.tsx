import type { ReactNode } from "react";
import type { EventKind } from "@/src/model/entities";
import { useTheme } from "@/src/shared/theme/useTheme";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";

export const KIND_ICONS: Record<EventKind, IconName> = {
    potty: "water-outline",
    meal: "restaurant-outline",
    walk: "paw-outline",
    nap: "moon-outline",
    train: "ribbon-outline",
    note: "create-outline",
};

interface KindTileProps {
    kind: EventKind;
}

export function KindTile({ kind }: KindTileProps): ReactNode {
    const { kinds } = useTheme();
    return <IconTile icon={KIND_ICONS[kind]} hue={kinds[kind]} />;
}
