import { getDepositCents } from "../../src/payments/deposits";
import { listAppointments, listField } from "../helpers";
import { buildSalon, importFile, listOutcomes, readEvents } from "./helpers";

/** Each of `rows` starts with its time, and is Ana's on 11 January. */
const buildSheet = (headers, ...rows) =>
	[`Client,Date,Time,${headers}`, ...rows.map((row) => `Ana Ruiz,2027-01-11,${row}`)].join("\n");

describe("a booking with one row for each service", () => {
	test.each([
		["one start", "Service,Price", "10:00,Gel nails,45", "10:00,Brows,25"],
		[
			"one start and two lengths",
			"Minutes,Service,Price",
			"10:00,60,Gel nails,45",
			"10:00,30,Brows,25",
		],
		[
			"one start and one end",
			"End,Service,Price",
			"10:00,11:30,Gel nails,45",
			"10:00,11:30,Brows,25",
		],
		[
			"one reference",
			"End,Ref,Service,Price",
			"11:00,11:30,AB12CD,Brows,25",
			"10:00,11:00,AB12CD,Gel nails,45",
		],
	])("is one appointment if the rows have %s", (_, headers, ...rows) => {
		expect(listAppointments(importFile(buildSheet(headers, ...rows)))).toMatchObject([
			{
				start: "2027-01-11T10:00:00.000Z",
				priceCents: 7000,
				services: [
					{ durationMin: 60, priceCents: 4500 },
					{ durationMin: 30, priceCents: 2500 },
				],
			},
		]);
	});

	test("keeps the deposit and notes of each row", () => {
		const book = importFile(
			buildSheet("Service,Deposit,Notes", "10:00,Gel nails,10,Red", "10:00,Brows,5,Thin"),
		);
		const [appointment] = listAppointments(book);
		expect([getDepositCents(book, appointment), appointment.notes]).toEqual([1500, "Red\nThin"]);
	});

	test.each(["Price", "Deposit", "Tip"])("is rejected if every row repeats one %s", (header) => {
		const file = buildSheet(`Service,${header}`, "10:00,Gel nails,20", "10:00,Brows,20");
		expect(readEvents(file)).toMatchObject({
			events: [],
			rejectedEvents: [{ rowNumber: 2, error: { code: "amountRepeated", text: "2, 3" } }],
		});
	});

	test("is rejected if only its first row has a price", () => {
		const file = buildSheet("Service,Price", "10:00,Gel nails,70", "10:00,Brows,");
		expect(readEvents(file)).toMatchObject({
			events: [],
			rejectedEvents: [{ rowNumber: 2, error: { code: "pricePartial", text: "2, 3" } }],
		});
	});

	test("takes the first row's price as its total if the others are zero", () => {
		const file = buildSheet("Service,Price", "10:00,Gel nails,70", "10:00,Brows,0");
		expect(readEvents(file).events).toMatchObject([{ priceCents: 7000 }]);
	});

	test("accepts a row without a price if another booking has one for each row", () => {
		const file = buildSheet(
			"Service,Price",
			"10:00,Gel nails,45",
			"10:00,Brows,",
			"14:00,Gel nails,45",
			"14:00,Brows,25",
		);
		expect(readEvents(file).events).toHaveLength(2);
	});

	test("adds up equal prices if another booking's rows have different ones", () => {
		const file = buildSheet(
			"Service,Price",
			"10:00,Gel nails,30",
			"10:00,Brows,30",
			"14:00,Gel nails,45",
			"14:00,Brows,25",
		);
		expect(readEvents(file).events).toMatchObject([{ priceCents: 6000 }, { priceCents: 7000 }]);
	});

	test("gives each new service the length and price of its row", () => {
		const file = buildSheet("Service,Minutes,Price", "10:00,Lashes,75,55", "10:00,Tint,15,12");
		const book = importFile(file, buildSalon({ services: [] }), { otherNames: "new" });
		expect(
			book.services
				.all()
				.map(({ name, durationMin, priceCents }) => [name, durationMin, priceCents])
				.sort(),
		).toEqual([
			["Lashes", 75, 5500],
			["Tint", 15, 1200],
		]);
	});

	test("is two appointments if there is a gap between the services", () => {
		const file = buildSheet(
			"Ref,Service,Minutes",
			"10:00,AB12CD,Gel nails,60",
			"12:00,AB12CD,Brows,30",
		);
		expect(listOutcomes(file)).toEqual(["new", "new"]);
	});
});

test("a repeated row counts once, and names the row that it repeats", () => {
	const row = "10:00,Brows,No show";
	expect(readEvents(buildSheet("Service,Status", row, row))).toMatchObject({
		events: [{ rowNumber: 2 }],
		rejectedEvents: [{ rowNumber: 3, error: { code: "rowRepeated", text: "2" } }],
	});
});

describe("a second import", () => {
	test("adds the booking that replaced an imported cancellation at the same time", () => {
		const book = importFile(buildSheet("Service,Status", "10:00,Brows,Cancelled"));
		const file = buildSheet("Service,Status", "10:00,Brows,Confirmed", "10:00,Brows,Cancelled");
		expect(listField(importFile(file, book), "status").sort()).toEqual(["cancelled", "scheduled"]);
	});

	test("adds a client's simultaneous service with a member who was left unanswered", () => {
		const file = buildSheet("Service,Staff", "10:00,Gel nails,Bea", "10:00,Brows,Kim");
		const book = importFile(file, buildSalon(), { answersByName: { Bea: "new" } });
		expect(listOutcomes(file, book, { otherNames: "new" })).toEqual(["existing", "new"]);
	});
});
