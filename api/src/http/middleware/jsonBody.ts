import { json, type Request, type RequestHandler, type Response } from "express";
import { MAX_BODY_BYTES } from "@halfmoon/domain/wire/actions";
import { ApiError } from "../../application/apiError";

const BATCH_PATH = "/sync/batch";

function isDeeperThan(depth: number, value: unknown): boolean {
	if (typeof value !== "object" || value === null) return false;
	return depth === 0 || Object.values(value).some((inner) => isDeeperThan(depth - 1, inner));
}

/** Sets `request.body`, or rejects with `too_large` or `invalid`. */
export async function readJsonBody(
	request: Request,
	response: Response,
	{ maxBytes, maxDepth }: { maxBytes: number; maxDepth: number },
): Promise<void> {
	// The parser would read an oversized body to its end before refusing it.
	if (Number(request.headers["content-length"]) > maxBytes) throw new ApiError("too_large");

	// The API speaks only JSON, so a missing or mistaken Content-Type changes nothing.
	const parseJson = json({ limit: maxBytes, type: () => true });
	const error = await new Promise<{ status?: number } | undefined>((resolve) =>
		parseJson(request, response, resolve),
	);
	if (error?.status === 413) throw new ApiError("too_large");
	if (error || isDeeperThan(maxDepth, request.body)) {
		throw new ApiError("invalid", { fields: { body: "invalid" } });
	}
}

/** Reads every body but a batch's, whose route has a higher limit. */
export const jsonBody: RequestHandler = async (request, response, next) => {
	if (request.method !== "GET" && request.path !== BATCH_PATH) {
		await readJsonBody(request, response, { maxBytes: MAX_BODY_BYTES, maxDepth: 8 });
	}
	next();
};
