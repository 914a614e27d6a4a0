import type { GestureResponderEvent } from "react-native";

/** From one release to the next: Android's 300 ms double-tap timeout plus the second touch. */
const DOUBLE_TAP_TIMEOUT_MS = 400;
/** Less than the distance between the centers of two adjacent 44-point controls. */
const DOUBLE_TAP_MAX_DISTANCE = 32;

interface Tap {
	x: number;
	y: number;
	timeStamp: number;
	repeatable: boolean;
}

let previousTap: Tap | undefined;

function isDoubleTap(first: Tap, second: Tap): boolean {
	const elapsedMs = second.timeStamp - first.timeStamp;
	const distance = Math.hypot(second.x - first.x, second.y - first.y);
	return elapsedMs >= 0 && elapsedMs < DOUBLE_TAP_TIMEOUT_MS && distance < DOUBLE_TAP_MAX_DISTANCE;
}

/** Records `tap`, and returns false if it must be ignored. */
function acceptTap(tap: Tap): boolean {
	const isAccepted =
		!previousTap || !isDoubleTap(previousTap, tap) || (previousTap.repeatable && tap.repeatable);
	previousTap = { ...tap, repeatable: tap.repeatable && isAccepted };
	return isAccepted;
}

/**
 * Wraps `onPress` so that it ignores a tap that follows another at the same screen position, even if
 * the first tap put a different control there. Consecutive taps on `repeatable` controls all count.
 *
 * Taps are compared by the native touch's `timeStamp`, so a slow render between them has no effect.
 * A press without a position, from TalkBack or the hardware back button, is never ignored.
 */
export function guardPress<Event extends GestureResponderEvent | void>(
	onPress: (event: Event) => void,
	{ repeatable = false }: { repeatable?: boolean } = {},
): (event: Event) => void {
	return (event) => {
		if (!event || event.nativeEvent.pageX === undefined) return onPress(event);
		const { pageX: x, pageY: y } = event.nativeEvent;
		if (acceptTap({ x, y, timeStamp: event.timeStamp, repeatable })) onPress(event);
	};
}
