import { planMovement, planRestock, planSupplyEdit } from "../../src/supplies/counting";
import { listStockEvents } from "../../src/supplies/history";
import { isLow, computeStock } from "../../src/supplies/stock";
import {
	buildBook,
	buildClient,
	buildLine,
	buildProductSale,
	buildService,
	buildSupply,
	createEditContext,
} from "../builders";
import { applyPlan, buildAppointmentAt, putRecord, saveBooking, toInstant } from "../helpers";

const topCoat = buildSupply({ quantity: 10 });
const buildUse = (quantity) => [{ supplyId: topCoat.id, quantity }];
const gel = buildService({ supplyUse: buildUse(2) });
const art = buildService({ durationMin: 15, supplyUse: buildUse(0.5) });
const ana = buildClient();
const first = buildAppointmentAt("2027-01-07T10:00", {
	clientId: ana.id,
	services: [buildLine(gel)],
});
const second = buildAppointmentAt("2027-01-07T14:00", {
	services: [buildLine(gel), buildLine(art)],
});
const initial = buildBook({
	clients: [ana],
	supplies: [topCoat],
	services: [gel, art],
	appointments: [first, second],
});
const [MORNING, AFTERNOON, EVENING] = ["08:00", "16:00", "19:00"].map(
	(time) => `2027-01-07T${time}`,
);

const [NEXT_WEEK, NEXT_YEAR] = ["2027-01-14T09:00", "2028-01-07T09:00"];

const reopenVisit = (book) => saveBooking(book, { originalRecord: first, status: "scheduled" });
const getStock = (book) => computeStock(book, book.supplies.get(topCoat.id));
const setQuantity = (quantity) => putRecord(initial, "supplies", { ...topCoat, quantity });
const completeVisit = (book, originalRecord, now = AFTERNOON) =>
	saveBooking(book, { originalRecord, status: "completed", earlyCompletionAgreed: true }, now);
const syncVisit = (target, source, { id }) =>
	putRecord(target, "appointments", source.appointments.get(id));
const adjustStock = (book, delta, now = EVENING) =>
	applyPlan(
		book,
		planMovement(book, createEditContext(now), {
			supplyId: topCoat.id,
			reason: "adjustment",
			delta,
		}),
	);
const editSupply = (book, fields, now = EVENING) =>
	applyPlan(
		book,
		planSupplyEdit(book, createEditContext(now), {
			kind: "supplies",
			originalRecord: topCoat,
			fields,
		}),
	);

const completed = completeVisit(initial, first);

describe("completing a visit", () => {
	test("deducts what all its services use", () => {
		expect(getStock(completeVisit(initial, second))).toBe(7.5);
	});

	test("does not edit the supply", () => {
		expect(completed.supplies).toBe(initial.supplies);
	});

	test("is reversed by reopening it", () => {
		expect(getStock(saveBooking(completed, { originalRecord: first, status: "scheduled" }))).toBe(
			10,
		);
	});

	test("with too little stock succeeds and shows zero", () => {
		expect(getStock(completeVisit(setQuantity(1), first))).toBe(0);
	});

	test("before its start deducts from a count made on a device whose clock is ahead", () => {
		const book = editSupply(initial, { quantity: 20 }, "2027-01-07T08:30");
		expect(getStock(completeVisit(book, first, MORNING))).toBe(18);
	});

	test("late does not deduct from a count made since the visit", () => {
		expect(
			getStock(completeVisit(editSupply(initial, { quantity: 20 }, AFTERNOON), first, EVENING)),
		).toBe(20);
	});

	test("again, after a restock and a reopening, deducts once", () => {
		const book = putRecord(setQuantity(5), "services", { ...gel, supplyUse: buildUse(1.5) });
		const restocked = adjustStock(completeVisit(book, first), 4);
		expect(getStock(completeVisit(reopenVisit(restocked), first, NEXT_WEEK))).toBe(7.5);
	});

	test("under a clock a year fast does not disturb later counts and visits", () => {
		const book = editSupply(
			completeVisit(initial, first, NEXT_YEAR),
			{ quantity: 20 },
			"2027-01-07T12:00",
		);
		expect(getStock(completeVisit(book, second))).toBe(17.5);
	});

	test("on its day deducts, although it was completed and reopened by mistake before a count", () => {
		const reopened = reopenVisit(completeVisit(initial, first, "2027-01-01T09:00"));
		const counted = editSupply(reopened, { quantity: 20 }, "2027-01-03T09:00");
		expect(getStock(completeVisit(counted, first))).toBe(18);
	});
});

describe("a visit stored with the time at which it was marked completed", () => {
	const storeVisit = (book, completedAt) =>
		putRecord(book, "appointments", {
			...completed.appointments.get(first.id),
			completedAt: toInstant(completedAt),
		});

	test("keeps that time when it is reopened and completed again", () => {
		const book = storeVisit(editSupply(initial, { quantity: 20 }, AFTERNOON), EVENING);
		expect(getStock(completeVisit(reopenVisit(book), first, NEXT_WEEK))).toBe(18);
	});

	test("stops skewing the stock at the next count if that time is a year ahead", () => {
		const book = editSupply(storeVisit(initial, NEXT_YEAR), { quantity: 20 }, "2027-01-07T12:00");
		expect(getStock(completeVisit(book, second))).toBe(17.5);
	});
});

test("a product sold with a visit completed early does not postdate the next count", () => {
	const sale = buildProductSale({
		supplyId: topCoat.id,
		appointmentId: second.id,
		occurredAt: second.start,
	});
	const sold = putRecord(completeVisit(initial, second, MORNING), "productSales", sale);
	const counted = editSupply(sold, { quantity: 20 }, "2027-01-07T09:00");
	expect(getStock(completeVisit(counted, first))).toBe(18);
});

describe("a supply's history", () => {
	const book = adjustStock(completed, 3);

	test("lists its movements, visits and count, newest first", () => {
		expect(listStockEvents(book, topCoat, 10)).toMatchObject([
			{ type: "adjustment", quantity: 3 },
			{ type: "visit", quantity: -2, clientId: first.clientId },
			{ type: "count", quantity: 10 },
		]);
	});

	const listQuantities = (book) =>
		listStockEvents(book, book.supplies.get(topCoat.id), 10).map(({ quantity }) => quantity);

	test("sums consecutive adjustments in one direction", () => {
		const adjusted = [1, 1, 1, -1, -1].reduce((book, delta) => adjustStock(book, delta), initial);
		expect(listQuantities(adjusted)).toEqual([-2, 3, 10]);
	});

	test("separates adjustments that are hours apart", () => {
		expect(listQuantities(adjustStock(adjustStock(initial, 1, MORNING), 1))).toEqual([1, 1, 10]);
	});

	test("separates the adjustments before and after a count", () => {
		const counted = editSupply(adjustStock(initial, 1), { quantity: 4 });
		expect(listQuantities(adjustStock(counted, 1))).toEqual([1, 4, 1]);
	});

	test("ends at the limit", () => {
		expect(listStockEvents(book, topCoat, 1)).toMatchObject([{ type: "adjustment" }]);
	});
});

test.each(["cancelled", "no_show"])("a %s appointment uses nothing", (status) => {
	expect(getStock(saveBooking(initial, { originalRecord: first, status }))).toBe(10);
});

describe("after a service's use changes from 2 to 5, a visit completed earlier", () => {
	const book = putRecord(completed, "services", { ...gel, supplyUse: buildUse(5) });

	test("still deducts 2", () => {
		expect(getStock(book)).toBe(8);
	});

	test("still deducts 2 when its minutes are corrected", () => {
		const fields = { services: [{ ...first.services[0], durationMin: 75 }] };
		expect(getStock(saveBooking(book, { originalRecord: first, fields }))).toBe(8);
	});
});

test("a service added to a completed visit is deducted too", () => {
	const fields = { services: [...first.services, buildLine(art)] };
	expect(getStock(saveBooking(completed, { originalRecord: first, fields }))).toBe(7.5);
});

describe("two offline devices", () => {
	test("that complete different visits deduct both", () => {
		expect(getStock(syncVisit(completed, completeVisit(initial, second), second))).toBe(5.5);
	});

	test("that complete the same visit deduct once", () => {
		expect(getStock(syncVisit(completed, completeVisit(initial, first, EVENING), first))).toBe(8);
	});

	test.each([
		["before", MORNING, 18],
		["after", EVENING, 20],
	])("where one counts 20 %s the other's completion", (_, now, expected) => {
		expect(getStock(syncVisit(editSupply(initial, { quantity: 20 }, now), completed, first))).toBe(
			expected,
		);
	});
});

describe("counting", () => {
	test.each([EVENING, AFTERNOON, MORNING])(
		"a quantity set at device time %s replaces the use before it",
		(now) => {
			expect(getStock(editSupply(completed, { quantity: 10 }, now))).toBe(10);
		},
	);

	test("renaming a supply is not a count", () => {
		expect(getStock(editSupply(completed, { name: "Gloss" }))).toBe(8);
	});

	test.each([
		[1, 9],
		[-1, 7],
		[-9, 0],
	])("adjusting a shown stock of 8 by %i gives %i", (delta, expected) => {
		expect(getStock(adjustStock(completed, delta))).toBe(expected);
	});

	test("0.3 less 0.1 three times is 0", () => {
		expect(
			getStock(
				[-0.1, -0.1, -0.1].reduce((book, delta) => adjustStock(book, delta), setQuantity(0.3)),
			),
		).toBe(0);
	});

	test("adding to overdrawn stock starts from zero", () => {
		expect(getStock(adjustStock(completeVisit(setQuantity(1), first), 1))).toBe(1);
	});
});

describe("restocking", () => {
	const planPurchase = (added, costCents) =>
		planRestock(completed, createEditContext(EVENING), topCoat.id, { added, costCents });

	test("adds to the shown stock", () => {
		expect(getStock(applyPlan(completed, planPurchase(5, null)))).toBe(13);
	});

	test("records its cost as an expense on the local day", () => {
		setTimeZone("America/Los_Angeles");
		expect(applyPlan(completed, planPurchase(5, 2450)).expenses.all()).toMatchObject([
			{
				date: "2027-01-07",
				amountCents: 2450,
				category: "supplies",
				note: "Top coat",
				monthly: false,
			},
		]);
	});

	test("without a cost records no expense", () => {
		expect(applyPlan(completed, planPurchase(5, null)).expenses.size).toBe(0);
	});

	test("a deleted supply is rejected, so no expense is recorded", () => {
		const input = { added: 5, costCents: 2450 };
		expect(planRestock(buildBook(), createEditContext(), topCoat.id, input)).toEqual({
			error: { added: "supplyDeleted" },
		});
	});

	test("reports each invalid field", () => {
		expect(planPurchase(null, -1).error).toEqual({ added: "required", costCents: "amountRange" });
	});
});

test.each([
	[1, 2, true],
	[2, 2, true],
	[10, 2, false],
	[0, 0, true],
	[0, null, false],
])("quantity %d with threshold %j is low: %s", (stock, lowStockThreshold, expected) => {
	expect(isLow(buildSupply({ lowStockThreshold }), stock)).toBe(expected);
});

test("adding a service to a completed visit without `completedAt` takes its supplies", () => {
	const originalRecord = { ...first, status: "completed" };
	const fields = { services: [...first.services, buildLine(art)] };
	const book = putRecord(initial, "appointments", originalRecord);
	expect(getStock(saveBooking(book, { originalRecord, fields }, AFTERNOON))).toBe(7.5);
});
