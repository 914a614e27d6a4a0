import type { Book } from "../book/book";
import { createPutChange, type Change, type EditContext } from "../book/changes";
import { deriveId } from "../book/derivedIds";
import { memoizeByReference } from "../book/memoize";
import type { Table } from "../book/table";
import { listMergedIds } from "../clientMerges/mergeGroups";
import type { Channel, ClientChannel } from "../records/clientChannel";
import type { Recipient } from "./message";

function getChannelId(clientId: string): string {
	return deriveId("channel", clientId);
}

const getUsualChannel = memoizeByReference((channels: Table<ClientChannel>): Channel => {
	const smsCount = channels.all().filter(({ channel }) => channel === "sms").length;
	return smsCount >= channels.size / 2 ? "sms" : "shareSheet";
});

export function findRememberedChannel(book: Book, clientId: string): Channel | undefined {
	const ids = new Set([clientId, ...listMergedIds(book, clientId)]);
	const [remembered] = [...ids].flatMap((id) => book.clientChannels.get(getChannelId(id)) ?? []);
	return remembered?.channel;
}

/** The channels that reach `client`. The first is her last one or, without one, most clients'. */
export function listChannels(book: Book, { id, phone }: Recipient): [Channel, ...Channel[]] {
	if (!phone) return ["shareSheet"];
	const preferred = findRememberedChannel(book, id) ?? getUsualChannel(book.clientChannels);
	return preferred === "sms" ? ["sms", "shareSheet"] : ["shareSheet", "sms"];
}

export function planChannel(
	book: Book,
	{ now }: EditContext,
	clientId: string,
	channel: Channel,
): Change[] {
	if (findRememberedChannel(book, clientId) === channel) return [];
	return [
		createPutChange("clientChannels", {
			id: getChannelId(clientId),
			clientId,
			channel,
			updatedAt: now,
		}),
	];
}
