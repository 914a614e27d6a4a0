import fc from "fast-check";
import { applyChanges, createPutChange } from "../../src/book/changes";
import { getInstantAt, shiftDay, getDaysSpan } from "../../src/calendar/days";
import { planClientDeletion } from "../../src/clients/clients";
import { summarizePeriod } from "../../src/finance/period";
import { sumAmounts, sumOf } from "../../src/money/sum";
import { planFee } from "../../src/payments/accountEntries";
import {
	getAccount,
	getStatement,
	listClientCharges,
	sumBalancesBefore,
} from "../../src/payments/accounts";
import { planProductSale } from "../../src/payments/productSales";
import { accountEntryTypes } from "../../src/records/accountEntry";
import { paymentMethods, statuses, tenders } from "../../src/records/appointment";
import { collections } from "../../src/records/collections";
import { validateRecord } from "../../src/records/validate";
import {
	buildAccountEntry,
	buildAppointment,
	buildBook,
	buildClient,
	buildCommissionRate,
	buildExpense,
	buildSalonShare,
	buildTeamMember,
	createEditContext,
} from "../builders";
import { TIME_ZONES } from "../helpers";
import {
	addDeposit,
	addEntry,
	addProduct,
	completeVisit,
	deleteAppointment,
	editCheckout,
	getTill,
	refundVisit,
	saveAppointment,
} from "../payments/helpers";
import { countTill } from "../payments/referenceTill";
import { listEffectiveWriteOffs } from "../payments/referenceWriteOffs";

const RUN_COUNT = 300;
const NOW = "2027-02-05T12:00";
/** Across the end of a month, where local days and UTC shards disagree. */
const DAYS = [0, 1, 2, 3].map((offset) => shiftDay("2027-01-30", offset));
const clients = ["Ana", "Bea", "Cleo"].map((name) => buildClient({ name }));
const member = buildTeamMember();

/** Each takes the values of one step, and returns a planner. */
const actions = {
	complete: ({ visit }) => completeVisit(visit),
	setStatus: ({ visit, status, answers }) => saveAppointment(visit, { status, ...answers }),
	move: ({ visit, day, minutes }) =>
		saveAppointment(visit, { fields: { start: getInstantAt(day, minutes) } }),
	changeClient: ({ visit, client, answers }) =>
		saveAppointment(visit, { fields: { clientId: client.id }, ...answers }),
	deleteVisit: ({ visit, answers }) => deleteAppointment(visit, answers.paymentOutcome),
	pay: ({ visit, tender, cents }) =>
		editCheckout(visit, { remainderMethod: tender, tipCents: cents }),
	payLater: ({ visit }) => editCheckout(visit, { remainderMethod: "account" }),
	split: ({ visit, method, cents }) =>
		editCheckout(visit, { splitParts: [{ method, amountCents: cents }] }),
	reprice: ({ visit, cents }) => editCheckout(visit, { customPriceCents: cents * 2 }),
	spendCredit: ({ visit, cents }) => editCheckout(visit, { accountCents: cents }),
	collectDebt: ({ visit, cents }) => editCheckout(visit, { debtCents: cents }),
	addProduct: ({ visit, cents }) =>
		addProduct(visit, { name: `Oil ${cents % 2}`, amountCents: cents }),
	addDeposit: ({ visit, cents, method, day }) => addDeposit(visit, cents, { method, day }),
	addEntry: ({ visit, client, type, cents, method, day }) =>
		addEntry(client, type, cents, { method, day, toClientId: visit.clientId }),
	// No planner checks it against this book's debts.
	syncWriteOff:
		({ client, cents, day, minutes }) =>
		(_book, { now }) => [
			createPutChange(
				"accountEntries",
				buildAccountEntry({
					clientId: client.id,
					type: "writeOff",
					method: null,
					amountCents: cents,
					occurredAt: getInstantAt(day, minutes),
					updatedAt: now,
				}),
			),
		],
	refund: ({ visit, cents, method, day }) => refundVisit(visit, cents, { method, day }),
	chargeFee:
		({ visit, cents }) =>
		(book) =>
			planFee(book, visit.id, cents),
	sellProduct:
		({ client, cents, tender, day }) =>
		(book, context) =>
			planProductSale(book, context, {
				name: "File",
				amountCents: cents,
				method: tender,
				clientId: client.id,
				day,
			}),
	deleteClient:
		() =>
		(book, { now }) =>
			planClientDeletion(book, clients[2].id, now),
};

const stepArbitrary = fc.record({
	action: fc.constantFrom(...Object.keys(actions), "addEntry", "addEntry"),
	visitIndex: fc.nat(7),
	client: fc.constantFrom(...clients),
	cents: fc.integer({ min: 1, max: 4500 }),
	method: fc.constantFrom(...paymentMethods),
	tender: fc.constantFrom(...tenders, null),
	type: fc.constantFrom(...accountEntryTypes),
	status: fc.constantFrom(...statuses),
	day: fc.constantFrom(...DAYS),
	minutes: fc.nat(1439),
	answers: fc.record({
		depositOutcome: fc.constantFrom("fee", "credit", "payback"),
		paymentOutcome: fc.constantFrom("mistake", "credit"),
		clientChangeOutcome: fc.constantFrom("move", "credit"),
	}),
});
const historyArbitrary = fc.array(stepArbitrary, { maxLength: 80, size: "max" });
const periodArbitrary = fc
	.tuple(fc.constantFrom(...DAYS), fc.constantFrom(...DAYS, "2027-02-28"))
	.map((days) => days.sort());

/** Returns the final book, and the actions that changed it. A rejected step is skipped. */
function playHistory(steps) {
	const appointments = Array.from({ length: 8 }, (_, index) =>
		buildAppointment({
			clientId: clients[index % 3].id,
			start: getInstantAt(DAYS[index % 4], index < 4 ? 30 : 1350),
			memberId: index % 3 === 0 ? null : member.id,
			status: index % 2 === 0 ? "scheduled" : "completed",
		}),
	);
	const expenses = DAYS.map((date) => buildExpense({ date }));
	let book = buildBook({
		clients,
		appointments,
		expenses,
		teamMembers: [member],
		commissionRates: [buildCommissionRate({ memberId: member.id, basisPoints: 2500 })],
		salonShares: [buildSalonShare({ basisPoints: 5000 })],
	});
	const appliedActions = [];
	for (const step of steps) {
		const visit = book.appointments.get(appointments[step.visitIndex].id);
		const plan = visit
			? actions[step.action]({ ...step, visit })(book, createEditContext(NOW))
			: [];
		if ("error" in plan || plan.length === 0) continue;
		book = applyChanges(book, plan);
		appliedActions.push(step.action);
	}
	return { book, appliedActions };
}

const listRecords = (book) =>
	Object.fromEntries(collections.map((name) => [name, book[name].all()]));

function checkHistories(check) {
	const property = fc.property(
		fc.constantFrom(...TIME_ZONES),
		historyArbitrary,
		periodArbitrary,
		(timeZone, steps, period) => {
			setTimeZone(timeZone);
			const { book } = playHistory(steps);
			check({ book, records: listRecords(book), period, interval: getDaysSpan(...period) });
		},
	);
	fc.assert(property, { seed: 1, numRuns: RUN_COUNT });
}

/** The statement of each client who has an account entry. */
function listStatements(book) {
	const clientIds = new Set(book.accountEntries.all().map(({ clientId }) => clientId));
	return [...clientIds].map((clientId) => getStatement(book, clientId));
}

const listWriteOffs = (records) =>
	listEffectiveWriteOffs(records, getInstantAt(NOW.slice(0, 10), 0));

/** Revenue, and with it products + fees − refunds − write-offs, from the records alone. */
function sumIncome(records, { start, end }) {
	const { appointments, productSales, refunds } = records;
	const sumField = (list, field, dateField = "occurredAt") =>
		list
			.filter((record) => start <= record[dateField] && record[dateField] < end)
			.reduce((sum, record) => sum + record[field], 0);
	const revenue = sumField(
		appointments.filter(({ status }) => status === "completed"),
		"priceCents",
		"start",
	);
	const writeOffs = listWriteOffs(records);
	const gains = sumField(productSales, "amountCents") + sumField(appointments, "feeCents", "start");
	return { revenue, income: revenue + gains - sumField([...refunds, ...writeOffs], "amountCents") };
}

describe("for any history and period,", () => {
	test("received equals income, plus the rise in credit held, less the rise in debts", () => {
		checkHistories(({ book, records, period, interval }) => {
			const opening = sumBalancesBefore(book, interval.start);
			const { earnings, balances: closing } = summarizePeriod(book, ...period);
			const creditRise = closing.creditCents - opening.creditCents;
			const debtRise = closing.debtCents - opening.debtCents;
			expect(earnings.receivedCents).toBe(
				sumIncome(records, interval).income + creditRise - debtRise,
			);
		});
	});

	test("profit equals income less expenses, the salon's share and commission", () => {
		checkHistories(({ book, records, period: [firstDay, lastDay], interval }) => {
			const { revenue, income } = sumIncome(records, interval);
			const expenses = 2500 * DAYS.filter((day) => firstDay <= day && day <= lastDay).length;
			const commission = records.appointments
				.filter(({ status, memberId }) => status === "completed" && memberId === member.id)
				.filter(({ start }) => interval.start <= start && start < interval.end)
				.reduce((sum, { priceCents }) => sum + Math.round(priceCents / 4), 0);
			expect(summarizePeriod(book, firstDay, lastDay).earnings.profitCents).toBe(
				income - expenses - revenue / 2 - commission,
			);
		});
	});

	test("each method received what an independent till counts", () => {
		checkHistories(({ book, records, period, interval }) => {
			expect(getTill(book, ...period)).toEqual(countTill(records, interval));
		});
	});

	test("no client's write-offs exceed her charges", () => {
		checkHistories(({ book }) => {
			for (const lines of listStatements(book)) {
				const chargesAndWriteOffs = lines.filter(
					({ type, amountCents }) => type === "writeOff" || amountCents < 0,
				);
				expect(sumAmounts(chargesAndWriteOffs)).toBeLessThanOrEqual(0);
			}
		});
	});

	test("what is owed of a client's charges adds up to her debt", () => {
		checkHistories(({ book }) => {
			for (const { id } of clients) {
				const owedCents = sumOf(listClientCharges(book, id), (charge) => charge.owedCents);
				expect(owedCents).toBe(getAccount(book, id).debtCents);
			}
		});
	});

	test("every record is valid", () => {
		checkHistories(({ records }) => {
			const invalid = collections.flatMap((name) =>
				records[name].filter((record) => !validateRecord(name, record).ok),
			);
			expect(invalid).toEqual([]);
		});
	});
});

test("the histories apply every action", () => {
	const histories = fc.sample(historyArbitrary, { numRuns: 100, seed: 1 });
	const applied = histories.flatMap((steps) => playHistory(steps).appliedActions);
	expect(new Set(applied)).toEqual(new Set(Object.keys(actions)));
});

test("the histories have write-offs that count in full, in part and not at all", () => {
	const outcomes = fc.sample(historyArbitrary, { numRuns: 100, seed: 1 }).flatMap((steps) => {
		const { book } = playHistory(steps);
		return listWriteOffs(listRecords(book)).map(({ id, amountCents }) => {
			if (amountCents === 0) return "none";
			return amountCents < book.accountEntries.get(id).amountCents ? "part" : "full";
		});
	});
	expect(new Set(outcomes)).toEqual(new Set(["full", "part", "none"]));
});
