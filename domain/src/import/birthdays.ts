import { twoDigits } from "../calendar/clock";
import { birthdaySchema } from "../records/client";
import { selectFastestSchema } from "../records/compiledSchemas";
import { cleanFigures, foldText } from "../text/clean";
import { formatSerialDate } from "../xlsx/cellText";
import { MONTH_NAMES, splitDate, type DateOrder, type DateReadings } from "./dateOrder";

export interface ParsedBirthday extends DateReadings {
	text: string;
	/** The two-digit year fits two centuries, so the values omit it. */
	isYearAmbiguous: boolean;
}

export type AmbiguousBirthday = ParsedBirthday & Record<DateOrder, string>;

const MAX_AGE = 110;
/** Address books store an unknown year as 0000 or 1604. */
const MIN_YEAR = 1900;
const MIDNIGHT_SUFFIX = /[ t](0?0:00(:00(\.0+)?)?(z|\+00:?00)?|12:00(:00)? am)$/;
/** A spreadsheet date from 1927 on that lost its format. Four digits are more likely a year. */
const SERIAL_DATE = /^[1-9]\d{4}([.,]0+)?$/;
function listPossibleYears(yearText: string, currentYear: number): number[] {
	if (yearText.length !== 2) return Number(yearText) >= MIN_YEAR ? [Number(yearText)] : [];
	return [1900, 2000]
		.map((century) => century + Number(yearText))
		.filter((year) => year <= currentYear && currentYear - year <= MAX_AGE);
}

function buildBirthday(year: number | undefined, month: number, day: number): string | null {
	const birthday = `${year ?? "-"}-${twoDigits(month)}-${twoDigits(day)}`;
	return selectFastestSchema(birthdaySchema).safeParse(birthday).data ?? null;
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
