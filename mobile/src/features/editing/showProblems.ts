import type { FieldProblems } from "@halfmoon/domain/records/problems";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";

/** Puts each problem beside the field of the same name, and the cursor in the first. */
export function showProblems<Draft extends FieldValues>(
	form: UseFormReturn<Draft>,
	problems: FieldProblems,
): void {
	form.clearErrors();
	Object.entries(problems).forEach(([name, message], index) => {
		form.setError(name as FieldPath<Draft>, { message }, { shouldFocus: index === 0 });
	});
}
