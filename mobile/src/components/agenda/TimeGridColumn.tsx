import type { Appointment } from "@halfmoon/domain/records/appointment";
import { memo, type ReactNode, useCallback } from "react";
import { useText } from "../../context/LocaleContext";
import type { CardWarning, GridEntry } from "../../features/agenda/describeAppointment";
import {
	getCardRect,
	getRangeRect,
	type GridColumn,
	type TimeScale,
} from "../../features/agenda/gridGeometry";
import type { ColumnKind } from "../../features/agenda/usePageColumns";
import { getMemberName } from "../../features/team/memberName";
import { useBookNavigation } from "../../navigation/routes";
import { BookingButtons } from "./BookingButtons";
import { FreedMarkerButton } from "./FreedMarkerButton";
import { GridCard } from "./GridCard";
import { UnavailableRanges } from "./UnavailableRanges";

interface TimeGridColumnProps extends GridColumn {
	scale: TimeScale;
	slotMinutes: number;
	columnKind: ColumnKind;
	rejectedIds: ReadonlySet<string>;
}

/** One person's day. It does not read the book, so it renders only when `layout` changes. */
export const TimeGridColumn = memo(function TimeGridColumn({
	scale,
	slotMinutes,
	columnKind,
	rejectedIds,
	...column
}: TimeGridColumnProps): ReactNode {
	const t = useText();
	const navigation = useBookNavigation();
	const { member, cards, markers, clientNames, colors, marks } = column.layout;
	const isWeek = columnKind === "day";

	const openAppointment = useCallback(
		(id: string) => navigation.navigate("AppointmentEditor", { id }),
		[navigation],
	);

	const getWarning = ({ id }: Appointment): CardWarning | null => {
		if (rejectedIds.has(id)) return "rejected";
		return cards.some((card) => card.isClash && card.appointment.id === id) ? "clash" : null;
	};

	const createEntry = (appointment: Appointment): GridEntry => ({
		appointment,
		clientName: clientNames.get(appointment.clientId) ?? t("clients.deleted"),
		memberName: columnKind === "member" ? getMemberName(t, member) : null,
		warning: getWarning(appointment),
		marks: marks.get(appointment.id) ?? [],
	});

	return (
		<>
			<UnavailableRanges column={column} scale={scale} />
			<BookingButtons
				column={column}
				scale={scale}
				slotMinutes={slotMinutes}
				columnKind={columnKind}
				onBook={(params) =>
					navigation.navigate("AppointmentEditor", { ...params, memberId: member.id })
				}
			/>
			{cards.map((card) => (
				<GridCard
					key={card.appointment.id}
					entry={createEntry(card.appointment)}
					color={colors.get(card.appointment.id)}
					rect={getCardRect(scale, column, card)}
					hasMarker={markers.some(({ hostId }) => hostId === card.appointment.id)}
					includeDayInLabel={isWeek}
					onOpen={openAppointment}
				/>
			))}
			{markers.map((marker) => (
				<FreedMarkerButton
					key={marker.appointments[0].id}
					entries={marker.appointments.map(createEntry)}
					rowRect={getRangeRect(scale, column, marker)}
					isOnCard={marker.hostId !== null}
					includeDayInLabel={isWeek}
					onOpen={openAppointment}
				/>
			))}
		</>
	);
});
