import { listAllClashes } from "@halfmoon/domain/appointments/clashes";
import { hoursConflict } from "@halfmoon/domain/calendar/availability";
import { toLocalDate, countDaysBetween, getInstantAt } from "@halfmoon/domain/calendar/days";
import { validateRecord } from "@halfmoon/domain/records/validate";
import { buildBook, buildOwner } from "../../domain/test/builders";
import { generateBook } from "../sampleBook/generateBook";

const usual = { seed: 1, clients: 300, appointments: 2000, today: "2027-01-07" };

describe.each([
	["a usual book", "America/New_York", usual],
	["a book made on a Sunday", "Australia/Sydney", { ...usual, seed: 2, today: "2027-03-14" }],
	["a tiny book", "UTC", { seed: 3, clients: 3, appointments: 40, today: "2028-02-29" }],
])("%s", (_, zone, options) => {
	let settings, records;
	beforeEach(() => {
		setTimeZone(zone);
		({ settings, records } = generateBook(options));
	});

	test("has the size asked for", () => {
		expect(records.clients).toHaveLength(options.clients);
		expect(records.appointments).toHaveLength(options.appointments);
	});

	test("holds only valid records, none edited in the future", () => {
		for (const [collection, list] of Object.entries(records)) {
			for (const record of list) {
				expect(validateRecord(collection, record)).toEqual({ ok: true, value: record });
				expect(record.updatedAt <= getInstantAt(options.today, 0)).toBe(true);
			}
		}
	});

	test("has no double booking, and nothing outside working hours", () => {
		const visits = records.appointments;
		const book = buildBook({ owner: buildOwner(settings), timeOff: records.timeOff });
		expect(visits.filter((visit, index) => visit.start < visits[index - 1]?.end)).toEqual([]);
		expect(visits.filter((visit) => hoursConflict(book, visit))).toEqual([]);
	});

	test("fills today, and leaves two past visits to write up", () => {
		const days = records.appointments
			.filter((visit) => visit.status === "scheduled")
			.map((visit) => toLocalDate(visit.start));
		expect(days.filter((day) => day === options.today)).toHaveLength(6);
		expect(days.filter((day) => day < options.today)).toHaveLength(2);
	});
});

describe("a salon of five", () => {
	const options = { ...usual, people: 5, clients: 1500, appointments: 10_000 };
	let book, records;
	beforeAll(() => {
		const sample = generateBook(options);
		records = sample.records;
		book = buildBook({ owner: buildOwner(sample.settings), ...records });
	});

	test("spreads the appointments asked for over five calendars", () => {
		expect(records.appointments).toHaveLength(options.appointments);
		expect(new Set(records.appointments.map(({ memberId }) => memberId)).size).toBe(5);
	});

	test("double-books nobody, and books nobody outside her hours", () => {
		expect(listAllClashes(book.appointments)).toEqual([]);
		expect(records.appointments.filter((visit) => hoursConflict(book, visit))).toEqual([]);
	});

	test("makes about one year of 10,000 appointments", () => {
		const years = countDaysBetween(toLocalDate(records.appointments[0].start), usual.today) / 365;
		expect(years).toBeCloseTo(1, 0);
	});
});

test("the seed decides the book", () => {
	expect(generateBook(usual)).toEqual(generateBook(usual));
	expect(generateBook({ ...usual, seed: 2 })).not.toEqual(generateBook(usual));
});

test("20,000 appointments make about ten years", () => {
	const { records } = generateBook({ ...usual, clients: 3000, appointments: 20_000 });
	const years = countDaysBetween(toLocalDate(records.appointments[0].start), usual.today) / 365;
	expect(years).toBeCloseTo(10, 0);
});
