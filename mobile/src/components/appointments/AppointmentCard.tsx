import { flaggedClash } from "@halfmoon/domain/appointments/clashes";
import { namesOfLines } from "@halfmoon/domain/appointments/lines";
import { toLocalDate } from "@halfmoon/domain/calendar/days";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import { getAppointmentColor } from "@halfmoon/domain/services/services";
import { memo, type ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBook, useBookFields } from "../../features/book/useBook";
import { getClientName } from "../../features/clients/clientName";
import { appendAssigneeName } from "../../features/team/memberName";
import { useBookNavigation } from "../../navigation/routes";
import { useTheme } from "../../theme/theme";
import { SyncErrorBadge } from "../sync/SyncErrorBadge";
import { RecordCard, type RecordCardProps } from "../ui/RecordCard";
import { ClashBadge, StatusBadge } from "./AppointmentBadges";
import { statusStyles } from "./statusStyles";

interface AppointmentCardProps extends Partial<RecordCardProps> {
	appointment: Appointment;
	/** Uses the date as the title and shows the notes, for a client's history. */
	isHistoryItem?: boolean;
}

/** A list item that opens the appointment editor when pressed. */
export const AppointmentCard = memo(function AppointmentCard({
	appointment,
	isHistoryItem,
	...card
}: AppointmentCardProps): ReactNode {
	const { t, format } = useLocale();
	const { colors } = useTheme();
	const navigation = useBookNavigation();
	const { id, clientId, start, status, services, notes, visitNote, priceCents } = appointment;
	const historyTitle = `${format.dayTitle(toLocalDate(start))} · ${format.time(start)}`;
	const { clientName, servicesLabel, color, isClash } = useBookFields((book) => ({
		clientName: getClientName(t, book, clientId),
		servicesLabel: appendAssigneeName(t, book, appointment, namesOfLines(services)),
		color: getAppointmentColor(book.services, appointment),
		isClash: flaggedClash(book.appointments, appointment) !== undefined,
	}));

	return (
		<RecordCard
			title={isHistoryItem ? historyTitle : clientName}
			figure={format.money(priceCents)}
			lines={
				isHistoryItem
					? [servicesLabel, visitNote, notes]
					: [format.dayAndTime(start), servicesLabel]
			}
			lineRows={isHistoryItem ? 4 : 2}
			tint={color ?? colors.gold}
			stripe={colors[statusStyles[status].tone]}
			badges={
				<>
					{(isHistoryItem || status !== "scheduled") && <StatusBadge status={status} />}
					{isClash && <ClashBadge />}
					<SyncErrorBadge id={id} />
				</>
			}
			onPress={() => navigation.navigate("AppointmentEditor", { id })}
			{...card}
		/>
	);
});

/** Shows the existing appointment that a booking overlaps. */
export function ClashingAppointmentCard({ appointment, ...card }: AppointmentCardProps): ReactNode {
	const { t, format } = useLocale();
	const { colors } = useTheme();
	const book = useBook();
	return (
		<RecordCard
			title={getClientName(t, book, appointment.clientId)}
			figure={format.times(appointment)}
			lines={[
				`${format.day(toLocalDate(appointment.start))} · ${appendAssigneeName(t, book, appointment, namesOfLines(appointment.services))}`,
			]}
			tint={getAppointmentColor(book.services, appointment) ?? colors.gold}
			stripe={colors.error}
			{...card}
		/>
	);
}
