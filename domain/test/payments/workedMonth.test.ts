import { applyChanges, createPutChange } from "../../src/book/changes";
import { getDaysSpan, getMonthSpan } from "../../src/calendar/days";
import { earningsIn } from "../../src/finance/profit";
import { getMonthReport } from "../../src/finance/report";
import { getAverageTicketCents } from "../../src/finance/tally";
import {
	getAccount,
	getStatement,
	listDebtors,
	sumBalancesBefore,
} from "../../src/payments/accounts";
import { getBill } from "../../src/payments/bill";
import { getMoneyTotals } from "../../src/payments/totals";
import { getPayoutStatement } from "../../src/payouts/statement";
import {
	buildAppointment,
	buildBook,
	buildClient,
	buildCommissionRate,
	buildTeamMember,
} from "../builders";
import {
	addDeposit,
	addEntry,
	addProduct,
	completeVisit,
	editCheckout,
	getTill,
	runPlanners,
	saveAppointment,
} from "./helpers";

const clients = ["Lucía", "Hana", "Carla", "Mia", "Ivy"].map((name) => buildClient({ name }));
const [, , carla, mia] = clients;
const appointments = [6000, 4500, 5500, 4000, 4000].map((priceCents, index) =>
	buildAppointment({ clientId: clients[index].id, start: `2027-01-12T1${index}:00`, priceCents }),
);
const [luciaVisit, hanaVisit, carlaVisit, miaVisit, ivyVisit] = appointments;

const january = runPlanners(buildBook({ clients, appointments }), [
	addDeposit(luciaVisit, 2000, { method: "transfer" }),
	addDeposit(ivyVisit, 1500),
	addEntry(mia, "voucher", 10_000, { method: "card", day: "2027-01-08" }),
	...[luciaVisit, hanaVisit, carlaVisit, miaVisit].map(completeVisit),
	addProduct(luciaVisit),
	editCheckout(luciaVisit, { remainderMethod: "card", tipCents: 1000 }),
	editCheckout(hanaVisit, {
		splitParts: [{ method: "cash", amountCents: 2000 }],
		remainderMethod: "card",
	}),
	editCheckout(carlaVisit, { remainderMethod: "account" }),
	editCheckout(miaVisit, { accountCents: 4000 }),
	saveAppointment(ivyVisit, { status: "no_show", depositOutcome: "fee" }),
]);
const february = runPlanners(january, [addEntry(carla, "debtPayment", 5500)], "2027-02-02T10:00");
const report = getMonthReport(february, "2027-01");

test("Lucía pays 48 for a visit of 60 and a product of 8, less her deposit of 20", () => {
	const bill = getBill(january, january.appointments.get(luciaVisit.id));
	expect(bill).toMatchObject({ totalCents: 6800, accountCents: 2000, dueCents: 4800 });
});

test("January has revenue of 200 from 4 visits, with an average ticket of 50", () => {
	expect(earningsIn(february, "2027-01")).toMatchObject({ revenueCents: 20_000, visitCount: 4 });
	expect(getAverageTicketCents(report, "USD")).toBe(5000);
});

test("products and fees count in profit, and tips do not", () => {
	expect(earningsIn(february, "2027-01")).toMatchObject({
		productsCents: 800,
		feesCents: 1500,
		tipsCents: 1000,
		profitCents: 22_300,
	});
});

test("a kept deposit lowers what the no-show lost", () => {
	expect(report.noShowCents).toBe(2500);
});

test("January received 228", () => {
	expect(report.totals.receivedCents).toBe(22_800);
	expect(getTill(february, "2027-01-01", "2027-01-31")).toEqual({
		cash: 3500,
		card: 17_300,
		transfer: 2000,
	});
});

test("12 January received 93, and a card tip of 10", () => {
	expect(getMoneyTotals(february, getDaysSpan("2027-01-12"))).toMatchObject({
		receivedCents: 9300,
		byMethod: [
			{ method: "cash", receivedCents: 2000, tipsCents: 0 },
			{ method: "card", receivedCents: 7300, tipsCents: 1000 },
		],
	});
});

test("at the end of January, Mia has 60 of credit and Carla owes 55", () => {
	expect(getAccount(january, mia.id).creditCents).toBe(6000);
	expect(listDebtors(january)).toEqual([
		{ client: carla, debtCents: 5500, since: carlaVisit.start },
	]);
	expect(sumBalancesBefore(january, getMonthSpan("2027-01").end)).toEqual({
		creditCents: 6000,
		debtCents: 5500,
	});
});

test("February has no revenue, and received 55", () => {
	expect(earningsIn(february, "2027-02")).toMatchObject({ revenueCents: 0, receivedCents: 5500 });
});

test("Carla's statement runs to a balance of zero, newest first", () => {
	expect(getStatement(february, carla.id)).toMatchObject([
		{ type: "debtPayment", method: "cash", amountCents: 5500, balanceCents: 0 },
		{ type: "visit", amountCents: -5500, balanceCents: -5500 },
	]);
});

describe("if a team member on 40% served Lucía and Carla,", () => {
	const member = buildTeamMember();
	const book = applyChanges(february, [
		createPutChange("teamMembers", member),
		createPutChange(
			"commissionRates",
			buildCommissionRate({ memberId: member.id, basisPoints: 4000 }),
		),
		...[luciaVisit, carlaVisit].map(({ id }) =>
			createPutChange("appointments", { ...february.appointments.get(id), memberId: member.id }),
		),
	]);

	test("a commission of 46 leaves a profit of 177", () => {
		expect(earningsIn(book, "2027-01")).toMatchObject({
			commissionCents: 4600,
			profitCents: 17_700,
		});
	});

	test("her payout is 56 with the tip", () => {
		const range = { firstDay: "2027-01-01", lastDay: "2027-01-31" };
		expect(getPayoutStatement(book, member.id, range).dueCents).toBe(5600);
	});
});
