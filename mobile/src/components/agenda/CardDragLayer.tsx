import { instantAt } from "@halfmoon/domain/calendar/days";
import type { Instant } from "@halfmoon/domain/calendar/interval";
import type { ReactNode } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import type { DropTarget } from "../../features/agenda/dropTarget";
import { useCardDrag } from "../../features/agenda/useCardDrag";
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
	children: ReactNode;
}

function getTargetStart({ column, minute }: DropTarget): Instant {
	return instantAt(column.layout.column.day, minute);
}

/** Handles card drags. It fills the grid, so gesture coordinates equal grid coordinates. */
export function CardDragLayer({
	pageKey,
	grid,
	scrollController,
	children,
}: CardDragLayerProps): ReactNode {
	const navigation = useBookNavigation();
	const commitBooking = useCommitBooking();

	const handleDrop = (target: DropTarget): void => {
		const { appointment } = target.source.card;
		if (target.isMoved) {
			void commitBooking({
				originalRecord: appointment,
				fields: { start: getTargetStart(target) },
			});
		} else {
			// A long press with no movement is handled as a tap.
			navigation.navigate("AppointmentEditor", { id: appointment.id });
		}
	};

	const { gesture, dropTarget } = useCardDrag({
		grid,
		scrollController,
		testId: `cardDrag ${pageKey}`,
		onDrop: handleDrop,
	});

	return (
		<GestureDetector gesture={gesture}>
			<View collapsable={false} style={layout.fill}>
				{children}
				{dropTarget && (
					<DropPreview scale={grid.scale} target={dropTarget} start={getTargetStart(dropTarget)} />
				)}
			</View>
		</GestureDetector>
	);
}
