/** How many items at the start of `sorted` satisfy `isBefore`, which must hold for a prefix only. */
export function countLeadingItems<T>(sorted: readonly T[], isBefore: (item: T) => boolean): number {
	let [low, high] = [0, sorted.length];
	while (low < high) {
		const middle = Math.floor((low + high) / 2);
		if (isBefore(sorted[middle] as T)) low = middle + 1;
		else high = middle;
	}
	return low;
}
