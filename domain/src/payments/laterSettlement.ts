import type { Book } from "../book/book";
import { sumOf } from "../money/sum";
import type { Appointment } from "../records/appointment";
import { listClientCharges } from "./accounts";
import { getBill } from "./bill";

/** The parts of a bill's `unpaidCents` that the client no longer owes. */
export interface LaterSettlement {
	paidCents: number;
	writtenOffCents: number;
}

export const NO_SETTLEMENT: LaterSettlement = { paidCents: 0, writtenOffCents: 0 };

function getVisitSettlement(book: Book, visit: Appointment): LaterSettlement {
	const { unpaidCents, debtCents } = getBill(book, visit);
	// An old debt on an unpaid bill stays with the charges that made it.
	const chargedCents = unpaidCents - debtCents;
	if (chargedCents <= 0) return NO_SETTLEMENT;

	const charges = listClientCharges(book, visit.clientId).filter(
		({ posting }) => posting.visitId === visit.id,
	);
	const settledCents = Math.max(0, chargedCents - sumOf(charges, ({ owedCents }) => owedCents));
	const writtenOffCents = Math.min(
		settledCents,
		sumOf(charges, (charge) => charge.writtenOffCents),
	);
	return { paidCents: settledCents - writtenOffCents, writtenOffCents };
}

/** Reads every month if one of `visits` was left to be paid later. */
export function getLaterSettlement(book: Book, visits: readonly Appointment[]): LaterSettlement {
	const settlements = visits.map((visit) => getVisitSettlement(book, visit));
	return {
		paidCents: sumOf(settlements, ({ paidCents }) => paidCents),
		writtenOffCents: sumOf(settlements, ({ writtenOffCents }) => writtenOffCents),
	};
}
