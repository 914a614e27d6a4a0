import { listConflictChoices } from "../../src/conflicts/choices";
import { listConflictGroups } from "../../src/conflicts/conflictGroups";
import { planConflictResolution } from "../../src/conflicts/resolveConflict";
import { buildAppointment, buildClient, createEditContext } from "../builders";
import { applyPlan } from "../helpers";

export const context = createEditContext();
export const client = buildClient({ phone: "555 0100", notes: "Short almond\nLikes red" });
export const upcoming = buildAppointment({ clientId: client.id, start: "2027-01-20T10:00" });
export const visit = buildAppointment({
	id: upcoming.id,
	clientId: client.id,
	services: upcoming.services,
	start: "2027-01-06T10:00",
	status: "completed",
	paymentMethod: "cash",
	tipCents: 500,
});

export const listChoices = (book) => listConflictChoices(listConflictGroups(book)[0], context.now);
export const planChoice = (book, choice, answers = {}) =>
	planConflictResolution(book, context, { group: listConflictGroups(book)[0], choice, ...answers });
export const applyChoice = (book, choice, answers = {}) =>
	applyPlan(book, planChoice(book, choice, answers));
