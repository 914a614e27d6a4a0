import type { Book } from "../book/book";
import { createPutChange, type Change } from "../book/changes";
import { deriveId } from "../book/derivedIds";
import { groupBy } from "../book/groupBy";
import { memoizeByKey, memoizeByReference } from "../book/memoize";
import { ALL_SHARDS, type Shard } from "../book/table";
import type { Instant } from "../calendar/interval";
import { sumAmounts } from "../money/sum";
import type { AccountEntry } from "../records/accountEntry";
import type { Appointment } from "../records/appointment";
import { compareStrings } from "../text/order";

/** Memoized, because each balance hashes the id of every held deposit. */
export const getPaybackId = memoizeByKey((depositId: string) => deriveId("payback", depositId));

const listShardDeposits = memoizeByReference((shard: Shard<AccountEntry>) =>
	[...shard.values()].filter(({ type }) => type === "deposit"),
);

const indexDeposits = memoizeByReference((shards: ReadonlyMap<string, Shard<AccountEntry>>) =>
	groupBy([...shards.values()].flatMap(listShardDeposits), ({ appointmentId }) => appointmentId),
);

export function groupDepositsByAppointment(book: Book): ReadonlyMap<string | null, AccountEntry[]> {
	return indexDeposits(book.accountEntries.loadedShards);
}

/** The deposits that the client of `appointment` paid for it, oldest first, paid back or not. */
function listPaidDeposits(book: Book, { id, clientId, depositMonth }: Appointment): AccountEntry[] {
	// Listing the shards makes a commit load them. A merge or an API write can leave `depositMonth`
	// unset or too late, so the lookup itself does not depend on it.
	if (depositMonth) book.accountEntries.listShards({ ...ALL_SHARDS, first: depositMonth });
	return (groupDepositsByAppointment(book).get(id) ?? [])
		.filter((deposit) => deposit.clientId === clientId)
		.sort((a, b) => compareStrings(a.occurredAt, b.occurredAt) || compareStrings(a.id, b.id));
}

function findPayback(book: Book, deposit: AccountEntry): AccountEntry | undefined {
	return book.accountEntries.get(getPaybackId(deposit.id));
}

/** The deposits that the client of `appointment` paid for it, without those that were paid back. */
export function listDeposits(book: Book, appointment: Appointment): AccountEntry[] {
	return listPaidDeposits(book, appointment).filter((deposit) => !findPayback(book, deposit));
}

/** What had been paid as deposits for `appointment`, and not paid back, just before `instant`. */
export function getDepositCentsBefore(
	book: Book,
	appointment: Appointment,
	instant: Instant,
): number {
	const isEarlier = (entry: AccountEntry | undefined): boolean =>
		entry !== undefined && entry.occurredAt < instant;
	return sumAmounts(
		listPaidDeposits(book, appointment).filter(
			(deposit) => isEarlier(deposit) && !isEarlier(findPayback(book, deposit)),
		),
	);
}

export function getDepositCents(book: Book, appointment: Appointment): number {
	return sumAmounts(listDeposits(book, appointment));
}

/** Returns `deposit` by the method that it was paid with. */
export function payBackDeposit(deposit: AccountEntry, now: Instant): Change {
	const id = getPaybackId(deposit.id);
	return createPutChange("accountEntries", {
		...deposit,
		id,
		type: "payback",
		openingBalance: null,
		note: null,
		occurredAt: now,
		updatedAt: now,
	});
}

/** Detaches `deposit` from its appointment, which makes it credit. */
export function releaseDeposit(deposit: AccountEntry): Change {
	return createPutChange("accountEntries", { ...deposit, appointmentId: null });
}
