import { memoizeByReference } from "../../src/book/memoize";
import {
	daysFrom,
	getInstantAt,
	shiftDayByMonths,
	toLocalDate,
	getWallMinutes,
} from "../../src/calendar/days";
import { refreshTimeZone } from "../../src/calendar/timeZone";

afterEach(() => jest.restoreAllMocks());

// Each year has a change of standard offset, or an unusual daylight saving rule.
describe.each([
	["America/Chihuahua", 2022],
	["America/Asuncion", 2024],
	["Asia/Almaty", 2024],
	["America/Santiago", 2027],
	["Europe/Dublin", 2027],
	["Africa/Casablanca", 2025],
	["Australia/Lord_Howe", 2027],
	["Pacific/Chatham", 2027],
])("in %s, every half hour of %i", (zone, year) => {
	beforeEach(() => setTimeZone(zone));

	const listSamples = () =>
		daysFrom(`${year}-01-01`, 365).flatMap((day, dayIndex) =>
			Array.from({ length: 48 }, (_, index) => {
				const minutes = index * 30;
				return { day, minutes, date: new Date(year, 0, 1 + dayIndex, 0, minutes) };
			}),
		);

	test("converts to the same instant as in Node's Date", () => {
		const mismatches = listSamples().filter(
			({ day, minutes, date }) => getInstantAt(day, minutes) !== date.toISOString(),
		);
		expect(mismatches).toEqual([]);
	});

	test("has the same wall clock reading as in Node's Date", () => {
		const mismatches = listSamples().filter(
			({ date }) =>
				getWallMinutes(date) !== date.getHours() * 60 + date.getMinutes() ||
				Number(toLocalDate(date).slice(8)) !== date.getDate(),
		);
		expect(mismatches).toEqual([]);
	});
});

test("midnight formatted as 24:00 gives the same offset", () => {
	const { DateTimeFormat } = Intl;
	jest
		.spyOn(Intl, "DateTimeFormat")
		.mockImplementation(
			(locale, options) => new DateTimeFormat(locale, { ...options, hourCycle: "h24" }),
		);
	setTimeZone("Europe/London");

	expect(getInstantAt("2027-01-07", 600)).toBe("2027-01-07T10:00:00.000Z");
});

test("refreshing an unchanged zone reports no change", () => {
	expect(refreshTimeZone()).toBe(false);
});

test.each(["Pacific/Kiritimati", "Pacific/Pago_Pago"])(
	"month arithmetic is the same in %s",
	(zone) => {
		setTimeZone(zone);
		expect(shiftDayByMonths("2027-12-31", 2)).toBe("2028-02-29");
		expect(shiftDayByMonths("2027-01-01", -1)).toBe("2026-12-01");
	},
);

test("a memoized local date is recomputed in a new zone", () => {
	const getLocalDate = memoizeByReference(({ start }) => toLocalDate(start));
	const appointment = { start: "2027-01-07T17:00:00.000Z" };
	expect(getLocalDate(appointment)).toBe("2027-01-07");
	setTimeZone("Asia/Tokyo");

	expect(getLocalDate(appointment)).toBe("2027-01-08");
});
