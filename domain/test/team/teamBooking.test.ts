import { planBooking } from "../../src/appointments/booking";
import { summarizeBooking } from "../../src/appointments/bookingResult";
import { listAllClashes } from "../../src/appointments/clashes";
import { getDefaultDecisions } from "../../src/appointments/seriesConflicts";
import { planUndo } from "../../src/appointments/undo";
import { invertChanges } from "../../src/book/changes";
import { OWNER_MEMBER_ID } from "../../src/records/teamMember";
import { buildTimeOff, createEditContext } from "../builders";
import {
	applyPlan,
	getPlanError,
	listAppointments,
	listField,
	saveBooking,
	toInstant,
} from "../helpers";
import {
	bea,
	buildAppointmentWith,
	buildRequest,
	buildSalon,
	client,
	kim,
	NOW,
} from "./teamHelpers";

const START = "2027-01-08T10:00";

describe("the overlap rule", () => {
	const book = buildSalon({ appointments: [buildAppointmentWith(bea, START)] });

	test("rejects a time that the same person has", () => {
		expect(getPlanError(book, buildRequest(bea, START)).kind).toBe("clash");
	});

	test("accepts a time that a colleague has", () => {
		expect(saveBooking(book, buildRequest(kim, START)).appointments.size).toBe(2);
	});

	test("rejects a hand-over to a booked colleague", () => {
		const booked = saveBooking(book, buildRequest(kim, START));
		const originalRecord = listAppointments(booked).find(({ memberId }) => memberId === kim.id);
		expect(getPlanError(booked, { originalRecord, fields: { memberId: bea.id } }).kind).toBe(
			"clash",
		);
	});
});

test("the owner's appointment is stored without a memberId", () => {
	const book = saveBooking(buildSalon(), buildRequest({ id: OWNER_MEMBER_ID }, START));
	expect(listField(book, "memberId")).toEqual([null]);
});

test("only overlaps in one person's calendar are flagged, across months too", () => {
	const earlier = buildAppointmentWith(bea, "2027-01-31T23:30Z");
	const later = buildAppointmentWith(bea, "2027-02-01T00:15Z");
	const { appointments } = buildSalon({
		appointments: [earlier, buildAppointmentWith(kim, "2027-02-01T00:00Z"), later],
	});
	expect(listAllClashes(appointments)).toEqual([
		{ appointment: later, conflictingAppointment: earlier },
	]);
});

test.each([
	["her own", bea.id, "askHours"],
	["everyone's", null, "askHours"],
	["a colleague's", kim.id, undefined],
])("booking a member in %s time off", (_, memberId, expected) => {
	const book = buildSalon({ timeOff: [buildTimeOff({ memberId })] });
	expect(getPlanError(book, buildRequest(bea, "2027-01-08T12:00"))?.kind).toBe(expected);
});

describe("booking one client with two people at once", () => {
	const first = buildAppointmentWith(bea, START, { clientId: client.id });
	const book = buildSalon({ appointments: [first] });

	test("asks first", () => {
		expect(getPlanError(book, buildRequest(kim, "2027-01-08T10:30"))).toMatchObject({
			kind: "askClientOverlap",
			clash: { conflictingAppointment: first },
		});
	});

	test("asks about a later date of a new series", () => {
		const request = buildRequest(kim, "2027-01-01T10:00", { repeat: { everyWeeks: 1, months: 1 } });
		expect(getPlanError(book, request).kind).toBe("askClientOverlap");
	});

	test("does not ask again when one of the two moves within the other", () => {
		const agreed = saveBooking(book, buildRequest(kim, START, { clientOverlapAgreed: true }));
		const fields = { start: toInstant("2027-01-08T10:15") };
		expect(getPlanError(agreed, { originalRecord: first, fields })).toBeUndefined();
	});
});

test("undoing a hand-over returns the appointment to its person", () => {
	const originalRecord = buildAppointmentWith(bea, START, { clientId: client.id });
	const book = buildSalon({ appointments: [originalRecord] });
	const request = { originalRecord, fields: { memberId: kim.id } };
	const plan = planBooking(book, createEditContext(), request);
	const handedOver = applyPlan(book, plan);
	const { action, undo } = summarizeBooking(handedOver, request, invertChanges(book, plan));

	expect(action).toBe("handedOver");
	const undone = applyPlan(handedOver, planUndo(handedOver, handedOver, undo, NOW));
	expect(listField(undone, "memberId")).toEqual([bea.id]);
});

describe("handing over a series", () => {
	function handOverSeries(appointments) {
		const book = saveBooking(
			buildSalon({ appointments }),
			buildRequest(bea, START, { repeat: { everyWeeks: 2, months: 1 } }),
		);
		const [originalRecord] = listAppointments(book);
		const request = { originalRecord, fields: { memberId: kim.id }, scope: "thisAndLater" };
		const conflicts = getPlanError(book, request)?.placement.conflicts ?? [];
		return saveBooking(book, { ...request, decisions: getDefaultDecisions(conflicts) });
	}

	test("changes its later dates and its pattern", () => {
		const book = handOverSeries([]);
		expect(listField(book, "memberId")).toEqual([kim.id, kim.id, kim.id]);
		expect(book.seriesPatterns.all()).toMatchObject([{ memberId: kim.id }]);
	});

	test("keeps a date on which the colleague is booked with its person", () => {
		const book = handOverSeries([buildAppointmentWith(kim, "2027-01-22T10:00")]);
		const dates = listAppointments(book).filter(({ seriesId }) => seriesId);
		expect(dates.map(({ memberId }) => memberId)).toEqual([kim.id, bea.id, kim.id]);
	});
});

test.each([
	["names the owner in a team", [bea], OWNER_MEMBER_ID],
	["names nobody for a solo owner", [], undefined],
])("the question about working hours %s", (_, teamMembers, expectedId) => {
	const request = buildRequest({ id: OWNER_MEMBER_ID }, "2027-01-08T23:00");
	const { kind, member } = getPlanError(buildSalon({ teamMembers }), request);
	expect([kind, member?.id]).toEqual(["askHours", expectedId]);
});
