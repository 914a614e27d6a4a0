import { planBooking, planDeletion } from "../../src/appointments/booking";
import { getDaysSpan } from "../../src/calendar/days";
import { planAccountEntry } from "../../src/payments/accountEntries";
import { planCheckout } from "../../src/payments/checkout";
import { planCheckoutProduct } from "../../src/payments/productSales";
import { planRefund } from "../../src/payments/refunds";
import { getMoneyTotals } from "../../src/payments/totals";
import { createEditContext } from "../builders";
import { applyPlan } from "../helpers";

export const NOW = "2027-01-12T19:00";
export const CUTICLE_OIL = { name: "Cuticle oil", amountCents: 800 };

// Each of these returns a planner.

export const saveAppointment = (originalRecord, request) => (book, context) =>
	planBooking(book, context, { originalRecord, hoursAgreed: true, ...request });

export const completeVisit = (visit) => saveAppointment(visit, { status: "completed" });

export const deleteAppointment =
	({ id }, paymentOutcome?) =>
	(book) =>
		planDeletion(book, id, "thisOne", paymentOutcome);

export const editCheckout =
	({ id }, fields) =>
	(book, context) =>
		planCheckout(book, context, id, fields);

export const addProduct =
	({ id }, product = CUTICLE_OIL) =>
	(book, context) =>
		planCheckoutProduct(book, context, id, product);

export const addEntry =
	(client, type, amountCents, fields = {}) =>
	(book, context) =>
		planAccountEntry(book, context, {
			clientId: client.id,
			type,
			amountCents,
			method: "cash",
			...fields,
		});

export const addDeposit = ({ id, clientId }, amountCents, fields = {}) =>
	addEntry({ id: clientId }, "deposit", amountCents, {
		appointmentId: id,
		day: "2027-01-05",
		...fields,
	});

export const refundVisit =
	({ id }, amountCents, fields = {}) =>
	(book, context) =>
		planRefund(book, context, {
			target: { appointmentId: id },
			amountCents,
			method: "cash",
			...fields,
		});

export const runPlanners = (initialBook, planners, now = NOW) =>
	planners.reduce(
		(book, planner) => applyPlan(book, planner(book, createEditContext(now))),
		initialBook,
	);

export const getError = (book, planner) => planner(book, createEditContext(NOW)).error;

/** What was received from `firstDay` to `lastDay`, as `{ cash: 2000 }`, without tips. */
export function getTill(book, firstDay, lastDay = firstDay) {
	const { byMethod } = getMoneyTotals(book, getDaysSpan(firstDay, lastDay));
	const used = byMethod.filter(({ receivedCents }) => receivedCents !== 0);
	return Object.fromEntries(
		used.map(({ method, receivedCents }) => [method ?? "none", receivedCents]),
	);
}

/** The tips of `day`, as `{ card: 500 }`. */
export function getTips(book, day) {
	const used = getMoneyTotals(book, getDaysSpan(day)).byMethod.filter(
		({ tipsCents }) => tipsCents > 0,
	);
	return Object.fromEntries(used.map(({ method, tipsCents }) => [method ?? "none", tipsCents]));
}
