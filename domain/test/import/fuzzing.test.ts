import fc from "fast-check";
import { ImportFileError } from "../../src/csv/fileError";
import { validateRecord } from "../../src/records/validate";
import { buildRowsXml, buildWorkbookParts, buildXlsxFile, zipParts } from "../xlsx/workbooks";
import { importFile } from "./helpers";
import { applyEdits, buildEditsArbitrary } from "./mutations";

const FUZZ_OPTIONS = { seed: 20_270_109, numRuns: 250 };

const header = ["Name", "Last Name", "Phone Type", "Phone", "Birthday", "Allergies", "Notes"];
const rows = [
	header,
	["Inés", "Paz", "Mobile", "655111222 666111222", "25/03/1990", "Latex", "Red"],
	["Bea", "---", "Fax", 2025550101, 32957, "No", ""],
];
const csvText = rows.map((cells) => cells.join(",")).join("\n");
const workbookParts = buildWorkbookParts({
	sheets: [
		{
			rowsXml: `${buildRowsXml(rows)}<row r="9"><c r="A9" t="s"><v>0</v></c><c r="E9" s="1"><v>32957</v></c></row>`,
		},
	],
	sharedStringsXml: "<si><t>Cora</t></si>",
	numberFormat: "dd/mm/yyyy",
});

const tokenArbitrary = fc.constantFrom(
	...`,;|"'\t\r\n\0 /+-.<>&=[09Zé😀`,
	...[":::", "999999999", "1e999", "_xD800_", "</row>", "<c>", "sep=;", "__proto__", "\ufeff"],
);

const fileArbitraries = {
	"random bytes": fc.uint8Array({ maxLength: 300, size: "max" }),
	"mutated CSV text": buildEditsArbitrary(tokenArbitrary).map((edits) =>
		applyEdits(csvText, edits).join(""),
	),
	"a mutated archive": buildEditsArbitrary(fc.nat(255)).map((edits) =>
		applyEdits(zipParts(workbookParts), edits),
	),
	"mutated workbook XML": fc
		.tuple(fc.constantFrom(...Object.keys(workbookParts)), buildEditsArbitrary(tokenArbitrary))
		.map(([path, edits]) =>
			zipParts({ ...workbookParts, [path]: applyEdits(workbookParts[path], edits).join("") }),
		),
	"random cells": fc
		.array(fc.array(fc.string({ unit: tokenArbitrary.filter((token) => token !== "\0") })), {
			maxLength: 4,
		})
		.map((dataRows) => buildXlsxFile([header, ...dataRows])),
};

function importUnlessRejected(file) {
	try {
		return importFile(file).clients.all();
	} catch (error) {
		if (error instanceof ImportFileError) return [];
		throw error;
	}
}

test.each(Object.entries(fileArbitraries))(
	"a file of %s gives valid clients or an ImportFileError",
	(_, fileArbitrary) => {
		let importedCount = 0;
		const property = fc.property(fileArbitrary, (file) => {
			const clients = importUnlessRejected(file);
			importedCount += clients.length;
			expect(clients.map((client) => validateRecord("clients", client).value)).toEqual(clients);
		});
		fc.assert(property, FUZZ_OPTIONS);
		expect(importedCount).toBeGreaterThan(0);
	},
);
