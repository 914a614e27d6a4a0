import { byStart, isScheduled } from "../appointments/lookup";
import type { Book } from "../book/book";
import { groupBy } from "../book/groupBy";
import { memoizeByReference } from "../book/memoize";
import type { Instant } from "../calendar/interval";
import { sumAmounts, sumOf } from "../money/sum";
import type { Appointment } from "../records/appointment";
import type { Client } from "../records/client";
import { compareStrings } from "../text/order";
import { getDepositCents } from "./deposits";
import { listMonthRecords, type MonthRecords } from "./monthRecords";
import { buildPostings, type Posting } from "./postings";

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

/** Skips the appointments that cannot touch an account, which are nearly all. */
const listAccountPostings = memoizeByReference((month: MonthRecords): Posting[] => {
	const appointments = [...month.appointments.values()].filter(
		({ id, paysLater, paymentParts, feeCents }) =>
			paysLater || paymentParts || feeCents || month.entriesByAppointment.has(id),
	);
	return buildPostings(month, appointments)
		.filter(({ accountCents }) => accountCents !== 0)
		.sort(
			(a, b) =>
				compareStrings(a.occurredAt, b.occurredAt) ||
				b.accountCents - a.accountCents ||
				compareStrings(a.sourceId, b.sourceId),
		);
});

/** Each client's postings, oldest first. */
const groupPostingsByClient = memoizeByReference((book: Book) =>
	groupBy(listMonthRecords(book).flatMap(listAccountPostings), ({ clientId }) => clientId),
);

function listClientPostings(book: Book, clientId: string): Posting[] {
	return groupPostingsByClient(book).get(clientId) ?? [];
}

function sumBalance(postings: readonly Posting[]): number {
	return sumOf(postings, ({ accountCents }) => accountCents);
}

const listDepositedAppointments = memoizeByReference((month: MonthRecords) =>
	[...month.appointments.values()]
		.filter((each) => each.depositMonth && isScheduled(each))
		.sort(byStart),
);

const groupDepositedByClient = memoizeByReference((book: Book) =>
	groupBy(listMonthRecords(book).flatMap(listDepositedAppointments), ({ clientId }) => clientId),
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

/** Payments settle the oldest charges first, so `debtCents` is made of the newest ones. */
function findOldestUnpaid(postings: readonly Posting[], debtCents: number): Posting | undefined {
	let chargedCents = 0;
	return [...postings].reverse().find(({ accountCents }) => {
		chargedCents += Math.max(0, -accountCents);
		return chargedCents >= debtCents;
	});
}

/** The clients who owe, oldest debt first. Deleted clients are omitted. */
export const listDebtors = memoizeByReference((book: Book): readonly Debtor[] =>
	[...groupPostingsByClient(book)]
		.flatMap(([clientId, postings]) => {
			const client = clientId ? book.clients.get(clientId) : undefined;
			const debtCents = client ? getAccount(book, client.id).debtCents : 0;
			if (!client || debtCents === 0) return [];
			const { occurredAt } = findOldestUnpaid(postings, debtCents) ?? postings[0];
			return { client, debtCents, since: occurredAt };
		})
		.sort((a, b) => compareStrings(a.since, b.since)),
);

/** The positive and the negative balances of all clients, deleted ones too, just before `instant`. */
export function sumBalancesBefore(book: Book, instant: Instant): BalanceTotals {
	const balances = Array.from(groupPostingsByClient(book).values(), (postings) =>
		sumBalance(postings.filter(({ occurredAt }) => occurredAt < instant)),
	);
	return {
		creditCents: sumOf(balances, (balance) => Math.max(0, balance)),
		debtCents: sumOf(balances, (balance) => Math.max(0, -balance)),
	};
}
