import { json, type RequestHandler } from "express";
import { ApiError } from "../../application/apiError";

const MAX_BYTES = 64 * 1024;
const MAX_DEPTH = 8;

// The API speaks only JSON, so a missing or mistaken Content-Type changes nothing.
const parse = json({ limit: MAX_BYTES, type: () => true });

function isDeeperThan(depth: number, value: unknown): boolean {
	if (typeof value !== "object" || value === null) return false;
	return depth === 0 || Object.values(value).some((inner) => isDeeperThan(depth - 1, inner));
}

export const jsonBody: RequestHandler = (request, response, next) => {
	// The parser would read an oversized body to its end before refusing it.
	if (Number(request.headers["content-length"]) > MAX_BYTES) return next(new ApiError("too_large"));

	parse(request, response, (error?: { status?: number }) => {
		if (error?.status === 413) return next(new ApiError("too_large"));
		const isUnreadable = error || isDeeperThan(MAX_DEPTH, request.body);
		next(isUnreadable ? new ApiError("invalid", { fields: { body: "invalid" } }) : undefined);
	});
};
