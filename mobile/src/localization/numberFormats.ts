import { getCurrencyDecimals } from "@halfmoon/domain/money/currencies";
import { roundMoney } from "@halfmoon/domain/money/rounding";
import type { MoneyStyle, NumberStyle } from "@halfmoon/domain/money/typedNumbers";

export interface NumberFormats {
	/** For reading what the owner types. */
	numberStyle: MoneyStyle;
	money(cents: number): string;
	/** For a change: a positive amount has a plus sign. */
	signedMoney(cents: number): string;
	/** Rounds `cents` to the currency's minor unit, for averages and rates. */
	roundedMoney(cents: number): string;
	number(value: number): string;
	signedNumber(value: number): string;
	percent(fraction: number, decimals?: number): string;
	/** These two fill a field, in a form that reads back as the same value. */
	moneyInput(cents: number | null): string;
	numberInput(value: number | null): string;
}

/** Writes a minus sign for the hyphen of most locales, which is easy to miss, and none for -0. */
function formatWithMinusSign(formatter: Intl.NumberFormat, value: number): string {
	return formatter.format(value === 0 ? 0 : value).replace("-", "−");
}

function getPlusSign(value: number): string {
	return value > 0 ? "+" : "";
}

export function createNumberFormats(
	locale: string,
	style: NumberStyle,
	currency: string,
): NumberFormats {
	const formatters = new Map<string, Intl.NumberFormat>();
	const formatterFor = (options: Intl.NumberFormatOptions): Intl.NumberFormat => {
		const key = JSON.stringify(options);
		const formatter = formatters.get(key) ?? new Intl.NumberFormat(locale, options);
		formatters.set(key, formatter);
		return formatter;
	};
	const formatMoney = (cents: number, decimals: number): string =>
		formatWithMinusSign(
			formatterFor({
				style: "currency",
				currency,
				minimumFractionDigits: decimals,
				maximumFractionDigits: decimals,
			}),
			cents / 100,
		);
	const formatNumber = (value: number): string => formatWithMinusSign(formatterFor({}), value);
	const currencyDecimals = getCurrencyDecimals(currency);
	// Amounts from before a change to a currency without decimals still show in full.
	const getDecimals = (cents: number): number =>
		cents % 100 === 0 ? currencyDecimals : Math.max(2, currencyDecimals);
	const typed = (figure: string): string =>
		style.decimal === "," ? figure.replace(".", ",") : figure;

	return {
		numberStyle: {
			...style,
			currency,
			currencyMark: formatMoney(100, 0).replace("1", "").trim(),
		},
		money: (cents) => formatMoney(cents, getDecimals(cents)),
		signedMoney: (cents) => getPlusSign(cents) + formatMoney(cents, getDecimals(cents)),
		roundedMoney: (cents) => formatMoney(roundMoney(cents, currency), currencyDecimals),
		number: formatNumber,
		signedNumber: (value) => getPlusSign(value) + formatNumber(value),
		percent: (fraction, decimals = 0) =>
			formatterFor({ style: "percent", maximumFractionDigits: decimals }).format(fraction),
		moneyInput: (cents) =>
			cents === null ? "" : typed((cents / 100).toFixed(Math.min(2, getDecimals(cents)))),
		numberInput: (value) => (value === null ? "" : typed(String(Number(value.toFixed(3))))),
	};
}
