import { type ReactNode, useMemo } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { createPeriodSwipeGesture } from "../../features/agenda/swipeGesture";
import type { ColumnScroll } from "../../features/agenda/useColumnScroll";
import type { ScrollController } from "../../features/agenda/useScrollController";
import { usePullToSync } from "../../features/sync/usePullToSync";
import { ADD_BUTTON_CLEARANCE } from "../ui/IconButton";
import { layout } from "../ui/layout";

interface PageScrollProps {
	pageKey: string;
	scrollController?: ScrollController;
	columnScroll?: ColumnScroll | null;
	/** Shown beside the "+" button, in the space that lets `children` scroll clear of it. */
	footer?: ReactNode;
	onSwipe(delta: 1 | -1): void;
	children: ReactNode;
}

/** A page's vertical scroll, pull to sync, and horizontal swipe to the next or previous period. */
export function PageScroll({
	pageKey,
	scrollController,
	columnScroll = null,
	footer,
	onSwipe,
	children,
}: PageScrollProps): ReactNode {
	const refreshControl = usePullToSync();
	const swipeGesture = useMemo(
		() => createPeriodSwipeGesture(onSwipe, columnScroll).withTestId(`periodSwipe ${pageKey}`),
		[onSwipe, columnScroll, pageKey],
	);

	return (
		<ScrollView
			{...scrollController?.scrollViewProps}
			refreshControl={refreshControl}
			contentContainerStyle={layout.grow}
		>
			<GestureDetector gesture={swipeGesture}>
				<View collapsable={false} style={layout.grow}>
					{children}
					<View style={styles.footer}>{footer}</View>
				</View>
			</GestureDetector>
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	footer: {
		alignItems: "center",
		justifyContent: "center",
		minHeight: ADD_BUTTON_CLEARANCE,
		paddingHorizontal: ADD_BUTTON_CLEARANCE,
	},
});
