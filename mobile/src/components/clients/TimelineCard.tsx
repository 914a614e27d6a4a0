import { toLocalDate } from "@halfmoon/domain/calendar/days";
import type { TimelineRow } from "@halfmoon/domain/clients/timeline";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { AppointmentCard } from "../appointments/AppointmentCard";
import { Button } from "../ui/Button";

interface TimelineCardProps {
	row: TimelineRow;
	isExpanded: boolean;
	onToggle(): void;
}

/** An appointment on a client's page. The first date of a series can show and hide the rest. */
export function TimelineCard({
	row: { appointment, laterAppointments },
	isExpanded,
	onToggle,
}: TimelineCardProps): ReactNode {
	const { t, format } = useLocale();
	const last = laterAppointments.at(-1);
	const toggleButton = last && (
		<Button
			icon={isExpanded ? "chevron-up" : "repeat"}
			label={t(isExpanded ? "clients.hideLaterDates" : "clients.laterDates", {
				count: laterAppointments.length,
				day: format.date(toLocalDate(last.start)),
			})}
			onPress={onToggle}
		/>
	);
	return <AppointmentCard isHistoryItem appointment={appointment} footer={toggleButton} />;
}
