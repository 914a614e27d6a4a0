import { getDefaultRefundMethod } from "../../src/payments/refunds";
import { buildAppointment, buildBook, buildProductSale } from "../builders";

const buildVisit = (fields) => buildAppointment({ status: "completed", ...fields });
const buildCardPayment = (partMethod) => ({
	paymentMethod: "card",
	paymentParts: [{ method: partMethod, amountCents: 1000 }],
});

describe("the default refund method", () => {
	test.each([
		["paid by card", "card", { paymentMethod: "card" }],
		["paid from credit and by card", "card", buildCardPayment("account")],
		["split between cash and card", null, buildCardPayment("cash")],
		["with no recorded method", null, {}],
		["to be paid later", null, { paysLater: true }],
	])("of a visit %s is %s", (_description, expected, fields) => {
		const visit = buildVisit(fields);
		const book = buildBook({ appointments: [visit] });
		expect(getDefaultRefundMethod(book, { appointmentId: visit.id })).toBe(expected);
	});

	const visit = buildVisit({ paymentMethod: "card" });
	const { clientId } = visit;

	test.each([
		["paid in cash", "cash", { method: "cash" }],
		["on account", null, { method: "account", clientId }],
		["on a bill paid by card", "card", { appointmentId: visit.id, clientId }],
	])("of a product %s is %s", (_description, expected, fields) => {
		const sale = buildProductSale(fields);
		const book = buildBook({ appointments: [visit], productSales: [sale] });
		expect(getDefaultRefundMethod(book, { productSaleId: sale.id })).toBe(expected);
	});
});
