import { zipParts } from "../xlsx/workbooks";
import { buildCalendar, buildComponent, buildEvent, WINDOWS_ZONE } from "./calendars";
import { listErrorCodes, readEvents } from "./helpers";

const buildFile = (start, ...lines) =>
	buildCalendar(WINDOWS_ZONE, buildEvent("a", "Ana - gel", start, ...lines));
const readStarts = (file, options?) =>
	readEvents(file, options).events.map(({ start }) => start.slice(0, 16));
const readDays = (file) => readStarts(file).map((start) => start.slice(5, 10));

describe("time zones", () => {
	test.each([
		[":20270111T100000Z", "2027-01-11T10:00"],
		[":20270111T100000", "2027-01-11T15:00"],
		[";TZID=US/Central:20270701T090000", "2027-07-01T14:00"],
		[";TZID=Romance Standard Time:20270111T100000", "2027-01-11T09:00"],
		[";TZID=Romance Standard Time:20270711T100000", "2027-07-11T08:00"],
	])("in New York, DTSTART%s is %s UTC", (start, expected) => {
		setTimeZone("America/New_York");
		expect(readStarts(buildFile(start))).toEqual([expected]);
	});

	test.each(["(GMT+10:00) Melbourne, Sydney", "BST", "Mars/Olympus"])(
		"the undefined zone %s is questioned",
		(zoneId) => {
			expect(readEvents(buildFile(`;TZID="${zoneId}":20270111T133000`))).toMatchObject({
				events: [],
				unknownZoneIds: [zoneId],
			});
		},
	);

	test("an answer resolves an undefined zone", () => {
		const zoneAnswers = new Map([["AUS", "Australia/Sydney"]]);
		expect(readStarts(buildFile(";TZID=AUS:20270111T133000"), { zoneAnswers })).toEqual([
			"2027-01-11T02:30",
		]);
	});

	test("a repeat keeps its wall-clock time across a clock change", () => {
		const file = buildFile(
			";TZID=Europe/Madrid:20270322T100000",
			"RRULE:FREQ=WEEKLY;UNTIL=20270329T080000Z",
		);
		expect(readStarts(file)).toEqual(["2027-03-22T09:00", "2027-03-29T08:00"]);
	});
});

describe("repeats", () => {
	test.each([
		["FREQ=DAILY;COUNT=3", ["01-11", "01-12", "01-13"]],
		["FREQ=DAILY;BYDAY=MO,FR;COUNT=3", ["01-11", "01-15", "01-18"]],
		["FREQ=WEEKLY;INTERVAL=2;UNTIL=20270208", ["01-11", "01-25", "02-08"]],
		["FREQ=MONTHLY;COUNT=3", ["01-11", "02-11", "03-11"]],
		["FREQ=MONTHLY;BYDAY=2MO;COUNT=3", ["01-11", "02-08", "03-08"]],
		["FREQ=MONTHLY;BYDAY=MO;BYSETPOS=2;COUNT=3", ["01-11", "02-08", "03-08"]],
		["FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30", ["01-11"]],
		["FREQ=DAILY;INTERVAL=7;BYDAY=TU", ["01-11"]],
	])("%s gives %j", (rule, expected) => {
		expect(readDays(buildFile(":20270111T100000", `RRULE:${rule}`))).toEqual(expected);
	});

	test("an endless rule stops a year from today", () => {
		expect(readStarts(buildFile(":20260105T100000", "RRULE:FREQ=WEEKLY")).at(-1)).toBe(
			"2028-01-03T10:00",
		);
	});

	test("EXDATE removes dates and RDATE adds them", () => {
		const lines = [
			"RRULE:FREQ=DAILY;COUNT=4",
			"EXDATE:20270112T100000Z",
			"EXDATE;VALUE=DATE:20270113",
			"RDATE:20270120T100000Z",
		];
		expect(readDays(buildFile(":20270111T100000Z", ...lines))).toEqual(["01-11", "01-14", "01-20"]);
	});

	test("a changed date that precedes its series replaces the original", () => {
		const file = buildCalendar(
			buildEvent("a", "Ana", ":20270119T150000Z", "RECURRENCE-ID:20270118T100000Z"),
			buildEvent("a", "Ana", ":20270111T100000Z", "RRULE:FREQ=WEEKLY;COUNT=3"),
		);
		expect(readDays(file)).toEqual(["01-11", "01-19", "01-25"]);
	});

	test.each([
		"FREQ=SECONDLY",
		"FREQ=DAILY;INTERVAL=999999999",
		"FREQ=MONTHLY;INTERVAL=24;BYDAY=5MO",
		"COUNT=2",
	])("%s is reported as unsupported", (rule) => {
		expect(listErrorCodes(buildFile(":20270201T100000", `RRULE:${rule}`))).toEqual([
			"ruleUnsupported",
		]);
	});
});

test("an all-day event lasts its local days", () => {
	setTimeZone("America/New_York");
	expect(
		readEvents(buildFile(";VALUE=DATE:20270313", "DTEND;VALUE=DATE:20270315")).events,
	).toMatchObject([{ isAllDay: true, start: "2027-03-13T05:00:00.000Z", durationMin: 47 * 60 }]);
});

test("notes are unfolded and unescaped, and exclude an alarm's text", () => {
	const alarm = buildComponent("VALARM", "DESCRIPTION:Reminder");
	const file = buildFile(":20270111T100000", alarm, "DESCRIPTION:Red\\, sh\r\n ort\\nAlmond");
	expect(readEvents(file).events[0].notes).toEqual(["Red, short\nAlmond"]);
});

test("an event with an impossible date is reported, and the others are read", () => {
	const file = buildCalendar(
		buildEvent("a", "Ana", ":20270230T100000"),
		buildEvent("b", "Cora", ":20270111T100000"),
	);
	expect(readEvents(file)).toMatchObject({
		events: [{ title: "Cora" }],
		rejectedEvents: [{ label: "Ana" }],
	});
});

test.each([
	["corruptCalendar", buildFile(":20270111T100000").slice(0, -30)],
	["noEvents", buildCalendar()],
	["zippedCalendar", zipParts({ "salon.ics": buildCalendar() })],
	["unsupportedAppointmentFormat", "%PDF-1.7"],
	["tooLarge", Buffer.alloc(10 * 1024 * 1024 + 1)],
	["tooManyRows", `Date,Client\n${"1,A\n".repeat(20_001)}`],
	[
		"tooManyRepeats",
		buildCalendar(
			...[1, 2, 3, 4, 5].map((uid) =>
				buildEvent(uid, "Ana", ":19710101T100000Z", "RRULE:FREQ=DAILY;BYMONTHDAY=31"),
			),
		),
	],
])("a file is rejected with %s", (code, file) => {
	expect(() => readEvents(file)).toThrow(`code=${code}`);
});
