import { getInstantAt } from "@halfmoon/domain/calendar/days";
import type { Instant } from "@halfmoon/domain/calendar/interval";
import { hasSameMember } from "@halfmoon/domain/records/teamMember";
import type { ReactNode } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import type { DropTarget } from "../../features/agenda/dropTarget";
import { useCardDrag } from "../../features/agenda/useCardDrag";
import type { ColumnScroll } from "../../features/agenda/useColumnScroll";
import type { GridLayout } from "../../features/agenda/useGridLayout";
import type { ScrollController } from "../../features/agenda/useScrollController";
import { useCommitBooking } from "../../features/appointments/useCommitBooking";
import { useBookNavigation } from "../../navigation/routes";
import { layout } from "../ui/layout";
import { DropPreview } from "./DropPreview";

interface CardDragLayerProps {
	pageKey: string;
	grid: GridLayout;
	scrollController: ScrollController;
	columnScroll: ColumnScroll | null;
	children: ReactNode;
}

function getTargetStart({ column, minute }: DropTarget): Instant {
	return getInstantAt(column.layout.column.day, minute);
}

/** Handles card drags. It fills the grid, so gesture coordinates equal grid coordinates. */
export function CardDragLayer({
	pageKey,
	grid,
	scrollController,
	columnScroll,
	children,
}: CardDragLayerProps): ReactNode {
	const navigation = useBookNavigation();
	const commitBooking = useCommitBooking();

	const handleDrop = (target: DropTarget): void => {
		const { appointment } = target.source.card;
		if (target.isMoved) {
			const start = getTargetStart(target);
			const { memberId } = target.column.layout.column;
			void commitBooking({
				originalRecord: appointment,
				fields: hasSameMember(appointment, { memberId }) ? { start } : { start, memberId },
			});
		} else {
			// A long press with no movement is handled as a tap.
			navigation.navigate("AppointmentEditor", { id: appointment.id });
		}
	};

	const { gesture, dropTarget } = useCardDrag({
		grid,
		scrollController,
		columnScroll,
		testId: `cardDrag ${pageKey}`,
		onDrop: handleDrop,
	});

	return (
		<GestureDetector gesture={gesture}>
			<View collapsable={false} style={layout.fill}>
				{children}
				{dropTarget && (
					<DropPreview
						grid={grid}
						scrollOffset={columnScroll?.getOffset() ?? 0}
						target={dropTarget}
						start={getTargetStart(dropTarget)}
					/>
				)}
			</View>
		</GestureDetector>
	);
}
