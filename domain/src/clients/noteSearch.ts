import { memoizeByReference } from "../book/memoize";
import type { Table } from "../book/table";
import type { Client } from "../records/client";
import { cleanLine, foldText } from "../text/clean";
import { searchClients } from "./search";

/** A shorter query begins a word of nearly every note. */
const MIN_QUERY_LENGTH = 2;
const EXCERPT_WORDS_BEFORE = 2;
const EXCERPT_WORD_COUNT = 20;
const WORD_SEPARATORS = /[\s!-/:-@[-`{-~¡¿«»“”–—…]+/g;

export interface NoteMatch {
	field: "alert" | "notes";
	/** The field's text from just before the matching word. */
	excerpt: string;
}

function foldNote(text: string): string {
	return foldText(text).replaceAll("'", "");
}

/** Folded, with a space before each word and no punctuation. */
function toWords(text: string): string {
	return ` ${foldNote(text).replace(WORD_SEPARATORS, " ")}`;
}

function listWordPrefixes(query: string): string[] {
	return toWords(cleanLine(query)).match(/ \S+/g) ?? [];
}

interface IndexEntry {
	client: Client;
	foldedText: string;
	/** Split by the first query that `foldedText` contains. */
	words: string | null;
}

const indexClient = memoizeByReference((client: Client): IndexEntry => ({
	client,
	foldedText: foldNote([client.name, client.alert, client.notes].join(" ")),
	words: null,
}));

/** In name order. Built on the first query that needs it, so opening the list does not pay for it. */
const indexTable = memoizeByReference((clients: Table<Client>) =>
	searchClients(clients, "")
		.filter(({ alert, notes }) => alert || notes)
		.map(indexClient),
);

/** The clients in whose alert, notes or name each word of `query` begins a word. */
function searchClientNotes(clients: Table<Client>, query: string): Client[] {
	const prefixes = listWordPrefixes(query);
	if (prefixes.join("").trim().length < MIN_QUERY_LENGTH) return [];
	const firstWord = prefixes[0]?.trim() ?? "";
	return indexTable(clients)
		.filter(({ foldedText }) => foldedText.includes(firstWord))
		.filter((entry) => {
			const words = (entry.words ??= toWords(entry.foldedText));
			return prefixes.every((prefix) => words.includes(prefix));
		})
		.map(({ client }) => client);
}

/** `clients` lists the matches by name or phone, then `noteMatches`, which are not among those. */
export function searchClientsAndNotes(
	table: Table<Client>,
	query: string,
): { clients: Client[]; noteMatches: ReadonlySet<Client> } {
	const nameMatches = searchClients(table, query);
	const noteMatches = new Set(searchClientNotes(table, query));
	if (noteMatches.size === 0) return { clients: nameMatches, noteMatches };
	for (const client of nameMatches) noteMatches.delete(client);
	return { clients: [...nameMatches, ...noteMatches], noteMatches };
}

/** Locates the first word of `query` that the client's name does not account for. */
export function findNoteMatch(client: Client, query: string): NoteMatch | undefined {
	const prefixes = listWordPrefixes(query).filter(
		(prefix) => !toWords(client.name).includes(prefix),
	);
	for (const field of ["alert", "notes"] as const) {
		const words = client[field]?.split(/\s+/) ?? [];
		const index = words.findIndex((word) =>
			prefixes.some((prefix) => toWords(word).includes(prefix)),
		);
		if (index === -1) continue;
		const start = Math.max(0, index - EXCERPT_WORDS_BEFORE);
		const excerpt = words.slice(start, start + EXCERPT_WORD_COUNT).join(" ");
		return { field, excerpt: start > 0 ? `…${excerpt}` : excerpt };
	}
	return undefined;
}
