import { byCount, getMonthReport } from "../../src/finance/report";
import {
	buildBook,
	buildClient,
	buildLine,
	buildOwner,
	buildService,
	buildTimeOff,
} from "../builders";
import { buildAppointmentAt, buildVisit, CLOSED_WEEKENDS, WHOLE_DAY } from "../helpers";

const gel = buildService();
const brows = buildService({ name: "Brows", durationMin: 10, priceCents: 1000 });
const [ana, bea] = [buildClient(), buildClient()];

const buildReport = (appointments, records = {}) =>
	getMonthReport(buildBook({ appointments, ...records }), "2027-02");
const buildServiceVisit = (services, fields = {}) =>
	buildVisit("2027-02-01T10:00", { services: services.map(buildLine), ...fields });

describe("services", () => {
	const listRevenues = (services, priceCents) =>
		buildReport([buildServiceVisit(services, { priceCents })]).services.map(
			({ revenueCents }) => revenueCents,
		);
	const { services } = buildReport([
		buildServiceVisit([brows]),
		buildServiceVisit([brows, gel]),
		buildServiceVisit([gel], { status: "scheduled" }),
	]);

	test("rank by the revenue of completed visits", () => {
		expect(services).toMatchObject([
			{ name: "Gel nails", revenueCents: 4000 },
			{ name: "Brows", revenueCents: 2000 },
		]);
	});

	test("rank by count", () => {
		expect(services.toSorted(byCount)).toMatchObject([
			{ name: "Brows", count: 2 },
			{ name: "Gel nails", count: 1 },
		]);
	});

	test("share a custom price in proportion to their prices", () => {
		expect(listRevenues([gel, brows], 4000)).toEqual([3200, 800]);
	});

	test("share it equally, to the cent, if all are free", () => {
		expect(
			listRevenues(
				[0, 0, 0].map((priceCents) => buildService({ priceCents })),
				1000,
			),
		).toEqual([334, 333, 333]);
	});

	test("earn by the hour over the minutes that the visits took", () => {
		const report = buildReport([
			buildServiceVisit([gel]),
			buildServiceVisit([{ ...gel, durationMin: 90 }]),
		]);
		expect(report.services[0].perHourCents).toBe(3200);
	});

	test("stay one row, under the current name, after a rename", () => {
		const renamed = { ...gel, name: "Gel set" };
		const report = buildReport([buildServiceVisit([gel]), buildServiceVisit([renamed])], {
			services: [renamed],
		});
		expect(report.services).toMatchObject([{ name: "Gel set", count: 2 }]);
	});
});

describe("clients and weekdays", () => {
	const report = buildReport([
		buildVisit("2019-05-01T10:00", { clientId: ana.id }),
		buildAppointmentAt("2027-01-05T10:00", { clientId: bea.id, status: "no_show" }),
		buildVisit("2027-02-02T10:00", { clientId: ana.id, priceCents: 9000 }),
		buildVisit("2027-02-05T10:00", { clientId: bea.id }),
		buildVisit("2027-02-12T10:00", { clientId: bea.id }),
		buildVisit("2027-03-12T10:00", { clientId: bea.id }),
	]);

	test("clients rank by what they spent in the month", () => {
		expect(report.clients).toMatchObject([
			{ id: ana.id, revenueCents: 9000, count: 1 },
			{ id: bea.id, revenueCents: 8000, count: 2 },
		]);
	});

	test("a client is new in the month of their first completed visit", () => {
		expect(report).toMatchObject({
			newClientCount: 1,
			clients: [{ isNew: false }, { isNew: true }],
		});
	});

	test("the busiest weekday has the most visits", () => {
		expect(report.weekdays).toMatchObject([
			{ weekday: 5, count: 2 },
			{ weekday: 2, count: 1 },
		]);
	});
});

test.each([
	["America/Sao_Paulo", "2027-01-31T22:00", 0],
	["Pacific/Auckland", "2027-02-01T09:00", 1],
])("in %s a first visit at %s gives February %i new clients", (zone, start, expected) => {
	setTimeZone(zone);
	const visits = [start, "2027-02-20T10:00"].map((time) => buildVisit(time, { clientId: ana.id }));
	expect(buildReport(visits).newClientCount).toBe(expected);
});

test("a visit's weekday is the local one", () => {
	setTimeZone("Pacific/Auckland");
	expect(buildReport([buildVisit("2027-02-01T09:00")]).weekdays).toMatchObject([{ weekday: 1 }]);
});

describe("the booked share of 20 working days of 8 hours", () => {
	const schedule = { owner: buildOwner({ weekHours: CLOSED_WEEKENDS }), timeOff: [buildTimeOff()] };

	test.each([
		[
			"scheduled and completed time",
			[
				["10:00", "scheduled"],
				["14:00", "completed"],
			],
			2,
		],
		[
			"no cancellation or no-show",
			[
				["10:00", "cancelled"],
				["14:00", "no_show"],
			],
			0,
		],
		[
			"no time in lunch or after closing",
			[
				["11:30", "completed"],
				["17:30", "completed"],
			],
			1,
		],
		[
			"double-booked time once",
			[
				["10:00", "scheduled"],
				["10:30", "scheduled"],
			],
			1.5,
		],
	])("counts %s", (_, bookings, expectedHours) => {
		const appointments = bookings.map(([time, status]) =>
			buildAppointmentAt(`2027-02-01T${time}`, { status }),
		);
		expect(buildReport(appointments, schedule).bookedShare).toBeCloseTo(expectedHours / 160, 10);
	});
});

test("a month without working time has no booked share", () => {
	expect(buildReport([], { timeOff: [buildTimeOff(WHOLE_DAY)] }).bookedShare).toBeNull();
});
