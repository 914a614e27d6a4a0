import { languages } from "@halfmoon/domain/text/languages";
import { validateRecord } from "@halfmoon/domain/records/validate";
import fc from "fast-check";
import { buildBook, buildClient } from "../../../domain/test/builders";
import { importFile } from "../../../domain/test/import/helpers";
import { exportSheet } from "./helpers";

const syntaxArbitrary = fc.constantFrom(
	...`=+-@'",;|\t\n\u00a0 `,
	...[', "', '="1"', "```", "sep=;", "Name", "Nombre", "Phone", "N/A", "007", "2027-01-07"],
);
const textArbitrary = fc.string({
	unit: fc.oneof(
		{ arbitrary: syntaxArbitrary, weight: 2 },
		fc.string({ unit: "grapheme", maxLength: 3 }),
	),
	maxLength: 6,
});
const dayArbitrary = fc
	.date({ min: new Date("1900-01-01"), max: new Date("2999-12-31"), noInvalidDate: true })
	.map((date) => date.toISOString().slice(0, 10));
const yearlessDayArbitrary = dayArbitrary.map((day) => `-${day.slice(4)}`);
const clientArbitrary = fc
	.record({
		name: fc.oneof(textArbitrary, fc.constant("Maria")),
		phone: fc.option(fc.stringMatching(/^[\d +()-]{6,20}$/), { freq: 2 }),
		alert: fc.option(textArbitrary, { freq: 2 }),
		notes: fc.option(textArbitrary, { freq: 2 }),
		birthday: fc.option(fc.oneof(dayArbitrary, yearlessDayArbitrary), { freq: 2 }),
	})
	.map((fields) => validateRecord("clients", { ...buildClient(), ...fields }).value)
	.filter(Boolean);
const clientsArbitrary = fc.array(clientArbitrary, { minLength: 1 });
const RUN_COUNT = 300;

const serializeClients = (clients) =>
	clients
		.map(({ name, phone, alert, notes, birthday }) =>
			JSON.stringify([name, phone, alert, notes, birthday]),
		)
		.sort();

describe.each(languages)("clients exported in %s", (language) => {
	test("import into an empty book unchanged", () => {
		const property = fc.property(clientsArbitrary, (clients) => {
			const importedBook = importFile(exportSheet(buildBook({ clients }), "clients", language));
			expect(serializeClients(importedBook.clients.all())).toEqual(serializeClients(clients));
		});
		fc.assert(property, { seed: 1, numRuns: RUN_COUNT });
	});

	test("add no client to the book that they came from", () => {
		const property = fc.property(clientsArbitrary, (clients) => {
			const book = buildBook({ clients });
			expect(importFile(exportSheet(book, "clients", language), book)).toBe(book);
		});
		fc.assert(property, { seed: 1, numRuns: RUN_COUNT });
	});
});
