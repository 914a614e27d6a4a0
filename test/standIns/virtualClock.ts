import { setImmediate as promisesSettled } from "node:timers/promises";

const LONGEST_WAIT_MS = 60 * 60_000;

/** A clock that moves only when told to. */
export function createVirtualClock(start = "2027-01-07T08:00:00.000Z") {
	let now = Date.parse(start);
	let timers = [];

	async function fireNext(deadline) {
		if (!(timers[0]?.at <= deadline)) return false;
		const timer = timers.shift();
		now = Math.max(now, timer.at);
		timer.run();
		await promisesSettled();
		return true;
	}

	return {
		now: () => now,
		monotonicNow: () => now,
		after(delayMs, run) {
			const timer = { at: now + delayMs, run };
			timers.splice(timers.findLastIndex(({ at }) => at <= timer.at) + 1, 0, timer);
			return () => void (timers = timers.filter((other) => other !== timer));
		},

		/** Lets time pass, firing each timer at its moment. */
		async pass(ms) {
			const deadline = now + ms;
			await promisesSettled();
			while (await fireNext(deadline));
			now = deadline;
		},

		/** Moves on with nothing running meanwhile, as for a phone that sleeps. */
		skip(ms) {
			now += ms;
		},

		/** Lets time pass until the promise settles, and returns it. */
		async until(promise) {
			let settled = false;
			const note = () => (settled = true);
			promise.then(note, note);
			const deadline = now + LONGEST_WAIT_MS;
			await promisesSettled();
			while (!settled) {
				if (!(await fireNext(deadline))) throw new Error("The promise never settles");
			}
			return promise;
		},
	};
}
