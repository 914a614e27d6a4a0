import { parsePhones } from "./phones";

const NUMERIC_DATE = /^(\d{4}[-/.]\d\d?[-/.]\d\d?|\d\d?[-/.]\d\d?[-/.](\d\d|\d{4}))$/;

export function isPhoneLike(cell: string): boolean {
	return /\d/.test(cell) && !NUMERIC_DATE.test(cell) && parsePhones([cell]).valid.length > 0;
}

/** Starts with a letter and is not an email address. */
export function isNameLike(cell: string): boolean {
	return /^\p{L}[^@]*$/u.test(cell);
}

export function isFirstNameLike(cell: string): boolean {
	return /^[^\d@ ]+$/.test(cell);
}

/** Lowercase words longer than particles such as "de" and "van" indicate a note. */
export function isLastNameLike(cell: string): boolean {
	return !/[\d@]|(^| )[a-z]{4}/.test(cell);
}
