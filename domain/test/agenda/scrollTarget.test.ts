import { layOutColumn } from "../../src/agenda/columnLayout";
import { findOpeningMinute, findRescheduledCard } from "../../src/agenda/scrollTarget";
import { clockTimeAt } from "../../src/calendar/clock";
import { buildBook } from "../builders";
import { buildAppointmentAt, toInstant } from "../helpers";

const DAY = "2027-01-07";
const ANOTHER_DAY = "2027-01-01T19:00";
const buildAt = (time, fields?) => buildAppointmentAt(`${DAY}T${time}`, fields);
const layOut = (appointments) => [layOutColumn(buildBook({ appointments }), { day: DAY })];

test.each([
	["unscrolled if it is empty", [], ANOTHER_DAY, "06:00"],
	["unscrolled if its first appointment is in view", ["10:00", "20:00"], ANOTHER_DAY, "06:00"],
	["at a first appointment that is out of view", ["17:00", "20:00"], ANOTHER_DAY, "16:30"],
	[
		"today at its first appointment if the next one fits too",
		["11:00", "15:00"],
		`${DAY}T14:00`,
		"10:30",
	],
	[
		"today at the visit in progress if the first does not fit too",
		["07:00", "19:00"],
		`${DAY}T19:20`,
		"18:30",
	],
	["today at the current time if it is empty", [], `${DAY}T19:00`, "18:30"],
])("a day with 06:00 to 12:00 in view opens %s", (_, times, now, expected) => {
	const layouts = layOut(times.map((time) => buildAt(time)));
	const minute = findOpeningMinute(layouts, { from: 360, to: 720 }, toInstant(now));
	expect(clockTimeAt(minute)).toBe(expected);
});

describe("the rescheduled card", () => {
	const [early, late] = [buildAt("09:00"), buildAt("17:00")];

	test("is the new one", () => {
		expect(findRescheduledCard(layOut([early]), layOut([early, late])).appointment).toBe(late);
	});

	test("is the moved one", () => {
		const moved = buildAt("19:00", { id: late.id });
		expect(findRescheduledCard(layOut([early, late]), layOut([early, moved])).appointment).toBe(
			moved,
		);
	});

	test("is undefined after an edit that keeps the start", () => {
		expect(
			findRescheduledCard(layOut([late]), layOut([{ ...late, notes: "Red" }])),
		).toBeUndefined();
	});
});
