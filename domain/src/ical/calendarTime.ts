import { EventError } from "../appointmentImport/events";
import { listProperties, type Component } from "./components";

export interface CalendarTime {
	/** The reading of the zone's wall clock, to the minute, encoded as UTC milliseconds. */
	wallClockMs: number;
	/** Null for a date or a floating time, which are in the book's own zone. */
	zoneId: string | null;
	isDate: boolean;
}

export const MAX_WALL_CLOCK_MS = Date.UTC(2100, 0);

/** ical.js appends "T::" to a date that lacks VALUE=DATE. */
const JCAL_TIME = /^(\d{4}-\d\d-\d\d)(?:T::|T((?:[01]\d|2[0-3]):[0-5]\d):\d\d(Z)?)?$/;

/** Throws `EventError`. */
export function parseCalendarTime(value: unknown, zoneId: string | null): CalendarTime {
	const text = typeof value === "string" ? value : "";
	const [, day, time, utcMark] = JCAL_TIME.exec(text) ?? [];
	const wallClockMs = Date.parse(`${day}T${time ?? "00:00"}:00Z`);
	// `Date.parse` rolls 30 February over into March.
	if (Number.isNaN(wallClockMs) || new Date(wallClockMs).toISOString().slice(0, 10) !== day) {
		throw new EventError("dateInvalid", text);
	}
	if (!time) return { wallClockMs, zoneId: null, isDate: true };
	return { wallClockMs, zoneId: utcMark ? "UTC" : zoneId, isDate: false };
}

/** Returns every value of the properties called `name`. A period counts as its start. */
export function listCalendarTimes(component: Component, name: string): CalendarTime[] {
	return listProperties(component, name).flatMap(([, { tzid }, , ...values]) =>
		values.map((value) => parseCalendarTime(Array.isArray(value) ? value[0] : value, tzid || null)),
	);
}
