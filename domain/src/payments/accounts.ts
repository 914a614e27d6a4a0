import { listAllScheduled, isCompleted, listNonRoutineAppointments } from "../appointments/lookup";
import { countLeadingItems } from "../book/binarySearch";
import type { Book } from "../book/book";
import { groupBy } from "../book/groupBy";
import { memoizeByReference } from "../book/memoize";
import { ALL_SHARDS, type Shard } from "../book/table";
import type { Instant } from "../calendar/interval";
import { sumAmounts, sumOf } from "../money/sum";
import type { AccountEntry } from "../records/accountEntry";
import type { Appointment } from "../records/appointment";
import type { Client } from "../records/client";
import { toMonthShardKey } from "../records/declaration";
import { compareStrings } from "../text/order";
import { getDepositCents, getDepositCentsBefore, groupDepositsByAppointment } from "./deposits";
import { indexAllMonthRecords, listAllMonthRecords, type MonthRecords } from "./monthRecords";
import { getFeeCents, listAccountPostings, type Posting } from "./postings";
import { settleCharges, type SettledCharge } from "./settlement";
import { toAccountPosting, type AccountPosting } from "./settlementOrder";
import { findWriteOffExcess } from "./writeOffExcess";

export interface Account {
	/** Positive if the owner holds the client's money, deposits included. */
	balanceCents: number;
	/** The deposits of scheduled appointments, soonest first. */
	heldDeposits: { appointment: Appointment; amountCents: number }[];
	heldCents: number;
	/** The balance without `heldCents` is either credit or debt. Neither is negative. */
	creditCents: number;
	debtCents: number;
}

export interface StatementLine extends Pick<
	Posting,
	"type" | "sourceId" | "occurredAt" | "visitId" | "method"
> {
	/** The change in the balance. */
	amountCents: number;
	/** The balance after this line. */
	balanceCents: number;
}

export type BalanceTotals = Pick<Account, "creditCents" | "debtCents">;

export interface Debtor {
	client: Client;
	debtCents: number;
	/** The date of the oldest charge that is still unpaid. */
	since: Instant;
}

function comparePostings(a: Posting, b: Posting): number {
	return (
		compareStrings(a.occurredAt, b.occurredAt) ||
		b.accountCents - a.accountCents ||
		compareStrings(a.sourceId, b.sourceId)
	);
}

const groupPostingsByClient = memoizeByReference((month: MonthRecords) =>
	groupBy(listAccountPostings(month), ({ clientId }) => clientId),
);

const listPostingIndexes = memoizeByReference((book: Book) =>
	listAllMonthRecords(book).map((month) => ({ month, byClient: groupPostingsByClient(month) })),
);

/** Oldest first. */
function listRecordedPostings(book: Book, clientId: string | null): AccountPosting[] {
	const postings: AccountPosting[] = [];
	for (const { month, byClient } of listPostingIndexes(book)) {
		byClient.get(clientId)?.forEach((posting) => postings.push(toAccountPosting(month, posting)));
	}
	return postings.sort(comparePostings);
}

const hasWriteOff = memoizeByReference((entries: Shard<AccountEntry>) =>
	[...entries.values()].some(({ type }) => type === "writeOff"),
);

/** For each write-off that exceeds its debt, a posting that reverses the excess. Reads every month. */
export const listWriteOffReversals = memoizeByReference((book: Book): readonly Posting[] => {
	const writeOffs = listAllMonthRecords(book)
		.filter(({ entries }) => hasWriteOff(entries))
		.flatMap((month) => listAccountPostings(month).filter(({ type }) => type === "writeOff"));
	return [...groupBy(writeOffs, ({ clientId }) => clientId)].flatMap(
		([clientId, clientWriteOffs]) => {
			const excessById = findWriteOffExcess(listRecordedPostings(book, clientId));
			return clientWriteOffs.flatMap((writeOff) => {
				const cents = excessById.get(writeOff.sourceId);
				return cents ? { ...writeOff, incomeCents: cents, accountCents: -cents } : [];
			});
		},
	);
});

/** Oldest first, with each write-off net of its reversal. */
function listClientPostings(book: Book, clientId: string): AccountPosting[] {
	const reversals = listWriteOffReversals(book);
	return listRecordedPostings(book, clientId).map((posting) => {
		const reversal = reversals.find(({ sourceId }) => sourceId === posting.sourceId);
		if (!reversal) return posting;
		const accountCents = posting.accountCents + reversal.accountCents;
		return { ...posting, accountCents, incomeCents: -accountCents };
	});
}

/** By client id. Zero balances are omitted, which keeps it small however long the history is. */
type Balances = ReadonlyMap<string, number>;

const NO_BALANCES: Balances = new Map();

function addPostings(opening: Balances, postings: readonly Posting[]): Balances {
	if (postings.length === 0) return opening;
	const balances = new Map(opening);
	for (const { clientId, accountCents } of postings) {
		if (!clientId) continue;
		const balanceCents = (balances.get(clientId) ?? 0) + accountCents;
		if (balanceCents === 0) balances.delete(clientId);
		else balances.set(clientId, balanceCents);
	}
	return balances;
}

/** Memoized on both arguments, so an edit recomputes only its own month and the later ones. */
const closeMonth = memoizeByReference((opening: Balances) =>
	memoizeByReference((month: MonthRecords) => addPostings(opening, listAccountPostings(month))),
);

function getClosingBalances(months: readonly MonthRecords[]): Balances {
	return months.reduce((opening, month) => closeMonth(opening)(month), NO_BALANCES);
}

function sumBalance(postings: readonly Posting[]): number {
	return sumOf(postings, ({ accountCents }) => accountCents);
}

/** The appointments that can have used a deposit, as part of the payment or as a fee. */
const listCharged = memoizeByReference((shard: Shard<Appointment>) =>
	listNonRoutineAppointments(shard).filter((each) =>
		isCompleted(each) ? each.paymentParts : getFeeCents(each),
	),
);

/** Those of `appointments` that a deposit was ever paid for. */
function filterDeposited(book: Book, appointments: readonly Appointment[]): Appointment[] {
	const depositsByAppointment = groupDepositsByAppointment(book);
	return appointments.filter(({ id }) => depositsByAppointment.has(id));
}

const groupDepositedByClient = memoizeByReference((book: Book) =>
	groupBy(filterDeposited(book, listAllScheduled(book.appointments)), ({ clientId }) => clientId),
);

/** Reads every month. */
export function getAccount(book: Book, clientId: string): Account {
	const balanceCents = sumBalance(listClientPostings(book, clientId));
	const heldDeposits = (groupDepositedByClient(book).get(clientId) ?? [])
		.map((appointment) => ({ appointment, amountCents: getDepositCents(book, appointment) }))
		.filter(({ amountCents }) => amountCents > 0);
	const heldCents = sumAmounts(heldDeposits);
	return {
		balanceCents,
		heldDeposits,
		heldCents,
		creditCents: Math.max(0, balanceCents - heldCents),
		debtCents: Math.max(0, heldCents - balanceCents),
	};
}

/** One line for each record that changed the client's balance, newest first. */
export function getStatement(book: Book, clientId: string): StatementLine[] {
	const bySource = groupBy(listClientPostings(book, clientId), ({ sourceId }) => sourceId);
	let balanceCents = 0;
	return Array.from(bySource.values(), (postings) => {
		const { type, sourceId, occurredAt, visitId, method } = postings[0];
		const amountCents = sumBalance(postings);
		balanceCents += amountCents;
		return { type, sourceId, occurredAt, visitId, method, amountCents, balanceCents };
	}).reverse();
}

/** What became of each charge to the client's account, oldest first. Reads every month. */
export function listClientCharges(book: Book, clientId: string): SettledCharge[] {
	const heldIds = getAccount(book, clientId).heldDeposits.map(({ appointment }) => appointment.id);
	return settleCharges(
		listClientPostings(book, clientId).filter(
			({ heldForId }) => !heldForId || !heldIds.includes(heldForId),
		),
	);
}

/** The clients whose balance is less than their held deposits. Cheap enough for every render. */
export const getDebtorIds = memoizeByReference((book: Book): ReadonlySet<string> => {
	const balances = addPostings(
		getClosingBalances(listAllMonthRecords(book)),
		listWriteOffReversals(book),
	);
	const deposited = groupDepositedByClient(book);
	const hasDebt = (clientId: string): boolean =>
		(balances.get(clientId) ?? 0) <
		sumOf(deposited.get(clientId) ?? [], (appointment) => getDepositCents(book, appointment));
	return new Set([...new Set([...balances.keys(), ...deposited.keys()])].filter(hasDebt));
});

/** The clients who owe, oldest debt first. Deleted clients are omitted. */
export const listDebtors = memoizeByReference((book: Book): readonly Debtor[] =>
	[...getDebtorIds(book)]
		.flatMap((clientId) => {
			const client = book.clients.get(clientId);
			if (!client) return [];
			const { debtCents } = getAccount(book, clientId);
			const oldest =
				listClientCharges(book, clientId).find(({ owedCents }) => owedCents > 0)?.posting ??
				listClientPostings(book, clientId)[0];
			return oldest ? { client, debtCents, since: oldest.occurredAt } : [];
		})
		.sort((a, b) => compareStrings(a.since, b.since)),
);

/** The appointments whose deposits were still held just before `instant`. */
function listDepositedBefore(book: Book, instant: Instant): Appointment[] {
	const laterMonths = { ...ALL_SHARDS, first: toMonthShardKey(instant) };
	const chargedLater = book.appointments
		.listShards(laterMonths)
		.flatMap(([, shard]) => listCharged(shard))
		.filter(({ start }) => start >= instant);
	return filterDeposited(book, listAllScheduled(book.appointments).concat(chargedLater));
}

/**
 * The debts of all clients, deleted ones too, and their credit and deposits, just before `instant`.
 * As in `getAccount`, a held deposit settles no debt.
 */
export function sumBalancesBefore(book: Book, instant: Instant): BalanceTotals {
	const keys = [...indexAllMonthRecords(book).keys()];
	const monthCount = countLeadingItems(keys, (key) => key <= toMonthShardKey(instant));
	const months = listAllMonthRecords(book).slice(0, monthCount);
	const lastPostings = [
		...months.slice(-1).flatMap(listAccountPostings),
		...listWriteOffReversals(book),
	].filter(({ occurredAt }) => occurredAt < instant);
	const balances = addPostings(getClosingBalances(months.slice(0, -1)), lastPostings);

	const freeBalances = new Map(balances);
	for (const appointment of listDepositedBefore(book, instant)) {
		const { clientId } = appointment;
		const heldCents = getDepositCentsBefore(book, appointment, instant);
		freeBalances.set(clientId, (freeBalances.get(clientId) ?? 0) - heldCents);
	}
	const netCents = sumOf([...balances.values()], (balance) => balance);
	const debtCents = sumOf([...freeBalances.values()], (balance) => Math.max(0, -balance));
	return { creditCents: netCents + debtCents, debtCents };
}
