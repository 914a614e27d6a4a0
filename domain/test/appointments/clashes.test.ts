import fc from "fast-check";
import { clashMadeBy, findClash, flaggedClash } from "../../src/appointments/clashes";
import { findLastVisit, listOverlapping } from "../../src/appointments/lookup";
import { createPutChange } from "../../src/book/changes";
import { getDaysSpan } from "../../src/calendar/days";
import { shiftInstant } from "../../src/calendar/interval";
import { buildBook, buildLine, buildAppointment, buildService } from "../builders";

const at = (start, durationMin = 60, fields = {}) =>
	buildAppointment({ start, services: [buildLine(buildService({ durationMin }))], ...fields });
const tableOf = (...appointments) => buildBook({ appointments }).appointments;

test("overlapping clashes, touching does not, and nothing clashes with itself", () => {
	const ten = at("2027-01-07T10:00");
	expect(findClash(tableOf(ten), at("2027-01-07T10:30"))).toBe(ten);
	expect(findClash(tableOf(ten), at("2027-01-07T11:00"))).toBeUndefined();
	expect(findClash(tableOf(ten), at("2027-01-07T10:15", 60, { id: ten.id }))).toBeUndefined();
});

test.each([
	["completed", true],
	["cancelled", false],
	["no_show", false],
])("a %s appointment holds its slot: %s", (status, holds) => {
	expect(
		Boolean(findClash(tableOf(at("2027-01-07T10:00", 60, { status })), at("2027-01-07T10:00"))),
	).toBe(holds);
});

test("a visit past midnight is on both days, even across months", () => {
	const late = at("2027-01-31T23:30", 90);
	expect(findClash(tableOf(late), at("2027-02-01T00:30"))).toBe(late);
	expect(listOverlapping(tableOf(late), getDaysSpan("2027-02-01"))).toEqual([late]);
	expect(listOverlapping(tableOf(at("2027-01-31T23:00")), getDaysSpan("2027-02-01"))).toEqual([]);
});

test("a clash from another device flags the later one and blocks only edits that take new time", () => {
	const [first, second] = [at("2027-01-07T10:00"), at("2027-01-07T10:30")];
	const book = buildBook({ appointments: [first, second] });
	expect(flaggedClash(book.appointments, first)).toBeUndefined();
	expect(flaggedClash(book.appointments, second)).toBe(first);
	expect(
		clashMadeBy(book, [createPutChange("appointments", { ...second, status: "completed" })]),
	).toBeUndefined();
	expect(
		clashMadeBy(book, [
			createPutChange("appointments", at("2027-01-07T10:15", 60, { id: second.id })),
		]).conflictingAppointment,
	).toBe(first);
});

test("the last visit is the latest completed one", () => {
	const visit = at("2026-11-05T10:00", 60, { status: "completed" });
	const { clientId } = visit;
	const others = [
		at("2026-03-05T10:00", 60, { clientId, status: "completed" }),
		at("2027-01-05T10:00", 60, { clientId, status: "no_show" }),
	];
	expect(findLastVisit(tableOf(visit, ...others), clientId)).toBe(visit);
});

test("the sharded lookup finds what comparing every pair finds", () => {
	const visit = fc
		.tuple(fc.integer({ min: -3000, max: 3000 }), fc.integer({ min: 5, max: 600 }))
		.map(([offset, minutes]) => at(shiftInstant("2027-02-01T00:00:00.000Z", offset), minutes));
	fc.assert(
		fc.property(fc.array(visit), visit, (all, probe) => {
			const expected = all.filter((other) => other.start < probe.end && probe.start < other.end);
			expect(new Set(listOverlapping(tableOf(...all), probe))).toEqual(new Set(expected));
		}),
		{ seed: 2 },
	);
});
