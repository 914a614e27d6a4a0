import { listCountedNames, namesOfLines } from "../appointments/lines";
import type { Book } from "../book/book";
import { toLocalDate } from "../calendar/days";
import type { Appointment } from "../records/appointment";
import type { WaitlistEntry } from "../records/waitlistEntry";
import type { ExportLabels } from "./labels";
import { listScheduleColumns } from "./scheduleColumns";
import type { Sheet } from "./sheets";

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
			...listScheduleColumns(book, labels),
		],
	};
}
