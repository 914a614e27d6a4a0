import { isCompleted } from "../appointments/lookup";
import type { Book } from "../book/book";
import { createPutChange, type EditContext, type Plan } from "../book/changes";
import { ALL_SHARDS } from "../book/table";
import { getInstantAt, toLocalDate } from "../calendar/days";
import type { Instant } from "../calendar/interval";
import { sumAmounts, sumOf } from "../money/sum";
import type { ParsedNumber } from "../money/typedNumbers";
import type { PaymentMethod } from "../records/appointment";
import { toMonthShardKey } from "../records/declaration";
import type { FieldErrors } from "../records/problems";
import type { Refund } from "../records/refund";
import { validateRecord } from "../records/validate";
import { listClientCharges } from "./accounts";
import { getBill } from "./bill";
import { createRecordBase, type MoneyRequest } from "./moneyRequest";

/** A completed visit's price, or a product sale. */
export type RefundTarget = { appointmentId: string } | { productSaleId: string };

export interface RefundRequest extends MoneyRequest {
	target: RefundTarget;
	amountCents: ParsedNumber;
	method: PaymentMethod | null;
	note?: string | null;
}

interface Charge {
	id: string;
	clientId: string | null;
	amountCents: number;
	occurredAt: Instant;
	/** True if some of it may have been charged to the client's account. */
	usesAccount: boolean;
}

export function getRefundTarget({
	productSaleId,
	appointmentId,
}: Partial<Pick<Refund, "productSaleId" | "appointmentId">>): RefundTarget | undefined {
	if (productSaleId) return { productSaleId };
	return appointmentId ? { appointmentId } : undefined;
}

export function findCharge(book: Book, target: RefundTarget): Charge | undefined {
	if ("productSaleId" in target) {
		const sale = book.productSales.get(target.productSaleId);
		return (
			sale && { ...sale, usesAccount: sale.method === "account" || sale.appointmentId !== null }
		);
	}
	const visit = book.appointments.get(target.appointmentId);
	if (!visit || !isCompleted(visit)) return undefined;
	const { id, clientId, priceCents, start, completedAt, paysLater } = visit;
	const occurredAt = completedAt && completedAt < start ? completedAt : start;
	return { id, clientId, amountCents: priceCents, occurredAt, usesAccount: paysLater === true };
}

/** The method that paid for `target`, or null if none or several did. */
export function getDefaultRefundMethod(book: Book, target: RefundTarget): PaymentMethod | null {
	const sale = "productSaleId" in target ? book.productSales.get(target.productSaleId) : undefined;
	const visitId = "appointmentId" in target ? target.appointmentId : sale?.appointmentId;
	const visit = visitId ? book.appointments.get(visitId) : undefined;
	const payments = visit && isCompleted(visit) ? getBill(book, visit).received : [sale];
	const [method = null, ...otherMethods] = new Set(payments.map((payment) => payment?.method));
	return otherMethods.length > 0 || method === "account" ? null : method;
}

function getEarliestRefundTime({ occurredAt }: Charge): Instant {
	return getInstantAt(toLocalDate(occurredAt), 0);
}

export function listRefunds(book: Book, target: RefundTarget): Refund[] {
	const charge = findCharge(book, target);
	if (!charge) return [];
	return book.refunds
		.listShards({ ...ALL_SHARDS, first: toMonthShardKey(getEarliestRefundTime(charge)) })
		.flatMap(([, shard]) => [...shard.values()])
		.filter(({ productSaleId, appointmentId }) => (productSaleId ?? appointmentId) === charge.id);
}

/** What is still owed of the charge `chargeId`, or was written off. */
function getUnpaidCents(book: Book, clientId: string, chargeId: string): number {
	const charges = listClientCharges(book, clientId).filter(
		({ posting }) => posting.sourceId === chargeId,
	);
	return sumOf(charges, ({ owedCents, writtenOffCents }) => owedCents + writtenOffCents);
}

/** What `target` cost, less its refunds and what is still owed for it or was written off. */
export function getRefundableCents(book: Book, target: RefundTarget): number {
	const charge = findCharge(book, target);
	if (!charge) return 0;
	const { id, clientId, amountCents, usesAccount } = charge;
	const unpaidCents = clientId && usesAccount ? getUnpaidCents(book, clientId, id) : 0;
	return Math.max(0, amountCents - unpaidCents - sumAmounts(listRefunds(book, target)));
}

export function planRefund(
	book: Book,
	context: EditContext,
	request: RefundRequest,
): Plan<FieldErrors> {
	if (request.id && book.refunds.get(request.id)) return [];
	const charge = findCharge(book, request.target);
	if (!charge) return { error: { amountCents: "recordChanged" } };

	const result = validateRecord("refunds", {
		...request,
		...request.target,
		...createRecordBase(context, request),
		clientId: charge.clientId,
	});
	if (!result.ok) return { error: result.errors };
	const refund = result.value;
	if (refund.occurredAt < getEarliestRefundTime(charge)) return { error: { day: "beforeSale" } };
	if (refund.amountCents > getRefundableCents(book, request.target))
		return { error: { amountCents: "exceedsRefundable" } };
	return [createPutChange("refunds", refund)];
}
