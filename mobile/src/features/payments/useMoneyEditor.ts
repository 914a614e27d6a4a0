import type { Book } from "@halfmoon/domain/book/book";
import type { Change, EditContext, Plan, Planner } from "@halfmoon/domain/book/changes";
import { changedFields } from "@halfmoon/domain/book/edit";
import type { Day } from "@halfmoon/domain/calendar/days";
import { includeNewClient, type NewClient } from "@halfmoon/domain/clients/newClient";
import type { ParsedNumber } from "@halfmoon/domain/money/typedNumbers";
import type { FieldErrors } from "@halfmoon/domain/records/problems";
import { useState } from "react";
import { useLocale } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { newId } from "../../services/ids";
import { useUndoSnackbar } from "../appointments/useUndoSnackbar";
import { useToday } from "../book/useNow";
import { type DraftControls, useDraft } from "../editing/useDraft";

interface MoneyDraft {
	day: Day;
	newClient: NewClient | null;
}

interface MoneyEditorOptions<Draft, Fields> {
	/** Undefined for a new record. */
	id: string | undefined;
	initialDraft: Draft;
	toFields(draft: Draft): Fields;
	/** What the snackbar calls the record. */
	getName(draft: Draft): string;
	planCreation(
		book: Book,
		context: EditContext,
		request: Fields & { id: string },
	): Plan<FieldErrors>;
	planCorrection(
		book: Book,
		context: EditContext,
		id: string,
		fields: Partial<Fields>,
	): Plan<FieldErrors>;
	planDeletion(book: Book, id: string): Change[];
}

export interface MoneyEditor<Draft extends MoneyDraft> extends DraftControls<Draft> {
	id: string;
	save(): Promise<void>;
	/** `consequences` are sentences for the confirmation dialog. */
	confirmDelete(consequences?: readonly string[]): Promise<void>;
}

/** Creates, corrects or deletes an account entry, a product sale or a refund, each with Undo. */
export function useMoneyEditor<
	Draft extends MoneyDraft,
	Fields extends { amountCents: ParsedNumber },
>(options: MoneyEditorOptions<Draft, Fields>): MoneyEditor<Draft> {
	const { toFields, getName, planCreation, planCorrection, planDeletion } = options;
	const { t, format } = useLocale();
	const { confirm } = usePrompts();
	const today = useToday();
	const showUndoSnackbar = useUndoSnackbar();
	const [id] = useState(() => options.id ?? newId());
	const [initialDraft] = useState(options.initialDraft);
	const controls = useDraft(initialDraft);

	const commitWithUndo = (planner: Planner<FieldErrors>, message: string): Promise<boolean> =>
		controls.commitPlan(planner, (undoChanges) => showUndoSnackbar(message, undoChanges));

	const commitDraft = async (): Promise<boolean> => {
		const draft = controls.form.getValues();
		const fields = toFields(draft);
		const editedFields = changedFields(toFields(initialDraft), fields);
		if (options.id && Object.keys(editedFields).length === 0) return true;

		const planner: Planner<FieldErrors> = (book, context) =>
			options.id
				? planCorrection(book, context, id, editedFields)
				: planCreation(book, context, { ...fields, id });
		const message = t(draft.day === today ? "payments.saved" : "payments.savedOn", {
			name: getName(draft),
			amount: format.money(Number(fields.amountCents)),
			day: format.date(draft.day),
		});
		return commitWithUndo(
			draft.newClient ? includeNewClient(planner, draft.newClient) : planner,
			message,
		);
	};

	const confirmDelete = (consequences: readonly string[] = []): Promise<void> =>
		controls.finish(async () => {
			const isConfirmed = await confirm({
				title: t("payments.deleteTitle"),
				message: [t("payments.deleteHint"), ...consequences].join(" "),
				label: t("common.delete"),
				destructive: true,
			});
			const message = t("payments.deleted", { name: getName(initialDraft) });
			return isConfirmed && commitWithUndo((book) => planDeletion(book, id), message);
		});

	return { ...controls, id, confirmDelete, save: () => controls.finish(commitDraft) };
}
