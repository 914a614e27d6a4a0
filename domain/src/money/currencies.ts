import names from "./currencyNames.json";

/** ISO 4217's currencies by code, with their names from the Unicode CLDR. */
export const currencyNames: Readonly<Record<string, { en: string; es: string }>> = names;

const codes = new Set(Object.keys(names));

export function isCurrencyCode(code: string): boolean {
	return codes.has(code);
}
