import { useCallback, useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { size } from "../../theme/tokens";
import type { Size } from "./gridGeometry";

const ESTIMATED_HEADER_AND_TAB_BAR_HEIGHT = 222;

/** The measured size of the agenda's body. An estimate from the window serves for the first frame. */
export function useAgendaSize(): Size & { onLayout(event: LayoutChangeEvent): void } {
	const window = useWindowDimensions();
	const insets = useSafeAreaInsets();
	const [width, setWidth] = useState(Math.floor(Math.min(window.width, size.wide)));
	const [height, setHeight] = useState(
		window.height - insets.top - insets.bottom - ESTIMATED_HEADER_AND_TAB_BAR_HEIGHT,
	);

	const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
		// An inactive tab measures as zero.
		if (layout.width === 0 || layout.height === 0) return;
		setWidth(Math.floor(layout.width));
		setHeight(Math.floor(layout.height));
	}, []);

	return { width, height, onLayout };
}
