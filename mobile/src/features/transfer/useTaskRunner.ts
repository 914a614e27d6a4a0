import type { IncrementalTask } from "@halfmoon/domain/csv/incrementalTask";
import { useCallback, useEffect, useRef, useState } from "react";
import { createStore, type StoreApi } from "zustand";
import { systemClock } from "../../services/clock";
import { runInTimeSlices } from "../../services/timeSlicing";

/** A store, so that an update re-renders only the progress bar and not the list above it. */
export type ProgressStore = StoreApi<{ label: string; fraction: number } | null>;

/** Each update renders and paints the bar, which takes that time from the task. */
const MIN_PROGRESS_STEP = 0.1;

/** Shows a new `label` at once, and then only advances of at least `MIN_PROGRESS_STEP`. */
export function updateProgress(store: ProgressStore, label: string, fraction: number): void {
	const shown = store.getState();
	if (shown?.label === label && Math.abs(fraction - shown.fraction) < MIN_PROGRESS_STEP) return;
	store.setState({ label, fraction });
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
		try {
			return await runInTimeSlices(systemClock, task, (fraction) => {
				const isActive = activeTask.current === task;
				if (isActive) updateProgress(progressStore, label, fraction);
				return isActive;
			});
		} finally {
			if (activeTask.current === task) cancelTask();
		}
	}

	return { progressStore, runTask, cancelTask };
}
