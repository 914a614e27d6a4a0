import { memoizeByReference } from "../book/memoize";
import type { Shard, Table } from "../book/table";
import type { Client } from "../records/client";
import { cleanFigures, cleanLine, foldText } from "../text/clean";
import { compareStrings } from "../text/order";

const PHONE_KEY_LENGTH = 6;
const MIN_LOCAL_NUMBER_LENGTH = 7;
/** A country code, plus the mobile or area code that some numbers omit. */
const MAX_PREFIX_LENGTH = 4;
const NAME_SEPARATORS = /[ .,-]+/;

export function getNameKey(name: string): string {
	return foldText(cleanLine(name));
}

/** Returns the trailing digits, which are the same in every format of one number. */
export function getPhoneKey(phone: string): string {
	return phone.replace(/\D/g, "").slice(-PHONE_KEY_LENGTH);
}

function parseDigits(phone: string): { digits: string; hasCountryCode: boolean } {
	// In "+44 (0) 20…", the 0 is a trunk prefix and not part of the number.
	const dialString = phone.replace("(0)", "").replace(/[^\d+]/g, "");
	return {
		digits: dialString.replace(/\D/g, "").replace(/^0+/, ""),
		hasCountryCode: /^(\+|00)/.test(dialString),
	};
}

/** Compares two cleaned phone numbers, either of which may omit the country code. */
export function isSamePhone(a: string, b: string): boolean {
	const [first, second] = [parseDigits(a), parseDigits(b)];
	const [shorter, longer] =
		first.digits.length <= second.digits.length ? [first, second] : [second, first];
	return (
		shorter.digits === longer.digits ||
		(!shorter.hasCountryCode &&
			shorter.digits.length >= MIN_LOCAL_NUMBER_LENGTH &&
			longer.digits.length - shorter.digits.length <= MAX_PREFIX_LENGTH &&
			longer.digits.endsWith(shorter.digits))
	);
}

const indexShard = memoizeByReference((shard: Shard<Client>) =>
	[...shard.values()].map((client) => ({
		client,
		nameKey: foldText(client.name),
		phoneKey: client.phone && getPhoneKey(client.phone),
	})),
);

/** Finds another client with the name or phone of `draft`, preferring one that matches both. */
export function likelyDuplicate(
	clients: Table<Client>,
	draft: { id?: string; name: string; phone: string | null },
): Client | undefined {
	const draftPhone = cleanFigures(draft.phone ?? "");
	const draftNameKey = getNameKey(draft.name);
	const draftPhoneKey = getPhoneKey(draftPhone);
	if (!draftNameKey && !draftPhoneKey) return undefined;

	let partialMatch: Client | undefined;
	for (const shard of clients.shards.values()) {
		for (const { client, nameKey, phoneKey } of indexShard(shard)) {
			if (client.id === draft.id) continue;
			const nameMatches = nameKey === draftNameKey;
			const phoneMatches =
				phoneKey === draftPhoneKey && isSamePhone(draftPhone, client.phone ?? "");
			if (nameMatches && phoneMatches) return client;
			if (nameMatches || phoneMatches) partialMatch ??= client;
		}
	}
	return partialMatch;
}

/** True if the first names match, and each other word of `shortName` begins one of `fullName`. */
function isShortFormOf(shortName: string, fullName: string): boolean {
	const [firstName, ...otherWords] = shortName.split(NAME_SEPARATORS);
	const [fullFirstName, ...fullWords] = fullName.split(NAME_SEPARATORS);
	return (
		firstName === fullFirstName &&
		otherWords.filter(Boolean).every((word) => fullWords.some((each) => each.startsWith(word)))
	);
}

/** The others with the phone of `client`, or her name in full or in short. Likeliest first. */
export function listLikelyDuplicates(
	clients: Table<Client>,
	{ id, name, phone }: Client,
): Client[] {
	const [ownNameKey, ownPhoneKey] = [getNameKey(name), phone && getPhoneKey(phone)];
	return [...clients.shards.values()]
		.flatMap(indexShard)
		.map(({ client, nameKey, phoneKey }) => {
			const matches = [
				nameKey === ownNameKey,
				isShortFormOf(nameKey, ownNameKey) || isShortFormOf(ownNameKey, nameKey),
				phone !== null && phoneKey === ownPhoneKey && isSamePhone(phone, client.phone ?? ""),
			];
			return { client, score: matches.filter(Boolean).length };
		})
		.filter(({ client, score }) => client.id !== id && score > 0)
		.sort((a, b) => b.score - a.score || compareStrings(a.client.name, b.client.name))
		.map(({ client }) => client);
}
