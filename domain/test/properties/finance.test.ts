import fc from "fast-check";
import { listStartingIn } from "../../src/appointments/lookup";
import {
	daysOfMonth,
	getInstantAt,
	lastDayOf,
	shiftMonth,
	getDaysSpan,
} from "../../src/calendar/days";
import { planExpenseDeletion, planExpenseEdit } from "../../src/finance/expenseEdits";
import { listMonthExpenses } from "../../src/finance/expenses";
import { earningsIn, summarizeYear } from "../../src/finance/profit";
import { getMonthReport } from "../../src/finance/report";
import { planShare } from "../../src/finance/salonShare";
import { tallyAppointments, getMonthTally } from "../../src/finance/tally";
import { paymentMethods } from "../../src/records/appointment";
import {
	buildBook,
	buildClient,
	buildLine,
	buildAppointment,
	buildExpense,
	buildSalonShare,
	buildService,
	createEditContext,
} from "../builders";
import { applyPlan, buildVisit, TIME_ZONES } from "../helpers";
import { anyStatus, generateDay, generateInteger } from "./arbitraries";

const MONTHS = Array.from({ length: 12 }, (_, index) => shiftMonth("2027-01", index));
const BOUNDARY_DAYS = [
	"2026-12-31",
	"2028-01-01",
	...MONTHS.flatMap((month) => [`${month}-01`, lastDayOf(month)]),
];
const CLOCK_CHANGE_DAYS = ["2027-03-14", "2027-04-03", "2027-04-04", "2027-09-05", "2027-11-07"];

const anyDay = fc.oneof(
	fc.constantFrom(...BOUNDARY_DAYS),
	fc.constantFrom(...CLOCK_CHANGE_DAYS),
	generateDay("2027-01-01", 365),
);
// Elapsed time from midnight, unlike a clock reading, reaches both occurrences of a repeated hour.
const anyStart = fc
	.tuple(anyDay, fc.oneof(generateInteger(-8, 8), fc.nat(96)))
	.map(([day, quarters]) => Date.parse(getInstantAt(day, 0)) + quarters * 15 * 60_000);
const anyLine = fc
	.tuple(
		fc.constantFrom(buildService(), buildService(), buildService()),
		fc.oneof(fc.constant(0), fc.nat(9999)),
	)
	.map(([service, priceCents]) => buildLine({ ...service, priceCents }));
const anyAppointment = fc
	.record(
		{
			start: anyStart,
			status: fc.oneof(fc.constant("completed"), anyStatus),
			services: fc.array(anyLine, { minLength: 1, maxLength: 4 }),
			clientId: fc.constantFrom(buildClient().id, buildClient().id),
			priceCents: fc.nat(100_000_000),
			tipCents: fc.nat(2000),
			paymentMethod: fc.constantFrom(...paymentMethods),
		},
		{ requiredKeys: ["start", "status", "services"] },
	)
	.map(buildAppointment);
const anyBook = fc
	.record({
		appointments: fc.array(anyAppointment, { maxLength: 80, size: "max" }),
		expenses: fc.array(
			fc
				.record({ date: anyDay, amountCents: fc.nat(99_999), monthly: fc.boolean() })
				.map(buildExpense),
		),
		salonShares: fc.array(
			fc
				.record({ firstMonth: fc.constantFrom(...MONTHS), basisPoints: fc.nat(10_000) })
				.map(buildSalonShare),
		),
	})
	.map(buildBook);

const sumField = (records, name) => records.reduce((sum, record) => sum + record[name], 0);

describe.each(TIME_ZONES)("in %s", (timeZone) => {
	const isoDateFormat = new Intl.DateTimeFormat("sv-SE", { timeZone });

	/** Sums revenue over `period`, such as "2027" or "2027-03", without the app's calendar code. */
	function computeRevenue(book, period) {
		const visits = book.appointments
			.all()
			.filter(
				({ status, start }) =>
					status === "completed" && isoDateFormat.format(new Date(start)).startsWith(period),
			);
		return sumField(visits, "priceCents");
	}

	function checkBooks(assertion) {
		setTimeZone(timeZone);
		fc.assert(fc.property(anyBook, assertion), { seed: TIME_ZONES.indexOf(timeZone), numRuns: 15 });
	}

	test("days add up to the month", () => {
		checkBooks((book) => {
			for (const month of MONTHS) {
				const days = daysOfMonth(month).map((day) =>
					tallyAppointments(listStartingIn(book.appointments, getDaysSpan(day))),
				);
				const { revenueCents, tipsCents } = getMonthTally(book.appointments, month);
				expect(revenueCents).toBe(computeRevenue(book, month));
				expect(sumField(days, "revenueCents")).toBe(revenueCents);
				expect(sumField(days, "tipsCents")).toBe(tipsCents);
			}
		});
	});

	test("months add up to the year", () => {
		checkBooks((book) => {
			const { total } = summarizeYear(book, 2027, "2028-01");
			const months = MONTHS.map((month) => earningsIn(book, month));
			expect(total.revenueCents).toBe(computeRevenue(book, "2027"));
			expect(total.profitCents).toBe(
				total.revenueCents - total.expensesCents - total.salonShareCents,
			);
			for (const [figure, value] of Object.entries(total))
				expect(sumField(months, figure)).toBe(value);
		});
	});

	test("the splits by service, client, weekday and payment method each equal revenue", () => {
		checkBooks((book) => {
			for (const month of MONTHS) {
				const { services, clients, weekdays, totals } = getMonthReport(book, month);
				const sums = [services, clients, weekdays].map((split) => sumField(split, "revenueCents"));
				sums.push(sumField(totals.byMethod, "receivedCents"));
				expect(sums).toEqual(Array(4).fill(computeRevenue(book, month)));
			}
		});
	});
});

test("a change to the rent or the share never rewrites another past month's earnings", () => {
	const initial = buildBook({
		appointments: MONTHS.map((month) => buildVisit(`${month}-10T10:00`)),
		expenses: [buildExpense({ date: "2027-01-31", monthly: true })],
	});
	const anyChange = fc.record({
		action: fc.constantFrom("editRent", "editRent", "editRent", "deleteRent", "editShare"),
		month: fc.constantFrom(...MONTHS),
		value: fc.nat(10_000),
	});

	function planChange(book, thisMonth, { action, month, value }) {
		const context = createEditContext(`${thisMonth}-15T12:00`);
		const originalRecord = book.expenses.get(listMonthExpenses(book, month)[0]?.id);
		if (action === "editShare" || !originalRecord)
			return planShare(book, context, thisMonth, value);
		const selection = { month, scope: month < thisMonth ? "thisMonth" : "thisAndLater" };
		return action === "editRent"
			? planExpenseEdit(
					book,
					context,
					{ kind: "expenses", originalRecord, fields: { amountCents: value } },
					selection,
				)
			: planExpenseDeletion(book, originalRecord.id, selection);
	}

	fc.assert(
		fc.property(fc.array(anyChange, { maxLength: 12, size: "max" }), (changes) => {
			let book = initial;
			for (const [index, change] of changes.entries()) {
				const before = book;
				book = applyPlan(book, planChange(book, MONTHS[index], change));
				for (const month of MONTHS.slice(0, index).filter((past) => past !== change.month))
					expect(earningsIn(book, month)).toEqual(earningsIn(before, month));
			}
		}),
		{ seed: 1, numRuns: 200 },
	);
});
