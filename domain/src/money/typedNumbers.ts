import { InputProblem } from "../records/problems";
import { cleanFigures } from "../text/clean";
import { getCurrencyDecimals } from "./currencies";
import { stripCurrencyMarks } from "./currencyMarks";

/** How the phone writes numbers. It settles only what the text itself leaves open. */
export interface NumberStyle {
	group: string;
	decimal: string;
}

export interface MoneyStyle extends NumberStyle {
	/** The owner's ISO 4217 code. */
	currency: string;
	/** `currency` as the app shows it, such as `kr` or `S/`. */
	currencyMark: string;
}

/** Null where nothing was typed. */
export type ParsedNumber = number | null | InputProblem;

// One separator before three digits, which may be thousands or decimals.
const AMBIGUOUS_SEPARATOR = /^[1-9]\d{0,2}([.,])\d{3}$/;
// In a currency without decimals, `15.00` may be a mistyped `15.000`.
const INCOMPLETE_GROUP = /^[1-9]\d{0,2}[.,]\d{1,2}$/;
// Thousands, or India's lakhs, under one separator.
const GROUPED = /^[1-9]\d{0,2}([., '’])(\d{2,3}\1)*\d{3}$/;

function splitNumber(
	text: string,
	style: NumberStyle,
	decimals: number,
): [whole: string, fraction: string] | InputProblem {
	const separator = AMBIGUOUS_SEPARATOR.exec(text)?.[1];
	if (separator && separator !== style.group) {
		if (decimals < 3 || separator !== style.decimal) return new InputProblem("numberAmbiguous");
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

function hasTooManyDecimals(parsed: ParsedNumber): boolean {
	return parsed instanceof InputProblem && parsed.key === "tooManyDecimals";
}

function parseZeroDecimalMoney(text: string, style: NumberStyle): ParsedNumber {
	const group = AMBIGUOUS_SEPARATOR.exec(text)?.[1] ?? style.group;
	const units = parseScaled(text, { ...style, group }, 0);
	if (hasTooManyDecimals(units) || INCOMPLETE_GROUP.test(text)) {
		return new InputProblem("wholeAmountRequired");
	}
	return typeof units === "number" ? units * 100 : units;
}

function parseThreeDecimalMoney(text: string, style: NumberStyle): ParsedNumber {
	// Dinar prices are written as `12.500`, so that point is decimal in every region.
	const hasDecimalPoint = AMBIGUOUS_SEPARATOR.exec(text)?.[1] === ".";
	const thousandths = parseScaled(text, hasDecimalPoint ? { group: ",", decimal: "." } : style, 3);
	if (typeof thousandths !== "number") return thousandths;
	return thousandths % 10 === 0 ? thousandths / 10 : new InputProblem("thirdDecimal");
}

/** Parses `input` as an amount of `style.currency`, with an optional currency mark, in cents. */
export function parseMoney(input: string, style: MoneyStyle): ParsedNumber {
	const text = stripCurrencyMarks(cleanFigures(input), style.currency, style.currencyMark);
	switch (getCurrencyDecimals(style.currency)) {
		case 0:
			return parseZeroDecimalMoney(text, style);
		case 2:
			return parseScaled(text, style, 2);
		case 3:
			return parseThreeDecimalMoney(text, style);
	}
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
