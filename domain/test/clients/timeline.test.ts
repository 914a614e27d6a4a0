import { randomUUID } from "node:crypto";
import { buildTimeline, expandTimeline } from "../../src/clients/timeline";
import { buildAppointmentAt, toInstant, toLocalTime } from "../helpers";

const now = toInstant("2027-01-10T10:30");
const seriesId = randomUUID();
const buildOn = (date, fields = {}) => buildAppointmentAt(`2027-01-${date}T10:00`, fields);
const describeRows = (rows) =>
	rows.map(
		({ section, appointment, laterAppointments }) =>
			`${section} ${toLocalTime(appointment.start).slice(8, 10)} +${laterAppointments.length}`,
	);

test("upcoming appointments, including one in progress, precede the history", () => {
	const rows = buildTimeline(
		[buildOn("01", { status: "completed" }), buildOn("05"), buildOn("10"), buildOn("20")],
		now,
	);
	expect(describeRows(rows)).toEqual([
		"upcoming 10 +0",
		"upcoming 20 +0",
		"history 05 +0",
		"history 01 +0",
	]);
});

test("a series folds its future dates and keeps each past visit", () => {
	const past = ["01", "08"].map((date) => buildOn(date, { seriesId, status: "completed" }));
	const future = ["15", "22", "29"].map((date) => buildOn(date, { seriesId }));
	expect(describeRows(buildTimeline([...past, ...future], now))).toEqual([
		"upcoming 15 +2",
		"history 08 +0",
		"history 01 +0",
	]);
});

test("the cancelled future dates of a series are one row of the history", () => {
	const cancelled = ["15", "22", "29"].map((date) =>
		buildOn(date, { seriesId, status: "cancelled" }),
	);
	expect(describeRows(buildTimeline(cancelled, now))).toEqual(["history 15 +2"]);
});

test("an expanded series lists its later dates", () => {
	const series = ["15", "22"].map((date) => buildOn(date, { seriesId }));
	const rows = expandTimeline(buildTimeline(series, now), new Set([series[0].id]));
	expect(describeRows(rows)).toEqual(["upcoming 15 +1", "upcoming 22 +0"]);
});
