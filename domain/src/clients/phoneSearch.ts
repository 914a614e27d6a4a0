import { dialable } from "./clients";

/** A stored number, or the part of one that a query holds. */
export interface SearchPhone {
	digits: string;
	/** Without the country code or the trunk prefix, 0. */
	nationalDigits: string;
	hasCountryCode: boolean;
}

/** E.164 country codes are prefix-free: 1 and 7, these two-digit codes, and else three digits. */
const COUNTRY_CODE = /^([17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{1,3})/;
const MIN_COMPLETE_DIGITS = 7;

export function parseSearchPhone(text: string): SearchPhone {
	const dialString = dialable(text);
	const internationalDigits = /^(?:\+|00(?=[1-9]))(\d*)/.exec(dialString)?.[1];
	const withoutCountryCode = internationalDigits?.replace(COUNTRY_CODE, "") ?? dialString;
	return {
		digits: dialString.replace("+", ""),
		nationalDigits: withoutCountryCode.replace(/^0/, ""),
		hasCountryCode: internationalDigits !== undefined,
	};
}

function stripLeadingZeros(digits: string): string {
	return digits.replace(/^0+/, "");
}

export function matchesPhone(stored: SearchPhone, query: SearchPhone): boolean {
	if (!query.digits) return false;
	if (stored.digits.includes(query.digits)) return true;
	if (stored.hasCountryCode && query.hasCountryCode) {
		return stripLeadingZeros(stored.digits).startsWith(stripLeadingZeros(query.digits));
	}
	if (query.nationalDigits && stored.nationalDigits.startsWith(query.nationalDigits)) return true;

	// Either number may lack an area code, or have a country code without a +.
	const [shorter, longer] =
		stored.nationalDigits.length < query.nationalDigits.length ? [stored, query] : [query, stored];
	return (
		shorter.digits.length >= MIN_COMPLETE_DIGITS && longer.digits.includes(shorter.nationalDigits)
	);
}
