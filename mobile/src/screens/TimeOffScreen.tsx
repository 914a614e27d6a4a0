import { listWeekdaysFrom } from "@halfmoon/domain/calendar/days";
import { appliesToMember } from "@halfmoon/domain/calendar/memberCalendar";
import type { TimeOff } from "@halfmoon/domain/records/timeOff";
import { getMember, hasTeam } from "@halfmoon/domain/team/members";
import { compareStrings } from "@halfmoon/domain/text/order";
import type { ReactElement, ReactNode } from "react";
import { SyncErrorBadge } from "../components/sync/SyncErrorBadge";
import { Button } from "../components/ui/Button";
import { CardList } from "../components/ui/CardList";
import { EmptyState } from "../components/ui/EmptyState";
import { AddButton } from "../components/ui/IconButton";
import { RecordCard } from "../components/ui/RecordCard";
import { StackScreen } from "../components/ui/Screen";
import { useLocale } from "../context/LocaleContext";
import { useBook } from "../features/book/useBook";
import { useToday } from "../features/book/useNow";
import { getMemberName } from "../features/team/memberName";
import type { BookScreenProps } from "../navigation/routes";

export function TimeOffScreen({ navigation, route }: BookScreenProps<"TimeOff">): ReactNode {
	const { t, format, weekStartsOn } = useLocale();
	const today = useToday();
	const book = useBook();
	const shownMemberId = route.params?.memberId;
	const all = book.timeOff
		.all()
		.filter((timeOff) => !shownMemberId || appliesToMember(timeOff, shownMemberId))
		.sort((a, b) => compareStrings(a.firstDay + a.startTime, b.firstDay + b.startTime));
	const isPast = ({ lastDay }: TimeOff): boolean => lastDay !== null && lastDay < today;
	const openNewEditor = (): void =>
		navigation.navigate("TimeOffEditor", { memberId: shownMemberId });
	const formatMember = (id: string | null): string =>
		id ? getMemberName(t, getMember(book, id)) : t("sync.everyone");
	const formatWeekdays = (weekdays: readonly number[]): string =>
		listWeekdaysFrom(weekStartsOn)
			.filter((day) => weekdays.includes(day))
			.map((day) => format.weekday(day, "short"))
			.join(", ");

	const renderItem = ({
		id,
		memberId,
		label,
		firstDay,
		lastDay,
		weekdays,
		startTime,
		endTime,
	}: TimeOff): ReactElement => (
		<RecordCard
			title={label ?? t("settings.timeOff")}
			figure={
				startTime === endTime
					? t("settings.allDay")
					: format.hours({ start: startTime, end: endTime })
			}
			lines={[
				hasTeam(book) && formatMember(memberId),
				lastDay
					? format.dateRange(firstDay, lastDay)
					: t("settings.weeklyFrom", { day: format.date(firstDay) }),
				weekdays ? formatWeekdays(weekdays) : !lastDay && t("settings.everyDay"),
			]}
			badges={<SyncErrorBadge id={id} />}
			onPress={() => navigation.navigate("TimeOffEditor", { id })}
		/>
	);
	const empty = (
		<EmptyState
			icon="cafe-outline"
			title={t("settings.noTimeOff")}
			hint={t("settings.noTimeOffHint")}
		>
			<Button label={t("settings.newTimeOff")} onPress={openNewEditor} />
		</EmptyState>
	);

	return (
		<StackScreen
			title={
				shownMemberId
					? t("team.timeOffOf", { name: formatMember(shownMemberId) })
					: t("settings.timeOff")
			}
		>
			<CardList
				items={[...all.filter((timeOff) => !isPast(timeOff)), ...all.filter(isPast).reverse()]}
				getSectionTitle={(timeOff) => (isPast(timeOff) ? t("settings.past") : "")}
				renderItem={renderItem}
				empty={empty}
			/>
			<AddButton withoutTabBar label={t("settings.addTimeOff")} onPress={openNewEditor} />
		</StackScreen>
	);
}
