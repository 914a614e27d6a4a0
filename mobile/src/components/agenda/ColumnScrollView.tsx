import type { ReactNode } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { GRID_VERTICAL_PADDING } from "../../features/agenda/gridGeometry";
import type { ColumnScroll } from "../../features/agenda/useColumnScroll";
import { space } from "../../theme/tokens";

interface ColumnScrollViewProps {
	columnScroll: ColumnScroll | null;
	contentWidth: number;
	children: ReactNode;
}

/** Scrolls the columns sideways, if they do not all fit. */
export function ColumnScrollView({
	columnScroll,
	contentWidth,
	children,
}: ColumnScrollViewProps): ReactNode {
	if (!columnScroll) return children;
	const { ref, gesture, columnPitch, onScroll, getOffset, scrollToOffset } = columnScroll;
	return (
		<GestureDetector gesture={gesture}>
			<Animated.ScrollView
				ref={ref}
				testID="columnScroll"
				horizontal
				bounces={false}
				overScrollMode="never"
				decelerationRate="fast"
				snapToInterval={columnPitch}
				showsHorizontalScrollIndicator={false}
				scrollEventThrottle={16}
				onScroll={onScroll}
				// A scroll that is requested before the content's layout has no effect.
				onContentSizeChange={() => scrollToOffset(getOffset(), false)}
				style={styles.viewport}
				contentContainerStyle={styles.content}
			>
				<View style={{ width: contentWidth }}>{children}</View>
			</Animated.ScrollView>
		</GestureDetector>
	);
}

// The viewport covers the grid's margins, where the next column's edge and a drop label show.
const styles = StyleSheet.create({
	viewport: { flex: 1, marginTop: -GRID_VERTICAL_PADDING, marginRight: -space.gutter },
	content: { paddingTop: GRID_VERTICAL_PADDING, paddingRight: space.gutter },
});
