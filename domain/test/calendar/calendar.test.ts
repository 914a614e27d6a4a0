import { hoursConflict, listWorkingIntervals } from "../../src/calendar/availability";
import { getCalendar } from "../../src/calendar/memberCalendar";
import {
	toLocalDate,
	getInstantAt,
	shiftDay,
	getMonthSpan,
	getWallMinutes,
	weekOf,
} from "../../src/calendar/days";
import { buildBook, buildAppointment, buildOwner, buildTimeOff } from "../builders";

test("10:00 stays on the 10:00 row on the day the clocks go forward", () => {
	setTimeZone("America/New_York");
	expect(getInstantAt("2027-03-14", 600)).toBe("2027-03-14T14:00:00.000Z");
	expect(getWallMinutes("2027-03-14T14:00:00.000Z")).toBe(600);
});

test("a day without a midnight is still one day", () => {
	setTimeZone("America/Santiago");
	expect(shiftDay("2027-09-04", 1)).toBe("2027-09-05");
	expect(toLocalDate(getInstantAt("2027-09-05", 0))).toBe("2027-09-05");
});

test("a month runs in the device's time zone", () => {
	setTimeZone("America/Sao_Paulo");
	expect(getMonthSpan("2027-01")).toEqual({
		start: "2027-01-01T03:00:00.000Z",
		end: "2027-02-01T03:00:00.000Z",
	});
});

test("a week starts on the phone's first day", () => {
	expect(weekOf("2027-01-03", 0)[0]).toBe("2027-01-03");
	expect(weekOf("2027-01-03", 1)[0]).toBe("2026-12-28");
});

describe("with Sundays closed, short Saturdays and lunch off", () => {
	const weekHours = ["closed", null, null, null, null, null, { start: "10:00", end: "14:00" }];
	const book = buildBook({ owner: buildOwner({ weekHours }), timeOff: [buildTimeOff()] });

	test.each([
		["2027-01-07T09:00", undefined],
		["2027-01-07T11:00", undefined],
		["2027-01-07T17:00", undefined],
		["2027-01-07T17:15", "outsideHours"],
		["2027-01-09T09:00", "outsideHours"],
		["2027-01-07T11:15", "timeOff"],
		["2027-01-10T10:00", "closed"],
	])("an hour from %s asks about %s", (start, kind) => {
		expect(hoursConflict(book, buildAppointment({ start }))?.kind).toBe(kind);
	});

	test("working time leaves out lunch and closed days", () => {
		const hours = listWorkingIntervals(getCalendar(book, null), "2027-01-09").map(
			({ start, end }) => [getWallMinutes(start) / 60, getWallMinutes(end) / 60],
		);
		expect(hours).toEqual([
			[10, 12],
			[13, 14],
		]);
		expect(listWorkingIntervals(getCalendar(book, null), "2027-01-10")).toEqual([]);
	});
});
