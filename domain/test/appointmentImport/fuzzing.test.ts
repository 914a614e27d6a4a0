import fc from "fast-check";
import { listAllClashes } from "../../src/appointments/clashes";
import { ImportFileError } from "../../src/csv/fileError";
import { collections } from "../../src/records/collections";
import { validateRecord } from "../../src/records/validate";
import { applyEdits, buildEditsArbitrary } from "../import/mutations";
import { buildCalendar, buildEvent, WINDOWS_ZONE } from "./calendars";
import { buildSalon, importFile, readEvents } from "./helpers";

const FUZZ_OPTIONS = { seed: 20_270_109, numRuns: 200 };

const files = {
	calendar: buildCalendar(
		WINDOWS_ZONE.replaceAll("1601", "2020"),
		buildEvent(
			"a",
			"Ana R - gel",
			";TZID=Romance Standard Time:20270111T100000",
			"RRULE:FREQ=WEEKLY;COUNT=3;BYDAY=MO",
			"EXDATE:20270125T090000Z",
		),
		buildEvent(
			"a",
			"Zoe (lashes)",
			";TZID=Europe/Madrid:20270119T100000",
			"RECURRENCE-ID:20270118T090000Z",
			"DTEND:20270119T103000Z",
		),
		buildEvent("b", "Holiday", ";VALUE=DATE:20270201", "RDATE;VALUE=DATE:20270301"),
	),
	sheet: [
		"Date,Start,End,Client,Phone,Services,Staff,Status,Price,Discount,Deposit,Repeats every (weeks)",
		'14 Jan 2027,10:00am,11:30,Ana Ruiz,2025550101,"Gel nails, Brows",Bea,New,60,10%,5,2',
		"15/01/2027,2027-01-15T09:00:00-03:00,,Zoe,,Lashes,Kim,Completed,55.50,5,yes,",
	].join("\n"),
};

const tokenArbitrary = fc.constantFrom(
	...`,;:="\\\t\r\n\0 /+-.09TZé😀`,
	...[
		"99999999",
		"1e999",
		"__proto__",
		";VALUE=PERIOD",
		";VALUE=constructor",
		";TZID=",
		"\nEND:VEVENT\n",
		"\nRRULE:FREQ=YEARLY\n",
	],
);

function importUnlessRejected(file) {
	const options = {
		otherNames: "new",
		answersByName: { Holiday: "timeOff" },
		includesPast: true,
		pastStatus: "completed",
	};
	try {
		return importFile(file, buildSalon(), options);
	} catch (error) {
		if (error instanceof ImportFileError) return buildSalon();
		throw error;
	}
}

test.each(Object.entries(files))(
	"a mutated %s gives valid records without overlaps, or an ImportFileError",
	(_, file) => {
		let importedCount = 0;
		const property = fc.property(buildEditsArbitrary(tokenArbitrary), (edits) => {
			const book = importUnlessRejected(applyEdits(file, edits).join(""));
			importedCount += book.appointments.size;
			for (const kind of collections) {
				expect(book[kind].all().map((record) => validateRecord(kind, record).value)).toEqual(
					book[kind].all(),
				);
			}
			expect(listAllClashes(book.appointments)).toEqual([]);
		});
		fc.assert(property, FUZZ_OPTIONS);
		expect(importedCount).toBeGreaterThan(0);
	},
);

test("any repeat rule ends with dates or a reported event", () => {
	const partsArbitrary = fc.subarray(
		[
			"INTERVAL=7",
			"INTERVAL=24",
			"COUNT=5",
			"UNTIL=20260101",
			"BYDAY=TU",
			"BYDAY=5MO,-5FR",
			"BYDAY=53SU",
			"BYDAY=-1WE",
			"BYMONTH=2",
			"BYMONTHDAY=30,-31",
			"BYMONTHDAY=0",
			"BYSETPOS=-9",
			"BYYEARDAY=366",
			"BYWEEKNO=53",
			"BYHOUR=3,4",
		],
		{ maxLength: 4 },
	);
	const property = fc.property(
		fc.constantFrom("DAILY", "WEEKLY", "MONTHLY", "YEARLY"),
		partsArbitrary,
		(frequency, parts) => {
			const rule = [`RRULE:FREQ=${frequency}`, ...parts].join(";");
			const { events, rejectedEvents } = readEvents(
				buildCalendar(buildEvent("a", "Ana", ":20270201T100000Z", rule)),
			);
			expect(events.length + rejectedEvents.length).toBeGreaterThan(0);
		},
	);
	fc.assert(property, FUZZ_OPTIONS);
});
