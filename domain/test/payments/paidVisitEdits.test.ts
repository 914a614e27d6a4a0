import { summarizeBooking } from "../../src/appointments/bookingResult";
import { planUndo } from "../../src/appointments/undo";
import { invertChanges } from "../../src/book/changes";
import { getAccount } from "../../src/payments/accounts";
import { datedCollections } from "../../src/records/collections";
import { createEditContext } from "../builders";
import { applyPlan, toInstant } from "../helpers";
import { addProduct, getError, getTill, NOW, runPlanners, saveAppointment } from "./helpers";
import {
	ana,
	bea,
	clients,
	DAY,
	depositedBook,
	getQuestion,
	PAID_TILL,
	paidBook,
	plainBook,
	saveVisit,
	visit,
} from "./visitFixtures";

test("a paid visit takes its whole bill to another month", () => {
	const book = saveVisit(paidBook, { fields: { start: toInstant("2026-12-30T10:00") } });
	expect([getTill(book, "2026-12-30"), getTill(book, DAY)]).toEqual([PAID_TILL, {}]);
});

describe("a change of client", () => {
	const fields = { clientId: bea.id };
	const listBalances = (book) => clients.map(({ id }) => getAccount(book, id).balanceCents);

	test.each([
		["a deposit", depositedBook, 1500],
		["a paid visit", paidBook, 4800],
	])("asks about %s", (_title, book, amountCents) => {
		expect(getQuestion(book, { fields })).toEqual({
			kind: "askClientChange",
			amountCents,
			fromClientId: ana.id,
			toClientId: bea.id,
		});
	});

	test.each([
		["move", [0, 1500]],
		["credit", [1500, 0]],
	])("with the answer %s gives the balances %j", (clientChangeOutcome, expected) => {
		expect(listBalances(saveVisit(depositedBook, { fields, clientChangeOutcome }))).toEqual(
			expected,
		);
	});

	test("that moves a payment changes neither the till nor a balance", () => {
		const book = saveVisit(paidBook, { fields, clientChangeOutcome: "move" });
		expect([getTill(book, DAY), listBalances(book)]).toEqual([PAID_TILL, [0, 0]]);
	});

	test("that leaves a payment as credit gives the first client all that she paid", () => {
		expect(listBalances(saveVisit(paidBook, { fields, clientChangeOutcome: "credit" }))).toEqual([
			4800, 0,
		]);
	});
});

describe("Undo", () => {
	const context = createEditContext(NOW);
	const listRecords = (book) => datedCollections.map((name) => new Set(book[name].all()));

	function saveWithUndo(book, request) {
		const plan = saveAppointment(visit, request)(book, context);
		const savedBook = applyPlan(book, plan);
		const { undo } = summarizeBooking(
			savedBook,
			{ originalRecord: visit, ...request },
			invertChanges(book, plan),
		);
		return { savedBook, undoPlanner: (current) => planUndo(current, savedBook, undo, context.now) };
	}

	test.each([
		[{ status: "completed" }, depositedBook],
		[{ status: "no_show", depositOutcome: "fee" }, depositedBook],
		[{ status: "cancelled", depositOutcome: "payback" }, depositedBook],
		[{ status: "scheduled", paymentOutcome: "credit" }, paidBook],
		[{ status: "scheduled", paymentOutcome: "mistake" }, paidBook],
		[{ fields: { start: toInstant("2026-12-30T10:00") } }, paidBook],
	])("restores every record after %j", (request, book) => {
		const { savedBook, undoPlanner } = saveWithUndo(book, request);
		expect(listRecords(runPlanners(savedBook, [undoPlanner]))).toEqual(listRecords(book));
	});

	test("of a completion is refused once a product is on the bill", () => {
		const { savedBook, undoPlanner } = saveWithUndo(plainBook, { status: "completed" });
		expect(getError(runPlanners(savedBook, [addProduct(visit)]), undoPlanner)).toEqual({
			kind: "changedSince",
		});
	});
});
