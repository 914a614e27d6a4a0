import { freeTimesNear, type Wanted } from "@halfmoon/domain/appointments/freeTimes";
import type { Book } from "@halfmoon/domain/book/book";
import { dayOf } from "@halfmoon/domain/calendar/days";
import type { Instant } from "@halfmoon/domain/calendar/span";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBookIsWhole } from "../../features/book/useBook";
import { useNow } from "../../features/book/useNow";
import { ChipChoice } from "../ui/Chip";
import { Hint } from "../ui/Text";

interface FreeTimesProps {
	book: Book;
	request: Wanted;
	selected: Instant;
	onSelect(start: Instant): void;
}

export function FreeTimes({ book, request, selected, onSelect }: FreeTimesProps): ReactNode {
	const { t, format } = useLocale();
	const now = useNow();
	if (!useBookIsWhole()) return <Hint>{t("booking.freeLater")}</Hint>;

	const options = freeTimesNear(book, request, now).map((value) => ({
		value,
		label: dayOf(value) === dayOf(request.start) ? format.time(value) : format.dayAndTime(value),
	}));
	const title = t("booking.freeFor", { count: request.minutes });
	if (options.length === 0) return <Hint>{t("booking.nothingFree")}</Hint>;
	return (
		<>
			<Hint>{title}</Hint>
			<ChipChoice label={title} options={options} value={selected} onChange={onSelect} />
		</>
	);
}
