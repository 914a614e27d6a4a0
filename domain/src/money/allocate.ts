import { sumOf } from "./sum";

/** Shares a total in proportion to the weights, or equally if all are zero, losing no cent. */
export function allocate(totalCents: number, weights: readonly number[]): number[] {
	const shares = weights.some((weight) => weight > 0) ? weights : weights.map(() => 1);
	const whole = sumOf(shares, (share) => share);
	let [weightSoFar, givenSoFar] = [0, 0];
	// Rounding the running total, not each part, makes the parts add up.
	return shares.map((share) => {
		weightSoFar += share;
		const part = Math.round(totalCents * (weightSoFar / whole)) - givenSoFar;
		givenSoFar += part;
		return part;
	});
}
