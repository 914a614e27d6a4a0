import { cleanFigures } from "../text/clean";
import { isCurrencyCode, isWordOfCurrencyName } from "./currencies";

const CURRENCY_SIGN = /^[a-z]{0,3}[$¢£¤¥฿\u20a0-\u20c0]$/i;
// Single Latin letters are excluded because they also abbreviate magnitudes: `4k`, `2M`, `5L`.
const LOCAL_MARKS = new Set(
	"s/ b/ bs gs rs re rp rm tk ksh kr fr kč zł ft lei tl jd kd bd dt dh dhs руб грн лв đ 円 元 원 บาท".split(
		" ",
	),
);

function normalizeMark(mark: string): string {
	return cleanFigures(mark).toLowerCase().replace(/\.$/, "");
}

/**
 * Removes a currency sign, code, abbreviation or name from either end of `text`. `displayedMark` is
 * the mark that the app shows for `currency`. Any other text is kept.
 */
export function stripCurrencyMarks(text: string, currency: string, displayedMark: string): string {
	const isAbbreviation = (mark: string): boolean =>
		LOCAL_MARKS.has(mark) || mark === normalizeMark(displayedMark);
	const isMark = (mark: string): boolean =>
		CURRENCY_SIGN.test(mark) ||
		isCurrencyCode(mark.toUpperCase()) ||
		isAbbreviation(mark) ||
		isWordOfCurrencyName(mark, currency);

	const stripPrefix = (prefix: string): string => {
		const wholeMark = normalizeMark(prefix);
		// The point in `Rs.500` ends the abbreviation. The one in `$.50` starts the decimals.
		if (isAbbreviation(wholeMark) && !CURRENCY_SIGN.test(wholeMark)) return "";
		const separator = /[.,]$/.exec(prefix)?.[0] ?? "";
		const mark = normalizeMark(prefix.slice(0, prefix.length - separator.length));
		return isMark(mark) ? separator : prefix;
	};
	return text
		.replace(/^[^\d-]+(?=-?\d)/, stripPrefix)
		.replace(/(\d)(\D+)$/, (match, digit: string, suffix: string) =>
			isMark(normalizeMark(suffix)) ? digit : match,
		);
}
