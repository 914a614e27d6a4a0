import { randomUUID } from "node:crypto";
import { getCalendar } from "../../src/calendar/memberCalendar";
import { OWNER_MEMBER_ID } from "../../src/records/teamMember";
import { listUnagreedTimeOff } from "../../src/rescheduling/timeOffAgreement";
import { planHandOver, previewHandOver } from "../../src/team/handOver";
import {
	planMemberArchival,
	planMemberDeletion,
	planMemberEdit,
	planMemberRestoration,
} from "../../src/team/memberEdits";
import { listActiveMembers } from "../../src/team/members";
import { buildCommissionRate, buildTeamMember, buildTimeOff, createEditContext } from "../builders";
import { applyPlan, listField, saveBooking } from "../helpers";
import {
	bea,
	brows,
	buildAppointmentWith,
	buildRequest,
	buildSalon,
	kim,
	NOW,
} from "./teamHelpers";

const context = createEditContext();
const buildMembers = (count) => Array.from({ length: count }, () => buildTeamMember());
const planAddition = (book, name = "Noor") => planMemberEdit(book, context, randomUUID(), { name });

test("a member needs a name", () => {
	expect(planAddition(buildSalon(), " ").error).toEqual({ name: "required" });
});

describe("time off without a person", () => {
	const lunch = buildTimeOff({
		firstDay: "2027-01-01",
		lastDay: null,
		startTime: "13:00",
		endTime: "14:00",
	});
	function addMember(records) {
		const book = buildSalon({ timeOff: [lunch], ...records });
		return applyPlan(book, planAddition(book));
	}

	test("becomes the owner's when she adds her first member", () => {
		expect(addMember({ teamMembers: [] }).timeOff.get(lunch.id).memberId).toBe(OWNER_MEMBER_ID);
	});

	test("stays everyone's when a team grows", () => {
		expect(addMember({ teamMembers: [bea] }).timeOff.get(lunch.id).memberId).toBeNull();
	});

	test("keeps the agreement of a booking that version 1.0 made in it", () => {
		const legacyLunch = { ...lunch, createdAt: null, updatedAt: "2026-01-01T00:00:00.000Z" };
		const booking = buildAppointmentWith({ id: null }, "2027-06-01T13:00", {
			createdAt: "2026-02-01T00:00:00.000Z",
		});
		const book = addMember({ teamMembers: [], timeOff: [legacyLunch], appointments: [booking] });
		const savedLunch = { ...book.timeOff.get(lunch.id), updatedAt: context.now };
		expect(
			listUnagreedTimeOff(book.owner, [savedLunch], book.appointments.get(booking.id)),
		).toEqual([]);
	});
});

describe("the limit of 20 calendars", () => {
	test.each([
		[18, undefined],
		[19, { name: "teamFull" }],
	])("adding to the owner and %i members gives the error %j", (count, expected) => {
		expect(planAddition(buildSalon({ teamMembers: buildMembers(count) })).error).toEqual(expected);
	});

	test("holds when a member comes back", () => {
		const book = buildSalon({ teamMembers: [...buildMembers(19), { ...bea, archived: true }] });
		expect(planMemberRestoration(book, context, bea.id).error).toBe("teamFull");
	});
});

describe("archiving", () => {
	test("is rejected while the member has an upcoming appointment", () => {
		const book = buildSalon({ appointments: [buildAppointmentWith(bea, "2027-06-01T10:00")] });
		expect(planMemberArchival(book, context, bea.id).error).toBe("hasUpcoming");
	});

	test("is rejected for the last calendar", () => {
		expect(
			planMemberArchival(buildSalon({ teamMembers: [] }), context, OWNER_MEMBER_ID).error,
		).toBe("lastMember");
	});

	test("hides an owner who has no record yet", () => {
		const book = buildSalon();
		const hidden = applyPlan(book, planMemberArchival(book, context, OWNER_MEMBER_ID));
		expect(listActiveMembers(hidden)).toEqual([bea, kim]);
	});

	test("and restoring leaves only the days between without working hours", () => {
		const book = buildSalon();
		const archived = applyPlan(book, planMemberArchival(book, context, bea.id));
		const restored = applyPlan(
			archived,
			planMemberRestoration(archived, createEditContext("2027-02-01T08:00"), bea.id),
		);
		const days = ["2027-01-06", "2027-01-07", "2027-01-31", "2027-02-01"];
		expect(days.filter(getCalendar(restored, bea.id).getWorkingHours)).toEqual([
			"2027-01-06",
			"2027-02-01",
		]);
	});
});

test("the owner is active if two devices archived everyone", () => {
	const teamMembers = [
		buildTeamMember({ id: OWNER_MEMBER_ID, archived: true }),
		{ ...bea, archived: true },
	];
	expect(listActiveMembers(buildSalon({ teamMembers }))).toMatchObject([{ id: OWNER_MEMBER_ID }]);
});

describe("deleting a member", () => {
	test("is rejected once an appointment names her", () => {
		const book = buildSalon({ appointments: [buildAppointmentWith(bea, "2024-06-01T10:00")] });
		expect(planMemberDeletion(book, bea.id).error).toBe("hasHistory");
	});

	test("removes her own time off and commission", () => {
		const sharedLunch = buildTimeOff();
		const book = buildSalon({
			timeOff: [sharedLunch, buildTimeOff({ memberId: bea.id })],
			commissionRates: [buildCommissionRate({ memberId: bea.id })],
		});
		const { timeOff, commissionRates } = applyPlan(book, planMemberDeletion(book, bea.id));
		expect([...timeOff.all(), ...commissionRates.all()]).toEqual([sharedLunch]);
	});
});

describe("handing over a calendar", () => {
	const handOver = { fromMemberId: bea.id, toMemberId: kim.id };
	const noon = buildAppointmentWith(bea, "2027-01-08T12:00");

	test.each([
		["clash", { appointments: [noon, buildAppointmentWith(kim, "2027-01-08T12:30")] }],
		["hours", { timeOff: [buildTimeOff({ memberId: kim.id })] }],
		["services", { teamMembers: [bea, { ...kim, serviceIds: [brows.id] }] }],
	])("skips an appointment with the obstacle %s", (obstacle, records) => {
		const book = buildSalon({ appointments: [noon], ...records });
		expect(previewHandOver(book, handOver, NOW)).toEqual([{ appointment: noon, obstacle }]);
		expect(planHandOver(book, handOver, NOW)).toEqual([]);
	});

	test("keeps a series' pattern if the colleague takes few of its dates", () => {
		const request = buildRequest(bea, "2027-01-08T10:00", { repeat: { everyWeeks: 2, months: 1 } });
		const appointments = ["2027-01-22T10:00", "2027-02-05T10:00"].map((start) =>
			buildAppointmentWith(kim, start),
		);
		const book = saveBooking(buildSalon({ appointments }), request);
		expect(planHandOver(book, handOver, NOW)).toMatchObject([{ kind: "appointments" }]);
	});

	test("changes a series' upcoming dates and pattern, and not its past", () => {
		const request = buildRequest(bea, "2027-01-01T10:00", { repeat: { everyWeeks: 2, months: 1 } });
		const book = saveBooking(buildSalon(), request);
		const handedOver = applyPlan(book, planHandOver(book, handOver, NOW));
		expect(listField(handedOver, "memberId")).toEqual([bea.id, kim.id, kim.id]);
		expect(handedOver.seriesPatterns.all()).toMatchObject([{ memberId: kim.id }]);
	});
});
