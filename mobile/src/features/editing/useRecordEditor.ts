import { findRecord, type Book } from "@halfmoon/domain/book/book";
import {
	createRemoveChange,
	type Change,
	type EditContext,
	type Plan,
	type Planner,
} from "@halfmoon/domain/book/changes";
import { changedFields, planEdit, type Edit, type Fields } from "@halfmoon/domain/book/edit";
import type { Collection, RecordType, RecordOf } from "@halfmoon/domain/records/collections";
import type { FieldErrors } from "@halfmoon/domain/records/problems";
import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useText } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { newId } from "../../services/ids";
import { useBookReader } from "../book/useBook";
import { useDraft, type DraftControls } from "./useDraft";

interface RecordEditorOptions<K extends RecordType, Draft> {
	kind: K;
	/** Left out for a new record, and for the owner's own. */
	id?: string;
	toDraft(record: RecordOf<K> | undefined): Draft;
	toFields(draft: Draft): Fields<K>;
	/** Replaces `planEdit` for a collection with extra rules. */
	plan?(book: Book, context: EditContext, edit: Edit<K>): Plan<FieldErrors>;
	/** Whether `book` has lost what the editor opened. By default, its id is looked up. */
	isDeleted?(book: Book, originalRecord: RecordOf<K>): boolean;
}

interface DeleteOptions {
	/** What else the deletion affects, shown in the confirmation dialog. */
	message?: string;
	planDelete?(book: Book, id: string): Change[];
}

export interface RecordEditor<
	K extends RecordType,
	Draft extends FieldValues,
> extends DraftControls<Draft> {
	id: string;
	originalRecord: RecordOf<K> | undefined;
	/** Commits the draft, merged with `extraFields`, without closing the editor. */
	commitDraft(extraFields?: Fields<K>): Promise<boolean>;
	save(): Promise<void>;
	confirmDelete(name: string, options?: DeleteOptions): Promise<void>;
}

/** The road from a form to the book: draft → fields → the record's schema → one commit. */
export function useRecordEditor<K extends RecordType, Draft extends FieldValues>({
	kind,
	id: existingId,
	toDraft,
	toFields,
	plan = planEdit,
	isDeleted = (book, record) => !findRecord(book, kind, record.id),
}: RecordEditorOptions<K, Draft>): RecordEditor<K, Draft> {
	const t = useText();
	const readBook = useBookReader();
	const { confirm } = usePrompts();
	const [id] = useState(() => existingId ?? newId());
	const [originalRecord] = useState(() => findRecord(readBook(), kind, id));
	const [initial] = useState(() => toDraft(originalRecord));
	const draft = useDraft(initial);

	const confirmRestore = (): Promise<boolean> =>
		confirm({
			title: t("conflicts.deletedWhileOpen"),
			message: t(kind === "clients" ? "conflicts.restoreClientHint" : "conflicts.restoreHint"),
			label: t("conflicts.restoreAndSave"),
		});

	const commitDraft = async (extraFields?: Fields<K>): Promise<boolean> => {
		const draftFields = toFields(draft.form.getValues());
		const fields = {
			...(originalRecord ? changedFields(toFields(initial), draftFields) : { id, ...draftFields }),
			...extraFields,
		};
		const planSave: Planner<FieldErrors> = (currentBook, context) =>
			plan(currentBook, context, { kind, originalRecord, fields });

		// Checked within the commit, so that no pull can delete the record between check and write.
		let needsRestore = false;
		const isCommitted = await draft.commitPlan((currentBook, context) => {
			needsRestore = originalRecord !== undefined && isDeleted(currentBook, originalRecord);
			return needsRestore ? [] : planSave(currentBook, context);
		});
		if (!needsRestore) return isCommitted;
		return (await confirmRestore()) && draft.commitPlan(planSave);
	};

	return {
		...draft,
		id,
		originalRecord,
		commitDraft,
		save: () => draft.finish(commitDraft),
		confirmDelete: (
			name,
			{ message, planDelete = () => [createRemoveChange(kind as Collection, id)] } = {},
		) =>
			draft.finish(async () => {
				const confirmed = await confirm({
					title: t("common.deleteNamed", { name }),
					message,
					label: t("common.delete"),
					destructive: true,
				});
				return confirmed && draft.commitPlan((currentBook) => planDelete(currentBook, id));
			}),
	};
}
