import { ImportFileError } from "../../src/csv/fileError";
import { generateRows, previewFile, readTable } from "./helpers";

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
	["Mac Roman text", "unsupportedEncoding", Buffer.from("Name\nJos\x8e Gon\x8dalves", "latin1")],
	["MS-DOS text", "unsupportedEncoding", Buffer.from("Name\nMar\xa1a L\xa2pez", "latin1")],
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

test.each([
	["Mac Roman", true, Buffer.from("Name\nMar\x92a", "latin1")],
	["Windows-1252", true, Buffer.from("Name\nMaría", "latin1")],
	["UTF-8", false, Buffer.from("Name\nMaría")],
	["ASCII", false, Buffer.from("Name\nMaria")],
])("for a file in %s, isEncodingAmbiguous is %s", (_encoding, expected, bytes) => {
	expect(readTable(bytes).sheet.isEncodingAmbiguous).toBe(expected);
});

test.each(["Mar\ufffda", "Mu–oz"])("the damaged name %s is a problem, and is not added", (name) => {
	expect(previewFile(`Name\n${name}`).groups).toMatchObject({
		new: [],
		problems: [{ error: "nameDamaged" }],
	});
});

test("accepts the punctuation and symbols of Windows-1252", () => {
	const file = Buffer.from(
		"Name,Notes\nIn\xe9s O\x92Neil,\xa1Gel\x99! red\x97short \x8040",
		"latin1",
	);
	expect(previewFile(file).groups).toMatchObject({ new: [{ rowNumber: 2 }], problems: [] });
});
