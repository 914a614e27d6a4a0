import type { Book } from "@halfmoon/domain/book/book";
import { firstDayOf, lastDayOf, getMonthSpan, type Month } from "@halfmoon/domain/calendar/days";
import type { CsvRows } from "@halfmoon/domain/csv/write";
import type { MemberFigures } from "@halfmoon/domain/finance/memberReport";
import { summarizePeriod, type PeriodSummary } from "@halfmoon/domain/finance/period";
import { earningsFigures, type YearSummary } from "@halfmoon/domain/finance/profit";
import type { Report } from "@halfmoon/domain/finance/report";
import { getAverageTicketCents } from "@halfmoon/domain/finance/tally";
import { sumBalancesBefore } from "@halfmoon/domain/payments/accounts";
import { hasTeam } from "@halfmoon/domain/team/members";
import type { Locale } from "../../localization/locale";
import type { TextKey, Translator } from "../../localization/translator";
import { getClientName } from "../clients/clientName";
import { getMemberName } from "../team/memberName";
import { listOtherIncomeLines, listProfitLines } from "./profitLines";
import { getServiceLabel } from "./serviceLabel";

function toMajorUnits(cents: number | null): number | null {
	return cents === null ? null : cents / 100;
}

interface AmountLine {
	section: TextKey;
	name: string;
	cents: number;
}

/** The figures of `ReceivedPanels` that are not zero: each method, its tips, and the balances. */
function listReceivedLines(
	t: Translator,
	{ totals, balances }: Pick<PeriodSummary, "totals" | "balances">,
): AmountLine[] {
	const listByMethod = (section: TextKey, figure: "receivedCents" | "tipsCents"): AmountLine[] =>
		totals.byMethod.map((each) => ({
			section,
			name: t(`finance.methods.${each.method ?? "none"}`),
			cents: each[figure],
		}));
	const lines: AmountLine[] = [
		...listByMethod("finance.byMethod", "receivedCents"),
		...listByMethod("ledger.tipsByMethod", "tipsCents"),
		{ section: "ledger.balances", name: t("ledger.creditHeld"), cents: balances.creditCents },
		{ section: "ledger.balances", name: t("ledger.debtsOwed"), cents: balances.debtCents },
	];
	return lines.filter(({ cents }) => cents !== 0);
}

/** Rows of the report, with the member's name as their section. */
function buildMemberRows(t: Translator, figures: MemberFigures): CsvRows {
	const { member, visitCount, revenueCents, tipsCents, commissionCents, bookedHours } = figures;
	const name = getMemberName(t, member);
	return [
		[name, t("finance.figures.revenueCents"), visitCount, toMajorUnits(revenueCents), null],
		[name, t("finance.figures.tipsCents"), null, toMajorUnits(tipsCents), null],
		[name, t("finance.figures.commissionCents"), null, toMajorUnits(commissionCents), null],
		[name, t("reports.hoursBooked"), bookedHours, null, null],
	];
}

export function buildReportRows({ t, format }: Locale, book: Book, report: Report): CsvRows {
	const balances = sumBalancesBefore(book, getMonthSpan(report.month).end);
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
		buildSummaryRow(
			"finance.averageTicket",
			null,
			getAverageTicketCents(report, book.owner.currency),
		),
		buildSummaryRow("finance.figures.tipsCents", null, report.tipsCents),
		...listOtherIncomeLines(report.totals).map(({ figure, cents }) =>
			buildSummaryRow(`finance.figures.${figure}`, null, cents),
		),
		buildSummaryRow("finance.figures.receivedCents", null, report.totals.receivedCents),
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
		...(hasTeam(book) ? report.members.flatMap((figures) => buildMemberRows(t, figures)) : []),
		...report.services.map((service) =>
			buildRow(
				"business.services",
				getServiceLabel(t, service),
				service.count,
				service.revenueCents,
				service.perHourCents,
			),
		),
		...report.clients.map(({ id, count, revenueCents }) =>
			buildRow("common.tabs.Clients", getClientName(t, book, id), count, revenueCents),
		),
		...report.weekdays.map(({ weekday, count, revenueCents }) =>
			buildRow("reports.weekdays", format.weekday(weekday, "long"), count, revenueCents),
		),
		...listReceivedLines(t, { totals: report.totals, balances }).map(({ section, name, cents }) =>
			buildRow(section, name, null, cents),
		),
	];
}

/** One row for each month and one for the total. Only the methods and balances in use get a column. */
export function buildYearRows(t: Translator, book: Book, { months, total }: YearSummary): CsvRows {
	const getReceivedColumns = (firstMonth?: Month, lastMonth = firstMonth): Map<string, number> => {
		if (!firstMonth || !lastMonth) return new Map();
		const lines = listReceivedLines(
			t,
			summarizePeriod(book, firstDayOf(firstMonth), lastDayOf(lastMonth)),
		);
		return new Map(lines.map(({ section, name, cents }) => [`${t(section)}: ${name}`, cents]));
	};
	const periods = [
		...months.map((earnings) => ({
			label: earnings.month,
			earnings,
			received: getReceivedColumns(earnings.month),
		})),
		{
			label: t("booking.total"),
			earnings: total,
			received: getReceivedColumns(months[0]?.month, months.at(-1)?.month),
		},
	];
	const receivedHeaders = [
		...new Set(periods.flatMap(({ received }) => [...received.keys()])),
	].sort();
	const hasCommission = hasTeam(book) || total.commissionCents !== 0;
	const figures = earningsFigures.filter((figure) => hasCommission || figure !== "commissionCents");
	const amountHeaders = [
		...figures.map((figure) => t(`finance.figures.${figure}`)),
		...receivedHeaders,
	];
	return [
		[
			t("agenda.views.month"),
			t("finance.completed"),
			...amountHeaders.map((header) => `${header} (${book.owner.currency})`),
		],
		...periods.map(({ label, earnings, received }) => [
			label,
			earnings.visitCount,
			...figures.map((figure) => toMajorUnits(earnings[figure])),
			...receivedHeaders.map((header) => toMajorUnits(received.get(header) ?? 0)),
		]),
	];
}

export function buildPeriodRows(t: Translator, currency: string, summary: PeriodSummary): CsvRows {
	const { firstDay, lastDay, earnings, expensesByCategory } = summary;
	const buildRow = ({ section, name, cents }: AmountLine): CsvRows[number] => [
		t(section),
		name,
		null,
		null,
		toMajorUnits(cents),
	];
	const totalLines = (["profitCents", "tipsCents", "receivedCents"] as const).map((figure) => ({
		figure,
		cents: earnings[figure],
	}));
	return [
		[
			t("reports.section"),
			t("common.name"),
			t("common.date"),
			t("reports.count"),
			`${t("finance.amount")} (${currency})`,
		],
		[t("ledger.period"), t("settings.firstDay"), firstDay, null, null],
		[t("ledger.period"), t("settings.lastDay"), lastDay, null, null],
		[t("reports.summary"), t("finance.completed"), null, earnings.visitCount, null],
		...[...listProfitLines(earnings), ...totalLines].map(({ figure, cents }) =>
			buildRow({ section: "reports.summary", name: t(`finance.figures.${figure}`), cents }),
		),
		...expensesByCategory.map(({ category, amountCents: cents }) =>
			buildRow({
				section: "ledger.expensesByCategory",
				name: t(`finance.categories.${category}`),
				cents,
			}),
		),
		...listReceivedLines(t, summary).map(buildRow),
	];
}
