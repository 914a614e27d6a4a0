import { isScheduled } from "../appointments/lookup";
import type { Book } from "../book/book";
import {
	createPutChange,
	createRemoveChange,
	type Change,
	type EditContext,
	type Plan,
} from "../book/changes";
import { deriveId } from "../book/derivedIds";
import { resolveClientId } from "../clientMerges/mergeGroups";
import type { ParsedNumber } from "../money/typedNumbers";
import type { AccountEntry, AccountEntryType } from "../records/accountEntry";
import type { PaymentMethod } from "../records/appointment";
import { toMonthShardKey } from "../records/declaration";
import type { FieldErrors } from "../records/problems";
import { validateRecord } from "../records/validate";
import { getAccount, getStatement } from "./accounts";
import { getPaybackId, listDeposits, payBackDeposit } from "./deposits";
import { createRecordBase, type MoneyRequest } from "./moneyRequest";
import { cascadeToWriteOffs } from "./writeOffs";

export interface AccountEntryRequest extends MoneyRequest {
	type: AccountEntryType;
	clientId: string;
	amountCents: ParsedNumber;
	method?: PaymentMethod | null;
	/** Required for a deposit. */
	appointmentId?: string | null;
	/** Required for a transfer. */
	toClientId?: string | null;
	note?: string | null;
}

function planDeposit(book: Book, deposit: AccountEntry): Plan<FieldErrors> {
	if (!deposit.appointmentId) return { error: { appointmentId: "required" } };
	const appointment = book.appointments.get(deposit.appointmentId);
	if (appointment?.clientId !== deposit.clientId || !isScheduled(appointment))
		return { error: { appointmentId: "recordChanged" } };

	const depositMonth = toMonthShardKey(deposit.occurredAt);
	const changes = [createPutChange("accountEntries", deposit)];
	if (!appointment.depositMonth || depositMonth < appointment.depositMonth)
		changes.push(createPutChange("appointments", { ...appointment, depositMonth }));
	return changes;
}

function planWriteOff(book: Book, writeOff: AccountEntry): Plan<FieldErrors> {
	const { clientId, amountCents } = writeOff;
	if (amountCents > getAccount(book, clientId).debtCents)
		return { error: { amountCents: "exceedsDebt" } };
	// Two devices that write off the same debt must not turn it into credit.
	const sourceIds = getStatement(book, clientId).map(({ sourceId }) => sourceId);
	const id = deriveId("writeOff", clientId, sourceIds.sort().join());
	return [createPutChange("accountEntries", { ...writeOff, id })];
}

function planWithdrawal(book: Book, entry: AccountEntry): Plan<FieldErrors> {
	const { clientId, toClientId, amountCents } = entry;
	if (toClientId === clientId) return { error: { toClientId: "sameClient" } };
	if (toClientId && !book.clients.get(toClientId))
		return { error: { toClientId: "recordChanged" } };
	if (amountCents > getAccount(book, clientId).creditCents)
		return { error: { amountCents: "exceedsCredit" } };
	return [createPutChange("accountEntries", entry)];
}

/** Adds an entry to a client's account. What a debt payment has above the debt becomes credit. */
export function planAccountEntry(
	book: Book,
	context: EditContext,
	request: AccountEntryRequest,
): Plan<FieldErrors> {
	if (request.id && book.accountEntries.get(request.id)) return [];
	const { type } = request;
	const result = validateRecord("accountEntries", {
		...request,
		...createRecordBase(context, request),
		clientId: resolveClientId(book, request.clientId),
		method: type === "writeOff" || type === "transfer" ? null : request.method,
		appointmentId: type === "deposit" ? request.appointmentId : null,
		toClientId: type === "transfer" ? request.toClientId : null,
	});
	if (!result.ok) return { error: result.errors };

	const entry = result.value;
	if (!book.clients.get(entry.clientId)) return { error: { clientId: "recordChanged" } };
	if (type === "deposit") return planDeposit(book, entry);
	if (type === "writeOff") return planWriteOff(book, entry);
	if (type === "payback" || type === "transfer") return planWithdrawal(book, entry);
	return [createPutChange("accountEntries", entry)];
}

/** Deletes an entry that was made by mistake. A deposit takes its payback with it. */
export function planEntryDeletion(book: Book, entryId: string): Change[] {
	const ids = [entryId, getPaybackId(entryId)];
	return book.accountEntries
		.listShards()
		.flatMap(([, shard]) => ids.filter((id) => shard.has(id)))
		.map((id) => createRemoveChange("accountEntries", id));
}

/** Pays back the deposits of an appointment that stays scheduled. */
export function planDepositPayback(
	book: Book,
	{ now }: EditContext,
	appointmentId: string,
): Change[] {
	const appointment = book.appointments.get(appointmentId);
	if (!appointment || !isScheduled(appointment)) return [];
	return listDeposits(book, appointment).map((deposit) => payBackDeposit(deposit, now));
}

/** Sets the fee of a cancellation or no-show, which is charged to the client's account. */
export function planFee(
	book: Book,
	appointmentId: string,
	feeCents: ParsedNumber,
): Plan<FieldErrors> {
	const appointment = book.appointments.get(appointmentId);
	if (appointment?.status !== "cancelled" && appointment?.status !== "no_show")
		return { error: { feeCents: "recordChanged" } };
	const result = validateRecord("appointments", { ...appointment, feeCents: feeCents || null });
	return result.ok
		? cascadeToWriteOffs(book, [createPutChange("appointments", result.value)])
		: { error: result.errors };
}
