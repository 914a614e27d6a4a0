import { planHoursChange } from "../../src/calendar/hoursChange";
import { getCalendar } from "../../src/calendar/memberCalendar";
import { getMonthReport } from "../../src/finance/report";
import { buildBook, buildTeamMember, createEditContext } from "../builders";
import { applyPlan, buildVisit, putRecord } from "../helpers";

const TODAY = "2027-01-07";
const bea = buildTeamMember();

const changeHours = (book, firstDay, hours, memberId = null) =>
	applyPlan(book, planHoursChange(book, createEditContext(), { memberId, firstDay, hours }));

const listClosingTimes = (book, days, memberId = null) =>
	days.map((day) => getCalendar(book, memberId).getWorkingHours(day)?.end);

test("new hours hold from their first day", () => {
	const book = changeHours(buildBook(), "2027-02-01", { workEnd: "14:00" });
	expect(listClosingTimes(book, ["2027-01-31", "2027-02-01"])).toEqual(["18:00", "14:00"]);
});

test("a second change on one day keeps the original past", () => {
	const book = changeHours(changeHours(buildBook(), TODAY, { workEnd: "14:00" }), TODAY, {
		workEnd: "15:00",
	});
	expect(listClosingTimes(book, ["2027-01-06", TODAY])).toEqual(["18:00", "15:00"]);
});

test("saving unchanged hours changes nothing", () => {
	const book = changeHours(buildBook(), "2026-12-01", { workEnd: "14:00" });
	expect(
		planHoursChange(book, createEditContext(), { memberId: null, firstDay: TODAY, hours: {} }),
	).toEqual([]);
});

describe("with shorter hours from March", () => {
	const book = changeHours(buildBook(), "2027-03-01", { workEnd: "14:00" });

	test.each([
		[
			"a later change follows them",
			"2027-04-01",
			{ workEnd: "16:00" },
			["18:00", "14:00", "16:00"],
		],
		[
			"an earlier change replaces them",
			"2027-02-01",
			{ workEnd: "16:00" },
			["16:00", "16:00", "16:00"],
		],
		["they can be postponed", "2027-04-01", {}, ["18:00", "18:00", "14:00"]],
		["they can begin earlier", "2027-02-01", {}, ["14:00", "14:00", "14:00"]],
	])("%s", (_, firstDay, hours, expected) => {
		const days = [TODAY, "2027-02-01", "2027-03-01", "2027-04-01"];
		expect(listClosingTimes(changeHours(book, firstDay, hours), days)).toEqual([
			"18:00",
			...expected,
		]);
	});
});

test("a member has the salon's hours of each day until her own begin", () => {
	const salon = changeHours(buildBook({ teamMembers: [bea] }), TODAY, { workEnd: "17:00" });
	const book = changeHours(salon, "2027-02-01", { workStart: "09:00", workEnd: "13:00" }, bea.id);
	expect(listClosingTimes(book, ["2027-01-06", TODAY, "2027-02-01"], bea.id)).toEqual([
		"18:00",
		"17:00",
		"13:00",
	]);
});

describe("a past month's booked share", () => {
	const book = buildBook({ appointments: [buildVisit("2026-12-10T10:00")] });

	test.each([
		["new hours", () => changeHours(book, TODAY, { workEnd: "12:00" })],
		[
			"a new member",
			() => putRecord(book, "teamMembers", { ...bea, createdAt: createEditContext().now }),
		],
	])("is not changed by %s", (_, editBook) => {
		expect(getMonthReport(editBook(), "2026-12").bookedShare).toBeCloseTo(1 / (31 * 9), 10);
	});
});
