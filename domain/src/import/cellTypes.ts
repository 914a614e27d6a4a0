import { parsePhones } from "./phones";

const NUMERIC_DATE = /^(\d{4}[-/.]\d\d?[-/.]\d\d?|\d\d?[-/.]\d\d?[-/.](\d\d|\d{4}))$/;
/** Has no words, since Nan, Na and Null are names. */
const NAME_PLACEHOLDER = /^([-–—_?/.\s]+|#?n\/a)$/i;
/** Outlook writes an empty birthday as 0/0/00. */
const VALUE_PLACEHOLDER = /^(0|0+[/.]0+[/.]0+|#?na|nan|none|null)$/i;

/** Text that means "no name". */
export function isNamePlaceholder(cell: string): boolean {
	return NAME_PLACEHOLDER.test(cell);
}

/** Text that means "no value" in a column that does not hold names. */
export function isPlaceholder(cell: string): boolean {
	return isNamePlaceholder(cell) || VALUE_PLACEHOLDER.test(cell);
}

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
