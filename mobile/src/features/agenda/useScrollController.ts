import { type RefObject, useMemo, useRef } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";
import { clamp } from "react-native-reanimated";

const EDGE_THRESHOLD = 56;
const AUTO_SCROLL_STEP = 15;

export interface ScrollController {
	scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
	getOffset(): number;
	/** Scrolls one step if `contentY` is near a viewport edge. Returns the change in offset. */
	scrollIfNearEdge(contentY: number): number;
	/** Before the content's first layout, the scroll is deferred until then. */
	scrollToOffset(offset: number): void;
}

export function useScrollController(): ScrollController {
	const ref = useRef<ScrollView>(null);

	return useMemo(() => {
		const metrics = { offset: 0, viewportHeight: 0, contentHeight: 0 };
		const applyOffset = (): void => ref.current?.scrollTo({ y: metrics.offset, animated: false });

		const scrollToOffset = (offset: number): void => {
			const nextOffset = Math.max(0, offset);
			if (nextOffset === metrics.offset) return;
			metrics.offset = nextOffset;
			if (metrics.contentHeight > 0) applyOffset();
		};

		const scrollIfNearEdge = (contentY: number): number => {
			const { offset, viewportHeight, contentHeight } = metrics;
			const isNearTop = contentY < offset + EDGE_THRESHOLD;
			const isNearBottom = contentY > offset + viewportHeight - EDGE_THRESHOLD;
			if (!isNearTop && !isNearBottom) return 0;

			const step = isNearTop ? -AUTO_SCROLL_STEP : AUTO_SCROLL_STEP;
			scrollToOffset(clamp(offset + step, 0, Math.max(0, contentHeight - viewportHeight)));
			return metrics.offset - offset;
		};

		const handleContentSizeChange = (_width: number, height: number): void => {
			const hasDeferredScroll = metrics.contentHeight === 0 && metrics.offset > 0;
			metrics.contentHeight = height;
			if (hasDeferredScroll) applyOffset();
		};

		return {
			getOffset: () => metrics.offset,
			scrollToOffset,
			scrollIfNearEdge,
			scrollViewProps: {
				ref,
				scrollEventThrottle: 16,
				onScroll: ({ nativeEvent }) => (metrics.offset = nativeEvent.contentOffset.y),
				onLayout: ({ nativeEvent }) => (metrics.viewportHeight = nativeEvent.layout.height),
				onContentSizeChange: handleContentSizeChange,
			},
		};
	}, []);
}
