import type { FieldErrors } from "@halfmoon/domain/records/problems";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";

/** Puts each problem beside the field of the same name, and the cursor in the first. */
export function showFieldErrors<Draft extends FieldValues>(
	form: UseFormReturn<Draft>,
	errors: FieldErrors,
): void {
	form.clearErrors();
	Object.entries(errors).forEach(([name, message], index) => {
		form.setError(name as FieldPath<Draft>, { message }, { shouldFocus: index === 0 });
	});
}
