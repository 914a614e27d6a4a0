import { findFreeTimesNear, type SlotQuery } from "@halfmoon/domain/appointments/freeTimes";
import type { Book } from "@halfmoon/domain/book/book";
import {
	type Day,
	toLocalDate,
	countDaysBetween,
	getWeekday,
} from "@halfmoon/domain/calendar/days";
import type { Instant } from "@halfmoon/domain/calendar/interval";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBookIsWhole } from "../../features/book/useBook";
import { useNow } from "../../features/book/useNow";
import type { Formats } from "../../localization/locale";
import { ChipChoice } from "../ui/Chip";
import { Hint } from "../ui/Text";

const SHORT_LABEL_MAX_DAYS = 14;

interface FreeTimesProps {
	book: Book;
	query: SlotQuery;
	findTimes?: typeof findFreeTimesNear;
	selected: Instant | null;
	onSelect(start: Instant): void;
}

/** Omits as much of the date as `requestedDay` makes unambiguous, so that more options fit a row. */
export function formatOptionLabel(format: Formats, start: Instant, requestedDay: Day): string {
	const day = toLocalDate(start);
	if (day === requestedDay) return format.time(start);
	if (Math.abs(countDaysBetween(requestedDay, day)) > SHORT_LABEL_MAX_DAYS)
		return format.dayAndTime(start);
	return `${format.weekday(getWeekday(day), "short")} ${Number(day.slice(8))} · ${format.time(start)}`;
}

export function FreeTimes({
	book,
	query,
	findTimes = findFreeTimesNear,
	selected,
	onSelect,
}: FreeTimesProps): ReactNode {
	const { t, format } = useLocale();
	const now = useNow();
	if (!useBookIsWhole()) return <Hint>{t("booking.freeLater")}</Hint>;

	const options = findTimes(book, query, now).map((value) => ({
		value,
		label: formatOptionLabel(format, value, toLocalDate(query.start)),
	}));
	const title = t("booking.freeFor", { count: query.minutes });
	if (options.length === 0) return <Hint>{t("booking.nothingFree")}</Hint>;
	return (
		<>
			<Hint>{title}</Hint>
			<ChipChoice label={title} options={options} value={selected ?? ""} onChange={onSelect} />
		</>
	);
}
