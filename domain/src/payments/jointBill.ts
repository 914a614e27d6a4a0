import { holdsSlot, isScheduled, listStartingIn } from "../appointments/lookup";
import type { Book } from "../book/book";
import { groupBy } from "../book/groupBy";
import { getDaysSpan, toLocalDate } from "../calendar/days";
import { sumAmounts, sumOf } from "../money/sum";
import type { Appointment } from "../records/appointment";
import { getBill, type Bill, type Payment } from "./bill";

/** The bills of one or more visits added up. Each visit keeps its own tip. */
export type JointBill = Omit<Bill, "tipCents" | "tipMethod"> & { tips: Bill["received"] };

function sumByMethod<Method>(payments: readonly Payment<Method>[]): Payment<Method>[] {
	return [...groupBy(payments, ({ method }) => method)].map(([method, group]) => ({
		method,
		amountCents: sumAmounts(group),
	}));
}

/** `remainderMethod` is null unless all remainders have the same one. */
export function getJointBill(book: Book, visits: readonly Appointment[]): JointBill {
	const bills = visits.map((visit) => getBill(book, visit));
	const [remainderMethod = null, ...otherMethods] = new Set(
		bills.filter((bill) => bill.remainderCents > 0).map((bill) => bill.remainderMethod),
	);
	return {
		priceCents: sumOf(bills, (bill) => bill.priceCents),
		products: bills.flatMap((bill) => bill.products),
		debtPayments: bills.flatMap((bill) => bill.debtPayments),
		debtCents: sumOf(bills, (bill) => bill.debtCents),
		totalCents: sumOf(bills, (bill) => bill.totalCents),
		accountCents: sumOf(bills, (bill) => bill.accountCents),
		dueCents: sumOf(bills, (bill) => bill.dueCents),
		splitParts: sumByMethod(bills.flatMap((bill) => bill.splitParts)),
		remainderCents: sumOf(bills, (bill) => bill.remainderCents),
		remainderMethod: otherMethods.length === 0 ? remainderMethod : null,
		unpaidCents: sumOf(bills, (bill) => bill.unpaidCents),
		received: sumByMethod(bills.flatMap((bill) => bill.received)),
		tips: bills
			.filter(({ tipCents }) => tipCents > 0)
			.map(({ tipMethod, tipCents }) => ({ method: tipMethod, amountCents: tipCents })),
	};
}

/** The client's other bookings on the day of `visit`, except visits already paid in another way. */
export function listJoinableAppointments(book: Book, visit: Appointment): Appointment[] {
	const joinableMethods = [null, getBill(book, visit).remainderMethod];
	return listStartingIn(book.appointments, getDaysSpan(toLocalDate(visit.start)))
		.filter(
			(other) => other.id !== visit.id && other.clientId === visit.clientId && holdsSlot(other),
		)
		.filter(
			(other) =>
				isScheduled(other) || joinableMethods.includes(getBill(book, other).remainderMethod),
		);
}
