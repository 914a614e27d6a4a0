export type RunExclusive = <T>(task: () => T | Promise<T>) => Promise<T>;

/** Returns a function that runs its tasks one at a time, in the order given. */
export function createMutex(): RunExclusive {
	let lastTask: Promise<unknown> = Promise.resolve();
	return (task) => {
		const result = lastTask.then(task);
		lastTask = result.catch(() => undefined);
		return result;
	};
}
