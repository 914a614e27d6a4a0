import {
	pickLeastUsedColor,
	planRepricing,
	planServiceDeletion,
} from "../../src/services/services";
import { buildBook, buildLine, buildAppointment, buildService } from "../builders";
import { applyPlan, listAppointments, toInstant } from "../helpers";

const gel = buildService();
const buildBooking = (fields = {}) =>
	buildAppointment({ start: "2027-01-08T10:00", services: [buildLine(gel)], ...fields });

describe("deleting a service", () => {
	function deleteGel(appointment) {
		const book = buildBook({ services: [gel], appointments: [appointment] });
		return applyPlan(book, planServiceDeletion(book, gel.id)).services.get(gel.id);
	}

	test("removes it if it is unused", () => {
		expect(deleteGel(buildAppointment())).toBeUndefined();
	});

	test.each(["scheduled", "completed", "cancelled", "no_show"])(
		"archives it if a %s appointment uses it",
		(status) => {
			expect(deleteGel(buildBooking({ status }))).toEqual({ ...gel, archived: true });
		},
	);

	test("does nothing if it is already deleted", () => {
		expect(planServiceDeletion(buildBook(), gel.id)).toEqual([]);
	});
});

describe("repricing from 40.00 to 50.00", () => {
	const now = toInstant("2027-01-07T12:00");
	const buildRepricedBook = (appointment) =>
		buildBook({
			services: [{ ...gel, name: "Gel", durationMin: 90, priceCents: 5000 }],
			appointments: [appointment],
		});

	test("changes only that service's price on a future appointment", () => {
		const [gelLine, otherLine] = [buildLine(gel), buildLine(buildService({ priceCents: 1500 }))];
		const appointment = buildBooking({ services: [gelLine, otherLine] });
		const book = buildRepricedBook(appointment);
		expect(listAppointments(applyPlan(book, planRepricing(book, gel.id, now)))).toEqual([
			{ ...appointment, priceCents: 6500, services: [{ ...gelLine, priceCents: 5000 }, otherLine] },
		]);
	});

	test.each([
		["is past", { start: "2027-01-06T10:00" }],
		["is under way", { start: "2027-01-07T11:30" }],
		["is completed", { status: "completed" }],
		["is cancelled", { status: "cancelled" }],
		["has a custom price", { priceCents: 3000 }],
		["has a custom price equal to the old one", { customPrice: true }],
		["has another service", { services: [buildLine()] }],
		["already has the new price", { services: [buildLine({ ...gel, priceCents: 5000 })] }],
	])("skips an appointment that %s", (_, fields) => {
		expect(planRepricing(buildRepricedBook(buildBooking(fields)), gel.id, now)).toEqual([]);
	});
});

describe("the color offered to a new service", () => {
	const palette = ["#AA0000", "#00BB00", "#0000CC"];
	const pickAfter = (colors, fields = {}) =>
		pickLeastUsedColor(
			colors.map((color) => buildService({ color, ...fields })),
			palette,
		);

	test("is the first unused one", () => {
		expect(pickAfter(["#aa0000", null, "#0000CC"])).toBe("#00BB00");
	});

	test("is the least used one once all are used", () => {
		expect(pickAfter([...palette, "#AA0000", "#00BB00"])).toBe("#0000CC");
	});

	test("may be that of an archived service", () => {
		expect(pickAfter(["#AA0000"], { archived: true })).toBe("#AA0000");
	});
});
