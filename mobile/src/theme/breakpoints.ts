import { useSyncExternalStore } from "react";
import { Dimensions } from "react-native";

const SPLIT_MIN_WIDTH = 800;
/** Android's threshold for a large screen. Every iPad exceeds it. */
const TABLET_MIN_SIDE = 600;

function subscribeToDimensions(onChange: () => void): () => void {
	const subscription = Dimensions.addEventListener("change", onChange);
	return () => subscription.remove();
}

/** Whether the window has room for the tabs beside an open screen. */
export function useIsSplitLayout(): boolean {
	return useSyncExternalStore(
		subscribeToDimensions,
		() => Dimensions.get("window").width >= SPLIT_MIN_WIDTH,
	);
}

/** Depends on the display, so neither rotation nor multitasking changes it. */
export function useIsTablet(): boolean {
	return useSyncExternalStore(subscribeToDimensions, () => {
		const { width, height } = Dimensions.get("screen");
		return Math.min(width, height) >= TABLET_MIN_SIDE;
	});
}
