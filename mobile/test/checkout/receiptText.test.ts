import {
	buildAccountEntry,
	buildAppointment,
	buildBook,
	buildClient,
	buildLine,
	buildOwner,
	buildProductSale,
	buildRefund,
	buildService,
} from "../../../domain/test/builders";
import { buildReceiptText } from "../../src/features/checkout/receiptText";
import { createDisplayContext } from "../sync/displayContext";

const client = buildClient({ name: "Lucía Ortega", notes: "Talks a lot", alert: "Diabetes" });
const buildVisit = (fields) =>
	buildAppointment({
		clientId: client.id,
		start: "2027-01-12T13:00",
		status: "completed",
		...fields,
	});

function renderReceipt(visit, records) {
	const book = buildBook({ clients: [client], appointments: [visit], ...records });
	return buildReceiptText(createDisplayContext(book), book, visit);
}

test("a receipt has the business's details, the bill and how it was paid", () => {
	const visit = buildVisit({
		paymentMethod: "card",
		paymentParts: [{ method: "account", amountCents: 2000 }],
		depositMonth: "2027-01",
		tipCents: 1000,
	});
	const link = { clientId: client.id, appointmentId: visit.id };
	const text = renderReceipt(visit, {
		owner: buildOwner({
			businessName: "Luna Nails",
			businessAddress: "12 Elm Street",
			businessPhone: "202-555-0100",
			taxNumber: "B-123",
		}),
		accountEntries: [buildAccountEntry({ ...link, type: "deposit", amountCents: 2000 })],
		productSales: [
			buildProductSale({ ...link, quantity: 2, amountCents: 1600, occurredAt: visit.start }),
		],
	});

	expect(text.split("\n\n")).toEqual([
		"Luna Nails\n12 Elm Street\n202-555-0100\nTax number: B-123",
		"Receipt\nJan 12, 2027, 13:00\nLucía Ortega",
		"Gel nails: $40.00\nCuticle oil × 2: $16.00\nTotal: $56.00",
		"Deposit: $20.00\nCard: $36.00\nTip: $10.00",
		"Thank you!",
	]);
});

test("an unpaid remainder is listed as charged to the account", () => {
	const visit = buildVisit({
		paysLater: true,
		paymentParts: [{ method: "cash", amountCents: 1500 }],
	});
	expect(renderReceipt(visit)).toContain("Cash: $15.00\nCharged to your account: $25.00");
});

test("a refund is listed", () => {
	const visit = buildVisit();
	const refund = buildRefund({ appointmentId: visit.id, amountCents: 1000, occurredAt: visit.end });
	expect(renderReceipt(visit, { refunds: [refund] })).toContain("Paid: $40.00\nRefund: $10.00");
});

test("a receipt has none of the owner's notes", () => {
	const text = renderReceipt(buildVisit({ notes: "Came late", visitNote: "Colour 214" }));
	expect(text).not.toMatch(/Talks a lot|Diabetes|Came late|Colour 214/);
});

test("a receipt gives the time in the salon's zone", () => {
	const owner = buildOwner({ timeZone: "America/New_York" });
	expect(renderReceipt(buildVisit({ start: "2027-01-12T15:00Z" }), { owner })).toContain(
		"Jan 12, 2027, 10:00",
	);
});

test("a repeated add-on is one line with its count and total", () => {
	const art = buildService({ name: "Nail art", priceCents: 300, addOn: true });
	const services = [buildService(), art, art, art, art].map((service) => buildLine(service));
	expect(renderReceipt(buildVisit({ services }))).toContain(
		"Gel nails: $40.00\nNail art × 4: $12.00\n",
	);
});
