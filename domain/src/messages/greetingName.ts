import { foldText } from "../text/clean";
import type { Language } from "../text/languages";

const TITLE =
	/^(mr|mrs|ms|miss|mx|dr|dra|prof|rev|sr|sra|srta|senor|senora|senorita|senhor|senhora|senhorita|dna|lic)\.?$/;
// Matched with its accent, since "Dona" is a given name.
const ACCENTED_TITLE = /^(doña|d\.?ª)$/i;
/** Kept in a Portuguese greeting, with the given name: "Dona Maria", "Seu José". */
const PORTUGUESE_HONORIFIC = /^(dona|seu|ti[ao])$/i;
const SUFFIX = /^(jr|sr|ii|iii|iv|m\.?d|ph\.?d|rn|esq)\.?$/;
/** An initial, or an abbreviation such as "Mª" or "Fco.". */
const ABBREVIATION = /^\p{L}$|^\p{L}{1,3}(\.?ª\.?|\.)$/u;
const PARTICLE = /^(de|del|la|las|los|d[ao]s?)$/;
const PARENTHESIZED = /\([^()]*\)/g;

function splitWords(text: string): string[] {
	return text.match(/\p{L}[\p{L}\p{M}\d.'’·\u200c-]*/gu) ?? [];
}

function isTitle(word: string): boolean {
	return TITLE.test(foldText(word)) || ACCENTED_TITLE.test(word);
}

function isLowerCase(word: string): boolean {
	return /^\p{Ll}/u.test(word);
}

/** The words of `name`, with "Surname, Given" reversed. A suffix or a remark after a comma is dropped. */
function listNameWords(name: string): { words: string[]; hasSurname: boolean } {
	const [before = [], after = []] = name.replace(PARENTHESIZED, " ").split(",").map(splitWords);
	const [nextWord] = after;
	const isReversed =
		nextWord !== undefined &&
		!after.every((word) => isTitle(word) || SUFFIX.test(foldText(word))) &&
		(!isLowerCase(nextWord) || before.every(isLowerCase));
	return { words: isReversed ? after : before, hasSurname: !isReversed };
}

/** The name to greet a client by, such as "Cora" for "Mrs. Cora Lind". */
export function getGreetingName(name: string, language?: Language): string {
	const { words, hasSurname } = listNameWords(name);
	if (language === "pt" && PORTUGUESE_HONORIFIC.test(words[0] ?? "")) {
		return words.slice(0, 2).join(" ");
	}
	const names = words.filter((word) => !isTitle(word));
	if (names.length === 0) return name;
	// A single word after a title is usually a surname, which needs the title.
	if (names.length === 1 && hasSurname) return words.join(" ");

	const lastIndex = names.findIndex(
		(word, index) => !ABBREVIATION.test(word) && !(index > 0 && PARTICLE.test(foldText(word))),
	);
	return (lastIndex < 0 ? names : names.slice(0, lastIndex + 1)).join(" ");
}
