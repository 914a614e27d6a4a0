import { NIL as NIL_UUID } from "uuid";
import type * as z from "zod/mini";
import { endOfLines } from "../appointments/lines";
import { accountEntrySchema } from "./accountEntry";
import { appointmentSchema } from "./appointment";
import { clientSchema } from "./client";
import { clientChannelSchema } from "./clientChannel";
import { clientMergeSchema } from "./clientMerge";
import { commissionRateSchema } from "./commissionRate";
import { createConflictSchema } from "./conflict";
import { declareRecord, type Declaration } from "./declaration";
import { expenseSchema } from "./expense";
import { followUpMarkSchema } from "./followUpMark";
import { importBatchSchema } from "./importBatch";
import { followUpMessageKinds, noticeKinds } from "./messageKinds";
import { ownerSchema } from "./owner";
import { payoutSchema } from "./payout";
import { productSaleSchema } from "./productSale";
import { refundSchema } from "./refund";
import { salonShareSchema } from "./salonShare";
import { seriesPatternSchema } from "./seriesPattern";
import { serviceSchema } from "./service";
import { stockMovementSchema } from "./stockMovement";
import { supplySchema } from "./supply";
import { teamMemberSchema } from "./teamMemberSchema";
import { timeOffSchema } from "./timeOff";
import { waitlistEntrySchema } from "./waitlistEntry";
import { pastHoursSchema } from "./weeklyHours";

// Fields that share a validation rule must share a group, so that every merged record is valid.
const editableRecords = {
	owner: declareRecord(() => ownerSchema, {
		fieldGroups: [["workStart", "workEnd"]],
		nestedFields: {
			weekHours: Array(7).fill(null),
			templates: Object.fromEntries(followUpMessageKinds.map((kind) => [kind, null])),
			noticeTemplates: Object.fromEntries(noticeKinds.map((kind) => [kind, null])),
		},
		autoFilledFields: ["timeZone"],
		fallbacks: { theme: "system" },
	}),
	clients: declareRecord(() => clientSchema),
	clientMerges: declareRecord(() => clientMergeSchema, {
		fieldGroups: [["clientId", "duplicateId"]],
	}),
	clientChannels: declareRecord(() => clientChannelSchema, {
		reportsConflicts: false,
		fallbacks: { channel: "shareSheet" },
	}),
	services: declareRecord(() => serviceSchema),
	teamMembers: declareRecord(() => teamMemberSchema),
	pastHours: declareRecord(() => pastHoursSchema, { reportsConflicts: false }),
	appointments: declareRecord(() => appointmentSchema, {
		dateField: "start",
		fieldGroups: [
			["start", "memberId"],
			["services", "priceCents", "customPrice"],
			["status", "completedAt", "supplyUse", "feeCents"],
			["paymentMethod", "paymentParts", "paysLater"],
			["tipCents", "tipMethod"],
			["seriesId", "seriesEveryWeeks"],
		],
		derivedFields: { end: ({ start, services }) => endOfLines(start, services) },
		finalState: {
			isFinal: ({ status }) => status === "completed",
			lockedFields: ["clientId", "start", "services"],
			checkoutFields: { state: "status", charge: "services", payment: "paymentMethod" },
		},
		fallbacks: {
			status: "scheduled",
			paymentMethod: "other",
			clientId: NIL_UUID,
			services: [],
			priceCents: 0,
		},
	}),
	seriesPatterns: declareRecord(() => seriesPatternSchema, {
		fieldGroups: [["start", "everyWeeks"]],
	}),
	supplies: declareRecord(() => supplySchema, { fieldGroups: [["quantity", "countedAt"]] }),
	stockMovements: declareRecord(() => stockMovementSchema, {
		dateField: "occurredAt",
		fallbacks: { reason: "adjustment" },
	}),
	timeOff: declareRecord(() => timeOffSchema, {
		fieldGroups: [
			["firstDay", "lastDay", "weekdays"],
			["startTime", "endTime"],
		],
	}),
	waitlistEntries: declareRecord(() => waitlistEntrySchema, {
		fieldGroups: [
			["appointmentId", "serviceIds", "firstDay", "lastDay"],
			["startTime", "endTime"],
		],
	}),
	followUpMarks: declareRecord(() => followUpMarkSchema, { reportsConflicts: false }),
	expenses: declareRecord(() => expenseSchema, {
		fieldGroups: [
			["date", "monthly", "lastMonth", "dueDay"],
			["amountCents", "refundCents"],
		],
		fallbacks: { category: "other" },
	}),
	salonShares: declareRecord(() => salonShareSchema),
	accountEntries: declareRecord(() => accountEntrySchema, {
		dateField: "occurredAt",
		fieldGroups: [["type", "toClientId"]],
		fallbacks: { method: "other" },
	}),
	productSales: declareRecord(() => productSaleSchema, {
		dateField: "occurredAt",
		fieldGroups: [
			["amountCents", "quantity"],
			["method", "clientId"],
		],
		fallbacks: { method: "other" },
	}),
	refunds: declareRecord(() => refundSchema, {
		dateField: "occurredAt",
		fallbacks: { method: "other" },
	}),
	commissionRates: declareRecord(() => commissionRateSchema),
	payouts: declareRecord(() => payoutSchema, {
		dateField: "lastDay",
		fieldGroups: [["firstDay", "lastDay", "lines"]],
	}),
	importBatches: declareRecord(() => importBatchSchema, {
		dateField: "createdAt",
		reportsConflicts: false,
	}),
};

// The book, storage, sync and the API's routes all work from this one list.
const declared = {
	...editableRecords,
	conflicts: declareRecord(() => createConflictSchema(editableRecords), {
		reportsConflicts: false,
	}),
};

/** Anything that syncs: the owner's own record, or a collection. */
export type RecordType = keyof typeof declared;
export type Collection = Exclude<RecordType, "owner">;
export type Records = { [K in RecordType]: z.output<(typeof declared)[K]["schema"]> };
export type RecordOf<K extends RecordType> = Records[K];

export const declarations: { [K in RecordType]: Declaration<RecordOf<K>> } = declared;
export const recordTypes = Object.keys(declared) as RecordType[];
export const collections = recordTypes.filter((kind) => kind !== "owner");

/** The collections that are sharded by month. */
export const datedCollections = collections.filter((name) => declarations[name].dateField);

export function isRecordType(name: string): name is RecordType {
	return recordTypes.includes(name as RecordType);
}
