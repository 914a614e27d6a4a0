import type { ValidationResult } from "@halfmoon/domain/records/validate";
import type { ErrorBody, ErrorCode } from "@halfmoon/domain/wire/messages";

/** A request that the server understood and will not carry out. */
export class ApiError extends Error {
	constructor(
		readonly code: ErrorCode,
		readonly details: Omit<ErrorBody, "code" | "message"> = {},
	) {
		super(code);
	}
}

export function requireValid<T>(checked: ValidationResult<T>): T {
	if (!checked.ok) throw new ApiError("invalid", { fields: checked.errors });
	return checked.value;
}
