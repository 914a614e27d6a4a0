import { mapIncrementally, type IncrementalTask } from "@halfmoon/domain/csv/incrementalTask";
import { waitForDelay, type Clock } from "./clock";

const TIME_SLICE_MS = 30;

/**
 * Runs `task`, yielding to the event loop between time slices. `shouldContinue` receives the
 * progress after each slice, and cancels the task, which then resolves to null, by returning false.
 */
export async function runInTimeSlices<Result>(
	clock: Clock,
	task: IncrementalTask<Result>,
	shouldContinue: (fraction: number) => boolean = () => true,
): Promise<Result | null> {
	for (;;) {
		const deadline = clock.monotonicNow() + TIME_SLICE_MS;
		let step = task.next();
		while (!step.done && clock.monotonicNow() < deadline) step = task.next();
		if (step.done) return step.value;
		await waitForDelay(clock, 0);
		if (!shouldContinue(step.value)) return null;
	}
}

export async function mapInTimeSlices<Item, Result>(
	clock: Clock,
	items: readonly Item[],
	mapItem: (item: Item, index: number) => Result,
): Promise<Result[]> {
	return (await runInTimeSlices(clock, mapIncrementally(items, mapItem))) ?? [];
}
