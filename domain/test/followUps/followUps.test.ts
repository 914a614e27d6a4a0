import { randomUUID } from "node:crypto";
import { movedTo } from "../../src/appointments/revise";
import { countToDo, followUpsOf } from "../../src/followUps/followUps";
import { planMark } from "../../src/followUps/marks";
import {
	buildBook,
	buildClient,
	buildFollowUpMark,
	buildOwner,
	buildSupply,
	buildTimeOff,
	createEditContext,
} from "../builders";
import {
	applyPlan,
	buildAppointmentAt,
	buildVisit,
	CLOSED_WEEKENDS,
	putRecord,
	toInstant,
	toLocalTime,
	WHOLE_DAY,
} from "../helpers";

const FRIDAY_NOON = "2027-01-08T12:00";

const listFollowUps = (book, kind, now = FRIDAY_NOON) =>
	followUpsOf(book, toInstant(now)).filter((item) => item.kind === kind);
const listDays = (book, kind, now?) =>
	listFollowUps(book, kind, now).map(({ appointment }) =>
		toLocalTime(appointment.start).slice(0, 10),
	);
const buildOnDays = (days, fields?) =>
	days.map((day) => buildAppointmentAt(`${day}T14:00`, fields));
const markFirst = (book, kind) =>
	applyPlan(
		book,
		planMark(book, createEditContext(FRIDAY_NOON), listFollowUps(book, kind)[0].mark),
	);

test("a new account has no follow-ups", () => {
	expect(followUpsOf(buildBook(), toInstant(FRIDAY_NOON))).toEqual([]);
});

describe("reminders", () => {
	const appointments = buildOnDays(["2027-01-08", "2027-01-09", "2027-01-11", "2027-01-12"]);
	const book = buildBook({ appointments });

	test("are for tomorrow", () => {
		expect(listDays(book, "reminder")).toEqual(["2027-01-09"]);
	});

	test.each([
		["closed days", { owner: buildOwner({ weekHours: CLOSED_WEEKENDS }) }],
		[
			"time off",
			{ timeOff: [buildTimeOff({ firstDay: "2027-01-09", lastDay: "2027-01-10", ...WHOLE_DAY })] },
		],
	])("reach the next working day after %s", (_, schedule) => {
		expect(listDays(buildBook({ appointments, ...schedule }), "reminder")).toEqual([
			"2027-01-09",
			"2027-01-11",
		]);
	});

	test("leave out cancelled appointments", () => {
		expect(
			listDays(
				buildBook({ appointments: buildOnDays(["2027-01-09"], { status: "cancelled" }) }),
				"reminder",
			),
		).toEqual([]);
	});

	test("once sent stay listed but leave the count", () => {
		const reminders = listFollowUps(markFirst(book, "reminder"), "reminder");
		expect(reminders).toMatchObject([{ sent: true }]);
		expect(countToDo(reminders)).toBe(0);
	});

	test("are due again after the appointment moves", () => {
		const moved = putRecord(
			markFirst(book, "reminder"),
			"appointments",
			movedTo(appointments[1], toInstant("2027-01-09T16:00")),
		);
		expect(countToDo(listFollowUps(moved, "reminder"))).toBe(1);
	});

	test("are marked without editing the appointment", () => {
		expect(markFirst(book, "reminder").appointments).toBe(book.appointments);
	});
});

test("scheduled appointments are unfinished once they have ended", () => {
	const ended = [buildAppointmentAt("2025-06-01T10:00"), buildAppointmentAt("2027-01-08T10:30")];
	const book = buildBook({
		appointments: [
			...ended,
			buildAppointmentAt("2027-01-08T11:30"),
			buildVisit("2027-01-07T10:00"),
		],
	});
	expect(listFollowUps(book, "unfinished").map(({ appointment }) => appointment)).toEqual(ended);
});

describe("an overdue client", () => {
	const client = buildClient();
	const book = buildBook({
		clients: [client],
		appointments: buildOnDays(["2026-11-27", "2026-12-11"], {
			clientId: client.id,
			status: "completed",
		}),
	});

	test("is listed with their usual interval", () => {
		expect(listFollowUps(book, "overdue")).toMatchObject([
			{ client, usualDays: 14, daysSince: 28 },
		]);
	});

	test.each([
		["2027-01-22T12:00", 0],
		["2027-01-23T12:00", 1],
	])("snoozed for two weeks has on %s %i rows", (now, expected) => {
		expect(listFollowUps(markFirst(book, "overdue"), "overdue", now)).toHaveLength(expected);
	});

	test("is snoozed without editing the client", () => {
		expect(markFirst(book, "overdue").clients).toBe(book.clients);
	});
});

describe("a standing appointment", () => {
	const client = buildClient();
	function buildSeries(statuses, clients = [client]) {
		const seriesId = randomUUID();
		const appointments = ["2027-01-08", "2027-01-22", "2027-02-05"].flatMap((day, index) =>
			buildOnDays([day], { seriesId, clientId: client.id, status: statuses[index] ?? "scheduled" }),
		);
		return buildBook({ clients, appointments });
	}

	test("is running out four weeks before its last date", () => {
		expect(listDays(buildSeries([]), "seriesEnding", "2027-01-07T12:00")).toEqual([]);
		expect(listDays(buildSeries([]), "seriesEnding")).toEqual(["2027-02-05"]);
	});

	test("is still running out if only its last date was cancelled", () => {
		expect(listDays(buildSeries(["scheduled", "scheduled", "cancelled"]), "seriesEnding")).toEqual([
			"2027-02-05",
		]);
	});

	test("can still be extended on the day that its last visit is completed", () => {
		expect(
			listDays(
				buildSeries(["completed", "completed", "completed"]),
				"seriesEnding",
				"2027-02-05T15:00",
			),
		).toEqual(["2027-02-05"]);
	});

	test("is not listed once the rest of it was cancelled", () => {
		expect(listDays(buildSeries(["scheduled", "cancelled", "cancelled"]), "seriesEnding")).toEqual(
			[],
		);
	});

	test("is not listed once its client is deleted", () => {
		expect(
			listDays(
				buildSeries(["completed", "completed", "completed"], []),
				"seriesEnding",
				"2027-02-05T15:00",
			),
		).toEqual([]);
	});

	test("is not listed once the owner lets it end", () => {
		expect(
			listDays(markFirst(buildSeries([]), "seriesEnding"), "seriesEnding", "2027-02-05T09:00"),
		).toEqual([]);
	});
});

test.each([
	["1990-01-08", FRIDAY_NOON, ["2027-01-08"]],
	["--01-14", FRIDAY_NOON, ["2027-01-14"]],
	["--01-15", FRIDAY_NOON, []],
	["--01-07", FRIDAY_NOON, []],
	["--01-02", "2026-12-30T12:00", ["2027-01-02"]],
	["--02-29", "2027-02-25T12:00", ["2027-02-28"]],
	["--02-29", "2028-02-25T12:00", ["2028-02-29"]],
])("the birthday %s, seen on %s, is listed for %j", (birthday, now, expected) => {
	expect(
		listFollowUps(buildBook({ clients: [buildClient({ birthday })] }), "birthday", now).map(
			({ day }) => day,
		),
	).toEqual(expected);
});

test("supplies at or below their threshold are listed", () => {
	const supply = buildSupply({ quantity: 1, lowStockThreshold: 2 });
	expect(
		listFollowUps(
			buildBook({ supplies: [supply, buildSupply({ lowStockThreshold: 2 })] }),
			"lowStock",
		),
	).toMatchObject([{ supply, stock: 1 }]);
});

describe("a clash from two devices", () => {
	test.each([
		["2027-01-20T10:00", "2027-01-20T10:30"],
		["2027-01-31T23:30", "2027-02-01T00:15"],
	])("between %s and %s is listed on the later appointment", (...starts) => {
		const [conflictingAppointment, appointment] = starts.map((start) => buildAppointmentAt(start));
		expect(
			listFollowUps(buildBook({ appointments: [appointment, conflictingAppointment] }), "clash"),
		).toMatchObject([{ appointment, conflictingAppointment }]);
	});

	test("is not listed once both visits are completed", () => {
		expect(
			listFollowUps(
				buildBook({
					appointments: [buildVisit("2027-01-05T10:00"), buildVisit("2027-01-05T10:30")],
				}),
				"clash",
			),
		).toEqual([]);
	});
});

test("a new mark clears expired marks and keeps current ones", () => {
	const [expired, current] = [
		buildFollowUpMark({ until: "2027-01-07" }),
		buildFollowUpMark({ until: "2027-01-08" }),
	];
	const book = buildBook({
		clients: [buildClient({ birthday: "--01-10" })],
		followUpMarks: [expired, current],
	});
	expect(
		markFirst(book, "birthday")
			.followUpMarks.all()
			.map(({ until }) => until)
			.sort(),
	).toEqual(["2027-01-08", "2027-01-10"]);
});
