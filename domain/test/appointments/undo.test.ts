import { planBooking, planDeletion } from "../../src/appointments/booking";
import { movedTo } from "../../src/appointments/revise";
import { planUndo } from "../../src/appointments/undo";
import { invertChanges } from "../../src/book/changes";
import { buildBook, buildClient, createEditContext } from "../builders";
import { applyPlan, buildAppointmentAt, listAppointments, putRecord, toInstant } from "../helpers";

const ana = buildClient();
const originalRecord = buildAppointmentAt("2027-01-07T10:00", { clientId: ana.id });
const original = buildBook({ clients: [ana], appointments: [originalRecord] });
const plans = {
	move: planBooking(original, createEditContext(), {
		originalRecord,
		fields: { start: toInstant("2027-02-01T14:00") },
	}),
	cancellation: planBooking(original, createEditContext(), { originalRecord, status: "cancelled" }),
	deletion: planDeletion(original, originalRecord.id, "thisOne"),
};

/** Applies `plan`, then `interleave`, and plans the undo of `plan`. */
function attemptUndo(plan, interleave = (book) => book) {
	const afterAction = applyPlan(original, plan);
	const book = interleave(afterAction);
	return {
		book,
		undo: planUndo(book, afterAction, invertChanges(original, plan), createEditContext().now),
	};
}

const updateOpened = (fields) => (book) =>
	putRecord(book, "appointments", { ...book.appointments.get(originalRecord.id), ...fields });

describe.each(Object.entries(plans))("undoing a %s", (_, plan) => {
	test("restores the appointment", () => {
		const { book, undo } = attemptUndo(plan);
		expect(listAppointments(applyPlan(book, undo))).toEqual([originalRecord]);
	});

	test("is blocked once its slot is taken", () => {
		const conflictingAppointment = buildAppointmentAt("2027-01-07T10:30");
		const { undo } = attemptUndo(plan, (book) =>
			putRecord(book, "appointments", conflictingAppointment),
		);
		expect(undo.error).toMatchObject({ kind: "clash", clash: { conflictingAppointment } });
	});
});

test.each(["move", "cancellation"])("undoing a %s keeps a later edit of another field", (name) => {
	const { book, undo } = attemptUndo(plans[name], updateOpened({ notes: "Red" }));
	expect(listAppointments(applyPlan(book, undo))).toEqual([{ ...originalRecord, notes: "Red" }]);
});

test.each([
	["moved again", updateOpened(movedTo(originalRecord, toInstant("2027-02-02T09:00")))],
	["completed", updateOpened({ status: "completed" })],
	["deleted", (book) => applyPlan(book, plans.deletion)],
])("undoing a move is refused once the appointment was %s", (_, interleave) => {
	expect(attemptUndo(plans.move, interleave).undo.error).toEqual({ kind: "changedSince" });
});

test("undo still works after a sync has changed only updatedAt", () => {
	const updatedAt = toInstant("2027-01-07T08:01");
	const { book, undo } = attemptUndo(plans.move, updateOpened({ updatedAt }));
	expect(listAppointments(applyPlan(book, undo))).toEqual([{ ...originalRecord, updatedAt }]);
});
