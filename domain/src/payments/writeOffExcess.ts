// One device can write off a debt while another deletes or collects it. Neither planner sees the
// other's change, so the part of the write-off that has no debt behind it is derived here.

import { isDebtSettlement, orderForSettlement, type AccountPosting } from "./settlementOrder";

/**
 * The cents of each write-off, by entry id, that would leave the client of `postings` with credit. A
 * debt payment above the debt reduces the write-offs since her last charge, newest first.
 */
export function findWriteOffExcess(postings: readonly AccountPosting[]): Map<string, number> {
	const orderedPostings = orderForSettlement(postings).filter(({ heldForId }) => !heldForId);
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
