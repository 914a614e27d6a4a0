import { readFileSync } from "node:fs";
import path from "node:path";
import { readClientFile } from "../../src/import/clientFile";
import { buildXlsxFile } from "../xlsx/workbooks";
import { generateRows, previewFile, readNewClients } from "./helpers";

const readFixture = (fileName) => readFileSync(path.join(__dirname, "fixtures", fileName));

test.each(["google.csv", "outlook.csv", "square.csv", "excel-es.csv"])(
	"%s imports as expected.json",
	(fileName) => {
		const expected = JSON.parse(readFixture("expected.json").toString());
		// Only this layout has a further number.
		if (fileName === "google.csv") expected[1].notes = "Phone: +1 202-555-0199";
		expect(readNewClients(readFixture(fileName))).toEqual(
			expected.map((client) => ({ ...client, birthday: null, alert: null })),
		);
	},
);

const expectedClients = [
	{
		name: "Inés Muñoz",
		phone: "+1 415-555-0111",
		notes: "Almond, long.\nRed",
		birthday: null,
		alert: null,
	},
	{ name: "Chloé Baker", phone: "(415) 555-0112", notes: null, birthday: null, alert: null },
	{ name: "Tove Berg", phone: null, notes: 'Likes "quiet"', birthday: null, alert: null },
];
const header = ["Name", "Phone", "Notes"];
const dataRows = [
	["Inés Muñoz", "+1 415-555-0111", '"Almond, long.\nRed"'],
	["Chloé Baker", "(415) 555-0112", ""],
	["Tove Berg", "", '"Likes ""quiet"""'],
];
const rows = [header, ...dataRows];
const joinRows = (table, delimiter = ",", lineEnding = "\n") =>
	table.map((row) => row.join(delimiter) + lineEnding).join("");
const cleanFile = joinRows(rows);

const fileVariants = {
	"a full name beside its parts": `Name,Given Name,Family Name,Notes,Phone 1 - Type,Phone 1 - Value
Inés Muñoz,Inés,Muñoz,"Almond, long.\nRed",Mobile,+1 415-555-0111
Chloé Baker,Chloé,Baker,,Home,(415) 555-0112
,Tove,Berg,"Likes ""quiet""",,`,
	"Nombre beside Apellidos": `NOMBRE;Apellidos;Nº de teléfono;Observaciones
Inés;Muñoz;+1 415-555-0111;"Almond, long.\nRed"
Chloé;Baker;(415) 555-0112;
Tove;Berg;;"Likes ""quiet"""`,
	"placeholders for empty values": `Name,Phone,Birthday,Notes
Inés Muñoz,+1 415-555-0111,0/0/00,"Almond, long.\nRed"
Chloé Baker,(415) 555-0112,-,
Tove Berg,N/A,,"Likes ""quiet"""`,
	"the .xlsx format": buildXlsxFile([
		header,
		...expectedClients.map(({ name, phone, notes }) => [name, phone ?? "", notes ?? ""]),
	]),
	"Windows-1252": Buffer.from(cleanFile, "latin1"),
	"UTF-8 with a byte order mark": `\ufeff${cleanFile}`,
	"UTF-16 with tabs": Buffer.from(`\ufeff${joinRows(rows, "\t", "\r\n")}`, "utf16le"),
	"CR line endings": joinRows(rows, ",", "\r"),
	"mixed line endings": cleanFile.replace("\n", "\r\n"),
	"spaces after commas": joinRows(rows, ", "),
	"pipe delimiters": joinRows(rows, "|"),
	"a sep= directive": `sep=;\n${joinRows(rows, ";")}`,
	"title rows": `Clients\nSalon:,Rose, Main St\nPhone:,415 555 0100\n\n${cleanFile}`,
	"empty rows": joinRows(rows, ",", "\n,,\n\n"),
	"a repeated header": joinRows(dataRows.flatMap((row) => [header, row])),
	"reversed columns": joinRows(rows.map((row) => [...row].reverse())),
	"decomposed accents": cleanFile.normalize("NFD"),
	"no-break spaces": cleanFile.replaceAll(" ", "\u00a0"),
	"synonyms as headers": joinRows([["client's name", "CONTACT", "Comments"], ...dataRows]),
	"no header": joinRows(dataRows),
};

test.each(Object.entries(fileVariants))("a file with %s gives the same clients", (_, file) => {
	expect(readNewClients(file)).toEqual(expectedClients);
});

test.each(["utf8", "latin1"])(
	"decodes a long %s file whose only accents are at the end",
	(encoding) => {
		const file = Buffer.from(`Name,Phone\n${generateRows(3000)}Inés Muñoz,\n`, encoding);
		expect(readNewClients(file).at(-1).name).toBe("Inés Muñoz");
	},
);

test("delimiter detection ignores the commas in a multi-line note", () => {
	const notes = "Red, short\nBlue, long\nNude, square";
	expect(readNewClients(`Name;Notes\nAna;"${notes}"`)).toMatchObject([{ name: "Ana", notes }]);
});

test("a comma file with a semicolon in every line is split on its commas", () => {
	expect(readNewClients("Name,Phone,Notes; other\nAna,4155550111,Red; short")).toMatchObject([
		{ name: "Ana", phone: "4155550111", notes: "Red; short" },
	]);
});

test("a semicolon file with a comma in every line is split on its semicolons", () => {
	expect(readNewClients("Apellidos, Nombre;Móvil\nRuiz, Ana;655111222")).toMatchObject([
		{ name: "Ruiz, Ana", phone: "655111222" },
	]);
});

describe("a file of many chunks", () => {
	const file = `Name,Phone,Notes\n${generateRows(4000).replaceAll("\n", ',"a,\n""b"""\n')}`;

	test("keeps quoted line breaks", () => {
		expect(readNewClients(file).map(({ notes }) => notes)).toEqual(Array(4000).fill('a,\n"b"'));
	});

	test("keeps its row numbers", () => {
		expect(previewFile(file).rows.at(-1).rowNumber).toBe(4001);
	});

	test("reports increasing progress", () => {
		const fractions = [...readClientFile(Buffer.from(file))];
		expect(new Set(fractions).size).toBeGreaterThan(3);
		expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
	});
});
