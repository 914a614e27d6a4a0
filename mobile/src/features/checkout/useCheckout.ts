import type { Book } from "@halfmoon/domain/book/book";
import { type ParsedNumber, parseMoney } from "@halfmoon/domain/money/typedNumbers";
import { type Bill, getBill } from "@halfmoon/domain/payments/bill";
import { type CheckoutFields, planCheckout } from "@halfmoon/domain/payments/checkout";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import { useLocale } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { useBook } from "../book/useBook";
import { type Autosave, type FieldBinding, useAutosave } from "../editing/useAutosave";
import { useCommit } from "../editing/useCommit";

/** `book` is the book at the time of the save. */
type ToFields<Value> = (value: Value, book: Book) => Partial<CheckoutFields>;

export interface CheckoutControls extends Pick<Autosave, "resetFields" | "flushOrDiscard"> {
	visit: Appointment;
	bill: Bill;
	/** Saves any typed text, and then `fields`. */
	saveFields(fields: Partial<CheckoutFields>): void;
	bindText(name: string, storedText: string, toFields: ToFields<string>): FieldBinding;
	bindAmount(
		name: string,
		storedCents: number | null,
		toFields: ToFields<ParsedNumber>,
	): FieldBinding;
}

/** Edits the payment of a completed `visit`. There is no draft: each change is committed as it is made. */
export function useCheckout(visit: Appointment): CheckoutControls {
	const { t, format } = useLocale();
	const { showDialog } = usePrompts();
	const book = useBook();
	const commit = useCommit();
	const { bindField, resetFields, flushEdits, flushOrDiscard } = useAutosave();

	const commitFields = async (fields: Partial<CheckoutFields>): Promise<void> => {
		await flushEdits();
		const outcome = await commit((currentBook, context) =>
			planCheckout(currentBook, context, visit.id, fields),
		);
		if (outcome?.ok !== false) return;
		const messages = Object.values(outcome.error).map((problem) => t(`problems.${problem}`));
		await showDialog({ title: t("common.notSaved"), message: messages.join("\n") });
	};

	const bindText: CheckoutControls["bindText"] = (name, storedText, toFields) =>
		bindField(
			name,
			storedText,
			(text) => (currentBook, context) =>
				planCheckout(currentBook, context, visit.id, toFields(text, currentBook)),
		);

	return {
		visit,
		bill: getBill(book, visit),
		resetFields,
		flushOrDiscard,
		saveFields: (fields) => void commitFields(fields),
		bindText,
		bindAmount: (name, storedCents, toFields) =>
			bindText(name, format.moneyInput(storedCents), (text, currentBook) =>
				toFields(parseMoney(text, format.numberStyle), currentBook),
			),
	};
}
