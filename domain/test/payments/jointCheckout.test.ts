import { applyChanges } from "../../src/book/changes";
import { getAccount } from "../../src/payments/accounts";
import { getJointBill, listJoinableAppointments } from "../../src/payments/jointBill";
import { planJointCheckout, planJointPayment } from "../../src/payments/jointCheckout";
import { buildBook, buildClient, buildTeamMember, createEditContext } from "../builders";
import { buildAppointmentAt, buildVisit, putRecord } from "../helpers";
import { addDeposit, addEntry, editCheckout, getError, getTill, NOW, runPlanners } from "./helpers";

const DAY = "2027-01-12";
const client = buildClient();
const clientId = client.id;
const manicure = buildVisit(`${DAY}T10:00`, { clientId, priceCents: 4000 });
const pedicure = buildAppointmentAt(`${DAY}T11:00`, {
	clientId,
	memberId: buildTeamMember().id,
	priceCents: 3000,
});
const visitIds = [manicure.id, pedicure.id];
const initialBook = buildBook({ clients: [client], appointments: [manicure, pedicure] });

const joinVisits = (book, context) => planJointCheckout(book, context, manicure.id, [pedicure.id]);
const payJointly =
	(fields, ids = visitIds) =>
	(book, context) =>
		planJointPayment(book, context, ids, fields);
const payByCard = payJointly({ remainderMethod: "card" });
const payCashPart = (amountCents) => payJointly({ splitParts: [{ method: "cash", amountCents }] });
const listVisits = (book) => visitIds.map((id) => book.appointments.get(id));
const joinedBook = runPlanners(initialBook, [joinVisits]);

test("only the client's unpaid bookings of that day can be joined", () => {
	const others = [
		buildVisit(`${DAY}T08:00`, { clientId, paymentMethod: "cash" }),
		buildAppointmentAt(`${DAY}T13:00`, { clientId, status: "cancelled" }),
		buildAppointmentAt(`${DAY}T14:00`),
		buildAppointmentAt("2027-01-13T10:00", { clientId }),
	];
	const book = buildBook({ appointments: [manicure, pedicure, ...others] });
	expect(listJoinableAppointments(book, manicure)).toEqual([pedicure]);
});

test("one method pays both visits", () => {
	expect(getTill(runPlanners(joinedBook, [payByCard]), DAY)).toEqual({ card: 7000 });
});

test("a method chosen before joining pays both visits", () => {
	const book = runPlanners(initialBook, [
		editCheckout(manicure, { remainderMethod: "card" }),
		joinVisits,
	]);
	expect(getTill(book, DAY)).toEqual({ card: 7000 });
});

test("a split part may exceed the first bill", () => {
	const book = runPlanners(joinedBook, [payCashPart(5000), payByCard]);
	expect(getJointBill(book, listVisits(book)).received).toEqual([
		{ method: "cash", amountCents: 5000 },
		{ method: "card", amountCents: 2000 },
	]);
});

test("a split part above both bills is refused", () => {
	expect(getError(joinedBook, payCashPart(7001))).toEqual({ splitParts: "exceedsBill" });
});

test("paying later charges both visits to the account", () => {
	const book = runPlanners(joinedBook, [payJointly({ remainderMethod: "account" })]);
	expect(getAccount(book, clientId).debtCents).toBe(7000);
});

describe("with a deposit of 10 on the second visit and 45 of credit,", () => {
	const book = runPlanners(initialBook, [
		addDeposit(pedicure, 1000),
		addEntry(client, "prepayment", 4500),
		joinVisits,
	]);

	test("the deposit stays on its visit, and credit fills the bills in order", () => {
		const visits = listVisits(runPlanners(book, [payJointly({ accountCents: 5500 })]));
		expect(visits.map(({ paymentParts }) => paymentParts[0].amountCents)).toEqual([4000, 1500]);
	});

	test("more than both is refused", () => {
		expect(getError(book, payJointly({ accountCents: 5501 }))).toEqual({
			accountCents: "exceedsCredit",
		});
	});
});

test("two devices that open different visits collect the payment and an old debt once", () => {
	const unpaidVisit = buildVisit("2027-01-05T10:00", {
		clientId,
		priceCents: 1500,
		paysLater: true,
	});
	const book = runPlanners(putRecord(joinedBook, "appointments", unpaidVisit), [payByCard]);
	const changes = [visitIds, [...visitIds].reverse()].flatMap((ids) =>
		payJointly({ debtCents: 1500 }, ids)(book, createEditContext(NOW)),
	);
	expect(getTill(applyChanges(book, changes), DAY)).toEqual({ card: 8500 });
});

test("a payment is refused if one of the visits is not completed", () => {
	expect(getError(initialBook, payByCard)).toEqual({ status: "recordChanged" });
});
