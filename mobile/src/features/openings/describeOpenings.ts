import { namesOfLines } from "@halfmoon/domain/appointments/lines";
import type { Book } from "@halfmoon/domain/book/book";
import { minutesOf } from "@halfmoon/domain/calendar/clock";
import { listWeekdaysFrom, toLocalDate, type Day } from "@halfmoon/domain/calendar/days";
import type { Opening } from "@halfmoon/domain/openings/openings";
import { timeWindows, type TimeWindow } from "@halfmoon/domain/openings/timeSearch";
import type { ActiveEntry } from "@halfmoon/domain/openings/waitlist";
import { getMember, listActiveMembers } from "@halfmoon/domain/team/members";
import type { Locale } from "../../localization/locale";
import type { Translator } from "../../localization/translator";
import { getMemberName } from "../team/memberName";

/** Adds the member's name to `time` if more than one person takes bookings. */
export function appendMemberName(
	t: Translator,
	book: Book,
	time: string,
	memberId: string,
): string {
	if (listActiveMembers(book).length === 1) return time;
	return t("openings.withMember", { time, name: getMemberName(t, getMember(book, memberId)) });
}

function describeTimeWindow({ t, format }: Locale, { startTime, endTime }: TimeWindow): string {
	const hasStart = startTime !== timeWindows.any.startTime;
	const hasEnd = endTime !== timeWindows.any.endTime;
	if (hasStart && hasEnd) return format.hours({ start: startTime, end: endTime });
	if (hasStart) return t("openings.afterTime", { time: format.clock(minutesOf(startTime)) });
	if (hasEnd) return t("openings.beforeTime", { time: format.clock(minutesOf(endTime)) });
	return t("openings.anyTime");
}

/** Three lines: the services, the days and times, and the dates. */
export function describeEntry(
	locale: Locale,
	book: Book,
	{ appointment, search }: ActiveEntry,
	today: Day,
): string[] {
	const { t, format, weekStartsOn } = locale;
	const { firstDay, lastDay, weekdays, memberId, lines } = search;
	const days = listWeekdaysFrom(weekStartsOn)
		.filter((weekday) => weekdays?.includes(weekday))
		.map((weekday) => format.weekday(weekday, "short"))
		.join(", ");
	const times = `${days || t("openings.anyDay")} · ${describeTimeWindow(locale, search)}`;
	const dates =
		firstDay > today
			? format.dateRange(firstDay, lastDay)
			: t("openings.until", { date: format.date(lastDay) });
	return [
		namesOfLines(lines) || t("openings.servicesGone"),
		memberId ? appendMemberName(t, book, times, memberId) : times,
		appointment ? t("openings.soonerThan", { time: format.dayAndTime(appointment.start) }) : dates,
	];
}

/** Names `opening`, and counts the `otherCount` openings after it. */
export function describeOpening(
	{ t, format }: Locale,
	{ start, candidates }: Opening,
	otherCount: number,
	today: Day,
): { label: string; detail: string } {
	const day = toLocalDate(start);
	const time = format.time(start);
	const details = [
		t("openings.fitCount", { count: candidates.length }),
		otherCount > 0 && t("openings.moreCount", { count: otherCount }),
	];
	return {
		label:
			day === today
				? t("openings.freeToday", { time })
				: t("openings.freeOn", { time, day: format.day(day) }),
		detail: details.filter(Boolean).join(" · "),
	};
}
