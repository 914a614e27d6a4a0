import { listDeferrableFollowUps, listUrgentFollowUps } from "../../src/followUps/followUps";
import { buildBook, buildClient, buildFollowUpMark, buildSupply } from "../builders";
import { buildAppointmentAt, buildVisit, toInstant } from "../helpers";
import { buildOnDays, countTasks, FRIDAY_NOON, listOfKind, markFirst } from "./helpers";

test("a new account has no follow-ups", () => {
	expect(listUrgentFollowUps(buildBook(), toInstant(FRIDAY_NOON))).toEqual([]);
	expect(listDeferrableFollowUps(buildBook(), toInstant(FRIDAY_NOON))).toEqual([]);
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
