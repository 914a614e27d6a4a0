/** A long computation that yields its progress, from 0 to 1, so that the caller can time-slice it. */
export type IncrementalTask<Result> = Generator<number, Result, void>;

const ITEMS_PER_YIELD = 25;

export function* mapIncrementally<Item, Result>(
	items: readonly Item[],
	mapItem: (item: Item, index: number) => Result,
): IncrementalTask<Result[]> {
	const results: Result[] = [];
	for (const item of items) {
		results.push(mapItem(item, results.length));
		if (results.length % ITEMS_PER_YIELD === 0) yield results.length / items.length;
	}
	return results;
}

/** Runs `subtask`, mapping its progress onto the range from `start` to `end` of the parent task. */
export function* scaleProgress<Result>(
	start: number,
	end: number,
	subtask: IncrementalTask<Result>,
): IncrementalTask<Result> {
	let step = subtask.next();
	while (!step.done) {
		yield start + (end - start) * step.value;
		step = subtask.next();
	}
	yield end;
	return step.value;
}
