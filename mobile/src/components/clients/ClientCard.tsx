import { type Appointments, findLastVisit } from "@halfmoon/domain/appointments/lookup";
import type { Book } from "@halfmoon/domain/book/book";
import { type Day, toLocalDate } from "@halfmoon/domain/calendar/days";
import { findNoteMatch } from "@halfmoon/domain/clients/noteSearch";
import type { Client } from "@halfmoon/domain/records/client";
import { getAppointmentColor } from "@halfmoon/domain/services/services";
import { memo, type ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useRejectedEdit } from "../../features/sync/useRejectedEdits";
import { useBookNavigation } from "../../navigation/routes";
import { useTheme } from "../../theme/theme";
import { SyncErrorBadge } from "../sync/SyncErrorBadge";
import { Badge } from "../ui/Badge";
import { IconButton } from "../ui/IconButton";
import { Initials } from "../ui/Initials";
import { RecordCard } from "../ui/RecordCard";

interface ClientCardProps {
	client: Client;
	/** Null until every month is loaded. */
	appointments: Appointments | null;
	services: Book["services"];
	today: Day;
	/** The search text, if it found this client by the alert or the notes. */
	noteQuery: string | null;
}

export const ClientCard = memo(function ClientCard({
	client,
	appointments,
	services,
	today,
	noteQuery,
}: ClientCardProps): ReactNode {
	const { t, format } = useLocale();
	const { colors } = useTheme();
	const navigation = useBookNavigation();
	const { id, name, phone, alert } = client;
	const rejectedEdit = useRejectedEdit(id);
	const match = noteQuery ? findNoteMatch(client, noteQuery) : undefined;
	const visit = appointments && findLastVisit(appointments, id);
	const color = (visit && getAppointmentColor(services, visit)) ?? colors.gold;
	const day = visit && toLocalDate(visit.start);
	const lastVisit = day
		? t("clients.lastVisit", { day: day === today ? t("clients.today") : format.date(day) })
		: t(appointments ? "clients.noVisits" : "common.loading");
	const badges = (alert !== null || rejectedEdit) && (
		<>
			{alert ? <Badge icon="alert-circle" tone="error" label={t("clients.alertBadge")} /> : null}
			<SyncErrorBadge id={id} />
		</>
	);

	return (
		<RecordCard
			recordId={id}
			title={name}
			lines={[
				phone ?? t("clients.noPhone"),
				lastVisit,
				match && t(`clients.matchedIn.${match.field}`, { excerpt: match.excerpt }),
			]}
			tint={color}
			stripe={color}
			leading={<Initials name={name} />}
			badges={badges}
			trailing={
				<IconButton
					borderless
					icon="calendar-outline"
					label={t("clients.bookNamed", { name })}
					onPress={() => navigation.navigate("AppointmentEditor", { clientId: id })}
				/>
			}
			onPress={() => navigation.navigate("ClientDetail", { id })}
		/>
	);
});
