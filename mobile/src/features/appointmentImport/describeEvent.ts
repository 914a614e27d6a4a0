import type { Booking } from "@halfmoon/domain/appointmentImport/eventOutcomes";
import type { ImportEvent } from "@halfmoon/domain/appointmentImport/events";
import type { EventRow } from "@halfmoon/domain/appointmentImport/preview";
import { namesOfLines } from "@halfmoon/domain/appointments/lines";
import { toLocalDate } from "@halfmoon/domain/calendar/days";
import { shiftInstant } from "@halfmoon/domain/calendar/interval";
import type { Locale } from "../../localization/locale";
import { getMemberName } from "../team/memberName";

export function formatEventTime(
	{ format }: Locale,
	{ start, durationMin, isAllDay }: ImportEvent,
): string {
	if (!isAllDay) return format.dayAndTime(start);
	const firstDay = toLocalDate(start);
	const lastDay = toLocalDate(shiftInstant(start, (durationMin ?? 0) - 1));
	return lastDay > firstDay ? format.dateRange(firstDay, lastDay) : format.day(firstDay);
}

export function listBookingLines(
	{ t, format }: Locale,
	{ appointment, member }: Booking,
	depositCents: number | undefined,
	hasTeam: boolean,
): string[] {
	const { start, services, status, memberId, seriesEveryWeeks } = appointment;
	return [
		[format.day(toLocalDate(start)), format.times(appointment)],
		[namesOfLines(services), (hasTeam || memberId) && getMemberName(t, member)],
		[
			status !== "scheduled" && t(`booking.status.${status}`),
			seriesEveryWeeks && t("appointmentImport.standing", { count: seriesEveryWeeks }),
			status === "scheduled" &&
				depositCents &&
				t("appointmentImport.deposit", { amount: format.money(depositCents) }),
		],
	].map((parts) => parts.filter(Boolean).join(" · "));
}

/** Says why a row is not added. Null for a row that needs no reason. */
export function formatRowReason(
	{ t, format }: Locale,
	{ outcome, rowNumber }: EventRow,
): string | null {
	if (outcome.type !== "rejected" && outcome.type !== "overlap") return null;
	const reason =
		outcome.type === "rejected"
			? t(`appointmentImport.errors.${outcome.error.code}`, { text: outcome.error.text })
			: t("appointmentImport.overlapsWith", {
					name: outcome.blocking.clientName ?? t("clients.deleted"),
					times: format.times(outcome.blocking.appointment),
				});
	return rowNumber ? t("transfer.rowReason", { rowNumber, reason }) : reason;
}
