import { countedByDay, freeMinuteAt, hoursShown, layOutDay } from "../../src/agenda/layout";
import { spanOfMonth } from "../../src/calendar/days";
import { buildBook, buildOwner, buildTimeOff } from "../builders";
import { buildAppointmentAt, buildVisit, CLOSED_WEEKENDS, WHOLE_DAY } from "../helpers";

const DAY = "2027-01-07";
const toHours = ({ from, to }) => [from / 60, to / 60];
const buildCard = (time, fields?) => buildAppointmentAt(`${DAY}T${time}`, fields);
const layOut = (appointments, day = DAY) => layOutDay(buildBook({ appointments }), day);
const listCardHours = (appointments, day?) => layOut(appointments, day).cards.map(toHours);
const listLanes = (appointments) =>
	layOut(appointments).cards.map(({ lane, lanes }) => `${lane + 1} of ${lanes}`);

describe("a card", () => {
	test("spans its appointment", () => {
		expect(listCardHours([buildCard("10:00")])).toEqual([[10, 11]]);
	});

	test("is on the 10:00 row on the day that New York's clocks go forward", () => {
		setTimeZone("America/New_York");
		expect(listCardHours([buildAppointmentAt("2027-03-14T14:00Z")], "2027-03-14")).toEqual([
			[10, 11],
		]);
	});

	test("keeps its length in the hour that the clocks repeat", () => {
		setTimeZone("America/New_York");
		expect(listCardHours([buildAppointmentAt("2027-11-07T05:30Z")], "2027-11-07")).toEqual([
			[1.5, 2.5],
		]);
	});

	test("from 23:30 for 90 minutes is drawn on both days", () => {
		const appointments = [buildCard("23:30", { durationMin: 90 })];
		expect(listCardHours(appointments)).toEqual([[23.5, 24]]);
		expect(listCardHours(appointments, "2027-01-08")).toEqual([[0, 1]]);
	});

	test("from 23:00 to midnight is not on the next day", () => {
		expect(listCardHours([buildCard("23:00")], "2027-01-08")).toEqual([]);
	});

	test("for five minutes is drawn long enough to read", () => {
		expect(listCardHours([buildCard("10:00", { durationMin: 5 })])).toEqual([[10, 10.25]]);
	});

	test("that starts just before midnight stays readable within the grid", () => {
		expect(listCardHours([buildCard("23:55")])).toEqual([[23.75, 24]]);
	});
});

describe("lanes", () => {
	test("touching appointments each have the full width", () => {
		expect(listLanes([buildCard("10:00"), buildCard("11:00")])).toEqual(["1 of 1", "1 of 1"]);
	});

	test("a cancelled appointment is beside the live one, which comes first", () => {
		expect(
			listLanes([
				buildCard("10:00", { status: "cancelled" }),
				buildCard("10:30"),
				buildCard("14:00"),
			]),
		).toEqual(["2 of 2", "1 of 2", "1 of 1"]);
	});

	test("a lane is reused once it is free", () => {
		expect(listLanes([buildCard("10:00"), buildCard("10:30"), buildCard("11:00")])).toEqual([
			"1 of 2",
			"2 of 2",
			"1 of 2",
		]);
	});

	test("a short card does not cover the next one", () => {
		expect(listLanes([buildCard("10:00", { durationMin: 5 }), buildCard("10:05")])).toEqual([
			"1 of 2",
			"2 of 2",
		]);
	});
});

test.each([
	[{}, [12, 13]],
	[WHOLE_DAY, [0, 24]],
])("time off %j is drawn over hours %j", (fields, expected) => {
	expect(
		layOutDay(buildBook({ timeOff: [buildTimeOff(fields)] }), DAY).timeOff.map(toHours),
	).toEqual([expected]);
});

describe("the hours shown", () => {
	function getHours(records, days = [DAY]) {
		const book = buildBook(records);
		return toHours(
			hoursShown(
				book.owner,
				days.map((day) => layOutDay(book, day)),
			),
		);
	}

	test("are 09:00 to 18:00 for a new account", () => {
		expect(getHours({})).toEqual([9, 18]);
	});

	test("grow to whole hours around appointments outside them", () => {
		expect(getHours({ appointments: [buildCard("07:30"), buildCard("19:15")] })).toEqual([7, 21]);
	});

	test("cover every day in view", () => {
		const weekHours = CLOSED_WEEKENDS.with(5, { start: "12:00", end: "00:00" });
		expect(getHours({ owner: buildOwner({ weekHours }) }, [DAY, "2027-01-08"])).toEqual([9, 24]);
	});

	test("are the default hours on a closed day", () => {
		expect(getHours({ owner: buildOwner({ weekHours: CLOSED_WEEKENDS }) }, ["2027-01-09"])).toEqual(
			[9, 18],
		);
	});
});

test("the month counts scheduled and completed appointments on the local day they start", () => {
	setTimeZone("America/Sao_Paulo");
	const { appointments } = buildBook({
		appointments: [
			buildVisit("2027-01-31T10:00"),
			buildAppointmentAt("2027-01-31T23:30"),
			buildAppointmentAt("2026-12-31T23:30"),
			buildCard("10:00", { status: "cancelled" }),
			buildCard("11:00", { status: "no_show" }),
		],
	});
	const counts = [...countedByDay(appointments, spanOfMonth("2027-01"))].map(([day, list]) => [
		day,
		list.length,
	]);
	expect(counts).toEqual([["2027-01-31", 2]]);
});

test.each([
	["scheduled", 670],
	["cancelled", 660],
])("a tap on 11:00 under a %s card ending at 11:10 books minute %i", (status, expected) => {
	expect(freeMinuteAt(layOut([buildCard("10:00", { durationMin: 70, status })]), 660)).toBe(
		expected,
	);
});
