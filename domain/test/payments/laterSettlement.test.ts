import { listDebtors } from "../../src/payments/accounts";
import { getLaterSettlement, NO_SETTLEMENT } from "../../src/payments/laterSettlement";
import { getRefundableCents } from "../../src/payments/refunds";
import { buildAppointment, buildBook, buildClient } from "../builders";
import { buildVisit, putRecord } from "../helpers";
import {
	addDeposit,
	addEntry,
	addProduct,
	completeVisit,
	editCheckout,
	runPlanners,
	saveAppointment,
} from "./helpers";

const ana = buildClient();
const visit = buildVisit("2026-12-20T10:00", { clientId: ana.id, paysLater: true });
const next = buildAppointment({ clientId: ana.id, start: "2027-01-08T10:00" });
const owingBook = buildBook({ clients: [ana], appointments: [visit, next] });

const getSettlement = (book, { id } = visit) =>
	getLaterSettlement(book, [book.appointments.get(id)]);
const leaveNextUnpaid = [completeVisit(next), editCheckout(next, { remainderMethod: "account" })];

test.each([
	["nothing", [], 0, 0],
	["a part payment", [addEntry(ana, "debtPayment", 2500)], 2500, 0],
	["a payment above the debt", [addEntry(ana, "debtPayment", 5000)], 4000, 0],
	[
		"a payment that covers a product too",
		[addProduct(visit), addEntry(ana, "debtPayment", 4500)],
		4500,
		0,
	],
	[
		"a payment and a write-off",
		[addEntry(ana, "debtPayment", 2500), addEntry(ana, "writeOff", 1500)],
		2500,
		1500,
	],
	[
		"a collection with the next visit",
		[completeVisit(next), editCheckout(next, { debtCents: 3000, remainderMethod: "cash" })],
		3000,
		0,
	],
	["a deposit that is held", [addDeposit(next, 1500)], 0, 0],
	[
		"a deposit that is left as credit",
		[
			addDeposit(next, 1500),
			saveAppointment(next, { status: "cancelled", depositOutcome: "credit" }),
		],
		1500,
		0,
	],
])("the settlement of an unpaid visit after %s", (_title, planners, paidCents, writtenOffCents) => {
	expect(getSettlement(runPlanners(owingBook, planners))).toEqual({ paidCents, writtenOffCents });
});

test("a payment settles the oldest visit first", () => {
	const book = runPlanners(owingBook, [...leaveNextUnpaid, addEntry(ana, "debtPayment", 5000)]);
	expect([visit, next].map((each) => getSettlement(book, each).paidCents)).toEqual([4000, 1000]);
});

test("a write-off stays with the visit that was owed when it was made", () => {
	const book = runPlanners(
		runPlanners(owingBook, [addEntry(ana, "writeOff", 4000)], "2027-01-08T09:00"),
		[...leaveNextUnpaid, addEntry(ana, "debtPayment", 4000)],
		"2027-01-08T12:00",
	);
	expect(getSettlement(book, next)).toEqual({ paidCents: 4000, writtenOffCents: 0 });
});

describe("an old debt on a bill that is left unpaid", () => {
	const book = runPlanners(owingBook, [
		...leaveNextUnpaid,
		editCheckout(next, { debtCents: 4000 }),
	]);

	test("is not settled", () => {
		expect([visit, next].map((each) => getSettlement(book, each))).toEqual([
			NO_SETTLEMENT,
			NO_SETTLEMENT,
		]);
	});

	test.each([
		["a part payment", [addEntry(ana, "debtPayment", 2500)], 2500, 0],
		["a payment of the whole bill", [addEntry(ana, "debtPayment", 8000)], 8000, 0],
		["a write-off of the whole bill", [addEntry(ana, "writeOff", 8000)], 0, 8000],
		[
			"a payment of what a split left",
			[
				editCheckout(next, { splitParts: [{ method: "cash", amountCents: 5000 }] }),
				addEntry(ana, "debtPayment", 3000),
			],
			3000,
			0,
		],
	])("is settled by %s", (_title, planners, paidCents, writtenOffCents) => {
		expect(getSettlement(runPlanners(book, planners), next)).toEqual({
			paidCents,
			writtenOffCents,
		});
	});

	test("stays paid when a later visit is left unpaid", () => {
		const paidBook = runPlanners(book, [addEntry(ana, "debtPayment", 8000)]);
		const later = buildVisit("2027-01-20T10:00", { clientId: ana.id, paysLater: true });
		const laterBook = putRecord(paidBook, "appointments", { ...later, updatedAt: later.end });
		expect(getSettlement(laterBook, next).paidCents).toBe(8000);
	});
});

test("a visit that is written off before its start cannot be refunded", () => {
	const earlyVisit = buildVisit("2027-01-12T20:00", { clientId: ana.id, paysLater: true });
	const book = runPlanners(putRecord(owingBook, "appointments", earlyVisit), [
		addEntry(ana, "writeOff", 8000),
	]);
	expect(getRefundableCents(book, { appointmentId: earlyVisit.id })).toBe(0);
});

describe("a deposit that pays for the next visit", () => {
	const book = runPlanners(owingBook, [addDeposit(next, 4000), completeVisit(next)]);

	test("settles nothing of the unpaid one", () => {
		expect(getSettlement(book)).toEqual(NO_SETTLEMENT);
	});

	test("does not make the unpaid one refundable", () => {
		expect(getRefundableCents(book, { appointmentId: visit.id })).toBe(0);
	});

	test("does not change the date of the debt", () => {
		expect(listDebtors(book)).toMatchObject([{ debtCents: 4000, since: visit.start }]);
	});
});
