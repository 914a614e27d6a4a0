import type { DayLayout, PlacedCard } from "@halfmoon/domain/agenda/layout";
import { flaggedClash } from "@halfmoon/domain/appointments/clashes";
import type { Book } from "@halfmoon/domain/book/book";
import { memo, type ReactNode } from "react";
import { useText } from "../../context/LocaleContext";
import { getRangeRect, type GridGeometry } from "../../features/agenda/gridGeometry";
import { getClientName } from "../../features/clients/clientName";
import { useRejectedEdits } from "../../features/sync/useRejectedEdits";
import type { AppointmentEditorParams } from "../../navigation/routes";
import { GridCard } from "./GridCard";
import type { CardWarning } from "./GridCardContent";
import { CurrentTimeLine } from "./GridLines";
import { ColumnButton, SlotButtons } from "./SlotButtons";
import { UnavailableRanges } from "./UnavailableRanges";

interface DayColumnProps {
	dayLayout: DayLayout;
	columnIndex: number;
	grid: GridGeometry;
	isToday: boolean;
	book: Book;
	onOpenEditor(params: AppointmentEditorParams): void;
}

export const DayColumn = memo(function DayColumn({
	dayLayout,
	columnIndex,
	grid,
	isToday,
	book,
	onOpenEditor,
}: DayColumnProps): ReactNode {
	const t = useText();
	const refusedEdits = useRejectedEdits();
	const isDayView = grid.columnCount === 1;
	const BookingButtons = isDayView ? SlotButtons : ColumnButton;

	const getCardWarning = ({ appointment, lanes, from }: PlacedCard): CardWarning | null => {
		if (refusedEdits.some(({ id }) => id === appointment.id)) return "refused";
		// Only a card that shares lanes or continues from the previous day can overlap another.
		const canOverlap = lanes > 1 || from === 0;
		return canOverlap && flaggedClash(book.appointments, appointment) ? "clash" : null;
	};

	return (
		<>
			<UnavailableRanges dayLayout={dayLayout} columnIndex={columnIndex} grid={grid} />
			<BookingButtons
				dayLayout={dayLayout}
				columnIndex={columnIndex}
				grid={grid}
				slotMinutes={book.owner.slotMinutes}
				onOpenEditor={onOpenEditor}
			/>

			{/* Beneath the cards, because over a name it reads as the cancelled strikethrough. */}
			{isToday && <CurrentTimeLine grid={grid} columnIndex={columnIndex} />}
			{dayLayout.cards.map((card) => (
				<GridCard
					key={card.appointment.id}
					card={card}
					rect={getRangeRect(grid, columnIndex, card)}
					clientName={getClientName(t, book, card.appointment.clientId)}
					warning={getCardWarning(card)}
					includeDayInLabel={!isDayView}
					onPress={() => onOpenEditor({ id: card.appointment.id })}
				/>
			))}
		</>
	);
});
