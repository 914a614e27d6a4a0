// Creates, edits and deletes single records of any kind, without a planner.

import { createPutChange, createRemoveChange } from "@halfmoon/domain/book/changes";
import { clockTimeAt } from "@halfmoon/domain/calendar/clock";
import { planClientDeletion } from "@halfmoon/domain/clients/clients";
import { followUpMessageKinds } from "@halfmoon/domain/records/messageKinds";
import { builders } from "../../../../domain/test/builders";
import { LEDGER_SUPPLY } from "./initialRecords";

const NO_TEMPLATES = Object.fromEntries(followUpMessageKinds.map((kind) => [kind, null]));

export const buildHours = (serial) => ({
	workStart: clockTimeAt(serial),
	workEnd: "00:00",
	weekHours: null,
});

/**
 * The edits of each kind, one of which is picked. `serial` makes the value unique, so that no other
 * edit can stand in for it. A kind is listed here, or else written by one of `planners`.
 */
const FIELD_EDITS = {
	owner: (serial, { templates }) => [
		{ businessName: `Salon ${serial}` },
		{ templates: { ...NO_TEMPLATES, ...templates, reminder: `Hi ${serial}` } },
		{ templates: { ...NO_TEMPLATES, ...templates, birthday: `Hi ${serial}` } },
		{ workStart: `0${serial % 10}:00` },
		{ workEnd: `1${serial % 10}:00` },
	],
	clients: (serial) => [
		{ name: `Client ${serial}` },
		{ notes: `Note ${serial}` },
		{ phone: serial % 3 === 0 ? null : `555 01${serial}` },
	],
	services: (serial) => [{ name: `Service ${serial}` }, { priceCents: serial }],
	appointments: (serial) => [{ notes: `Note ${serial}` }, { tipCents: serial }],
	supplies: (serial) => [{ name: `Supply ${serial}` }, { lowStockThreshold: serial }],
	timeOff: (serial) => [{ label: `Break ${serial}` }],
	waitlistEntries: (serial) => [{ startTime: clockTimeAt(serial) }],
	clientChannels: (serial) => [{ channel: serial % 2 ? "sms" : "shareSheet" }],
	followUpMarks: (serial) => [{ occasion: `Visit ${serial}` }],
	expenses: (serial) => [{ note: `Expense ${serial}` }, { amountCents: serial }],
	teamMembers: (serial) => [{ name: `Member ${serial}` }, { hours: buildHours(serial) }],
	pastHours: (serial) => [{ hours: buildHours(serial) }],
	commissionRates: (serial) => [{ basisPoints: serial }],
	payouts: (serial, { lines }) => [{ lines: lines.map((line) => ({ ...line, tipCents: serial })) }],
	importBatches: (serial) => [{ fileName: `File ${serial}` }],
	salonShares: (serial) => [{ basisPoints: serial }],
	accountEntries: (serial) => [{ note: `Entry ${serial}` }, { amountCents: serial }],
	productSales: (serial) => [{ name: `Product ${serial}` }, { amountCents: serial }],
	refunds: (serial) => [{ note: `Refund ${serial}` }, { amountCents: serial }],
};

export const editableKinds = Object.keys(FIELD_EDITS);

export function editRecord({ random, nextSerial }, kind, record) {
	return createPutChange(kind, {
		...record,
		...random.pick(FIELD_EDITS[kind](nextSerial(), record)),
	});
}

export function createRecord(user, kind, fields = {}) {
	const { id: newId } = user.random;
	return editRecord(user, kind, builders[kind]({ id: newId(), subjectId: newId(), ...fields }));
}

export function planRecordChange(user, book, { now }, kind) {
	const { random } = user;
	if (kind === "owner") return [editRecord(user, kind, book.owner)];

	const record = user.pickRecord(kind);
	// Only the booking planners create appointments.
	const mayCreate = kind !== "appointments";
	if (mayCreate && (!record || random.chance(0.15))) return [createRecord(user, kind)];
	if (!record) return [];
	if (record.id === LEDGER_SUPPLY.id || random.chance(0.85))
		return [editRecord(user, kind, record)];
	return kind === "clients"
		? planClientDeletion(book, record.id, now)
		: [createRemoveChange(kind, record.id)];
}
