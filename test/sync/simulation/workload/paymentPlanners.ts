import { isCompleted, isScheduled } from "@halfmoon/domain/appointments/lookup";
import { createRemoveChange } from "@halfmoon/domain/book/changes";
import { planAccountEntry, planEntryDeletion } from "@halfmoon/domain/payments/accountEntries";
import { planCheckout } from "@halfmoon/domain/payments/checkout";
import { listJoinableAppointments } from "@halfmoon/domain/payments/jointBill";
import { planJointCheckout, planJointPayment } from "@halfmoon/domain/payments/jointCheckout";
import {
	planCheckoutProduct,
	planProductSale,
	planSaleDeletion,
} from "@halfmoon/domain/payments/productSales";
import { planRefund } from "@halfmoon/domain/payments/refunds";
import { accountEntryTypes } from "@halfmoon/domain/records/accountEntry";
import { paymentMethods, tenders } from "@halfmoon/domain/records/appointment";
import { payoutPlanners } from "./payoutPlanners";

/** The owner's answers to the money questions of `planBooking`. */
export const pickMoneyAnswers = ({ random }) => ({
	depositOutcome: random.pick(["fee", "credit", "payback"]),
	paymentOutcome: random.pick(["mistake", "credit"]),
	clientChangeOutcome: random.pick(["move", "credit"]),
});

const pickPayment = ({ random, nextSerial }) => ({
	amountCents: nextSerial(),
	method: random.pick(paymentMethods),
});

const pickProduct = ({ random, pickRecord, nextSerial }) => ({
	name: random.pick(["Cuticle oil", "Hand cream"]),
	amountCents: 1000 + nextSerial(),
	supplyId: pickRecord("supplies")?.id,
});

/** The ids of a visit and of the bookings that can be checked out with it. */
function pickJointVisitIds({ pickRecord }, book) {
	const hasOthers = (visit) => listJoinableAppointments(book, visit).length > 0;
	const visit = pickRecord("appointments", (each) => isCompleted(each) && hasOthers(each));
	return visit ? [visit, ...listJoinableAppointments(book, visit)].map(({ id }) => id) : [];
}

/** Each takes `(user, book, context)` and returns a plan. */
export const paymentPlanners = {
	...payoutPlanners,

	joinVisits(user, book, context) {
		const [visitId, ...otherIds] = pickJointVisitIds(user, book);
		return planJointCheckout(book, context, visitId, otherIds);
	},

	payJointly(user, book, context) {
		const fields = user.random.pick([
			{ remainderMethod: user.random.pick(tenders) },
			{ splitParts: [{ method: "cash", amountCents: 4000 + user.nextSerial() }] },
			{ accountCents: user.nextSerial() },
			{ debtCents: user.nextSerial() },
		]);
		return planJointPayment(book, context, pickJointVisitIds(user, book), fields);
	},

	editCheckout(user, book, context) {
		const { random, pickRecord, nextSerial } = user;
		const fields = random.pick([
			{ remainderMethod: "account" },
			{ remainderMethod: random.pick(tenders), splitParts: [pickPayment(user)] },
			{ accountCents: nextSerial() },
			{ debtCents: nextSerial() },
			{ customPriceCents: nextSerial() },
		]);
		return planCheckout(book, context, pickRecord("appointments", isCompleted)?.id, fields);
	},

	addCheckoutProduct: (user, book, context) =>
		planCheckoutProduct(
			book,
			context,
			user.pickRecord("appointments", isCompleted)?.id,
			pickProduct(user),
		),

	sellProduct: (user, book, context) =>
		planProductSale(book, context, {
			...pickProduct(user),
			method: user.random.pick(tenders),
			clientId: user.pickRecord("clients")?.id,
		}),

	takeDeposit(user, book, context) {
		const { id: appointmentId, clientId } = user.pickRecord("appointments", isScheduled) ?? {};
		return planAccountEntry(book, context, {
			...pickPayment(user),
			type: "deposit",
			appointmentId,
			clientId,
		});
	},

	addAccountEntry: (user, book, context) =>
		planAccountEntry(book, context, {
			...pickPayment(user),
			type: user.random.pick(accountEntryTypes.filter((type) => type !== "deposit")),
			clientId: user.pickRecord("clients")?.id,
			toClientId: user.pickRecord("clients")?.id,
		}),

	giveRefund(user, book, context) {
		const sale = user.pickRecord("productSales");
		const target = sale
			? { productSaleId: sale.id }
			: { appointmentId: user.pickRecord("appointments", isCompleted)?.id };
		return planRefund(book, context, { ...pickPayment(user), target });
	},

	deleteMoneyRecord({ pickRecord }, book) {
		const [refund, sale, entry] = ["refunds", "productSales", "accountEntries"].map((kind) =>
			pickRecord(kind),
		);
		if (refund) return [createRemoveChange("refunds", refund.id)];
		if (sale) return planSaleDeletion(book, sale.id);
		return entry ? planEntryDeletion(book, entry.id) : [];
	},
};
