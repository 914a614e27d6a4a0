import { memoizeByReference } from "../book/memoize";
import type { Shard, Table } from "../book/table";
import type { Client } from "../records/client";
import { cleanFigures, cleanLine, foldText } from "../text/clean";
import { compareStrings, toNaturalSortKey } from "../text/order";
import { dialable } from "./clients";

const SHORTEST_WHOLE_NUMBER = 7;

function extractDigits(phone: string): string {
	return dialable(phone).replace("+", "");
}

/** Folded, with a space before each word and no apostrophes: "O'Neil-Díaz" is " oneil diaz". */
function wordsOf(text: string): string {
	return ` ${foldText(text).replace(/'/g, "").replace(/[-,.]/g, " ")}`;
}

const indexShard = memoizeByReference((shard: Shard<Client>) =>
	[...shard.values()].map((client) => {
		const words = wordsOf(client.name);
		return {
			client,
			words,
			sortKey: toNaturalSortKey(words),
			digits: extractDigits(client.phone ?? ""),
		};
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

/** By name in any order, case and accents, or by phone however it is written. Best matches first. */
export function searchClients(clients: Table<Client>, typed: string): Client[] {
	const words = wordsOf(cleanLine(typed)).split(" ").filter(Boolean);
	const beginnings = words.map((word) => ` ${word}`);
	// A leading 0 is the trunk prefix, which a number stored with its country code lacks.
	const digits = looksLikePhone(typed)
		? extractDigits(cleanFigures(typed)).replace(/^0+(?=\d{6})/, "")
		: "";
	const prefix = beginnings.join("");
	const prefixMatches: Client[] = [];
	const wordMatches: Client[] = [];
	const otherMatches: Client[] = [];

	for (const entry of indexTable(clients)) {
		if (entry.words.startsWith(prefix)) prefixMatches.push(entry.client);
		else if (beginnings.every((word) => entry.words.includes(word))) wordMatches.push(entry.client);
		else if (
			words.every((word) => entry.words.includes(word)) ||
			(digits && matchesPhone(entry.digits, digits))
		)
			otherMatches.push(entry.client);
	}
	return prefixMatches.concat(wordMatches, otherMatches);
}

function matchesPhone(stored: string, typed: string): boolean {
	return (
		stored.includes(typed) ||
		(stored.length >= SHORTEST_WHOLE_NUMBER && typed.endsWith(stored.replace(/^0/, "")))
	);
}
