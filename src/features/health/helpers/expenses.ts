import { EXPENSE_CATEGORIES, type ExpenseCategory, type RecordContent } from "@/src/model/entities";
import { compareText, groupBy, sum } from "@/src/utils/lists";
import { madeOnce } from "@/src/utils/madeOnce";

type Expense = RecordContent<"expense">;

export interface Money {
    amount: number;
    currency: string;
}

export interface MonthTotal {
    /** "YYYY-MM". */
    month: string;
    totals: Money[];
    categories: { category: ExpenseCategory; totals: Money[] }[];
}

export const decimalsOf = madeOnce(
    (currency: string): number =>
        new Intl.NumberFormat("en", { style: "currency", currency }).resolvedOptions().maximumFractionDigits ?? 2,
);

/** One total for each currency, added up in its smallest unit. */
export function totalsOf(expenses: Money[]): Money[] {
    return [...groupBy(expenses, ({ currency }) => currency)]
        .map(([currency, ofCurrency]) => {
            const unit = 10 ** decimalsOf(currency);
            return { currency, amount: sum(ofCurrency.map(({ amount }) => Math.round(amount * unit))) / unit };
        })
        .sort((a, b) => compareText(a.currency, b.currency));
}

/** Newest month first. */
export function totalsByMonth(expenses: Expense[]): MonthTotal[] {
    return [...groupBy(expenses, ({ date }) => date.slice(0, 7))]
        .map(([month, ofMonth]) => ({
            month,
            totals: totalsOf(ofMonth),
            categories: EXPENSE_CATEGORIES.map((category) => ({
                category,
                totals: totalsOf(ofMonth.filter((expense) => expense.category === category)),
            })).filter(({ totals }) => totals.length > 0),
        }))
        .sort((a, b) => compareText(b.month, a.month));
}
