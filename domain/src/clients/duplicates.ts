import { remember } from "../book/remember";
import type { Shard, Table } from "../book/table";
import type { Client } from "../records/client";
import { cleanFigures, cleanLine, foldText } from "../text/clean";

const SHORTEST_NUMBER = 6;
const SHORTEST_LOCAL_NUMBER = 7;
/** A country code, with the mobile or area code that some numbers are written without. */
const LONGEST_PREFIX = 4;

export function nameKey(name: string): string {
	return foldText(cleanLine(name));
}

function dialled(phone: string): { digits: string; hasCountry: boolean } {
	// "+44 (0) 20…" shows the 0 that is dialled only from within the country.
	const figures = phone.replace("(0)", "").replace(/[^\d+]/g, "");
	return {
		digits: figures.replace(/\D/g, "").replace(/^0+/, ""),
		hasCountry: /^(\+|00)/.test(figures),
	};
}

/** Whether two cleaned numbers ring one phone, with or without the country code. */
export function sameNumber(a: string, b: string): boolean {
	const [one, other] = [dialled(a), dialled(b)];
	const [short, long] = one.digits.length <= other.digits.length ? [one, other] : [other, one];
	return (
		short.digits === long.digits ||
		(!short.hasCountry &&
			short.digits.length >= SHORTEST_LOCAL_NUMBER &&
			long.digits.length - short.digits.length <= LONGEST_PREFIX &&
			long.digits.endsWith(short.digits))
	);
}

/** The last digits, which every way of writing one number shares. */
export function numberKey(phone: string): string {
	return phone.replace(/\D/g, "").slice(-SHORTEST_NUMBER);
}

const keyedClients = remember((shard: Shard<Client>) =>
	[...shard.values()].map((client) => ({
		client,
		name: foldText(client.name),
		number: client.phone && numberKey(client.phone),
	})),
);

/** Another client with this name or this number. One who has both comes first. */
export function likelyDuplicate(
	clients: Table<Client>,
	draft: { id?: string; name: string; phone: string | null },
): Client | undefined {
	const name = nameKey(draft.name);
	const phone = cleanFigures(draft.phone ?? "");
	const number = numberKey(phone);
	if (!name && !number) return undefined;

	let partial: Client | undefined;
	for (const shard of clients.shards.values()) {
		for (const { client, name: theirName, number: theirNumber } of keyedClients(shard)) {
			if (client.id === draft.id) continue;
			const hasName = theirName === name;
			const hasNumber = theirNumber === number && sameNumber(phone, client.phone ?? "");
			if (hasName && hasNumber) return client;
			if (hasName || hasNumber) partial ??= client;
		}
	}
	return partial;
}
