// The package's root imports Node's worker_threads under some export conditions.
import { DecodeUTF8, Unzip, UnzipInflate } from "fflate/browser";
import { ImportFileError } from "../csv/fileError";
import type { IncrementalTask } from "../csv/incrementalTask";

/** XML text by its path in the archive. */
export type XmlParts = ReadonlyMap<string, string>;

export const MAX_UNZIPPED_BYTES = 50 * 1024 * 1024;
/** DEFLATE expands at most 1,032 times, so one chunk inflates to about 8 MB at worst. */
const CHUNK_BYTES = 8192;
const XML_PART_PATH = /^xl\/.*\.(xml|rels)$/;

/** Counts the bytes that are inflated, since the sizes that an archive declares may be false. */
export function* unzipXmlParts(bytes: Uint8Array): IncrementalTask<XmlParts> {
	const parts = new Map<string, string>();
	let unzippedBytes = 0;

	const archive = new Unzip((entry) => {
		const textChunks: string[] = [];
		const decoder = new DecodeUTF8((text, isFinal) => {
			textChunks.push(text);
			if (isFinal) parts.set(entry.name, textChunks.join(""));
		});
		entry.ondata = (error, chunk, isFinal): void => {
			if (error) throw error;
			unzippedBytes += chunk.length;
			if (unzippedBytes > MAX_UNZIPPED_BYTES) throw new ImportFileError("unzippedTooLarge");
			decoder.push(chunk, isFinal);
		};
		if (XML_PART_PATH.test(entry.name)) entry.start();
	});
	// fflate's asynchronous inflater needs a Worker, which Hermes lacks.
	archive.register(UnzipInflate);

	for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
		yield offset / bytes.length;
		const end = offset + CHUNK_BYTES;
		archive.push(bytes.subarray(offset, end), end >= bytes.length);
	}
	return parts;
}
