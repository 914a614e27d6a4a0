import {
	collections,
	declarations,
	type Collection,
	type RecordType,
	type RecordOf,
} from "../records/collections";
import type { Versioned } from "../records/declaration";
import type { Owner } from "../records/owner";
import { Table, type Sharding } from "./table";

export type Tables = { readonly [C in Collection]: Table<RecordOf<C>> };

/** Everything that one owner keeps. */
export interface Book extends Tables {
	readonly owner: Owner;
	/** Set on a book whose client merges are resolved: the records as they are stored. */
	readonly storedBook?: Book;
}

export function createEmptyBook(owner: Owner): Book {
	const tables = collections.map((name) => {
		const declaration: Sharding<Versioned> = declarations[name];
		return [name, new Table(declaration)];
	});
	return { owner, ...(Object.fromEntries(tables) as Tables) };
}

/** The table of `name`, for code that treats all collections alike. */
export function getTable(book: Book, name: Collection): Table<Versioned> {
	return book[name] as unknown as Table<Versioned>;
}

export function findRecord<K extends RecordType>(
	book: Book,
	kind: K,
	id: string,
): RecordOf<K> | undefined {
	const record = kind === "owner" ? book.owner : book[kind as Collection].get(id);
	return record as RecordOf<K> | undefined;
}
