import {
	DataTypes,
	type DataType,
	type Model,
	type ModelAttributeColumnOptions,
	type ModelStatic,
} from "sequelize";
import type { RecordType, RecordOf } from "@halfmoon/domain/records/collections";

const { BIGINT, BOOLEAN, DATE, DATEONLY, DOUBLE, INTEGER, JSONB, TEXT, UUID } = DataTypes;

export type Table<Row extends object> = ModelStatic<Model<Row> & Row>;

export function key(type: DataType): ModelAttributeColumnOptions {
	return { type, primaryKey: true };
}

type OwnColumns<K extends RecordType> = Record<
	Exclude<keyof RecordOf<K>, "id" | "updatedAt">,
	DataType
>;

// Typed by the records, so a field without a column does not compile. Migrations hold constraints.
const ownColumns: { [K in RecordType]: OwnColumns<K> } = {
	owner: {
		email: TEXT,
		businessName: TEXT,
		businessAddress: TEXT,
		businessPhone: TEXT,
		taxNumber: TEXT,
		currency: TEXT,
		workStart: TEXT,
		workEnd: TEXT,
		slotMinutes: INTEGER,
		theme: TEXT,
		weekHours: JSONB,
		templates: JSONB,
		noticeTemplates: JSONB,
		timeZone: TEXT,
		createdAt: DATE,
	},
	clients: {
		name: TEXT,
		phone: TEXT,
		alert: TEXT,
		notes: TEXT,
		birthday: TEXT,
		omittedDetails: TEXT,
		createdAt: DATE,
	},
	services: {
		name: TEXT,
		durationMin: INTEGER,
		priceCents: BIGINT,
		color: TEXT,
		groupName: TEXT,
		addOn: BOOLEAN,
		archived: BOOLEAN,
		cleanupMin: INTEGER,
		supplyUse: JSONB,
		createdAt: DATE,
	},
	teamMembers: { name: TEXT, serviceIds: JSONB, hours: JSONB, archived: BOOLEAN, createdAt: DATE },
	pastHours: { memberId: UUID, lastDay: DATEONLY, hours: JSONB },
	appointments: {
		clientId: UUID,
		memberId: UUID,
		start: DATE,
		end: DATE,
		status: TEXT,
		priceCents: BIGINT,
		customPrice: BOOLEAN,
		notes: TEXT,
		services: JSONB,
		seriesId: UUID,
		seriesEveryWeeks: INTEGER,
		agreedTimeOffIds: JSONB,
		paymentMethod: TEXT,
		paymentParts: JSONB,
		paysLater: BOOLEAN,
		tipCents: BIGINT,
		tipMethod: TEXT,
		feeCents: BIGINT,
		depositMonth: TEXT,
		visitNote: TEXT,
		completedAt: DATE,
		supplyUse: JSONB,
		createdAt: DATE,
	},
	seriesPatterns: {
		seriesId: UUID,
		clientId: UUID,
		memberId: UUID,
		start: DATE,
		everyWeeks: INTEGER,
		services: JSONB,
		customPriceCents: BIGINT,
		notes: TEXT,
	},
	supplies: {
		name: TEXT,
		unit: TEXT,
		quantity: DOUBLE,
		countedAt: DATE,
		lowStockThreshold: DOUBLE,
		notes: TEXT,
	},
	stockMovements: { supplyId: UUID, reason: TEXT, delta: DOUBLE, occurredAt: DATE },
	timeOff: {
		memberId: UUID,
		label: TEXT,
		firstDay: DATEONLY,
		lastDay: DATEONLY,
		startTime: TEXT,
		endTime: TEXT,
		weekdays: JSONB,
		createdAt: DATE,
	},
	followUpMarks: {
		kind: TEXT,
		subjectId: UUID,
		occasion: TEXT,
		until: DATEONLY,
		clientId: UUID,
		outcome: TEXT,
	},
	clientMerges: { clientId: UUID, duplicateId: UUID, createdAt: DATE },
	clientChannels: { clientId: UUID, channel: TEXT },
	expenses: {
		date: DATEONLY,
		amountCents: BIGINT,
		category: TEXT,
		note: TEXT,
		monthly: BOOLEAN,
		lastMonth: TEXT,
		dueDay: INTEGER,
		originalExpenseId: UUID,
		refundCents: BIGINT,
	},
	salonShares: { firstMonth: TEXT, basisPoints: INTEGER },
	accountEntries: {
		clientId: UUID,
		type: TEXT,
		amountCents: BIGINT,
		method: TEXT,
		appointmentId: UUID,
		toClientId: UUID,
		openingBalance: BOOLEAN,
		note: TEXT,
		occurredAt: DATE,
	},
	productSales: {
		name: TEXT,
		amountCents: BIGINT,
		quantity: DOUBLE,
		method: TEXT,
		clientId: UUID,
		appointmentId: UUID,
		supplyId: UUID,
		occurredAt: DATE,
	},
	refunds: {
		amountCents: BIGINT,
		method: TEXT,
		clientId: UUID,
		appointmentId: UUID,
		productSaleId: UUID,
		note: TEXT,
		occurredAt: DATE,
	},
	waitlistEntries: {
		clientId: UUID,
		appointmentId: UUID,
		serviceIds: JSONB,
		memberId: UUID,
		firstDay: DATEONLY,
		lastDay: DATEONLY,
		weekdays: JSONB,
		startTime: TEXT,
		endTime: TEXT,
		createdAt: DATE,
	},
	commissionRates: { memberId: UUID, firstDay: DATEONLY, basisPoints: INTEGER },
	payouts: {
		memberId: UUID,
		firstDay: DATEONLY,
		lastDay: DATEONLY,
		lines: JSONB,
		occurredAt: DATE,
	},
	importBatches: { importId: UUID, fileName: TEXT, entries: JSONB, createdAt: DATE },
	conflicts: {
		reason: TEXT,
		actionId: UUID,
		recordType: TEXT,
		recordId: UUID,
		record: JSONB,
		fields: JSONB,
		occurredAt: DATE,
	},
};

type Column = DataType | ModelAttributeColumnOptions;

export function columnsOf<K extends RecordType>(
	kind: K,
): OwnColumns<K> & Record<"id" | "updatedAt" | "fieldTimes" | "stamp", Column> {
	return { id: key(UUID), ...ownColumns[kind], updatedAt: DATE, fieldTimes: JSONB, stamp: DATE };
}
