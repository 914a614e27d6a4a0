import type { Checked } from "@halfmoon/domain/records/check";
import type { ErrorBody, ErrorCode } from "@halfmoon/domain/wire/messages";

/** A request that the server understood and will not carry out. */
export class Refusal extends Error {
	constructor(
		readonly code: ErrorCode,
		readonly details: Omit<ErrorBody, "code" | "message"> = {},
	) {
		super(code);
	}
}

export function accepted<T>(checked: Checked<T>): T {
	if (!checked.ok) throw new Refusal("invalid", { fields: checked.problems });
	return checked.value;
}
