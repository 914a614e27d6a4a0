import { orderForSettlement, type AccountPosting } from "./settlementOrder";

/** A charge to a client's account. What is neither owed nor written off has been paid. */
export interface SettledCharge {
	posting: AccountPosting;
	owedCents: number;
	writtenOffCents: number;
}

/** Applies one client's credit, payments and write-offs to her charges, oldest first. */
export function settleCharges(postings: readonly AccountPosting[]): SettledCharge[] {
	const charges: SettledCharge[] = [];
	let settledCount = 0;
	let creditCents = 0;
	for (const posting of orderForSettlement(postings)) {
		const { type, accountCents } = posting;
		if (accountCents < 0) charges.push({ posting, owedCents: -accountCents, writtenOffCents: 0 });
		else creditCents += accountCents;

		for (const charge of charges.slice(settledCount)) {
			const appliedCents = Math.min(creditCents, charge.owedCents);
			creditCents -= appliedCents;
			charge.owedCents -= appliedCents;
			if (type === "writeOff") charge.writtenOffCents += appliedCents;
			if (charge.owedCents > 0) break;
			settledCount++;
		}
	}
	return charges;
}
