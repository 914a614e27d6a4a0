import { languages } from "@halfmoon/domain/text/languages";
import {
	brows,
	ana,
	buildSalon,
	cora,
	gel,
	importFile,
	listOutcomes,
} from "../../../domain/test/appointmentImport/helpers";
import {
	buildAppointment,
	buildBook,
	buildLine,
	buildTeamMember,
} from "../../../domain/test/builders";
import { exportSheet } from "./helpers";

const bea = buildTeamMember();
const buildBooking = (start, fields) =>
	buildAppointment({ start, clientId: ana.id, services: [buildLine(gel)], ...fields });
const book = buildSalon({
	teamMembers: [bea],
	appointments: [
		buildBooking("2026-12-01T10:00", {
			status: "completed",
			priceCents: 3550,
			paymentMethod: "transfer",
			tipCents: 500,
			tipMethod: "cash",
			visitNote: "Shorter",
		}),
		buildBooking("2026-12-02T10:00", { status: "no_show" }),
		buildBooking("2026-12-03T10:00", { notes: "Red" }),
		buildAppointment({
			start: "2026-12-04T10:00",
			status: "completed",
			services: [buildLine(gel)],
		}),
		buildBooking("2027-01-11T10:00", { status: "cancelled" }),
		buildBooking("2027-01-11T10:00", {
			clientId: cora.id,
			memberId: bea.id,
			services: [gel, brows, brows].map((service) => buildLine(service)),
		}),
	],
});

describe.each(languages)("the Appointments export in %s", (language) => {
	const file = exportSheet(book, "appointments", language);

	test("is the same after an import into an empty book", () => {
		const imported = importFile(file, buildBook(), { includesPast: true, otherNames: "new" });
		expect(exportSheet(imported, "appointments", language)).toBe(file);
	});

	test("adds nothing to the book that it came from", () => {
		expect(listOutcomes(file, book, { includesPast: true })).toEqual(Array(6).fill("existing"));
	});
});
