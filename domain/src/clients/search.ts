import { memoizeByReference } from "../book/memoize";
import type { Shard, Table } from "../book/table";
import type { Client } from "../records/client";
import { cleanFigures, cleanLine, foldText } from "../text/clean";
import { compareStrings, toNaturalSortKey } from "../text/order";
import { matchesPhone, parseSearchPhone } from "./phoneSearch";

const PHONE_TOKEN = /^[\d+().-]+$/;

/** Folded, with a space before each word and no apostrophes: "O'Neil-Díaz" is " oneil diaz". */
function toSearchWords(text: string): string {
	return ` ${foldText(text).replace(/'/g, "").replace(/[-,.]/g, " ")}`;
}

const indexShard = memoizeByReference((shard: Shard<Client>) =>
	[...shard.values()].map((client) => {
		const words = toSearchWords(client.name);
		return {
			client,
			words,
			sortKey: toNaturalSortKey(words),
			phone: parseSearchPhone(client.phone ?? ""),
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

function splitWords(text: string): string[] {
	return toSearchWords(text).split(" ").filter(Boolean);
}

/** Matches by name in any order, case and accents, by phone in any format, or by both. Best first. */
export function searchClients(clients: Table<Client>, query: string): Client[] {
	const words = splitWords(cleanLine(query));
	const beginnings = words.map((word) => ` ${word}`);
	const prefix = beginnings.join("");

	const tokens = cleanFigures(query).split(" ");
	const phone = parseSearchPhone(tokens.filter((token) => PHONE_TOKEN.test(token)).join(""));
	const nameWords = splitWords(tokens.filter((token) => !PHONE_TOKEN.test(token)).join(" "));

	const prefixMatches: Client[] = [];
	const wordMatches: Client[] = [];
	const otherMatches: Client[] = [];
	for (const entry of indexTable(clients)) {
		const isInName = (word: string): boolean => entry.words.includes(word);
		if (entry.words.startsWith(prefix)) prefixMatches.push(entry.client);
		else if (beginnings.every(isInName)) wordMatches.push(entry.client);
		else if (
			words.every(isInName) ||
			(matchesPhone(entry.phone, phone) && nameWords.every(isInName))
		)
			otherMatches.push(entry.client);
	}
	return prefixMatches.concat(wordMatches, otherMatches);
}
