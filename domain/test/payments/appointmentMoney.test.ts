import { randomUUID } from "node:crypto";
import { summarizeBooking } from "../../src/appointments/bookingResult";
import { planUndo } from "../../src/appointments/undo";
import { invertChanges } from "../../src/book/changes";
import { earningsIn } from "../../src/finance/profit";
import { getAccount } from "../../src/payments/accounts";
import { datedCollections } from "../../src/records/collections";
import { buildAppointment, buildBook, buildClient, createEditContext } from "../builders";
import { applyPlan, putRecord, toInstant } from "../helpers";
import {
	addDeposit,
	addEntry,
	addProduct,
	completeVisit,
	deleteAppointment,
	editCheckout,
	getError,
	getTill,
	getTips,
	NOW,
	refundVisit,
	runPlanners,
	saveAppointment,
} from "./helpers";

const DAY = "2027-01-12";
const clients = [buildClient(), buildClient({ name: "Bea Test" })];
const [ana, bea] = clients;
const visit = buildAppointment({ clientId: ana.id, start: `${DAY}T10:00` });
const plainBook = buildBook({ clients, appointments: [visit] });
const depositedBook = runPlanners(plainBook, [addDeposit(visit, 1500, { method: "transfer" })]);
const paidBook = runPlanners(depositedBook, [
	completeVisit(visit),
	addProduct(visit),
	editCheckout(visit, {
		splitParts: [{ method: "cash", amountCents: 1000 }],
		remainderMethod: "card",
		tipCents: 500,
	}),
]);
const PAID_TILL = { cash: 1000, card: 2300 };

const saveVisit = (book, ...requests) =>
	runPlanners(
		book,
		requests.map((request) => saveAppointment(visit, request)),
	);
const getQuestion = (book, request) => getError(book, saveAppointment(visit, request));

describe.each(["cancelled", "no_show"])(
	"an appointment with a deposit that becomes %s",
	(status) => {
		test("asks about the deposit", () => {
			expect(getQuestion(depositedBook, { status })).toEqual({
				kind: "askDeposit",
				depositCents: 1500,
				count: 1,
			});
		});

		test.each([
			["fee", { feesCents: 1500, creditCents: 0, till: {} }],
			["credit", { feesCents: 0, creditCents: 1500, till: {} }],
			["payback", { feesCents: 0, creditCents: 0, till: { transfer: -1500 } }],
		])("can settle it as %s", (depositOutcome, expected) => {
			const book = saveVisit(depositedBook, { status, depositOutcome });
			expect({
				...earningsIn(book, "2027-01"),
				...getAccount(book, ana.id),
				till: getTill(book, DAY),
			}).toEqual(expect.objectContaining(expected));
		});

		test.each([
			["fee", 1500],
			["credit", 1500],
			["payback", 0],
		])("and is rescheduled after %s holds %i", (depositOutcome, heldCents) => {
			const book = saveVisit(depositedBook, { status, depositOutcome }, { status: "scheduled" });
			expect(getAccount(book, ana.id)).toMatchObject({ heldCents, creditCents: 0, debtCents: 0 });
		});
	},
);

test("a deposit that was spent as credit is not held again", () => {
	const cancelledBook = saveVisit(depositedBook, { status: "cancelled", depositOutcome: "credit" });
	const book = saveVisit(runPlanners(cancelledBook, [addEntry(ana, "payback", 1500)]), {
		status: "scheduled",
	});
	expect(getAccount(book, ana.id)).toMatchObject({ heldCents: 0, debtCents: 0 });
});

test("cancelling this and later dates asks about the deposits of the later ones", () => {
	const series = { clientId: ana.id, seriesId: randomUUID(), seriesEveryWeeks: 1 };
	const appointments = [13, 20, 27].map((date) =>
		buildAppointment({ ...series, start: `2027-01-${date}T10:00` }),
	);
	const book = runPlanners(
		buildBook({ clients, appointments }),
		appointments.slice(1).map((date) => addDeposit(date, 1000)),
	);
	const cancelSeries = saveAppointment(appointments[0], {
		status: "cancelled",
		scope: "thisAndLater",
	});
	expect(getError(book, cancelSeries)).toEqual({
		kind: "askDeposit",
		depositCents: 2000,
		count: 2,
	});
});

test("a deposit follows a move", () => {
	const book = saveVisit(depositedBook, { fields: { start: toInstant("2027-03-02T10:00") } });
	expect(getAccount(book, ana.id).heldCents).toBe(1500);
});

test("the deposit of a deleted appointment becomes credit", () => {
	expect(
		getAccount(runPlanners(depositedBook, [deleteAppointment(visit)]), ana.id).creditCents,
	).toBe(1500);
});

test("a paid visit takes its whole bill to another month", () => {
	const book = saveVisit(paidBook, { fields: { start: toInstant("2026-12-30T10:00") } });
	expect([getTill(book, "2026-12-30"), getTill(book, DAY)]).toEqual([PAID_TILL, {}]);
});

describe.each([
	[
		"reopening",
		(paymentOutcome?) => saveAppointment(visit, { status: "scheduled", paymentOutcome }),
	],
	["deleting", (paymentOutcome?) => deleteAppointment(visit, paymentOutcome)],
])("%s a visit", (_title, createPlanner) => {
	test("asks nothing if no payment was recorded", () => {
		expect(
			getError(saveVisit(plainBook, { status: "completed" }), createPlanner()),
		).toBeUndefined();
	});

	test("asks about its payment", () => {
		expect(getError(paidBook, createPlanner())).toEqual({
			kind: "askPayment",
			receivedCents: 3300,
			tipCents: 500,
		});
	});

	test("that was paid by mistake leaves only the deposit", () => {
		const book = runPlanners(paidBook, [refundVisit(visit, 500), createPlanner("mistake")]);
		expect(getTill(book, "2027-01-01", DAY)).toEqual({ transfer: 1500 });
	});

	test("and keeping its payment as credit leaves the till unchanged", () => {
		const book = runPlanners(paidBook, [createPlanner("credit")]);
		expect(getTill(book, DAY)).toEqual(PAID_TILL);
		expect(getAccount(book, ana.id).balanceCents).toBe(4800);
	});

	test.each([
		["credit", { card: 500 }],
		["mistake", {}],
	])("with the answer %s leaves its day the tips %j", (paymentOutcome, expected) => {
		expect(getTips(runPlanners(paidBook, [createPlanner(paymentOutcome)]), DAY)).toEqual(expected);
	});

	test("asks if a tip is all that was paid", () => {
		const book = runPlanners(plainBook, [
			completeVisit(visit),
			editCheckout(visit, { remainderMethod: "account", tipCents: 500, tipMethod: "cash" }),
		]);
		expect(getError(book, createPlanner())).toMatchObject({ receivedCents: 0, tipCents: 500 });
	});

	test("gives no credit for what was refunded", () => {
		const book = runPlanners(paidBook, [refundVisit(visit, 500), createPlanner("credit")]);
		expect(getAccount(book, ana.id).balanceCents).toBe(4300);
	});
});

describe("a visit that is completed again after its payment was kept as credit", () => {
	const reopenedBook = saveVisit(paidBook, { status: "scheduled", paymentOutcome: "credit" });

	test("is paid from that credit, so the till is unchanged", () => {
		expect(getTill(saveVisit(reopenedBook, { status: "completed" }), DAY)).toEqual(PAID_TILL);
	});

	test("makes no debt if the credit has been spent", () => {
		const spentBook = runPlanners(reopenedBook, [addEntry(ana, "payback", 3300)]);
		expect(getAccount(saveVisit(spentBook, { status: "completed" }), ana.id).debtCents).toBe(0);
	});
});

describe("the tip of a reopened visit", () => {
	const reopenedBook = saveVisit(paidBook, { status: "scheduled", paymentOutcome: "credit" });

	test("returns to the visit when it is completed again, and counts once", () => {
		const book = saveVisit(reopenedBook, { status: "completed" });
		expect(book.appointments.get(visit.id).tipCents).toBe(500);
		expect(getTips(book, DAY)).toEqual({ card: 500 });
	});

	test("stays on its day when the visit is completed on another with a new tip", () => {
		const book = saveVisit(
			reopenedBook,
			{ fields: { start: toInstant("2027-01-11T10:00") } },
			{ status: "completed", fields: { paymentMethod: "cash", tipCents: 200 } },
		);
		expect([getTips(book, DAY), getTips(book, "2027-01-11")]).toEqual([
			{ card: 500 },
			{ cash: 200 },
		]);
	});
});

test("a deleted visit that comes back does not double its tip", () => {
	const deletedBook = runPlanners(paidBook, [deleteAppointment(visit, "credit")]);
	const book = putRecord(deletedBook, "appointments", paidBook.appointments.get(visit.id));
	expect(getTips(book, DAY)).toEqual({ card: 500 });
});

describe.each([null, "2027-02"])(
	"a deposit whose appointment has the depositMonth %s",
	(depositMonth) => {
		const book = putRecord(depositedBook, "appointments", { ...visit, depositMonth });

		test("is held", () => {
			expect(getAccount(book, ana.id)).toMatchObject({ heldCents: 1500, creditCents: 0 });
		});

		test("is taken off the bill", () => {
			expect(getTill(saveVisit(book, { status: "completed" }), DAY)).toEqual({ none: 2500 });
		});
	},
);

test("a payment that is kept as credit twice counts twice", () => {
	const payAndReopen = [
		{ status: "completed", fields: { paymentMethod: "cash" } },
		{ status: "scheduled", paymentOutcome: "credit" },
	];
	expect(getTill(saveVisit(plainBook, ...payAndReopen, ...payAndReopen), DAY)).toEqual({
		cash: 8000,
	});
});

test("a deleted visit that comes back does not double the payment that was kept as credit", () => {
	const deletedBook = runPlanners(paidBook, [deleteAppointment(visit, "credit")]);
	const book = putRecord(deletedBook, "appointments", paidBook.appointments.get(visit.id));
	expect(getTill(book, DAY)).toEqual(PAID_TILL);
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
