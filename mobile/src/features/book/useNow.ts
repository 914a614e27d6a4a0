import { MINUTE_MS } from "@halfmoon/domain/calendar/clock";
import { toLocalDate, type Day } from "@halfmoon/domain/calendar/days";
import type { Instant } from "@halfmoon/domain/calendar/interval";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

const TICK_MS = 15_000;

export function watchClock(onTick: () => void): () => void {
	const timer = setInterval(onTick, TICK_MS);
	// Timers sleep while the app does.
	const waking = AppState.addEventListener("change", onTick);
	return () => {
		clearInterval(timer);
		waking.remove();
	};
}

/** The current minute. */
export function useNow(): Instant {
	return useSyncExternalStore(watchClock, () =>
		new Date(Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS).toISOString(),
	);
}

export function useToday(): Day {
	return useSyncExternalStore(watchClock, () => toLocalDate(new Date()));
}
