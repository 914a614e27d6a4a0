import { planBooking, planDeletion } from "../../src/appointments/booking";
import { summarizeBooking } from "../../src/appointments/bookingResult";
import { planUndo } from "../../src/appointments/undo";
import { invertChanges } from "../../src/book/changes";
import { planClientDeletion } from "../../src/clients/clients";
import { listActiveEntries } from "../../src/openings/waitlist";
import { validateRecord } from "../../src/records/validate";
import { buildLine, createEditContext } from "../builders";
import { applyPlan, saveBooking, toInstant } from "../helpers";
import {
	ana,
	buildFridayEntry,
	buildGelAppointment,
	buildWaitingBook,
	FRIDAY,
	gel,
	ivy,
	now,
	saturdayAppointment,
	soonerBook,
} from "./fixtures";

const countActive = (book, instant = now) => listActiveEntries(book, instant).length;

const buildRequest = (fields = {}) => ({
	fields: {
		clientId: ana.id,
		start: toInstant("2027-01-07T10:00"),
		services: [buildLine(gel)],
		...fields,
	},
});
const buildMove = (originalRecord, start) => ({
	originalRecord,
	fields: { start: toInstant(start) },
});

function saveAndUndo(book, request) {
	const plan = planBooking(book, createEditContext(), request);
	const saved = applyPlan(book, plan);
	const { undo } = summarizeBooking(saved, request, invertChanges(book, plan));
	return applyPlan(saved, planUndo(saved, saved, undo, now));
}

describe("an entry for a new appointment", () => {
	const book = buildWaitingBook();

	test("is active through its last day", () => {
		expect(countActive(book, toInstant(`${FRIDAY}T23:59`))).toBe(1);
	});

	test("expires after its last day", () => {
		expect(countActive(book, toInstant("2027-01-09T00:00"))).toBe(0);
	});

	test("is removed by a booking, even on a day that it does not name", () => {
		expect(saveBooking(book, buildRequest()).waitlistEntries.size).toBe(0);
	});

	test("is restored by undoing the booking", () => {
		expect(saveAndUndo(book, buildRequest()).waitlistEntries.all()).toEqual(
			book.waitlistEntries.all(),
		);
	});

	test.each([
		["of another client", { clientId: ivy.id }],
		["of other services", { services: [buildLine()] }],
		["after its last day", { start: toInstant("2027-02-04T10:00") }],
	])("is kept by a booking %s", (_name, fields) => {
		expect(countActive(saveBooking(book, buildRequest(fields)))).toBe(1);
	});

	test.each(["2027-01-07T10:00", "2027-02-04T10:00"])(
		"is removed by moving the client's appointment from %s to a requested day",
		(start) => {
			const appointment = buildGelAppointment(ana, start);
			const withAppointment = buildWaitingBook({ appointments: [appointment] });
			const move = buildMove(appointment, `${FRIDAY}T10:00`);
			expect(countActive(saveBooking(withAppointment, move))).toBe(0);
		},
	);

	test("is kept by completing an appointment that the client already had", () => {
		const originalRecord = buildGelAppointment(ana, "2027-01-07T09:00");
		const withAppointment = buildWaitingBook({ appointments: [originalRecord] });
		expect(countActive(saveBooking(withAppointment, { originalRecord, status: "completed" }))).toBe(
			1,
		);
	});

	test("is deleted with its client", () => {
		expect(applyPlan(book, planClientDeletion(book, ana.id, now)).waitlistEntries.size).toBe(0);
	});

	test.each([
		[{ serviceIds: null }, { serviceIds: "servicesRequired" }],
		[{ lastDay: null }, { lastDay: "required" }],
		[{ lastDay: "2027-01-01" }, { lastDay: "endBeforeStart" }],
		[{ startTime: "16:00", endTime: "12:00" }, { endTime: "endBeforeStart" }],
	])("is invalid with %j", (fields, errors) => {
		const result = validateRecord("waitlistEntries", { ...buildFridayEntry(), ...fields });
		expect(result.errors).toEqual(errors);
	});
});

describe("an entry for a sooner time", () => {
	const earlierMove = buildMove(saturdayAppointment, "2027-01-07T10:00");

	test("is removed when its appointment moves earlier", () => {
		expect(saveBooking(soonerBook, earlierMove).waitlistEntries.size).toBe(0);
	});

	test("is restored by undoing the move", () => {
		expect(countActive(saveAndUndo(soonerBook, earlierMove))).toBe(1);
	});

	test("is kept when its appointment moves later", () => {
		const laterMove = buildMove(saturdayAppointment, "2027-01-14T10:00");
		expect(countActive(saveBooking(soonerBook, laterMove))).toBe(1);
	});

	test.each([
		["is cancelled", { status: "cancelled" }],
		["goes to another client", { fields: { clientId: ivy.id } }],
	])("is inactive once its appointment %s", (_name, request) => {
		const book = saveBooking(soonerBook, { originalRecord: saturdayAppointment, ...request });
		expect(countActive(book)).toBe(0);
	});

	test("expires when its appointment starts", () => {
		expect(countActive(soonerBook, saturdayAppointment.start)).toBe(0);
	});

	test("is deleted with its appointment", () => {
		const plan = planDeletion(soonerBook, saturdayAppointment.id, "thisOne");
		expect(applyPlan(soonerBook, plan).waitlistEntries.size).toBe(0);
	});
});
