import { listConflictGroups } from "@halfmoon/domain/conflicts/conflictGroups";
import { randomUUID } from "node:crypto";
import { shiftDay } from "@halfmoon/domain/calendar/days";
import {
	buildAppointment,
	buildBook,
	buildClient,
	buildLine,
	buildOwner,
	buildSeriesPattern,
	buildService,
	createEditContext,
} from "../../../domain/test/builders";
import { buildLostDeletion, buildLostValues } from "../../../domain/test/conflicts/builders";
import { describeConflict, describeResolution } from "../../src/features/sync/describeConflict";
import { createDisplayContext } from "./displayContext";

const client = buildClient({ notes: "Likes red" });
const appointment = buildAppointment({ clientId: client.id, start: "2040-01-20T10:00" });

function describeFirstConflict(records) {
	const book = buildBook({ clients: [client], ...records });
	return describeConflict(
		createDisplayContext(book),
		listConflictGroups(book)[0],
		createEditContext().now,
	);
}
const listLabels = ({ choices }) => choices.map(({ label }) => label);

test("a long note is shown in full", () => {
	const notes = "Short almond. ".repeat(300) + "Allergic";
	const { sections } = describeFirstConflict({
		conflicts: [buildLostValues("clients", { ...client, notes }, ["notes"])],
	});
	expect(sections[0].comparisons).toEqual([
		{ label: "Notes", scope: null, current: "Likes red", other: notes },
	]);
});

test("hours and templates show only the entries that differ", () => {
	const owner = buildOwner({ weekHours: ["closed", "closed", null, null, null, null, null] });
	const lost = {
		...owner,
		weekHours: ["closed", { start: "10:00", end: "14:00" }, null, null, null, null, "closed"],
		templates: { reminder: "See you" },
	};
	const { sections } = describeFirstConflict({
		owner,
		conflicts: [buildLostValues("owner", lost, ["weekHours", "templates"])],
	});
	expect(sections[0].comparisons).toMatchObject([
		{ label: "Working hours · Monday", current: "Closed", other: "10:00–14:00" },
		{ label: "Working hours · Saturday", current: "Usual hours", other: "Closed" },
		{ label: "Message templates · Reminder", current: "The original wording", other: "See you" },
	]);
});

test("service lines show their minutes and prices", () => {
	const services = [buildLine(buildService({ durationMin: 90 }))];
	const lost = buildAppointment({ id: appointment.id, clientId: client.id, services });
	const { sections } = describeFirstConflict({
		appointments: [appointment],
		conflicts: [buildLostValues("appointments", lost, ["services"])],
	});
	expect(sections[0].comparisons).toMatchObject([
		{ current: "Gel nails · 60 min · $40.00", other: "Gel nails · 90 min · $40.00" },
	]);
});

describe("a series of 53", () => {
	const series = { clientId: client.id, seriesId: randomUUID() };
	const ids = Array.from({ length: 53 }, () => randomUUID());
	const buildDates = (time, notes = null) =>
		ids.map((id, week) =>
			buildAppointment({
				...series,
				id,
				notes,
				start: `${shiftDay("2040-01-20", 7 * week)}T${time}`,
			}),
		);
	const scope = "53 appointments from Fri, Jan 20, 2040";

	test("has one row for each field", () => {
		const pattern = buildSeriesPattern(series);
		const description = describeFirstConflict({
			appointments: buildDates("10:00"),
			seriesPatterns: [pattern],
			conflicts: [
				buildLostValues("seriesPatterns", { ...pattern, notes: "Gel" }, ["notes"]),
				...buildDates("14:00", "Gel").map((date) =>
					buildLostValues("appointments", date, ["start", "notes"]),
				),
			],
		});
		expect(description.title).toBe("Ana Test");
		expect(description.sections[0].comparisons).toEqual([
			{
				label: "Start of the first one",
				scope,
				current: "Fri, Jan 20, 2040 · 10:00",
				other: "Fri, Jan 20, 2040 · 14:00",
			},
			{ label: "Notes", scope, current: "(empty)", other: "Gel" },
		]);
	});

	test("that was deleted with its client is one row under her name", () => {
		const description = describeFirstConflict({
			clients: [],
			conflicts: [
				buildLostValues("clients", client),
				...buildDates("10:00").map((date) => buildLostValues("appointments", date)),
			],
		});
		expect(description.title).toBe("Ana Test");
		expect(description.sections[0].details).toEqual([
			{ label: "Notes", value: "Likes red" },
			{ label: scope, value: "10:00 · Gel nails · $40.00" },
		]);
	});
});

test.each([
	[
		"a deletion that lost",
		buildLostDeletion("clients", client),
		["Keep in my book", "Delete anyway"],
	],
	[
		"an edit of a deleted record",
		buildLostValues("appointments", appointment),
		["Restore", "Leave deleted"],
	],
	["a conflict that no longer differs", buildLostValues("clients", client, ["notes"]), ["Dismiss"]],
])("%s has its own buttons", (_name, conflict, expected) => {
	expect(listLabels(describeFirstConflict({ conflicts: [conflict] }))).toEqual(expected);
});

test("the message of a resolution names the client", () => {
	const conflict = buildLostValues("clients", { ...client, notes: "Allergic" }, ["notes"]);
	const book = buildBook({ clients: [client], conflicts: [conflict] });
	expect(
		describeResolution(createDisplayContext(book), listConflictGroups(book)[0], "keepBoth"),
	).toBe(`Both versions kept: ${client.name}`);
});
