import { randomUUID } from "node:crypto";
import { planDeletion } from "../../src/appointments/booking";
import { namesOfLines } from "../../src/appointments/lines";
import { movedTo } from "../../src/appointments/revise";
import { findBlockingAppointment } from "../../src/appointments/series";
import { buildLine } from "../builders";
import {
	applyPlan,
	getPlanError,
	listAppointments,
	listField,
	listStarts,
	saveBooking,
	toInstant,
} from "../helpers";
import {
	addOtherAppointment,
	art,
	brows,
	buildMove,
	buildSeries,
	editLater,
	gel,
	STARTS,
} from "./seriesHelpers";

const deleteLater = ({ book, originalRecord }) =>
	applyPlan(book, planDeletion(book, originalRecord.id, "thisAndLater"));

test.each([
	[{ fields: { notes: "Red" } }, "askScope"],
	[{ status: "cancelled" }, "askScope"],
	[{ status: "completed", earlyCompletionAgreed: true }, undefined],
	[{ status: "no_show" }, undefined],
	[{ fields: {} }, undefined],
])("the question for %j is %s", (request, expected) => {
	const { book, originalRecord } = buildSeries();
	expect(getPlanError(book, { originalRecord, ...request })?.kind).toBe(expected);
});

test("editing the last date asks nothing", () => {
	const { book } = buildSeries();
	expect(
		getPlanError(book, { originalRecord: listAppointments(book)[3], fields: { notes: "Red" } }),
	).toBeUndefined();
});

describe("this one", () => {
	test("moves alone", () => {
		const { book, originalRecord } = buildSeries();
		expect(
			listStarts(
				saveBooking(book, { originalRecord, scope: "thisOne", ...buildMove("2027-03-12T14:00") }),
			),
		).toEqual(STARTS.with(1, "2027-03-12T14:00"));
	});

	test("cannot move onto the next date", () => {
		const { book, originalRecord } = buildSeries();
		expect(
			getPlanError(book, { originalRecord, scope: "thisOne", ...buildMove(STARTS[2]) }).kind,
		).toBe("clash");
	});

	test("is deleted alone", () => {
		const { book, originalRecord } = buildSeries();
		expect(listStarts(applyPlan(book, planDeletion(book, originalRecord.id, "thisOne")))).toEqual(
			STARTS.toSpliced(1, 1),
		);
	});
});

describe("moving this and later ones", () => {
	test("gives each the new weekday and local time across a clock change", () => {
		setTimeZone("America/New_York");
		expect(listStarts(editLater(buildSeries(), buildMove("2027-03-11T14:00")))).toEqual([
			STARTS[0],
			"2027-03-11T14:00",
			"2027-03-18T14:00",
			"2027-03-25T14:00",
		]);
	});

	test("to another weekday keeps a time that one date was given", () => {
		const series = buildSeries({ 2: { start: "2027-03-19T15:00" } });
		expect(listStarts(editLater(series, buildMove("2027-03-11T10:00")))[2]).toBe(
			"2027-03-18T15:00",
		);
	});

	test.each(["completed", "cancelled", "no_show"])("leaves a %s date where it is", (status) => {
		expect(
			listStarts(editLater(buildSeries({ 2: { status } }), buildMove("2027-03-12T14:00"))),
		).toEqual([STARTS[0], "2027-03-12T14:00", STARTS[2], "2027-03-26T14:00"]);
	});

	test("by the series' own interval does not clash with itself", () => {
		expect(listStarts(editLater(buildSeries(), buildMove(STARTS[2])))).toEqual([
			STARTS[0],
			STARTS[2],
			STARTS[3],
			"2027-04-02T10:00",
		]);
	});

	test("by the series' own interval shows no clash before the scope is chosen", () => {
		const { book, originalRecord } = buildSeries();
		const moved = movedTo(originalRecord, toInstant(STARTS[2]));
		expect(findBlockingAppointment(book.appointments, originalRecord, moved)).toBeUndefined();
	});

	test.each(["10:00", "14:00", "16:00"])(
		"from a one-off Thursday at %s to Friday at 14:00 keeps the rest on Fridays",
		(time) => {
			const series = buildSeries({ 1: { start: `2027-03-11T${time}` } });
			expect(listStarts(editLater(series, buildMove("2027-03-12T14:00")))).toEqual([
				STARTS[0],
				"2027-03-12T14:00",
				"2027-03-19T14:00",
				"2027-03-26T14:00",
			]);
		},
	);

	test("to another time on a one-off Thursday keeps the rest on Fridays", () => {
		const series = buildSeries({ 1: { start: "2027-03-11T10:00" } });
		expect(listStarts(editLater(series, buildMove("2027-03-11T14:00")))[2]).toBe(
			"2027-03-19T14:00",
		);
	});

	test("to Wednesdays brings a later one-off Thursday to its Wednesday", () => {
		const series = buildSeries({ 2: { start: "2027-03-18T10:00" } });
		expect(listStarts(editLater(series, buildMove("2027-03-10T10:00")))[2]).toBe(
			"2027-03-17T10:00",
		);
	});
});

describe("editing this and later ones", () => {
	const buildLongerVisit = ({ originalRecord }) => ({
		fields: { services: [{ ...originalRecord.services[0], durationMin: 75 }] },
	});

	test("changes only the edited field", () => {
		const book = editLater(buildSeries({ 2: { notes: "Wedding" } }), {
			fields: { customPriceCents: 3000 },
		});
		expect(listField(book, "priceCents")).toEqual([4000, 3000, 3000, 3000]);
		expect(listField(book, "notes")).toEqual([null, null, "Wedding", null]);
	});

	test("keeps a date's own note", () => {
		const book = editLater(buildSeries({ 2: { notes: "Wedding" } }), { fields: { notes: "Red" } });
		expect(listField(book, "notes")).toEqual([null, "Red", "Wedding", "Red"]);
	});

	test.each([
		["price", { priceCents: 0, customPrice: true }, 0],
		["services", { services: [buildLine(gel), buildLine(art)] }, 5500],
	])("keeps the price of a date that has its own %s", (_, fields, expected) => {
		const book = editLater(buildSeries({ 2: fields }), { fields: { customPriceCents: 3000 } });
		expect(listField(book, "priceCents")).toEqual([4000, 3000, expected, 3000]);
	});

	test("does not move a date in the hour that the clocks repeat", () => {
		setTimeZone("America/New_York");
		const start = "2027-11-07T06:30:00.000Z";
		expect(
			listField(editLater(buildSeries({ 3: { start } }), { fields: { notes: "Red" } }), "start")[3],
		).toBe(start);
	});

	test("carries changed minutes on", () => {
		const series = buildSeries();
		const services = listField(editLater(series, buildLongerVisit(series)), "services");
		expect(services.map(([line]) => line.durationMin)).toEqual([60, 75, 75, 75]);
	});

	test("keeps the price snapshot of a later date when minutes change", () => {
		const series = buildSeries({ 3: { services: [buildLine({ ...gel, priceCents: 5000 })] } });
		expect(listField(editLater(series, buildLongerVisit(series)), "priceCents")).toEqual([
			4000, 4000, 4000, 5000,
		]);
	});

	test("swaps a service except on a date that has its own services", () => {
		const series = buildSeries({ 2: { services: [buildLine(gel), buildLine(art)] } });
		const book = editLater(series, { fields: { services: [buildLine(brows)] } });
		expect(listField(book, "services").map(namesOfLines)).toEqual([
			"Gel nails",
			"Brows",
			"Gel nails, Nail art",
			"Brows",
		]);
	});

	test("does not add a service twice to a date that has it", () => {
		const series = buildSeries({ 2: { services: [buildLine(gel), buildLine(art)] } });
		const book = editLater(series, {
			fields: { services: [...series.originalRecord.services, buildLine(art)] },
		});
		expect(listField(book, "priceCents")).toEqual([4000, 5500, 5500, 5500]);
	});

	test("gives the edited services to a date that would have none left", () => {
		const series = buildSeries({ 1: { services: [buildLine(gel), buildLine(art)] } });
		const book = editLater(series, {
			fields: { services: series.originalRecord.services.slice(1) },
		});
		expect(listField(book, "priceCents")).toEqual([4000, 1500, 1500, 1500]);
	});

	test("lists a date that no longer fits", () => {
		const series = addOtherAppointment(buildSeries(), "2027-03-19T11:00");
		const request = {
			originalRecord: series.originalRecord,
			scope: "thisAndLater",
			...buildLongerVisit(series),
		};
		expect(getPlanError(series.book, request).placement.conflicts).toMatchObject([
			{ appointment: { start: toInstant(STARTS[2]) }, reason: { kind: "clash" } },
		]);
	});
});

test("cancelling this and later ones leaves earlier dates and completed visits", () => {
	const book = editLater(buildSeries({ 2: { status: "completed" } }), { status: "cancelled" });
	expect(listField(book, "status")).toEqual(["scheduled", "cancelled", "completed", "cancelled"]);
});

describe("deleting this and later ones", () => {
	test.each(["completed", "no_show"])("keeps a %s date, which the figures count", (status) => {
		expect(listStarts(deleteLater(buildSeries({ 2: { status } })))).toEqual([STARTS[0], STARTS[2]]);
	});

	test("clears cancelled dates", () => {
		expect(listStarts(deleteLater(buildSeries({ 2: { status: "cancelled" } })))).toEqual([
			STARTS[0],
		]);
	});

	test("leaves another series alone", () => {
		expect(listStarts(deleteLater(buildSeries({ 3: { seriesId: randomUUID() } })))).toEqual([
			STARTS[0],
			STARTS[3],
		]);
	});
});
