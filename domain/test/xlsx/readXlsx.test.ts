import { ImportFileError } from "../../src/csv/fileError";
import { readSheet } from "../../src/csv/readSheet";
import { runTask } from "../import/helpers";
import { buildRowsXml, buildWorkbook, buildXlsxFile, zipParts } from "./workbooks";

const MAX_ROWS = 5000;
const readFile = (bytes) => runTask(readSheet(bytes, MAX_ROWS));
const buildFile = (rowsXml, options) => buildWorkbook({ sheets: [{ rowsXml }], ...options });
const readCell = (cellXml, options) =>
	readFile(buildFile(`<row>${cellXml}</row>`, options)).rows[0].cells[0];
const readNumber = (value, numberFormat, date1904) =>
	readCell(`<c s="1"><v>${value}</v></c>`, { numberFormat, date1904 });

describe.each(["UTC", "America/Los_Angeles", "America/Sao_Paulo", "Pacific/Kiritimati"])(
	"in %s",
	(timeZone) => {
		beforeEach(() => setTimeZone(timeZone));

		test.each([
			["a date", "1990-03-25", 32957, 14],
			["a date with a regional format", "1990-03-25", 32957, '[$-416]d" de "mmmm;@'],
			["a day that Kiritimati skipped", "1994-12-31", 34699, 14],
			["a truncated fraction", "2026-08-14 10:00", 46248.41666666, 22],
			["an hour that Los Angeles skips", "2027-03-14 02:30", 46460.104166667, "dd/mm/yy hh:mm"],
			["a time", "14:15", 0.59375, "h:mm AM/PM"],
			["midnight", "00:00", 0, 20],
			["a time with seconds", "12:00:30", 0.500347222, 21],
		])("reads %s as %s", (_, expected, serial, numberFormat) => {
			expect(readNumber(serial, numberFormat)).toBe(expected);
		});

		test("reads a date of the 1904 date system", () => {
			expect(readNumber(31495, 14, true)).toBe("1990-03-25");
		});

		test("reads an ISO 8601 date cell", () => {
			expect(readCell('<c t="d"><v>2026-08-14T10:00:00</v></c>')).toBe("2026-08-14 10:00");
		});
	},
);

test.each([
	["5.511987654321E+12", 0, "5511987654321"],
	["2025550101", "0.00E+00", "2025550101"],
	["2025550101", "#,##0.00", "2025550101"],
	["7700900123", "00000000000", "07700900123"],
	["7700900123", "00000\\ 000000", "07700 900123"],
	["34655111222", "\\+0", "+34655111222"],
	["35.099999999999994", '#,##0.00\\ "€"', "35.1"],
	["35.5", "[$R$-416]\\ #,##0.00", "35.5"],
])("reads the number %s with format %s as %s", (value, numberFormat, expected) => {
	expect(readNumber(value, numberFormat)).toBe(expected);
});

test.each([
	["a formula's result", '<c t="str"><f>A2&amp;B2</f><v>Ana</v></c>', "Ana"],
	["a boolean", '<c t="b"><v>1</v></c>', "TRUE"],
	["an escaped line break", '<c t="inlineStr"><is><t>a_x000D_\nb</t></is></c>', "a\nb"],
	["an element with a namespace prefix", "<x:c><x:v>7</x:v></x:c>", "7"],
])("reads %s", (_, cellXml, expected) => {
	expect(readCell(cellXml)).toBe(expected);
});

test("joins the runs of a shared string, without its phonetic annotation", () => {
	const sharedStringsXml = "<si><r><t>Inés </t></r><r><t>Paz</t></r><rPh><t>ines</t></rPh></si>";
	expect(readCell('<c t="s"><v>0</v></c>', { sharedStringsXml })).toBe("Inés Paz");
});

test("keeps the position of a cell after omitted rows and columns", () => {
	const file = buildFile('<row r="1048576"><c r="C1048576"><v>1</v></c><c r="XFD1048576"/></row>');
	expect(readFile(file).rows).toEqual([{ rowNumber: 1_048_576, cells: ["", "", "1"] }]);
});

test("reads the first visible sheet with values, and names the later ones", () => {
	const sheets = [
		{ name: "Lists", state: "hidden", rowsXml: buildRowsXml([["Gel"]]) },
		{ name: "Blank", rowsXml: "" },
		{ name: "Current", rowsXml: buildRowsXml([["Ana"]]) },
		{ name: "Former", rowsXml: buildRowsXml([["Bea"]]) },
	];
	expect(readFile(buildWorkbook({ sheets }))).toEqual({
		rows: [{ rowNumber: 1, cells: ["Ana"] }],
		skippedSheetNames: ["Former"],
	});
});

test("reports increasing progress", () => {
	const fractions = [...readSheet(buildXlsxFile(Array(MAX_ROWS).fill(["Ana"])), MAX_ROWS)];
	expect(new Set(fractions).size).toBeGreaterThan(15);
	expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
});

test.each([
	["one row too many", "tooManyRows", () => buildXlsxFile(Array(MAX_ROWS + 1).fill([1]))],
	[
		"a value in column XFD",
		"tooManyColumns",
		() => buildFile('<row><c r="XFD1"><v>1</v></c></row>'),
	],
	["over 50 MB of XML", "unzippedTooLarge", () => buildFile(" ".repeat(50 * 1024 * 1024))],
	[
		"over 50 MB of repeated shared strings",
		"unzippedTooLarge",
		() =>
			buildFile('<row><c t="s"><v>0</v></c></row>'.repeat(2000), {
				sharedStringsXml: `<si><t>${"a".repeat(32_000)}</t></si>`,
			}),
	],
	["another kind of archive", "unsupportedWorkbook", () => zipParts({ "content.xml": "<a/>" })],
	["a truncated archive", "corruptWorkbook", () => buildXlsxFile([["Ana"]]).subarray(0, 100)],
	["malformed XML", "corruptWorkbook", () => buildFile("<row><c><v>1</v></row>")],
])("rejects %s with code %s", (_, code, createFile) => {
	expect(() => readFile(createFile())).toThrow(new ImportFileError(code).message);
});
