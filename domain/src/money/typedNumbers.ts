import { InputProblem } from "../records/problems";
import { cleanFigures } from "../text/clean";
import { isCurrencyCode } from "./currencies";

/** How the phone writes numbers. It settles only what the text itself leaves open. */
export interface NumberStyle {
	group: string;
	decimal: string;
	/** The owner's currency as the app shows it, such as `kr` or `S/`. */
	currencyMark?: string;
}

/** Null where nothing was typed. */
export type ParsedNumber = number | null | InputProblem;

const CURRENCY_SIGN = /^[a-z]{0,3}[$¢£¤¥฿\u20a0-\u20c0]$/i;
// Thousands, or India's lakhs, under one separator.
const GROUPED = /^[1-9]\d{0,2}([., '’])(\d{2,3}\1)*\d{3}$/;

function splitNumber(
	text: string,
	style: NumberStyle,
	decimals: number,
): [whole: string, fraction: string] | InputProblem {
	const doubtful = /^[1-9]\d{0,2}([.,])\d{3}$/.exec(text)?.[1];
	if (doubtful && doubtful !== style.group) {
		if (decimals < 3 || doubtful !== style.decimal) return new InputProblem("numberAmbiguous");
	} else if (/^\d+$/.test(text) || GROUPED.test(text)) {
		return [text, ""];
	}

	const [, whole = "", point = "", fraction = ""] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
	const wholeIsValid = /^\d*$/.test(whole) || (GROUPED.test(whole) && !whole.includes(point));
	return wholeIsValid && whole + fraction ? [whole, fraction] : new InputProblem("numberInvalid");
}

/** Reads a number as a whole count of its smallest part, so that no float rounding can creep in. */
function parseScaled(typed: string, style: NumberStyle, decimals: number): ParsedNumber {
	const text = cleanFigures(typed);
	if (!text) return null;

	const parts = splitNumber(text.replace(/^-/, ""), style, decimals);
	if (parts instanceof InputProblem) return parts;
	const fraction = parts[1].replace(/0+$/, "");
	if (fraction.length > decimals) return new InputProblem("tooManyDecimals");
	const size = Number(parts[0].replace(/\D/g, "") + fraction.padEnd(decimals, "0"));
	return text.startsWith("-") && size > 0 ? -size : size;
}

/** An amount in cents. A currency sign or code may stand before or after it. */
export function parseMoney(typed: string, style: NumberStyle): ParsedNumber {
	const withoutMark = (mark: string): string => {
		const word = mark.trim().toUpperCase();
		const isMark =
			CURRENCY_SIGN.test(word) ||
			isCurrencyCode(word) ||
			word === cleanFigures(style.currencyMark ?? "").toUpperCase();
		return isMark ? "" : mark;
	};
	const text = cleanFigures(typed)
		.replace(/^[^\d-]+(?=-?\d)/, withoutMark)
		.replace(/^[^\d.,-]+(?=[.,]\d)/, withoutMark)
		.replace(/(\d)(\D+)$/, (_, digit: string, mark: string) => digit + withoutMark(mark));
	return parseScaled(text, style, 2);
}

/** A quantity of stock, to three decimals. */
export function parseQuantity(typed: string, style: NumberStyle): ParsedNumber {
	const thousandths = parseScaled(typed, style, 3);
	return typeof thousandths === "number" ? thousandths / 1000 : thousandths;
}

/** Parses `input` as a percentage and returns basis points (12.5% is 1250). */
export function parsePercent(input: string, style: NumberStyle): ParsedNumber {
	return parseScaled(input.replace(/%\s*$/, ""), style, 2);
}

/** Minutes, typed as `90`, `90 min`, `1h30` or `1:30`. */
export function parseMinutes(typed: string): ParsedNumber {
	const text = cleanFigures(typed).toLowerCase();
	if (!text) return null;
	const parts = /^(?:(\d+) ?(?:h[a-z]*|:(?=\d\d$)) ?)?(?:(\d+) ?(?:m|min[a-z]*\.?)?)?$/.exec(text);
	return parts
		? Number(parts[1] ?? 0) * 60 + Number(parts[2] ?? 0)
		: new InputProblem("minutesInvalid");
}
