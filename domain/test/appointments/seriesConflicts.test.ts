import { findFreeTimesOnBothSides } from "../../src/appointments/freeTimes";
import { getDefaultDecisions, planPlacement } from "../../src/appointments/seriesConflicts";
import { applyChanges } from "../../src/book/changes";
import { toLocalDate } from "../../src/calendar/days";
import { buildBook, buildLine, buildTimeOff } from "../builders";
import { getPlanError, listAppointments, listStarts, toInstant, WHOLE_DAY } from "../helpers";
import {
	addOtherAppointment,
	art,
	buildMove,
	buildSeries,
	buildSeriesEdit,
	editLater,
	STARTS,
} from "./seriesHelpers";

const NOW = toInstant("2027-01-07T08:00");
const moveTo = (start) => ({ action: "move", start: toInstant(start) });

describe("a series moved to 14:00, whose last date is taken then", () => {
	const series = addOtherAppointment(buildSeries(), "2027-03-26T14:30");
	const move = buildMove("2027-03-12T14:00");
	const getError = (decisions) =>
		getPlanError(series.book, buildSeriesEdit(series, move, decisions));

	test("keeps that date by default", () => {
		const { conflicts } = getError([]).placement;
		expect(Object.values(getDefaultDecisions(conflicts))).toEqual([{ action: "keep" }]);
	});

	test("gives a kept date the new price at its old time", () => {
		const edit = { fields: { ...move.fields, customPriceCents: 3000 } };
		expect(listAppointments(editLater(series, edit, [{ action: "keep" }]))[3]).toMatchObject({
			start: toInstant(STARTS[3]),
			priceCents: 3000,
		});
	});

	test("deletes an omitted date", () => {
		expect(listStarts(editLater(series, move, [{ action: "omit" }])).slice(2)).toEqual([
			"2027-03-19T14:00",
			"2027-03-26T14:30",
		]);
	});

	test("asks again about a move without a time", () => {
		expect(getError([{ action: "move", start: null }]).kind).toBe("askDates");
	});

	test("asks again, with the decisions kept, about a move onto the series itself", () => {
		const decision = moveTo("2027-03-19T14:00");
		expect(Object.values(getError([decision]).decisions)).toEqual([decision]);
	});

	test("accepts a move to a time that the series vacates", () => {
		expect(listStarts(editLater(series, move, [moveTo(STARTS[2])]))).toContain(STARTS[2]);
	});
});

test("every time offered for a date in a holiday can be saved", () => {
	const { book, originalRecord } = buildSeries();
	const holiday = buildTimeOff({ firstDay: "2027-03-13", lastDay: "2027-03-25", ...WHOLE_DAY });
	const series = { originalRecord, book: { ...book, timeOff: book.timeOff.addRecords([holiday]) } };
	const move = buildMove("2027-03-12T14:00");
	const { placement } = getPlanError(series.book, buildSeriesEdit(series, move));

	const offeredStarts = findFreeTimesOnBothSides(
		applyChanges(series.book, planPlacement(placement, {})),
		{ ...placement.conflicts[0].appointment, minutes: 60 },
		NOW,
	);
	const errors = offeredStarts.map((start) =>
		getPlanError(series.book, buildSeriesEdit(series, move, [{ action: "move", start }])),
	);
	expect(errors).toEqual([undefined, undefined, undefined, undefined]);
});

test("offered times lie on both sides of a date near the start of a holiday", () => {
	const holiday = buildTimeOff({ firstDay: "2027-03-11", lastDay: "2027-03-25", ...WHOLE_DAY });
	const query = { start: toInstant(STARTS[1]), minutes: 60, services: [] };
	expect(
		findFreeTimesOnBothSides(buildBook({ timeOff: [holiday] }), query, NOW).map(toLocalDate),
	).toEqual(["2027-03-10", "2027-03-10", "2027-03-26", "2027-03-26"]);
});

describe("a taken date whose old time the previous date takes over", () => {
	const series = addOtherAppointment(buildSeries(), "2027-04-02T10:30");
	const getError = (decisions) =>
		getPlanError(series.book, buildSeriesEdit(series, buildMove(STARTS[2]), decisions));

	test("has no default decision", () => {
		expect(getDefaultDecisions(getError([]).placement.conflicts)).toEqual({});
	});

	test("cannot be kept", () => {
		expect(getError([{ action: "keep" }]).kind).toBe("askDates");
	});
});

test("a kept date with no room for an added service keeps its services and takes the note", () => {
	const series = addOtherAppointment(buildSeries(), "2027-03-19T11:00");
	const fields = { services: [...series.originalRecord.services, buildLine(art)], notes: "Red" };
	expect(listAppointments(editLater(series, { fields }, [{ action: "keep" }]))[2]).toMatchObject({
		end: toInstant("2027-03-19T11:00"),
		priceCents: 4000,
		notes: "Red",
	});
});
