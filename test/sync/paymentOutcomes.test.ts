import { getAccount } from "@halfmoon/domain/payments/accounts";
import { buildAppointment, buildClient } from "../../domain/test/builders";
import {
	addDeposit,
	addEntry,
	addProduct,
	completeVisit,
	deleteAppointment,
	editCheckout,
	getTill,
	saveAppointment,
} from "../../domain/test/payments/helpers";
import { createDevicePair, MINUTE } from "./harness";

const client = buildClient();
const visit = buildAppointment({ clientId: client.id, start: "2027-01-07T07:00Z" });
const oldVisit = buildAppointment({ clientId: client.id, start: "2026-11-03T10:00Z" });

const checkOut = (appointment, fields) => [
	completeVisit(appointment),
	editCheckout(appointment, fields),
];
const payCash = checkOut(visit, { remainderMethod: "cash" });
const payLater = checkOut(visit, { remainderMethod: "account" });
const leaveOldDebt = checkOut(oldVisit, { remainderMethod: "account" });

describe.each(["a", "b"])("when phone %s syncs first, and b edited later,", (firstPhone) => {
	/** Syncs `shared`, runs `onA` and `onB` offline, syncs, and returns the figures that both phones show. */
	async function mergeActions({ shared = [], onA, onB = onA }) {
		const { a, b, clock } = await createDevicePair({
			clients: [client],
			appointments: [visit, oldVisit],
		});
		async function commitPlanners(phone, planners) {
			for (const planner of planners)
				expect(await phone.runPlanner(planner)).toMatchObject({ ok: true });
			await clock.pass(MINUTE);
		}
		await commitPlanners(a, shared);
		for (const phone of [a, b]) await phone.reconnect();
		a.api.offline = b.api.offline = true;
		await commitPlanners(a, onA);
		await commitPlanners(b, onB);
		for (const phone of firstPhone === "a" ? [a, b, a] : [b, a, b]) await phone.reconnect();

		const [figuresA, figuresB] = [a.state().book, b.state().book].map((book) => ({
			till: getTill(book, "2027-01-07"),
			balanceCents: getAccount(book, client.id).balanceCents,
			conflictCount: book.conflicts.size,
		}));
		expect(figuresA).toEqual(figuresB);
		return figuresA;
	}

	test("a visit that both check out in cash is paid once", async () => {
		expect(await mergeActions({ onA: payCash })).toEqual({
			till: { cash: 4000 },
			balanceCents: 0,
			conflictCount: 0,
		});
	});

	test("unpaid and then cash is paid and not owed, with a conflict", async () => {
		expect(await mergeActions({ onA: payLater, onB: payCash })).toEqual({
			till: { cash: 4000 },
			balanceCents: 0,
			conflictCount: 1,
		});
	});

	test("cash and then unpaid is owed and not paid, with a conflict", async () => {
		expect(await mergeActions({ onA: payCash, onB: payLater })).toEqual({
			till: {},
			balanceCents: -4000,
			conflictCount: 1,
		});
	});

	test("a later method replaces a split whole", async () => {
		const onA = checkOut(visit, {
			splitParts: [{ method: "card", amountCents: 1500 }],
			remainderMethod: "transfer",
		});
		expect(await mergeActions({ onA, onB: payCash })).toEqual({
			till: { cash: 4000 },
			balanceCents: 0,
			conflictCount: 1,
		});
	});

	test("a product and a debt that both add to one checkout count once", async () => {
		const onA = [...payCash, addProduct(visit), editCheckout(visit, { debtCents: 4000 })];
		expect(await mergeActions({ shared: leaveOldDebt, onA })).toEqual({
			till: { cash: 8800 },
			balanceCents: 0,
			conflictCount: 0,
		});
	});

	test("a paid visit and its product stay on their day when the other phone moves it", async () => {
		const onB = [saveAppointment(visit, { fields: { start: "2027-02-03T10:00:00.000Z" } })];
		expect(await mergeActions({ onA: [...payCash, addProduct(visit)], onB })).toEqual({
			till: { cash: 4800 },
			balanceCents: 0,
			conflictCount: 1,
		});
	});

	describe("a visit that one phone discounts and takes by card, and the other", () => {
		const payDiscounted = [
			saveAppointment(visit, { fields: { customPriceCents: 3000 } }),
			...checkOut(visit, { remainderMethod: "card" }),
		];

		test.each([
			["takes later in cash", { onA: payDiscounted, onB: payCash }, { cash: 4000 }],
			["took earlier in cash", { onA: payCash, onB: payDiscounted }, { card: 3000 }],
			["only completes later", { onA: payDiscounted, onB: [completeVisit(visit)] }, { card: 3000 }],
			[
				"only completed earlier",
				{ onA: [completeVisit(visit)], onB: payDiscounted },
				{ card: 3000 },
			],
		])("%s has the price of the payment that wins", async (_title, actions, till) => {
			expect(await mergeActions(actions)).toMatchObject({ till });
		});
	});

	test("two prepayments add up", async () => {
		expect(await mergeActions({ onA: [addEntry(client, "prepayment", 1000)] })).toEqual({
			till: { cash: 2000 },
			balanceCents: 2000,
			conflictCount: 0,
		});
	});

	test("a deposit that the checking-out phone has not seen stays as credit", async () => {
		expect(await mergeActions({ onA: [addDeposit(visit, 1500)], onB: payCash })).toEqual({
			till: { cash: 4000 },
			balanceCents: 1500,
			conflictCount: 0,
		});
	});

	test("a deposit that both pay back leaves the till once", async () => {
		const onA = [saveAppointment(visit, { status: "cancelled", depositOutcome: "payback" })];
		expect(await mergeActions({ shared: [addDeposit(visit, 1500)], onA })).toEqual({
			till: { cash: -1500 },
			balanceCents: 0,
			conflictCount: 0,
		});
	});

	test("a debt that both write off leaves no credit", async () => {
		expect(
			await mergeActions({ shared: leaveOldDebt, onA: [addEntry(client, "writeOff", 4000)] }),
		).toEqual({ till: {}, balanceCents: 0, conflictCount: 0 });
	});

	test("a payment that both keep as credit counts once", async () => {
		const onA = [saveAppointment(visit, { status: "scheduled", paymentOutcome: "credit" })];
		expect(await mergeActions({ shared: payCash, onA })).toEqual({
			till: { cash: 4000 },
			balanceCents: 4000,
			conflictCount: 0,
		});
	});

	test("a paid visit that survives its deletion is not also credit", async () => {
		const actions = {
			shared: payCash,
			onA: [deleteAppointment(visit, "credit")],
			onB: [editCheckout(visit, { visitNote: "Shorter" })],
		};
		expect(await mergeActions(actions)).toEqual({
			till: { cash: 4000 },
			balanceCents: 0,
			conflictCount: 1,
		});
	});
});
