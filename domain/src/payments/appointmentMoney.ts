// What a change to an appointment does to its money, and the questions that it raises.

import type { Book } from "../book/book";
import { createRemoveChange, type Change, type Plan } from "../book/changes";
import type { Instant } from "../calendar/interval";
import { sumAmounts, sumOf } from "../money/sum";
import type { Appointment } from "../records/appointment";
import { getBill } from "./bill";
import { getDepositCents } from "./deposits";
import { hasRecordedPayment, planVisitReversal, type PaymentOutcome } from "./paymentReversal";
import {
	isCancellation,
	isClientChange,
	isReopening,
	planTransition,
	staysPaid,
	type Transition,
} from "./transitions";
import { cascadeToWriteOffs } from "./writeOffs";

export const depositOutcomes = ["fee", "credit", "payback"] as const;
export type DepositOutcome = (typeof depositOutcomes)[number];

/** The money moves to the new client, or stays with the previous one as credit. */
export const clientChangeOutcomes = ["move", "credit"] as const;
export type ClientChangeOutcome = (typeof clientChangeOutcomes)[number];

export interface MoneyAnswers {
	depositOutcome?: DepositOutcome;
	paymentOutcome?: PaymentOutcome;
	clientChangeOutcome?: ClientChangeOutcome;
}

export type PaymentQuestion = { kind: "askPayment"; receivedCents: number; tipCents: number };

export type MoneyQuestion =
	| PaymentQuestion
	/** `count` is the number of appointments that have a deposit. */
	| { kind: "askDeposit"; depositCents: number; count: number }
	| { kind: "askClientChange"; amountCents: number; fromClientId: string; toClientId: string };

function findPaymentQuestion(book: Book, visit: Appointment): PaymentQuestion | undefined {
	if (!hasRecordedPayment(book, visit)) return undefined;
	const { received, tipCents } = getBill(book, visit);
	return { kind: "askPayment", receivedCents: sumAmounts(received), tipCents };
}

function findClientChangeQuestion(
	book: Book,
	transitions: readonly Transition[],
): MoneyQuestion | undefined {
	const getPaidCents = (transition: Transition): number =>
		getDepositCents(book, transition.before) +
		(staysPaid(book, transition) ? sumAmounts(getBill(book, transition.before).received) : 0);
	const paid = transitions.filter((each) => isClientChange(each) && getPaidCents(each) > 0);
	if (!paid[0]) return undefined;
	return {
		kind: "askClientChange",
		amountCents: sumOf(paid, getPaidCents),
		fromClientId: paid[0].before.clientId,
		toClientId: paid[0].after.clientId,
	};
}

function findDepositQuestion(
	book: Book,
	transitions: readonly Transition[],
): MoneyQuestion | undefined {
	const amounts = transitions
		.filter(isCancellation)
		.map(({ before }) => getDepositCents(book, before))
		.filter((cents) => cents > 0);
	if (amounts.length === 0) return undefined;
	return {
		kind: "askDeposit",
		depositCents: sumOf(amounts, (cents) => cents),
		count: amounts.length,
	};
}

function findQuestion(
	book: Book,
	transitions: readonly Transition[],
	answers: MoneyAnswers,
): MoneyQuestion | undefined {
	const reopening = answers.paymentOutcome ? undefined : transitions.find(isReopening);
	return (
		(reopening && findPaymentQuestion(book, reopening.before)) ??
		(answers.clientChangeOutcome ? undefined : findClientChangeQuestion(book, transitions)) ??
		(answers.depositOutcome ? undefined : findDepositQuestion(book, transitions))
	);
}

/** Returns `changes` with their effects on money, or the first question that `answers` leave open. */
export function planAppointmentMoney(
	book: Book,
	changes: readonly Change[],
	answers: MoneyAnswers,
	now: Instant,
): Plan<MoneyQuestion> {
	const transitions = new Map<Change, Transition>();
	for (const change of changes) {
		if (change.kind !== "appointments" || !change.record) continue;
		const before = book.appointments.get(change.id);
		if (before) transitions.set(change, { before, after: change.record });
	}
	const error = findQuestion(book, [...transitions.values()], answers);
	if (error) return { error };
	const allChanges = changes.flatMap((change) => {
		const transition = transitions.get(change);
		return transition ? planTransition(book, transition, { ...answers, now }) : change;
	});
	return cascadeToWriteOffs(book, allChanges);
}

/** Deletes a completed visit, or asks what happens to its payment. */
export function planVisitDeletion(
	book: Book,
	visit: Appointment,
	outcome: PaymentOutcome | undefined,
): Plan<PaymentQuestion> {
	const error = outcome ? undefined : findPaymentQuestion(book, visit);
	if (error) return { error };
	const options = { outcome: outcome ?? "mistake", isDeleted: true };
	return cascadeToWriteOffs(book, [
		createRemoveChange("appointments", visit.id),
		...planVisitReversal(book, visit, options),
	]);
}
