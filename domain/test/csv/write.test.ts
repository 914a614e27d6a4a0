import fc from "fast-check";
import { guardText, unguardText } from "../../src/csv/textGuard";
import { toCsv } from "../../src/csv/write";

const POINT = { group: ",", decimal: "." };
const COMMA = { group: ".", decimal: "," };
const row = ["João", -12.5, 5000, null, 'Short; "square"\nred'];

test("a file starts with a byte order mark, and numbers stay numbers", () => {
	expect(toCsv([row], POINT)).toBe('\ufeffJoão,-12.5,5000,,"Short; ""square""\nred"\r\n');
});

test("where the decimal mark is a comma, semicolons separate the cells", () => {
	expect(toCsv([row], COMMA)).toBe('\ufeffJoão;-12,5;5000;;"Short; ""square""\nred"\r\n');
});

test("text that holds another region's separator is quoted too", () => {
	expect(toCsv([["a;=1+1"]], POINT)).toBe('\ufeff"a;=1+1"\r\n');
	expect(toCsv([["a,=1+1"]], COMMA)).toBe('\ufeff"a,=1+1"\r\n');
});

test.each([
	"=1+1",
	"=SUM(A1)\nsecond line",
	"@home",
	"- allergic",
	"\t=1",
	"+1 202-555-0100",
	"07700900123",
	"202555010012",
	"(123456)",
	"3/4",
	"1e5",
])("%j is guarded", (text) => {
	expect(guardText(text)).toBe(`'${text}`);
});

test.each(["Colour 214", "'Tis red", "2027-01-07", "2027-01", "09:30", "2027-01-07 09:30"])(
	"%j is written as it is",
	(text) => {
		expect(guardText(text)).toBe(text);
	},
);

test("reading takes off exactly the guard that writing put on", () => {
	const pieces = fc.constantFrom("'", "=", "+", "-", " ", "0", "a", "09:30", "2027-01-07");
	fc.assert(
		fc.property(fc.string({ unit: pieces, maxLength: 5 }), (text) => {
			expect(unguardText(guardText(text))).toBe(text);
		}),
		{ seed: 1, numRuns: 2000 },
	);
});
