// One payment for several visits of a client. It is stored as each visit's own payment and creates
// no record of its own, so two devices cannot double it.

import { planBulkCompletion } from "../appointments/bulkCompletion";
import type { BookingError } from "../appointments/bookingRequest";
import { isCompleted } from "../appointments/lookup";
import type { Book } from "../book/book";
import {
	applyChanges,
	createPutChange,
	type Change,
	type EditContext,
	type Plan,
} from "../book/changes";
import { sumOf } from "../money/sum";
import type { Appointment } from "../records/appointment";
import type { FieldErrors } from "../records/problems";
import { validateInput } from "../records/validate";
import { getBill, slicePayments } from "./bill";
import {
	checkCheckoutLimits,
	checkoutSchema,
	findVisits,
	getUsableDepositCents,
	planVisitEdit,
	type CheckoutEdit,
	type CheckoutFields,
	type Visits,
} from "./checkout";

/** Each sets one field, since the split parts are divided by the bills as they stand. */
export type JointPaymentFields =
	| Pick<CheckoutFields, "remainderMethod">
	| Pick<CheckoutFields, "splitParts">
	| Pick<CheckoutFields, "accountCents">
	| Pick<CheckoutFields, "debtCents">;

/** Gives each visit its own deposit, and then credit in order. The last takes what is left over. */
function allocateAccountCents(book: Book, visits: Visits, accountCents: number): number[] {
	let remainingCents = accountCents;
	const takeCents = (maxCents: number): number => {
		const takenCents = Math.min(maxCents, remainingCents);
		remainingCents -= takenCents;
		return takenCents;
	};
	return visits
		.map((visit) => ({ visit, depositCents: takeCents(getUsableDepositCents(book, visit)) }))
		.map(({ visit, depositCents }) => {
			if (visit === visits.at(-1)) return depositCents + remainingCents;
			const { totalCents, debtCents } = getBill(book, visit);
			return depositCents + takeCents(totalCents - debtCents - depositCents);
		});
}

/** The part of `edit` that falls to `visit`. An old debt goes on the first bill, on every device. */
function getVisitEdit(
	book: Book,
	visits: Visits,
	visit: Appointment,
	edit: CheckoutEdit,
): CheckoutEdit {
	const index = visits.indexOf(visit);
	const getDueCents = (each: Appointment): number => getBill(book, each).dueCents;
	const visitEdit = { ...edit };
	if (edit.debtCents && index > 0) visitEdit.debtCents = null;
	if (edit.accountCents)
		visitEdit.accountCents = allocateAccountCents(book, visits, edit.accountCents)[index];
	if (edit.splitParts) {
		const offsetCents = sumOf(visits.slice(0, index), getDueCents);
		visitEdit.splitParts = slicePayments(edit.splitParts, offsetCents, getDueCents(visit));
	}
	return visitEdit;
}

/** Divides `fields` among the completed visits `visitIds`. Errors are keyed by field. */
export function planJointPayment(
	book: Book,
	context: EditContext,
	visitIds: readonly string[],
	fields: JointPaymentFields,
): Plan<FieldErrors> {
	const visits = findVisits(book, visitIds);
	if (!visits) return { error: { status: "recordChanged" } };
	const validated = validateInput(checkoutSchema, fields);
	if (!validated.ok) return { error: validated.errors };

	const changes: Change[] = [];
	for (const visit of visits) {
		const plan = planVisitEdit(
			book,
			context,
			visit,
			getVisitEdit(book, visits, visit, validated.value),
		);
		if ("error" in plan) return plan;
		changes.push(...plan);
	}
	return checkCheckoutLimits(book, visitIds, validated.value, changes);
}

/** Completes `otherIds`, and gives those without a payment method the one chosen for `visitId`. */
export function planJointCheckout(
	book: Book,
	context: EditContext,
	visitId: string,
	otherIds: readonly string[],
): Plan<BookingError> {
	const completion = planBulkCompletion(book, context, otherIds);
	const visit = book.appointments.get(visitId);
	if ("error" in completion || !visit) return completion;

	const { paymentMethod, paysLater } = visit;
	if (!paymentMethod && !paysLater) return completion;
	const { appointments } = applyChanges(book, completion);
	const methodChanges = otherIds
		.flatMap((id) => appointments.get(id) ?? [])
		.filter((other) => isCompleted(other) && !other.paymentMethod && !other.paysLater)
		.map((other) => createPutChange("appointments", { ...other, paymentMethod, paysLater }));
	const replacedIds = methodChanges.map(({ id }) => id);
	return [...completion.filter(({ id }) => !replacedIds.includes(id)), ...methodChanges];
}
