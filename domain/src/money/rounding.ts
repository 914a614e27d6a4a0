import { getCurrencyDecimals } from "./currencies";
import { sumOf } from "./sum";

/** Rounds a computed amount of `cents`, half away from zero, to the smallest unit of `currency`. */
export function roundMoney(cents: number, currency: string): number {
	const unitCents = getCurrencyDecimals(currency) === 0 ? 100 : 1;
	const magnitude = Math.round(Math.abs(cents) / unitCents) * unitCents;
	return cents < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/**
 * Splits a non-negative `totalCents` in proportion to `weights`, or equally if all are zero. The
 * parts are rounded for `currency` and add up to the total.
 */
export function allocateMoney(
	totalCents: number,
	weights: readonly number[],
	currency: string,
): number[] {
	if (weights.length === 1) return [totalCents];
	const shares = weights.some((weight) => weight > 0) ? weights : weights.map(() => 1);
	const totalShares = sumOf(shares, (share) => share);
	let cumulativeShares = 0;
	// Rounding the running totals, not each part, makes the parts add up.
	const runningTotals = shares.map((share) => {
		cumulativeShares += share;
		// A total that was stored before a change of currency may itself be unrounded.
		if (cumulativeShares === totalShares) return totalCents;
		return Math.min(
			totalCents,
			roundMoney(totalCents * (cumulativeShares / totalShares), currency),
		);
	});
	return runningTotals.map((total, index) => total - (runningTotals[index - 1] ?? 0));
}
