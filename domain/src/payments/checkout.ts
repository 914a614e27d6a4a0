import * as z from "zod/mini";
import { compareByStart, isCompleted } from "../appointments/lookup";
import { reviseAppointment } from "../appointments/revise";
import type { Book } from "../book/book";
import {
	applyChanges,
	createPutChange,
	createRemoveChange,
	type Change,
	type EditContext,
	type Plan,
} from "../book/changes";
import { deriveId } from "../book/derivedIds";
import { sumAmounts, sumOf } from "../money/sum";
import type { ParsedNumber } from "../money/typedNumbers";
import {
	paymentMethods,
	tenders,
	type Appointment,
	type PaymentMethod,
	type Tender,
} from "../records/appointment";
import * as field from "../records/fields";
import type { FieldErrors } from "../records/problems";
import { validateInput } from "../records/validate";
import { getAccount, getStatement } from "./accounts";
import { getAccountPartCents, getBill, isSplitPart, joinPaymentParts } from "./bill";
import { getDepositCents } from "./deposits";
import { cascadeToWriteOffs } from "./writeOffs";

/** What checkout can set on a completed visit. Null clears a field. */
export interface CheckoutFields {
	/** How what the parts leave is paid. "account" is Pays later. */
	remainderMethod: Tender | null;
	splitParts: readonly { method: PaymentMethod; amountCents: ParsedNumber }[];
	/** The deposit and credit to use, together. */
	accountCents: ParsedNumber;
	/** The old debt to collect. */
	debtCents: ParsedNumber;
	customPriceCents: ParsedNumber;
	tipCents: ParsedNumber;
	tipMethod: PaymentMethod | null;
	visitNote: string | null;
}

export const checkoutSchema = z.partial(
	z.object({
		remainderMethod: z.nullable(z.enum(tenders)),
		splitParts: z.array(
			z.object({ method: z.enum(paymentMethods), amountCents: field.positiveAmount }),
		),
		accountCents: z.nullable(field.amount),
		debtCents: z.nullable(field.amount),
		customPriceCents: z.nullable(field.amount),
		tipCents: z.nullable(field.amount),
		tipMethod: z.nullable(z.enum(paymentMethods)),
		visitNote: z.nullable(z.string()),
	}),
);

export type CheckoutEdit = z.output<typeof checkoutSchema>;

export type Visits = readonly [Appointment, ...Appointment[]];

/** The client's account as it would be without the bill of a visit. */
export interface CheckoutAccount {
	/** As much of her deposit for the visit as its bill can use. */
	depositCents: number;
	/** The limit of `accountCents`: `depositCents` and her credit. */
	availableCents: number;
	/** The limit of `debtCents`. */
	oldDebtCents: number;
}

/** As much of the deposit for `visit` as its bill can use. */
export function getUsableDepositCents(book: Book, visit: Appointment): number {
	const { totalCents, debtCents } = getBill(book, visit);
	return Math.min(getDepositCents(book, visit), totalCents - debtCents);
}

/** For one visit, or for several of one client that are paid together. Reads every month. */
export function getCheckoutAccount(book: Book, ...visits: Visits): CheckoutAccount {
	const [{ clientId }] = visits;
	const depositCents = sumOf(visits, (visit) => getUsableDepositCents(book, visit));
	const otherLines = getStatement(book, clientId).filter(({ visitId }) =>
		visits.every(({ id }) => id !== visitId),
	);
	const freeCents = sumAmounts(otherLines) - getAccount(book, clientId).heldCents - depositCents;
	return {
		depositCents,
		availableCents: depositCents + Math.max(0, freeCents),
		oldDebtCents: Math.max(0, -freeCents),
	};
}

function applyPaymentEdit(visit: Appointment, edit: CheckoutEdit): Appointment {
	const {
		remainderMethod,
		accountCents = getAccountPartCents(visit),
		splitParts = visit.paymentParts?.filter(isSplitPart) ?? [],
		tipCents = visit.tipCents,
		tipMethod = visit.tipMethod,
		visitNote = visit.visitNote,
	} = edit;
	const paymentParts = joinPaymentParts(accountCents ?? 0, splitParts);
	const edited = { ...visit, paymentParts, tipCents, tipMethod, visitNote };
	if (remainderMethod === undefined) return edited;
	return remainderMethod === "account"
		? { ...edited, paymentMethod: null, paysLater: true }
		: { ...edited, paymentMethod: remainderMethod, paysLater: null };
}

function planDebtCollection(
	book: Book,
	{ now }: EditContext,
	visit: Appointment,
	amountCents: number,
): Change[] {
	const id = deriveId("debtPayment", visit.id);
	const removals = getBill(book, visit)
		.debtPayments.filter((entry) => amountCents === 0 || entry.id !== id)
		.map((entry) => createRemoveChange("accountEntries", entry.id));
	if (amountCents === 0) return removals;
	return [
		...removals,
		createPutChange("accountEntries", {
			id,
			clientId: visit.clientId,
			type: "debtPayment",
			amountCents,
			method: null,
			appointmentId: visit.id,
			toClientId: null,
			memberId: null,
			openingBalance: null,
			note: null,
			occurredAt: visit.start,
			updatedAt: now,
		}),
	];
}

/** `book` and `visits` already hold `edit`. The account is read only if `edit` draws on it. */
function findAccountErrors(
	book: Book,
	visits: Visits,
	edit: CheckoutEdit,
): FieldErrors | undefined {
	const { accountCents, debtCents } = edit;
	if (accountCents && accountCents > getCheckoutAccount(book, ...visits).availableCents)
		return { accountCents: "exceedsCredit" };
	if (debtCents && debtCents > getCheckoutAccount(book, ...visits).oldDebtCents)
		return { debtCents: "exceedsDebt" };
	return undefined;
}

/** Returns `changes` and their effect on write-offs, unless `edit` exceeds the account or the bills. */
export function checkCheckoutLimits(
	book: Book,
	visitIds: readonly string[],
	edit: CheckoutEdit,
	changes: readonly Change[],
): Plan<FieldErrors> {
	const editedBook = applyChanges(book, changes);
	const visits = findVisits(editedBook, visitIds);
	if (!visits) return { error: { status: "recordChanged" } };
	const error = findAccountErrors(editedBook, visits, edit);
	if (error) return { error };
	const dueCents = sumOf(visits, (visit) => getBill(editedBook, visit).dueCents);
	return sumAmounts(edit.splitParts ?? []) > dueCents
		? { error: { splitParts: "exceedsBill" } }
		: cascadeToWriteOffs(book, changes);
}

/** The appointments `ids` in order of start, if all are completed visits of one client. */
export function findVisits(book: Book, ids: readonly string[]): Visits | undefined {
	const [first, ...others] = ids
		.flatMap((id) => book.appointments.get(id) ?? [])
		.filter(isCompleted)
		.sort(compareByStart);
	if (!first || others.length + 1 < ids.length) return undefined;
	return others.every(({ clientId }) => clientId === first.clientId)
		? [first, ...others]
		: undefined;
}

/** Applies `edit` to `visit` without checking its limits. */
export function planVisitEdit(
	book: Book,
	context: EditContext,
	visit: Appointment,
	edit: CheckoutEdit,
): Plan<FieldErrors> {
	const { customPriceCents, debtCents } = edit;
	const revised = reviseAppointment(
		applyPaymentEdit(visit, edit),
		customPriceCents === undefined ? {} : { customPriceCents },
	);
	if (!revised.ok) {
		const { priceCents: priceError, ...errors } = revised.errors;
		return { error: priceError ? { ...errors, customPriceCents: priceError } : errors };
	}
	return [
		createPutChange("appointments", revised.value),
		...(debtCents === undefined ? [] : planDebtCollection(book, context, visit, debtCents ?? 0)),
	];
}

/** Sets the given `fields` of a completed visit and keeps the others. Errors are keyed by field. */
export function planCheckout(
	book: Book,
	context: EditContext,
	visitId: string,
	fields: Partial<CheckoutFields>,
): Plan<FieldErrors> {
	const visit = book.appointments.get(visitId);
	if (!visit || !isCompleted(visit)) return { error: { status: "recordChanged" } };
	const validated = validateInput(checkoutSchema, fields);
	if (!validated.ok) return { error: validated.errors };

	const plan = planVisitEdit(book, context, visit, validated.value);
	return "error" in plan ? plan : checkCheckoutLimits(book, [visitId], validated.value, plan);
}
