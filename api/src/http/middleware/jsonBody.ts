import { json, type Request, type RequestHandler, type Response } from "express";
import { batchLimits, MAX_BODY_BYTES } from "@halfmoon/domain/wire/actions";
import { ApiError } from "../../application/apiError";

type BodyReader = (request: Request, response: Response) => Promise<void>;

const BATCH_PATH = "/sync/batch";

/** Validation reports every entry of a list or an object, so their number is checked first. */
const MAX_ENTRIES = 5_000;

function exceedsStructureLimits(value: unknown, maxDepth: number): boolean {
	if (typeof value !== "object" || value === null) return false;
	const entries = Object.values(value);
	if (maxDepth === 0 || entries.length > MAX_ENTRIES) return true;
	return entries.some((entry) => exceedsStructureLimits(entry, maxDepth - 1));
}

/** The reader sets `request.body`, or rejects with `too_large` or `invalid`. */
function createBodyReader(maxBytes: number, maxDepth: number): BodyReader {
	// The API speaks only JSON, so a missing or mistaken Content-Type changes nothing.
	const parseJson = json({ limit: maxBytes, type: () => true });
	return async (request, response) => {
		// The parser would read an oversized body to its end before rejecting it.
		if (Number(request.headers["content-length"]) > maxBytes) throw new ApiError("too_large");

		const error = await new Promise<{ status?: number } | undefined>((resolve) =>
			parseJson(request, response, resolve),
		);
		if (error?.status === 413) throw new ApiError("too_large");
		if (error || exceedsStructureLimits(request.body, maxDepth)) {
			throw new ApiError("invalid", { fields: { body: "invalid" } });
		}
	};
}

const readBody = createBodyReader(MAX_BODY_BYTES, 8);
export const readBatchBody = createBodyReader(batchLimits.bytes, 12);

/** Reads every body but a batch's, whose route has a higher limit. */
export const jsonBody: RequestHandler = async (request, response, next) => {
	if (request.method !== "GET" && request.path !== BATCH_PATH) await readBody(request, response);
	next();
};
