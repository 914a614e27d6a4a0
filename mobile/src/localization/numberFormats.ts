import type { NumberStyle } from "@halfmoon/domain/money/typedNumbers";

export interface NumberFormats {
	/** For reading what the owner types. */
	numberStyle: NumberStyle;
	money(cents: number): string;
	/** Rounds `cents` to the currency's minor unit, for averages and rates. */
	roundedMoney(cents: number): string;
	number(value: number): string;
	percent(fraction: number, decimals?: number): string;
	/** These two fill a field, in a form that reads back as the same value. */
	moneyInput(cents: number | null): string;
	numberInput(value: number | null): string;
}

export function numberFormatsFor(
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
	const usual = formatterFor({ style: "currency", currency });
	const hasDecimals = usual.resolvedOptions().maximumFractionDigits !== 0;
	const typed = (figure: string): string =>
		style.decimal === "," ? figure.replace(".", ",") : figure;

	return {
		numberStyle: {
			...style,
			currencyMark: usual
				.format(1)
				.replace(/\d([.,]\d+)?/, "")
				.trim(),
		},
		money: (cents) => {
			// Amounts from before a change to a currency without decimals still show in full.
			const formatter =
				hasDecimals || cents % 100 === 0
					? usual
					: formatterFor({ style: "currency", currency, minimumFractionDigits: 2 });
			return formatter.format(cents / 100);
		},
		roundedMoney: (cents) => usual.format(cents / 100),
		number: (value) => formatterFor({}).format(value),
		percent: (fraction, decimals = 0) =>
			formatterFor({ style: "percent", maximumFractionDigits: decimals }).format(fraction),
		moneyInput: (cents) =>
			cents === null ? "" : typed((cents / 100).toFixed(hasDecimals || cents % 100 ? 2 : 0)),
		numberInput: (value) => (value === null ? "" : typed(String(Number(value.toFixed(3))))),
	};
}
