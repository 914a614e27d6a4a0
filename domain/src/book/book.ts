import {
	collections,
	declarations,
	type Collection,
	type RecordType,
	type RecordOf,
	type Versioned,
} from "../records/collections";
import type { Owner } from "../records/owner";
import { Table } from "./table";

export type Tables = { readonly [C in Collection]: Table<RecordOf<C>> };

/** Everything that one owner keeps. */
export interface Book extends Tables {
	readonly owner: Owner;
}

export function emptyBook(owner: Owner): Book {
	const tables = collections.map((name) => [name, new Table<Versioned>(declarations[name])]);
	return { owner, ...(Object.fromEntries(tables) as Tables) };
}

export function findRecord<K extends RecordType>(
	book: Book,
	kind: K,
	id: string,
): RecordOf<K> | undefined {
	const record = kind === "owner" ? book.owner : book[kind as Collection].get(id);
	return record as RecordOf<K> | undefined;
}
