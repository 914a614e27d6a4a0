import { getAccount } from "../../src/payments/accounts";
import { putRecord, toInstant } from "../helpers";
import {
	addEntry,
	completeVisit,
	deleteAppointment,
	editCheckout,
	getError,
	getTill,
	getTips,
	refundVisit,
	runPlanners,
	saveAppointment,
} from "./helpers";
import { ana, DAY, PAID_TILL, paidBook, plainBook, saveVisit, visit } from "./visitFixtures";

describe.each([
	[
		"reopening",
		(paymentOutcome?) => saveAppointment(visit, { status: "scheduled", paymentOutcome }),
	],
	["deleting", (paymentOutcome?) => deleteAppointment(visit, paymentOutcome)],
])("%s a visit", (_title, createPlanner) => {
	test("asks nothing if no payment was recorded", () => {
		expect(
			getError(saveVisit(plainBook, { status: "completed" }), createPlanner()),
		).toBeUndefined();
	});

	test("asks about its payment", () => {
		expect(getError(paidBook, createPlanner())).toEqual({
			kind: "askPayment",
			receivedCents: 3300,
			tipCents: 500,
		});
	});

	test("that was paid by mistake leaves only the deposit", () => {
		const book = runPlanners(paidBook, [refundVisit(visit, 500), createPlanner("mistake")]);
		expect(getTill(book, "2027-01-01", DAY)).toEqual({ transfer: 1500 });
	});

	test("and keeping its payment as credit leaves the till unchanged", () => {
		const book = runPlanners(paidBook, [createPlanner("credit")]);
		expect(getTill(book, DAY)).toEqual(PAID_TILL);
		expect(getAccount(book, ana.id).balanceCents).toBe(4800);
	});

	test.each([
		["credit", { card: 500 }],
		["mistake", {}],
	])("with the answer %s leaves its day the tips %j", (paymentOutcome, expected) => {
		expect(getTips(runPlanners(paidBook, [createPlanner(paymentOutcome)]), DAY)).toEqual(expected);
	});

	test("asks if a tip is all that was paid", () => {
		const book = runPlanners(plainBook, [
			completeVisit(visit),
			editCheckout(visit, { remainderMethod: "account", tipCents: 500, tipMethod: "cash" }),
		]);
		expect(getError(book, createPlanner())).toMatchObject({ receivedCents: 0, tipCents: 500 });
	});

	test("gives no credit for what was refunded", () => {
		const book = runPlanners(paidBook, [refundVisit(visit, 500), createPlanner("credit")]);
		expect(getAccount(book, ana.id).balanceCents).toBe(4300);
	});
});

describe("a visit that is completed again after its payment was kept as credit", () => {
	const reopenedBook = saveVisit(paidBook, { status: "scheduled", paymentOutcome: "credit" });

	test("is paid from that credit, so the till is unchanged", () => {
		expect(getTill(saveVisit(reopenedBook, { status: "completed" }), DAY)).toEqual(PAID_TILL);
	});

	test("makes no debt if the credit has been spent", () => {
		const spentBook = runPlanners(reopenedBook, [addEntry(ana, "payback", 3300)]);
		expect(getAccount(saveVisit(spentBook, { status: "completed" }), ana.id).debtCents).toBe(0);
	});
});

describe("the tip of a reopened visit", () => {
	const reopenedBook = saveVisit(paidBook, { status: "scheduled", paymentOutcome: "credit" });

	test("returns to the visit when it is completed again, and counts once", () => {
		const book = saveVisit(reopenedBook, { status: "completed" });
		expect(book.appointments.get(visit.id).tipCents).toBe(500);
		expect(getTips(book, DAY)).toEqual({ card: 500 });
	});

	test("stays on its day when the visit is completed on another with a new tip", () => {
		const book = saveVisit(
			reopenedBook,
			{ fields: { start: toInstant("2027-01-11T10:00") } },
			{ status: "completed", fields: { paymentMethod: "cash", tipCents: 200 } },
		);
		expect([getTips(book, DAY), getTips(book, "2027-01-11")]).toEqual([
			{ card: 500 },
			{ cash: 200 },
		]);
	});
});

test("a deleted visit that comes back does not double its tip", () => {
	const deletedBook = runPlanners(paidBook, [deleteAppointment(visit, "credit")]);
	const book = putRecord(deletedBook, "appointments", paidBook.appointments.get(visit.id));
	expect(getTips(book, DAY)).toEqual({ card: 500 });
});

test("a payment that is kept as credit twice counts twice", () => {
	const payAndReopen = [
		{ status: "completed", fields: { paymentMethod: "cash" } },
		{ status: "scheduled", paymentOutcome: "credit" },
	];
	expect(getTill(saveVisit(plainBook, ...payAndReopen, ...payAndReopen), DAY)).toEqual({
		cash: 8000,
	});
});

test("a deleted visit that comes back does not double the payment that was kept as credit", () => {
	const deletedBook = runPlanners(paidBook, [deleteAppointment(visit, "credit")]);
	const book = putRecord(deletedBook, "appointments", paidBook.appointments.get(visit.id));
	expect(getTill(book, DAY)).toEqual(PAID_TILL);
});
