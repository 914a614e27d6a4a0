import type { Book } from "../book/book";
import type { Appointment } from "../records/appointment";
import type { Service } from "../records/service";
import { listClientAppointments, holdsSlot, findLastVisit } from "./lookup";

/** A visit's services as they are offered today. Archived and deleted ones are left out. */
export function servicesAsOfToday(book: Book, { services }: Appointment): Service[] {
	return services
		.flatMap(({ serviceId }) => book.services.get(serviceId) ?? [])
		.filter(({ archived }) => !archived);
}

/** Those of the client's last visit or, where none was ever marked completed, their latest booking. */
export function usualServicesOf(book: Book, clientId: string): Service[] {
	const visit =
		findLastVisit(book.appointments, clientId) ??
		listClientAppointments(book.appointments, clientId).filter(holdsSlot).at(-1);
	return visit ? servicesAsOfToday(book, visit) : [];
}
