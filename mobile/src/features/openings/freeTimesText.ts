import { namesOfLines } from "@halfmoon/domain/appointments/lines";
import type { Book } from "@halfmoon/domain/book/book";
import { groupBy } from "@halfmoon/domain/book/groupBy";
import { toSalonTime } from "@halfmoon/domain/calendar/salonTime";
import type { Placement } from "@halfmoon/domain/openings/placements";
import type { SearchLine } from "@halfmoon/domain/openings/timeSearch";
import { getMember, listActiveMembers } from "@halfmoon/domain/team/members";
import type { Locale } from "../../localization/locale";

/** A message that lists `times`, one line for each day, in the salon's time zone. */
export function buildFreeTimesText(
	{ t, format }: Pick<Locale, "t" | "format">,
	book: Book,
	lines: readonly SearchLine[],
	times: readonly Placement[],
): string {
	const formatTime = ({ start, memberId }: Placement): string => {
		const time = format.clock(toSalonTime(book.owner, start).minutes);
		if (listActiveMembers(book).length === 1) return time;
		const name = getMember(book, memberId).name ?? t("messages.unnamedOwner");
		return t("openings.withMember", { time, name });
	};
	const timesByDay = groupBy(times, ({ start }) => toSalonTime(book.owner, start).day);
	return [
		t("openings.shareIntro", { services: namesOfLines(lines) }),
		...[...timesByDay].map(
			([day, dayTimes]) => `${format.dayTitle(day)}: ${dayTimes.map(formatTime).join(", ")}`,
		),
		t("openings.shareQuestion"),
	].join("\n");
}
