import type { BookingResult } from "@halfmoon/domain/appointments/bookingResult";
import type { Book } from "@halfmoon/domain/book/book";
import type { Locale } from "../../localization/locale";
import { getClientName } from "../clients/clientName";
import { getAssigneeName } from "../team/memberName";

/** Such as "Ana Test: 4 appointments moved, 1 kept at its time, 1 removed". */
export function describeBookingResult(
	{ t, format }: Locale,
	book: Book,
	{ action, appointment, count, keptCount, omittedCount }: BookingResult,
): string {
	const name = getClientName(t, book, appointment.clientId);
	const omittedKey = action === "booked" ? "notBooked" : "removed";
	const isHandOver = action === "handedOver";
	const member = getAssigneeName(t, book, appointment);
	return [
		t(isHandOver ? "team.handedOver" : `booking.result.${action}`, {
			name,
			member,
			count,
			when: format.dayAndTime(appointment.start),
		}),
		keptCount > 0 &&
			t(isHandOver ? "team.notHandedOver" : "booking.result.kept", { count: keptCount }),
		omittedCount > 0 && t(`booking.result.${omittedKey}`, { count: omittedCount }),
	]
		.filter(Boolean)
		.join(", ");
}
