import type { CardMark } from "@halfmoon/domain/agenda/cardMarks";
import { namesOfLines } from "@halfmoon/domain/appointments/lines";
import { toLocalDate } from "@halfmoon/domain/calendar/days";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import type { Locale } from "../../localization/locale";

export type CardWarning = "clash" | "rejected";

/** An appointment, with the derived values that the grid shows for it. */
export interface GridEntry {
	appointment: Appointment;
	clientName: string;
	/** Null unless the grid has a column for each person. */
	memberName: string | null;
	warning: CardWarning | null;
	marks: readonly CardMark[];
}

/** The accessibility label of a card or a marker. */
export function describeAppointment(
	{ t, format }: Locale,
	{ appointment, clientName, memberName, warning, marks }: GridEntry,
	includeDay: boolean,
): string {
	const parts = [
		clientName,
		includeDay && format.day(toLocalDate(appointment.start)),
		format.times(appointment),
		memberName && t("agenda.withMember", { name: memberName }),
		namesOfLines(appointment.services),
		format.money(appointment.priceCents),
		t(`booking.status.${appointment.status}`),
		warning === "clash" && t("booking.clash"),
		warning === "rejected" && t("sync.error"),
		...marks.map((mark) => t(`clients.marks.${mark}`)),
		appointment.notes && t("booking.hasNotes"),
	];
	return parts.filter(Boolean).join(", ");
}
