import type { IncrementalTask } from "@halfmoon/domain/csv/incrementalTask";
import { useEffect, useRef, useState } from "react";
import { pause, systemClock } from "../../services/sync/timing";

const TIME_SLICE_MS = 30;

export interface TaskProgress {
	label: string;
	fraction: number;
}

interface TaskRunner {
	/** Null while idle, and for a task that finishes within its first time slice. */
	progress: TaskProgress | null;
	/** Resolves to null if the task is cancelled or replaced, or the component unmounts. */
	runTask<Result>(label: string, task: IncrementalTask<Result>): Promise<Result | null>;
	cancelTask(): void;
}

/** Runs one task at a time, yielding to the event loop between time slices. */
export function useTaskRunner(): TaskRunner {
	const [progress, setProgress] = useState<TaskProgress | null>(null);
	const activeTask = useRef<IncrementalTask<unknown>>(null);

	function cancelTask(): void {
		activeTask.current = null;
		setProgress(null);
	}
	useEffect(() => cancelTask, []);

	async function runTask<Result>(
		label: string,
		task: IncrementalTask<Result>,
	): Promise<Result | null> {
		activeTask.current = task;
		try {
			while (activeTask.current === task) {
				const deadline = performance.now() + TIME_SLICE_MS;
				let step = task.next();
				while (!step.done && performance.now() < deadline) step = task.next();
				if (step.done) return step.value;
				setProgress({ label, fraction: step.value });
				await pause(systemClock, 0);
			}
			return null;
		} finally {
			if (activeTask.current === task) cancelTask();
		}
	}

	return { progress, runTask, cancelTask };
}
