import { listRepeatedWeekdays } from "../../src/calendar/weeklyTimeOff";

const WEDNESDAY = "2027-01-13";

test.each([
	["the same day", WEDNESDAY, [3]],
	["Sunday", "2027-01-17", [0, 3, 4, 5, 6]],
	["the next Tuesday", "2027-01-19", [3]],
	["an earlier day", "2027-01-01", [3]],
])("time off from a Wednesday to %s (%s) repeats on weekdays %j", (_, lastDay, expected) => {
	expect(listRepeatedWeekdays(WEDNESDAY, lastDay)).toEqual(expected);
});
