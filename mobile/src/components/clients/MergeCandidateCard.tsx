import { listClientAppointments, findLastVisit } from "@halfmoon/domain/appointments/lookup";
import { toLocalDate } from "@halfmoon/domain/calendar/days";
import type { Client } from "@halfmoon/domain/records/client";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBookPart } from "../../features/book/useBook";
import { Initials } from "../ui/Initials";
import { RecordCard, type RecordCardProps } from "../ui/RecordCard";

interface MergeCandidateCardProps extends Pick<RecordCardProps, "onPress" | "trailing" | "tint"> {
	client: Client;
}

/** A client, with what tells her apart from another of the same name. */
export function MergeCandidateCard({ client, ...card }: MergeCandidateCardProps): ReactNode {
	const { t, format } = useLocale();
	const appointments = useBookPart("appointments");
	const { id, name, phone } = client;
	const lastVisit = findLastVisit(appointments, id);
	return (
		<RecordCard
			{...card}
			title={name}
			leading={<Initials name={name} />}
			lines={[
				phone ?? t("clients.noPhone"),
				t("clientMerge.appointments", { count: listClientAppointments(appointments, id).length }),
				lastVisit && t("clients.lastVisit", { day: format.date(toLocalDate(lastVisit.start)) }),
			]}
		/>
	);
}
