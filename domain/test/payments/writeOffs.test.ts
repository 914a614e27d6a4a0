import { randomUUID } from "node:crypto";
import { summarizeBooking } from "../../src/appointments/bookingResult";
import { planUndo } from "../../src/appointments/undo";
import { invertChanges } from "../../src/book/changes";
import { earningsIn } from "../../src/finance/profit";
import { planFee } from "../../src/payments/accountEntries";
import { getAccount, getDebtorIds, sumBalancesBefore } from "../../src/payments/accounts";
import { planProductSale, planSaleDeletion } from "../../src/payments/productSales";
import { buildAppointment, buildBook, buildClient, createEditContext } from "../builders";
import { applyPlan, buildVisit, putRecord, toInstant } from "../helpers";
import {
	addDeposit,
	addEntry,
	CUTICLE_OIL,
	deleteAppointment,
	editCheckout,
	getError,
	NOW,
	refundVisit,
	runPlanners,
	saveAppointment,
} from "./helpers";

const clients = [buildClient(), buildClient({ name: "Bea Test" })];
const [ana, bea] = clients;
const unpaidVisit = buildVisit("2026-12-20T10:00", { clientId: ana.id, paysLater: true });
const appointment = buildAppointment({ clientId: ana.id, start: "2027-01-08T10:00" });
const plainBook = buildBook({ clients, appointments: [appointment] });
const owingBook = putRecord(plainBook, "appointments", unpaidVisit);
const writtenOffBook = runPlanners(owingBook, [addEntry(ana, "writeOff", 4000)]);

const getFigures = (book) => ({
	balanceCents: getAccount(book, ana.id).balanceCents,
	writeOffsCents: earningsIn(book, "2027-01").writeOffsCents,
});

test.each([
	["deleted", deleteAppointment(unpaidVisit), 0],
	["reopened", saveAppointment(unpaidVisit, { status: "scheduled" }), 0],
	["given to another client", saveAppointment(unpaidVisit, { fields: { clientId: bea.id } }), 0],
	["corrected to paid", editCheckout(unpaidVisit, { remainderMethod: "card" }), 0],
	["discounted", editCheckout(unpaidVisit, { customPriceCents: 2500 }), 2500],
	["given a note", editCheckout(unpaidVisit, { visitNote: "Red" }), 4000],
])("a written-off visit that is %s leaves no credit", (_title, planner, writeOffsCents) => {
	expect(getFigures(runPlanners(writtenOffBook, [planner]))).toEqual({
		balanceCents: 0,
		writeOffsCents,
	});
});

test("what the client paid of a deleted, partly written-off visit becomes credit", () => {
	const book = runPlanners(owingBook, [
		addEntry(ana, "debtPayment", 2500),
		addEntry(ana, "writeOff", 1500),
		deleteAppointment(unpaidVisit),
	]);
	expect(getFigures(book)).toEqual({ balanceCents: 2500, writeOffsCents: 0 });
});

test("a write-off stays when a later unpaid visit is deleted", () => {
	const laterVisit = buildVisit("2027-01-20T10:00", { clientId: ana.id, paysLater: true });
	const book = runPlanners(putRecord(writtenOffBook, "appointments", laterVisit), [
		deleteAppointment(laterVisit),
	]);
	expect(getFigures(book)).toEqual({ balanceCents: 0, writeOffsCents: 4000 });
});

test("a write-off stays when a fee that a deposit paid is dropped", () => {
	const book = runPlanners(writtenOffBook, [
		addDeposit(appointment, 1500),
		saveAppointment(appointment, { status: "no_show", depositOutcome: "fee" }),
		(current) => planFee(current, appointment.id, null),
	]);
	expect(getFigures(book)).toEqual({ balanceCents: 1500, writeOffsCents: 4000 });
});

test("a written-off fee leaves no credit when its appointment is deleted", () => {
	const book = runPlanners(plainBook, [
		saveAppointment(appointment, { status: "no_show" }),
		(current) => planFee(current, appointment.id, 1000),
		addEntry(ana, "writeOff", 1000),
		deleteAppointment(appointment),
	]);
	expect(getFigures(book)).toEqual({ balanceCents: 0, writeOffsCents: 0 });
});

test("a written-off product sale leaves no credit when it is deleted", () => {
	const sale = { ...CUTICLE_OIL, id: randomUUID(), method: "account", clientId: ana.id };
	const book = runPlanners(plainBook, [
		(current, context) => planProductSale(current, context, sale),
		addEntry(ana, "writeOff", 800),
		(current) => planSaleDeletion(current, sale.id),
	]);
	expect(getFigures(book)).toEqual({ balanceCents: 0, writeOffsCents: 0 });
});

test("a written-off visit has nothing to refund", () => {
	expect(getError(writtenOffBook, refundVisit(unpaidVisit, 100))).toEqual({
		amountCents: "exceedsRefundable",
	});
});

test("Undo of a reopening restores the write-off", () => {
	const context = createEditContext(NOW);
	const request = { originalRecord: unpaidVisit, status: "scheduled" };
	const plan = saveAppointment(unpaidVisit, request)(writtenOffBook, context);
	const reopenedBook = applyPlan(writtenOffBook, plan);
	const { undo } = summarizeBooking(reopenedBook, request, invertChanges(writtenOffBook, plan));
	const book = applyPlan(reopenedBook, planUndo(reopenedBook, reopenedBook, undo, context.now));
	expect(getFigures(book)).toEqual({ balanceCents: 0, writeOffsCents: 4000 });
});

describe("a debt that one device writes off", () => {
	/** Applies both plans, each made without the other. */
	function mergeWithWriteOff(book, planner, now = NOW) {
		const plan = planner(book, createEditContext(now));
		return applyPlan(runPlanners(book, [addEntry(ana, "writeOff", 4000)]), plan);
	}
	const deletedBook = mergeWithWriteOff(owingBook, deleteAppointment(unpaidVisit));

	test.each([
		["deletes", deleteAppointment(unpaidVisit), NOW, 0],
		["collects earlier", addEntry(ana, "debtPayment", 4000), "2027-01-10T10:00", 0],
		["collects in a later month", addEntry(ana, "debtPayment", 4000), "2027-02-02T10:00", 0],
		["collects in part", addEntry(ana, "debtPayment", 2500), NOW, 1500],
	])("and another %s leaves no credit", (_title, planner, now, writeOffsCents) => {
		expect(getFigures(mergeWithWriteOff(owingBook, planner, now))).toEqual({
			balanceCents: 0,
			writeOffsCents,
		});
	});

	test("and another deletes leaves a held deposit whole", () => {
		const depositedBook = runPlanners(owingBook, [addDeposit(appointment, 1500)]);
		const book = mergeWithWriteOff(depositedBook, deleteAppointment(unpaidVisit));
		expect(getFigures(book)).toEqual({ balanceCents: 1500, writeOffsCents: 0 });
	});

	test("and another deletes adds nothing to the credit held", () => {
		expect(sumBalancesBefore(deletedBook, toInstant("2027-02-01T00:00")).creditCents).toBe(0);
	});

	test("and another deletes does not settle a later debt", () => {
		const start = "2027-03-01T10:00";
		const fields = { clientId: ana.id, paysLater: true, updatedAt: toInstant(start) };
		const book = putRecord(deletedBook, "appointments", buildVisit(start, fields));
		expect([...getDebtorIds(book)]).toEqual([ana.id]);
	});
});
