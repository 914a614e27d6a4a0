import { overlapping } from "@halfmoon/domain/appointments/lookup";
import { type ReactNode, useEffect } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useText } from "../../context/LocaleContext";
import { HOUR_LABEL_WIDTH } from "../../features/agenda/gridGeometry";
import type { AgendaPeriod } from "../../features/agenda/useAgendaPeriod";
import { useScrollController } from "../../features/agenda/useScrollController";
import { useBook, useIsDownloading, useSpanIsRead } from "../../features/book/useBook";
import { usePullToSync } from "../../features/sync/usePullToSync";
import { useBookNavigation } from "../../navigation/routes";
import { space } from "../../theme/tokens";
import { Button } from "../ui/Button";
import { Loading } from "../ui/EmptyState";
import { ADD_BUTTON_CLEARANCE } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { Panel } from "../ui/Panel";
import { Text } from "../ui/Text";
import { AgendaPages } from "./AgendaPages";
import { CardDragLayer } from "./CardDragLayer";
import { WeekHeader } from "./WeekHeader";

const SWIPE_ACTIVATION_DISTANCE = 20;
const SWIPE_MIN_TRANSLATION = 40;

function EmptyDayNotice({ period: { selectedDay, span } }: { period: AgendaPeriod }): ReactNode {
	const t = useText();
	const navigation = useBookNavigation();
	const { appointments } = useBook();
	const isDownloading = useIsDownloading();
	if (isDownloading || overlapping(appointments, span).length > 0) return null;

	return (
		<View style={[layout.wrap, styles.emptyNotice]}>
			<Text tone="muted">{t("agenda.empty")}</Text>
			<Button
				label={t("agenda.addOne")}
				onPress={() => navigation.navigate("AppointmentEditor", { day: selectedDay })}
			/>
		</View>
	);
}

export function AgendaBody({ period }: { period: AgendaPeriod }): ReactNode {
	const t = useText();
	const navigation = useBookNavigation();
	const scrollController = useScrollController();
	const refreshControl = usePullToSync();
	const isLoaded = useSpanIsRead(period.span);
	const { view, selectedDay } = period;

	useEffect(() => {
		if (view === "month") scrollController.scrollToOffset(0);
	}, [view, scrollController]);

	const swipeGesture = Gesture.Pan()
		.withTestId("periodSwipe")
		.runOnJS(true)
		.activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
		.failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
		.onEnd(({ translationX }, isSuccessful) => {
			if (!isSuccessful || Math.abs(translationX) < SWIPE_MIN_TRANSLATION) return;
			period.shiftPeriod(translationX < 0 ? 1 : -1);
		});

	if (!isLoaded) {
		return (
			<Panel style={styles.panel}>
				<Loading />
			</Panel>
		);
	}

	return (
		<Panel style={styles.panel}>
			{view === "day" && <EmptyDayNotice period={period} />}
			{view === "week" && <WeekHeader period={period} />}
			<ScrollView
				{...scrollController.scrollViewProps}
				refreshControl={refreshControl}
				contentContainerStyle={layout.grow}
			>
				<GestureDetector gesture={swipeGesture}>
					<View collapsable={false} style={layout.grow}>
						<CardDragLayer period={period} scrollController={scrollController}>
							<AgendaPages period={period} scrollController={scrollController} />
						</CardDragLayer>
						<View style={styles.footer}>
							{view === "day" && (
								<Button
									icon="receipt-outline"
									label={t("finance.closeOut")}
									onPress={() => navigation.navigate("CloseOut", { day: selectedDay })}
								/>
							)}
						</View>
					</View>
				</GestureDetector>
			</ScrollView>
		</Panel>
	);
}

const styles = StyleSheet.create({
	panel: { flex: 1, gap: 0, overflow: "hidden", paddingVertical: 0, paddingHorizontal: 0 },
	emptyNotice: { justifyContent: "space-between", paddingTop: space.gutter, paddingHorizontal: 14 },
	footer: {
		flexDirection: "row",
		alignItems: "center",
		minHeight: ADD_BUTTON_CLEARANCE,
		paddingLeft: HOUR_LABEL_WIDTH,
		paddingRight: ADD_BUTTON_CLEARANCE,
	},
});
