import { shiftDay } from "../../src/calendar/days";
import { isLapsed, listLikelyClients, listLateClients } from "../../src/clients/rhythm";
import { buildBook, buildClient } from "../builders";
import { buildAppointmentAt, buildVisit } from "../helpers";

const TODAY = "2027-01-07";
const ana = buildClient();

const buildVisits = (client, daysAgo) =>
	daysAgo.map((days) => buildVisit(`${shiftDay(TODAY, -days)}T10:00`, { clientId: client.id }));
const listOverdue = (daysAgo, others = []) =>
	listLateClients(
		buildBook({ clients: [ana], appointments: [...buildVisits(ana, daysAgo), ...others] }),
		TODAY,
	).filter((rhythm) => !isLapsed(rhythm));

test.each([
	["a fortnightly client after three weeks", [49, 35, 21], 14],
	["a client who once took a long break", [153, 132, 72, 51, 30], 21],
	["a half-yearly client after eight months", [600, 420, 240], 180],
	["a client with two visits on each day", [51, 51, 30, 30], 21],
])("%s is overdue", (_, daysAgo, usualDays) => {
	expect(listOverdue(daysAgo)).toMatchObject([
		{ client: ana, usualDays, daysSince: daysAgo.at(-1) },
	]);
});

test.each([
	["a six-weekly client after five weeks", [119, 77, 35]],
	["a client who is two days late", [44, 30, 16]],
	["a client with one visit", [60]],
	["a new client who came back once for a repair", [12, 10]],
	[
		"a client who changed from fortnightly to monthly",
		[229, 215, 201, 187, 173, 159, 145, 115, 85, 55, 25],
	],
	["a client who left half a year ago", [228, 214, 200]],
])("%s is not overdue", (_, daysAgo) => {
	expect(listOverdue(daysAgo)).toEqual([]);
});

test.each([
	["scheduled", 0],
	["cancelled", 1],
])("a %s future appointment leaves %i clients overdue", (status, expected) => {
	const next = buildAppointmentAt("2027-02-01T10:00", { clientId: ana.id, status });
	expect(listOverdue([49, 35, 21], [next])).toHaveLength(expected);
});

test("a deleted client is not overdue", () => {
	expect(
		listLateClients(buildBook({ appointments: buildVisits(ana, [49, 35, 21]) }), TODAY),
	).toEqual([]);
});

test("likely clients are those nearest to being due, then the newest", () => {
	const [due, seenYesterday, newest] = [
		buildClient(),
		buildClient(),
		buildClient({ createdAt: "2027-01-01T00:00:00Z" }),
	];
	const book = buildBook({
		clients: [ana, newest, seenYesterday, due],
		appointments: [...buildVisits(seenYesterday, [43, 22, 1]), ...buildVisits(due, [28, 14])],
	});
	expect(listLikelyClients(book, TODAY, 3)).toEqual([due, seenYesterday, newest]);
});
