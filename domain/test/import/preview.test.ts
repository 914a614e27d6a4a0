import { planImport } from "../../src/import/plan";
import { validateRecord } from "../../src/records/validate";
import { buildBook, buildClient, createEditContext } from "../builders";
import { importFile, previewFile, previewSource, readNewClients } from "./helpers";

const buildFile = (...rows) => ["Name,Phone,Notes,Birthday", ...rows].join("\n");
const book = buildBook({
	clients: [
		buildClient({ name: "Zoë Hart", phone: "(202) 555-0102" }),
		buildClient({ name: "Maria" }),
	],
});

describe("comparison with the book", () => {
	test.each([
		["the same name and number in another format", "existing", "ZOE  HART,+12025550102"],
		["the same name and a matching second number", "existing", "Zoë Hart,2025550177 / 2025550102"],
		["the same number and another name", "new", "Ivy Hart,+12025550102"],
		["the same name and another number", "new", "Zoë Hart,2025550177"],
		["the same name and no number", "nameMatch", "Zoë Hart"],
		["the name of a client who has no number", "nameMatch", "Maria,4155550111"],
	])("a row with %s has status %s", (_, expectedStatus, row) => {
		expect(previewFile(buildFile(row), { book }).rows[0].status).toBe(expectedStatus);
	});

	test("applies to phone contacts too", () => {
		const contacts = [{ name: "Zoe Hart", phones: ["+12025550102"], birthday: null }];
		expect(previewSource({ contacts }, book).rows[0].status).toBe("existing");
	});
});

describe("rows with the same name and number", () => {
	test("are merged into one client", () => {
		const file = buildFile("Ana,(415) 555-0111,Red", "ana,+14155550111,Short,1990-03-04");
		expect(readNewClients(file)).toEqual([
			{
				name: "Ana",
				phone: "(415) 555-0111",
				notes: "Red\nShort",
				birthday: "1990-03-04",
				alert: null,
			},
		]);
	});

	test("stay separate if their birthdays differ", () => {
		const file = buildFile("Ana,4155550111,,1960-03-04", "Ana,4155550111,,1990-07-08");
		expect(readNewClients(file)).toHaveLength(2);
	});
});

test.each([
	[
		["Ana,4155550111", "ana"],
		["new", "likelyRepeat"],
	],
	[
		["Ana", "Ana,4155550111"],
		["likelyRepeat", "new"],
	],
	[
		["Ana,,Red", "Ana,,Blue"],
		["new", "likelyRepeat"],
	],
	[
		["Ana,4155550111", "Ana,4155550112"],
		["new", "new"],
	],
])("the rows %j with one name have the statuses %j", (rows, expectedStatuses) => {
	expect(previewFile(buildFile(...rows)).rows.map(({ status }) => status)).toEqual(
		expectedStatuses,
	);
});

describe("an invalid row", () => {
	test.each([
		["nameMissing", ",4155550111"],
		["nameTooLong", "a".repeat(81)],
		["notesTooLong", `Ana,,${"n".repeat(5001)}`],
	])("is reported as %s with its spreadsheet row number", (error, row) => {
		expect(previewFile(buildFile("Bea", "", row)).groups.problems).toMatchObject([
			{ rowNumber: 4, error },
		]);
	});

	test("does not block the other rows", () => {
		expect(importFile(buildFile(",4155550111", "Bea")).clients.all()).toMatchObject([
			{ name: "Bea" },
		]);
	});
});

describe("planImport", () => {
	const file = buildFile(
		"Ana,4155550111",
		"Ana,4155550112",
		"Ana,,Tall",
		"Bea,ask,,03/04/1990",
		"Cleo",
	);
	const listPlannedNames = (currentBook, preview, rowChoices = []) =>
		planImport(currentBook, createEditContext(), preview, new Map(rowChoices)).map(
			({ record }) => record.name,
		);

	test("creates records that the client schema accepts unchanged", () => {
		const clients = importFile(file).clients.all();
		expect(clients).toHaveLength(4);
		expect(clients.map((client) => validateRecord("clients", client).value)).toEqual(clients);
	});

	test("adds no client when a file is imported twice", () => {
		const importedBook = importFile(file);
		expect(importFile(file, importedBook)).toBe(importedBook);
	});

	test("skips a new row that the user deselected", () => {
		const preview = previewFile(buildFile("Ana", "Bea"), { book });
		expect(listPlannedNames(book, preview, [[2, false]])).toEqual(["Bea"]);
	});

	test("adds a name match only if the user selected it", () => {
		const preview = previewFile(buildFile("Maria,4155550111", "Zoë Hart"), { book });
		expect(listPlannedNames(book, preview, [[2, true]])).toEqual(["Maria"]);
	});

	test("adds a likely repeat that the user selected", () => {
		const preview = previewFile(buildFile("Ana,4155550111", "Ana"), { book });
		expect(listPlannedNames(book, preview, [[3, true]])).toEqual(["Ana", "Ana"]);
	});

	test("skips a client that synced after the preview was computed", () => {
		const preview = previewFile(buildFile("Ana,4155550111", "Bea"), { book });
		const syncedBook = importFile(buildFile("Ana,+14155550111"), book);
		expect(listPlannedNames(syncedBook, preview)).toEqual(["Bea"]);
	});
});
