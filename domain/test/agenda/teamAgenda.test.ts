import { listDayColumnMembers, listSelectableMembers } from "../../src/agenda/agendaMembers";
import { createColumnLayoutCache, layOutColumn } from "../../src/agenda/columnLayout";
import { summarizeDay } from "../../src/agenda/daySummary";
import { getDaysSpan } from "../../src/calendar/days";
import { OWNER_MEMBER_ID } from "../../src/records/teamMember";
import { buildBook, buildOwner, buildPastHours, buildTeamMember, buildTimeOff } from "../builders";
import { buildAppointmentAt, CLOSED_WEEKENDS, putRecord, WHOLE_DAY } from "../helpers";

const DAY = "2027-01-07";
const createdAt = "2026-01-01T00:00:00.000Z";
const bea = buildTeamMember({ name: "Bea", createdAt });
const archived = buildTeamMember({ name: "Kim", archived: true, createdAt });
const beaColumn = { day: DAY, memberId: bea.id };

const buildSalon = (records) => buildBook({ teamMembers: [bea, archived], ...records });
const buildBooking = (memberId, fields?) =>
	buildAppointmentAt(`${DAY}T09:00`, { memberId, ...fields });
const buildDayOff = (memberId, label?) =>
	buildTimeOff({ ...WHOLE_DAY, firstDay: DAY, memberId, label });
const listIds = (members) => members.map(({ id }) => id);

describe("Day's columns", () => {
	test("omit someone who has the day off", () => {
		const book = buildSalon({ timeOff: [buildDayOff(bea.id)] });
		expect(listIds(listDayColumnMembers(book, DAY))).toEqual([OWNER_MEMBER_ID]);
	});

	test("are the active members on a closed day", () => {
		const book = buildSalon({ owner: buildOwner({ weekHours: CLOSED_WEEKENDS }) });
		expect(listIds(listDayColumnMembers(book, "2027-01-09"))).toEqual([OWNER_MEMBER_ID, bea.id]);
	});
});

test("an archived member can be selected only in a period that has her appointments", () => {
	const book = buildSalon({ appointments: [buildBooking(archived.id)] });
	expect(listSelectableMembers(book, getDaysSpan(DAY), null)).toContain(archived);
	expect(listSelectableMembers(book, getDaysSpan("2027-01-08"), null)).not.toContain(archived);
});

describe("a person's column", () => {
	test("holds only her appointments", () => {
		const own = buildBooking(bea.id);
		const { cards } = layOutColumn(
			buildSalon({ appointments: [buildBooking(null), own] }),
			beaColumn,
		);
		expect(cards).toMatchObject([{ appointment: own, isClash: false }]);
	});

	test("omits another person's time off", () => {
		const book = buildSalon({ timeOff: [buildDayOff(OWNER_MEMBER_ID)] });
		expect(layOutColumn(book, beaColumn).unavailable.filter(({ timeOff }) => timeOff)).toEqual([]);
	});

	test.each([
		["appointments", true, buildBooking(null)],
		["teamMembers", false, { ...bea, name: "Beatriz" }],
		["pastHours", false, buildPastHours({ lastDay: DAY })],
	])("after an edit to %s, is reused: %s", (recordType, expected, record) => {
		const layOutCached = createColumnLayoutCache();
		const book = buildSalon({});
		const before = layOutCached(book, beaColumn);
		expect(layOutCached(putRecord(book, recordType, record), beaColumn) === before).toBe(expected);
	});
});

describe("a Month cell", () => {
	test.each([
		["everyone", null, { count: 2, bookedPercent: 75 }],
		["one person", bea.id, { count: 1, bookedPercent: 50 }],
	])("sums the visits and working time of %s", (_, memberId, expected) => {
		const appointments = [
			buildBooking(null, { durationMin: 540 }),
			buildBooking(bea.id, { durationMin: 270 }),
		];
		expect(summarizeDay(buildSalon({ appointments }), DAY, memberId)).toMatchObject(expected);
	});

	test("stays open while anyone works", () => {
		const book = buildSalon({ timeOff: [buildDayOff(OWNER_MEMBER_ID)] });
		expect(summarizeDay(book, DAY).closure).toBeNull();
	});

	test("names no time off if people are away for different reasons", () => {
		const timeOff = [buildDayOff(OWNER_MEMBER_ID, "Course"), buildDayOff(bea.id, "Dentist")];
		expect(summarizeDay(buildSalon({ timeOff }), DAY)).toMatchObject({
			closure: "timeOff",
			timeOffLabel: null,
		});
	});
});

describe("a day on which one person has no working hours", () => {
	const day = "2027-01-09";
	const hours = { workStart: "09:00", workEnd: "18:00", weekHours: CLOSED_WEEKENDS };
	const openSalon = buildSalon({ teamMembers: [{ ...bea, hours }] });

	test("is a day off in her column while a colleague works", () => {
		expect(layOutColumn(openSalon, { day, memberId: bea.id }).isDayOff).toBe(true);
	});

	test("is a day off in her month while a colleague works", () => {
		expect(summarizeDay(openSalon, day, bea.id).closure).toBe("timeOff");
	});

	test("is not a day off if the salon is closed", () => {
		const book = buildSalon({ owner: buildOwner(hours) });
		expect(layOutColumn(book, { day, memberId: bea.id })).toMatchObject({
			open: null,
			isDayOff: false,
		});
	});
});
