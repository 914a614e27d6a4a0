import { twoDigits } from "../calendar/clock";
import { birthdaySchema } from "../records/client";
import { cleanFigures, foldText } from "../text/clean";
import { formatSerialDate } from "../xlsx/cellText";

export type DateOrder = "dayFirst" | "monthFirst";

/** The value of `text` in each date order, or null where it is not a valid date in that order. */
export interface ParsedBirthday extends Record<DateOrder, string | null> {
	text: string;
	/** The two-digit year fits two centuries, so the values omit it. */
	isYearAmbiguous: boolean;
}

export type AmbiguousBirthday = ParsedBirthday & Record<DateOrder, string>;

interface DateParts {
	yearText: string;
	month: number;
	day: number;
	/** The format does not say which number is the month, so `month` and `day` may be swapped. */
	isOrderUnknown?: boolean;
}

const MONTH_NAMES = [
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

const MAX_AGE = 110;
/** Address books store an unknown year as 0000 or 1604. */
const MIN_YEAR = 1900;
const MIDNIGHT_SUFFIX = /[ t](0?0:00(:00(\.0+)?)?(z|\+00:?00)?|12:00(:00)? am)$/;
/** A spreadsheet date from 1927 on that lost its format. Four digits are more likely a year. */
const SERIAL_DATE = /^[1-9]\d{4}([.,]0+)?$/;
const YEAR_FIRST_DATE = /^(\d{4}|-)[-/. ](\d\d?)[-/. ](\d\d?)$/;
const COMPACT_DATE = /^(19\d\d|20\d\d|--)(\d\d)(\d\d)$/;
const YEAR_LAST_TOKENS = /^(\d\d?|[a-z]{3,}) (\d\d?|[a-z]{3,})(?: (\d\d|\d{4}))?$/;
/** Ordinal suffixes and prepositions, as in "4th of March" and "1º de marzo". */
const FILLER_TOKEN = /^(st|nd|rd|th|of|del?|o)$/;

/** Returns 1 to 12 for a full or abbreviated name, and 0 for any other word. */
function parseMonthName(word: string): number {
	return MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(word))) + 1;
}

function splitDate(text: string): DateParts | null {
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

function listPossibleYears(yearText: string, currentYear: number): number[] {
	if (yearText.length !== 2) return Number(yearText) >= MIN_YEAR ? [Number(yearText)] : [];
	return [1900, 2000]
		.map((century) => century + Number(yearText))
		.filter((year) => year <= currentYear && currentYear - year <= MAX_AGE);
}

function buildBirthday(year: number | undefined, month: number, day: number): string | null {
	const birthday = `${year ?? "-"}-${twoDigits(month)}-${twoDigits(day)}`;
	return birthdaySchema.safeParse(birthday).data ?? null;
}

/** Joins the cells of separate columns into text that `parseBirthday` reads in only one order. */
export function joinDateParts(day: string, month: string, year: string): string {
	const monthName = MONTH_NAMES[Number(month) - 1]?.[0];
	if (/^\d+$/.test(month) && (!monthName || year.length !== 2))
		return `${year || "-"}-${month}-${day}`;
	return `${day} ${monthName ?? month} ${year}`.trim();
}

function normalizeDateText(text: string): string {
	const folded = foldText(cleanFigures(text));
	if (SERIAL_DATE.test(folded)) return formatSerialDate(parseInt(folded, 10), false) ?? folded;
	return folded.replace(MIDNIGHT_SUFFIX, "");
}

/** A date after `maxYear` is invalid. */
export function parseBirthday(text: string, currentYear: number, maxYear: number): ParsedBirthday {
	const parts = splitDate(normalizeDateText(text));
	if (!parts || Number(parts.yearText) > maxYear) {
		return { text, dayFirst: null, monthFirst: null, isYearAmbiguous: false };
	}

	const years = listPossibleYears(parts.yearText, currentYear);
	const isYearAmbiguous = years.length > 1;
	const year = isYearAmbiguous ? undefined : years[0];
	const dayFirst = buildBirthday(year, parts.month, parts.day);
	const monthFirst = parts.isOrderUnknown ? buildBirthday(year, parts.day, parts.month) : dayFirst;
	return { text, dayFirst, monthFirst, isYearAmbiguous };
}

export function isAmbiguous(birthday: ParsedBirthday): birthday is AmbiguousBirthday {
	const { dayFirst, monthFirst } = birthday;
	return dayFirst !== null && monthFirst !== null && dayFirst !== monthFirst;
}

/** Infers the order from dates valid in only one, such as 25/03. Null if there are none or they conflict. */
export function inferDateOrder(birthdays: readonly ParsedBirthday[]): DateOrder | null {
	const hasDayFirst = birthdays.some(({ dayFirst, monthFirst }) => dayFirst && !monthFirst);
	const hasMonthFirst = birthdays.some(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);
	if (hasDayFirst === hasMonthFirst) return null;
	return hasDayFirst ? "dayFirst" : "monthFirst";
}

export function resolveBirthday(birthday: ParsedBirthday, order: DateOrder | null): string | null {
	if (isAmbiguous(birthday)) return order && birthday[order];
	return birthday.dayFirst ?? birthday.monthFirst;
}
