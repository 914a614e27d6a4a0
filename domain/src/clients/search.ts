import { remember } from "../book/remember";
import type { Shard, Table } from "../book/table";
import type { Client } from "../records/client";
import { cleanFigures, cleanLine, foldText } from "../text/clean";
import { compareStrings } from "../text/order";

const SHORTEST_WHOLE_NUMBER = 7;

function digitsOf(text: string): string {
	return text.replace(/\D/g, "");
}

/** Folded, with a space before each word and no apostrophes: "O'Neil-Díaz" is " oneil diaz". */
function wordsOf(text: string): string {
	return ` ${foldText(text).replace(/'/g, "").replace(/[-,.]/g, " ")}`;
}

const indexShard = remember((shard: Shard<Client>) =>
	[...shard.values()].map((client) => ({
		client,
		words: wordsOf(client.name),
		digits: digitsOf(client.phone ?? ""),
	})),
);

const indexTable = remember((clients: Table<Client>) =>
	[...clients.shards.values()].flatMap(indexShard).sort((a, b) => compareStrings(a.words, b.words)),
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
		? digitsOf(cleanFigures(typed)).replace(/^0+(?=\d{6})/, "")
		: "";
	const [best, others]: [Client[], Client[]] = [[], []];

	for (const entry of indexTable(clients)) {
		if (beginnings.every((word) => entry.words.includes(word))) best.push(entry.client);
		else if (
			words.every((word) => entry.words.includes(word)) ||
			(digits && matchesPhone(entry.digits, digits))
		)
			others.push(entry.client);
	}
	return best.concat(others);
}

function matchesPhone(stored: string, typed: string): boolean {
	return (
		stored.includes(typed) ||
		(stored.length >= SHORTEST_WHOLE_NUMBER && typed.endsWith(stored.replace(/^0/, "")))
	);
}
