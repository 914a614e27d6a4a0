import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import {
	useForm,
	type DefaultValues,
	type FieldPath,
	type FieldPathValue,
	type FieldValues,
	type UseFormReturn,
} from "react-hook-form";
import { useText } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { useSingleFlight } from "./useSingleFlight";

export interface DraftControls<Draft extends FieldValues> {
	form: UseFormReturn<Draft>;
	/** Changes a field that is picked rather than typed. */
	set<Name extends FieldPath<Draft>>(name: Name, value: FieldPathValue<Draft, Name>): void;
	/** Runs a save or a deletion, once however often it is tapped, and leaves if it answers true. */
	finish(action: () => Promise<boolean | undefined>, leave?: () => void): Promise<void>;
}

/** Holds an editor's draft, and asks before any way out of the screen would lose it. */
export function useDraft<Draft extends FieldValues>(initial: Draft): DraftControls<Draft> {
	const t = useText();
	const navigation = useNavigation();
	const { confirm } = usePrompts();
	const once = useSingleFlight();
	const form = useForm<Draft>({ defaultValues: initial as DefaultValues<Draft> });
	const finished = useRef(false);

	usePreventRemove(form.formState.isDirty, async ({ data }) => {
		const question = {
			title: t("common.discardTitle"),
			label: t("common.discard"),
			dismissLabel: t("common.keepEditing"),
			destructive: true,
		};
		if (finished.current || (await confirm(question))) navigation.dispatch(data.action);
	});

	return {
		form,
		set: (name, value) => {
			form.setValue(name, value, { shouldDirty: true });
			form.clearErrors(name);
		},
		finish: (action, leave = navigation.goBack) =>
			once(async () => {
				if (finished.current || !(await action())) return;
				finished.current = true;
				leave();
			}),
	};
}
