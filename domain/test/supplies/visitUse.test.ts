import { buildLine } from "../builders";
import { putRecord, saveBooking, toInstant } from "../helpers";
import {
	adjustStock,
	AFTERNOON,
	art,
	buildUse,
	completed,
	completeVisit,
	editSupply,
	EVENING,
	first,
	gel,
	getStock,
	initial,
	MORNING,
	second,
	setQuantity,
} from "./fixtures";

const [NEXT_WEEK, NEXT_YEAR] = ["2027-01-14T09:00", "2028-01-07T09:00"];

const reopenVisit = (book) => saveBooking(book, { originalRecord: first, status: "scheduled" });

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

test("adding a service to a completed visit without `completedAt` takes its supplies", () => {
	const originalRecord = { ...first, status: "completed" };
	const fields = { services: [...first.services, buildLine(art)] };
	const book = putRecord(initial, "appointments", originalRecord);
	expect(getStock(saveBooking(book, { originalRecord, fields }, AFTERNOON))).toBe(7.5);
});
