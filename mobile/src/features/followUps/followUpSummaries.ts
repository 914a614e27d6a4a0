import type { Book } from "@halfmoon/domain/book/book";
import { type Day, toLocalDate } from "@halfmoon/domain/calendar/days";
import type { FollowUpKind, FollowUpOf } from "@halfmoon/domain/followUps/followUps";
import { getGreetingName } from "@halfmoon/domain/messages/greetingName";
import { sumOf } from "@halfmoon/domain/money/sum";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import type { IconName } from "../../components/ui/Icon";
import { joinList } from "../../localization/joinList";
import type { Locale } from "../../localization/locale";
import type { TextKey, Translator } from "../../localization/translator";
import { getClientName } from "../clients/clientName";

export interface SummaryContext extends Pick<Locale, "t" | "format" | "language"> {
	book: Book;
	today: Day;
}

/** How the follow-ups of one kind read as a single row. */
interface FollowUpSummary<Kind extends FollowUpKind> {
	icon: IconName;
	/** The button of an urgent row. */
	actionLabel?: TextKey;
	describe(items: readonly FollowUpOf<Kind>[], context: SummaryContext): string;
}

function abbreviateList(t: Translator, texts: readonly string[], maxCount: number): string {
	const items = texts.slice(0, maxCount).join(", ");
	const count = texts.length - maxCount;
	return count > 0 ? t("followUps.details.more", { items, count }) : items;
}

function describeAppointments(
	items: readonly { appointment: Appointment }[],
	{ t, format, book }: SummaryContext,
): string {
	const texts = items.map(
		({ appointment: { clientId, start } }) =>
			`${getClientName(t, book, clientId)}, ${format.date(toLocalDate(start))}`,
	);
	return abbreviateList(t, texts, 1);
}

export const followUpSummaries: { [Kind in FollowUpKind]: FollowUpSummary<Kind> } = {
	clash: {
		icon: "warning-outline",
		actionLabel: "followUps.review",
		describe: describeAppointments,
	},
	covered: {
		icon: "calendar-clear-outline",
		actionLabel: "followUps.review",
		describe: describeAppointments,
	},
	unassigned: {
		icon: "people-outline",
		actionLabel: "followUps.review",
		describe: describeAppointments,
	},
	reminder: {
		icon: "chatbubble-outline",
		actionLabel: "followUps.send",
		describe: (items, { t, format }) => {
			const days = items.map(({ appointments }) => toLocalDate(appointments[0].start));
			return t("followUps.details.reminder", { days: joinList(t, days.map(format.inlineWeekday)) });
		},
	},
	unfinished: {
		icon: "checkmark-done-outline",
		actionLabel: "followUps.review",
		describe: (items, { t, format }) =>
			t("followUps.details.unfinished", {
				amount: format.money(sumOf(items, ({ appointment }) => appointment.priceCents)),
			}),
	},
	debt: {
		icon: "wallet-outline",
		describe: (items, { format }) => format.money(sumOf(items, ({ debtCents }) => debtCents)),
	},
	overdue: { icon: "heart-outline", describe: (_items, { t }) => t("followUps.details.overdue") },
	lapsed: { icon: "moon-outline", describe: (_items, { t }) => t("followUps.details.lapsed") },
	birthday: {
		icon: "gift-outline",
		describe: (items, { t, format, language, today }) => {
			const texts = items.map(({ client, day }) =>
				t(day === today ? "followUps.details.birthdayToday" : "followUps.details.birthday", {
					name: getGreetingName(client.name, language),
					day: format.inlineWeekday(day),
				}),
			);
			return abbreviateList(t, texts, 2);
		},
	},
	seriesEnding: { icon: "repeat-outline", describe: describeAppointments },
	lowStock: {
		icon: "cube-outline",
		describe: (items, { t }) => {
			const names = items.map(({ supply }) => supply.name);
			return abbreviateList(t, names, 2);
		},
	},
};
