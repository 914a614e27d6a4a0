import type { IncrementalTask } from "@halfmoon/domain/csv/incrementalTask";
import { useCallback, useEffect, useRef, useState } from "react";
import { createStore, type StoreApi } from "zustand";
import { systemClock, type Clock } from "../../services/clock";
import { runInTimeSlices } from "../../services/timeSlicing";

/** A store, so that an update re-renders only the progress bar and not the list above it. */
export type ProgressStore = StoreApi<{ label: string; fraction: number } | null>;

/** Each update renders and paints the bar, which takes that time from the task. */
const MIN_PROGRESS_STEP = 0.1;
const MIN_PROGRESS_INTERVAL_MS = 300;

/** Shows a new `label` at once, and then only advances of at least `MIN_PROGRESS_STEP`. */
export function updateProgress(store: ProgressStore, label: string, fraction: number): void {
	const shown = store.getState();
	if (shown?.label === label && Math.abs(fraction - shown.fraction) < MIN_PROGRESS_STEP) return;
	store.setState({ label, fraction });
}

/** Returns an `updateProgress` for one task, which skips calls that follow one another too closely. */
export function createProgressReporter(
	store: ProgressStore,
	label: string,
	clock: Clock = systemClock,
): (fraction: number) => void {
	let nextUpdateAt = -Infinity;
	return (fraction) => {
		if (clock.monotonicNow() < nextUpdateAt) return;
		nextUpdateAt = clock.monotonicNow() + MIN_PROGRESS_INTERVAL_MS;
		updateProgress(store, label, fraction);
	};
}

interface TaskRunner {
	/** Holds null while idle, and for a task that finishes within its first time slice. */
	progressStore: ProgressStore;
	/** Resolves to null if the task is cancelled or replaced, or the component unmounts. */
	runTask<Result>(label: string, task: IncrementalTask<Result>): Promise<Result | null>;
	cancelTask(): void;
}

/** Runs one task at a time, yielding to the event loop between time slices. */
export function useTaskRunner(): TaskRunner {
	const [progressStore] = useState<ProgressStore>(() => createStore(() => null));
	const activeTask = useRef<IncrementalTask<unknown>>(null);

	const cancelTask = useCallback((): void => {
		activeTask.current = null;
		progressStore.setState(null);
	}, [progressStore]);
	useEffect(() => cancelTask, [cancelTask]);

	async function runTask<Result>(
		label: string,
		task: IncrementalTask<Result>,
	): Promise<Result | null> {
		activeTask.current = task;
		const reportProgress = createProgressReporter(progressStore, label);
		try {
			return await runInTimeSlices(systemClock, task, (fraction) => {
				const isActive = activeTask.current === task;
				if (isActive) reportProgress(fraction);
				return isActive;
			});
		} finally {
			if (activeTask.current === task) cancelTask();
		}
	}

	return { progressStore, runTask, cancelTask };
}
