import { createDateFormats } from "../../src/localization/dateFormats";

// ICU versions differ in which space character precedes AM and PM.
const normalizeSpaces = (text) => text.replace(/\s/g, " ");
const english = createDateFormats("en-US", false);
const spanish = createDateFormats("es-ES", true);

beforeAll(() => jest.useFakeTimers({ now: new Date("2027-01-07T12:00:00Z") }));
afterAll(() => jest.useRealTimers());

test.each([
	[0, "12:00 AM", "00:00"],
	[545, "9:05 AM", "09:05"],
	[720, "12:00 PM", "12:00"],
	[810, "1:30 PM", "13:30"],
	[1440, "12:00 AM", "00:00"],
])("minute %i is %s or %s", (minute, twelveHour, twentyFourHour) => {
	expect(normalizeSpaces(english.clock(minute))).toBe(twelveHour);
	expect(spanish.clock(minute)).toBe(twentyFourHour);
});

test.each(["en-GB", "es-ES", "es-MX"])(
	"a 12-hour phone in %s shows half past noon as 12:30",
	(locale) => {
		expect(createDateFormats(locale, false).bareClock(750)).toBe("12:30");
	},
);

test.each([
	["10:00", "11:00", "10:00–11:00 AM"],
	["11:30", "12:30", "11:30 AM–12:30 PM"],
	["23:30", "01:00", "11:30 PM–1:00 AM"],
	["09:00", "00:00", "9:00 AM–12:00 AM"],
])("%s to %s is %s", (start, end, expected) => {
	expect(normalizeSpaces(english.hours({ start, end }))).toBe(expected);
});

test("a cached formatter follows a change of time zone", () => {
	const instant = "2027-02-01T01:00:00.000Z";
	expect(normalizeSpaces(english.dayAndTime(instant))).toBe("Mon, Feb 1 · 1:00 AM");
	setTimeZone("America/Sao_Paulo");
	expect(normalizeSpaces(english.dayAndTime(instant))).toBe("Sun, Jan 31 · 10:00 PM");
});

test.each(["Pacific/Pago_Pago", "Pacific/Kiritimati"])("a day keeps its date in %s", (zone) => {
	setTimeZone(zone);
	expect(createDateFormats("en-US", false).fullDay("2027-01-07")).toBe("Thursday, January 7");
});

test("the year is shown only if it is not the current one", () => {
	expect(["2027-01-07", "2026-12-31"].map(english.date)).toEqual(["Jan 7", "Dec 31, 2026"]);
});

test.each([
	["2027-01-04", "2027-01-04", "Jan 4", "4 ene"],
	["2027-01-04", "2027-01-10", "Jan 4 – 10", "4 – 10 ene"],
	["2027-01-31", "2027-02-06", "Jan 31 – Feb 6", "31 ene – 6 feb"],
	["2026-12-01", "2026-12-07", "Dec 1 – 7, 2026", "1 – 7 dic 2026"],
])("%s to %s is %s or %s", (first, last, inEnglish, inSpanish) => {
	expect([english.dateRange(first, last), spanish.dateRange(first, last)]).toEqual([
		inEnglish,
		inSpanish,
	]);
});

test("Spanish month and weekday titles are capitalised", () => {
	expect([spanish.month("2027-01"), spanish.weekday(0, "long")]).toEqual([
		"Enero de 2027",
		"Domingo",
	]);
});

test.each([
	["--02-29", "February 29"],
	["1990-03-05", "March 5, 1990"],
])("the birthday %s is %s", (birthday, expected) => {
	expect(english.birthday(birthday)).toBe(expected);
});

test.each([
	["day", ["2027-01-07"], "qui, 7 jan"],
	["date", ["2026-12-31"], "31 dez 2026"],
	["dateRange", ["2027-01-04", "2027-01-10"], "4 – 10 jan"],
	["fullDay", ["2027-01-07"], "quinta-feira, 7 de janeiro"],
	["month", ["2027-03"], "Março de 2027"],
	["weekday", [6, "short"], "Sáb"],
])("in Portuguese, %s of %j is %j", (formatName, values, expected) => {
	expect(createDateFormats("pt-BR", true)[formatName](...values)).toBe(expected);
});
