import { ImportFileError } from "../../src/csv/fileError";
import { generateRows, readTable } from "./helpers";

const PNG_HEX = "89504e470d0a1a0a0000000d49484452000000010000000108060000001f15c489";

test.each([
	["a file over 10 MB", "tooLarge", Buffer.alloc(10 * 1024 * 1024 + 1, "a")],
	["20,001 rows", "tooManyRows", `Name,Phone\n${generateRows(20_001)}`],
	["100,000 rows", "tooManyRows", generateRows(100_000)],
	["501 columns", "tooManyColumns", "a,".repeat(501)],
	["an .xls file", "unsupportedWorkbook", Buffer.from("d0cf11e0a1b11ae10000", "hex")],
	["a vCard", "vCard", "BEGIN:VCARD\nFN:Ana\nEND:VCARD"],
	["a PDF", "unsupportedFormat", "%PDF-1.7\n1 0 obj"],
	["a PNG", "unsupportedFormat", Buffer.from(PNG_HEX, "hex")],
	["JSON", "unsupportedFormat", '[{"name":"Ana"}]'],
	["HTML", "unsupportedFormat", "<!doctype html><table>"],
	["an empty file", "empty", ""],
	["a header without data rows", "empty", "Name,Phone\n,\n"],
])("rejects %s with code %s", (_, code, file) => {
	expect(() => readTable(file)).toThrow(new ImportFileError(code));
});

test("rejects an unclosed quote with its row number", () => {
	const file = 'Name,Notes\nAna,fine\nBea,"short\nCleo,long\n';
	expect(() => readTable(file)).toThrow(new ImportFileError("unclosedQuote", 3));
});

test("accepts 20,000 data rows below a title and a header", () => {
	const file = `My list\nName,Phone\n${generateRows(20_000)}`;
	expect(readTable(file).dataRows).toHaveLength(20_000);
});
