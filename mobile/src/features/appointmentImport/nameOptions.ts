import type {
	NameAnswer,
	NameKind,
	NameMatch,
} from "@halfmoon/domain/appointmentImport/nameMatches";
import type { Book } from "@halfmoon/domain/book/book";
import { searchClients } from "@halfmoon/domain/clients/search";
import { statuses } from "@halfmoon/domain/records/appointment";
import { getMember, listActiveMembers } from "@halfmoon/domain/team/members";
import { sortByName } from "@halfmoon/domain/text/order";
import type { Translator } from "../../localization/translator";
import { getMemberName } from "../team/memberName";

const MAX_CLIENT_RESULTS = 5;

export function canAddAsNew({ kind, name }: NameMatch): boolean {
	return name !== "" && kind !== "status" && kind !== "allDay";
}

export function canBeTimeOff({ kind }: NameMatch): boolean {
	return kind !== "status" && kind !== "member";
}

export function formatMatchName(t: Translator, { kind, name }: NameMatch): string {
	return (
		name || t(kind === "service" ? "appointmentImport.noService" : "appointmentImport.noTitle")
	);
}

/** The records that `match` can be settled as. Clients are found by `query`, or else suggested. */
export function listOptionIds(
	book: Book,
	{ kind, suggestedIds }: NameMatch,
	query: string,
): readonly string[] {
	switch (kind) {
		case "client":
			if (!query.trim()) return suggestedIds;
			return searchClients(book.clients, query)
				.slice(0, MAX_CLIENT_RESULTS)
				.map(({ id }) => id);
		case "service": {
			const services = sortByName(book.services.all().filter(({ archived }) => !archived));
			return [...new Set([...suggestedIds, ...services.map(({ id }) => id)])];
		}
		case "member":
			return listActiveMembers(book).map(({ id }) => id);
		case "status":
			return statuses;
		case "allDay":
			return [];
	}
}

export function formatOption(t: Translator, book: Book, kind: NameKind, id: string): string {
	const status = statuses.find((value) => value === id);
	if (status) return t(`booking.status.${status}`);
	if (kind === "member") return getMemberName(t, getMember(book, id));
	return (book.services.get(id) ?? book.clients.get(id))?.name ?? t("transfer.noName");
}

export function formatAnswer(
	t: Translator,
	book: Book,
	kind: NameKind,
	answer: NameAnswer,
): string {
	return answer.type === "existing"
		? formatOption(t, book, kind, answer.id)
		: t(`appointmentImport.answers.${answer.type}`);
}
