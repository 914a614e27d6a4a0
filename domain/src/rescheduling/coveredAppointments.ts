// An appointment is covered while it is scheduled in time off without the owner's agreement.

import { isScheduled, startingFrom } from "../appointments/lookup";
import type { Book } from "../book/book";
import { createPutChange, type Change } from "../book/changes";
import { memoizeByReference } from "../book/memoize";
import { getInstantAt, type Day } from "../calendar/days";
import type { Salon } from "../calendar/salonTime";
import type { Appointment } from "../records/appointment";
import type { TimeOff } from "../records/timeOff";
import { agreeToTimeOff, listUnagreedTimeOff } from "./timeOffAgreement";

const getCoverageCache = memoizeByReference((salon: Salon) =>
	memoizeByReference((timeOff: readonly TimeOff[]) =>
		memoizeByReference(
			(appointment: Appointment) => listUnagreedTimeOff(salon, timeOff, appointment).length > 0,
		),
	),
);

export function isCovered(
	book: Book,
	appointment: Appointment,
	timeOff: readonly TimeOff[] = book.timeOff.all(),
): boolean {
	return isScheduled(appointment) && getCoverageCache(book.owner)(timeOff)(appointment);
}

/** The appointments from `today` on that `timeOff` covers, in order. */
export function listCoveredAppointments(
	book: Book,
	today: Day,
	timeOff: readonly TimeOff[] = book.timeOff.all(),
): Appointment[] {
	if (timeOff.length === 0) return [];
	return startingFrom(book.appointments, getInstantAt(today, 0)).filter((appointment) =>
		isCovered(book, appointment, timeOff),
	);
}

/** Keeps those of `appointmentIds` that are still covered at their time. */
export function planKeepAppointments(book: Book, appointmentIds: readonly string[]): Change[] {
	return appointmentIds
		.flatMap((id) => book.appointments.get(id) ?? [])
		.filter((appointment) => isCovered(book, appointment))
		.map((appointment) => createPutChange("appointments", agreeToTimeOff(book, appointment)));
}
