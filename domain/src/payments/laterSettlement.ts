import type { Book } from "../book/book";
import { sumOf } from "../money/sum";
import type { Appointment } from "../records/appointment";
import { listClientCharges } from "./accounts";
import { type Bill, getBill } from "./bill";
import type { SettledCharge } from "./settlement";

/** The parts of a bill's `unpaidCents` that the client no longer owes. */
export interface LaterSettlement {
	paidCents: number;
	writtenOffCents: number;
}

export const NO_SETTLEMENT: LaterSettlement = { paidCents: 0, writtenOffCents: 0 };

/** What has become of `unpaidCents`, which `charges` put on the account. */
function measureSettlement(
	unpaidCents: number,
	charges: readonly SettledCharge[],
): LaterSettlement {
	const settledCents = Math.max(0, unpaidCents - sumOf(charges, ({ owedCents }) => owedCents));
	const writtenOffCents = Math.min(
		settledCents,
		sumOf(charges, (charge) => charge.writtenOffCents),
	);
	return { paidCents: settledCents - writtenOffCents, writtenOffCents };
}

/** The charges behind `debtCents` of the old debt on `bill`: the newest at the time that it was added. */
function listOldDebtCharges(
	charges: readonly SettledCharge[],
	bill: Bill,
	debtCents: number,
): SettledCharge[] {
	const earlierCharges = charges.filter(({ posting }) =>
		bill.debtPayments.some(
			({ updatedAt: addedAt }) => posting.occurredAt <= addedAt || posting.updatedAt <= addedAt,
		),
	);
	const debtCharges: SettledCharge[] = [];
	let chargedCents = 0;
	for (const charge of earlierCharges.reverse()) {
		if (chargedCents >= debtCents) break;
		debtCharges.push(charge);
		chargedCents -= charge.posting.accountCents;
	}
	return debtCharges;
}

/** For the charges of `visit`, then for the old debt on its bill, which excludes those of `visitIds`. */
function listVisitSettlements(
	book: Book,
	visit: Appointment,
	visitIds: readonly (string | null)[],
): LaterSettlement[] {
	const bill = getBill(book, visit);
	if (bill.unpaidCents === 0) return [];

	const charges = listClientCharges(book, visit.clientId);
	const ownCharges = charges.filter(({ posting }) => posting.visitId === visit.id);
	const otherCharges = charges.filter(({ posting }) => !visitIds.includes(posting.visitId));
	// An old debt on an unpaid bill stays with the charges that made it.
	const oldDebtCents = Math.min(bill.debtCents, bill.unpaidCents);
	return [
		measureSettlement(bill.unpaidCents - oldDebtCents, ownCharges),
		measureSettlement(oldDebtCents, listOldDebtCharges(otherCharges, bill, oldDebtCents)),
	];
}

/** Reads every month if one of `visits` was left to be paid later. */
export function getLaterSettlement(book: Book, visits: readonly Appointment[]): LaterSettlement {
	const visitIds = visits.map(({ id }) => id);
	const settlements = visits.flatMap((visit) => listVisitSettlements(book, visit, visitIds));
	return {
		paidCents: sumOf(settlements, ({ paidCents }) => paidCents),
		writtenOffCents: sumOf(settlements, ({ writtenOffCents }) => writtenOffCents),
	};
}

/** What is left of the unpaid part of `bill` after `settlement`. */
export function getOwedCents(bill: Pick<Bill, "unpaidCents">, settlement: LaterSettlement): number {
	return bill.unpaidCents - settlement.paidCents - settlement.writtenOffCents;
}
