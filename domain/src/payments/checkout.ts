import * as z from "zod/mini";
import { isCompleted } from "../appointments/lookup";
import { reviseAppointment } from "../appointments/revise";
import type { Book } from "../book/book";
import {
	applyChanges,
	put,
	remove,
	type Change,
	type EditContext,
	type Plan,
} from "../book/changes";
import { deriveId } from "../book/derivedIds";
import { sumAmounts } from "../money/sum";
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

const checkoutSchema = z.partial(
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

type CheckoutEdit = z.output<typeof checkoutSchema>;

/** The client's account as it would be without the bill of a visit. */
export interface CheckoutAccount {
	/** As much of her deposit for the visit as its bill can use. */
	depositCents: number;
	/** The limit of `accountCents`: `depositCents` and her credit. */
	availableCents: number;
	/** The limit of `debtCents`. */
	oldDebtCents: number;
}

/** Reads every month. */
export function getCheckoutAccount(book: Book, visit: Appointment): CheckoutAccount {
	const { totalCents, debtCents } = getBill(book, visit);
	const depositCents = Math.min(getDepositCents(book, visit), totalCents - debtCents);
	const otherLines = getStatement(book, visit.clientId).filter(
		({ visitId }) => visitId !== visit.id,
	);
	const freeCents =
		sumAmounts(otherLines) - getAccount(book, visit.clientId).heldCents - depositCents;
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
		.map((entry) => remove("accountEntries", entry.id));
	if (amountCents === 0) return removals;
	return [
		...removals,
		put("accountEntries", {
			id,
			clientId: visit.clientId,
			type: "debtPayment",
			amountCents,
			method: null,
			appointmentId: visit.id,
			toClientId: null,
			note: null,
			occurredAt: visit.start,
			updatedAt: now,
		}),
	];
}

/** `book` and `visit` already hold `edit`. The account is read only if `edit` draws on it. */
function findLimitErrors(
	book: Book,
	visit: Appointment,
	edit: CheckoutEdit,
): FieldErrors | undefined {
	const { accountCents, debtCents, splitParts } = edit;
	if (accountCents && accountCents > getCheckoutAccount(book, visit).availableCents)
		return { accountCents: "exceedsCredit" };
	if (debtCents && debtCents > getCheckoutAccount(book, visit).oldDebtCents)
		return { debtCents: "exceedsDebt" };
	if (splitParts && sumAmounts(splitParts) > getBill(book, visit).dueCents)
		return { splitParts: "exceedsBill" };
	return undefined;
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

	const edit = validated.value;
	const { customPriceCents, debtCents } = edit;
	const revised = reviseAppointment(
		applyPaymentEdit(visit, edit),
		customPriceCents === undefined ? {} : { customPriceCents },
	);
	if (!revised.ok) {
		const { priceCents: priceError, ...errors } = revised.errors;
		return { error: priceError ? { ...errors, customPriceCents: priceError } : errors };
	}

	const changes = [
		put("appointments", revised.value),
		...(debtCents === undefined ? [] : planDebtCollection(book, context, visit, debtCents ?? 0)),
	];
	const error = findLimitErrors(applyChanges(book, changes), revised.value, edit);
	return error ? { error } : changes;
}
