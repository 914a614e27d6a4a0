// Each planner takes only the fields that were edited, so another device's edit to the rest is kept.

import type { Book } from "../book/book";
import {
	applyChanges,
	createPutChange,
	createRemoveChange,
	type Change,
	type EditContext,
	type Plan,
} from "../book/changes";
import { toLocalDate, type Day } from "../calendar/days";
import type { Instant } from "../calendar/interval";
import { sumAmounts } from "../money/sum";
import type { AccountEntry } from "../records/accountEntry";
import { toMonthShardKey } from "../records/declaration";
import type { FieldErrors } from "../records/problems";
import { validateRecord } from "../records/validate";
import type { AccountEntryRequest } from "./accountEntries";
import { getAccount } from "./accounts";
import { createRecordBase } from "./moneyRequest";
import type { ProductSaleRequest } from "./productSales";
import { getRefundTarget, listRefunds, planRefund, type RefundRequest } from "./refunds";
import { cascadeToWriteOffs } from "./writeOffs";

export type EntryFields = Omit<AccountEntryRequest, "id" | "type" | "appointmentId">;
export type SaleFields = Omit<ProductSaleRequest, "id">;
export type RefundFields = Omit<RefundRequest, "id" | "target">;

const RECORD_CHANGED = { error: { amountCents: "recordChanged" } } as const;

function moveToDay(context: EditContext, occurredAt: Instant, day: Day | undefined): Instant {
	return day ? createRecordBase(context, { day }).occurredAt : occurredAt;
}

/** The balance already includes `before`, so only an increase has to be covered. */
function findEntryErrors(
	book: Book,
	before: AccountEntry,
	after: AccountEntry,
): FieldErrors | undefined {
	const { type, clientId, toClientId } = after;
	if (toClientId === clientId) return { toClientId: "sameClient" };
	for (const name of ["clientId", "toClientId"] as const) {
		const id = after[name];
		if (id && id !== before[name] && !book.clients.get(id)) return { [name]: "recordChanged" };
	}

	const increaseCents = after.amountCents - before.amountCents;
	if (type === "writeOff" && increaseCents > getAccount(book, clientId).debtCents)
		return { amountCents: "exceedsDebt" };
	if (
		(type === "payback" || type === "transfer") &&
		increaseCents > getAccount(book, clientId).creditCents
	)
		return { amountCents: "exceedsCredit" };
	return undefined;
}

/** Keeps a backdated deposit within the months that a planner loads for its appointment. */
function planDepositMonth(book: Book, { type, appointmentId, occurredAt }: AccountEntry): Change[] {
	const appointment = type === "deposit" && appointmentId && book.appointments.get(appointmentId);
	const depositMonth = toMonthShardKey(occurredAt);
	if (!appointment || (appointment.depositMonth && appointment.depositMonth <= depositMonth))
		return [];
	return [createPutChange("appointments", { ...appointment, depositMonth })];
}

export function planEntryCorrection(
	book: Book,
	context: EditContext,
	id: string,
	{ day, ...fields }: Partial<EntryFields>,
): Plan<FieldErrors> {
	const entry = book.accountEntries.get(id);
	if (!entry) return RECORD_CHANGED;
	const occurredAt = moveToDay(context, entry.occurredAt, day);
	// An opening balance that is given its real day was received on that day.
	const openingBalance =
		toLocalDate(occurredAt) === toLocalDate(entry.occurredAt) ? entry.openingBalance : null;
	const result = validateRecord("accountEntries", {
		...entry,
		...fields,
		occurredAt,
		openingBalance,
	});
	if (!result.ok) return { error: result.errors };

	const error = findEntryErrors(book, entry, result.value);
	if (error) return { error };
	return [createPutChange("accountEntries", result.value), ...planDepositMonth(book, result.value)];
}

/** The sale's refunds limit its amount and date, and follow it to another client. */
export function planSaleCorrection(
	book: Book,
	context: EditContext,
	id: string,
	{ day, ...fields }: Partial<SaleFields>,
): Plan<FieldErrors> {
	const sale = book.productSales.get(id);
	if (!sale) return RECORD_CHANGED;
	if (fields.clientId && !book.clients.get(fields.clientId))
		return { error: { clientId: "recordChanged" } };
	const occurredAt = moveToDay(context, sale.occurredAt, day);
	const result = validateRecord("productSales", { ...sale, ...fields, occurredAt });
	if (!result.ok) return { error: result.errors };

	const { amountCents, clientId } = result.value;
	const refunds = listRefunds(book, { productSaleId: id });
	if (amountCents < sumAmounts(refunds)) return { error: { amountCents: "belowRefunded" } };
	if (day && refunds.some((refund) => toLocalDate(refund.occurredAt) < day))
		return { error: { day: "beforeSale" } };
	return cascadeToWriteOffs(book, [
		createPutChange("productSales", result.value),
		...refunds
			.filter((refund) => refund.clientId !== clientId)
			.map((refund) => createPutChange("refunds", { ...refund, clientId })),
	]);
}

export function planRefundCorrection(
	book: Book,
	context: EditContext,
	id: string,
	fields: Partial<RefundFields>,
): Plan<FieldErrors> {
	const refund = book.refunds.get(id);
	const target = refund && getRefundTarget(refund);
	if (!refund || !target) return RECORD_CHANGED;
	// Planned anew at its own time, against a book without it, so the limits of a new refund apply.
	return planRefund(
		applyChanges(book, [createRemoveChange("refunds", id)]),
		{ ...context, now: refund.occurredAt },
		{ ...refund, ...fields, target },
	);
}
