import type { Change, Planner } from "@halfmoon/domain/book/changes";
import type { FieldErrors } from "@halfmoon/domain/records/problems";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import {
	type DefaultValues,
	type FieldPath,
	type FieldPathValue,
	type FieldValues,
	useForm,
	type UseFormReturn,
} from "react-hook-form";
import { Keyboard } from "react-native";
import { useText } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { showFieldErrors } from "./showFieldErrors";
import { useCommit } from "./useCommit";
import { useConfirmDiscard } from "./useConfirmDiscard";
import { useSingleFlight } from "./useSingleFlight";

export interface DraftControls<Draft extends FieldValues> {
	form: UseFormReturn<Draft>;
	/** Changes a field that is picked rather than typed. */
	set<Name extends FieldPath<Draft>>(name: Name, value: FieldPathValue<Draft, Name>): void;
	/** Commits `planner`, or sets its validation errors on the form. Resolves to true on success. */
	commitPlan(
		planner: Planner<FieldErrors>,
		onCommit?: (undoChanges: readonly Change[]) => void,
	): Promise<boolean>;
	/** Runs a save or a deletion, once however often it is tapped, and leaves if it answers true. */
	finish(action: () => Promise<boolean | undefined>, leave?: () => void): Promise<void>;
}

/** Holds an editor's draft, and asks before any way out of the screen would lose it. */
export function useDraft<Draft extends FieldValues>(initial: Draft): DraftControls<Draft> {
	const t = useText();
	const navigation = useNavigation();
	const { notify } = usePrompts();
	const confirmDiscard = useConfirmDiscard();
	const commit = useCommit();
	const runSingleFlight = useSingleFlight();
	const form = useForm<Draft>({ defaultValues: initial as DefaultValues<Draft> });
	const finished = useRef(false);

	usePreventRemove(form.formState.isDirty, async ({ data }) => {
		if (finished.current || (await confirmDiscard())) navigation.dispatch(data.action);
	});

	const set = useCallback<DraftControls<Draft>["set"]>(
		(name, value) => {
			form.setValue(name, value, { shouldDirty: true });
			form.clearErrors(name);
		},
		[form],
	);

	return {
		form,
		set,
		commitPlan: async (planner, onCommit) => {
			const outcome = await commit(planner);
			if (outcome?.ok === false) {
				showFieldErrors(form, outcome.error);
				// Only text fields receive focus on error. Other fields can be off screen.
				const [name, problem] = Object.entries(outcome.error)[0] ?? [];
				if (problem && typeof form.getValues(name as FieldPath<Draft>) !== "string") {
					Keyboard.dismiss();
					notify(`${t("common.notSaved")}. ${t(`problems.${problem}`)}`);
				}
			}
			if (outcome?.ok) onCommit?.(outcome.undo);
			return outcome?.ok ?? false;
		},
		finish: (action, leave = navigation.goBack) =>
			runSingleFlight(async () => {
				if (finished.current || !(await action())) return;
				finished.current = true;
				leave();
			}),
	};
}
