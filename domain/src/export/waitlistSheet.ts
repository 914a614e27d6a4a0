import { listCountedNames, namesOfLines } from "../appointments/lines";
import type { Book } from "../book/book";
import { toLocalDate } from "../calendar/days";
import type { Appointment } from "../records/appointment";
import type { WaitlistEntry } from "../records/waitlistEntry";
import { hasTeam } from "../team/members";
import type { ExportLabels } from "./labels";
import type { Sheet } from "./sheets";
import { createMemberColumn } from "./teamSheets";

export function defineWaitlistSheet(book: Book, labels: ExportLabels): Sheet<WaitlistEntry> {
	const { formatHeader } = labels;
	const findAppointment = ({ appointmentId }: WaitlistEntry): Appointment | undefined =>
		appointmentId ? book.appointments.get(appointmentId) : undefined;
	const formatServices = (entry: WaitlistEntry): string =>
		entry.serviceIds
			? listCountedNames(entry.serviceIds.flatMap((id) => book.services.get(id)?.name ?? [])).join(
					", ",
				)
			: namesOfLines(findAppointment(entry)?.services ?? []);
	const formatAppointmentDay = (entry: WaitlistEntry): string | null => {
		const appointment = findAppointment(entry);
		return appointment ? toLocalDate(appointment.start) : null;
	};

	return {
		getSortKey: ({ createdAt }) => createdAt,
		columns: [
			[formatHeader("added"), ({ createdAt }) => toLocalDate(createdAt)],
			[
				formatHeader("client"),
				({ clientId }) => book.clients.get(clientId)?.name ?? labels.deletedClient,
			],
			[formatHeader("services"), formatServices],
			[formatHeader("appointment"), formatAppointmentDay],
			...(hasTeam(book) ? [createMemberColumn(book, labels)] : []),
			[formatHeader("firstDay"), ({ firstDay }) => firstDay],
			[formatHeader("lastDay"), ({ lastDay }) => lastDay],
			[formatHeader("start"), ({ startTime }) => startTime],
			[formatHeader("end"), ({ endTime }) => (endTime === "00:00" ? "24:00" : endTime)],
			[
				formatHeader("weekdays"),
				({ weekdays }) =>
					weekdays?.map((day) => labels.formatWeekday(day)).join(", ") ?? labels.everyDay,
			],
		],
	};
}
