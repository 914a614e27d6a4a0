// A till that shares no code with the app's postings. `records` holds a list for each collection.

export const sumAmounts = (items) => items.reduce((sum, { amountCents }) => sum + amountCents, 0);

const ENTRY_SIGNS = {
	deposit: 1,
	prepayment: 1,
	voucher: 1,
	debtPayment: 1,
	payback: -1,
	writeOff: 0,
	transfer: 0,
	tip: 0,
};

export const isOnBill = (record, visit) =>
	record.appointmentId === visit.id &&
	record.occurredAt.slice(0, 7) === visit.start.slice(0, 7) &&
	!["deposit", "payback"].includes(record.type);

/** Takes each part from what is due, as a cashier would, and the rest by the visit's method. */
export function listVisitMovements({ accountEntries, productSales }, visit) {
	const entries = accountEntries.filter((entry) => isOnBill(entry, visit));
	const parts = visit.paymentParts ?? [];
	const chargeCents =
		visit.priceCents + sumAmounts(productSales.filter((sale) => isOnBill(sale, visit)));
	const accountCents = sumAmounts(parts.filter(({ method }) => method === "account"));
	const debtCents = sumAmounts(entries.filter(({ type }) => type === "debtPayment"));

	let dueCents = Math.max(0, chargeCents - accountCents) + debtCents;
	const movements = [];
	for (const { method, amountCents } of parts.filter((part) => part.method !== "account")) {
		movements.push({ method, amountCents: Math.min(amountCents, dueCents) });
		dueCents = Math.max(0, dueCents - amountCents);
	}
	if (visit.paymentMethod || !visit.paysLater)
		movements.push({ method: visit.paymentMethod, amountCents: dueCents });

	// Prepayments that name a visit are its own payment, kept by a deletion that a merge overruled.
	const keptPayments = entries.filter(({ type }) => type === "prepayment");
	if (keptPayments.some(({ method }) => method === visit.paymentMethod)) {
		const amountCents = Math.max(0, sumAmounts(keptPayments) - sumAmounts(movements));
		movements.push({ method: visit.paymentMethod, amountCents });
	}
	return movements.map((movement) => ({ ...movement, occurredAt: visit.start }));
}

function listMovements(records) {
	const visits = records.appointments.filter(({ status }) => status === "completed");
	const isStandalone = (record) => !visits.some((visit) => isOnBill(record, visit));
	return [
		...visits.flatMap((visit) => listVisitMovements(records, visit)),
		...records.productSales.filter((sale) => isStandalone(sale) && sale.method !== "account"),
		...records.accountEntries
			.filter((entry) => isStandalone(entry) && !entry.openingBalance)
			.map((entry) => ({ ...entry, amountCents: entry.amountCents * ENTRY_SIGNS[entry.type] })),
		...records.refunds.map((refund) => ({ ...refund, amountCents: -refund.amountCents })),
	];
}

/** Money in less money out within the interval, as `{ cash: 2000 }`, without tips. */
export function countTill(records, { start, end }) {
	const till = {};
	for (const { method, amountCents, occurredAt } of listMovements(records)) {
		const key = method ?? "none";
		if (start <= occurredAt && occurredAt < end) till[key] = (till[key] ?? 0) + amountCents;
	}
	return Object.fromEntries(Object.entries(till).filter(([, cents]) => cents !== 0));
}
