import { searchCurrencies } from "@halfmoon/domain/money/currencies";
import { parseMoney, parseQuantity } from "@halfmoon/domain/money/typedNumbers";
import fc from "fast-check";
import { createNumberFormats } from "../../src/localization/numberFormats";

const STYLES = {
	"en-US": { group: ",", decimal: "." },
	"en-IN": { group: ",", decimal: "." },
	"es-ES": { group: ".", decimal: "," },
	"es-MX": { group: ",", decimal: "." },
	"fr-FR": { group: "\u202f", decimal: "," },
	"de-CH": { group: "’", decimal: "." },
};
const createFormats = (locale, currency = "USD") =>
	createNumberFormats(locale, STYLES[locale], currency);

test.each([
	["en-US", "USD", 4000, "$40.00"],
	["en-US", "USD", 0, "$0.00"],
	["en-US", "USD", -0, "$0.00"],
	["en-US", "USD", -2550, "−$25.50"],
	["en-US", "USD", 100_000_000, "$1,000,000.00"],
	["es-ES", "EUR", 1_234_550, "12.345,50\u00a0€"],
	["es-ES", "EUR", -2550, "−25,50\u00a0€"],
	["es-ES", "COP", 150_000_000, "1.500.000\u00a0COP"],
	["en-US", "JOD", 1250, "JOD\u00a012.500"],
	["en-US", "JPY", 1250, "¥12.50"],
])("%s shows %s %i as %s", (locale, currency, cents, expected) => {
	expect(createFormats(locale, currency).money(cents)).toBe(expected);
});

test.each([
	[2550, "+$25.50"],
	[0, "$0.00"],
	[-2550, "−$25.50"],
])("a change of %i cents shows as %s", (cents, expected) => {
	expect(createFormats("en-US").signedMoney(cents)).toBe(expected);
});

test.each([
	[1.5, "+1.5"],
	[0, "0"],
	[-1.5, "−1.5"],
])("a change of %d in a quantity shows as %s", (value, expected) => {
	expect(createFormats("en-US").signedNumber(value)).toBe(expected);
});

test("5000 typed in yen shows as ¥5,000 and is edited as 5000", () => {
	const { money, moneyInput, numberStyle } = createFormats("en-US", "JPY");
	const cents = parseMoney("5000", numberStyle);
	expect([money(cents), moneyInput(cents)]).toEqual(["¥5,000", "5000"]);
});

test("a missing value leaves its field empty, and zero does not", () => {
	const { moneyInput, numberInput } = createFormats("en-US");
	expect([moneyInput(null), numberInput(null), moneyInput(0), numberInput(0)]).toEqual([
		"",
		"",
		"0.00",
		"0",
	]);
});

test("a percentage has decimals only on request", () => {
	const { percent } = createFormats("en-US");
	expect([percent(0.666), percent(0.125, 2)]).toEqual(["67%", "12.5%"]);
});

describe.each(Object.keys(STYLES))("in %s", (locale) => {
	test.each([
		["USD", 1],
		["JPY", 100],
		["KWD", 1],
	])("a %s amount in a field parses back unchanged", (currency, unitCents) => {
		const { moneyInput, numberStyle } = createFormats(locale, currency);
		fc.assert(
			fc.property(
				fc.nat(100_000_000).map((units) => units * unitCents),
				(cents) => parseMoney(moneyInput(cents), numberStyle) === cents,
			),
			{ seed: 1 },
		);
	});

	test.each([0.001, 0.3, 1.234, 999.999, 1234, 1_000_000_000])(
		"the quantity %d in a field parses back unchanged",
		(quantity) => {
			const { numberInput, numberStyle } = createFormats(locale);
			expect(parseQuantity(numberInput(quantity), numberStyle)).toBe(quantity);
		},
	);

	test.each([1200, 1_234_500])("%i cents, as displayed, parse back in every currency", (cents) => {
		const unparsed = searchCurrencies("", "en").flatMap(({ code }) => {
			const { money, numberStyle } = createFormats(locale, code);
			const text = money(cents);
			return parseMoney(text, numberStyle) === cents ? [] : text;
		});
		expect(unparsed).toEqual([]);
	});
});
