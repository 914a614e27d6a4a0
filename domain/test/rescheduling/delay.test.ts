import { randomUUID } from "node:crypto";
import { getSeriesPattern } from "../../src/appointments/seriesPattern";
import { planUndo } from "../../src/appointments/undo";
import { invertChanges } from "../../src/book/changes";
import { listCoveredAppointments } from "../../src/rescheduling/coveredAppointments";
import {
	canDelay,
	findCurrentCandidate,
	listDelayCandidates,
	planDelay,
} from "../../src/rescheduling/delay";
import { buildLine, buildService, buildTimeOff } from "../builders";
import { applyPlan, buildAppointmentAt, listAppointments, listStarts, toInstant } from "../helpers";
import { bea, buildSalon, client, NOW } from "../team/teamHelpers";

const buildAt = (time, fields = {}) =>
	buildAppointmentAt(`2027-01-07T${time}`, { clientId: client.id, ...fields });
const buildDay = (times, records = {}) =>
	buildSalon({ appointments: times.map((time) => buildAt(time)), ...records });

const planFirstDelay = (book, minutes, request = {}) =>
	planDelay(book, { originalRecord: listAppointments(book)[0], minutes, ...request }, NOW);
const applyDelay = (book, minutes) =>
	applyPlan(book, planFirstDelay(book, minutes, { warningsAgreed: true }));
const listTimes = (book) => listStarts(book).map((start) => start.slice(11));
const listWarningKinds = (book, minutes) =>
	planFirstDelay(book, minutes).error?.moves.flatMap(({ warnings }) =>
		warnings.map(({ kind }) => kind),
	) ?? [];

test.each([
	[["10:00", "11:00", "12:00"], 20, ["10:20", "11:20", "12:20"]],
	[["10:00", "11:15", "12:15"], 20, ["10:20", "11:20", "12:20"]],
	[["10:00", "11:10", "12:30"], 20, ["10:20", "11:20", "12:30"]],
	[["10:00", "11:20", "12:20"], 20, ["10:20", "11:20", "12:20"]],
	[["10:00", "11:00", "12:00"], 180, ["13:00", "14:00", "15:00"]],
	[["10:00", "10:30"], 10, ["10:10", "11:10"]],
])("%j delayed by %i minutes becomes %j", (times, minutes, expected) => {
	expect(listTimes(applyDelay(buildDay(times), minutes))).toEqual(expected);
});

test("an appointment that a gap protects is not written", () => {
	expect(planFirstDelay(buildDay(["10:00", "11:20"]), 20)).toHaveLength(1);
});

test("a delay leaves cancelled appointments and those of a colleague", () => {
	const appointments = [
		buildAt("10:00"),
		buildAt("11:00", { status: "cancelled" }),
		buildAt("11:05", { memberId: bea.id }),
	];
	expect(listTimes(applyDelay(buildSalon({ appointments }), 20))).toEqual([
		"10:20",
		"11:00",
		"11:05",
	]);
});

test.each([
	["11:15", "11:30"],
	["11:00", "11:20"],
])("with 10 minutes of clean-up, the next start at %s becomes %s", (nextTime, expected) => {
	const service = buildService({ cleanupMin: 10 });
	const appointments = [buildAt("10:00", { services: [buildLine(service)] }), buildAt(nextTime)];
	expect(listTimes(applyDelay(buildSalon({ services: [service], appointments }), 20))[1]).toBe(
		expected,
	);
});

test("a second delay adds to the first", () => {
	expect(listTimes(applyDelay(applyDelay(buildDay(["10:00", "11:25"]), 20), 10))).toEqual([
		"10:30",
		"11:30",
	]);
});

test("a repeated request is rejected", () => {
	const book = buildDay(["10:00"]);
	const request = { originalRecord: listAppointments(book)[0], minutes: 20 };
	expect(planDelay(applyDelay(book, 20), request, NOW).error).toEqual({
		kind: "appointmentChanged",
	});
});

test("a delay continues past midnight, into another month", () => {
	const appointments = ["2027-01-31T22:50", "2027-01-31T23:50", "2027-02-01T01:00"].map((start) =>
		buildAppointmentAt(start, { clientId: client.id }),
	);
	expect(listStarts(applyDelay(buildSalon({ appointments }), 20))).toEqual([
		"2027-01-31T23:10",
		"2027-02-01T00:10",
		"2027-02-01T01:10",
	]);
});

test("a delay into a completed visit is a clash", () => {
	const appointments = [buildAt("10:00"), buildAt("11:00", { status: "completed" })];
	expect(planFirstDelay(buildSalon({ appointments }), 20).error.kind).toBe("clash");
});

test("passing closing time needs confirmation", () => {
	expect(listWarningKinds(buildDay(["16:00", "17:00"]), 20)).toEqual(["outsideHours"]);
});

test("ending exactly at closing time needs no confirmation", () => {
	expect(listWarningKinds(buildDay(["16:40"]), 20)).toEqual([]);
});

test("overlapping the client's appointment with a colleague needs confirmation", () => {
	const appointments = [buildAt("10:00"), buildAt("11:00", { memberId: bea.id })];
	expect(listWarningKinds(buildSalon({ appointments }), 20)).toEqual(["clientOverlap"]);
});

describe("a delay into time off", () => {
	const book = buildDay(["10:00", "11:00"], { timeOff: [buildTimeOff()] });

	test("needs confirmation", () => {
		expect(listWarningKinds(book, 20)).toEqual(["timeOff"]);
	});

	test("is confirmed only once", () => {
		expect(listWarningKinds(applyDelay(book, 20), 10)).toEqual([]);
	});

	test("leaves no covered appointment", () => {
		expect(listCoveredAppointments(applyDelay(book, 20), "2027-01-07")).toEqual([]);
	});

	test("is reverted by one undo", () => {
		const changes = planFirstDelay(book, 20, { warningsAgreed: true });
		const delayed = applyPlan(book, changes);
		const restored = applyPlan(
			delayed,
			planUndo(delayed, delayed, invertChanges(book, changes), NOW),
		);
		expect(listAppointments(restored)).toEqual(listAppointments(book));
	});
});

describe("delaying a date of a series", () => {
	const series = { clientId: client.id, seriesId: randomUUID(), seriesEveryWeeks: 1 };
	const dates = ["2027-01-07T10:00", "2027-01-14T10:00"].map((start) =>
		buildAppointmentAt(start, series),
	);
	const delayed = applyDelay(buildSalon({ appointments: dates }), 20);

	test("leaves its later dates", () => {
		expect(listTimes(delayed)).toEqual(["10:20", "10:00"]);
	});

	test("leaves a pattern that was derived from the dates", () => {
		expect(getSeriesPattern(delayed, dates[1]).start).toBe(dates[0].start);
	});
});

test.each([
	["08:00", "10:00"],
	["10:59", "10:00"],
	["11:00", "14:00"],
	["17:00", "14:00"],
])("at %s a delay starts with the appointment of %s", (time, expected) => {
	const now = toInstant(`2027-01-07T${time}`);
	const candidates = listDelayCandidates(buildDay(["10:00", "14:00"]), now);
	expect(findCurrentCandidate(candidates, now).start).toBe(toInstant(`2027-01-07T${expected}`));
});

test.each([
	["2027-01-07T23:30", "2027-01-08T00:10", true],
	["2027-01-08T00:15", "2027-01-07T23:50", true],
	["2027-01-08T10:00", "2027-01-07T23:50", false],
	["2027-01-06T10:00", "2027-01-07T09:00", false],
])("canDelay for a start of %s at %s is %s", (start, now, expected) => {
	expect(canDelay(buildAppointmentAt(start), toInstant(now))).toBe(expected);
});
