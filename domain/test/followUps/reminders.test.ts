import { randomUUID } from "node:crypto";
import { movedTo } from "../../src/appointments/revise";
import { buildBook, buildClient, buildFollowUpMark, buildOwner, buildTimeOff } from "../builders";
import { buildAppointmentAt, CLOSED_WEEKENDS, putRecord, toInstant, WHOLE_DAY } from "../helpers";
import { buildOnDays, countTasks, listDays, listOfKind, markFirst } from "./helpers";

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
