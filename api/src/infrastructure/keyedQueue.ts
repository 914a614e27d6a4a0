const MAX_WAIT_MS = 30_000;

export class QueueTimeoutError extends Error {
	override name = "QueueTimeoutError";
}

/** Runs the tasks of each key one at a time, in order. Tasks of different keys run concurrently. */
export class KeyedQueue {
	private readonly lastTaskByKey = new Map<string, Promise<unknown>>();

	/** Rejects without running `task` if it has waited so long that its caller will have timed out. */
	async runExclusive<T>(key: string, task: () => Promise<T>): Promise<T> {
		const deadline = performance.now() + MAX_WAIT_MS;
		const startTask = async (): Promise<T> => {
			if (performance.now() > deadline) {
				throw new QueueTimeoutError(`The task was queued for more than ${MAX_WAIT_MS} ms.`);
			}
			return task();
		};
		const result = this.lastTaskByKey.get(key)?.then(startTask, startTask) ?? startTask();
		this.lastTaskByKey.set(key, result);
		try {
			return await result;
		} finally {
			if (this.lastTaskByKey.get(key) === result) this.lastTaskByKey.delete(key);
		}
	}
}
