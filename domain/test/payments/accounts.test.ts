import { randomUUID } from "node:crypto";
import { planClientDeletion } from "../../src/clients/clients";
import { earningsIn } from "../../src/finance/profit";
import { planDepositPayback, planEntryDeletion, planFee } from "../../src/payments/accountEntries";
import { getAccount, listDebtors, sumBalancesBefore } from "../../src/payments/accounts";
import { planProductSale, planSaleDeletion } from "../../src/payments/productSales";
import { planRefund } from "../../src/payments/refunds";
import { buildAppointment, buildBook, buildClient } from "../builders";
import { buildVisit, putRecord, toInstant } from "../helpers";
import {
	addDeposit,
	addEntry,
	CUTICLE_OIL,
	getError,
	getTill,
	refundVisit,
	runPlanners,
	saveAppointment,
} from "./helpers";

const DAY = "2027-01-12";
const [ana, bea] = [buildClient(), buildClient({ name: "Bea Test" })];
const unpaidVisit = buildVisit("2027-01-04T10:00", { clientId: ana.id, paysLater: true });
const paidVisit = buildVisit("2027-01-04T12:00", { clientId: bea.id, paymentMethod: "card" });
const upcoming = buildAppointment({ clientId: ana.id, start: "2027-02-10T10:00" });
const initialBook = buildBook({
	clients: [ana, bea],
	appointments: [unpaidVisit, paidVisit, upcoming],
});

const sellProduct = (fields) => (book, context) =>
	planProductSale(book, context, { ...CUTICLE_OIL, ...fields });

test("a held deposit does not settle a debt", () => {
	const book = runPlanners(initialBook, [addDeposit(upcoming, 1500)]);
	expect(getAccount(book, ana.id)).toMatchObject({
		heldCents: 1500,
		debtCents: 4000,
		creditCents: 0,
	});
});

describe("the balances at a month's end keep a debt apart from a deposit", () => {
	const depositedBook = runPlanners(initialBook, [addDeposit(upcoming, 1500)]);

	test.each([
		["that is still held", []],
		["that a later visit used", [saveAppointment(upcoming, { status: "completed" })]],
		[
			"that was later kept",
			[saveAppointment(upcoming, { status: "no_show", depositOutcome: "fee" })],
		],
		[
			"that was later paid back",
			[(book, context) => planDepositPayback(book, context, upcoming.id)],
		],
	])("%s", (_title, planners) => {
		const book = runPlanners(depositedBook, planners, "2027-02-10T12:00");
		expect(sumBalancesBefore(book, toInstant("2027-02-01T00:00"))).toEqual({
			creditCents: 1500,
			debtCents: 4000,
		});
	});
});

test("a fee below the deposit leaves the rest on the account", () => {
	const book = runPlanners(initialBook, [
		addEntry(ana, "debtPayment", 4000),
		addDeposit(upcoming, 1500),
		saveAppointment(upcoming, { status: "cancelled", depositOutcome: "fee" }),
		(current) => planFee(current, upcoming.id, 1000),
	]);
	expect(getAccount(book, ana.id).creditCents).toBe(500);
});

test("a payment above the debt leaves credit", () => {
	const book = runPlanners(initialBook, [addEntry(ana, "debtPayment", 5000)]);
	expect(getAccount(book, ana.id)).toMatchObject({ debtCents: 0, creditCents: 1000 });
});

test("a debt dates from the oldest charge that payments have not covered", () => {
	const olderVisit = buildVisit("2026-10-01T10:00", { clientId: ana.id, paysLater: true });
	const book = runPlanners(putRecord(initialBook, "appointments", olderVisit), [
		addEntry(ana, "debtPayment", 4500),
	]);
	expect(listDebtors(book)).toMatchObject([{ debtCents: 3500, since: unpaidVisit.start }]);
});

test("write-offs lower profit and leave revenue alone", () => {
	const book = runPlanners(initialBook, [
		addEntry(ana, "writeOff", 1000),
		addEntry(ana, "writeOff", 3000),
	]);
	expect(earningsIn(book, "2027-01")).toMatchObject({
		revenueCents: 8000,
		writeOffsCents: 4000,
		profitCents: 4000,
		receivedCents: 4000,
	});
});

test("a voucher passes from its buyer to its recipient", () => {
	const book = runPlanners(initialBook, [
		addEntry(bea, "voucher", 10_000),
		addEntry(bea, "transfer", 10_000, { toClientId: ana.id }),
	]);
	expect([ana, bea].map(({ id }) => getAccount(book, id).balanceCents)).toEqual([6000, 0]);
});

test("a repeated save of one form adds one entry", () => {
	const saveForm = addEntry(bea, "prepayment", 1000, { id: randomUUID() });
	expect(runPlanners(initialBook, [saveForm, saveForm]).accountEntries.size).toBe(1);
});

test("a fee without a deposit is a debt", () => {
	const missed = buildAppointment({ clientId: bea.id, status: "no_show" });
	const book = runPlanners(putRecord(initialBook, "appointments", missed), [
		(current) => planFee(current, missed.id, 1000),
	]);
	expect(getAccount(book, bea.id).debtCents).toBe(1000);
});

test("deleting a deposit deletes its payback", () => {
	const id = randomUUID();
	const book = runPlanners(initialBook, [
		addDeposit(upcoming, 1500, { id }),
		(current, context) => planDepositPayback(current, context, upcoming.id),
	]);
	expect(book.accountEntries.size).toBe(2);
	expect(runPlanners(book, [(current) => planEntryDeletion(current, id)]).accountEntries.size).toBe(
		0,
	);
});

test("deleting a client changes nothing that was received", () => {
	const book = runPlanners(initialBook, [
		addDeposit(upcoming, 1500),
		(current, { now }) => planClientDeletion(current, ana.id, now),
	]);
	expect(getTill(book, "2027-01-01", DAY)).toEqual({ cash: 1500, card: 4000 });
});

test.each([
	["a write-off above the debt", addEntry(ana, "writeOff", 4001), { amountCents: "exceedsDebt" }],
	["a payback without credit", addEntry(bea, "payback", 1), { amountCents: "exceedsCredit" }],
	["a transfer without a recipient", addEntry(bea, "transfer", 1), { toClientId: "required" }],
	[
		"a deposit for a completed visit",
		addDeposit(paidVisit, 1000),
		{ appointmentId: "recordChanged" },
	],
	["an empty amount", addEntry(bea, "voucher", null), { amountCents: "required" }],
	["a refund above the price", refundVisit(paidVisit, 4001), { amountCents: "exceedsRefundable" }],
	[
		"a refund of a visit that is still unpaid",
		refundVisit(unpaidVisit, 1000),
		{ amountCents: "exceedsRefundable" },
	],
	[
		"a refund before the visit",
		refundVisit(paidVisit, 1, { day: "2027-01-03" }),
		{ day: "beforeSale" },
	],
	[
		"a sale on account without a client",
		sellProduct({ method: "account" }),
		{ clientId: "required" },
	],
])("%s is rejected", (_title, planner, expected) => {
	expect(getError(initialBook, planner)).toEqual(expected);
});

describe("a refund", () => {
	const book = runPlanners(initialBook, [refundVisit(paidVisit, 2500)]);

	test("leaves the till on its own day", () => {
		expect(getTill(book, DAY)).toEqual({ cash: -2500 });
	});

	test("leaves revenue alone and makes no debt", () => {
		expect(earningsIn(book, "2027-01")).toMatchObject({ revenueCents: 8000, refundsCents: 2500 });
		expect(getAccount(book, bea.id).balanceCents).toBe(0);
	});

	test("limits the next one", () => {
		expect(getError(book, refundVisit(paidVisit, 1501))).toEqual({
			amountCents: "exceedsRefundable",
		});
	});

	test("is possible once an unpaid visit has been paid", () => {
		const paidBook = runPlanners(initialBook, [addEntry(ana, "debtPayment", 4000)]);
		expect(getError(paidBook, refundVisit(unpaidVisit, 4000))).toBeUndefined();
	});

	test("is deleted with its product sale", () => {
		const productSaleId = randomUUID();
		const result = runPlanners(initialBook, [
			sellProduct({ id: productSaleId, method: "cash" }),
			(current, context) =>
				planRefund(current, context, {
					target: { productSaleId },
					amountCents: 300,
					method: "cash",
				}),
			(current) => planSaleDeletion(current, productSaleId),
		]);
		expect(getTill(result, DAY)).toEqual({});
	});
});
