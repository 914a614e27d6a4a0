import type { ErrorRequestHandler, RequestHandler } from "express";
import type { Logger } from "pino";
import type { ErrorBody, ErrorCode } from "@halfmoon/domain/wire/messages";
import { ApiError } from "../../application/apiError";

const replies: Record<ErrorCode, [status: number, message: string]> = {
	invalid: [422, "Some values are missing or not valid."],
	too_large: [413, "The request exceeds 64 KB, or the batch exceeds 1 MB or 500 writes."],
	clock_ahead: [409, "updatedAt is more than five minutes ahead of the server's clock."],
	client_missing: [409, "The client is deleted or unknown. Resend the action with dependencies."],
	server_outdated: [409, "The server's schemaVersion is too old for this write."],
	quota_exceeded: [403, "The account has reached its storage quota."],
	email_taken: [409, "There is already an account with this email."],
	wrong_credentials: [401, "Wrong email or password."],
	wrong_password: [403, "The current password is wrong."],
	wrong_code: [403, "The code is wrong or has expired."],
	unauthorized: [401, "The token is missing, unknown or expired."],
	account_deleted: [401, "This account has been deleted."],
	sign_in_again: [403, "Sign in again to do this."],
	throttled: [429, "Too many tries. Wait a while and try again."],
	not_found: [404, "There is no such call."],
	unavailable: [503, "The server can't answer right now. Try again shortly."],
};

function toApiError(error: unknown): ApiError {
	if (error instanceof ApiError) return error;
	// Express throws this for a broken escape in a path, whose only variable part is the id.
	if (error instanceof URIError) return new ApiError("invalid", { fields: { id: "invalid" } });
	return new ApiError("unavailable");
}

export const notFound: RequestHandler = (_request, _response, next) => {
	next(new ApiError("not_found"));
};

export function errorReplies(log: Logger): ErrorRequestHandler {
	return (error: unknown, { method }, response, next) => {
		if (response.headersSent) return next(error);

		const { code, details } = toApiError(error);
		const [status, message] = replies[code];
		if (code === "unavailable") log.error({ method, error }, "Request failed");
		else log.info({ method, status, code }, "Request refused");

		if (status === 401) response.setHeader("WWW-Authenticate", "Bearer");
		if (details.retryAfter) response.setHeader("Retry-After", details.retryAfter);
		response.status(status).json({ code, message, ...details } satisfies ErrorBody);
	};
}
