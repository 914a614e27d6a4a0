import { planBooking } from "../../src/appointments/booking";
import { summarizeBooking } from "../../src/appointments/bookingResult";
import { planUndo } from "../../src/appointments/undo";
import { inverseOf } from "../../src/book/changes";
import { createEditContext } from "../builders";
import { applyPlan, listAppointments, listStarts, toInstant } from "../helpers";
import { addOtherAppointment, buildMove, buildSeries, buildSeriesEdit } from "./seriesHelpers";

/** Saves `request`. Returns its summary, and the book after the summary's undo. */
function saveAndUndo(book, request) {
	const context = createEditContext("2027-03-12T08:00");
	const plan = planBooking(book, context, request);
	const saved = applyPlan(book, plan);
	const result = summarizeBooking(saved, request, inverseOf(book, plan));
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
