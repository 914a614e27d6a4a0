import { type Day, firstDayOf, type Month, toYearMonth } from "@halfmoon/domain/calendar/days";
import {
	isExpenseDeleted,
	planExpenseDeletion,
	planExpenseEdit,
	type Reach,
	reachOfChange,
} from "@halfmoon/domain/finance/expenses";
import { parseMoney } from "@halfmoon/domain/money/typedNumbers";
import type { ExpenseCategory } from "@halfmoon/domain/records/expense";
import { useLocale } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import type { BookRoutes } from "../../navigation/routes";
import { useToday } from "../book/useNow";
import { type RecordEditor, useRecordEditor } from "../editing/useRecordEditor";

interface ExpenseDraft {
	amountCents: string;
	category: ExpenseCategory;
	date: Day;
	note: string;
	monthly: boolean;
}

interface ExpenseEditor extends RecordEditor<"expenses", ExpenseDraft> {
	/** The month that the editor was opened from. `reach` is the range of months that an edit affects. */
	month: Month;
	reach: Reach;
	confirmExpenseDelete(): void;
}

export function useExpenseEditor(params: BookRoutes["ExpenseEditor"]): ExpenseEditor {
	const { t, format } = useLocale();
	const { choose } = usePrompts();
	const today = useToday();
	const month = params.month ?? toYearMonth(today);

	const editor = useRecordEditor<"expenses", ExpenseDraft>({
		kind: "expenses",
		id: params.id,
		plan: (book, context, edit) => planExpenseEdit(book, context, edit, month),
		isDeleted: (book, expense) => isExpenseDeleted(book, expense, month),
		toDraft: (expense) => ({
			amountCents: format.moneyInput(expense?.amountCents ?? null),
			category: expense?.category ?? "supplies",
			date: expense?.date ?? (month === toYearMonth(today) ? today : firstDayOf(month)),
			note: expense?.note ?? "",
			monthly: expense?.monthly ?? false,
		}),
		toFields: (draft) => ({
			...draft,
			amountCents: parseMoney(draft.amountCents, format.numberStyle),
		}),
	});
	const { originalRecord } = editor;
	const reach = reachOfChange(originalRecord, month, toYearMonth(today));

	const confirmExpenseDelete = (): Promise<void> =>
		editor.finish(async () => {
			const getChoiceLabel = (value: Reach): string =>
				originalRecord?.monthly
					? t(`finance.deleteReach.${value}`, { month: format.inlineMonth(month) })
					: t("common.delete");
			const choices = [...new Set<Reach>([reach, "all"])].map((value) => ({
				value,
				label: getChoiceLabel(value),
				destructive: true,
			}));
			const selected = await choose({ title: t("finance.deleteExpense"), choices });
			if (!selected || !originalRecord) return false;
			return editor.commitPlan((book) =>
				planExpenseDeletion(book, originalRecord.id, month, selected),
			);
		});

	return { ...editor, month, reach, confirmExpenseDelete };
}
