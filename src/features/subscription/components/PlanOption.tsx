import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Plan } from "@/src/services/BillingService";
import { Badge } from "@/src/shared/atoms/Badge";
import { Icon } from "@/src/shared/atoms/Icon";
import { Text } from "@/src/shared/atoms/Text";
import { ListRow } from "@/src/shared/components/ListRow";
import { useFormat } from "@/src/shared/hooks/useFormat";
import { themedStyles } from "@/src/shared/theme/themedStyles";
import { RADIUS, SPACE } from "@/src/shared/theme/tokens";

interface PlanOptionProps {
    plan: Plan;
    dearestMonth: number;
    checked: boolean;
    onPress(): void;
}

export function PlanOption({ plan, dearestMonth, checked, onPress }: PlanOptionProps): ReactNode {
    const { t } = useTranslation();
    const format = useFormat();
    const styles = useStyles();
    const perMonth = plan.price / plan.months;
    const percent = Math.floor((1 - perMonth / dearestMonth) * 100);

    return (
        <View style={[styles.option, checked && styles.checked]}>
            <ListRow
                role="radio"
                aria-checked={checked}
                title={t(`plan.names.${plan.id}`)}
                detail={t("plan.prices.monthly", { price: format.money(perMonth, plan.currency) })}
                badge={percent > 0 && <Badge label={t("plan.saving", { percent })} />}
                lead={
                    <Icon
                        name={checked ? "checkmark-circle" : "ellipse-outline"}
                        size={24}
                        tone={checked ? "accent" : "muted"}
                    />
                }
                trail={<Text type="strong">{format.money(plan.price, plan.currency)}</Text>}
                onPress={onPress}
            />
        </View>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    option: {
        paddingHorizontal: SPACE.md,
        borderRadius: RADIUS.lg,
        borderWidth: 2,
        borderColor: colors.border,
        backgroundColor: colors.card,
    },
    checked: { borderColor: colors.accent },
}));
