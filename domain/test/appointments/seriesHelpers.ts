import { randomUUID } from "node:crypto";
import { getExtensionPattern } from "../../src/appointments/seriesPattern";
import { buildBook, buildClient, buildLine, buildService } from "../builders";
import { buildAppointmentAt, getPlanError, putRecord, saveBooking, toInstant } from "../helpers";

export const ana = buildClient();
export const gel = buildService();
export const art = buildService({ name: "Nail art", durationMin: 30, priceCents: 1500 });
export const brows = buildService({ name: "Brows", durationMin: 15, priceCents: 1000 });

/** Four Fridays. */
export const STARTS = [
	"2027-03-05T10:00",
	"2027-03-12T10:00",
	"2027-03-19T10:00",
	"2027-03-26T10:00",
];

/** A weekly series without a stored pattern, with `overrides` by index. It is open at index 1. */
export function buildSeries(overrides = {}, sharedFields = {}) {
	const shared = { seriesId: randomUUID(), seriesEveryWeeks: 1, clientId: ana.id, ...sharedFields };
	const appointments = STARTS.map((defaultStart, index) => {
		const { start = defaultStart, ...fields } = overrides[index] ?? {};
		return buildAppointmentAt(start, { ...shared, services: [buildLine(gel)], ...fields });
	});
	const book = buildBook({ clients: [ana], services: [gel, art, brows], appointments });
	return { book, originalRecord: appointments[1] };
}

export const buildMove = (start) => ({ fields: { start: toInstant(start) } });

export const addOtherAppointment = ({ book, originalRecord }, start) => ({
	originalRecord,
	book: putRecord(book, "appointments", buildAppointmentAt(start)),
});

/** Answers the conflicts of `request`, in order, with `decisions`. */
export function addDecisions(book, request, decisions) {
	if (decisions.length === 0) return request;
	const { conflicts } = getPlanError(book, request).placement;
	const entries = decisions.map((decision, index) => [conflicts[index].appointment.id, decision]);
	return { ...request, decisions: Object.fromEntries(entries) };
}

export const buildSeriesEdit = ({ book, originalRecord }, edit, decisions = []) =>
	addDecisions(book, { originalRecord, scope: "thisAndLater", ...edit }, decisions);

export const editLater = (series, edit, decisions = []) =>
	saveBooking(series.book, buildSeriesEdit(series, edit, decisions));

/** The request that Extend makes, for one month. */
export function buildExtension(book, lastDate) {
	const { seriesId, everyWeeks, clientId, start, services, customPriceCents, notes } =
		getExtensionPattern(book, lastDate);
	return {
		fields: { clientId, start, services, customPriceCents, notes },
		repeat: { seriesId, everyWeeks, months: 1 },
	};
}
