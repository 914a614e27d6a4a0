import { expenseCategories } from "@halfmoon/domain/records/expense";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { SyncErrorNotice } from "../components/sync/SyncErrorCard";
import { ChipChoice } from "../components/ui/Chip";
import { EditorScreen } from "../components/ui/EditorScreen";
import { FormProblem, FormText } from "../components/ui/FormText";
import { DayField } from "../components/ui/MomentField";
import { Panel } from "../components/ui/Panel";
import { RowGroup, SwitchRow } from "../components/ui/Rows";
import { Hint } from "../components/ui/Text";
import { useLocale } from "../context/LocaleContext";
import { useExpenseEditor } from "../features/finance/useExpenseEditor";
import type { BookScreenProps } from "../navigation/routes";

export function ExpenseEditorScreen({ route }: BookScreenProps<"ExpenseEditor">): ReactNode {
	const { t, format } = useLocale();
	const { id, form, originalRecord, month, set, save, confirmExpenseDelete } = useExpenseEditor(
		route.params,
	);
	const [category, date, monthly, isRefund] = useWatch({
		control: form.control,
		name: ["category", "date", "monthly", "isRefund"],
	});

	return (
		<EditorScreen
			title={t(originalRecord ? "finance.editExpense" : "finance.newExpense")}
			onSave={save}
			onDelete={originalRecord && confirmExpenseDelete}
		>
			<SyncErrorNotice id={id} />
			<Panel>
				<FormText
					form={form}
					name="amountCents"
					kind="decimal"
					label={t("finance.amount")}
					autoFocus={!originalRecord}
				/>
				<DayField label={t("common.date")} value={date} onChange={(day) => set("date", day)} />
				<FormProblem form={form} name="date" />
				<RowGroup>
					<SwitchRow
						icon="repeat"
						label={t("finance.monthly")}
						value={monthly}
						onChange={(isEnabled) => set("monthly", isEnabled)}
					/>
					<SwitchRow
						icon="arrow-undo-outline"
						label={t("finance.supplierRefund")}
						value={isRefund}
						onChange={(isEnabled) => set("isRefund", isEnabled)}
					/>
				</RowGroup>
				{originalRecord?.monthly && !monthly && (
					<Hint>{t("finance.lastPaymentHint", { month: format.inlineMonth(month) })}</Hint>
				)}
				{isRefund && <Hint>{t("finance.supplierRefundHint")}</Hint>}
			</Panel>
			<Panel title={t("finance.category")}>
				<ChipChoice
					label={t("finance.category")}
					options={expenseCategories.map((value) => ({
						value,
						label: t(`finance.categories.${value}`),
					}))}
					value={category}
					onChange={(selected) => set("category", selected)}
				/>
				<FormText form={form} name="note" kind="paragraphs" label={t("finance.note")} />
			</Panel>
		</EditorScreen>
	);
}
