// One device can write off a debt while another deletes or collects it. Neither planner sees the
// other's change, so the part of the write-off that has no debt behind it is derived here.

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

function isDebtSettlement({ type }: Posting): boolean {
	return type === "writeOff" || type === "debtPayment";
}

/** Within a day: charges, then write-offs and debt payments, then other credit. */
function getOrderKey(posting: AccountPosting): string {
	const creditRank = isDebtSettlement(posting) ? 1 : 2;
	return `${getEffectiveDay(posting)} ${posting.accountCents < 0 ? 0 : creditRank}`;
}

/** Drops the deposits, and subtracts each from the charges of its own appointment. */
function offsetDeposits(postings: readonly AccountPosting[]): AccountPosting[] {
	const depositsById = new Map<string, number>();
	for (const { heldForId, accountCents } of postings) {
		if (heldForId) depositsById.set(heldForId, (depositsById.get(heldForId) ?? 0) + accountCents);
	}
	return postings
		.filter(({ heldForId }) => !heldForId)
		.map((posting) => {
			const appointmentId = posting.visitId ?? posting.sourceId;
			const depositCents = depositsById.get(appointmentId) ?? 0;
			const usedCents = Math.max(0, Math.min(depositCents, -posting.accountCents));
			depositsById.set(appointmentId, depositCents - usedCents);
			return { ...posting, accountCents: posting.accountCents + usedCents };
		});
}

/**
 * The cents of each write-off, by entry id, that would leave the client of `postings` with credit. A
 * debt payment above the debt reduces the write-offs since her last charge, newest first.
 */
export function findWriteOffExcess(postings: readonly AccountPosting[]): Map<string, number> {
	const orderedPostings = offsetDeposits(
		[...postings].sort((a, b) => compareStrings(getOrderKey(a), getOrderKey(b))),
	);
	const excessById = new Map<string, number>();
	let recentWriteOffs: AccountPosting[] = [];
	let balanceCents = 0;
	for (const posting of orderedPostings) {
		const { type, accountCents } = posting;
		balanceCents += accountCents;
		if (accountCents < 0) recentWriteOffs = [];
		if (type === "writeOff") recentWriteOffs.unshift(posting);
		if (!isDebtSettlement(posting)) continue;

		let surplusCents = Math.min(balanceCents, accountCents);
		for (const writeOff of recentWriteOffs) {
			if (surplusCents <= 0) break;
			const excessCents = excessById.get(writeOff.sourceId) ?? 0;
			const reductionCents = Math.min(surplusCents, writeOff.accountCents - excessCents);
			excessById.set(writeOff.sourceId, excessCents + reductionCents);
			surplusCents -= reductionCents;
			balanceCents -= reductionCents;
		}
	}
	return excessById;
}
