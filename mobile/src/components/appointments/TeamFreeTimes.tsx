import {
	findEarliestTeamStarts,
	type MemberStart,
	type SlotQuery,
} from "@halfmoon/domain/appointments/freeTimes";
import { toLocalDate } from "@halfmoon/domain/calendar/days";
import { getMember } from "@halfmoon/domain/team/members";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBook, useBookIsWhole } from "../../features/book/useBook";
import { useNow } from "../../features/book/useNow";
import { getMemberName } from "../../features/team/memberName";
import { ChipChoice } from "../ui/Chip";
import { Hint } from "../ui/Text";
import { formatOptionLabel } from "./FreeTimes";

interface TeamFreeTimesProps {
	query: SlotQuery;
	onSelect(slot: MemberStart): void;
}

/** The earliest free times among everyone who does the services of `query`. */
export function TeamFreeTimes({ query, onSelect }: TeamFreeTimesProps): ReactNode {
	const { t, format } = useLocale();
	const book = useBook();
	const now = useNow();
	if (!useBookIsWhole()) return <Hint>{t("booking.freeLater")}</Hint>;

	const slots = findEarliestTeamStarts(book, query, now);
	if (slots.length === 0) return <Hint>{t("team.nobodyFree")}</Hint>;

	const title = t("team.earliestFor", { count: query.minutes });
	const options = slots.map(({ memberId, start }, index) => {
		const time = formatOptionLabel(format, start, toLocalDate(query.start));
		return { value: index, label: `${time} · ${getMemberName(t, getMember(book, memberId))}` };
	});
	const selectedIndex = slots.findIndex(
		({ memberId, start }) => memberId === query.memberId && start === query.start,
	);
	return (
		<>
			<Hint>{title}</Hint>
			<ChipChoice
				label={title}
				options={options}
				value={selectedIndex}
				onChange={(index) => slots[index] && onSelect(slots[index])}
			/>
		</>
	);
}
