import type { Response } from "express";

/** Keeps chunks out of V8's large-object space, where garbage accumulates between collections. */
const CHUNK_LENGTH = 48_000;

/** Sends the JSON text that `fragments` make up, without building it as one string. */
export function sendJsonFragments(response: Response, fragments: Iterable<string>): void {
	response.setHeader("Content-Type", "application/json; charset=utf-8");
	let chunk = "";
	for (const fragment of fragments) {
		if (chunk.length >= CHUNK_LENGTH) {
			response.write(chunk);
			chunk = "";
		}
		chunk += fragment;
	}
	response.end(chunk);
}
