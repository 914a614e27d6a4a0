import { buildAppointment, buildBook, buildClient } from "../builders";
import {
	addDeposit,
	addProduct,
	completeVisit,
	editCheckout,
	getError,
	runPlanners,
	saveAppointment,
} from "./helpers";

export const DAY = "2027-01-12";
export const clients = [buildClient(), buildClient({ name: "Bea Test" })];
export const [ana, bea] = clients;
export const visit = buildAppointment({ clientId: ana.id, start: `${DAY}T10:00` });
export const plainBook = buildBook({ clients, appointments: [visit] });
export const depositedBook = runPlanners(plainBook, [
	addDeposit(visit, 1500, { method: "transfer" }),
]);
export const paidBook = runPlanners(depositedBook, [
	completeVisit(visit),
	addProduct(visit),
	editCheckout(visit, {
		splitParts: [{ method: "cash", amountCents: 1000 }],
		remainderMethod: "card",
		tipCents: 500,
	}),
]);
export const PAID_TILL = { cash: 1000, card: 2300 };

export const saveVisit = (book, ...requests) =>
	runPlanners(
		book,
		requests.map((request) => saveAppointment(visit, request)),
	);
export const getQuestion = (book, request) => getError(book, saveAppointment(visit, request));
