import { findTimes, MAX_RESULT_DAYS } from "../../src/openings/findTimes";
import { listWorkingWeekdays, timeWindows } from "../../src/openings/timeSearch";
import { OWNER_MEMBER_ID } from "../../src/records/teamMember";
import {
	buildBook,
	buildLine,
	buildOwner,
	buildService,
	buildTeamMember,
	buildTimeOff,
} from "../builders";
import { buildAppointmentAt, CLOSED_WEEKENDS, toInstant, toLocalTime } from "../helpers";

const THURSDAY = "2027-01-07";
const gel = buildService({ durationMin: 60 });
const owner = buildOwner({ workStart: "09:00", workEnd: "18:00", weekHours: CLOSED_WEEKENDS });

const buildSearch = (fields = {}) => ({
	...timeWindows.any,
	lines: [buildLine(gel)],
	memberId: null,
	firstDay: THURSDAY,
	lastDay: THURSDAY,
	weekdays: null,
	...fields,
});

function listTimes(records, search = {}, now = "2027-01-05T08:00") {
	const book = buildBook({ owner, services: [gel], ...records });
	return findTimes(book, buildSearch(search), toInstant(now)).flatMap(({ times }) => times);
}

const listStarts = (...args) => listTimes(...args).map(({ start }) => toLocalTime(start));
const listClockTimes = (...args) => listStarts(...args).map((start) => start.slice(11));
const buildThursdayVisit = (time, durationMin, fields = {}) =>
	buildAppointmentAt(`${THURSDAY}T${time}`, { durationMin, ...fields });

test("filters by weekday and time of day", () => {
	const search = { firstDay: "2027-01-05", lastDay: "2027-01-11", weekdays: [4, 5] };
	expect(listStarts({}, { ...search, ...timeWindows.late })).toEqual([
		"2027-01-07T16:00",
		"2027-01-07T17:00",
		"2027-01-08T16:00",
		"2027-01-08T17:00",
	]);
});

test("spreads the times of an empty day from opening to closing", () => {
	expect(listClockTimes({})).toEqual(["09:00", "12:00", "14:00", "17:00"]);
});

test("omits a time that leaves an unusable gap if the same gap has a better one", () => {
	const appointments = [buildThursdayVisit("09:00", 390)];
	expect(listClockTimes({ appointments }, timeWindows.late)).toEqual(["17:00"]);
});

test("offers a time that leaves an unusable gap if there is no better one", () => {
	const appointments = [buildThursdayVisit("10:15", 465)];
	expect(listClockTimes({ appointments })).toEqual(["09:00"]);
});

test("finds an exact fit between two slots", () => {
	const appointments = [buildThursdayVisit("09:00", 50), buildThursdayVisit("10:50", 430)];
	expect(listClockTimes({ appointments })).toEqual(["09:50"]);
});

test("requires room for clean-up before the next appointment", () => {
	const services = [{ ...gel, cleanupMin: 10 }];
	expect(listTimes({ services, appointments: [buildThursdayVisit("10:00", 480)] })).toEqual([]);
});

test("excludes time off", () => {
	const timeOff = [buildTimeOff({ startTime: "10:00", endTime: "17:00" })];
	expect(listClockTimes({ timeOff })).toEqual(["09:00", "17:00"]);
});

test("starts today's times at the next slot", () => {
	expect(listClockTimes({}, {}, `${THURSDAY}T15:20`)).toEqual(["15:30", "17:00"]);
});

test("returns nothing for a period in the past", () => {
	expect(listTimes({}, {}, "2027-02-01T08:00")).toEqual([]);
});

test("limits a long period to the first days that have room", () => {
	const days = listStarts({}, { lastDay: "2999-01-01" }).map((start) => start.slice(0, 10));
	expect(new Set(days).size).toBe(MAX_RESULT_DAYS);
});

test("lists only the weekdays on which someone works", () => {
	const search = buildSearch({ lastDay: "2027-01-11" });
	expect(listWorkingWeekdays(buildBook({ owner }), search, THURSDAY)).toEqual([4, 5, 1]);
});

describe("with a team", () => {
	const bea = buildTeamMember();
	const listMemberIds = (...args) => [...new Set(listTimes(...args).map((time) => time.memberId))];

	test("uses a colleague's calendar when the owner's is full", () => {
		const appointments = [buildThursdayVisit("09:00", 540)];
		expect(listMemberIds({ teamMembers: [bea], appointments })).toEqual([bea.id]);
	});

	test("searches only the requested member", () => {
		expect(listMemberIds({ teamMembers: [bea] }, { memberId: bea.id })).toEqual([bea.id]);
	});

	test("skips a member who does not do the service", () => {
		const teamMembers = [{ ...bea, serviceIds: [buildService().id] }];
		const appointments = [buildThursdayVisit("09:00", 480)];
		expect(listMemberIds({ teamMembers, appointments })).toEqual([OWNER_MEMBER_ID]);
	});
});
