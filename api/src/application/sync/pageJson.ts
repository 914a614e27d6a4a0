import { groupBy } from "@halfmoon/domain/book/groupBy";
import { collections, type RecordType } from "@halfmoon/domain/records/collections";
import type { Page } from "@halfmoon/domain/wire/messages";
import type { PageEntry } from "../../infrastructure/book/pageEntries";

type PageMetadata = Omit<Page, RecordType | "appointmentServices" | "deleted">;

/** Covers the JSON of a page without entries. */
export const PAGE_OVERHEAD_BYTES = 1_000;

const LIST_SOURCES = [...collections, "deleted"] as const;

/** An object's member whose value is the list of `items`, followed by a comma. */
function* serializeList(name: string, items: readonly string[] = []): Generator<string> {
	yield `"${name}":[`;
	for (const [index, item] of items.entries()) yield index === 0 ? item : `,${item}`;
	yield "],";
}

/** Yields, in fragments, the JSON text of the `Page` that holds `entries`. */
export function* serializePage(
	entries: readonly PageEntry[],
	metadata: PageMetadata,
): Generator<string> {
	const entriesBySource = groupBy(entries, ({ source }) => source);
	yield `{"owner":${entriesBySource.get("owner")?.[0].json ?? "null"},`;
	for (const source of LIST_SOURCES) {
		const records = entriesBySource.get(source)?.map(({ json }) => json);
		yield* serializeList(source, records);
	}
	const services = entries.flatMap(({ serviceItems }) => serviceItems);
	yield* serializeList("appointmentServices", services);
	yield JSON.stringify(metadata).slice("{".length);
}
