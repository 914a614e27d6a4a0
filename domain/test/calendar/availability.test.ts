import {
	hoursConflict,
	listTimeOffSpans,
	listWorkingIntervals,
} from "../../src/calendar/availability";
import { getCalendar } from "../../src/calendar/memberCalendar";
import { buildBook, buildOwner, buildTimeOff } from "../builders";
import { buildAppointmentAt, CLOSED_WEEKENDS, toLocalTime, WHOLE_DAY } from "../helpers";

const owner = buildOwner();
const lunch = buildTimeOff();
const holiday = buildTimeOff({
	label: "Holiday",
	firstDay: "2027-01-11",
	lastDay: "2027-01-24",
	...WHOLE_DAY,
});
const formatSpan = ({ start, end }) =>
	`${toLocalTime(start).slice(11)}-${toLocalTime(end).slice(11)}`;
const findConflict = (records, start) =>
	hoursConflict(buildBook(records), buildAppointmentAt(start));

test.each([
	["2027-01-10", 0],
	["2027-01-11", 1],
	["2027-01-24", 1],
	["2027-01-25", 0],
])("a holiday from the 11th to the 24th gives %s %i spans", (day, expected) => {
	expect(listTimeOffSpans(owner, [holiday], day)).toHaveLength(expected);
});

test("time off on chosen weekdays leaves the other days free", () => {
	const mondays = buildTimeOff({ weekdays: [1] });
	expect(listTimeOffSpans(owner, [mondays], "2027-01-11")).toHaveLength(1);
	expect(listTimeOffSpans(owner, [mondays], "2027-01-12")).toHaveLength(0);
});

test("lunch stays at noon when the clocks change", () => {
	setTimeZone("America/New_York");
	expect(listTimeOffSpans(owner, [lunch], "2027-03-14")).toMatchObject([
		{ start: "2027-03-14T16:00:00.000Z", end: "2027-03-14T17:00:00.000Z" },
	]);
});

test("time off within the hour that the clocks skip takes no time", () => {
	setTimeZone("America/New_York");
	expect(
		listTimeOffSpans(owner, [buildTimeOff({ startTime: "02:30", endTime: "03:00" })], "2027-03-14"),
	).toEqual([]);
});

test("overlapping time off is subtracted from working time once", () => {
	const book = buildBook({
		timeOff: [lunch, buildTimeOff({ startTime: "12:30", endTime: "15:00" })],
	});
	expect(listWorkingIntervals(getCalendar(book, null), "2027-01-07").map(formatSpan)).toEqual([
		"09:00-12:00",
		"15:00-18:00",
	]);
});

test("working hours may end at midnight", () => {
	expect(findConflict({ owner: buildOwner({ workEnd: "00:00" }) }, "2027-01-07T23:00")).toBeNull();
});

test("a visit that runs past midnight into a holiday conflicts with it", () => {
	expect(findConflict({ timeOff: [holiday] }, "2027-01-10T23:30").timeOff).toBe(holiday);
});

test("noon on a holiday is reported as the holiday, not as lunch", () => {
	expect(findConflict({ timeOff: [lunch, holiday] }, "2027-01-12T12:00").timeOff).toBe(holiday);
});

test("noon on a closed day is reported as closed, not as lunch", () => {
	const owner = buildOwner({ weekHours: CLOSED_WEEKENDS });
	expect(findConflict({ owner, timeOff: [lunch] }, "2027-01-10T12:00")).toEqual({ kind: "closed" });
});
