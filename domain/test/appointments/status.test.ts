import { buildBook, buildClient, buildTimeOff } from "../builders";
import {
	buildAppointmentAt,
	buildVisit,
	getPlanError,
	listAppointments,
	listField,
	saveBooking,
	toInstant,
	WHOLE_DAY,
} from "../helpers";

const START = "2027-01-07T10:00";
const ana = buildClient();

function buildTransition(from, to) {
	const originalRecord = buildAppointmentAt(START, { clientId: ana.id, status: from });
	return [
		buildBook({ clients: [ana], appointments: [originalRecord] }),
		{ originalRecord, status: to },
	];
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
	const originalRecord = buildAppointmentAt(START, { clientId: ana.id, status });
	const conflictingAppointment = buildAppointmentAt("2027-01-07T10:30");
	const book = buildBook({
		clients: [ana],
		appointments: [originalRecord, conflictingAppointment],
	});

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

test("a tip keeps its method when the visit is reopened with credit and completed again", () => {
	const originalRecord = buildVisit(START, {
		clientId: ana.id,
		paymentMethod: "card",
		tipCents: 500,
	});
	const reopened = saveBooking(buildBook({ clients: [ana], appointments: [originalRecord] }), {
		originalRecord,
		status: "scheduled",
		paymentOutcome: "credit",
	});
	expect(
		listAppointments(saveBooking(reopened, { originalRecord, status: "completed" })),
	).toMatchObject([{ paymentMethod: null, tipCents: 500, tipMethod: "card" }]);
});

test.each(["cancelled", "no_show", "completed"])(
	"rescheduling a %s appointment inside a holiday asks first",
	(status) => {
		const holiday = buildTimeOff({ firstDay: "2027-01-04", lastDay: "2027-01-10", ...WHOLE_DAY });
		const originalRecord = buildAppointmentAt(START, { clientId: ana.id, status });
		const book = buildBook({ clients: [ana], appointments: [originalRecord], timeOff: [holiday] });
		expect(getPlanError(book, { originalRecord, status: "scheduled" })).toEqual({
			kind: "askHours",
			conflict: { kind: "timeOff", timeOff: holiday },
		});
	},
);

describe("completing tomorrow's visit", () => {
	const originalRecord = buildAppointmentAt("2027-01-08T09:00", { clientId: ana.id });
	const book = buildBook({ clients: [ana], appointments: [originalRecord] });
	const request = { originalRecord, status: "completed" };

	test("asks first", () => {
		expect(getPlanError(book, request).kind).toBe("askEarlyCompletion");
	});

	test("is saved once the owner agrees", () => {
		const saved = saveBooking(book, { ...request, earlyCompletionAgreed: true });
		expect(listField(saved, "status")).toEqual(["completed"]);
	});
});
