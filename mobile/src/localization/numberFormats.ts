import { getCurrencyDecimals } from "@halfmoon/domain/money/currencies";
import { roundMoney } from "@halfmoon/domain/money/rounding";
import type { MoneyStyle, NumberStyle } from "@halfmoon/domain/money/typedNumbers";

export interface NumberFormats {
	/** For reading what the owner types. */
	numberStyle: MoneyStyle;
	money(cents: number): string;
	/** Rounds `cents` to the currency's minor unit, for averages and rates. */
	roundedMoney(cents: number): string;
	number(value: number): string;
	percent(fraction: number, decimals?: number): string;
	/** These two fill a field, in a form that reads back as the same value. */
	moneyInput(cents: number | null): string;
	numberInput(value: number | null): string;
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
		formatterFor({
			style: "currency",
			currency,
			minimumFractionDigits: decimals,
			maximumFractionDigits: decimals,
		}).format(cents / 100);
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
		roundedMoney: (cents) => formatMoney(roundMoney(cents, currency), currencyDecimals),
		number: (value) => formatterFor({}).format(value),
		percent: (fraction, decimals = 0) =>
			formatterFor({ style: "percent", maximumFractionDigits: decimals }).format(fraction),
		moneyInput: (cents) =>
			cents === null ? "" : typed((cents / 100).toFixed(Math.min(2, getDecimals(cents)))),
		numberInput: (value) => (value === null ? "" : typed(String(Number(value.toFixed(3))))),
	};
}
