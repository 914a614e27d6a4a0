import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import type { ScrollController } from "../../features/agenda/useScrollController";
import { usePullToSync } from "../../features/sync/usePullToSync";
import { ADD_BUTTON_CLEARANCE } from "../ui/IconButton";
import { layout } from "../ui/layout";

const SWIPE_ACTIVATION_DISTANCE = 20;
const SWIPE_MIN_TRANSLATION = 40;

interface PageScrollProps {
	pageKey: string;
	scrollController?: ScrollController;
	/** Shown beside the "+" button, in the space that lets `children` scroll clear of it. */
	footer?: ReactNode;
	onSwipe(delta: 1 | -1): void;
	children: ReactNode;
}

/** A page's vertical scroll, pull to sync, and horizontal swipe to the next or previous period. */
export function PageScroll({
	pageKey,
	scrollController,
	footer,
	onSwipe,
	children,
}: PageScrollProps): ReactNode {
	const refreshControl = usePullToSync();
	const swipeGesture = Gesture.Pan()
		.withTestId(`periodSwipe ${pageKey}`)
		.runOnJS(true)
		.activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
		.failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
		.onEnd(({ translationX }, isSuccessful) => {
			if (!isSuccessful || Math.abs(translationX) < SWIPE_MIN_TRANSLATION) return;
			onSwipe(translationX < 0 ? 1 : -1);
		});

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
