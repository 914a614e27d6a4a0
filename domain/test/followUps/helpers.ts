import { countUrgentTasks, listFollowUps } from "../../src/followUps/followUps";
import { planMarks } from "../../src/followUps/marks";
import { createEditContext } from "../builders";
import { applyPlan, buildAppointmentAt, toInstant, toLocalTime } from "../helpers";

export const FRIDAY_NOON = "2027-01-08T12:00";

export const listOfKind = (book, kind, now = FRIDAY_NOON) =>
	listFollowUps(book, toInstant(now), kind);
export const countTasks = (book) => countUrgentTasks(book, toInstant(FRIDAY_NOON));
export const listDays = (book, kind, now?) =>
	listOfKind(book, kind, now).map(({ appointment, appointments }) =>
		toLocalTime((appointment ?? appointments[0]).start).slice(0, 10),
	);
export const buildOnDays = (days, fields?) =>
	days.map((day) => buildAppointmentAt(`${day}T14:00`, fields));
export function markFirst(book, kind) {
	const [{ mark, marks = [mark] }] = listOfKind(book, kind);
	return applyPlan(book, planMarks(book, createEditContext(FRIDAY_NOON), marks, "messaged"));
}
