import { useCallback, useRef } from "react";

/** Runs one action at a time and drops any begun meanwhile, such as the second of two quick taps. */
export function useSingleFlight(): (action: () => Promise<unknown>) => Promise<void> {
	const running = useRef(false);
	return useCallback(async (action) => {
		if (running.current) return;
		running.current = true;
		try {
			await action();
		} finally {
			running.current = false;
		}
	}, []);
}
