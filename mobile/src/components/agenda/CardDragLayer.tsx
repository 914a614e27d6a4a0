import { isScheduled } from "@halfmoon/domain/appointments/lookup";
import { toLocalDate, instantAt, shiftDay } from "@halfmoon/domain/calendar/days";
import type { Instant } from "@halfmoon/domain/calendar/interval";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { GRID_RIGHT_PADDING, HOUR_LABEL_WIDTH } from "../../features/agenda/gridGeometry";
import type { AgendaPeriod } from "../../features/agenda/useAgendaPeriod";
import { type DropTarget, useCardDrag } from "../../features/agenda/useCardDrag";
import { useGridLayout } from "../../features/agenda/useGridLayout";
import type { ScrollController } from "../../features/agenda/useScrollController";
import { useCommitBooking } from "../../features/appointments/useCommitBooking";
import { useBook } from "../../features/book/useBook";
import { useBookNavigation } from "../../navigation/routes";
import { space } from "../../theme/tokens";
import { DropPreview } from "./DropPreview";

interface CardDragLayerProps {
	period: AgendaPeriod;
	scrollController: ScrollController;
	children: ReactNode;
}

/** Handles card drags for the visible page. It stays mounted, so its gesture is attached once. */
export function CardDragLayer({
	period,
	scrollController,
	children,
}: CardDragLayerProps): ReactNode {
	const book = useBook();
	const navigation = useBookNavigation();
	const commitBooking = useCommitBooking();
	const isTimeGrid = period.view !== "month";
	const { dayLayouts, grid } = useGridLayout(book, isTimeGrid ? period.visibleDays : []);

	const getTargetStart = ({ columnIndex, minute }: DropTarget): Instant =>
		instantAt(shiftDay(period.firstDay, columnIndex), minute);

	const handleDrop = (target: DropTarget): void => {
		const { card, columnIndex } = target.source;
		if (target.columnIndex === columnIndex && target.minute === card.from) {
			// A long press with no movement is handled as a tap.
			navigation.navigate("AppointmentEditor", { id: card.appointment.id });
		} else {
			void commitBooking({
				originalRecord: card.appointment,
				fields: { start: getTargetStart(target) },
			});
		}
	};

	const draggableCards = dayLayouts.flatMap(({ day, cards }, columnIndex) =>
		cards
			.filter(
				({ appointment }) => isScheduled(appointment) && toLocalDate(appointment.start) === day,
			)
			.map((card) => ({ card, columnIndex })),
	);
	const { gesture, dropTarget } = useCardDrag({
		draggableCards,
		grid,
		slotMinutes: book.owner.slotMinutes,
		scrollController,
		onDrop: handleDrop,
	});

	return (
		<GestureDetector gesture={gesture}>
			<View collapsable={false} style={isTimeGrid && styles.gridMargins}>
				{children}
				{dropTarget && (
					<DropPreview grid={grid} target={dropTarget} start={getTargetStart(dropTarget)} />
				)}
			</View>
		</GestureDetector>
	);
}

// The margins are on this view so that gesture coordinates equal grid coordinates.
const styles = StyleSheet.create({
	gridMargins: {
		marginTop: space.md,
		marginLeft: HOUR_LABEL_WIDTH,
		marginRight: GRID_RIGHT_PADDING,
	},
});
