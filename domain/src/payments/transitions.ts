// The steps that move an appointment's money when it changes, once the owner has answered.

import { holdsSlot, isCompleted, isScheduled } from "../appointments/lookup";
import type { Book } from "../book/book";
import { applyChanges, createPutChange, createRemoveChange, type Change } from "../book/changes";
import type { Instant } from "../calendar/interval";
import { sumAmounts } from "../money/sum";
import type { Appointment } from "../records/appointment";
import { getAccount } from "./accounts";
import type { MoneyAnswers } from "./appointmentMoney";
import { getBill, isSplitPart, joinPaymentParts } from "./bill";
import { getDepositCents, listDeposits, payBackDeposit, releaseDeposit } from "./deposits";
import {
	findKeptTip,
	getKeptPaymentCents,
	hasRecordedPayment,
	listBillRefunds,
	listVisitEntries,
	planPaymentReversal,
	planVisitReversal,
} from "./paymentReversal";
import { getFeeCents } from "./postings";

export interface Transition {
	before: Appointment;
	after: Appointment;
}

/** `book` holds the earlier steps' changes, and `before` as the appointment. */
type Step = (
	book: Book,
	transition: Transition,
	options: MoneyAnswers & { now: Instant },
) => { fields?: Partial<Appointment>; changes?: Change[] };

const NO_PAYMENT = { paymentMethod: null, paymentParts: null, paysLater: null };
const NO_TIP = { tipCents: null, tipMethod: null };

const isCompletion = ({ before, after }: Transition): boolean =>
	!isCompleted(before) && isCompleted(after);
export const isReopening = ({ before, after }: Transition): boolean =>
	isCompleted(before) && !isCompleted(after);
export const isCancellation = ({ before, after }: Transition): boolean =>
	isScheduled(before) && !holdsSlot(after);
export const isClientChange = ({ before, after }: Transition): boolean =>
	before.clientId !== after.clientId;

/** True if the visit stays completed and has a recorded payment. */
export function staysPaid(book: Book, { before, after }: Transition): boolean {
	return isCompleted(before) && isCompleted(after) && hasRecordedPayment(book, before);
}

const reversePayment: Step = (book, transition, { paymentOutcome: outcome }) => {
	if (!isReopening(transition)) return {};
	const { before } = transition;
	if (!outcome) return { fields: NO_PAYMENT };
	return {
		fields: { ...NO_PAYMENT, ...NO_TIP },
		changes: planVisitReversal(book, before, { outcome, isDeleted: false }),
	};
};

/** A visit that is completed again on the same day takes its tip back, for its receipt and payout. */
const restoreTip: Step = (book, transition) => {
	const { after } = transition;
	const tip = isCompletion(transition) && findKeptTip(book, after);
	if (!tip) return {};
	return {
		fields: after.tipCents ? {} : { tipCents: tip.amountCents, tipMethod: tip.method },
		changes: [createRemoveChange("accountEntries", tip.id)],
	};
};

const reassignMoney: Step = (book, transition, { clientChangeOutcome }) => {
	if (!isClientChange(transition)) return {};
	const { before, after } = transition;
	const deposits = listDeposits(book, before);
	if (clientChangeOutcome === "credit") {
		const reversal = staysPaid(book, transition)
			? planPaymentReversal(book, before, { outcome: "credit", isDeleted: false })
			: [];
		const tipMethod = after.tipCents ? getBill(book, after).tipMethod : null;
		return {
			fields: { ...NO_PAYMENT, tipMethod, feeCents: null },
			changes: [...deposits.map(releaseDeposit), ...reversal],
		};
	}
	const { clientId } = after;
	const [products, refunds] = isCompleted(before)
		? [getBill(book, before).products, listBillRefunds(book, before)]
		: [[], []];
	return {
		changes: [
			...deposits.map((deposit) => createPutChange("accountEntries", { ...deposit, clientId })),
			...products.map((sale) => createPutChange("productSales", { ...sale, clientId })),
			...refunds.map((refund) => createPutChange("refunds", { ...refund, clientId })),
		],
	};
};

const moveBill: Step = (book, { before, after }) => {
	if (!isCompleted(before) || before.start === after.start) return {};
	const occurredAt = after.start;
	return {
		changes: [
			...getBill(book, before).products.map((sale) =>
				createPutChange("productSales", { ...sale, occurredAt }),
			),
			...listVisitEntries(book, before).map((entry) =>
				createPutChange("accountEntries", { ...entry, occurredAt }),
			),
		],
	};
};

/** A deposit, and what is left of a payment kept as credit, are not received a second time. */
const applyEarlierPayments: Step = (book, transition) => {
	if (!isCompletion(transition)) return {};
	const { after } = transition;
	const keptCents = after.paymentMethod ? 0 : getKeptPaymentCents(book, after);
	const creditCents = keptCents > 0 ? getAccount(book, after.clientId).creditCents : 0;
	const accountCents = getDepositCents(book, after) + Math.min(keptCents, creditCents);
	if (accountCents === 0) return {};
	const splitParts = after.paymentParts?.filter(isSplitPart) ?? [];
	return { fields: { paymentParts: joinPaymentParts(accountCents, splitParts) } };
};

const settleDeposit: Step = (book, transition, { depositOutcome, now }) => {
	const deposits = isCancellation(transition) ? listDeposits(book, transition.after) : [];
	if (deposits.length === 0 || depositOutcome === "credit") return {};
	return depositOutcome === "fee"
		? { fields: { feeCents: sumAmounts(deposits) } }
		: { changes: deposits.map((deposit) => payBackDeposit(deposit, now)) };
};

/** A deposit that became credit and was spent is not held again when its appointment is rescheduled. */
const releaseSpentDeposit: Step = (book, { before, after }) => {
	const deposits = !holdsSlot(before) && isScheduled(after) ? listDeposits(book, before) : [];
	if (deposits.length === 0) return {};
	const availableCents = getAccount(book, before.clientId).creditCents + getFeeCents(before);
	return availableCents < sumAmounts(deposits) ? { changes: deposits.map(releaseDeposit) } : {};
};

const steps = [
	reversePayment,
	reassignMoney,
	moveBill,
	applyEarlierPayments,
	restoreTip,
	settleDeposit,
	releaseSpentDeposit,
];

export function planTransition(
	book: Book,
	transition: Transition,
	options: Parameters<Step>[2],
): Change[] {
	let { after } = transition;
	const changesById = new Map<string, Change>();
	for (const step of steps) {
		const currentBook = applyChanges(book, [...changesById.values()]);
		const { fields, changes = [] } = step(currentBook, { ...transition, after }, options);
		if (fields) after = { ...after, ...fields };
		for (const change of changes) changesById.set(change.id, change);
	}
	return [createPutChange("appointments", after), ...changesById.values()];
}
