import { minutesOfLines, namesOfLines } from "../appointments/lines";
import { isCompleted } from "../appointments/lookup";
import type { Book } from "../book/book";
import {
	memoizeByKey,
	memoizeByKeyPair,
	memoizeByReference,
	memoizeLastCall,
} from "../book/memoize";
import { clockTimeAt } from "../calendar/clock";
import { getWallClockDay, getWallClockMinutes, toLocalDate } from "../calendar/days";
import { toWallClock } from "../calendar/timeZone";
import { getNetExpenseCents } from "../finance/expenses";
import { findCustomTemplate } from "../messages/templates";
import type { CsvCell } from "../csv/write";
import { getAccount } from "../payments/accounts";
import { getBill, getTipMethod, listBillPayments } from "../payments/bill";
import { getFeeCents } from "../payments/postings";
import type { Appointment, AppointmentService } from "../records/appointment";
import type { RecordOf } from "../records/collections";
import { messageKinds } from "../records/messageKinds";
import type { Owner } from "../records/owner";
import type { SupplyUse } from "../records/supply";
import { computeStock } from "../supplies/stock";
import { foldText } from "../text/clean";
import { defineFollowUpSheets } from "./followUpSheets";
import type { ExportLabels } from "./labels";
import { definePaymentSheets } from "./paymentSheets";
import { listScheduleColumns } from "./scheduleColumns";
import type { SheetType } from "./sheetTypes";
import { createAssigneeColumns, createHoursColumns, defineTeamSheets } from "./teamSheets";
import { defineWaitlistSheet } from "./waitlistSheet";

export type SheetColumn<T> = readonly [header: string, getCell: (record: T) => CsvCell];

export interface Sheet<T> {
	getSortKey(record: T): string;
	columns: readonly SheetColumn<T>[];
}

const LIST_SEPARATOR = " · ";

const toMajorUnits = (cents: number): number => cents / 100;
const formatMinutes = memoizeByKey(clockTimeAt);
const getNameSortKey = ({ name }: { name: string }): string => foldText(name);

function formatList<Item>(items: readonly Item[], formatItem: (item: Item) => string): string {
	return items.length === 1
		? formatItem(items[0] as Item)
		: items.map(formatItem).join(LIST_SEPARATOR);
}

/** The return type makes a collection without a sheet a compile error. */
export function defineSheets(
	book: Book,
	labels: ExportLabels,
): { [K in SheetType]: Sheet<RecordOf<K>> } {
	const { formatHeader } = labels;
	const currencyColumn: SheetColumn<unknown> = [
		formatHeader("currency"),
		() => book.owner.currency,
	];
	const readWallClock = memoizeLastCall((instant: string) => toWallClock(Date.parse(instant)));
	const formatTime = (instant: string): string =>
		formatMinutes(getWallClockMinutes(readWallClock(instant)));
	const formatBoolean = (value: boolean): string => (value ? labels.yes : labels.no);
	const findClient = memoizeByKey((id: string) => book.clients.get(id));
	const getClientName = (id: string): string => findClient(id)?.name ?? labels.deletedClient;
	const formatNamedPrice = memoizeByKeyPair(
		(name: string, cents: number) => `${name}: ${labels.formatNumber(toMajorUnits(cents))}`,
	);
	const formatServicePrice = ({ nameSnapshot, priceCents }: AppointmentService): string =>
		formatNamedPrice(nameSnapshot, priceCents);
	const formatSupplyUse = ({ supplyId, quantity }: SupplyUse): string => {
		const { name = labels.deletedSupply, unit = "" } = book.supplies.get(supplyId) ?? {};
		return `${name}: ${labels.formatNumber(quantity)} ${unit}`.trim();
	};
	// The store gives visits with equal supplies the same array.
	const formatSupplies = memoizeByReference((supplyUse: SupplyUse[]) =>
		formatList(supplyUse, formatSupplyUse),
	);
	const supplyUseColumn: SheetColumn<{ supplyUse: SupplyUse[] | null }> = [
		formatHeader("suppliesUsed"),
		({ supplyUse }) => supplyUse && formatSupplies(supplyUse),
	];
	const formatPaymentParts = (visit: Appointment): string | null => {
		if (!isCompleted(visit) || !visit.paymentParts) return null;
		return listBillPayments(getBill(book, visit))
			.filter(({ amountCents }) => amountCents > 0)
			.map(
				({ method, amountCents }) =>
					`${labels.formatPaymentMethod(method)}: ${labels.formatNumber(toMajorUnits(amountCents))}`,
			)
			.join(LIST_SEPARATOR);
	};

	return {
		...defineFollowUpSheets(book, labels),
		...definePaymentSheets(book, labels),
		...defineTeamSheets(book, labels),
		waitlistEntries: defineWaitlistSheet(book, labels),
		clients: {
			getSortKey: getNameSortKey,
			columns: [
				[formatHeader("name"), ({ name }) => name],
				[formatHeader("phone"), ({ phone }) => phone],
				[
					formatHeader("birthday"),
					({ birthday }) =>
						birthday?.startsWith("--") ? labels.formatBirthday(birthday) : birthday,
				],
				[formatHeader("notes"), ({ notes }) => notes],
				[formatHeader("added"), ({ createdAt }) => toLocalDate(createdAt)],
				[formatHeader("alert"), ({ alert }) => alert],
				[
					formatHeader("balance"),
					({ id }) => toMajorUnits(getAccount(book, id).balanceCents) || null,
				],
			],
		},
		appointments: {
			getSortKey: ({ start }) => start,
			columns: [
				[formatHeader("date"), ({ start }) => getWallClockDay(readWallClock(start))],
				[formatHeader("start"), ({ start }) => formatTime(start)],
				[formatHeader("end"), ({ end }) => formatTime(end)],
				[formatHeader("client"), ({ clientId }) => getClientName(clientId)],
				[formatHeader("phone"), ({ clientId }) => findClient(clientId)?.phone ?? null],
				[
					formatHeader("services"),
					({ services }) =>
						services.length === 1 ? (services[0]?.nameSnapshot ?? "") : namesOfLines(services),
				],
				[formatHeader("minutes"), ({ services }) => minutesOfLines(services)],
				[formatHeader("servicePrices"), ({ services }) => formatList(services, formatServicePrice)],
				[formatHeader("status"), ({ status }) => labels.formatStatus(status)],
				[formatHeader("price"), ({ priceCents }) => toMajorUnits(priceCents)],
				[
					formatHeader("tip"),
					({ tipCents }) => (tipCents === null ? null : toMajorUnits(tipCents)),
				],
				currencyColumn,
				[
					formatHeader("paidBy"),
					({ paymentMethod, paysLater }) =>
						paymentMethod || paysLater
							? labels.formatPaymentMethod(paymentMethod ?? "account")
							: null,
				],
				[formatHeader("everyWeeks"), ({ seriesEveryWeeks }) => seriesEveryWeeks],
				supplyUseColumn,
				[formatHeader("notes"), ({ notes }) => notes],
				[formatHeader("visitNote"), ({ visitNote }) => visitNote],
				[formatHeader("paymentParts"), formatPaymentParts],
				[
					formatHeader("tipMethod"),
					(visit) =>
						visit.tipCents ? labels.formatPaymentMethod(getTipMethod(book, visit)) : null,
				],
				[formatHeader("fee"), (appointment) => toMajorUnits(getFeeCents(appointment)) || null],
				...createAssigneeColumns(book, labels),
			],
		},
		services: {
			getSortKey: getNameSortKey,
			columns: [
				[formatHeader("name"), ({ name }) => name],
				[formatHeader("minutes"), ({ durationMin }) => durationMin],
				[formatHeader("cleanupMinutes"), ({ cleanupMin }) => cleanupMin],
				[formatHeader("price"), ({ priceCents }) => toMajorUnits(priceCents)],
				currencyColumn,
				supplyUseColumn,
				[formatHeader("color"), ({ color }) => color],
				[formatHeader("archived"), ({ archived }) => formatBoolean(archived)],
				[formatHeader("group"), ({ groupName }) => groupName],
				[formatHeader("addOn"), ({ addOn }) => formatBoolean(addOn === true)],
			],
		},
		supplies: {
			getSortKey: getNameSortKey,
			columns: [
				[formatHeader("name"), ({ name }) => name],
				[formatHeader("stock"), (supply) => computeStock(book, supply)],
				[formatHeader("unit"), ({ unit }) => unit],
				[formatHeader("lowStock"), ({ lowStockThreshold }) => lowStockThreshold],
				[formatHeader("notes"), ({ notes }) => notes],
			],
		},
		expenses: {
			getSortKey: ({ date }) => date,
			columns: [
				[formatHeader("date"), ({ date }) => date],
				[formatHeader("category"), ({ category }) => labels.formatCategory(category)],
				[formatHeader("amount"), (expense) => toMajorUnits(getNetExpenseCents(expense))],
				currencyColumn,
				[formatHeader("monthly"), ({ monthly }) => formatBoolean(monthly)],
				[formatHeader("lastMonth"), ({ lastMonth }) => lastMonth],
				[formatHeader("notes"), ({ note }) => note],
			],
		},
		salonShares: {
			getSortKey: ({ firstMonth }) => firstMonth,
			columns: [
				[formatHeader("firstMonth"), ({ firstMonth }) => firstMonth],
				[formatHeader("percent"), ({ basisPoints }) => basisPoints / 100],
			],
		},
		timeOff: {
			getSortKey: ({ firstDay, startTime }) => firstDay + startTime,
			columns: [[formatHeader("name"), ({ label }) => label], ...listScheduleColumns(book, labels)],
		},
		owner: {
			getSortKey: ({ id }) => id,
			columns: [
				[formatHeader("business"), ({ businessName }) => businessName],
				[formatHeader("email"), ({ email }) => email],
				currencyColumn,
				...createHoursColumns(labels, (owner: Owner) => owner),
				[formatHeader("slotMinutes"), ({ slotMinutes }) => slotMinutes],
				[formatHeader("theme"), ({ theme }) => labels.formatTheme(theme)],
				...messageKinds.map((kind): SheetColumn<Owner> => [
					labels.formatTemplateHeader(kind),
					(owner) => findCustomTemplate(owner, kind),
				]),
				[formatHeader("address"), ({ businessAddress }) => businessAddress],
				[formatHeader("phone"), ({ businessPhone }) => businessPhone],
				[formatHeader("taxNumber"), ({ taxNumber }) => taxNumber],
				[formatHeader("timeZone"), ({ timeZone }) => timeZone],
			],
		},
	};
}
