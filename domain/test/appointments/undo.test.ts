import { planBooking, planDeletion } from "../../src/appointments/booking";
import { planUndo } from "../../src/appointments/undo";
import { inverseOf } from "../../src/book/changes";
import { aBook, contextAt } from "../builders";
import { applyPlan, buildAppointment, listAppointments, putRecord, toInstant } from "../helpers";

const opened = buildAppointment("2027-01-07T10:00");
const original = aBook({ appointments: [opened] });
const plans = {
	move: planBooking(original, contextAt(), {
		opened,
		fields: { start: toInstant("2027-02-01T14:00") },
	}),
	cancellation: planBooking(original, contextAt(), { opened, status: "cancelled" }),
	deletion: planDeletion(original, opened.id, "thisOne"),
};

/** Applies `plan`, then `interleave`, and plans the undo of `plan`. */
function attemptUndo(plan, interleave = (book) => book) {
	const afterAction = applyPlan(original, plan);
	const book = interleave(afterAction);
	return { book, undo: planUndo(book, afterAction, inverseOf(original, plan)) };
}

const updateOpened = (fields) => (book) =>
	putRecord(book, "appointments", { ...book.appointments.get(opened.id), ...fields });

describe.each(Object.entries(plans))("undoing a %s", (_, plan) => {
	test("restores the appointment", () => {
		const { book, undo } = attemptUndo(plan);
		expect(listAppointments(applyPlan(book, undo))).toEqual([opened]);
	});

	test("is blocked once its slot is taken", () => {
		const holder = buildAppointment("2027-01-07T10:30");
		const { undo } = attemptUndo(plan, (book) => putRecord(book, "appointments", holder));
		expect(undo.refused).toMatchObject({ kind: "clash", clash: { holder } });
	});
});

test("undo does not erase a later edit", () => {
	expect(attemptUndo(plans.move, updateOpened({ notes: "Red" })).undo.refused).toEqual({
		kind: "changedSince",
	});
});

test("undo still works after a sync has changed only updatedAt", () => {
	const { book, undo } = attemptUndo(
		plans.move,
		updateOpened({ updatedAt: toInstant("2027-01-07T08:01") }),
	);
	expect(listAppointments(applyPlan(book, undo))).toEqual([opened]);
});
