import { createStore } from "zustand";
import { createProgressReporter, updateProgress } from "../../src/features/transfer/useTaskRunner";

test("a hundred small advances update the progress bar at most ten times", () => {
	const store = createStore(() => null);
	const listener = jest.fn();
	store.subscribe(listener);

	for (let percent = 0; percent < 100; percent++) updateProgress(store, "Reading", percent / 100);

	expect(listener.mock.calls.length).toBeLessThanOrEqual(10);
	expect(store.getState().fraction).toBeGreaterThanOrEqual(0.9);
});

test("a new label is shown without an advance", () => {
	const store = createStore(() => ({ label: "Reading", fraction: 0 }));

	updateProgress(store, "Saving", 0);

	expect(store.getState()).toEqual({ label: "Saving", fraction: 0 });
});

test("a task that reports every 100 ms updates the progress bar every 300 ms", () => {
	const store = createStore(() => null);
	const shownFractions = [];
	store.subscribe(({ fraction }) => shownFractions.push(fraction));
	let elapsedMs = 0;
	const reportProgress = createProgressReporter(store, "Reading", {
		monotonicNow: () => elapsedMs,
	});

	for (; elapsedMs < 1_000; elapsedMs += 100) reportProgress(elapsedMs / 1_000);

	expect(shownFractions).toEqual([0, 0.3, 0.6, 0.9]);
});
