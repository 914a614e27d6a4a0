// The order in which a client's payments and write-offs meet her charges.

import { toLocalDate, type Day } from "../calendar/days";
import type { Instant } from "../calendar/interval";
import { compareStrings } from "../text/order";
import type { MonthRecords } from "./monthRecords";
import type { Posting } from "./postings";

/** A posting that changes a client's balance. */
export interface AccountPosting extends Posting {
	/** When its source record was last saved. */
	updatedAt: Instant;
	/** For a deposit or its payback, the appointment that the deposit is held for. */
	heldForId: string | null;
}

export function toAccountPosting(month: MonthRecords, posting: Posting): AccountPosting {
	const { type, sourceId, occurredAt } = posting;
	const entry = month.entries.get(sourceId);
	const source = entry ?? month.sales.get(sourceId) ?? month.appointments.get(sourceId);
	const isHeld = entry && (type === "deposit" || type === "payback");
	return {
		...posting,
		updatedAt: source?.updatedAt ?? occurredAt,
		heldForId: isHeld ? entry.appointmentId : null,
	};
}

/** A charge that is dated ahead, or a payment that is backdated, takes effect when it was saved. */
function getEffectiveDay({ accountCents, occurredAt, updatedAt }: AccountPosting): Day {
	const usesSaveTime = accountCents < 0 ? updatedAt < occurredAt : updatedAt > occurredAt;
	return toLocalDate(usesSaveTime ? updatedAt : occurredAt);
}

export function isDebtSettlement({ type }: Posting): boolean {
	return type === "writeOff" || type === "debtPayment";
}

/** Within a day: charges, then write-offs and debt payments, then other credit. */
function getOrderKey(posting: AccountPosting): string {
	const creditRank = isDebtSettlement(posting) ? 1 : 2;
	return `${getEffectiveDay(posting)} ${posting.accountCents < 0 ? 0 : creditRank}`;
}

/**
 * Subtracts each appointment's deposits from its own charges. What is left of them is on the first of
 * its postings that have `heldForId`, and the others are zero.
 */
function offsetDeposits(postings: readonly AccountPosting[]): AccountPosting[] {
	const depositsById = new Map<string, number>();
	for (const { heldForId, accountCents } of postings) {
		if (heldForId) depositsById.set(heldForId, (depositsById.get(heldForId) ?? 0) + accountCents);
	}
	const withNetCharges = postings.map((posting) => {
		if (posting.heldForId) return posting;
		const appointmentId = posting.visitId ?? posting.sourceId;
		const depositCents = depositsById.get(appointmentId) ?? 0;
		const usedCents = Math.max(0, Math.min(depositCents, -posting.accountCents));
		depositsById.set(appointmentId, depositCents - usedCents);
		return { ...posting, accountCents: posting.accountCents + usedCents };
	});
	return withNetCharges.map((posting) => {
		if (!posting.heldForId) return posting;
		const unusedCents = depositsById.get(posting.heldForId) ?? 0;
		depositsById.delete(posting.heldForId);
		return { ...posting, accountCents: unusedCents };
	});
}

/** One client's `postings` in the order in which they take effect, with deposits offset. */
export function orderForSettlement(postings: readonly AccountPosting[]): AccountPosting[] {
	return offsetDeposits(
		[...postings].sort((a, b) => compareStrings(getOrderKey(a), getOrderKey(b))),
	);
}
