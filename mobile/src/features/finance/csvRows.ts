import type { Book } from "@halfmoon/domain/book/book";
import type { CsvRows } from "@halfmoon/domain/csv/write";
import { earningsFigures, type Earnings, type YearSummary } from "@halfmoon/domain/finance/profit";
import type { Report } from "@halfmoon/domain/finance/report";
import { takingsByMethod } from "@halfmoon/domain/finance/tally";
import type { Locale } from "../../localization/locale";
import type { TextKey, Translator } from "../../localization/translator";
import { getClientName } from "../clients/clientName";

function toMajorUnits(cents: number | null): number | null {
	return cents === null ? null : cents / 100;
}

export function buildReportRows({ t, format }: Locale, book: Book, report: Report): CsvRows {
	const amountHeader = `${t("finance.amount")} (${book.owner.currency})`;
	const buildRow = (
		section: TextKey,
		name: string,
		count: number | null,
		cents: number | null,
		perHour: number | null = null,
	): CsvRows[number] => [t(section), name, count, toMajorUnits(cents), toMajorUnits(perHour)];
	const buildSummaryRow = (
		name: TextKey,
		count: number | null,
		cents: number | null = null,
	): CsvRows[number] => buildRow("reports.summary", t(name), count, cents);

	return [
		[
			t("reports.section"),
			t("common.name"),
			t("reports.count"),
			amountHeader,
			t("reports.perHour"),
		],
		buildSummaryRow("finance.figures.revenueCents", report.visits.length, report.revenueCents),
		buildSummaryRow("finance.averageTicket", null, report.averageTicketCents),
		buildSummaryRow("finance.figures.tipsCents", null, report.tipsCents),
		buildSummaryRow("finance.cancelled", report.cancelledCount),
		buildSummaryRow("reports.noShowCost", report.noShowCount, report.noShowCents),
		buildSummaryRow("reports.newClients", report.newClientCount),
		buildSummaryRow("reports.returningClients", report.clients.length - report.newClientCount),
		buildRow(
			"reports.summary",
			`${t("reports.booked")} (%)`,
			report.bookedShare && Math.round(report.bookedShare * 100),
			null,
		),
		...report.services.map(({ name, count, revenueCents, perHourCents }) =>
			buildRow("business.services", name, count, revenueCents, perHourCents),
		),
		...report.clients.map(({ id, count, revenueCents }) =>
			buildRow("common.tabs.Clients", getClientName(t, book, id), count, revenueCents),
		),
		...report.weekdays.map(({ weekday, count, revenueCents }) =>
			buildRow("reports.weekdays", format.weekday(weekday, "long"), count, revenueCents),
		),
		...takingsByMethod(report.visits).map(({ method, visits, revenueCents }) =>
			buildRow(
				"finance.byMethod",
				t(`finance.methods.${method ?? "none"}`),
				visits.length,
				revenueCents,
			),
		),
	];
}

export function buildYearRows(
	t: Translator,
	currency: string,
	{ months, total }: YearSummary,
): CsvRows {
	const buildRow = (label: string, earnings: Earnings): CsvRows[number] => [
		label,
		earnings.visitCount,
		...earningsFigures.map((figure) => toMajorUnits(earnings[figure])),
	];
	return [
		[
			t("agenda.views.month"),
			t("finance.completed"),
			...earningsFigures.map((figure) => `${t(`finance.figures.${figure}`)} (${currency})`),
		],
		...months.map((earnings) => buildRow(earnings.month, earnings)),
		buildRow(t("booking.total"), total),
	];
}
