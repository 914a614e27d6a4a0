export type DateOrder = "dayFirst" | "monthFirst";

/** A date's value in each order, or null where it is not valid in that order. */
export type DateReadings = Record<DateOrder, string | null>;

interface DateParts {
	yearText: string;
	month: number;
	day: number;
	/** The format does not say which number is the month, so `month` and `day` may be swapped. */
	isOrderUnknown?: boolean;
}

export const MONTH_NAMES = [
	["january", "enero", "janeiro"],
	["february", "febrero", "fevereiro"],
	["march", "marzo", "marco"],
	["april", "abril"],
	["may", "mayo", "maio"],
	["june", "junio", "junho"],
	["july", "julio", "julho"],
	["august", "agosto"],
	["september", "septiembre", "setiembre", "setembro"],
	["october", "octubre", "outubro"],
	["november", "noviembre", "novembro"],
	["december", "diciembre", "dezembro"],
];

const YEAR_FIRST_DATE = /^(\d{4}|-)[-/. ](\d\d?)[-/. ](\d\d?)$/;
const COMPACT_DATE = /^(19\d\d|20\d\d|--)(\d\d)(\d\d)$/;
const YEAR_LAST_TOKENS = /^(\d\d?|[a-z]{3,}) (\d\d?|[a-z]{3,})(?: (\d\d|\d{4}))?$/;
/** Ordinal suffixes and prepositions, as in "4th of March" and "1º de marzo". */
const FILLER_TOKEN = /^(st|nd|rd|th|of|del?|o)$/;

/** Returns 1 to 12 for a full or abbreviated name, and 0 for any other word. */
function parseMonthName(word: string): number {
	return MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(word))) + 1;
}

/** `text` must be folded. */
export function splitDate(text: string): DateParts | null {
	const yearFirstMatch = YEAR_FIRST_DATE.exec(text) ?? COMPACT_DATE.exec(text);
	if (yearFirstMatch) {
		const [, yearText = "", month, day] = yearFirstMatch;
		return { yearText, month: Number(month), day: Number(day) };
	}

	const tokens = (text.match(/\d+|[a-z]+/g) ?? []).filter((token) => !FILLER_TOKEN.test(token));
	const [, first, second, yearText = ""] = YEAR_LAST_TOKENS.exec(tokens.join(" ")) ?? [];
	if (!first || !second) return null;
	if (/\D/.test(first)) return { yearText, month: parseMonthName(first), day: Number(second) };
	if (/\D/.test(second)) return { yearText, month: parseMonthName(second), day: Number(first) };
	return { yearText, month: Number(second), day: Number(first), isOrderUnknown: true };
}

export function isAmbiguous<Readings extends DateReadings>(
	date: Readings,
): date is Readings & Record<DateOrder, string> {
	const { dayFirst, monthFirst } = date;
	return dayFirst !== null && monthFirst !== null && dayFirst !== monthFirst;
}

/** Infers the order from dates valid in only one, such as 25/03. Null if there are none or they conflict. */
export function inferDateOrder(dates: readonly DateReadings[]): DateOrder | null {
	const hasDayFirst = dates.some(({ dayFirst, monthFirst }) => dayFirst && !monthFirst);
	const hasMonthFirst = dates.some(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);
	if (hasDayFirst === hasMonthFirst) return null;
	return hasDayFirst ? "dayFirst" : "monthFirst";
}

export function resolveDate(date: DateReadings, order: DateOrder | null): string | null {
	if (isAmbiguous(date)) return order && date[order];
	return date.dayFirst ?? date.monthFirst;
}
