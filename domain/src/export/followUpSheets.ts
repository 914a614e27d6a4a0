import type { Appointments } from "../appointments/lookup";
import type { Book } from "../book/book";
import { memoizeByReference } from "../book/memoize";
import { toLocalDate } from "../calendar/days";
import type { RecordOf } from "../records/collections";
import type { FollowUpMark } from "../records/followUpMark";
import { foldText } from "../text/clean";
import type { ExportLabels } from "./labels";
import type { Sheet } from "./sheets";

/** Maps each appointment id and series id to its client id. */
const indexClientIds = memoizeByReference((appointments: Appointments) => {
	const ids = new Map<string, string>();
	for (const { id, seriesId, clientId } of appointments.all()) {
		ids.set(id, clientId);
		if (seriesId) ids.set(seriesId, clientId);
	}
	return ids;
});

function findClientId(book: Book, { kind, subjectId, clientId }: FollowUpMark): string | undefined {
	if (kind === "overdue" || kind === "birthday" || kind === "opening") return subjectId;
	return clientId ?? indexClientIds(book.appointments).get(subjectId);
}

export function defineFollowUpSheets(
	book: Book,
	labels: ExportLabels,
): { [K in "followUpMarks" | "clientChannels"]: Sheet<RecordOf<K>> } {
	const { formatHeader } = labels;
	const getClientName = (id: string): string => book.clients.get(id)?.name ?? labels.deletedClient;
	return {
		followUpMarks: {
			getSortKey: ({ updatedAt }) => updatedAt,
			columns: [
				[formatHeader("date"), ({ updatedAt }) => toLocalDate(updatedAt)],
				[formatHeader("followUp"), (mark) => labels.formatFollowUp(mark)],
				[
					formatHeader("client"),
					(mark) => {
						const id = findClientId(book, mark);
						return id ? getClientName(id) : null;
					},
				],
				[formatHeader("until"), ({ until }) => until],
			],
		},
		clientChannels: {
			getSortKey: ({ clientId }) => foldText(getClientName(clientId)),
			columns: [
				[formatHeader("client"), ({ clientId }) => getClientName(clientId)],
				[formatHeader("channel"), ({ channel }) => labels.formatChannel(channel)],
			],
		},
	};
}
