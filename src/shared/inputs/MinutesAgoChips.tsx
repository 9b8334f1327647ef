import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Instant } from "@/src/model/entities";
import { Chip } from "@/src/shared/atoms/Chip";
import { Row } from "@/src/shared/atoms/Row";
import { useSpace } from "@/src/shared/providers/session";
import { MINUTE } from "@/src/utils/time";

interface MinutesAgoChipsProps {
    onPick(at: Instant): void;
}

export function MinutesAgoChips({ onPick }: MinutesAgoChipsProps): ReactNode {
    const { t } = useTranslation();
    const space = useSpace();
    return (
        <Row wrap>
            {[5, 15, 30].map((minutes) => (
                <Chip
                    key={minutes}
                    label={t("units.ago", { length: t("units.minutes", { minutes }) })}
                    onPress={() => onPick(space.now() - minutes * MINUTE)}
                />
            ))}
        </Row>
    );
}
