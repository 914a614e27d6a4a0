import { isScheduled, startingFrom } from "@halfmoon/domain/appointments/lookup";
import type { Book } from "@halfmoon/domain/book/book";
import type { Instant } from "@halfmoon/domain/calendar/interval";
import type { Message, MessageVisit } from "@halfmoon/domain/messages/message";
import type { Translator } from "../../localization/translator";

/** The data of a template's preview: the next scheduled appointment or, without one, generic words. */
export function buildExampleMessage(t: Translator, book: Book, now: Instant): Message {
	const appointment = startingFrom(book.appointments, now).find(isScheduled);
	const client = appointment && book.clients.get(appointment.clientId);
	const visit: MessageVisit = appointment ?? {
		start: now,
		services: [{ nameSnapshot: t("sync.kinds.services") }],
		priceCents: 0,
	};
	return {
		client: client ?? { id: "", name: t("booking.client"), phone: null },
		visits: [visit],
		amountCents: visit.priceCents,
	};
}
