import { findRecord, type Book } from "@halfmoon/domain/book/book";
import { remove, type EditContext, type Plan } from "@halfmoon/domain/book/changes";
import { changedFields, planEdit, type Edit, type Fields } from "@halfmoon/domain/book/edit";
import type { Collection, Kind, RecordOf } from "@halfmoon/domain/records/collections";
import type { FieldProblems } from "@halfmoon/domain/records/problems";
import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useText } from "../../context/LocaleContext";
import { usePrompts, type Question } from "../../context/PromptContext";
import { useBook } from "../book/useBook";
import { showProblems } from "./showProblems";
import { useCommit } from "./useCommit";
import { useDraft, type DraftControls } from "./useDraft";

interface RecordEditorOptions<K extends Kind, Draft> {
	kind: K;
	/** Left out for a new record, and for the owner's own. */
	id?: string;
	toDraft(record: RecordOf<K> | undefined): Draft;
	toFields(draft: Draft): Fields<K>;
}

type EditPlanner<K extends Kind> = (
	book: Book,
	context: EditContext,
	edit: Edit<K>,
) => Plan<FieldProblems>;

export interface RecordEditor<
	K extends Kind,
	Draft extends FieldValues,
> extends DraftControls<Draft> {
	opened: RecordOf<K> | undefined;
	/** Commits the draft, by a rule of the record's own if given, or shows its problems. */
	write(plan?: EditPlanner<K>): Promise<boolean>;
	save(): Promise<void>;
	confirmDelete(question: Question): Promise<void>;
}

/** The road from a form to the book: draft → fields → the record's schema → one commit. */
export function useRecordEditor<K extends Kind, Draft extends FieldValues>({
	kind,
	id = "",
	toDraft,
	toFields,
}: RecordEditorOptions<K, Draft>): RecordEditor<K, Draft> {
	const t = useText();
	const book = useBook();
	const commit = useCommit();
	const { confirm } = usePrompts();
	const [opened] = useState(() => findRecord(book, kind, id));
	const [initial] = useState(() => toDraft(opened));
	const draft = useDraft(initial);

	const write = async (plan: EditPlanner<K> = planEdit): Promise<boolean> => {
		const typed = toFields(draft.form.getValues());
		const fields = opened ? changedFields(toFields(initial), typed) : typed;
		const outcome = await commit((current, context) =>
			plan(current, context, { kind, opened, fields }),
		);
		if (outcome?.ok === false) showProblems(draft.form, outcome.refused);
		return outcome?.ok ?? false;
	};

	const confirmDelete = (question: Question): Promise<void> =>
		draft.finish(async () => {
			const confirmed = await confirm({
				...question,
				label: t("common.delete"),
				destructive: true,
			});
			return confirmed && (await commit(() => [remove(kind as Collection, id)]))?.ok;
		});

	return { ...draft, opened, write, save: () => draft.finish(write), confirmDelete };
}
