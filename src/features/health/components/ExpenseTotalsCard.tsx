import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/shared/atoms/Button";
import { Figure } from "@/src/shared/atoms/Figure";
import { Row } from "@/src/shared/atoms/Row";
import { Text } from "@/src/shared/atoms/Text";
import { Card } from "@/src/shared/components/Card";
import { ListRow } from "@/src/shared/components/ListRow";
import { Rows } from "@/src/shared/components/Rows";
import { useFormat } from "@/src/shared/hooks/useFormat";
import { totalsByMonth, totalsOf, type Money } from "../helpers/expenses";
import type { RecordEntry } from "../services/records";

const MONTHS_AT_FIRST = 3;

interface ExpenseTotalsCardProps {
    expenses: RecordEntry<"expense">[];
}

export function ExpenseTotalsCard({ expenses }: ExpenseTotalsCardProps): ReactNode {
    const { t } = useTranslation();
    const format = useFormat();
    const [shown, setShown] = useState(MONTHS_AT_FIRST);
    const months = totalsByMonth(expenses);
    const spell = (totals: Money[]): string[] => totals.map(({ amount, currency }) => format.money(amount, currency));
    if (months.length === 0) return null;

    return (
        <Card>
            <Row>
                <Figure label={t("health.total")} value={spell(totalsOf(expenses)).join(" + ")} />
            </Row>
            <Rows>
                {months.slice(0, shown).map(({ month, totals, categories }) => (
                    <ListRow
                        key={month}
                        testID="month-total"
                        title={format.day(`${month}-01`, "month")}
                        detail={categories
                            .map(
                                (each) =>
                                    `${t(`health.categories.${each.category}`)} ${spell(each.totals).join(" + ")}`,
                            )
                            .join("\n")}
                        trail={<Text type="strong">{spell(totals).join("\n")}</Text>}
                    />
                ))}
            </Rows>
            {months.length > shown && (
                <Button look="text" label={t("health.allMonths")} onPress={() => setShown(Infinity)} />
            )}
        </Card>
    );
}
