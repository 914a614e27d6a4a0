import SSF from "ssf";

const SECONDS_PER_DAY = 86_400;
/** Serial day 0 in each of Excel's date systems. The first holds from 1 March 1900. */
const EPOCH_1900_MS = Date.UTC(1899, 11, 30);
const EPOCH_1904_MS = Date.UTC(1904, 0, 1);
const MAX_DATE_MS = Date.UTC(9999, 11, 31);
const SIGNIFICANT_DIGITS = 15;
const PHONE_DIGITS = /^\d{6,15}$/;
const FORMATTED_PHONE = /^[\d +()-]+$/;

/** Decodes the `_x000D_` escapes of a string cell, and normalizes its line breaks. */
export function unescapeCellText(text: string): string {
	return text
		.replace(/_x([\dA-Fa-f]{4})_/g, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)))
		.replace(/\r\n?/g, "\n");
}

/** Reduces an ISO 8601 date and time to `YYYY-MM-DD HH:mm:ss`, without the parts that are zero. */
export function shortenIsoDateTime(text: string): string {
	return text
		.replace(/(\.\d+)?Z?$/, "")
		.replace(/(\d\d:\d\d):00$/, "$1")
		.replace(/T00:00$/, "")
		.replace("T", " ");
}

/** `serial` counts days, so a value below 1 is a time of day. Returns null if it is out of range. */
export function formatSerialDate(serial: number, uses1904Dates: boolean): string | null {
	// Rounded, because 10:00 can be stored as 0.41666666666.
	const elapsedMs = Math.round(serial * SECONDS_PER_DAY) * 1000;
	const timestamp = (uses1904Dates ? EPOCH_1904_MS : EPOCH_1900_MS) + elapsedMs;
	if (serial < 0 || timestamp > MAX_DATE_MS) return null;
	const isoText = new Date(timestamp).toISOString();
	return shortenIsoDateTime(serial < 1 ? isoText.slice("YYYY-MM-DDT".length) : isoText);
}

/** A numeric phone's leading 0 or + exists only in its number format, such as `00000 000000`. */
function applyPhoneFormat(digits: string, numberFormat: string): string {
	try {
		const text = SSF.format(numberFormat, Number(digits));
		return FORMATTED_PHONE.test(text) && text.replace(/\D/g, "").endsWith(digits) ? text : digits;
	} catch {
		// SSF throws for a format that it does not support.
		return digits;
	}
}

/** An amount has a decimal point and no grouping or currency, whatever its `numberFormat`. */
export function formatNumericCell(
	value: string,
	numberFormat: string,
	uses1904Dates: boolean,
): string {
	const number = Number(value);
	if (!Number.isFinite(number)) return value;
	if (SSF.is_date(numberFormat)) return formatSerialDate(number, uses1904Dates) ?? String(number);
	const text = String(Number(number.toPrecision(SIGNIFICANT_DIGITS)));
	return PHONE_DIGITS.test(text) ? applyPhoneFormat(text, numberFormat) : text;
}
