import { layOutColumn } from "../../src/agenda/columnLayout";
import { findTappedStart, listFreeRanges } from "../../src/agenda/freeRanges";
import { clockTimeAt, minutesOf } from "../../src/calendar/clock";
import { buildBook, buildTimeOff } from "../builders";
import { buildAppointmentAt } from "../helpers";

const DAY = "2027-01-07";
const book = buildBook({
	timeOff: [buildTimeOff()],
	appointments: [
		buildAppointmentAt(`${DAY}T10:00`, { durationMin: 70 }),
		buildAppointmentAt(`${DAY}T15:10`, { status: "cancelled" }),
	],
});
const freeRanges = listFreeRanges(layOutColumn(book, { day: DAY }), { from: 540, to: 1080 });

test("free ranges start at opening, after a visit, at each edge of lunch and at a freed start", () => {
	expect(freeRanges.map(({ from }) => clockTimeAt(from))).toEqual([
		"09:00",
		"11:10",
		"12:00",
		"13:00",
		"15:10",
	]);
});

test.each([
	["09:44", "09:30", "the start of its slot"],
	["11:20", "11:10", "the end of the visit above"],
	["11:09", "11:10", "the end of the visit above"],
	["15:20", "15:10", "the freed start"],
	["15:35", "15:30", "a later slot of the freed time"],
])("a tap at %s books %s, %s", (tappedTime, expected) => {
	expect(clockTimeAt(findTappedStart(freeRanges, minutesOf(tappedTime), 15))).toBe(expected);
});
