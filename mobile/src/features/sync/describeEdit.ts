import { namesOfLines } from "@halfmoon/domain/appointments/lines";
import { findRecord, type Book } from "@halfmoon/domain/book/book";
import type { Change } from "@halfmoon/domain/book/changes";
import type { Instant } from "@halfmoon/domain/calendar/interval";
import type {
	AppointmentService,
	PaymentMethod,
	Status,
} from "@halfmoon/domain/records/appointment";
import type { ExpenseCategory } from "@halfmoon/domain/records/expense";
import type { ThemeChoice } from "@halfmoon/domain/records/owner";
import { problemKeys } from "@halfmoon/domain/records/problems";
import type { Locale } from "../../localization/locale";
import type { TextKey, Translator } from "../../localization/translator";
import type { RejectedEdit } from "../../store/appStore.types";
import { getClientName } from "../clients/clientName";

const fieldLabels: Record<string, TextKey> = {
	name: "common.name",
	notes: "common.notes",
	note: "finance.note",
	date: "common.date",
	phone: "sync.fields.phone",
	birthday: "clients.birthday",
	clientId: "booking.client",
	start: "booking.start",
	status: "sync.fields.status",
	services: "booking.services",
	priceCents: "business.price",
	paymentMethod: "booking.payment",
	tipCents: "sync.fields.tip",
	durationMin: "business.duration",
	cleanupMin: "sync.fields.cleanup",
	archived: "business.archived",
	quantity: "business.quantity",
	unit: "business.unit",
	lowStockThreshold: "business.threshold",
	amountCents: "finance.amount",
	category: "finance.category",
	monthly: "finance.monthly",
	basisPoints: "finance.sharePercent",
	label: "common.name",
	firstDay: "settings.firstDay",
	lastDay: "settings.lastDay",
	startTime: "settings.from",
	endTime: "settings.until",
	businessName: "settings.businessName",
	currency: "settings.currency",
	workStart: "settings.opens",
	workEnd: "settings.closes",
	weekHours: "settings.workingHours",
	theme: "settings.theme",
	templates: "messages.templates",
};

export function formatFieldValue(
	{ t, format }: Locale,
	book: Book,
	field: string,
	value: unknown,
): string {
	if (value === null || value === "") return t("sync.emptyValue");
	if (typeof value === "boolean") return t(value ? "sync.yes" : "sync.no");
	if (typeof value === "number") {
		return field.endsWith("Cents")
			? format.money(value)
			: format.number(field === "basisPoints" ? value / 100 : value);
	}
	switch (field) {
		case "start":
			return format.dayAndTime(value as Instant);
		case "clientId":
			return getClientName(t, book, value as string);
		case "services":
			return namesOfLines(value as AppointmentService[]);
		case "status":
			return t(`booking.status.${value as Status}`);
		case "paymentMethod":
			return t(`finance.methods.${value as PaymentMethod}`);
		case "category":
			return t(`finance.categories.${value as ExpenseCategory}`);
		case "theme":
			return t(`settings.themes.${value as ThemeChoice}`);
		case "birthday":
			return format.birthday(value as string);
		default:
			return typeof value === "string" ? value : t("sync.earlierVersion");
	}
}

/** The display name of the record that a change applies to. */
export function getRecordTitle(
	{ t, format }: Locale,
	book: Book,
	{ kind, id, record }: Change,
): string {
	const currentRecord = record ?? findRecord(book, kind, id);
	if (currentRecord && "clientId" in currentRecord)
		return `${getClientName(t, book, currentRecord.clientId)} · ${format.dayAndTime(currentRecord.start)}`;
	return currentRecord && "name" in currentRecord ? currentRecord.name : t(`sync.kinds.${kind}`);
}

export function listRefusalReasons(t: Translator, { fieldErrors }: RejectedEdit): string[] {
	return Object.entries(fieldErrors).map(([path, problem]) => {
		// A newer server can return a problem key that this version cannot translate.
		const key = problemKeys.includes(problem) ? problem : "invalid";
		return `${t(fieldLabels[path.split(".")[0] ?? ""] ?? "sync.fields.other")}: ${t(`problems.${key}`)}`;
	});
}
