import { planBooking } from "../src/appointments/booking";
import { byStart } from "../src/appointments/lookup";
import { applyChanges, put } from "../src/book/changes";
import { clockTimeAt } from "../src/calendar/clock";
import { dayOf, wallMinutesOf } from "../src/calendar/days";
import { aLine, anAppointment, aService, contextAt } from "./builders";

/** Santiago and Havana change their clocks at midnight, and Lord Howe by 30 minutes. */
export const TIME_ZONES = [
	"UTC",
	"America/New_York",
	"America/Santiago",
	"America/Havana",
	"America/St_Johns",
	"Asia/Kathmandu",
	"Australia/Lord_Howe",
	"Pacific/Kiritimati",
];

export const WHOLE_DAY = { startTime: "00:00", endTime: "00:00" };
export const CLOSED_WEEKENDS = ["closed", null, null, null, null, null, "closed"];

/** Converts a local time such as "2027-01-07T10:00" to UTC. `toLocalTime` is its inverse. */
export const toInstant = (localTime) => new Date(localTime).toISOString();
export const toLocalTime = (instant) => `${dayOf(instant)}T${clockTimeAt(wallMinutesOf(instant))}`;

export function buildAppointment(start, { durationMin = 60, ...fields } = {}) {
	return anAppointment({ start, services: [aLine(aService({ durationMin }))], ...fields });
}

export const buildVisit = (start, fields = {}) =>
	buildAppointment(start, { status: "completed", ...fields });

export function applyPlan(book, plan) {
	if ("refused" in plan) throw new Error(`Unexpected refusal: ${JSON.stringify(plan.refused)}`);
	return applyChanges(book, plan);
}

export const putRecord = (book, kind, record) => applyChanges(book, [put(kind, record)]);

export const saveBooking = (book, request, now?) =>
	applyPlan(book, planBooking(book, contextAt(now), request));

export const getRefusal = (book, request) => planBooking(book, contextAt(), request).refused;

export const listAppointments = (book) => [...book.appointments.all()].sort(byStart);
export const listField = (book, name) => listAppointments(book).map((record) => record[name]);
export const listStarts = (book) => listField(book, "start").map(toLocalTime);
