import { sumOf } from "@halfmoon/domain/money/sum";
import type { RecordOf, RecordType } from "@halfmoon/domain/records/collections";
import type { MessageKind } from "@halfmoon/domain/records/messageKinds";
import { OWNER_MEMBER_ID } from "@halfmoon/domain/records/teamMember";
import { getFieldValue } from "@halfmoon/domain/sync/fieldGroups";
import type { FieldValues } from "@halfmoon/domain/sync/version";
import type { TextKey } from "../../localization/translator";
import {
	formatAppointment,
	formatBoolean,
	formatClientName,
	formatClockTime,
	formatColor,
	formatDay,
	formatInstant,
	formatMemberName,
	formatMethod,
	formatMinutes,
	formatMoney,
	formatMonth,
	formatNumber,
	formatPaymentParts,
	formatServiceLines,
	formatServiceNames,
	formatSupplyName,
	formatSupplyUse,
	formatText,
	formatWeekdays,
	formatWeeklyHours,
	formatWeeks,
	type DisplayContext,
	type Formatter,
} from "./fieldFormatters";

type FieldDisplay<Value> = readonly [
	label: TextKey | ((context: DisplayContext, key: string) => string),
	formatValue: Formatter<Value>,
	/** What null means, if not "empty". */
	nullText?: TextKey | ((context: DisplayContext) => string),
];

/** A new collection or field is a type error until it has a label and a format. */
type FieldDisplays = {
	[
		K in Exclude<
			RecordType,
			"conflicts" | "clientChannels" | "followUpMarks" | "importBatches" | "pastHours"
		>
	]: {
		[Field in Exclude<keyof RecordOf<K>, "id" | "createdAt" | "updatedAt">]: FieldDisplay<
			NonNullable<RecordOf<K>[Field]>
		>;
	};
};

const assigneeDisplay: FieldDisplay<string> = [
	"sync.kinds.teamMembers",
	formatMemberName,
	(context) => formatMemberName(OWNER_MEMBER_ID, context),
];

const templatesDisplay: FieldDisplay<Partial<Record<MessageKind, string | null>>> = [
	({ t }, kind) =>
		[t("messages.templates"), kind && t(`messages.kinds.${kind as MessageKind}`)]
			.filter(Boolean)
			.join(" · "),
	(templates, _context, kind) => templates[kind as MessageKind] ?? "",
	"sync.originalWording",
];

const fieldDisplays: FieldDisplays = {
	owner: {
		email: ["account.email", formatText],
		businessName: ["settings.businessName", formatText],
		businessAddress: ["ledger.fields.businessAddress", formatText],
		businessPhone: ["sync.fields.phone", formatText],
		taxNumber: ["ledger.fields.taxNumber", formatText],
		currency: ["settings.currency", formatText],
		workStart: ["settings.opens", formatClockTime],
		workEnd: ["settings.closes", formatClockTime],
		slotMinutes: ["sync.fields.slot", formatMinutes],
		theme: ["settings.theme", (theme, { t }) => t(`settings.themes.${theme}`)],
		weekHours: [
			({ t, format }, weekday) =>
				[t("settings.workingHours"), weekday && format.weekday(Number(weekday), "long")]
					.filter(Boolean)
					.join(" · "),
			(week, { t, format }, weekday) => {
				const hours = week[Number(weekday)];
				return hours && hours !== "closed" ? format.hours(hours) : t("settings.dayModes.closed");
			},
			"settings.usualHours",
		],
		templates: templatesDisplay,
		noticeTemplates: templatesDisplay,
		timeZone: ["settings.timeZone.title", formatText],
	},
	clients: {
		name: ["common.name", formatText],
		phone: ["sync.fields.phone", formatText],
		notes: ["common.notes", formatText],
		alert: ["ledger.fields.alert", formatText],
		birthday: ["clients.birthday", (birthday, { format }) => format.birthday(birthday)],
		omittedDetails: ["clientMerge.omittedDetails", formatText],
	},
	clientMerges: {
		clientId: ["booking.client", formatClientName],
		duplicateId: ["clientMerge.duplicate", formatClientName],
	},
	services: {
		name: ["common.name", formatText],
		durationMin: ["sync.fields.duration", formatMinutes],
		priceCents: ["business.price", formatMoney],
		color: ["business.color", formatColor, "business.noColor"],
		archived: ["business.archived", formatBoolean],
		groupName: ["transfer.headers.group", formatText, "common.none"],
		addOn: ["menu.addOn", formatBoolean, "sync.no"],
		cleanupMin: ["sync.fields.cleanup", formatMinutes, "common.none"],
		supplyUse: ["business.suppliesUsed", formatSupplyUse, "common.none"],
	},
	teamMembers: {
		name: ["common.name", formatText],
		serviceIds: ["booking.services", formatServiceNames, "sync.allServices"],
		hours: ["settings.workingHours", formatWeeklyHours, "sync.salonHours"],
		archived: ["business.archived", formatBoolean],
	},
	commissionRates: {
		memberId: assigneeDisplay,
		firstDay: ["settings.firstDay", formatDay],
		basisPoints: [
			"sync.kinds.commissionRates",
			(points, { format }) => format.percent(points / 10_000, 2),
		],
	},
	payouts: {
		memberId: assigneeDisplay,
		firstDay: ["settings.firstDay", formatDay],
		lastDay: ["settings.lastDay", formatDay],
		lines: [
			"finance.amount",
			(lines, { format }) =>
				format.money(sumOf(lines, (line) => line.commissionCents + line.tipCents)),
		],
		occurredAt: ["common.date", formatInstant],
	},
	appointments: {
		memberId: assigneeDisplay,
		clientId: ["booking.client", formatClientName],
		start: ["booking.start", formatInstant],
		end: ["settings.until", formatInstant],
		status: ["sync.fields.status", (status, { t }) => t(`booking.status.${status}`)],
		priceCents: ["business.price", formatMoney],
		customPrice: ["sync.fields.customPrice", formatBoolean, "sync.no"],
		notes: ["common.notes", formatText],
		services: ["booking.services", formatServiceLines],
		seriesId: ["booking.standing", formatBoolean, "sync.no"],
		seriesEveryWeeks: ["sync.fields.repeat", formatWeeks, "common.none"],
		agreedTimeOffIds: ["rescheduling.agreedTimeOff", formatBoolean, "sync.no"],
		paymentMethod: ["booking.payment", formatMethod, "finance.methods.none"],
		paymentParts: ["ledger.fields.paymentParts", formatPaymentParts, "sync.no"],
		paysLater: ["ledger.fields.paysLater", formatBoolean, "sync.no"],
		tipCents: ["sync.fields.tip", formatMoney, "common.none"],
		tipMethod: ["ledger.fields.tipMethod", formatMethod, "finance.methods.none"],
		feeCents: ["ledger.types.fee", formatMoney, "common.none"],
		depositMonth: ["ledger.types.deposit", formatMonth, "common.none"],
		visitNote: ["ledger.fields.visitNote", formatText],
		completedAt: ["booking.status.completed", formatInstant],
		supplyUse: ["sync.fields.suppliesUsed", formatSupplyUse, "common.none"],
	},
	seriesPatterns: {
		memberId: assigneeDisplay,
		seriesId: ["booking.standing", formatBoolean],
		clientId: ["booking.client", formatClientName],
		start: ["booking.start", formatInstant],
		everyWeeks: ["sync.fields.repeat", formatWeeks],
		services: ["booking.services", formatServiceLines],
		customPriceCents: ["sync.fields.customPrice", formatMoney, "common.none"],
		notes: ["common.notes", formatText],
	},
	supplies: {
		name: ["common.name", formatText],
		unit: ["business.unit", formatText],
		quantity: ["sync.fields.counted", formatNumber],
		countedAt: ["common.date", formatInstant],
		lowStockThreshold: ["business.threshold", formatNumber, "common.none"],
		notes: ["common.notes", formatText],
	},
	stockMovements: {
		supplyId: ["sync.kinds.supplies", formatSupplyName],
		reason: ["sync.kinds.stockMovements", (reason, { t }) => t(`sync.stockReasons.${reason}`)],
		delta: ["business.quantity", formatNumber],
		occurredAt: ["common.date", formatInstant],
	},
	timeOff: {
		memberId: ["sync.kinds.teamMembers", formatMemberName, "sync.everyone"],
		label: ["common.name", formatText],
		firstDay: ["settings.firstDay", formatDay],
		lastDay: ["settings.lastDay", formatDay, "sync.noEnd"],
		startTime: ["settings.from", formatClockTime],
		endTime: ["settings.until", formatClockTime],
		weekdays: ["settings.days", formatWeekdays, "settings.everyDay"],
	},
	waitlistEntries: {
		clientId: ["booking.client", formatClientName],
		appointmentId: ["sync.kinds.appointments", formatAppointment, "common.none"],
		serviceIds: ["booking.services", formatServiceNames],
		memberId: ["sync.kinds.teamMembers", formatMemberName, "openings.anyone"],
		firstDay: ["settings.firstDay", formatDay],
		lastDay: ["settings.lastDay", formatDay],
		weekdays: ["settings.days", formatWeekdays, "openings.anyDay"],
		startTime: ["openings.startsFrom", formatClockTime],
		endTime: ["openings.startsBefore", formatClockTime],
	},
	expenses: {
		date: ["common.date", formatDay],
		amountCents: ["finance.amount", formatMoney],
		category: ["finance.category", (category, { t }) => t(`finance.categories.${category}`)],
		note: ["finance.note", formatText],
		monthly: ["finance.monthly", formatBoolean],
		refundCents: ["finance.supplierRefund", formatMoney],
		dueDay: ["finance.dueDay", formatNumber],
		originalExpenseId: ["finance.continuesEarlierMonths", formatBoolean, "sync.no"],
		lastMonth: ["sync.fields.lastMonth", formatMonth, "sync.noEnd"],
	},
	accountEntries: {
		clientId: ["booking.client", formatClientName],
		type: ["ledger.fields.type", (type, { t }) => t(`ledger.types.${type}`)],
		amountCents: ["finance.amount", formatMoney],
		method: ["booking.payment", formatMethod, "finance.methods.none"],
		appointmentId: ["sync.kinds.appointments", formatAppointment, "common.none"],
		toClientId: ["ledger.fields.recipient", formatClientName, "common.none"],
		memberId: assigneeDisplay,
		openingBalance: ["ledger.fields.openingBalance", formatBoolean, "sync.no"],
		note: ["finance.note", formatText],
		occurredAt: ["common.date", formatInstant],
	},
	productSales: {
		name: ["common.name", formatText],
		amountCents: ["finance.amount", formatMoney],
		quantity: ["business.quantity", formatNumber],
		method: ["booking.payment", formatMethod, "finance.methods.none"],
		clientId: ["booking.client", formatClientName, "common.none"],
		appointmentId: ["sync.kinds.appointments", formatAppointment, "common.none"],
		supplyId: ["sync.kinds.supplies", formatSupplyName, "common.none"],
		occurredAt: ["common.date", formatInstant],
	},
	refunds: {
		amountCents: ["finance.amount", formatMoney],
		method: ["booking.payment", formatMethod, "finance.methods.none"],
		clientId: ["booking.client", formatClientName, "common.none"],
		appointmentId: ["sync.kinds.appointments", formatAppointment, "common.none"],
		productSaleId: [
			"ledger.types.product",
			(id, { t, book }) => book.productSales.get(id)?.name ?? t("sync.deletion"),
			"common.none",
		],
		note: ["finance.note", formatText],
		occurredAt: ["common.date", formatInstant],
	},
	salonShares: {
		firstMonth: ["settings.from", formatMonth],
		basisPoints: [
			"sync.kinds.salonShares",
			(points, { format }) => format.percent(points / 10_000, 2),
		],
	},
};

/** Undefined for a field that only a newer server knows. */
function findDisplay(kind: RecordType, name: string): FieldDisplay<unknown> | undefined {
	const displays = fieldDisplays as Partial<Record<RecordType, Record<string, unknown>>>;
	return displays[kind]?.[name] as FieldDisplay<unknown> | undefined;
}

export function getFieldLabel(context: DisplayContext, kind: RecordType, path: string): string {
	const [name = path, key = ""] = path.split(".");
	const [label = "sync.fields.other"] = findDisplay(kind, name) ?? [];
	return typeof label === "string" ? context.t(label) : label(context, key);
}

export function formatFieldValue(
	context: DisplayContext,
	kind: RecordType,
	record: FieldValues,
	path: string,
): string {
	const [name = path, key = ""] = path.split(".");
	const [, formatValue, nullText = "sync.emptyValue"] = findDisplay(kind, name) ?? [];
	const text = getFieldValue(record, path) !== null && formatValue?.(record[name], context, key);
	return text || (typeof nullText === "string" ? context.t(nullText) : nullText(context));
}
