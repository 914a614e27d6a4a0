import { randomUUID } from "node:crypto";
import { earningsIn } from "../../src/finance/profit";
import { getAccount } from "../../src/payments/accounts";
import { buildAppointment, buildBook } from "../builders";
import { putRecord, toInstant } from "../helpers";
import {
	addDeposit,
	addEntry,
	deleteAppointment,
	getError,
	getTill,
	runPlanners,
	saveAppointment,
} from "./helpers";
import { ana, clients, DAY, depositedBook, getQuestion, saveVisit, visit } from "./visitFixtures";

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
