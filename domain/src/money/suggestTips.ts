const TIP_RATE = 0.1;
const CENTS_PER_UNIT = 100;

/** Two round tips for `priceCents`: the 1, 2 or 5 step nearest to 10% of it, and the next step. */
export function suggestTips(priceCents: number): number[] {
	const targetCents = Math.max(CENTS_PER_UNIT, priceCents * TIP_RATE);
	const magnitude = 10 ** Math.floor(Math.log10(targetCents));
	const steps = [1, 2, 5, 10, 20].map((factor) => factor * magnitude);
	const distances = steps.map((cents) => Math.abs(cents - targetCents));
	const nearestIndex = distances.indexOf(Math.min(...distances));
	return steps.slice(nearestIndex, nearestIndex + 2);
}
