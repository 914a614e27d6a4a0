import type { ProblemKey } from "@halfmoon/domain/records/problems";
import type { ReactNode } from "react";
import {
	get,
	useController,
	useFormState,
	type FieldError,
	type FieldPath,
	type FieldValues,
	type UseFormReturn,
} from "react-hook-form";
import { useText } from "../../context/LocaleContext";
import type { Translator } from "../../localization/translator";
import { ErrorText } from "./Text";
import { TextField, type TextFieldProps } from "./TextField";

function wordsFor(t: Translator, error: FieldError | undefined): string | undefined {
	return error?.message ? t(`problems.${error.message as ProblemKey}`) : undefined;
}

interface FormTextProps<Draft extends FieldValues> extends Omit<
	TextFieldProps,
	"value" | "onChangeText" | "error"
> {
	form: UseFormReturn<Draft>;
	name: FieldPath<Draft>;
}

/** A text field bound to one field of a draft. */
export function FormText<Draft extends FieldValues>({
	form,
	name,
	...rest
}: FormTextProps<Draft>): ReactNode {
	const t = useText();
	const {
		field: { ref, value, onChange },
		fieldState: { error },
	} = useController({ control: form.control, name });
	const change = (text: string): void => {
		onChange(text);
		if (error) form.clearErrors(name);
	};
	return (
		<TextField {...rest} ref={ref} value={value} onChangeText={change} error={wordsFor(t, error)} />
	);
}

/** The problem of a field that is picked rather than typed. */
export function FormProblem<Draft extends FieldValues>({
	form,
	name,
}: {
	form: UseFormReturn<Draft>;
	name: FieldPath<Draft>;
}): ReactNode {
	const t = useText();
	const { errors } = useFormState({ control: form.control, name });
	return <ErrorText>{wordsFor(t, get(errors, name))}</ErrorText>;
}
