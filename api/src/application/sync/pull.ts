import type { Instant } from "@halfmoon/domain/calendar/interval";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import { recordTypes, type RecordType, type RecordOf } from "@halfmoon/domain/records/collections";
import type { Page, Tombstone } from "@halfmoon/domain/wire/messages";
import type { Caller } from "../../infrastructure/models/accountModels";
import type { Change, OwnerBook, StampRange } from "../../infrastructure/ownerBook";

/** Few enough for a phone to apply without stalling. */
export const PAGE_SIZE = 500;

type Contents = { [K in RecordType]: RecordOf<K>[] } & { deleted: Tombstone[] };

const NOTHING = Object.fromEntries([...recordTypes, "deleted"].map((source) => [source, []]));

/** Reads only the tables that changed. A row written meanwhile has left the range for a later one. */
async function contentsOf(
	book: OwnerBook,
	changes: Change[],
	range: StampRange,
): Promise<Contents> {
	const sources = [...new Set(changes.map((change) => change.source))];
	const lists = await Promise.all(
		sources.map(async (source) => [
			source,
			await (source === "deleted" ? book.tombstonesIn(range) : book.recordsIn(source, range)),
		]),
	);
	return { ...NOTHING, ...Object.fromEntries(lists) };
}

function apartFromServices(
	whole: Appointment[],
): Pick<Page, "appointments" | "appointmentServices"> {
	const appointmentServices: Page["appointmentServices"] = [];
	const appointments = whole.map(({ services, ...appointment }) => {
		for (const line of services)
			appointmentServices.push({ appointmentId: appointment.id, ...line });
		return appointment;
	});
	return { appointments, appointmentServices };
}

/** The head is read before any row: every stamp up to it is committed, which is not true of now. */
export async function pullPage(
	book: OwnerBook,
	{ head, epoch }: Pick<Caller, "head" | "epoch">,
	since: Instant | undefined,
): Promise<Page> {
	const pending = { after: since, until: head.toISOString() };
	const isCurrent = since !== undefined && since >= pending.until;
	const upcoming = isCurrent ? [] : await book.changesIn(pending, PAGE_SIZE + 1);

	const changes = upcoming.slice(0, PAGE_SIZE);
	const hasMore = upcoming.length > PAGE_SIZE;
	const syncedAt = (hasMore && changes.at(-1)?.stamp.toISOString()) || pending.until;
	const contents = await contentsOf(book, changes, { after: since, until: syncedAt });

	return {
		...contents,
		...apartFromServices(contents.appointments),
		owner: contents.owner[0] ?? null,
		syncedAt,
		hasMore,
		total: since === undefined ? await book.countIn(pending) : undefined,
		serverTime: new Date().toISOString(),
		epoch,
	};
}
