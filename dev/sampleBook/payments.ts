import { isCompleted, isUpcoming } from "@halfmoon/domain/appointments/lookup";
import type { Instant } from "@halfmoon/domain/calendar/interval";
import type { AccountEntry } from "@halfmoon/domain/records/accountEntry";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import { toMonthShardKey } from "@halfmoon/domain/records/declaration";
import type { ProductSale } from "@halfmoon/domain/records/productSale";
import type { Refund } from "@halfmoon/domain/records/refund";
import type { Random } from "./random";

const DEPOSIT_CENTS = 1500;
const DEPOSITS_HELD = 3;
const PRODUCTS = [
	{ name: "Cuticle oil", amountCents: 800 },
	{ name: "Hand cream", amountCents: 1200 },
	{ name: "Glass file", amountCents: 600 },
];

interface SamplePayments {
	accountEntries: AccountEntry[];
	productSales: ProductSale[];
	refunds: Refund[];
}

function createEntry(
	random: Random,
	{ clientId, createdAt }: Appointment,
	fields: Pick<AccountEntry, "type" | "amountCents" | "method" | "appointmentId">,
): AccountEntry {
	return {
		id: random.id(),
		clientId,
		...fields,
		toClientId: null,
		memberId: null,
		openingBalance: null,
		note: null,
		occurredAt: createdAt,
		updatedAt: createdAt,
	};
}

function addDeposit(random: Random, appointment: Appointment): AccountEntry {
	appointment.depositMonth = toMonthShardKey(appointment.createdAt);
	if (appointment.status === "no_show") appointment.feeCents = DEPOSIT_CENTS;
	return createEntry(random, appointment, {
		type: "deposit",
		amountCents: DEPOSIT_CENTS,
		method: "transfer",
		appointmentId: appointment.id,
	});
}

function createSale(random: Random, { id, clientId, start, end }: Appointment): ProductSale {
	return {
		id: random.id(),
		...random.oneOf(PRODUCTS),
		quantity: 1,
		method: null,
		clientId,
		appointmentId: id,
		supplyId: null,
		occurredAt: start,
		updatedAt: end,
	};
}

function createRefund(random: Random, { id, clientId, paymentMethod, end }: Appointment): Refund {
	return {
		id: random.id(),
		amountCents: 500,
		method: paymentMethod,
		clientId,
		appointmentId: id,
		productSaleId: null,
		note: "Kept waiting",
		occurredAt: end,
		updatedAt: end,
	};
}

/** Adds deposits, fees, splits and a debt to `appointments` in place, and returns the new records. */
export function addPayments(
	random: Random,
	appointments: readonly Appointment[],
	now: Instant,
): SamplePayments {
	const visits = appointments.filter(isCompleted);
	const upcoming = appointments.filter((appointment) => isUpcoming(appointment, now));
	const noShows = appointments.filter(({ status }) => status === "no_show");
	const unpaidVisit = visits.at(-10);
	const paidVisits = visits.filter((visit) => visit !== unpaidVisit);

	if (unpaidVisit)
		Object.assign(unpaidVisit, { paymentMethod: null, paysLater: true, tipCents: null });
	for (const visit of paidVisits) {
		if (visit.paymentMethod === "card" && random.chance(3))
			visit.paymentParts = [{ method: "cash", amountCents: 1000 }];
	}
	const deposited = [
		...noShows.filter(() => random.chance(40)),
		...upcoming.filter((_, index) => index % 4 === 1).slice(0, DEPOSITS_HELD),
	];
	const vouchers = upcoming.slice(2, 3).map((appointment) =>
		createEntry(random, appointment, {
			type: "voucher",
			amountCents: 10_000,
			method: "card",
			appointmentId: null,
		}),
	);
	return {
		accountEntries: [
			...deposited.map((appointment) => addDeposit(random, appointment)),
			...vouchers,
		],
		productSales: visits.filter(() => random.chance(6)).map((visit) => createSale(random, visit)),
		refunds: paidVisits
			.filter((_, index) => index % 300 === 20)
			.map((visit) => createRefund(random, visit)),
	};
}
