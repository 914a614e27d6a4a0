import { toCsv } from "@halfmoon/domain/csv/write";
import { getMonthReport } from "@halfmoon/domain/finance/report";
import { buildBook, buildClient, buildOwner } from "../../../domain/test/builders";
import { buildVisit } from "../../../domain/test/helpers";
import { buildReportRows } from "../../src/features/finance/csvRows";
import { resolveLocale } from "../../src/localization/locale";

function exportReport(clientName, currency, priceCents, payment = {}) {
	const client = buildClient({ name: clientName });
	const book = buildBook({
		owner: buildOwner({ currency }),
		clients: [client],
		appointments: [buildVisit("2027-01-07T10:00", { clientId: client.id, priceCents, ...payment })],
	});
	const locale = resolveLocale(
		{ locales: [{ languageCode: "en" }], calendar: {} },
		"system",
		currency,
	);
	return toCsv(
		buildReportRows(locale, book, getMonthReport(book, "2027-01")),
		locale.format.numberStyle,
	);
}

test.each([
	["JPY", 500_000, "5000"],
	["USD", 123_456, "1234.56"],
])("%s %i is exported as the number %s", (currency, priceCents, expected) => {
	expect(exportReport("João", currency, priceCents)).toContain(`,João,1,${expected},`);
});

test("a client named =1+1 is exported as text", () => {
	expect(exportReport("=1+1", "USD", 4000)).toContain(",'=1+1,1,40,");
});

test("tips are exported by payment method", () => {
	const csv = exportReport("Ana", "USD", 4000, {
		paymentMethod: "card",
		tipCents: 550,
		tipMethod: "cash",
	});
	expect(csv).toContain("By payment method,Card,,40,\r\nTips by payment method,Cash,,5.5,");
});
