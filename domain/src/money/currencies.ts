import { cleanLine, foldText } from "../text/clean";
import { sortedByName } from "../text/order";
import names from "./currencyNames.json";

// ISO 4217's currencies by code, with their names from the Unicode CLDR.
const currencies = new Map(Object.entries(names));

export function isCurrencyCode(code: string): boolean {
	return currencies.has(code);
}

/** Currencies whose code or name contains every word of `query`, sorted by name. */
export function searchCurrencies(
	query: string,
	language: "en" | "es",
): { code: string; name: string }[] {
	const queryWords = foldText(cleanLine(query)).split(" ");
	const localized = [...currencies].map(([code, name]) => ({ code, name: name[language] }));
	return sortedByName(
		localized.filter(({ code, name }) =>
			queryWords.every((word) => foldText(`${code} ${name}`).includes(word)),
		),
	);
}
