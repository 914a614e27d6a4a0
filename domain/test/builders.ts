import { randomUUID } from "node:crypto";
import { endOfLines, priceOfLines, snapshotOf } from "../src/appointments/lines";
import { createEmptyBook } from "../src/book/book";
import { applyChanges, createPutChange } from "../src/book/changes";
import { declarations } from "../src/records/collections";
import { defaultOwnerSettings } from "../src/records/defaultSettings";
import { getPatternId } from "../src/records/seriesPattern";

const LONG_AGO = "2020-01-01T00:00:00.000Z";

function builder(kind, defaults) {
	return (fields = {}) =>
		declarations[kind].schema.parse({
			id: randomUUID(),
			createdAt: LONG_AGO,
			updatedAt: LONG_AGO,
			...defaults,
			...fields,
		});
}

export const buildOwner = builder("owner", {
	...defaultOwnerSettings,
	email: "owner@halfmoon.test",
});
export const buildClient = builder("clients", { name: "Ana Test" });
export const buildClientChannel = builder("clientChannels", {
	clientId: randomUUID(),
	channel: "sms",
});
export const buildClientMerge = builder("clientMerges", {
	clientId: randomUUID(),
	duplicateId: randomUUID(),
});
export const buildService = builder("services", {
	name: "Gel nails",
	durationMin: 60,
	priceCents: 4000,
});
export const buildSupply = builder("supplies", {
	name: "Top coat",
	unit: "bottles",
	quantity: 10,
	countedAt: LONG_AGO,
});
export const buildTimeOff = builder("timeOff", {
	label: "Lunch",
	firstDay: "2020-01-01",
	startTime: "12:00",
	endTime: "13:00",
});
export const buildFollowUpMark = builder("followUpMarks", {
	kind: "overdue",
	subjectId: randomUUID(),
	until: "2027-02-01",
});
export const buildExpense = builder("expenses", {
	date: "2027-01-01",
	amountCents: 2500,
	category: "supplies",
});
export const buildSalonShare = builder("salonShares", { firstMonth: "2027-01", basisPoints: 3000 });

export const buildStockMovement = builder("stockMovements", {
	supplyId: randomUUID(),
	reason: "restock",
	delta: 5,
	occurredAt: "2027-01-07T08:00:00.000Z",
});
export const buildAccountEntry = builder("accountEntries", {
	clientId: randomUUID(),
	type: "prepayment",
	amountCents: 2000,
	method: "cash",
	occurredAt: "2027-01-05T12:00:00.000Z",
});
export const buildProductSale = builder("productSales", {
	name: "Cuticle oil",
	amountCents: 800,
	method: "cash",
	occurredAt: "2027-01-07T12:00:00.000Z",
});
export const buildRefund = builder("refunds", {
	amountCents: 1000,
	method: "cash",
	occurredAt: "2027-01-07T12:00:00.000Z",
});
export const buildTeamMember = builder("teamMembers", { name: "Bea" });
export const buildPastHours = builder("pastHours", {
	lastDay: "2026-12-31",
	hours: { workStart: "10:00", workEnd: "16:00" },
});
export const buildCommissionRate = builder("commissionRates", {
	memberId: randomUUID(),
	firstDay: "2020-01-01",
	basisPoints: 4000,
});
export const buildPayout = builder("payouts", {
	memberId: randomUUID(),
	firstDay: "2027-01-04",
	lastDay: "2027-01-10",
	lines: [
		{
			appointmentId: randomUUID(),
			clientId: randomUUID(),
			start: "2027-01-07T10:00:00.000Z",
			sequence: 0,
			commissionCents: 1600,
			tipCents: 500,
		},
	],
	occurredAt: "2027-01-10T18:00:00.000Z",
});
export const buildWaitlistEntry = builder("waitlistEntries", {
	clientId: randomUUID(),
	serviceIds: [randomUUID()],
	firstDay: "2027-01-07",
	lastDay: "2027-01-31",
	startTime: "00:00",
	endTime: "00:00",
});
const buildImportBatch = builder("importBatches", {
	importId: randomUUID(),
	fileName: "bookings.ics",
	entries: [{ id: randomUUID(), checksum: "0a1b2c3d" }],
});
export const buildConflict = builder("conflicts", {
	reason: "concurrentEdit",
	actionId: randomUUID(),
	recordType: "clients",
	recordId: randomUUID(),
	fields: [],
	occurredAt: LONG_AGO,
});

export const buildLine = (service = buildService()) => snapshotOf(service, randomUUID());

/** `start` may be local time, such as "2027-01-07T10:00". The end and price follow the lines. */
export function buildAppointment({
	start = "2027-01-07T10:00",
	services = [buildLine()],
	...fields
} = {}) {
	const instant = new Date(start).toISOString();
	return builder("appointments", {
		clientId: randomUUID(),
		status: "scheduled",
		start: instant,
		end: endOfLines(instant, services),
		priceCents: priceOfLines(services),
		services,
	})(fields);
}

export function buildSeriesPattern({ seriesId = randomUUID(), ...fields } = {}) {
	return builder("seriesPatterns", {
		id: getPatternId(seriesId),
		seriesId,
		clientId: randomUUID(),
		start: "2027-01-07T10:00:00.000Z",
		everyWeeks: 1,
		services: [buildLine()],
	})(fields);
}

export const builders = {
	clients: buildClient,
	services: buildService,
	appointments: buildAppointment,
	seriesPatterns: buildSeriesPattern,
	supplies: buildSupply,
	timeOff: buildTimeOff,
	followUpMarks: buildFollowUpMark,
	clientChannels: buildClientChannel,
	clientMerges: buildClientMerge,
	expenses: buildExpense,
	salonShares: buildSalonShare,
	stockMovements: buildStockMovement,
	accountEntries: buildAccountEntry,
	productSales: buildProductSale,
	refunds: buildRefund,
	teamMembers: buildTeamMember,
	pastHours: buildPastHours,
	commissionRates: buildCommissionRate,
	payouts: buildPayout,
	waitlistEntries: buildWaitlistEntry,
	importBatches: buildImportBatch,
	conflicts: buildConflict,
};

/** `buildBook({ owner, clients: [...], appointments: [...] })` */
export function buildBook({ owner = buildOwner(), ...records } = {}) {
	const changes = Object.entries(records).flatMap(([kind, list]) =>
		list.map((record) => createPutChange(kind, record)),
	);
	return applyChanges(createEmptyBook(owner), changes);
}

export const createEditContext = (now = "2027-01-07T08:00") => ({
	now: new Date(now).toISOString(),
	newId: randomUUID,
});
