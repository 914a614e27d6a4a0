import {
	createColumnLayoutCache,
	getVisibleHours,
	layOutColumn,
} from "../../src/agenda/columnLayout";
import {
	buildBook,
	buildClient,
	buildLine,
	buildOwner,
	buildService,
	buildTimeOff,
} from "../builders";
import { buildAppointmentAt, CLOSED_WEEKENDS, putRecord, WHOLE_DAY } from "../helpers";

const DAY = "2027-01-07";
const toHours = ({ from, to }) => [from / 60, to / 60];
const buildCard = (time, fields?) => buildAppointmentAt(`${DAY}T${time}`, fields);
const layOut = (appointments, day = DAY) => layOutColumn(buildBook({ appointments }), { day });
const listCardHours = (appointments, day?) => layOut(appointments, day).cards.map(toHours);
const listLanes = (appointments) =>
	layOut(appointments).cards.map(({ lane, laneCount }) => `${lane + 1} of ${laneCount}`);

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

	test.each(["cancelled", "no_show"])("a %s appointment does not narrow a live one", (status) => {
		expect(listLanes([buildCard("10:00", { status }), buildCard("10:30")])).toEqual(["1 of 1"]);
	});

	test("the later of two overlapping appointments is flagged", () => {
		const { cards } = layOut([buildCard("10:00"), buildCard("10:30"), buildCard("11:30")]);
		expect(cards.map(({ isClash }) => isClash)).toEqual([false, true, false]);
	});

	test("a lane is reused once it is free", () => {
		expect(listLanes([buildCard("10:00"), buildCard("10:30"), buildCard("11:00")])).toEqual([
			"1 of 2",
			"2 of 2",
			"1 of 2",
		]);
	});

	test.each([10, 60])("a 10-minute visit does not narrow a %i-minute neighbour", (durationMin) => {
		const appointments = [
			buildCard("10:00", { durationMin: 10 }),
			buildCard("10:10", { durationMin }),
		];
		expect(listLanes(appointments)).toEqual(["1 of 1", "1 of 1"]);
	});

	test("a short card does not cover the next one, which keeps its end", () => {
		const appointments = [
			buildCard("10:00", { durationMin: 5 }),
			buildCard("10:05", { durationMin: 55 }),
		];
		expect(listCardHours(appointments)).toEqual([
			[10, 10.25],
			[10.25, 11],
		]);
	});

	test("a long run of 5-minute visits shares rows, and leaves the next visit whole", () => {
		const run = ["00", "05", "10", "15", "20", "25"].map((minute) =>
			buildCard(`10:${minute}`, { durationMin: 5 }),
		);
		expect(layOut([...run, buildCard("10:30")]).cards.at(-1)).toMatchObject({
			from: 645,
			to: 690,
			laneCount: 1,
		});
	});
});

describe("a cancelled appointment's marker", () => {
	const cancelled = buildCard("10:00", { status: "cancelled" });

	test("leaves most of the freed time uncovered", () => {
		expect(layOut([cancelled]).markers).toEqual([
			{ from: 600, to: 628, appointments: [cancelled], hostId: null },
		]);
	});

	test("moves to the part of its time that is still free", () => {
		expect(layOut([cancelled, buildCard("09:30")]).markers).toMatchObject([
			{ from: 630, hostId: null },
		]);
	});

	test("is on the card that took all of its time", () => {
		const live = buildCard("10:00");
		expect(layOut([cancelled, live]).markers).toMatchObject([{ to: 660, hostId: live.id }]);
	});

	test.each([
		["free", [], [3, 1]],
		["booked again", [buildCard("10:00")], [4]],
	])("is shared when four were cancelled in a slot that is %s", (_, live, expectedCounts) => {
		const freed = Array.from({ length: 4 }, () => buildCard("10:00", { status: "cancelled" }));
		const { markers } = layOut([...freed, ...live]);
		expect(markers.map(({ appointments }) => appointments.length)).toEqual(expectedCounts);
	});
});

test.each([
	["lunch", [{}], [12, 13]],
	["a holiday", [WHOLE_DAY], [9, 18]],
	["lunch during a holiday", [{}, WHOLE_DAY], [9, 18]],
])("%s is drawn as one range", (_, fieldsList, expected) => {
	const book = buildBook({ timeOff: fieldsList.map(buildTimeOff) });
	const { unavailable } = layOutColumn(book, { day: DAY });
	expect(unavailable.filter(({ timeOff }) => timeOff).map(toHours)).toEqual([expected]);
});

describe("the hours shown", () => {
	function getHours(records, days = [DAY]) {
		const book = buildBook(records);
		return toHours(
			getVisibleHours(
				book.owner,
				days.map((day) => layOutColumn(book, { day })),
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

describe("a cached layout", () => {
	const client = buildClient();
	const service = buildService();
	const appointment = buildCard("10:00", { clientId: client.id, services: [buildLine(service)] });
	const book = buildBook({ clients: [client], services: [service], appointments: [appointment] });

	function isReusedAfter(recordType, record) {
		const layOutCached = createColumnLayoutCache();
		const column = { day: DAY };
		return layOutCached(book, column) === layOutCached(putRecord(book, recordType, record), column);
	}

	test.each([
		["appointments", buildAppointmentAt("2027-01-08T10:00")],
		["clients", buildClient()],
	])("is reused after an edit to other %s", (recordType, record) => {
		expect(isReusedAfter(recordType, record)).toBe(true);
	});

	test.each([
		["appointments", { ...appointment, status: "completed" }],
		["clients", { ...client, name: "Ana Renamed" }],
		["services", { ...service, color: "#3FA98A" }],
		["timeOff", buildTimeOff()],
		["owner", { ...book.owner, workEnd: "17:00" }],
	])("is replaced after an edit to its %s", (recordType, record) => {
		expect(isReusedAfter(recordType, record)).toBe(false);
	});
});
