import { planBooking } from "../src/appointments/booking";
import { compareByStart } from "../src/appointments/lookup";
import { applyChanges, createPutChange } from "../src/book/changes";
import { clockTimeAt } from "../src/calendar/clock";
import { toLocalDate, getWallMinutes } from "../src/calendar/days";
import { buildLine, buildAppointment, buildService, createEditContext } from "./builders";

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
export const toLocalTime = (instant) =>
	`${toLocalDate(instant)}T${clockTimeAt(getWallMinutes(instant))}`;

export function buildAppointmentAt(start, { durationMin = 60, ...fields } = {}) {
	return buildAppointment({
		start,
		services: [buildLine(buildService({ durationMin }))],
		...fields,
	});
}

export const buildVisit = (start, fields = {}) =>
	buildAppointmentAt(start, { status: "completed", ...fields });

export function applyPlan(book, plan) {
	if ("error" in plan) throw new Error(`Unexpected refusal: ${JSON.stringify(plan.error)}`);
	return applyChanges(book, plan);
}

export const putRecord = (book, kind, record) =>
	applyChanges(book, [createPutChange(kind, record)]);

export const saveBooking = (book, request, now?) =>
	applyPlan(book, planBooking(book, createEditContext(now), request));

export const getPlanError = (book, request) =>
	planBooking(book, createEditContext(), request).error;

export const listAppointments = (book) => [...book.appointments.all()].sort(compareByStart);
export const listField = (book, name) => listAppointments(book).map((record) => record[name]);
export const listStarts = (book) => listField(book, "start").map(toLocalTime);
