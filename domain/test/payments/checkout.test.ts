import { planBulkCompletion } from "../../src/appointments/bulkCompletion";
import { getDaysSpan } from "../../src/calendar/days";
import { getAccount } from "../../src/payments/accounts";
import { getCheckoutAccount } from "../../src/payments/checkout";
import { getMoneyTotals } from "../../src/payments/totals";
import { datedCollections } from "../../src/records/collections";
import { InputProblem } from "../../src/records/problems";
import { computeStock } from "../../src/supplies/stock";
import { buildAppointment, buildBook, buildClient, buildSupply } from "../builders";
import { buildVisit, listField, putRecord } from "../helpers";
import {
	addDeposit,
	addEntry,
	addProduct,
	completeVisit,
	CUTICLE_OIL,
	editCheckout,
	getError,
	getTill,
	runPlanners,
} from "./helpers";

const DAY = "2027-01-12";
const ana = buildClient();
const visit = buildAppointment({ clientId: ana.id, start: `${DAY}T10:00` });
const nextVisit = buildAppointment({ clientId: ana.id, start: `${DAY}T15:00` });
const unpaidVisit = buildVisit("2026-11-03T10:00", {
	clientId: ana.id,
	priceCents: 5500,
	paysLater: true,
});
const scheduledBook = buildBook({ clients: [ana], appointments: [visit, nextVisit] });
const completedBook = runPlanners(scheduledBook, [completeVisit(visit)]);

test("a price that falls below the split parts cuts them", () => {
	const book = runPlanners(completedBook, [
		editCheckout(visit, {
			splitParts: [{ method: "cash", amountCents: 3000 }],
			remainderMethod: "card",
		}),
		editCheckout(visit, { customPriceCents: 2500 }),
	]);
	expect(getTill(book, DAY)).toEqual({ cash: 2500 });
});

test("a client who pays a part now owes only the rest", () => {
	const book = runPlanners(completedBook, [
		editCheckout(visit, {
			splitParts: [{ method: "cash", amountCents: 3000 }],
			remainderMethod: "account",
		}),
	]);
	expect(getAccount(book, ana.id).debtCents).toBe(1000);
});

test("a method that version 1.0 sets on an unpaid visit pays it", () => {
	const book = buildBook({ appointments: [{ ...unpaidVisit, paymentMethod: "cash" }] });
	expect(getAccount(book, ana.id).debtCents).toBe(0);
});

test("a cash tip on a card payment counts under cash", () => {
	const book = runPlanners(completedBook, [
		editCheckout(visit, { remainderMethod: "card", tipCents: 500, tipMethod: "cash" }),
	]);
	expect(getMoneyTotals(book, getDaysSpan(DAY)).byMethod).toEqual([
		{ method: "cash", receivedCents: 0, tipsCents: 500 },
		{ method: "card", receivedCents: 4000, tipsCents: 0 },
	]);
});

test.each([
	[{ splitParts: [{ method: "cash", amountCents: 4001 }] }, { splitParts: "exceedsBill" }],
	[
		{ splitParts: [{ method: "cash", amountCents: 0 }] },
		{ "splitParts.0.amountCents": "aboveZero" },
	],
	[{ accountCents: 1 }, { accountCents: "exceedsCredit" }],
	[{ debtCents: 1 }, { debtCents: "exceedsDebt" }],
	[{ customPriceCents: 100_000_001 }, { customPriceCents: "priceRange" }],
	[{ tipCents: new InputProblem("numberAmbiguous") }, { tipCents: "numberAmbiguous" }],
])("checkout rejects %j", (fields, expected) => {
	expect(getError(completedBook, editCheckout(visit, fields))).toEqual(expected);
});

test("checkout rejects a visit that is not completed", () => {
	expect(getError(scheduledBook, editCheckout(visit, { remainderMethod: "cash" }))).toEqual({
		status: "recordChanged",
	});
});

describe("an old debt on the bill", () => {
	const book = runPlanners(putRecord(completedBook, "appointments", unpaidVisit), [
		editCheckout(visit, { debtCents: 5500, remainderMethod: "card" }),
	]);

	test("is received by the visit's method", () => {
		expect(getTill(book, DAY)).toEqual({ card: 9500 });
	});

	test("is settled", () => {
		expect(getAccount(book, ana.id).debtCents).toBe(0);
	});

	test("stays owed if the client pays later", () => {
		const unpaidBook = runPlanners(book, [editCheckout(visit, { remainderMethod: "account" })]);
		expect(getAccount(unpaidBook, ana.id).debtCents).toBe(9500);
	});

	test("is still the old debt of that checkout", () => {
		expect(getCheckoutAccount(book, book.appointments.get(visit.id)).oldDebtCents).toBe(5500);
	});
});

describe("a deposit", () => {
	test("is not offered for another visit", () => {
		const book = runPlanners(completedBook, [
			addDeposit(nextVisit, 2000),
			addEntry(ana, "prepayment", 500),
		]);
		expect(getCheckoutAccount(book, book.appointments.get(visit.id)).availableCents).toBe(500);
	});

	test("leaves what exceeds the bill as credit", () => {
		const book = runPlanners(scheduledBook, [addDeposit(visit, 5000), completeVisit(visit)]);
		expect(getAccount(book, ana.id).creditCents).toBe(1000);
	});

	test("from an earlier year is used with a later one", () => {
		const book = runPlanners(scheduledBook, [
			addDeposit(visit, 1000),
			addDeposit(visit, 500, { day: "2025-06-01" }),
			completeVisit(visit),
		]);
		expect(getTill(book, DAY)).toEqual({ none: 2500 });
	});

	test("is used when all open visits are completed at once", () => {
		const completeAll = (book, context) =>
			planBulkCompletion(book, context, [visit.id, nextVisit.id]);
		const book = runPlanners(scheduledBook, [addDeposit(visit, 1500), completeAll]);
		expect(listField(book, "status")).toEqual(["completed", "completed"]);
		expect(getTill(book, DAY)).toEqual({ none: 6500 });
	});
});

describe("a product that is added twice", () => {
	const supply = buildSupply({ quantity: 10 });
	const addOil = addProduct(visit, { ...CUTICLE_OIL, supplyId: supply.id });
	const book = runPlanners(putRecord(completedBook, "supplies", supply), [addOil, addOil]);

	test("is one sale of two", () => {
		expect(book.productSales.all()).toMatchObject([{ quantity: 2, amountCents: 1600 }]);
	});

	test("takes two from stock", () => {
		expect(computeStock(book, supply)).toBe(8);
	});
});

test("completing and paying a visit reads no month before its deposit", () => {
	const book = runPlanners(scheduledBook, [addDeposit(visit, 1500, { day: "2026-12-20" })]);
	const firstMonths = [];
	const trackedTables = datedCollections.map((name) => [
		name,
		book[name].trackReads(({ first }) => firstMonths.push(first)),
	]);
	runPlanners({ ...book, ...Object.fromEntries(trackedTables) }, [
		completeVisit(visit),
		addProduct(visit),
		editCheckout(visit, { remainderMethod: "card", tipCents: 500 }),
	]);
	expect(firstMonths.sort()[0]).toBe("2026-12");
});
