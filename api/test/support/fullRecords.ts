import { randomUUID } from "node:crypto";
import { buildClient, buildLine, builders } from "../../../domain/test/builders";

const supplyUse = [{ supplyId: randomUUID(), quantity: 0.1 }];
const memberId = randomUUID();
const hours = {
	workStart: "10:00",
	workEnd: "16:00",
	weekHours: ["closed", null, null, null, null, null, { start: "10:00", end: "14:00" }],
};

const optionalFields = {
	clients: {
		name: "João O'Hara 💅",
		phone: "+1 202-555-0100",
		notes: 'Pays $1 extra\n"always" \\ 100%',
		alert: "Allergic to acrylic",
		birthday: "--02-29",
		omittedDetails: "Jo\n202-555-0199",
	},
	services: {
		color: "#A1B2C3",
		groupName: "Nails",
		addOn: true,
		archived: true,
		cleanupMin: 10,
		supplyUse,
	},
	teamMembers: { serviceIds: [randomUUID()], hours, archived: true },
	pastHours: { memberId, hours },
	appointments: {
		memberId,
		services: [buildLine(), buildLine()],
		status: "completed",
		priceCents: 100_000_000,
		customPrice: true,
		notes: "'); DROP TABLE clients; --",
		seriesId: randomUUID(),
		seriesEveryWeeks: 3,
		paymentMethod: "card",
		paymentParts: [{ method: "account", amountCents: 2000 }],
		paysLater: false,
		tipCents: 500,
		tipMethod: "cash",
		feeCents: 0,
		agreedTimeOffIds: [randomUUID()],
		depositMonth: "2026-12",
		visitNote: "Shorter next time",
		completedAt: "2027-01-07T12:00:00.123Z",
		supplyUse,
	},
	seriesPatterns: { memberId, customPriceCents: 3000, notes: "Short almond" },
	supplies: { quantity: 0.3, lowStockThreshold: 2.5, notes: "Top shelf" },
	timeOff: { memberId, firstDay: "1900-01-01", lastDay: "2999-12-31", weekdays: [1, 5] },
	followUpMarks: {
		occasion: "2027-01-07T10:00:00.000Z",
		clientId: randomUUID(),
		outcome: "messaged",
	},
	expenses: {
		amountCents: 1_000_000_000_000,
		note: "Chair",
		monthly: true,
		lastMonth: "2027-12",
		dueDay: 1,
		originalExpenseId: randomUUID(),
		refundCents: 150,
	},
	waitlistEntries: { appointmentId: randomUUID(), memberId, weekdays: [4, 5] },
	salonShares: {},
	accountEntries: {
		amountCents: 5_000_000_000,
		appointmentId: randomUUID(),
		toClientId: randomUUID(),
		memberId: randomUUID(),
		openingBalance: true,
		note: "For Mia",
	},
	productSales: {
		quantity: 1.5,
		clientId: randomUUID(),
		appointmentId: randomUUID(),
		supplyId: randomUUID(),
	},
	refunds: {
		clientId: randomUUID(),
		appointmentId: randomUUID(),
		productSaleId: randomUUID(),
		note: "Chipped",
	},
	stockMovements: { delta: -0.1 },
	conflicts: { record: buildClient({ notes: "Allergic to acetone" }), fields: ["notes"] },
};

/** A record with no field left null. */
export const fullRecord = (collection, fields = {}) =>
	builders[collection]({ ...optionalFields[collection], ...fields });

export const fullSettings = {
	businessName: "Uñas & Co",
	businessAddress: "Calle Mayor 1\n28013 Madrid",
	businessPhone: "+1 202-555-0101",
	taxNumber: "B12345678",
	currency: "EUR",
	workStart: "08:30",
	workEnd: "20:00",
	slotMinutes: 30,
	theme: "dark",
	weekHours: ["closed", null, null, null, null, null, { start: "10:00", end: "14:00" }],
	templates: { reminder: "See you soon", comeBack: "Come back", birthday: "¡Felicidades!" },
	noticeTemplates: {
		booked: "Booked",
		moved: "Moved",
		handedOver: "Now with {person}",
		cancelled: "Cancelled",
		late: "Late",
		opening: "Free",
		debt: "You owe {amount}",
	},
	timeZone: "Europe/Madrid",
};
