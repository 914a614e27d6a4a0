import { createRef, type RefObject, useMemo } from "react";
import { Animated, type ScrollView, type ScrollViewProps } from "react-native";
import { Gesture, type NativeGesture } from "react-native-gesture-handler";
import { clamp } from "react-native-reanimated";
import type { GridLayout } from "./useGridLayout";

/** Offsets are rounded to pixels, so they are compared within this many points. */
const OFFSET_TOLERANCE = 2;

type ScrollHandler = NonNullable<ScrollViewProps["onScroll"]>;

interface ScrollBinding {
	ref: RefObject<ScrollView | null>;
	/** Lets the swipe between days run simultaneously with the native scroll. */
	gesture: NativeGesture;
	animatedOffset: Animated.Value;
	onScroll: ScrollHandler;
	getOffset(): number;
	scrollToOffset(offset: number, isAnimated: boolean): void;
}

export interface ColumnScroll extends ScrollBinding {
	/** The distance between the left edges of adjacent columns. */
	columnPitch: number;
	maxOffset: number;
	canScroll(direction: 1 | -1): boolean;
	/** Returns the change in offset, which is less than `distance` at either end. */
	scrollByDistance(distance: number, isAnimated: boolean): number;
	revealColumn(left: number): void;
}

function createScrollBinding(): ScrollBinding {
	const ref = createRef<ScrollView>();
	const animatedOffset = new Animated.Value(0);
	let offset = 0;
	const listener: ScrollHandler = ({ nativeEvent }) => {
		offset = nativeEvent.contentOffset.x;
	};
	return {
		ref,
		animatedOffset,
		gesture: Gesture.Native(),
		onScroll: Animated.event([{ nativeEvent: { contentOffset: { x: animatedOffset } } }], {
			useNativeDriver: true,
			listener,
		}),
		getOffset: () => offset,
		scrollToOffset(x, animated) {
			offset = x;
			ref.current?.scrollTo({ x, animated });
		},
	};
}

/** The horizontal scroll of a grid's columns. Null if they all fit. */
export function useColumnScroll({ columns, width, contentWidth }: GridLayout): ColumnScroll | null {
	const maxOffset = contentWidth - width;
	const columnPitch = contentWidth / columns.length;
	const isScrollable = maxOffset > OFFSET_TOLERANCE;
	const binding = useMemo(() => (isScrollable ? createScrollBinding() : null), [isScrollable]);

	return useMemo(() => {
		if (!binding) return null;
		const { getOffset, scrollToOffset } = binding;

		const scrollByDistance = (distance: number, isAnimated: boolean): number => {
			const offset = getOffset();
			const nextOffset = clamp(offset + distance, 0, maxOffset);
			scrollToOffset(nextOffset, isAnimated);
			return nextOffset - offset;
		};

		return {
			...binding,
			columnPitch,
			maxOffset,
			scrollByDistance,
			canScroll: (direction) =>
				(direction === 1 ? maxOffset - getOffset() : getOffset()) > OFFSET_TOLERANCE,
			revealColumn: (left) =>
				scrollToOffset(clamp(getOffset(), left + columnPitch - width, left), false),
		};
	}, [binding, columnPitch, maxOffset, width]);
}
