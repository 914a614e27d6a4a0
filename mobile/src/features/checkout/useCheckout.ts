import type { Book } from "@halfmoon/domain/book/book";
import type { EditContext, Plan, Planner } from "@halfmoon/domain/book/changes";
import { type ParsedNumber, parseMoney } from "@halfmoon/domain/money/typedNumbers";
import { type CheckoutFields, planCheckout, type Visits } from "@halfmoon/domain/payments/checkout";
import { getJointBill, type JointBill } from "@halfmoon/domain/payments/jointBill";
import { type JointPaymentFields, planJointPayment } from "@halfmoon/domain/payments/jointCheckout";
import {
	getLaterSettlement,
	type LaterSettlement,
	NO_SETTLEMENT,
} from "@halfmoon/domain/payments/laterSettlement";
import type { FieldErrors } from "@halfmoon/domain/records/problems";
import { useLocale } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { useBook, useBookIsWhole } from "../book/useBook";
import { type Autosave, type FieldBinding, useAutosave } from "../editing/useAutosave";
import { useCommit } from "../editing/useCommit";

/** `book` is the book at the time of the save. */
type ToFields<Value, Fields> = (value: Value, book: Book) => Fields;

interface FieldControls<Fields> extends Pick<Autosave, "resetFields"> {
	/** Saves any typed text, and then `fields`. */
	saveFields(fields: Fields): void;
	bindText(name: string, storedText: string, toFields: ToFields<string, Fields>): FieldBinding;
	bindAmount(
		name: string,
		storedCents: number | null,
		toFields: ToFields<ParsedNumber, Fields>,
	): FieldBinding;
}

export interface CheckoutControls
	extends FieldControls<JointPaymentFields>, Pick<Autosave, "flushOrDiscard"> {
	visits: Visits;
	bill: JointBill;
	/** Zero until the whole book is loaded. */
	settlement: LaterSettlement;
	/** For what each visit keeps to itself: its price, tip and note. */
	getVisitControls(visitId: string): FieldControls<Partial<CheckoutFields>>;
}

/** Edits the one payment of completed `visits`. There is no draft: each change is committed as it is made. */
export function useCheckout(visits: Visits): CheckoutControls {
	const { t, format } = useLocale();
	const { showDialog } = usePrompts();
	const book = useBook();
	const isFullyLoaded = useBookIsWhole();
	const commit = useCommit();
	const { bindField, resetFields, flushEdits, flushOrDiscard } = useAutosave();
	const visitIds = visits.map(({ id }) => id);

	const commitAfterAutosave = async (planner: Planner<FieldErrors>): Promise<void> => {
		await flushEdits();
		const outcome = await commit(planner);
		if (outcome?.ok !== false) return;
		const messages = Object.values(outcome.error).map((problem) => t(`problems.${problem}`));
		await showDialog({ title: t("common.notSaved"), message: messages.join("\n") });
	};

	/** `scope` keeps apart the fields of the same name in different visits. */
	const createControls = <Fields>(
		scope: string,
		planFields: (currentBook: Book, context: EditContext, fields: Fields) => Plan<FieldErrors>,
	): FieldControls<Fields> => {
		const toScopedName = (name: string): string => `${scope}/${name}`;
		const bindText: FieldControls<Fields>["bindText"] = (name, storedText, toFields) =>
			bindField(
				toScopedName(name),
				storedText,
				(text) => (currentBook, context) =>
					planFields(currentBook, context, toFields(text, currentBook)),
			);
		return {
			resetFields: (names) => resetFields(names.map(toScopedName)),
			saveFields: (fields) =>
				void commitAfterAutosave((currentBook, context) =>
					planFields(currentBook, context, fields),
				),
			bindText,
			bindAmount: (name, storedCents, toFields) =>
				bindText(name, format.moneyInput(storedCents), (text, currentBook) =>
					toFields(parseMoney(text, format.numberStyle), currentBook),
				),
		};
	};

	return {
		...createControls<JointPaymentFields>("payment", (currentBook, context, fields) =>
			planJointPayment(currentBook, context, visitIds, fields),
		),
		visits,
		bill: getJointBill(book, visits),
		settlement: isFullyLoaded ? getLaterSettlement(book, visits) : NO_SETTLEMENT,
		flushOrDiscard,
		getVisitControls: (visitId) =>
			createControls(visitId, (currentBook, context, fields) =>
				planCheckout(currentBook, context, visitId, fields),
			),
	};
}
