import { planBooking, planDeletion } from "../../src/appointments/booking";
import { planUndo } from "../../src/appointments/undo";
import { invertChanges } from "../../src/book/changes";
import { planClientDeletion } from "../../src/clients/clients";
import { buildBook, createEditContext } from "../builders";
import { applyPlan, buildAppointmentAt, getPlanError, listField, saveBooking } from "../helpers";
import { ana, buildExtension, buildMove, buildSeries } from "./seriesHelpers";

const context = createEditContext();
const past = buildAppointmentAt("2027-01-04T10:00", { clientId: ana.id });
const upcoming = buildAppointmentAt("2027-01-20T10:00", { clientId: ana.id });
const cancelled = buildAppointmentAt("2027-01-21T10:00", { clientId: ana.id, status: "cancelled" });
const original = buildBook({ clients: [ana], appointments: [past, upcoming, cancelled] });
const deleteAna = (book) => applyPlan(book, planClientDeletion(book, ana.id, context.now));

describe("saving an appointment that was deleted while it was open", () => {
	const book = applyPlan(original, planDeletion(original, upcoming.id, "thisOne"));
	const request = { originalRecord: upcoming, fields: { notes: "Red" } };

	test("asks first", () => {
		expect(getPlanError(book, request)).toEqual({ kind: "askRecreation" });
	});

	test("recreates it once the owner agrees", () => {
		const saved = saveBooking(book, { ...request, recreationAgreed: true });
		expect(listField(saved, "notes")).toEqual([null, "Red", null]);
	});
});

describe("after a client is deleted", () => {
	const book = deleteAna(original);

	test.each([
		["recreating her appointment", { originalRecord: upcoming, recreationAgreed: true }],
		["moving a past one to the future", { originalRecord: past, ...buildMove("2027-02-01T10:00") }],
		["rescheduling a cancelled one", { originalRecord: cancelled, status: "scheduled" }],
		["repeating a past one", { originalRecord: past, repeat: { everyWeeks: 1, months: 1 } }],
	])("%s is refused", (_, request) => {
		expect(getPlanError(book, request)).toEqual({ kind: "clientDeleted" });
	});

	test("extending her series is refused", () => {
		const series = buildSeries();
		const request = buildExtension(series.book, series.originalRecord);
		expect(getPlanError(deleteAna(series.book), request)).toEqual({ kind: "clientDeleted" });
	});

	test.each([
		["deletion", planDeletion(original, upcoming.id, "thisOne")],
		[
			"cancellation",
			planBooking(original, context, { originalRecord: upcoming, status: "cancelled" }),
		],
	])("undoing an earlier %s is refused", (_, plan) => {
		const afterAction = applyPlan(original, plan);
		const undo = invertChanges(original, plan);
		expect(planUndo(deleteAna(afterAction), afterAction, undo, context.now).error).toEqual({
			kind: "clientDeleted",
		});
	});

	test("her past appointment can still be completed", () => {
		expect(getPlanError(book, { originalRecord: past, status: "completed" })).toBeUndefined();
	});

	test("her cancelled appointment can be rescheduled for a new client", () => {
		const newClient = { name: "Bea", phone: "" };
		const request = { originalRecord: cancelled, status: "scheduled", newClient };
		expect(getPlanError(book, request)).toBeUndefined();
	});
});
