import { findFirstFreeStart, findFreeTimesNear } from "../../src/appointments/freeTimes";
import { buildBook, buildLine, buildOwner, buildService, buildTimeOff } from "../builders";
import {
	buildAppointmentAt,
	CLOSED_WEEKENDS,
	getPlanError,
	toInstant,
	toLocalTime,
	WHOLE_DAY,
} from "../helpers";

const THURSDAY = "2027-01-07";
const acrylic = buildService({ cleanupMin: 15 });

function suggestStarts(records, { time = "10:00", now = `${THURSDAY}T08:00`, ...request } = {}) {
	const book = buildBook({ services: [acrylic], ...records });
	const start = toInstant(`${THURSDAY}T${time}`);
	return findFreeTimesNear(
		book,
		{ start, minutes: 60, services: [], ...request },
		toInstant(now),
	).map(toLocalTime);
}

const suggestSameDay = (records, options?) =>
	suggestStarts(records, options)
		.filter((start) => start.startsWith(THURSDAY))
		.map((start) => start.slice(11));
const buildBlock = (time, durationMin, fields = {}) =>
	buildAppointmentAt(`${THURSDAY}T${time}`, { durationMin, ...fields });

describe("suggested times", () => {
	test("include the requested time if it is free", () => {
		expect(suggestSameDay({})).toContain("10:00");
	});

	test("are the nearest on both sides of a clash", () => {
		expect(suggestSameDay({ appointments: [buildBlock("10:00", 60)] })).toEqual([
			"09:00",
			"11:00",
			"12:00",
		]);
	});

	test("include an exact gap that lies between slots", () => {
		expect(
			suggestSameDay({ appointments: [buildBlock("09:00", 70), buildBlock("11:10", 410)] }),
		).toEqual(["10:10"]);
	});

	test("move to the next day when no gap is long enough", () => {
		const starts = suggestStarts({
			appointments: [buildBlock("09:00", 60), buildBlock("10:55", 425)],
		});
		expect(starts[0]).toMatch(/^2027-01-08/);
		expect(starts).toContain("2027-01-08T10:00");
	});

	test("include an earlier day that has not passed", () => {
		expect(
			suggestStarts({ appointments: [buildBlock("09:00", 540)] }, { now: "2027-01-01T08:00" }),
		).toContain("2027-01-06T10:00");
	});

	test.each(["cancelled", "no_show"])("ignore a %s appointment", (status) => {
		expect(suggestSameDay({ appointments: [buildBlock("10:00", 60, { status })] })).toContain(
			"10:00",
		);
	});

	test.each([
		["far from the requested time", "16:00"],
		["close to the requested time", "10:15"],
		["between two slots", "14:10"],
	])("include a freed start that is %s", (_, time) => {
		const appointments = [buildBlock(time, 60, { status: "cancelled" })];
		expect(suggestSameDay({ appointments })).toEqual(expect.arrayContaining(["10:00", time]));
	});

	test("omit a freed start that has been booked again", () => {
		const appointments = [buildBlock("16:00", 60, { status: "no_show" }), buildBlock("16:30", 60)];
		expect(suggestSameDay({ appointments })).not.toContain("16:00");
	});

	test("ignore the appointment that is being moved", () => {
		const moved = buildBlock("10:00", 60);
		expect(suggestSameDay({ appointments: [moved] }, { id: moved.id, time: "10:15" })).toContain(
			"10:15",
		);
	});

	test("avoid lunch", () => {
		expect(suggestSameDay({ timeOff: [buildTimeOff()] }, { time: "12:15" })).toEqual([
			"11:00",
			"13:00",
			"14:00",
		]);
	});

	test("avoid a holiday and closed days", () => {
		const owner = buildOwner({ weekHours: CLOSED_WEEKENDS });
		const timeOff = [buildTimeOff({ firstDay: THURSDAY, lastDay: "2027-01-22", ...WHOLE_DAY })];
		expect(suggestStarts({ owner, timeOff })[0]).toMatch(/^2027-01-25/);
	});

	test("are not earlier than now", () => {
		expect(suggestStarts({}, { now: `${THURSDAY}T14:05` })[0]).toBe(`${THURSDAY}T14:15`);
	});

	test("for a past day are on that day or still to come", () => {
		const now = "2027-06-15T14:05";
		const starts = suggestStarts({}, { now });
		expect(starts.filter((start) => start < now)).toEqual(
			["09:00", "10:00", "11:00"].map((time) => `${THURSDAY}T${time}`),
		);
		expect(starts).toContain("2027-06-15T14:15");
	});

	test("are empty for a visit longer than the working day", () => {
		expect(suggestStarts({}, { minutes: 541 })).toEqual([]);
	});
});

describe("clean-up time", () => {
	const services = [buildLine(acrylic)];
	const acrylicAtNine = buildAppointmentAt(`${THURSDAY}T09:00`, { services });

	test("is left free after a booked service", () => {
		expect(suggestSameDay({ appointments: [acrylicAtNine] })[0]).toBe("10:15");
	});

	test("must end before the next appointment", () => {
		expect(suggestSameDay({ appointments: [buildBlock("11:00", 420)] }, { services })).toEqual([
			"09:45",
		]);
	});

	test("does not cost the day's last slot", () => {
		expect(suggestSameDay({ appointments: [buildBlock("09:00", 480)] }, { services })).toEqual([
			"17:00",
		]);
	});

	test("does not block a save", () => {
		const originalRecord = buildBlock("14:00", 60);
		const book = buildBook({ services: [acrylic], appointments: [acrylicAtNine, originalRecord] });
		expect(
			getPlanError(book, { originalRecord, fields: { start: acrylicAtNine.end } }),
		).toBeUndefined();
	});
});

describe("the default start of a new appointment", () => {
	const getDefaultStart = (appointments, now) =>
		toLocalTime(findFirstFreeStart(buildBook({ appointments }), THURSDAY, toInstant(now)));

	test.each([
		["the opening time of a free day", [], "2027-01-01T15:00", "09:00"],
		["the end of the first booking", [buildBlock("09:00", 50)], "2027-01-01T15:00", "09:50"],
		["the opening time of a full day", [buildBlock("09:00", 540)], "2027-01-01T15:00", "09:00"],
		["the next slot today", [], `${THURSDAY}T14:05`, "14:15"],
		["the next slot after closing", [], `${THURSDAY}T19:05`, "19:15"],
		["still today just before midnight", [], `${THURSDAY}T23:55`, "23:45"],
	])("is %s", (_, appointments, now, expected) => {
		expect(getDefaultStart(appointments, now)).toBe(`${THURSDAY}T${expected}`);
	});

	test("skips a gap that is too short for the chosen services", () => {
		const book = buildBook({ appointments: [buildBlock("09:30", 60)] });
		const visit = { minutes: 60, services: [] };
		const start = findFirstFreeStart(book, THURSDAY, toInstant("2027-01-01T15:00"), visit);
		expect(toLocalTime(start)).toBe(`${THURSDAY}T10:30`);
	});
});
