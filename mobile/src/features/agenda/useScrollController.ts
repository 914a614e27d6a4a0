import { type RefObject, useMemo, useRef } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";
import { clamp } from "react-native-reanimated";

const EDGE_THRESHOLD = 56;
const AUTO_SCROLL_STEP = 20;

export interface ScrollController {
	scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
	/** Scrolls one step if `contentY` is near a viewport edge. Returns the change in offset. */
	scrollIfNearEdge(contentY: number): number;
	scrollToOffset(offset: number): void;
}

export function useScrollController(): ScrollController {
	const ref = useRef<ScrollView>(null);

	return useMemo(() => {
		const metrics = { offset: 0, viewportHeight: 0, contentHeight: 0 };
		const scrollToOffset = (y: number): void => ref.current?.scrollTo({ y, animated: false });

		const scrollIfNearEdge = (contentY: number): number => {
			const { offset, viewportHeight, contentHeight } = metrics;
			const isNearTop = contentY < offset + EDGE_THRESHOLD;
			const isNearBottom = contentY > offset + viewportHeight - EDGE_THRESHOLD;
			if (!isNearTop && !isNearBottom) return 0;

			const step = isNearTop ? -AUTO_SCROLL_STEP : AUTO_SCROLL_STEP;
			metrics.offset = clamp(offset + step, 0, Math.max(0, contentHeight - viewportHeight));
			scrollToOffset(metrics.offset);
			return metrics.offset - offset;
		};

		return {
			scrollToOffset,
			scrollIfNearEdge,
			scrollViewProps: {
				ref,
				scrollEventThrottle: 16,
				onScroll: ({ nativeEvent }) => (metrics.offset = nativeEvent.contentOffset.y),
				onLayout: ({ nativeEvent }) => (metrics.viewportHeight = nativeEvent.layout.height),
				onContentSizeChange: (_width, height) => (metrics.contentHeight = height),
			},
		};
	}, []);
}
