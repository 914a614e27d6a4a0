import { readFileSync } from "node:fs";
import path from "node:path";
import { buildBook } from "../builders";
import { listAppointments } from "../helpers";
import { importFile } from "./helpers";

test.each(["en", "es"])(
	"version 1.0's Appointments export in %s fills an empty book",
	(language) => {
		const file = readFileSync(path.join(__dirname, `fixtures/export-1-${language}.csv`));

		const book = importFile(file, buildBook(), { includesPast: true, otherNames: "new" });

		expect(book.clients.all()).toMatchObject([{ name: "Inés Peña", phone: "+34 655 11 12 22" }]);
		const [{ seriesId }] = book.seriesPatterns.all();
		expect(listAppointments(book)).toMatchObject([
			{ start: "2026-12-01T09:00:00.000Z", status: "completed", priceCents: 4000 },
			{
				end: "2026-12-02T11:30:00.000Z",
				services: [
					{ nameSnapshot: "Gel nails", durationMin: 60 },
					{ nameSnapshot: "Art, full set", priceCents: 1250 },
				],
				priceCents: 5050,
				tipCents: 500,
				paymentMethod: "card",
				notes: '=Red; "short"\nAlmond',
			},
			{ status: "no_show" },
			{ start: "2027-01-11T16:30:00.000Z", seriesId, seriesEveryWeeks: 2 },
			{ start: "2027-01-25T16:30:00.000Z", seriesId, seriesEveryWeeks: 2 },
		]);
	},
);
