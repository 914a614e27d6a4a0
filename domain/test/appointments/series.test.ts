import { randomUUID } from "node:crypto";
import { sameTimeInDays } from "../../src/calendar/days";
import { buildBook, buildLine, buildTimeOff } from "../builders";
import {
	buildAppointmentAt,
	getPlanError,
	listField,
	listStarts,
	saveBooking,
	toInstant,
	toLocalTime,
	WHOLE_DAY,
} from "../helpers";
import { addDecisions, ana } from "./seriesHelpers";

const buildBookWithAna = (records = {}) => buildBook({ clients: [ana], ...records });
const buildRequest = (start, everyWeeks, months) => ({
	id: randomUUID(),
	fields: { clientId: ana.id, start: toInstant(start), services: [buildLine()] },
	repeat: { everyWeeks, months },
});
const listConflicts = (book, request) =>
	getPlanError(book, request)?.placement.conflicts.map(({ appointment, reason }) => [
		toLocalTime(appointment.start),
		reason.timeOff?.label ?? reason.kind,
	]);

test("rebooking New York's 5 March at 10:00 in two weeks gives 19 March at 10:00", () => {
	setTimeZone("America/New_York");
	expect(sameTimeInDays("2027-03-05T15:00:00.000Z", 14)).toBe("2027-03-19T14:00:00.000Z");
});

test("a series keeps its local time when the clocks change", () => {
	setTimeZone("America/New_York");
	expect(
		listField(saveBooking(buildBookWithAna(), buildRequest("2027-03-05T10:00", 2, 1)), "start"),
	).toEqual(["2027-03-05T15:00:00.000Z", "2027-03-19T14:00:00.000Z", "2027-04-02T14:00:00.000Z"]);
});

test("a time that one date lacks shifts only that date", () => {
	setTimeZone("America/New_York");
	const request = { ...buildRequest("2027-02-28T02:30", 2, 1), hoursAgreed: true };
	expect(listStarts(saveBooking(buildBookWithAna(), request))).toEqual([
		"2027-02-28T02:30",
		"2027-03-14T03:30",
		"2027-03-28T02:30",
	]);
});

describe("a weekly series for a year", () => {
	const request = buildRequest("2027-01-07T10:00", 1, 12);
	const book = saveBooking(buildBookWithAna(), request);

	test("has 53 dates, the last within the year", () => {
		expect(book.appointments.size).toBe(53);
		expect(listStarts(book).at(-1)).toBe("2028-01-06T10:00");
	});

	test("shares one series id", () => {
		expect([...new Set(listField(book, "seriesId"))]).toEqual([expect.any(String)]);
	});

	test("gives each service line its own id", () => {
		expect(new Set(listField(book, "services").map(([line]) => line.id)).size).toBe(53);
	});

	test("is created once when Save is tapped twice", () => {
		expect(saveBooking(book, request).appointments.size).toBe(53);
	});
});

test.each([
	[0, 6],
	[9, 1],
	[1.5, 6],
	[2, 0],
	[2, 13],
])("every %d weeks for %d months is invalid", (everyWeeks, months) => {
	expect(
		getPlanError(buildBookWithAna(), buildRequest("2027-01-07T10:00", everyWeeks, months))?.kind,
	).toBe("invalid");
});

test("an existing appointment can become the first of a series", () => {
	const originalRecord = buildAppointmentAt("2027-01-07T10:00", { clientId: ana.id });
	const book = saveBooking(buildBookWithAna({ appointments: [originalRecord] }), {
		originalRecord,
		repeat: { everyWeeks: 4, months: 1 },
	});
	expect(listStarts(book)).toEqual(["2027-01-07T10:00", "2027-02-04T10:00"]);
});

test("an extension keeps the id of its series", () => {
	const seriesId = randomUUID();
	const { fields, repeat } = buildRequest("2027-01-07T10:00", 4, 1);
	const book = saveBooking(buildBookWithAna(), { fields, repeat: { ...repeat, seriesId } });
	expect(listField(book, "seriesId")).toEqual([seriesId, seriesId]);
});

describe("dates that are not free", () => {
	const holiday = buildTimeOff({
		label: "Holiday",
		firstDay: "2027-01-25",
		lastDay: "2027-02-07",
		...WHOLE_DAY,
	});
	const conflictingAppointment = buildAppointmentAt("2027-01-14T10:30");
	const book = buildBookWithAna({ appointments: [conflictingAppointment], timeOff: [holiday] });
	const request = buildRequest("2027-01-07T10:00", 1, 1);
	const decideWithMoveTo = (start) =>
		addDecisions(book, request, [
			{ action: "move", start: toInstant(start) },
			{ action: "omit" },
			{ action: "omit" },
		]);

	test("are listed before anything is saved", () => {
		expect(listConflicts(book, request)).toEqual([
			["2027-01-14T10:00", "clash"],
			["2027-01-28T10:00", "Holiday"],
			["2027-02-04T10:00", "Holiday"],
		]);
	});

	test("are omitted or moved as decided", () => {
		expect(listStarts(saveBooking(book, decideWithMoveTo("2027-01-14T14:00")))).toEqual([
			"2027-01-07T10:00",
			"2027-01-14T10:30",
			"2027-01-14T14:00",
			"2027-01-21T10:00",
		]);
	});

	test("cannot be moved into a taken slot", () => {
		expect(getPlanError(book, decideWithMoveTo("2027-01-14T11:00"))).toMatchObject({
			kind: "askDates",
		});
	});

	test("leave out a late hour that the owner agreed to on the first date", () => {
		const late = { ...buildRequest("2027-01-07T19:00", 1, 1), hoursAgreed: true };
		expect(saveBooking(buildBookWithAna(), late).appointments.size).toBe(5);
	});

	test("include a daily lunch that the owner agreed to on the first date", () => {
		const atLunch = { ...buildRequest("2027-01-07T12:00", 3, 1), hoursAgreed: true };
		expect(listConflicts(buildBookWithAna({ timeOff: [buildTimeOff()] }), atLunch)).toEqual([
			["2027-01-28T12:00", "Lunch"],
		]);
	});

	test("can be booked in time off as decided", () => {
		const decided = addDecisions(book, buildRequest("2027-01-07T10:00", 3, 1), [
			{ action: "bookAnyway" },
		]);
		expect(listStarts(saveBooking(book, decided))).toContain("2027-01-28T10:00");
	});

	test("include a holiday although the owner agreed to lunch", () => {
		const atLunch = { ...buildRequest("2027-01-07T12:00", 3, 1), hoursAgreed: true };
		expect(
			listConflicts(buildBookWithAna({ timeOff: [buildTimeOff(), holiday] }), atLunch),
		).toEqual([["2027-01-28T12:00", "Holiday"]]);
	});

	test("include the rest of a holiday in which the owner agreed to the first date", () => {
		const onHoliday = { ...buildRequest("2027-01-25T10:00", 1, 1), hoursAgreed: true };
		expect(listConflicts(book, onHoliday)).toEqual([["2027-02-01T10:00", "Holiday"]]);
	});
});
