import * as z from "zod/mini";
import { declarations, type RecordType, type RecordOf } from "./collections";
import { selectFastestSchema } from "./compiledSchemas";
import { InputProblem, problemKeys, type FieldErrors, type ProblemKey } from "./problems";

export type ValidationResult<T> = { ok: true; value: T } | { ok: false; errors: FieldErrors };

function toProblemKey(issue: z.core.$ZodIssue): ProblemKey {
	if (issue.input instanceof InputProblem) return issue.input.key;
	if (issue.input === undefined || issue.input === null) return "required";
	return problemKeys.find((key) => key === issue.message) ?? "invalid";
}

/** The cleaned value, or the first problem of each field. */
export function validateInput<T>(schema: z.ZodMiniType<T>, input: unknown): ValidationResult<T> {
	const result = selectFastestSchema(schema).safeParse(input, { reportInput: true });
	if (result.success) return { ok: true, value: result.data };

	const errors: FieldErrors = {};
	for (const issue of result.error.issues) {
		errors[issue.path.join(".") || "body"] ??= toProblemKey(issue);
	}
	return { ok: false, errors };
}

export function validateRecord<K extends RecordType>(
	kind: K,
	input: unknown,
): ValidationResult<RecordOf<K>> {
	return validateInput(declarations[kind].schema, input);
}

/** Quicker than `validateRecord`, since it builds neither the cleaned value nor the errors. */
export function isValidRecord(kind: RecordType, input: unknown): boolean {
	return z.validate(selectFastestSchema<z.ZodMiniType>(declarations[kind].schema), input);
}
