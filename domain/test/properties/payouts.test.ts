import fc from "fast-check";
import { applyChanges, createPutChange, createRemoveChange } from "../../src/book/changes";
import { daysFrom, getInstantAt } from "../../src/calendar/days";
import { planCommissionRate } from "../../src/finance/commission";
import { summarizePeriod } from "../../src/finance/period";
import { sumAmounts, sumOf } from "../../src/money/sum";
import { listPayoutStatements, listRecordedPayouts } from "../../src/payouts/statement";
import {
	buildBook,
	buildCommissionRate,
	buildOwner,
	buildTeamMember,
	createEditContext,
} from "../builders";
import { buildVisit, TIME_ZONES } from "../helpers";
import { runPlanners } from "../payments/helpers";
import { markPaid } from "../payouts/helpers";

/** Across the end of a month, where local days and UTC shards disagree. */
const DAYS = daysFrom("2027-01-29", 6);
const ALL_DAYS = { firstDay: DAYS[0], lastDay: DAYS.at(-1) };
const members = ["Bea", "Kim"].map((name) => buildTeamMember({ name }));
const visitIds = DAYS.map((day) => buildVisit(`${day}T10:00`).id);

/** Each takes the values of one step and every version of the book so far, and returns changes. */
const actions = {
	saveVisit: ({ id, member, range, minutes, fields }) => [
		createPutChange(
			"appointments",
			buildVisit(getInstantAt(range.lastDay, minutes), { id, memberId: member.id, ...fields }),
		),
	],
	deleteVisit: ({ id }) => [createRemoveChange("appointments", id)],
	setRate: ({ member, range, basisPoints }, books, context) =>
		planCommissionRate(books.at(-1), context, {
			memberId: member.id,
			firstDay: range.firstDay,
			basisPoints,
		}),
	pay: ({ member, range }, books, context) => markPaid(member, range)(books.at(-1), context),
	payOnStaleDevice: ({ member, range, version }, books, context) =>
		markPaid(member, range)(books[version % books.length], context),
};

const rangeArbitrary = fc
	.tuple(fc.constantFrom(...DAYS), fc.constantFrom(...DAYS))
	.map((days) => days.sort())
	.map(([firstDay, lastDay]) => ({ firstDay, lastDay }));
const stepArbitrary = fc.record({
	action: fc.constantFrom(...Object.keys(actions), "saveVisit", "saveVisit"),
	id: fc.constantFrom(...visitIds),
	member: fc.constantFrom(...members),
	range: rangeArbitrary,
	minutes: fc.nat(1439),
	basisPoints: fc.nat(10_000),
	version: fc.nat(40),
	fields: fc.record({
		status: fc.constantFrom("completed", "completed", "completed", "scheduled", "no_show"),
		priceCents: fc.nat(99_999),
		tipCents: fc.option(fc.nat(2000)),
	}),
});
const historyArbitrary = fc.record({
	timeZone: fc.constantFrom(...TIME_ZONES),
	currency: fc.constantFrom("USD", "JPY"),
	steps: fc.array(stepArbitrary, { maxLength: 40, size: "max" }),
});

function playHistory({ timeZone, currency, steps }) {
	setTimeZone(timeZone);
	const commissionRates = [buildCommissionRate({ memberId: members[0].id, basisPoints: 3333 })];
	const books = [
		buildBook({ owner: buildOwner({ currency }), teamMembers: members, commissionRates }),
	];
	for (const step of steps) {
		const context = createEditContext(getInstantAt("2027-02-02", books.length));
		books.push(applyChanges(books.at(-1), actions[step.action](step, books, context)));
	}
	return books.at(-1);
}

test("the statements of any period add up to its commission in Finance", () => {
	fc.assert(
		fc.property(historyArbitrary, rangeArbitrary, (history, range) => {
			const book = playHistory(history);
			expect(sumOf(listPayoutStatements(book, range), ({ earned }) => earned.commissionCents)).toBe(
				summarizePeriod(book, range.firstDay, range.lastDay).earnings.commissionCents,
			);
		}),
		{ seed: 1 },
	);
});

test("once everything is settled, the recorded payouts add up to Finance's commission and tips", () => {
	fc.assert(
		fc.property(historyArbitrary, (history) => {
			const book = runPlanners(
				playHistory(history),
				members.map((member) => markPaid(member, ALL_DAYS)),
				"2027-02-05T12:00",
			);
			const { commissionCents, tipsCents } = summarizePeriod(
				book,
				ALL_DAYS.firstDay,
				ALL_DAYS.lastDay,
			).earnings;
			expect(sumAmounts(members.flatMap(({ id }) => listRecordedPayouts(book, id, ALL_DAYS)))).toBe(
				commissionCents + tipsCents,
			);
		}),
		{ seed: 1, numRuns: 300 },
	);
});
