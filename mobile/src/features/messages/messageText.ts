import { listCountedNames } from "@halfmoon/domain/appointments/lines";
import type { Book } from "@halfmoon/domain/book/book";
import { toSalonTime } from "@halfmoon/domain/calendar/salonTime";
import { getGreetingName } from "@halfmoon/domain/messages/greetingName";
import type { Message, MessageVisit } from "@halfmoon/domain/messages/message";
import {
	type Blank,
	blanksByKind,
	fillTemplate,
	findCustomTemplate,
} from "@halfmoon/domain/messages/templates";
import { sumOf } from "@halfmoon/domain/money/sum";
import { getDepositCents } from "@halfmoon/domain/payments/deposits";
import type { MessageKind } from "@halfmoon/domain/records/messageKinds";
import type { Owner } from "@halfmoon/domain/records/owner";
import { getMemberId } from "@halfmoon/domain/records/teamMember";
import { getMember } from "@halfmoon/domain/team/members";
import { joinList } from "../../localization/joinList";
import type { Locale } from "../../localization/locale";
import type { Translator } from "../../localization/translator";

export function getTemplate(t: Translator, owner: Owner, kind: MessageKind | undefined): string {
	if (!kind) return t("messages.hello");
	return findCustomTemplate(owner, kind) ?? t(`messages.defaults.${kind}`);
}

function buildBlankValues(
	{ t, format, language }: Locale,
	book: Book,
	{ client, visits = [], day, amountCents = 0 }: Message,
): Record<Blank, string> {
	const { owner } = book;
	const getVisitorName = ({ clientId = client.id }: MessageVisit): string =>
		getGreetingName((book.clients.get(clientId) ?? client).name, language);
	const isShared = visits.some(({ clientId = client.id }) => clientId !== client.id);
	const formatTime = (visit: MessageVisit): string => {
		const time = format.clock(toSalonTime(owner, visit.start).minutes);
		return isShared ? `${time} (${getVisitorName(visit)})` : time;
	};
	const getPersonName = (visit: MessageVisit): string =>
		getMember(book, getMemberId(visit)).name ?? t("messages.unnamedOwner");
	const serviceNames = visits.flatMap(({ services }) =>
		listCountedNames(services.map((line) => line.nameSnapshot)),
	);
	const appointments = visits.flatMap(({ id }) => (id && book.appointments.get(id)) || []);

	return {
		name: joinList(t, [getGreetingName(client.name, language), ...visits.map(getVisitorName)]),
		date: day ? format.fullDay(day) : "",
		time: joinList(t, visits.map(formatTime)),
		services: [...new Set(serviceNames)].join(", "),
		person: joinList(t, visits.map(getPersonName)),
		price: format.money(sumOf(visits, ({ priceCents }) => priceCents)),
		deposit: format.money(sumOf(appointments, (each) => getDepositCents(book, each))),
		amount: format.money(amountCents),
		business: owner.businessName || t("messages.ourSalon"),
	};
}

/** Lists the dates of `visits`, each with its time unless that is `usualMinutes`. */
function formatDates(
	{ format }: Locale,
	owner: Owner,
	visits: readonly MessageVisit[],
	usualMinutes?: number,
): string {
	return visits
		.map(({ start }) => toSalonTime(owner, start))
		.map(({ day, minutes }) =>
			minutes === usualMinutes
				? format.date(day)
				: `${format.date(day)} (${format.clock(minutes)})`,
		)
		.join("; ");
}

/** The text of `message`, with dates and times in the salon's time zone. */
export function renderMessage(
	locale: Locale,
	book: Book,
	message: Message,
	template: string = getTemplate(locale.t, book.owner, message.kind),
): string {
	const { t } = locale;
	const { owner } = book;
	const { kind, visits = [], cancelledVisits = [] } = message;
	const first = visits[0] && toSalonTime(owner, visits[0].start);
	const firstDayVisits = visits.filter(({ start }) => toSalonTime(owner, start).day === first?.day);
	const laterVisits = visits.slice(firstDayVisits.length);
	const values = buildBlankValues(locale, book, {
		day: first?.day,
		...message,
		visits: firstDayVisits,
	});

	const lines = [fillTemplate(template, kind ? blanksByKind[kind] : ["name"], values)];
	if (laterVisits.length > 0) {
		const dates = formatDates(locale, owner, laterVisits, first?.minutes);
		lines.push(
			t(kind === "cancelled" ? "messages.alsoCancelled" : "messages.laterDates", { dates }),
		);
	}
	if (cancelledVisits.length > 0) {
		lines.push(
			t("messages.cancelledDates", { dates: formatDates(locale, owner, cancelledVisits) }),
		);
	}
	return lines.join("\n");
}
