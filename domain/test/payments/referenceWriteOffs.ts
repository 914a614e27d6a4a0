// Write-offs as the records alone give them, with no code shared with the app's postings.

import { isOnBill, listVisitMovements, sumAmounts } from "./referenceTill";

const ENTRY_SIGNS = {
	deposit: 1,
	prepayment: 1,
	voucher: 1,
	debtPayment: 1,
	payback: -1,
	transfer: -1,
};

/** The price and products that the till did not take, and the old debt that it did. */
function listVisitChanges(records, visit) {
	const { id, clientId, start: occurredAt, priceCents, paymentParts } = visit;
	const chargeCents =
		priceCents + sumAmounts(records.productSales.filter((sale) => isOnBill(sale, visit)));
	const accountParts = (paymentParts ?? []).filter(({ method }) => method === "account");
	const receivedCents = sumAmounts(listVisitMovements(records, visit));
	const paidCents = Math.min(receivedCents, Math.max(0, chargeCents - sumAmounts(accountParts)));
	return [
		{
			type: "charge",
			clientId,
			occurredAt,
			appointmentId: id,
			amountCents: paidCents - chargeCents,
		},
		{ type: "debtPayment", clientId, occurredAt, amountCents: receivedCents - paidCents },
	];
}

function listEntryChanges(entry) {
	const change = { ...entry, amountCents: entry.amountCents * (ENTRY_SIGNS[entry.type] ?? 0) };
	return entry.type === "transfer" ? [change, { ...entry, clientId: entry.toClientId }] : [change];
}

/** Every change to a client's balance, except for the write-offs. */
function listBalanceChanges(records) {
	const visits = records.appointments.filter(({ status }) => status === "completed");
	const missed = records.appointments.filter(({ status }) =>
		["cancelled", "no_show"].includes(status),
	);
	const isStandalone = (record) => !visits.some((visit) => isOnBill(record, visit));
	return [
		...visits.flatMap((visit) => listVisitChanges(records, visit)),
		...missed.map(({ id, clientId, feeCents }) => ({
			type: "charge",
			clientId,
			appointmentId: id,
			amountCents: -(feeCents ?? 0),
		})),
		...records.productSales
			.filter((sale) => isStandalone(sale) && sale.method === "account")
			.map(({ clientId, amountCents }) => ({
				type: "charge",
				clientId,
				amountCents: -amountCents,
			})),
		...records.accountEntries.filter(isStandalone).flatMap(listEntryChanges),
	];
}

/** What one client's `changes` leave her owing, before any write-off. */
function computeDebt(changes, dayStart) {
	const isTied = ({ type, appointmentId }) =>
		appointmentId && ["charge", "deposit", "payback"].includes(type);
	// A deposit pays only for its own appointment.
	const tied = changes.filter(isTied);
	const tiedDebts = [...new Set(tied.map(({ appointmentId }) => appointmentId))].map((id) => ({
		amountCents: Math.min(0, sumAmounts(tied.filter(({ appointmentId }) => appointmentId === id))),
	}));
	// Of the credit that is entered on the day of a write-off, only a debt payment lowers it.
	const others = changes.filter(
		(change) =>
			!isTied(change) &&
			(change.amountCents < 0 ||
				change.type === "debtPayment" ||
				(change.occurredAt < dayStart && change.updatedAt < dayStart)),
	);
	return Math.max(0, -sumAmounts([...tiedDebts, ...others]));
}

/**
 * Each write-off, cut to what its client owes after the older ones. Holds only if all were entered on
 * the day that begins at `dayStart`, and no record takes effect after that day.
 */
export function listEffectiveWriteOffs(records, dayStart) {
	const changes = listBalanceChanges(records);
	const writeOffs = records.accountEntries
		.filter(({ type }) => type === "writeOff")
		.sort((a, b) => Date.parse(a.occurredAt) - Date.parse(b.occurredAt));
	const effective = [];
	for (const writeOff of writeOffs) {
		const isHers = ({ clientId }) => clientId === writeOff.clientId;
		const debtCents =
			computeDebt(changes.filter(isHers), dayStart) - sumAmounts(effective.filter(isHers));
		effective.push({ ...writeOff, amountCents: Math.min(writeOff.amountCents, debtCents) });
	}
	return effective;
}
