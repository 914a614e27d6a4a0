import { buildBook } from "../builders";
import {
	buildAppointmentAt,
	buildVisit,
	getPlanError,
	listAppointments,
	listField,
	saveBooking,
	toInstant,
} from "../helpers";

const START = "2027-01-07T10:00";

function buildTransition(from, to) {
	const originalRecord = buildAppointmentAt(START, { status: from });
	return [buildBook({ appointments: [originalRecord] }), { originalRecord, status: to }];
}

test.each([
	["scheduled", "completed"],
	["scheduled", "cancelled"],
	["scheduled", "no_show"],
	["completed", "scheduled"],
	["cancelled", "scheduled"],
	["no_show", "scheduled"],
])("%s can become %s", (from, to) => {
	expect(listField(saveBooking(...buildTransition(from, to)), "status")).toEqual([to]);
});

test.each([
	["completed", "cancelled"],
	["completed", "no_show"],
	["cancelled", "completed"],
	["no_show", "completed"],
])("%s cannot become %s", (from, to) => {
	expect(getPlanError(...buildTransition(from, to))).toEqual({ kind: "statusChanged" });
});

describe.each(["cancelled", "no_show"])("a %s appointment whose slot was taken", (status) => {
	const originalRecord = buildAppointmentAt(START, { status });
	const conflictingAppointment = buildAppointmentAt("2027-01-07T10:30");
	const book = buildBook({ appointments: [originalRecord, conflictingAppointment] });

	test("cannot be restored", () => {
		expect(
			getPlanError(book, { originalRecord, status: "scheduled" }).clash.conflictingAppointment,
		).toBe(conflictingAppointment);
	});

	test("can be restored at a free time in one save", () => {
		const fields = { start: toInstant("2027-01-07T14:00") };
		expect(
			listField(saveBooking(book, { originalRecord, status: "scheduled", fields }), "status"),
		).toEqual(["scheduled", "scheduled"]);
	});

	test("can still be edited", () => {
		expect(getPlanError(book, { originalRecord, fields: { notes: "Ill" } })).toBeUndefined();
	});
});

test("reopening a visit and completing it again keeps its payment and tip", () => {
	const payment = { paymentMethod: "card", tipCents: 500 };
	const originalRecord = buildVisit(START, payment);
	const reopened = saveBooking(buildBook({ appointments: [originalRecord] }), {
		originalRecord,
		status: "scheduled",
	});
	expect(
		listAppointments(saveBooking(reopened, { originalRecord, status: "completed" })),
	).toMatchObject([payment]);
});
