import { randomUUID } from "node:crypto";
import { movedTo } from "../../src/appointments/revise";
import {
	countUrgentTasks,
	listDeferrableFollowUps,
	listFollowUps,
	listUrgentFollowUps,
} from "../../src/followUps/followUps";
import { planMarks } from "../../src/followUps/marks";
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

const listOfKind = (book, kind, now = FRIDAY_NOON) => listFollowUps(book, toInstant(now), kind);
const countTasks = (book) => countUrgentTasks(book, toInstant(FRIDAY_NOON));
const listDays = (book, kind, now?) =>
	listOfKind(book, kind, now).map(({ appointment, appointments }) =>
		toLocalTime((appointment ?? appointments[0]).start).slice(0, 10),
	);
const buildOnDays = (days, fields?) =>
	days.map((day) => buildAppointmentAt(`${day}T14:00`, fields));
function markFirst(book, kind) {
	const [{ mark, marks = [mark] }] = listOfKind(book, kind);
	return applyPlan(book, planMarks(book, createEditContext(FRIDAY_NOON), marks, "messaged"));
}

test("a new account has no follow-ups", () => {
	expect(listUrgentFollowUps(buildBook(), toInstant(FRIDAY_NOON))).toEqual([]);
	expect(listDeferrableFollowUps(buildBook(), toInstant(FRIDAY_NOON))).toEqual([]);
});

describe("reminders", () => {
	const appointments = buildOnDays(["2027-01-08", "2027-01-09", "2027-01-11", "2027-01-12"]);
	const book = buildBook({ appointments });
	const weekendOff = buildTimeOff({ firstDay: "2027-01-09", lastDay: "2027-01-10", ...WHOLE_DAY });

	test("are for tomorrow", () => {
		expect(listDays(book, "reminder")).toEqual(["2027-01-09"]);
	});

	test.each([
		["closed days", { owner: buildOwner({ weekHours: CLOSED_WEEKENDS }) }],
		["time off", { timeOff: [weekendOff] }],
	])("reach the next working day after %s", (_, schedule) => {
		const kept = appointments.map((each) => ({ ...each, agreedTimeOffIds: [weekendOff.id] }));
		expect(listDays(buildBook({ appointments: kept, ...schedule }), "reminder")).toEqual([
			"2027-01-09",
			"2027-01-11",
		]);
	});

	test("leave out an appointment in time off that is still to be moved", () => {
		const blocked = buildBook({ appointments, timeOff: [weekendOff] });
		expect(listDays(blocked, "reminder")).toEqual(["2027-01-11"]);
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
		const markedBook = markFirst(book, "reminder");
		expect(listOfKind(markedBook, "reminder")).toMatchObject([{ sent: true }]);
		expect(countTasks(markedBook)).toBe(0);
	});

	test("are due again after the appointment moves", () => {
		const moved = putRecord(
			markFirst(book, "reminder"),
			"appointments",
			movedTo(appointments[1], toInstant("2027-01-09T16:00")),
		);
		expect(countTasks(moved)).toBe(1);
	});

	test("are due again after the appointment is given to another client", () => {
		const reassigned = putRecord(markFirst(book, "reminder"), "appointments", {
			...appointments[1],
			clientId: randomUUID(),
		});
		expect(listOfKind(reassigned, "reminder")).toMatchObject([{ sent: false }]);
	});

	test("count as sent under a mark without a clientId", () => {
		const { id: subjectId, start: occasion } = appointments[1];
		const followUpMarks = [buildFollowUpMark({ kind: "reminder", subjectId, occasion })];
		expect(listOfKind(buildBook({ appointments, followUpMarks }), "reminder")).toMatchObject([
			{ sent: true },
		]);
	});

	test("are marked without editing the appointment", () => {
		expect(markFirst(book, "reminder").appointments).toBe(book.appointments);
	});
});

describe("the number of visits in each reminder", () => {
	const ana = buildClient({ phone: "+1 202-555-0100" });
	const daughter = buildClient({ phone: "(202) 555-0100" });
	const otherArea = buildClient({ phone: "+1 415-555-0100" });
	const [noPhone, alsoNoPhone] = [buildClient(), buildClient()];

	test.each([
		["one client on one day", ana, ana, "2027-01-09", [2]],
		["one client on two days", ana, ana, "2027-01-11", [1, 1]],
		["one number in two formats", ana, daughter, "2027-01-09", [2]],
		["two numbers with the same ending", ana, otherArea, "2027-01-09", [1, 1]],
		["two clients without a number", noPhone, alsoNoPhone, "2027-01-09", [1, 1]],
	])("for %s", (_, first, second, secondDay, expected) => {
		const book = buildBook({
			owner: buildOwner({ weekHours: CLOSED_WEEKENDS }),
			clients: [first, second],
			appointments: [
				buildAppointmentAt("2027-01-09T10:00", { clientId: first.id }),
				buildAppointmentAt(`${secondDay}T11:00`, { clientId: second.id }),
			],
		});
		expect(listOfKind(book, "reminder").map(({ appointments }) => appointments.length)).toEqual(
			expected,
		);
	});
});

describe("the count of urgent tasks", () => {
	test("has one for all unfinished visits", () => {
		expect(
			countTasks(
				buildBook({ appointments: buildOnDays(["2027-01-04", "2027-01-05", "2027-01-06"]) }),
			),
		).toBe(1);
	});

	test("leaves out what can wait", () => {
		const clients = [buildClient({ birthday: "--01-10" })];
		const supplies = [buildSupply({ quantity: 1, lowStockThreshold: 2 })];
		expect(countTasks(buildBook({ clients, supplies }))).toBe(0);
	});
});

test("a three-weekly regular last seen 150 days ago is lapsed", () => {
	const client = buildClient();
	const appointments = buildOnDays(["2026-06-30", "2026-07-21", "2026-08-11"], {
		clientId: client.id,
		status: "completed",
	});
	expect(
		listDeferrableFollowUps(buildBook({ clients: [client], appointments }), toInstant(FRIDAY_NOON)),
	).toMatchObject([{ kind: "lapsed", client, usualDays: 21, daysSince: 150 }]);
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
	expect(listOfKind(book, "unfinished").map(({ appointment }) => appointment)).toEqual(ended);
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
		expect(listOfKind(book, "overdue")).toMatchObject([{ client, usualDays: 14, daysSince: 28 }]);
	});

	test.each([
		["2027-01-22T12:00", 0],
		["2027-01-23T12:00", 1],
	])("snoozed for two weeks has on %s %i rows", (now, expected) => {
		expect(listOfKind(markFirst(book, "overdue"), "overdue", now)).toHaveLength(expected);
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
		listOfKind(buildBook({ clients: [buildClient({ birthday })] }), "birthday", now).map(
			({ day }) => day,
		),
	).toEqual(expected);
});

test("supplies at or below their threshold are listed", () => {
	const supply = buildSupply({ quantity: 1, lowStockThreshold: 2 });
	expect(
		listOfKind(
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
			listOfKind(buildBook({ appointments: [appointment, conflictingAppointment] }), "clash"),
		).toMatchObject([{ appointment, conflictingAppointment }]);
	});

	test("is not listed once both visits are completed", () => {
		expect(
			listOfKind(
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
