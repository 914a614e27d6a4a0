import { cleanLine, foldText } from "../text/clean";
import type { Language } from "../text/languages";
import { sortByName } from "../text/order";
import names from "./currencyNames.json";

// ISO 4217's currencies by code, with their names from the Unicode CLDR.
const currencies = new Map(Object.entries(names));

export function isCurrencyCode(code: string): boolean {
	return currencies.has(code);
}

// `Intl` is not asked, because its answer depends on the phone's CLDR version and every device must
// round alike.
const ZERO_DECIMAL_CODES = new Set(
	"AFN ALL BIF CLP COP DJF GNF HUF IDR IQD IRR ISK JPY KMF KPW KRW LAK LBP MGA MMK PKR PYG RWF SOS SYP UGX VND VUV XAF XOF XPF YER".split(
		" ",
	),
);
const THREE_DECIMAL_CODES = new Set(["BHD", "JOD", "KWD", "LYD", "OMR", "TND"]);

/** The number of decimals that `currency` is displayed with. Amounts are stored in hundredths. */
export function getCurrencyDecimals(currency: string): 0 | 2 | 3 {
	if (ZERO_DECIMAL_CODES.has(currency)) return 0;
	return THREE_DECIMAL_CODES.has(currency) ? 3 : 2;
}

/** Each plural ending with its singular: "pesos", "dólares", "reais", "florins". */
const PLURAL_ENDINGS: readonly [RegExp, string][] = [
	[/(.{3})s$/, "$1"],
	[/(.{3})es$/, "$1"],
	[/(.[aeo])is$/, "$1l"],
	[/(.{3})ns$/, "$1m"],
];

/** `word` and its possible singulars. */
function listWordForms(word: string): string[] {
	return [word, ...PLURAL_ENDINGS.map(([plural, singular]) => word.replace(plural, singular))];
}

/** The folded names of `currency` in every language. */
function getSearchableNames(currency: string): string {
	return foldText(Object.values(currencies.get(currency) ?? {}).join(" "));
}

export function isWordOfCurrencyName(word: string, currency: string): boolean {
	const nameWords = getSearchableNames(currency).split(" ");
	return listWordForms(foldText(word)).some((form) => nameWords.includes(form));
}

/** Currencies whose code or names contain every word of `query` or its singular, sorted by name. */
export function searchCurrencies(
	query: string,
	language: Language,
): { code: string; name: string }[] {
	const queryForms = foldText(cleanLine(query)).split(" ").map(listWordForms);
	const matches = [...currencies].filter(([code]) => {
		const text = `${code.toLowerCase()} ${getSearchableNames(code)}`;
		return queryForms.every((forms) => forms.some((form) => text.includes(form)));
	});
	return sortByName(matches.map(([code, name]) => ({ code, name: name[language] })));
}
