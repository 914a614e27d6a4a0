import { aBook } from "../builders";
import {
	buildAppointment,
	buildVisit,
	getRefusal,
	listAppointments,
	listField,
	saveBooking,
	toInstant,
} from "../helpers";

const START = "2027-01-07T10:00";

function buildTransition(from, to) {
	const opened = buildAppointment(START, { status: from });
	return [aBook({ appointments: [opened] }), { opened, status: to }];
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
	expect(getRefusal(...buildTransition(from, to))).toEqual({ kind: "statusChanged" });
});

describe.each(["cancelled", "no_show"])("a %s appointment whose slot was taken", (status) => {
	const opened = buildAppointment(START, { status });
	const holder = buildAppointment("2027-01-07T10:30");
	const book = aBook({ appointments: [opened, holder] });

	test("cannot be restored", () => {
		expect(getRefusal(book, { opened, status: "scheduled" }).clash.holder).toBe(holder);
	});

	test("can be restored at a free time in one save", () => {
		const fields = { start: toInstant("2027-01-07T14:00") };
		expect(listField(saveBooking(book, { opened, status: "scheduled", fields }), "status")).toEqual(
			["scheduled", "scheduled"],
		);
	});

	test("can still be edited", () => {
		expect(getRefusal(book, { opened, fields: { notes: "Ill" } })).toBeUndefined();
	});
});

test("reopening a visit and completing it again keeps its payment and tip", () => {
	const payment = { paymentMethod: "card", tipCents: 500 };
	const opened = buildVisit(START, payment);
	const reopened = saveBooking(aBook({ appointments: [opened] }), { opened, status: "scheduled" });
	expect(listAppointments(saveBooking(reopened, { opened, status: "completed" }))).toMatchObject([
		payment,
	]);
});
