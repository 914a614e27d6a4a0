import { getNameKey } from "../clients/duplicates";

/** True if `words` are a short form of a record's `nameWords`. */
type AbbreviationTest = (words: readonly string[], nameWords: readonly string[]) => boolean;

const PREFIX_LENGTH = 3;

/** Folded words without punctuation. Text that has none, such as an emoji, is one word. */
export function listWords(text: string): string[] {
	const nameKey = getNameKey(text);
	return nameKey.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [nameKey];
}

/** The same for "Ruiz, Ana" and "ana ruiz". */
export function getWordsKey(text: string): string {
	return listWords(text).sort().join(" ");
}

/** "Ana", "Ana R" and "A. Ruiz" abbreviate "Ana Ruiz Paz", but "Ana Martín" is not "Ana Martínez". */
export const abbreviatesPerson: AbbreviationTest = (
	[first, ...others],
	[firstName, ...otherNames],
) =>
	(first === firstName || (others.length > 0 && first === firstName?.[0])) &&
	others.every((word) => otherNames.some((name) => word === name || word === name[0]));

/** "gel" and "gel mani" abbreviate "Gel manicure". */
export const abbreviatesService: AbbreviationTest = (words, nameWords) =>
	words.every((word) =>
		nameWords.some((name) => (word.length < PREFIX_LENGTH ? name === word : name.startsWith(word))),
	);

interface Entry<Item> {
	item: Item;
	words: readonly string[];
}

/** Finds records by their whole or abbreviated name. */
export class NameIndex<Item> {
	private readonly itemsByKey = new Map<string, Item[]>();
	private readonly entriesByPrefix = new Map<string, Entry<Item>[]>();

	constructor(private readonly isAbbreviation: AbbreviationTest) {}

	addItem(name: string, item: Item): void {
		const words = listWords(name);
		appendValue(this.itemsByKey, getWordsKey(name), item);
		for (const prefix of new Set(words.map(getPrefix)))
			appendValue(this.entriesByPrefix, prefix, { item, words });
	}

	findExact(text: string): readonly Item[] {
		return this.itemsByKey.get(getWordsKey(text)) ?? [];
	}

	/** The exact matches or, if there are none, the items whose name `text` abbreviates. */
	findMatches(text: string): readonly Item[] {
		const exactMatches = this.findExact(text);
		if (exactMatches.length > 0) return exactMatches;
		const words = listWords(text);
		return this.listEntries(words.find((word) => word.length > 1) ?? words[0])
			.filter((entry) => this.isAbbreviation(words, entry.words))
			.map(({ item }) => item);
	}

	/** The items with a word that starts like the first or last of `text`: "Jen" finds Jennifer. */
	findSimilar(text: string): readonly Item[] {
		const [firstWord = "", ...otherWords] = listWords(text);
		return [firstWord, ...otherWords.slice(-1)].flatMap((word) =>
			this.listEntries(word)
				.filter(({ words }) => words.some((name) => name.startsWith(word)))
				.map(({ item }) => item),
		);
	}

	private listEntries(word: string = ""): readonly Entry<Item>[] {
		return this.entriesByPrefix.get(getPrefix(word)) ?? [];
	}
}

function getPrefix(word: string): string {
	return word.slice(0, PREFIX_LENGTH);
}

function appendValue<Value>(lists: Map<string, Value[]>, key: string, value: Value): void {
	const list = lists.get(key);
	if (list) list.push(value);
	else lists.set(key, [value]);
}
