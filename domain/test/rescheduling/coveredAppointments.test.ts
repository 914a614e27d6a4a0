import { listDeferrableFollowUps, listUrgentFollowUps } from "../../src/followUps/followUps";
import { OWNER_MEMBER_ID } from "../../src/records/teamMember";
import {
	listCoveredAppointments,
	planKeepAppointments,
} from "../../src/rescheduling/coveredAppointments";
import { suggestColleagues, suggestStarts } from "../../src/rescheduling/suggestions";
import { buildTimeOff } from "../builders";
import {
	applyPlan,
	buildAppointmentAt,
	buildVisit,
	listAppointments,
	putRecord,
	saveBooking,
	toInstant,
	toLocalTime,
	WHOLE_DAY,
} from "../helpers";
import {
	bea,
	brows,
	buildAppointmentWith,
	buildRequest,
	buildSalon,
	client,
	kim,
	NOW,
} from "../team/teamHelpers";

const TODAY = "2027-01-07";
const lunch = buildTimeOff();
const sickDay = buildTimeOff({ ...WHOLE_DAY, memberId: bea.id, firstDay: TODAY, lastDay: TODAY });
const appointment = buildAppointmentWith(bea, `${TODAY}T10:00`, { clientId: client.id });
const buildSickDay = (records = {}) =>
	buildSalon({ timeOff: [sickDay], appointments: [appointment], ...records });
const listCovered = (book) => listCoveredAppointments(book, TODAY);

test("time off covers the scheduled appointments that it overlaps from today on", () => {
	const covered = [buildAppointmentAt("2027-01-07T11:30"), buildAppointmentAt("2027-06-01T12:45")];
	const others = [
		buildAppointmentAt("2027-01-06T12:00"),
		buildAppointmentAt("2027-01-08T11:00"),
		buildVisit("2027-01-10T12:00"),
		buildAppointmentAt("2027-01-09T12:00", { status: "cancelled" }),
	];
	expect(
		listCovered(buildSalon({ timeOff: [lunch], appointments: [...others, ...covered] })),
	).toEqual(covered);
});

test("one person's time off does not cover a colleague's appointment", () => {
	const appointments = [appointment, buildAppointmentWith(kim, `${TODAY}T10:00`)];
	expect(listCovered(buildSickDay({ appointments }))).toEqual([appointment]);
});

test.each([
	["moved", { fields: { start: toInstant("2027-01-08T10:00") } }],
	["handed over", { fields: { memberId: kim.id } }],
	["cancelled", { status: "cancelled" }],
])("an appointment that is %s is no longer covered", (_action, request) => {
	expect(
		listCovered(saveBooking(buildSickDay(), { originalRecord: appointment, ...request })),
	).toEqual([]);
});

test("an appointment stays covered when its note is edited", () => {
	const request = { originalRecord: appointment, fields: { notes: "Chrome" } };
	expect(listCovered(saveBooking(buildSickDay(), request))).toHaveLength(1);
});

test("a kept appointment is no longer covered", () => {
	const book = buildSickDay();
	expect(listCovered(applyPlan(book, planKeepAppointments(book, [appointment.id])))).toEqual([]);
});

describe("an appointment booked into time off after confirmation", () => {
	const book = saveBooking(
		buildSalon({ timeOff: [lunch] }),
		buildRequest(bea, `${TODAY}T12:00`, { hoursAgreed: true }),
	);

	test("is not covered", () => {
		expect(listCovered(book)).toEqual([]);
	});

	test("is covered by time off that is added later", () => {
		expect(listCovered(putRecord(book, "timeOff", sickDay))).toEqual(listAppointments(book));
	});
});

describe("an appointment created after the time off, without an agreement", () => {
	const appointments = [{ ...appointment, createdAt: NOW }];

	test("is covered, since its device had not received the time off", () => {
		expect(listCovered(buildSickDay({ appointments }))).toEqual(appointments);
	});

	test("is not covered if version 1.0 stored the time off", () => {
		expect(
			listCovered(buildSickDay({ appointments, timeOff: [{ ...sickDay, createdAt: null }] })),
		).toEqual([]);
	});
});

test("a covered appointment within a week is an urgent follow-up", () => {
	expect(listUrgentFollowUps(buildSickDay(), NOW)).toEqual([{ kind: "covered", appointment }]);
});

test("a covered appointment next month is a deferrable follow-up", () => {
	expect(listDeferrableFollowUps(buildSickDay(), toInstant("2026-12-07T08:00"))).toEqual([
		{ kind: "covered", appointment },
	]);
});

describe("suggestions", () => {
	const listSuggestedStarts = (book) => suggestStarts(book, appointment, NOW).map(toLocalTime);
	const listColleagueIds = (book) => suggestColleagues(book, appointment, NOW).map(({ id }) => id);

	test("include the same time on the next days", () => {
		expect(listSuggestedStarts(buildSickDay())).toEqual([
			"2027-01-08T09:00",
			"2027-01-08T10:00",
			"2027-01-09T10:00",
			"2027-01-10T10:00",
		]);
	});

	test("omit a time at which the client is with a colleague", () => {
		const other = buildAppointmentWith(kim, "2027-01-08T10:00", { clientId: client.id });
		expect(listSuggestedStarts(buildSickDay({ appointments: [appointment, other] }))).not.toContain(
			"2027-01-08T10:00",
		);
	});

	test("omit a colleague who is booked", () => {
		const appointments = [appointment, buildAppointmentWith(kim, `${TODAY}T10:30`)];
		expect(listColleagueIds(buildSickDay({ appointments }))).toEqual([OWNER_MEMBER_ID]);
	});

	test("omit a colleague who does not do the service", () => {
		const teamMembers = [bea, { ...kim, serviceIds: [brows.id] }];
		expect(listColleagueIds(buildSickDay({ teamMembers }))).toEqual([OWNER_MEMBER_ID]);
	});

	test("have no colleague during everyone's time off", () => {
		expect(listColleagueIds(buildSickDay({ timeOff: [{ ...sickDay, memberId: null }] }))).toEqual(
			[],
		);
	});
});
