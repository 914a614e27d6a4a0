import { type Day, firstDayOf, type Month, toYearMonth } from "@halfmoon/domain/calendar/days";
import {
	changesMonth,
	type ExpenseScope,
	listExpenseScopes,
	planExpenseDeletion,
	planExpenseEdit,
} from "@halfmoon/domain/finance/expenseEdits";
import {
	getNetExpenseCents,
	getPaymentDate,
	isExpenseDeleted,
	toExpenseAmountFields,
} from "@halfmoon/domain/finance/expenses";
import { parseMoney } from "@halfmoon/domain/money/typedNumbers";
import type { ExpenseCategory } from "@halfmoon/domain/records/expense";
import { useRef, useState } from "react";
import { useLocale } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { type BookRoutes, useBookNavigation } from "../../navigation/routes";
import { useBook } from "../book/useBook";
import { useToday } from "../book/useNow";
import { type RecordEditor, useRecordEditor } from "../editing/useRecordEditor";

interface ExpenseDraft {
	amountCents: string;
	isRefund: boolean;
	category: ExpenseCategory;
	date: Day;
	note: string;
	monthly: boolean;
}

interface ExpenseEditor extends RecordEditor<"expenses", ExpenseDraft> {
	/** The month whose payment is being edited. */
	month: Month;
	confirmExpenseDelete(): void;
}

export function useExpenseEditor(params: BookRoutes["ExpenseEditor"]): ExpenseEditor {
	const { t, format } = useLocale();
	const { choose, notify } = usePrompts();
	const navigation = useBookNavigation();
	const book = useBook();
	const today = useToday();
	const [month] = useState(
		() => params.month ?? toYearMonth(book.expenses.get(params.id ?? "")?.date ?? today),
	);
	const editScope = useRef<ExpenseScope>("all");

	const editor = useRecordEditor<"expenses", ExpenseDraft>({
		kind: "expenses",
		id: params.id,
		plan: (currentBook, context, edit) =>
			planExpenseEdit(currentBook, context, edit, { month, scope: editScope.current }),
		isDeleted: (currentBook, expense) => isExpenseDeleted(currentBook, expense, month),
		toDraft: (expense) => {
			const defaultDate = month === toYearMonth(today) ? today : firstDayOf(month);
			return {
				amountCents: format.moneyInput(expense ? Math.abs(getNetExpenseCents(expense)) : null),
				isRefund: expense ? getNetExpenseCents(expense) < 0 : false,
				category: expense?.category ?? "supplies",
				date: expense ? getPaymentDate(book, expense, month) : defaultDate,
				note: expense?.note ?? "",
				monthly: expense?.monthly ?? false,
			};
		},
		toFields: ({ amountCents, isRefund, ...fields }) => ({
			...fields,
			...toExpenseAmountFields(parseMoney(amountCents, format.numberStyle), isRefund),
		}),
	});
	const { id, form, originalRecord } = editor;
	const scopes = listExpenseScopes(book, id, month);
	const monthName = format.inlineMonth(month);

	/** Asks only if the answer changes the result. Resolves to null if the dialog is dismissed. */
	const chooseEditScope = async (): Promise<ExpenseScope | null> => {
		const { date, monthly } = form.getValues();
		if (!form.formState.isDirty || !monthly || changesMonth({ date }, month)) return "all";
		if (scopes.length === 1) return "thisMonth";
		return choose({
			title: t("finance.editScopeTitle"),
			choices: scopes.map((value) => ({
				value,
				label: t(`finance.editScopes.${value}`, { month: monthName }),
			})),
		});
	};

	const commitExpense = async (): Promise<boolean> => {
		const scope = await chooseEditScope();
		if (!scope) return false;
		editScope.current = scope;
		return editor.commitDraft();
	};

	const showSavedMonth = (): void => {
		const savedMonth = toYearMonth(form.getValues("date"));
		if (savedMonth === month) return navigation.goBack();
		navigation.popTo("Expenses", { month: savedMonth });
		notify(t("finance.savedInMonth", { month: format.inlineMonth(savedMonth) }));
	};

	const confirmExpenseDelete = (): Promise<void> =>
		editor.finish(async () => {
			const choices = scopes.map((value) => ({
				value,
				label:
					scopes.length > 1
						? t(`finance.deleteScopes.${value}`, { month: monthName })
						: t("common.delete"),
				destructive: true,
			}));
			const scope = await choose({ title: t("finance.deleteExpense"), choices });
			if (!scope || !originalRecord) return false;
			return editor.commitPlan((currentBook) =>
				planExpenseDeletion(currentBook, id, { month, scope }),
			);
		});

	return {
		...editor,
		month,
		save: () => editor.finish(commitExpense, showSavedMonth),
		confirmExpenseDelete,
	};
}
