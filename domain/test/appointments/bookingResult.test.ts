import { planBooking } from "../../src/appointments/booking";
import { summarizeBooking } from "../../src/appointments/bookingResult";
import { planUndo } from "../../src/appointments/undo";
import { invertChanges } from "../../src/book/changes";
import { createEditContext } from "../builders";
import { applyPlan, listAppointments, listStarts, toInstant } from "../helpers";
import { addOtherAppointment, buildMove, buildSeries, buildSeriesEdit } from "./seriesHelpers";

/** Saves `request`. Returns its summary, and the book after the summary's undo. */
function saveAndUndo(book, request) {
	const context = createEditContext("2027-03-12T08:00");
	const plan = planBooking(book, context, request);
	const saved = applyPlan(book, plan);
	const result = summarizeBooking(saved, request, invertChanges(book, plan));
	return { result, undone: applyPlan(saved, planUndo(saved, saved, result.undo, context.now)) };
}

const series = buildSeries();
const { book, originalRecord } = series;

test("undoing a move keeps the note and price that were saved with it", () => {
	const fields = { start: toInstant("2027-03-12T14:00"), notes: "Red", customPriceCents: 3000 };
	const { undone } = saveAndUndo(book, { originalRecord, fields, scope: "thisOne" });
	expect(listAppointments(undone)[1]).toEqual({
		...originalRecord,
		notes: "Red",
		priceCents: 3000,
		customPrice: true,
	});
});

test("undoing a completion keeps the note that was saved with it", () => {
	const request = { originalRecord, fields: { notes: "Red" }, status: "completed" };
	const { undone } = saveAndUndo(book, request);
	expect(listAppointments(undone)[1]).toEqual({ ...originalRecord, notes: "Red" });
});

test("a cancellation of this and later dates reports their count", () => {
	const { result } = saveAndUndo(book, buildSeriesEdit(series, { status: "cancelled" }));
	expect(result).toMatchObject({ action: "cancelled", count: 3 });
});

describe("a series move with one date kept and one removed", () => {
	const crowded = ["2027-03-19T14:00", "2027-03-26T14:00"].reduce(addOtherAppointment, series);
	const decisions = [{ action: "keep" }, { action: "omit" }];
	const request = buildSeriesEdit(crowded, buildMove("2027-03-12T14:00"), decisions);
	const { result, undone } = saveAndUndo(crowded.book, request);

	test("reports each count", () => {
		expect(result).toMatchObject({ action: "moved", count: 1, keptCount: 1, omittedCount: 1 });
	});

	test("is undone with the removed date", () => {
		expect(listStarts(undone)).toEqual(listStarts(crowded.book));
	});
});

test("undoing a series move restores a pattern that was derived", () => {
	const { undone } = saveAndUndo(book, buildSeriesEdit(series, buildMove("2027-03-11T14:00")));
	expect(undone.seriesPatterns.all()).toMatchObject([{ start: toInstant("2027-03-05T10:00") }]);
});

describe("moving a completed visit", () => {
	const visit = buildSeries({
		1: { status: "completed", completedAt: toInstant("2027-03-12T07:00") },
	});
	const request = { originalRecord: visit.originalRecord, ...buildMove("2027-03-10T10:00") };
	const { result, undone } = saveAndUndo(visit.book, request);

	test("moves the time at which it used its supplies", () => {
		expect(result.appointment.completedAt).toBe(toInstant("2027-03-10T10:00"));
	});

	test("is undone with that time", () => {
		expect(listAppointments(undone)[1]).toEqual(visit.originalRecord);
	});
});
