import type * as z from "zod/mini";
import { declarations, type Kind, type RecordOf } from "./collections";
import { InputProblem, problemKeys, type FieldProblems, type ProblemKey } from "./problems";

export type Checked<T> = { ok: true; value: T } | { ok: false; problems: FieldProblems };

function problemOf(issue: z.core.$ZodIssue): ProblemKey {
	if (issue.input instanceof InputProblem) return issue.input.key;
	if (issue.input === undefined || issue.input === null) return "required";
	return problemKeys.find((key) => key === issue.message) ?? "invalid";
}

/** The cleaned value, or the first problem of each field. */
export function check<T>(schema: z.ZodMiniType<T>, input: unknown): Checked<T> {
	const result = schema.safeParse(input, { reportInput: true });
	if (result.success) return { ok: true, value: result.data };

	const problems: FieldProblems = {};
	for (const issue of result.error.issues) {
		problems[issue.path.join(".") || "body"] ??= problemOf(issue);
	}
	return { ok: false, problems };
}

export function checkRecord<K extends Kind>(kind: K, input: unknown): Checked<RecordOf<K>> {
	return check(declarations[kind].schema, input);
}
