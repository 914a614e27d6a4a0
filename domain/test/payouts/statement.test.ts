import { applyChanges, createPutChange, createRemoveChange } from "../../src/book/changes";
import { listMemberFigures } from "../../src/finance/memberReport";
import { planPayout, planPayoutDeletion } from "../../src/payouts/payoutEdits";
import {
	getPayoutStatement,
	listPayoutStatements,
	listRecordedPayouts,
} from "../../src/payouts/statement";
import { limits } from "../../src/records/limits";
import { validateRecord } from "../../src/records/validate";
import { MAX_BODY_BYTES } from "../../src/wire/actions";
import { buildBook, buildCommissionRate, buildTeamMember, createEditContext } from "../builders";
import { buildVisit, putRecord, toInstant } from "../helpers";
import { deleteAppointment, runPlanners, saveAppointment } from "../payments/helpers";
import { markPaid } from "./helpers";

const WEEK = { firstDay: "2027-01-04", lastDay: "2027-01-10" };
const NEXT_WEEK = { firstDay: "2027-01-11", lastDay: "2027-01-17" };
const JANUARY = { firstDay: "2027-01-01", lastDay: "2027-01-31" };
const MARCH = { firstDay: "2027-03-01", lastDay: "2027-03-31" };

const [bea, kim] = ["Bea", "Kim"].map((name) => buildTeamMember({ name }));
const rate = buildCommissionRate({ memberId: bea.id, basisPoints: 4000 });
const visit = buildVisit("2027-01-07T10:00", { memberId: bea.id, priceCents: 5000, tipCents: 500 });
const laterVisit = buildVisit("2027-01-12T10:00", { memberId: bea.id, priceCents: 1000 });
const unpaidBook = buildBook({
	teamMembers: [bea, kim],
	commissionRates: [rate, buildCommissionRate({ memberId: kim.id, basisPoints: 5000 })],
	appointments: [visit, laterVisit],
});
const paidBook = runPlanners(unpaidBook, [markPaid(bea, WEEK)], "2027-01-10T18:00");

const getStatement = (book, range = WEEK) => getPayoutStatement(book, bea.id, range);
const editVisit = (fields) => createPutChange("appointments", { ...visit, ...fields });
const listPaidAmounts = (book) =>
	listRecordedPayouts(book, bea.id, JANUARY).map(({ amountCents }) => amountCents);

test("commission and tips are due for the visits within the range", () => {
	expect(getStatement(unpaidBook)).toMatchObject({
		visitCount: 1,
		earned: { commissionCents: 2000, tipCents: 500 },
		dueCents: 2500,
		status: "unpaid",
	});
});

test("nothing is due after the statement is marked paid", () => {
	expect(getStatement(paidBook)).toMatchObject({ paidCents: 2500, dueCents: 0, status: "paid" });
});

test("marking a paid statement again changes nothing", () => {
	expect(markPaid(bea, WEEK)(paidBook, createEditContext())).toEqual([]);
});

test("an overlapping range owes only the visits that were not paid", () => {
	expect(getStatement(paidBook, JANUARY)).toMatchObject({ dueCents: 400, status: "unpaid" });
});

test("a payout is refused if the amount is not the one that was shown", () => {
	const request = { ...WEEK, memberId: bea.id, expectedCents: 2000 };
	expect(planPayout(unpaidBook, createEditContext(), request)).toEqual({ error: "amountChanged" });
});

describe.each([
	["a higher price", editVisit({ priceCents: 6000 }), 400],
	["a removed tip", editVisit({ tipCents: null }), -500],
	["a deletion", createRemoveChange("appointments", visit.id), -2500],
	["a reopening", editVisit({ status: "scheduled" }), -2500],
	["a hand-over", editVisit({ memberId: kim.id }), -2500],
	["a move to another month", editVisit({ start: toInstant("2027-02-10T10:00") }), -2500],
	["a backdated rate", createPutChange("commissionRates", { ...rate, basisPoints: 5000 }), 500],
	[
		"a late completion",
		createPutChange(
			"appointments",
			buildVisit("2027-01-08T10:00", { memberId: bea.id, priceCents: 2000 }),
		),
		800,
	],
])("%s after the payout", (_name, change, dueCents) => {
	const book = applyChanges(paidBook, [change]);

	test("shows as a difference", () => {
		expect(getStatement(book)).toMatchObject({ dueCents, status: "changed" });
	});

	test("is carried into any other period", () => {
		expect(getStatement(book, MARCH)).toMatchObject({ dueCents, carriedCents: dueCents });
	});

	test("is settled by paying that period", () => {
		const settledBook = runPlanners(book, [markPaid(bea, MARCH)]);
		expect(getStatement(settledBook)).toMatchObject({ dueCents: 0, unsettledItems: [] });
	});

	test("leaves the recorded amount alone", () => {
		expect(listPaidAmounts(book)).toEqual([2500]);
	});
});

test("a paid visit that moves to the next week is not paid again", () => {
	const book = applyChanges(paidBook, [editVisit({ start: toInstant("2027-01-13T10:00") })]);
	expect(getStatement(book, NEXT_WEEK).dueCents).toBe(400);
});

test("a move within the day makes no difference", () => {
	const book = applyChanges(paidBook, [editVisit({ start: toInstant("2027-01-07T15:00") })]);
	expect(getStatement(book).status).toBe("paid");
});

test("a change of time zone makes no difference", () => {
	const book = runPlanners(unpaidBook, [markPaid(bea, JANUARY)]);
	setTimeZone("Pacific/Kiritimati");
	expect(getStatement(book, JANUARY).status).toBe("paid");
});

test("a visit after the day of an early payout is unpaid, not a difference", () => {
	const earlyBook = runPlanners(unpaidBook, [markPaid(bea, JANUARY)], "2027-01-12T18:00");
	const book = putRecord(
		earlyBook,
		"appointments",
		buildVisit("2027-01-20T10:00", { memberId: bea.id }),
	);
	expect(getStatement(book, JANUARY).status).toBe("unpaid");
});

describe("after two devices pay overlapping ranges offline,", () => {
	const otherPlan = markPaid(bea, JANUARY)(unpaidBook, createEditContext("2027-01-31T18:00"));
	const book = applyChanges(paidBook, otherPlan);

	test("each visit is paid once", () => {
		expect(getStatement(book, JANUARY)).toMatchObject({ paidCents: 2900, status: "paid" });
	});

	test("the later payout counts only what the earlier left", () => {
		expect(listPaidAmounts(book)).toEqual([400, 2500]);
	});

	test("deleting the earlier payout makes its visits due again", () => {
		const { ids } = listRecordedPayouts(book, bea.id, WEEK).at(-1);
		const revertedBook = applyChanges(book, planPayoutDeletion(book, bea.id, ids));
		expect(getStatement(revertedBook, JANUARY).dueCents).toBe(2500);
	});
});

describe("a payout with more visits than one record holds", () => {
	const visitCount = 2 * limits.linesPerPayout + 1;
	const fields = {
		memberId: bea.id,
		priceCents: limits.maxPriceCents,
		tipCents: limits.maxAmountCents,
	};
	const appointments = Array.from({ length: visitCount }, () =>
		buildVisit("2027-01-07T10:00", fields),
	);
	const book = runPlanners(buildBook({ commissionRates: [rate], appointments }), [
		markPaid(bea, WEEK),
	]);

	test("is listed once, with its whole amount", () => {
		expect(listPaidAmounts(book)).toEqual([
			visitCount * (0.4 * fields.priceCents + fields.tipCents),
		]);
	});

	test("has valid records", () => {
		expect(book.payouts.all().map((payout) => validateRecord("payouts", payout).ok)).toEqual([
			true,
			true,
			true,
		]);
	});

	test("has records that fit twice in a request body", () => {
		for (const payout of book.payouts.all())
			expect(JSON.stringify([payout, payout]).length).toBeLessThan(MAX_BODY_BYTES);
	});
});

test("an archived member is listed only for periods with something to show", () => {
	const settledBook = runPlanners(unpaidBook, [markPaid(bea, JANUARY)]);
	const book = putRecord(settledBook, "teamMembers", { ...bea, archived: true });
	const listNames = (range) =>
		listPayoutStatements(book, range)
			.map(({ member }) => member.name)
			.sort();
	expect([WEEK, MARCH].map(listNames)).toEqual([["Bea", "Kim"], ["Kim"]]);
});

describe("a kept tip", () => {
	const deleteVisit = deleteAppointment(visit, "credit");
	const deletedBook = runPlanners(unpaidBook, [deleteVisit]);

	test("of a deleted visit is due to its member", () => {
		expect(getStatement(deletedBook)).toMatchObject({ visitCount: 0, dueCents: 500 });
	});

	test("stays with its member and day when the reopened visit moves to a colleague", () => {
		const reopenedBook = runPlanners(unpaidBook, [
			saveAppointment(visit, { status: "scheduled", paymentOutcome: "credit" }),
		]);
		const movedVisit = buildVisit("2027-03-02T10:00", { id: visit.id, memberId: kim.id });
		expect(getStatement(putRecord(reopenedBook, "appointments", movedVisit)).dueCents).toBe(500);
	});

	test("that was paid out is not taken back with the commission", () => {
		expect(getStatement(runPlanners(paidBook, [deleteVisit])).dueCents).toBe(-2000);
	});

	test("counts once if a merge restores its visit", () => {
		expect(getStatement(putRecord(deletedBook, "appointments", visit)).earned.tipCents).toBe(500);
	});

	test("counts in its member's report", () => {
		const figures = listMemberFigures(deletedBook, "2027-01");
		expect(figures.find(({ member }) => member.id === bea.id).tipsCents).toBe(500);
	});
});
