import { summarizeYear } from "@halfmoon/domain/finance/profit";
import { getMonthReport } from "@halfmoon/domain/finance/report";
import { getPayoutStatement } from "@halfmoon/domain/payouts/statement";
import {
	buildBook,
	buildClient,
	buildCommissionRate,
	buildPayout,
	buildTeamMember,
} from "../../../domain/test/builders";
import { buildVisit } from "../../../domain/test/helpers";
import { buildReportRows, buildYearRows } from "../../src/features/finance/csvRows";
import {
	buildStatementFileName,
	buildStatementRows,
	buildStatementText,
} from "../../src/features/payouts/statementExport";
import { createDisplayContext } from "../sync/displayContext";
import { exportSheet } from "../transfer/helpers";

const member = buildTeamMember({ name: "Inés/B" });
const client = buildClient({ name: "Lucía" });
const [deletedVisitLine] = buildPayout().lines;
const book = buildBook({
	teamMembers: [member],
	clients: [client],
	commissionRates: [buildCommissionRate({ memberId: member.id, basisPoints: 4000 })],
	payouts: [
		buildPayout({
			memberId: member.id,
			lines: [{ ...deletedVisitLine, clientId: client.id, commissionCents: 1600, tipCents: 500 }],
		}),
	],
	appointments: [
		buildVisit("2027-01-12T10:00", {
			memberId: member.id,
			clientId: client.id,
			priceCents: 6000,
			tipCents: 1000,
		}),
	],
});
const locale = createDisplayContext(book);
const statement = getPayoutStatement(book, member.id, {
	firstDay: "2027-01-11",
	lastDay: "2027-01-17",
});

test("the text lists each visit, each difference and the totals", () => {
	expect(buildStatementText(locale, book, statement).split("\n\n")).toEqual([
		"Payout for Inés/B\nJan 11, 2027 – Jan 17, 2027",
		"Jan 12 · Lucía · Gel nails\n40% of $60.00: $24.00 · Tip $10.00",
		"Changes to other payouts",
		"Jan 7 · Lucía · Deleted\nPaid $21.00, now $0.00",
		"Commission: $24.00\nTips: $10.00\nChanges to other payouts: −$21.00\nTo pay: $13.00",
	]);
});

test("the CSV's rows add up to its total", () => {
	expect(buildStatementRows(locale, book, statement).slice(1)).toEqual([
		["Visits", "Inés/B", "2027-01-12", "Lucía", "Gel nails", 40, 60, 24, 10, 0, 34],
		[
			"Changes to other payouts",
			"Inés/B",
			"2027-01-07",
			"Lucía",
			"Deleted",
			null,
			0,
			0,
			0,
			21,
			-21,
		],
		["Total", "Inés/B", null, null, null, null, 60, 24, 10, 21, 13],
	]);
});

test("the file name has no punctuation from the member's name", () => {
	expect(buildStatementFileName(statement)).toBe(
		"halfmoon-payout-ines-b-2027-01-11-2027-01-17.csv",
	);
});

test("the report's CSV names the person", () => {
	expect(buildReportRows(locale, book, getMonthReport(book, "2027-01"))).toContainEqual([
		"Inés/B",
		"Revenue",
		1,
		60,
		null,
	]);
});

test("the appointments sheet has the person and her commission", () => {
	expect(exportSheet(book, "appointments")).toContain(",Inés/B,24");
});

test("the year's CSV has a commission column only with a team", () => {
	const getHeaders = (source) =>
		buildYearRows(locale.t, source, summarizeYear(source, 2027, "2027-01"))[0];
	expect(getHeaders(book)).toContain("Commission (USD)");
	expect(getHeaders(buildBook())).not.toContain("Commission (USD)");
});
