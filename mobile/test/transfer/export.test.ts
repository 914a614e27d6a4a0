import { languages } from "@halfmoon/domain/text/languages";
import { sheetTypes } from "@halfmoon/domain/export/sheetTypes";
import { collections } from "@halfmoon/domain/records/collections";
import Papa from "papaparse";
import {
	buildBook,
	buildClient,
	buildFollowUpMark,
	buildLine,
	buildAppointment,
	buildExpense,
	buildOwner,
	buildSalonShare,
	buildService,
	buildSupply,
	buildTimeOff,
	builders,
} from "../../../domain/test/builders";
import { exportSheet } from "./helpers";

const exportRows = (records, kind, language) =>
	Papa.parse(exportSheet(buildBook(records), kind, language), {
		header: true,
		skipEmptyLines: true,
	}).data;

/** Exports `record` from a book that also holds `otherRecords`, and returns its row. */
const exportRecord = (kind, record, otherRecords = {}) =>
	exportRows({ ...otherRecords, [kind]: [record] }, kind)[0];

describe.each(languages)("in %s", (language) => {
	const book = buildBook(Object.fromEntries(collections.map((kind) => [kind, [builders[kind]()]])));

	test.each(sheetTypes)("%s has a distinct header for each cell", (kind) => {
		const [headers, ...rows] = Papa.parse(exportSheet(book, kind, language), {
			skipEmptyLines: true,
		}).data;
		expect(rows.map((row) => row.length)).toEqual([new Set(headers).size]);
	});

	test.each(sheetTypes)("%s contains no id or missing translation", (kind) => {
		expect(exportSheet(book, kind, language)).not.toMatch(
			/[\da-f]{8}-[\da-f]{4}|missing|undefined|null/,
		);
	});
});

describe("appointments", () => {
	const paidAppointment = buildAppointment({
		status: "completed",
		paymentMethod: "card",
		tipCents: 550,
	});

	test("are sorted by start and written in local time", () => {
		const appointments = ["2027-02-01T09:00", "2027-01-31T22:00"].map((start) =>
			buildAppointment({ start }),
		);
		expect(exportRows({ appointments }, "appointments")).toMatchObject([
			{ Date: "2027-01-31", Start: "22:00", End: "23:00" },
			{ Date: "2027-02-01", Start: "09:00", End: "10:00" },
		]);
	});

	test("include the payment and the tip", () => {
		expect(exportRecord("appointments", paidAppointment)).toMatchObject({
			Status: "Completed",
			Price: "40",
			Tip: "5.5",
			"Paid by": "Card",
		});
	});

	test("list each part of a split payment", () => {
		const paymentParts = [
			{ method: "account", amountCents: 1500 },
			{ method: "cash", amountCents: 1000 },
		];
		expect(
			exportRecord("appointments", { ...paidAppointment, paymentParts })["Paid in parts"],
		).toBe("On account: 15 · Cash: 10 · Card: 15");
	});

	test("give their method to the products on their bill", () => {
		const sale = builders.productSales({ appointmentId: paidAppointment.id, method: null });
		expect(exportRecord("productSales", sale, { appointments: [paidAppointment] })["Paid by"]).toBe(
			"Card",
		);
	});

	test("use the user's language and decimal separator", () => {
		expect(exportRows({ appointments: [paidAppointment] }, "appointments", "es")).toMatchObject([
			{ Propina: "5,5", "Forma de pago": "Tarjeta" },
		]);
	});

	test("include each service's price beside a custom total", () => {
		const services = [buildLine(), buildLine(buildService({ name: "Nail art", priceCents: 1999 }))];
		expect(
			exportRecord("appointments", buildAppointment({ services, priceCents: 5000 })),
		).toMatchObject({
			"Price of each service": "Gel nails: 40 · Nail art: 19.99",
			Price: "50",
		});
	});

	test("escape a client's name and phone that a spreadsheet would evaluate", () => {
		const client = buildClient({ name: "=1+1", phone: "07700900123" });
		const row = exportRecord("appointments", buildAppointment({ clientId: client.id }), {
			clients: [client],
		});
		expect(row).toMatchObject({ Client: "'=1+1", Phone: "'07700900123" });
	});

	test("label a deleted client", () => {
		expect(exportRecord("appointments", buildAppointment()).Client).toBe("Deleted client");
	});
});

describe("supply use", () => {
	const supplies = [buildSupply({ quantity: 10 })];
	const supplyUse = [{ supplyId: supplies[0].id, quantity: 0.25 }];
	const appointment = buildAppointment({
		status: "completed",
		completedAt: "2027-01-07T16:00:00.000Z",
		supplyUse,
	});

	test.each([
		["appointments", appointment],
		["services", buildService({ supplyUse })],
	])("is listed in %s", (kind, record) => {
		expect(exportRecord(kind, record, { supplies })["Supplies used"]).toBe(
			"Top coat: 0.25 bottles",
		);
	});

	test("is subtracted from the stock", () => {
		expect(exportRecord("supplies", supplies[0], { appointments: [appointment] })["In stock"]).toBe(
			"9.75",
		);
	});
});

test("5000 yen is written as 5000", () => {
	const owner = buildOwner({ currency: "JPY" });
	expect(exportRecord("services", buildService({ priceCents: 500_000 }), { owner })).toMatchObject({
		Price: "5000",
		Currency: "JPY",
	});
});

test("a monthly expense includes its recurrence", () => {
	expect(
		exportRecord("expenses", buildExpense({ monthly: true, lastMonth: "2027-06" })),
	).toMatchObject({ Amount: "25", "Every month": "Yes", "Final month": "2027-06" });
});

test("a supplier's refund is written as a negative amount", () => {
	expect(exportRecord("expenses", buildExpense({ amountCents: 0, refundCents: 1850 })).Amount).toBe(
		"-18.5",
	);
});

test("the salon share is written as a percentage", () => {
	expect(
		exportRecord("salonShares", buildSalonShare({ basisPoints: 3250 }))["Share of revenue (%)"],
	).toBe("32.5");
});

test("time off names its weekdays", () => {
	expect(exportRecord("timeOff", buildTimeOff({ weekdays: [1, 3] })).Days).toBe(
		"Monday, Wednesday",
	);
});

test("a sent reminder names the client of its appointment", () => {
	const clients = [buildClient()];
	const appointments = [buildAppointment({ clientId: clients[0].id })];
	const mark = buildFollowUpMark({ kind: "reminder", subjectId: appointments[0].id });
	expect(exportRecord("followUpMarks", mark, { clients, appointments })).toMatchObject({
		"Follow-up": "Reminder sent",
		Client: "Ana Test",
	});
});

test.each([
	["birthday", "messaged", "Birthday greeting sent"],
	["birthday", "dismissed", "Birthday dismissed"],
	["birthday", null, "Birthday greeted or dismissed"],
	["overdue", "messaged", "Overdue client messaged"],
	["overdue", "dismissed", "Overdue client snoozed"],
])("a %s mark with the outcome %s reads %j", (kind, outcome, expected) => {
	expect(exportRecord("followUpMarks", buildFollowUpMark({ kind, outcome }))["Follow-up"]).toBe(
		expected,
	);
});

test("settings include the working hours of each weekday", () => {
	const weekHours = ["closed", null, null, null, null, null, { start: "10:00", end: "14:00" }];
	expect(exportRows({ owner: buildOwner({ weekHours }) }, "owner")).toMatchObject([
		{ Monday: "09:00–18:00", Saturday: "10:00–14:00", Sunday: "Closed" },
	]);
});
