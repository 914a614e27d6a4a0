import fc from "fast-check";
import {
	parseMinutes,
	parseMoney,
	parsePercent,
	parseQuantity,
} from "../../src/money/typedNumbers";

const dollars = { currency: "USD", currencyMark: "$" };
const us = { ...dollars, group: ",", decimal: "." };
const spain = { ...dollars, group: ".", decimal: "," };
const france = { ...dollars, group: "\u202f", decimal: "," };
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

test.each([
	["COP", "1.500.000", 150_000_000],
	["COP", "$ 1.500.000,00", 150_000_000],
	["COP", "15.000 pesos", 1_500_000],
	["COP", "15.00", "wholeAmountRequired"],
	["CLP", "15.00", "wholeAmountRequired"],
	["CLP", "15 mil", "numberInvalid"],
	["JPY", "5,000", 500_000],
	["JPY", "5,000.5", "wholeAmountRequired"],
	["JPY", "5000円", 500_000],
	["JPY", "5万円", "numberInvalid"],
	["VND", "150.000đ", 15_000_000],
	["IDR", "Rp.150.000", 15_000_000],
	["JOD", "12.500", 1250],
	["JOD", "1,200.500", 120_050],
	["JOD", "12.505", "thirdDecimal"],
	["KWD", "0,125", "thirdDecimal"],
	["PEN", "S/.50", 5000],
	["PEN", "S/. 50.50", 5050],
	["PEN", "S/ .50", 50],
	["PEN", "50 soles", 5000],
	["PKR", "Rs.500", 50_000],
	["INR", "Rs.500", 50_000],
	["INR", "5L", "numberInvalid"],
])("in %s, the amount %j is %j in any region", (currency, text, expected) => {
	for (const style of [us, spain, france]) {
		expect(plain(parseMoney(text, { ...style, currency, currencyMark: currency }))).toBe(expected);
	}
});

test("a comma in a dinar amount follows the region", () => {
	expect(parseMoney("12,500", { ...spain, currency: "JOD" })).toBe(1250);
	expect(parseMoney("12,500", { ...us, currency: "JOD" })).toBe(1_250_000);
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
