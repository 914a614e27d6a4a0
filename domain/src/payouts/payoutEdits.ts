import type { Book } from "../book/book";
import {
	createPutChange,
	createRemoveChange,
	type Change,
	type EditContext,
	type Plan,
} from "../book/changes";
import { limits } from "../records/limits";
import type { Payout, PayoutLine } from "../records/payout";
import { getPaymentKey } from "./paidLines";
import type { PayoutItem } from "./payoutItems";
import type { DayRange } from "./payPeriod";
import { getPayoutStatement, listMemberPayouts } from "./statement";

export interface PayoutRequest extends DayRange {
	memberId: string;
	/** The `dueCents` that the owner saw. */
	expectedCents: number;
}

function toPayoutLine({
	appointmentId,
	clientId,
	start,
	nextSequence,
	earned,
	paid,
}: PayoutItem): PayoutLine {
	return {
		appointmentId,
		clientId,
		start,
		sequence: nextSequence,
		commissionCents: earned.commissionCents - paid.commissionCents,
		tipCents: earned.tipCents - paid.tipCents,
	};
}

/** Records everything that is unsettled on the statement as paid. */
export function planPayout(
	book: Book,
	{ now, newId }: EditContext,
	{ memberId, firstDay, lastDay, expectedCents }: PayoutRequest,
): Plan<"amountChanged"> {
	const { unsettledItems, dueCents } = getPayoutStatement(book, memberId, { firstDay, lastDay });
	if (dueCents !== expectedCents) return { error: "amountChanged" };

	const fields = { memberId, firstDay, lastDay, occurredAt: now, updatedAt: now };
	const changes: Change[] = [];
	for (let offset = 0; offset < unsettledItems.length; offset += limits.linesPerPayout) {
		const lines = unsettledItems.slice(offset, offset + limits.linesPerPayout).map(toPayoutLine);
		changes.push(createPutChange("payouts", { ...fields, id: newId(), lines }));
	}
	return changes;
}

function planLineRemoval(payout: Payout, paymentKeys: ReadonlySet<string>): Change[] {
	const lines = payout.lines.filter((line) => !paymentKeys.has(getPaymentKey({ ...line, payout })));
	if (lines.length === 0) return [createRemoveChange("payouts", payout.id)];
	return lines.length < payout.lines.length
		? [createPutChange("payouts", { ...payout, lines })]
		: [];
}

/** Deletes the payouts `ids` of `memberId`, and the copies of their lines that other devices recorded. */
export function planPayoutDeletion(book: Book, memberId: string, ids: readonly string[]): Change[] {
	const payouts = listMemberPayouts(book, memberId);
	const paymentKeys = new Set(
		payouts
			.filter(({ id }) => ids.includes(id))
			.flatMap((payout) => payout.lines.map((line) => getPaymentKey({ ...line, payout }))),
	);
	return payouts.flatMap((payout) => planLineRemoval(payout, paymentKeys));
}
