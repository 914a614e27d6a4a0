import { Gesture, type PanGesture } from "react-native-gesture-handler";
import type { ColumnScroll } from "./useColumnScroll";

const ACTIVATION_DISTANCE = 20;
const MIN_TRANSLATION = 40;

/** A horizontal swipe. `delta` is 1 for a swipe to the left, which moves forward. */
export function createSwipeGesture(onSwipe: (delta: 1 | -1) => void): PanGesture {
	return Gesture.Pan()
		.runOnJS(true)
		.activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
		.failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
		.onEnd(({ translationX }, isSuccessful) => {
			if (!isSuccessful || Math.abs(translationX) < MIN_TRANSLATION) return;
			onSwipe(translationX < 0 ? 1 : -1);
		});
}

/** Over columns that scroll, a swipe changes the period only if they were already at that end. */
export function createPeriodSwipeGesture(
	onSwipe: (delta: 1 | -1) => void,
	columnScroll: ColumnScroll | null,
): PanGesture {
	if (!columnScroll) return createSwipeGesture(onSwipe);

	const touchStart = { canScrollBack: false, canScrollForward: false };
	const gesture = createSwipeGesture((delta) => {
		const isColumnScroll = delta === 1 ? touchStart.canScrollForward : touchStart.canScrollBack;
		if (!isColumnScroll) onSwipe(delta);
	});
	return gesture.simultaneousWithExternalGesture(columnScroll.gesture).onBegin(() => {
		touchStart.canScrollBack = columnScroll.canScroll(-1);
		touchStart.canScrollForward = columnScroll.canScroll(1);
	});
}
