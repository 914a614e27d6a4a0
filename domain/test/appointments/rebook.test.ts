import { getRebookStart } from "../../src/appointments/rebook";

const toInstant = (localTime) => new Date(localTime).toISOString();

beforeAll(() => setTimeZone("America/New_York"));

test.each([
	["a visit today, across a daylight-saving change", "2027-03-05", "2027-03-19"],
	["a visit three days ago", "2027-03-08", "2027-03-19"],
	["a future visit", "2027-02-01", "2027-03-19"],
	["a visit exactly two weeks ago", "2027-03-19", "2027-04-02"],
	["a visit more than two weeks ago", "2027-05-12", "2027-05-28"],
])("rebooks %s", (_description, today, expectedDay) => {
	expect(getRebookStart(toInstant("2027-03-05T10:00"), 2, today)).toBe(
		toInstant(`${expectedDay}T10:00`),
	);
});

test.each([
	["2026-12-18", "2027-01-29"],
	["2026-12-19", "2027-01-30"],
])("on 9 January, rebooks a visit of %s about three weeks from today", (day, expectedDay) => {
	expect(getRebookStart(toInstant(`${day}T10:00`), 3, "2027-01-09")).toBe(
		toInstant(`${expectedDay}T10:00`),
	);
});
