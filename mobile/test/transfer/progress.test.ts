import { createStore } from "zustand";
import { updateProgress } from "../../src/features/transfer/useTaskRunner";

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
