import {
	groupLines,
	listCountedNames,
	minutesOfLines,
	namesOfLines,
	priceOfLines,
} from "@halfmoon/domain/appointments/lines";
import type { Book } from "@halfmoon/domain/book/book";
import { minutesOf } from "@halfmoon/domain/calendar/clock";
import { listWeekdaysFrom } from "@halfmoon/domain/calendar/days";
import { findClientName } from "@halfmoon/domain/conflicts/conflictGroups";
import type { AppointmentService, PaymentPart, Tender } from "@halfmoon/domain/records/appointment";
import type { SupplyUse } from "@halfmoon/domain/records/supply";
import type { WeeklyHours } from "@halfmoon/domain/records/weeklyHours";
import { getMember } from "@halfmoon/domain/team/members";
import type { Locale } from "../../localization/locale";
import { serviceColors } from "../../theme/tokens";
import { getMemberName } from "../team/memberName";

export interface DisplayContext extends Pick<Locale, "t" | "format"> {
	book: Book;
}

/** `key` is the entry of a nested field, such as the `3` of `weekHours.3`. */
export type Formatter<Value> = (value: Value, context: DisplayContext, key: string) => string;

export const formatText: Formatter<string> = (text) => text;
export const formatBoolean: Formatter<unknown> = (value, { t }) =>
	t(value ? "sync.yes" : "sync.no");
export const formatNumber: Formatter<number> = (value, { format }) => format.number(value);
export const formatMoney: Formatter<number> = (cents, { format }) => format.money(cents);
export const formatMinutes: Formatter<number> = (count, { t }) => t("common.minutes", { count });
export const formatWeeks: Formatter<number> = (count, { t }) => t("booking.weeks", { count });
export const formatInstant: Formatter<string> = (instant, { format }) => format.dayAndTime(instant);
export const formatDay: Formatter<string> = (day, { format }) => format.day(day);
export const formatMonth: Formatter<string> = (month, { format }) => format.month(month);
export const formatClockTime: Formatter<string> = (time, { format }) =>
	format.clock(minutesOf(time));

export function formatClientName(id: string, { t, book }: DisplayContext): string {
	return findClientName(book, id) ?? t("clients.deleted");
}

export function formatMemberName(id: string, { t, book }: DisplayContext): string {
	return getMemberName(t, getMember(book, id));
}

export const formatWeeklyHours: Formatter<WeeklyHours> = (
	{ workStart, workEnd, weekHours },
	{ t, format },
) => {
	const exceptions = listWeekdaysFrom(1).flatMap((weekday) => {
		const hours = weekHours?.[weekday];
		if (!hours) return [];
		const text = hours === "closed" ? t("settings.dayModes.closed") : format.hours(hours);
		return `${format.weekday(weekday, "short")} · ${text}`;
	});
	return [format.hours({ start: workStart, end: workEnd }), ...exceptions].join("\n");
};

export const formatServiceLines: Formatter<AppointmentService[]> = (lines, { t, format }) =>
	groupLines(lines)
		.map((group) =>
			[
				namesOfLines(group),
				t("common.minutes", { count: minutesOfLines(group) }),
				format.money(priceOfLines(group)),
			].join(" · "),
		)
		.join("\n");

export const formatServiceNames: Formatter<string[]> = (ids, { book }) =>
	listCountedNames(ids.flatMap((id) => book.services.get(id)?.name ?? [])).join(", ");

export const formatWeekdays: Formatter<number[]> = (weekdays, { format }) =>
	weekdays.map((day) => format.weekday(day, "short")).join(", ");

export const formatSupplyUse: Formatter<SupplyUse[]> = (uses, { t, format, book }) =>
	uses
		.map(({ supplyId, quantity }) => {
			const { name = t("sync.deletedSupply"), unit = "" } = book.supplies.get(supplyId) ?? {};
			return `${name} · ${format.number(quantity)} ${unit}`.trim();
		})
		.join("\n");

export const formatSupplyName: Formatter<string> = (id, { t, book }) =>
	book.supplies.get(id)?.name ?? t("sync.deletedSupply");

export const formatAppointment: Formatter<string> = (id, { t, format, book }) => {
	const appointment = book.appointments.get(id);
	return appointment ? format.dayAndTime(appointment.start) : t("sync.deletion");
};

export const formatMethod: Formatter<Tender> = (method, { t }) => t(`finance.methods.${method}`);

export const formatPaymentParts: Formatter<PaymentPart[]> = (parts, { t, format }) =>
	parts
		.map(
			({ method, amountCents }) =>
				`${t(`finance.methods.${method}`)} · ${format.money(amountCents)}`,
		)
		.join("\n");

export const formatColor: Formatter<string> = (color, { t }) => {
	const names = Object.keys(serviceColors) as (keyof typeof serviceColors)[];
	const name = names.find((each) => serviceColors[each] === color.toUpperCase());
	return name ? t(`business.colors.${name}`) : color;
};
