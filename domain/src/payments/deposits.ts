import type { Book } from "../book/book";
import { put, type Change } from "../book/changes";
import { deriveId } from "../book/derivedIds";
import { ALL_SHARDS } from "../book/table";
import type { Instant } from "../calendar/interval";
import { sumAmounts } from "../money/sum";
import type { AccountEntry } from "../records/accountEntry";
import type { Appointment } from "../records/appointment";
import { listMonthRecords } from "./monthRecords";

export function getPaybackId(depositId: string): string {
	return deriveId("payback", depositId);
}

/** The deposits that the client of `appointment` paid for it, without those that were paid back. */
export function listDeposits(
	book: Book,
	{ id, clientId, depositMonth }: Appointment,
): AccountEntry[] {
	if (!depositMonth) return [];
	return listMonthRecords(book, { ...ALL_SHARDS, first: depositMonth })
		.flatMap((month) => month.entriesByAppointment.get(id) ?? [])
		.filter((entry) => entry.type === "deposit" && entry.clientId === clientId)
		.filter((deposit) => !book.accountEntries.get(getPaybackId(deposit.id)));
}

export function getDepositCents(book: Book, appointment: Appointment): number {
	return sumAmounts(listDeposits(book, appointment));
}

/** Returns `deposit` by the method that it was paid with. */
export function payBackDeposit(deposit: AccountEntry, now: Instant): Change {
	const id = getPaybackId(deposit.id);
	return put("accountEntries", {
		...deposit,
		id,
		type: "payback",
		note: null,
		occurredAt: now,
		updatedAt: now,
	});
}

/** Detaches `deposit` from its appointment, which makes it credit. */
export function releaseDeposit(deposit: AccountEntry): Change {
	return put("accountEntries", { ...deposit, appointmentId: null });
}
