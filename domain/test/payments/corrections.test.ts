import { includeNewClient } from "../../src/clients/newClient";
import { planAccountEntry } from "../../src/payments/accountEntries";
import { getAccount } from "../../src/payments/accounts";
import {
	planEntryCorrection,
	planRefundCorrection,
	planSaleCorrection,
} from "../../src/payments/corrections";
import {
	buildAccountEntry,
	buildAppointment,
	buildBook,
	buildClient,
	buildProductSale,
	buildRefund,
	createEditContext,
} from "../builders";
import { applyPlan } from "../helpers";

const context = createEditContext("2027-01-20T10:00");
const [ana, bea] = [buildClient(), buildClient()];
const clients = [ana, bea];

describe("correcting an account entry", () => {
	const voucher = buildAccountEntry({ clientId: ana.id, type: "voucher", amountCents: 10_000 });
	const transfer = buildAccountEntry({
		clientId: ana.id,
		type: "transfer",
		toClientId: bea.id,
		amountCents: 6000,
	});
	const book = buildBook({ clients, accountEntries: [voucher, transfer] });
	const planCorrection = ({ id }, fields) => planEntryCorrection(book, context, id, fields);

	test("changes only the given fields", () => {
		const corrected = applyPlan(book, planCorrection(voucher, { method: "card" }));
		expect(corrected.accountEntries.get(voucher.id)).toEqual({ ...voucher, method: "card" });
	});

	test("can raise a transfer to all of the credit", () => {
		const corrected = applyPlan(book, planCorrection(transfer, { amountCents: 10_000 }));
		expect(clients.map(({ id }) => getAccount(corrected, id).balanceCents)).toEqual([0, 10_000]);
	});

	test.each([
		["above the credit", { amountCents: 10_001 }, { amountCents: "exceedsCredit" }],
		["of zero", { amountCents: 0 }, { amountCents: "aboveZero" }],
		["to its sender", { toClientId: ana.id }, { toClientId: "sameClient" }],
		["to a deleted client", { toClientId: buildClient().id }, { toClientId: "recordChanged" }],
	])("rejects a transfer %s", (_description, fields, error) => {
		expect(planCorrection(transfer, fields)).toEqual({ error });
	});

	test("does not recreate a deleted entry", () => {
		expect(planCorrection(buildAccountEntry(), { amountCents: 100 })).toEqual({
			error: { amountCents: "recordChanged" },
		});
	});

	test("cannot write off more than was owed", () => {
		const writeOff = buildAccountEntry({ clientId: ana.id, type: "writeOff", amountCents: 500 });
		const productSales = [
			buildProductSale({ clientId: ana.id, method: "account", amountCents: 800 }),
		];
		const debtBook = buildBook({ clients, productSales, accountEntries: [writeOff] });
		expect(planEntryCorrection(debtBook, context, writeOff.id, { amountCents: 801 })).toEqual({
			error: { amountCents: "exceedsDebt" },
		});
	});

	test("keeps a deposit held when it moves to an earlier month", () => {
		const appointment = buildAppointment({ clientId: ana.id, depositMonth: "2027-01" });
		const deposit = buildAccountEntry({
			clientId: ana.id,
			type: "deposit",
			appointmentId: appointment.id,
			amountCents: 2000,
		});
		const depositBook = buildBook({
			clients,
			appointments: [appointment],
			accountEntries: [deposit],
		});
		const plan = planEntryCorrection(depositBook, context, deposit.id, { day: "2026-12-15" });
		expect(getAccount(applyPlan(depositBook, plan), ana.id).heldCents).toBe(2000);
	});
});

describe("with a sale of 8.00 that has a refund of 5.00", () => {
	const sale = buildProductSale({ amountCents: 800, occurredAt: "2027-01-07T12:00:00.000Z" });
	const refund = buildRefund({
		productSaleId: sale.id,
		amountCents: 500,
		occurredAt: "2027-01-10T15:30:00.000Z",
	});
	const book = buildBook({ clients, productSales: [sale], refunds: [refund] });

	test.each([
		[{ amountCents: 499 }, { amountCents: "belowRefunded" }],
		[{ day: "2027-01-15" }, { day: "beforeSale" }],
		[{ method: "account" }, { clientId: "required" }],
	])("the sale cannot be corrected to %j", (fields, error) => {
		expect(planSaleCorrection(book, context, sale.id, fields)).toEqual({ error });
	});

	test("the refund follows the sale to another client", () => {
		const corrected = applyPlan(
			book,
			planSaleCorrection(book, context, sale.id, { clientId: bea.id }),
		);
		expect(corrected.refunds.get(refund.id).clientId).toBe(bea.id);
	});

	test("the refund can be raised to the whole sale, and keeps its time", () => {
		const corrected = applyPlan(
			book,
			planRefundCorrection(book, context, refund.id, { amountCents: 800 }),
		);
		expect(corrected.refunds.all()).toMatchObject([
			{ id: refund.id, amountCents: 800, occurredAt: refund.occurredAt },
		]);
	});

	test.each([
		[{ amountCents: 801 }, { amountCents: "exceedsRefundable" }],
		[{ day: "2027-01-02" }, { day: "beforeSale" }],
	])("the refund cannot be corrected to %j", (fields, error) => {
		expect(planRefundCorrection(book, context, refund.id, fields)).toEqual({ error });
	});
});

describe("a voucher for a new client", () => {
	const { id } = buildClient();
	const planVoucher = (name, amountCents) =>
		includeNewClient(
			(book) => planAccountEntry(book, context, { type: "voucher", clientId: id, amountCents }),
			{ id, name },
		)(buildBook(), context);

	test("adds the client with the credit", () => {
		const book = applyPlan(buildBook(), planVoucher("Mia", 10_000));
		expect([book.clients.get(id).name, getAccount(book, id).creditCents]).toEqual(["Mia", 10_000]);
	});

	test("adds no client if the amount is invalid", () => {
		expect(planVoucher("Mia", 0)).toEqual({ error: { amountCents: "aboveZero" } });
	});

	test("reports an invalid name", () => {
		expect(planVoucher("M".repeat(81), 100)).toEqual({ error: { newClient: "nameTooLong" } });
	});
});
