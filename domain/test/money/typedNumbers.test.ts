import fc from "fast-check";
import {
	parseMinutes,
	parseMoney,
	parsePercent,
	parseQuantity,
} from "../../src/money/typedNumbers";

const us = { group: ",", decimal: "." };
const spain = { group: ".", decimal: "," };
const france = { group: "\u202f", decimal: "," };
const plain = (result) => result?.key ?? result;

test.each([
	["12,50", 1250],
	["12.50", 1250],
	["12.5", 1250],
	[" $12.50 ", 1250],
	["12,50 €", 1250],
	["R$ 12,50", 1250],
	["40 usd", 4000],
	["４０", 4000],
	["19.99", 1999],
	["1.234,56", 123456],
	["1,234.56", 123456],
	["1 234,56", 123456],
	["1'234.56", 123456],
	["1,00,000", 10_000_000],
	["$.50", 50],
	["40.", 4000],
	["0", 0],
	["-5", -500],
	["", null],
	["4k", "numberInvalid"],
	["$", "numberInvalid"],
	[".", "numberInvalid"],
	["1,2,3", "numberInvalid"],
	["12 50", "numberInvalid"],
	["1e3", "numberInvalid"],
	["1,234,56", "numberInvalid"],
	["0.125", "tooManyDecimals"],
])("the amount %j is %j on any phone", (text, cents) => {
	for (const style of [us, spain, france]) expect(plain(parseMoney(text, style))).toBe(cents);
});

test("three digits after one separator are thousands only where the phone writes them so", () => {
	expect(parseMoney("1,234", us)).toBe(123400);
	expect(parseMoney("1.234", spain)).toBe(123400);
	expect(plain(parseMoney("1,234", spain))).toBe("numberAmbiguous");
	expect(plain(parseMoney("1,234", france))).toBe("numberAmbiguous");
	expect(plain(parseMoney("1.234", us))).toBe("numberAmbiguous");
});

test("the owner's own currency mark may be typed, even one that ends in a point", () => {
	expect(parseMoney("kr. 40", { ...spain, currencyMark: "kr." })).toBe(4000);
	expect(parseMoney("kr.40", { ...spain, currencyMark: "kr." })).toBe(4000);
});

test.each([
	["en-US", us],
	["de-DE", spain],
	["fr-FR", france],
])("any amount as %s shows it reads back", (locale, style) => {
	const shown = new Intl.NumberFormat(locale, { style: "currency", currency: "EUR" });
	fc.assert(
		fc.property(fc.integer({ min: 0, max: 100_000_000 }), (cents) => {
			expect(parseMoney(shown.format(cents / 100), style)).toBe(cents);
		}),
		{ seed: 1, numRuns: 500 },
	);
});

test("a quantity takes three decimals", () => {
	expect(parseQuantity("0,125", us)).toBe(0.125);
	expect(parseQuantity("1.234", us)).toBe(1.234);
	expect(parseQuantity("1.234", spain)).toBe(1234);
	expect(plain(parseQuantity("1.234", france))).toBe("numberAmbiguous");
});

test.each([
	["90", 90],
	[" 90 min ", 90],
	["1h30", 90],
	["1 h 30 min", 90],
	["1:30", 90],
	["2 horas", 120],
	["", null],
	["1.5", "minutesInvalid"],
	["soon", "minutesInvalid"],
])("the duration %j is %j", (text, minutes) => expect(plain(parseMinutes(text))).toBe(minutes));

test.each([
	["30", 3000],
	["12,5 %", 1250],
	["", null],
	["half", "numberInvalid"],
])("the percentage %j is %j", (text, expected) => {
	expect(plain(parsePercent(text, us))).toBe(expected);
});
