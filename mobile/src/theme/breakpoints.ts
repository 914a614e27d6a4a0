import { useSyncExternalStore } from "react";
import { Dimensions } from "react-native";

const SPLIT_MIN_WIDTH = 800;
/** Android's threshold for a large screen. Every iPad exceeds it. */
const TABLET_MIN_SIDE = 600;

function subscribeToDimensions(onChange: () => void): () => void {
	const subscription = Dimensions.addEventListener("change", onChange);
	return () => subscription.remove();
}

function isTabletDisplay(): boolean {
	const { width, height } = Dimensions.get("screen");
	return Math.min(width, height) >= TABLET_MIN_SIDE;
}

/**
 * Whether a tablet's window has room for the tabs beside an open screen. An Android phone can be as
 * wide at launch, but tabs outside the stack make react-native-screens reset its portrait lock.
 */
export function useIsSplitLayout(): boolean {
	return useSyncExternalStore(
		subscribeToDimensions,
		() => isTabletDisplay() && Dimensions.get("window").width >= SPLIT_MIN_WIDTH,
	);
}

/** Depends on the display, so neither rotation nor multitasking changes it. */
export function useIsTablet(): boolean {
	return useSyncExternalStore(subscribeToDimensions, isTabletDisplay);
}
