import type { Instant } from "@halfmoon/domain/calendar/interval";
import type { FieldErrors } from "@halfmoon/domain/records/problems";
import type { ErrorBody, ErrorCode } from "@halfmoon/domain/wire/messages";

/** Our API read the request and refused it. */
export class ApiError extends Error {
	override readonly name = "ApiError";
	readonly status: number;
	readonly code: ErrorCode;
	readonly fields: FieldErrors;
	readonly serverTime: Instant | undefined;
	/** With `throttled`: the seconds until the next try. */
	readonly retryAfter: number | undefined;

	constructor(status: number, body: ErrorBody) {
		super(body.message);
		this.status = status;
		this.code = body.code;
		this.fields = body.fields ?? {};
		this.serverTime = body.serverTime;
		this.retryAfter = body.retryAfter;
	}
}

/** No network, a time-out, a 5xx or a reply that is not our API's. The request may have landed. */
export class UnreachableError extends Error {
	override readonly name = "UnreachableError";

	constructor(cause?: unknown) {
		super("Can't reach the server", { cause });
	}
}

/** A request that changes the account got no reply, and a follow-up could not establish its outcome. */
export class UnconfirmedError extends Error {
	override readonly name = "UnconfirmedError";

	constructor(cause: unknown) {
		super("The outcome of the request is unknown", { cause });
	}
}

export function isRequestError(error: unknown): boolean {
	return error instanceof UnreachableError || error instanceof ApiError;
}

export function hasCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
	return error instanceof ApiError && codes.includes(error.code);
}
