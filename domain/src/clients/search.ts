import { memoizeByReference } from "../book/memoize";
import type { Shard, Table } from "../book/table";
import type { Client } from "../records/client";
import { cleanFigures, cleanLine, foldText } from "../text/clean";
import { compareStrings, toNaturalSortKey } from "../text/order";
import { matchesPhone, parseSearchPhone, type SearchPhone } from "./phoneSearch";

const PHONE_TOKEN = /^[\d+().-]+$/;

/** Folded, with a space before each word and no apostrophes: "O'Neil-Díaz" is " oneil diaz". */
function toSearchWords(text: string): string {
	return ` ${foldText(text).replace(/'/g, "").replace(/[-,.]/g, " ")}`;
}

interface IndexEntry {
	client: Client;
	words: string;
	sortKey: string;
	/** Parsed by the first query that holds digits. */
	phone?: SearchPhone;
}

const indexShard = memoizeByReference((shard: Shard<Client>) =>
	[...shard.values()].map((client): IndexEntry => {
		const words = toSearchWords(client.name);
		return { client, words, sortKey: toNaturalSortKey(words) };
	}),
);

const indexTable = memoizeByReference((clients: Table<Client>) =>
	[...clients.shards.values()]
		.flatMap(indexShard)
		.sort((a, b) => compareStrings(a.sortKey, b.sortKey)),
);

function looksLikePhone(typed: string): boolean {
	return /^[\d +().-]+$/.test(cleanFigures(typed)) && /\d/.test(cleanFigures(typed));
}

/** Prefills a new client with `query`, as the phone if it is numeric and otherwise as the name. */
export function buildClientFromQuery(query: string): { name: string; phone: string } {
	return looksLikePhone(query) ? { name: "", phone: query } : { name: query, phone: "" };
}

function splitWords(text: string): string[] {
	return toSearchWords(text).split(" ").filter(Boolean);
}

function includesAll(text: string, parts: readonly string[]): boolean {
	for (const part of parts) if (!text.includes(part)) return false;
	return true;
}

/** Matches the digits of `query` by phone and its other words by name. Undefined if it has no digit. */
function createPhoneMatcher(query: string): ((entry: IndexEntry) => boolean) | undefined {
	const tokens = cleanFigures(query).split(" ");
	const phoneText = tokens.filter((token) => PHONE_TOKEN.test(token)).join("");
	if (!/\d/.test(phoneText)) return undefined;
	const phone = parseSearchPhone(phoneText);
	const nameWords = splitWords(tokens.filter((token) => !PHONE_TOKEN.test(token)).join(" "));
	return (entry) => {
		entry.phone ??= parseSearchPhone(entry.client.phone ?? "");
		return matchesPhone(entry.phone, phone) && includesAll(entry.words, nameWords);
	};
}

/** Matches by name in any order, case and accents, by phone in any format, or by both. Best first. */
export function searchClients(clients: Table<Client>, query: string): Client[] {
	const words = splitWords(cleanLine(query));
	const entries = indexTable(clients);
	const [firstWord] = words;
	if (!firstWord) return entries.map(({ client }) => client);

	const beginnings = words.map((word) => ` ${word}`);
	const prefix = beginnings.join("");
	const matchesByPhone = createPhoneMatcher(query);
	const candidates = matchesByPhone
		? entries
		: entries.filter((entry) => entry.words.includes(firstWord));

	const prefixMatches: Client[] = [];
	const wordMatches: Client[] = [];
	const otherMatches: Client[] = [];
	for (const entry of candidates) {
		if (entry.words.startsWith(prefix)) prefixMatches.push(entry.client);
		else if (!includesAll(entry.words, words)) {
			if (matchesByPhone?.(entry)) otherMatches.push(entry.client);
		} else if (includesAll(entry.words, beginnings)) wordMatches.push(entry.client);
		else otherMatches.push(entry.client);
	}
	return prefixMatches.concat(wordMatches, otherMatches);
}
