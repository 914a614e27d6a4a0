import { planMovement, planSupplyEdit } from "../../src/supplies/counting";
import { computeStock } from "../../src/supplies/stock";
import {
	buildBook,
	buildClient,
	buildLine,
	buildService,
	buildSupply,
	createEditContext,
} from "../builders";
import { applyPlan, buildAppointmentAt, putRecord, saveBooking } from "../helpers";

export const topCoat = buildSupply({ quantity: 10 });
export const buildUse = (quantity) => [{ supplyId: topCoat.id, quantity }];
export const gel = buildService({ supplyUse: buildUse(2) });
export const art = buildService({ durationMin: 15, supplyUse: buildUse(0.5) });
const ana = buildClient();
export const first = buildAppointmentAt("2027-01-07T10:00", {
	clientId: ana.id,
	services: [buildLine(gel)],
});
export const second = buildAppointmentAt("2027-01-07T14:00", {
	services: [buildLine(gel), buildLine(art)],
});
export const initial = buildBook({
	clients: [ana],
	supplies: [topCoat],
	services: [gel, art],
	appointments: [first, second],
});
export const [MORNING, AFTERNOON, EVENING] = ["08:00", "16:00", "19:00"].map(
	(time) => `2027-01-07T${time}`,
);
export const getStock = (book) => computeStock(book, book.supplies.get(topCoat.id));
export const setQuantity = (quantity) => putRecord(initial, "supplies", { ...topCoat, quantity });
export const completeVisit = (book, originalRecord, now = AFTERNOON) =>
	saveBooking(book, { originalRecord, status: "completed", earlyCompletionAgreed: true }, now);
export const adjustStock = (book, delta, now = EVENING) =>
	applyPlan(
		book,
		planMovement(book, createEditContext(now), {
			supplyId: topCoat.id,
			reason: "adjustment",
			delta,
		}),
	);
export const editSupply = (book, fields, now = EVENING) =>
	applyPlan(
		book,
		planSupplyEdit(book, createEditContext(now), {
			kind: "supplies",
			originalRecord: topCoat,
			fields,
		}),
	);

export const completed = completeVisit(initial, first);
