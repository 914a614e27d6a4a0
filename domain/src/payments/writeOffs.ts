import { isCompleted } from "../appointments/lookup";
import type { Book } from "../book/book";
import { applyChanges, createPutChange, createRemoveChange, type Change } from "../book/changes";
import { ALL_SHARDS } from "../book/table";
import { getInstantAt, toLocalDate } from "../calendar/days";
import type { Instant } from "../calendar/interval";
import type { AccountEntry } from "../records/accountEntry";
import type { Appointment } from "../records/appointment";
import { toMonthShardKey } from "../records/declaration";
import { compareStrings } from "../text/order";
import { getBill } from "./bill";
import { getDepositCents } from "./deposits";
import { getFeeCents } from "./postings";

/** What an appointment or a product sale left its client owing. */
interface UnpaidCharge {
	clientId: string | null;
	occurredAt: Instant;
	amountCents: number;
}

function getUnpaidCents(book: Book, appointment: Appointment): number {
	if (isCompleted(appointment) && appointment.paysLater) {
		const { unpaidCents, debtCents } = getBill(book, appointment);
		return Math.max(0, unpaidCents - debtCents);
	}
	const feeCents = getFeeCents(appointment);
	return feeCents > 0 ? Math.max(0, feeCents - getDepositCents(book, appointment)) : 0;
}

/** `id` is an appointment's or a product sale's. */
function findUnpaidCharge(book: Book, id: string): UnpaidCharge | undefined {
	const appointment = book.appointments.get(id);
	if (appointment) {
		const { clientId, start: occurredAt } = appointment;
		const amountCents = getUnpaidCents(book, appointment);
		return amountCents > 0 ? { clientId, occurredAt, amountCents } : undefined;
	}
	const sale = book.productSales.get(id);
	return sale?.method === "account" ? sale : undefined;
}

/** A product on a bill is charged as part of its visit. */
function listChargeIds(book: Book, changes: readonly Change[]): string[] {
	const ids = changes.flatMap(({ kind, id }) => {
		if (kind === "productSales") return book.productSales.get(id)?.appointmentId ?? id;
		return kind === "appointments" ? id : [];
	});
	return [...new Set(ids)];
}

/** The client's write-offs from the day of `charge` on, oldest first. */
function listLaterWriteOffs(book: Book, charge: UnpaidCharge): AccountEntry[] {
	const dayStart = getInstantAt(toLocalDate(charge.occurredAt), 0);
	return book.accountEntries
		.listShards({ ...ALL_SHARDS, first: toMonthShardKey(dayStart) })
		.flatMap(([, shard]) => [...shard.values()])
		.filter(({ type, clientId }) => type === "writeOff" && clientId === charge.clientId)
		.filter(({ occurredAt }) => occurredAt >= dayStart)
		.sort((a, b) => compareStrings(a.occurredAt, b.occurredAt) || compareStrings(a.id, b.id));
}

function reduceWriteOffs(writeOffs: readonly AccountEntry[], reductionCents: number): Change[] {
	const changes: Change[] = [];
	let remainingCents = reductionCents;
	for (const writeOff of writeOffs) {
		if (remainingCents <= 0) break;
		const amountCents = writeOff.amountCents - remainingCents;
		changes.push(
			amountCents > 0
				? createPutChange("accountEntries", { ...writeOff, amountCents })
				: createRemoveChange("accountEntries", writeOff.id),
		);
		remainingCents -= writeOff.amountCents;
	}
	return changes;
}

/**
 * Returns `changes`, and lowers the later write-offs of each unpaid charge that they lower or remove.
 * A write-off that outlived its debt would become credit.
 */
export function cascadeToWriteOffs(book: Book, changes: readonly Change[]): Change[] {
	const reductionsById = new Map<string, Change>();
	for (const id of listChargeIds(book, changes)) {
		const before = findUnpaidCharge(book, id);
		if (!before) continue;
		const editedBook = applyChanges(book, [...changes, ...reductionsById.values()]);
		const after = findUnpaidCharge(editedBook, id);
		const reductionCents =
			before.amountCents - (after?.clientId === before.clientId ? after.amountCents : 0);
		if (reductionCents <= 0) continue;
		for (const change of reduceWriteOffs(listLaterWriteOffs(editedBook, before), reductionCents))
			reductionsById.set(change.id, change);
	}
	return [...changes, ...reductionsById.values()];
}
