import type { Book } from "@halfmoon/domain/book/book";
import type { CsvRows } from "@halfmoon/domain/csv/write";
import { getCommissionBasisPoints } from "@halfmoon/domain/finance/commission";
import { sumOf } from "@halfmoon/domain/money/sum";
import { getPayCents, type PayoutItem } from "@halfmoon/domain/payouts/payoutItems";
import type { PayoutStatement } from "@halfmoon/domain/payouts/statement";
import { foldText } from "@halfmoon/domain/text/clean";
import type { Locale } from "../../localization/locale";
import type { TextKey } from "../../localization/translator";
import { getClientName } from "../clients/clientName";
import { getMemberName } from "../team/memberName";
import { describeDifference, describeEarnings, describeWork } from "./describePayoutItem";
import { getDueLine, listStatementLines } from "./statementLines";

const AMOUNT_COLUMNS: { header: TextKey; getCents(item: PayoutItem): number }[] = [
	{ header: "finance.figures.revenueCents", getCents: ({ visit }) => visit?.priceCents ?? 0 },
	{ header: "finance.figures.commissionCents", getCents: ({ earned }) => earned.commissionCents },
	{ header: "finance.figures.tipsCents", getCents: ({ earned }) => earned.tipCents },
	{ header: "payouts.alreadyPaid", getCents: ({ paid }) => getPayCents(paid) },
	{ header: "payouts.toPay", getCents: ({ dueCents }) => dueCents },
];

/** A message for the member. It has no notes or phone numbers. */
export function buildStatementText(locale: Locale, book: Book, statement: PayoutStatement): string {
	const { t, format } = locale;
	const { member, firstDay, lastDay, items, carriedItems, dueCents } = statement;
	const listItemLines = (item: PayoutItem): (string | null)[] => [
		`${format.date(item.day)} · ${getClientName(t, book, item.clientId)} · ${describeWork(locale, book, item)}`,
		describeEarnings(locale, book, item),
		describeDifference(locale, item),
	];

	const paragraphs = [
		[
			book.owner.businessName,
			t("payouts.titleFor", { name: getMemberName(t, member) }),
			`${format.dateWithYear(firstDay)} – ${format.dateWithYear(lastDay)}`,
		],
		...items.map(listItemLines),
		carriedItems.length > 0 ? [t("payouts.carried")] : [],
		...carriedItems.map(listItemLines),
		[...listStatementLines(statement), getDueLine(dueCents)].map(
			({ label, cents }) => `${t(label)}: ${format.money(cents)}`,
		),
	];
	return paragraphs
		.map((lines) => lines.filter(Boolean).join("\n"))
		.filter(Boolean)
		.join("\n\n");
}

/** A row for each item, and one for their total. */
export function buildStatementRows(
	locale: Locale,
	book: Book,
	statement: PayoutStatement,
): CsvRows {
	const { t } = locale;
	const { member, items, carriedItems } = statement;
	const name = getMemberName(t, member);
	const sumColumns = (summedItems: readonly PayoutItem[]): number[] =>
		AMOUNT_COLUMNS.map(({ getCents }) => sumOf(summedItems, getCents) / 100);
	const buildRow = (section: TextKey, item: PayoutItem): CsvRows[number] => [
		t(section),
		name,
		item.day,
		getClientName(t, book, item.clientId),
		describeWork(locale, book, item),
		item.visit && getCommissionBasisPoints(book, member.id, item.day) / 100,
		...sumColumns([item]),
	];

	return [
		[
			t("reports.section"),
			t("sync.kinds.teamMembers"),
			t("common.date"),
			t("booking.client"),
			t("booking.services"),
			t("payouts.commission.percent"),
			...AMOUNT_COLUMNS.map(({ header }) => `${t(header)} (${book.owner.currency})`),
		],
		...items.map((item) => buildRow("clients.visits", item)),
		...carriedItems.map((item) => buildRow("payouts.carried", item)),
		[t("booking.total"), name, null, null, null, null, ...sumColumns([...items, ...carriedItems])],
	];
}

/** Of the member's name, only ASCII letters and digits are kept. */
export function buildStatementFileName({ member, firstDay, lastDay }: PayoutStatement): string {
	const nameWords = foldText(member.name ?? "").match(/[a-z0-9]+/g) ?? [];
	return `${["halfmoon-payout", ...nameWords, firstDay, lastDay].join("-")}.csv`;
}
