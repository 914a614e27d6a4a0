import { namesOfLines } from "../../src/appointments/lines";
import { buildClient, buildService, buildTeamMember } from "../builders";
import { listAppointments, listField } from "../helpers";
import { buildCalendar, buildEvent } from "./calendars";
import {
	ana,
	brows,
	buildSalon,
	cora,
	gel,
	importFile,
	listOutcomes,
	previewFile,
} from "./helpers";

const bea = buildTeamMember({ name: "Bea" });
const maniPedi = buildService({ name: "Manicure and pedicure" });
const teamBook = buildSalon({ teamMembers: [bea], services: [gel, brows, maniPedi] });

const buildFile = (...titles) =>
	buildCalendar(
		...titles.map((title, index) => buildEvent(index, title, `:202701${11 + index}T100000`)),
	);

test.each([
	["Ana R - gel", "Gel nails", null],
	["ANA RUÍZ: Gel nails + brows", "Gel nails, Brows", null],
	["Ruiz, Ana (gel)", "Gel nails", null],
	["gel - Ana R.", "Gel nails", null],
	["A. Ruiz gel", "Gel nails", null],
	["Ana gel", "Gel nails", null],
	["Ana-gel 💅 $40", "Gel nails", null],
	["Manicure and pedicure for Ana", "Manicure and pedicure", null],
	["Ana - mani/pedi", "Manicure and pedicure", null],
	["Ana Ruiz gel with Bea", "Gel nails", bea.id],
	["Bea: Ana - brows", "Brows", bea.id],
])("the title %s matches without a question", (title, serviceNames, memberId) => {
	const appointments = listAppointments(importFile(buildFile(title), teamBook));
	expect(
		appointments.map((each) => [each.clientId, namesOfLines(each.services), each.memberId]),
	).toEqual([[ana.id, serviceNames, memberId]]);
});

test("a name that fits two clients is asked about, with both suggested", () => {
	const namesake = buildClient({ name: "Ana Rey" });
	const { rows, questions } = previewFile(
		buildFile("Ana R - gel"),
		buildSalon({ clients: [ana, namesake] }),
	);
	expect(rows[0].outcome.type).toBe("unanswered");
	expect(new Set(questions[0].match.suggestedIds)).toEqual(new Set([ana.id, namesake.id]));
});

test.each(["Jen W", "Jenny Wu"])("the nickname %s suggests its client", (nickname) => {
	const jennifer = buildClient({ name: "Jennifer Wu" });
	const { questions } = previewFile(
		buildFile(`${nickname} - gel`),
		buildSalon({ clients: [ana, jennifer] }),
	);
	expect(questions[0].match).toMatchObject({ matchedId: undefined, suggestedIds: [jennifer.id] });
});

test.each([
	["Canceled: Ana - gel", "cancelled"],
	["Ana - gel - CANCELADA", "cancelled"],
	["Ana gel (no-show)", "no_show"],
])("the title %s gives the status %s", (title, status) => {
	expect(listAppointments(importFile(buildFile(title)))).toMatchObject([
		{ clientId: ana.id, status, notes: title },
	]);
});

test.each(["Gel nails / Brows", "Gel nails and Brows"])("the cell %s is two services", (cell) => {
	const book = importFile(`Date,Client,Service\n2027-01-11 10:00,Ana Ruiz,${cell}`);
	expect(listField(book, "services").map(namesOfLines)).toEqual(["Gel nails, Brows"]);
});

test("a phone that the matched client lacks goes to the appointment's notes", () => {
	const file = "Date,Client,Phone,Service\n2027-01-11 10:00,Cora Diaz,202 555 0177,Brows";
	expect(listField(importFile(file), "notes")).toEqual(["202 555 0177"]);
});

test("a phone tells namesakes apart", () => {
	const book = buildSalon({
		clients: [ana, buildClient({ name: ana.name, phone: "202-555-0199" })],
	});
	const file = "Date,Client,Phone,Service\n2027-01-11 10:00,Ana Ruiz,+1 202 555 0101,Brows";
	expect(listField(importFile(file, book), "clientId")).toEqual([ana.id]);
});

test.each([
	["a namesake with another phone", "Ana Ruiz,202 555 0199,Brows,"],
	["a relative with the same phone", "Mia Ruiz,202 555 0101,Brows,"],
	["part of a service's name", "Ana Ruiz,,Nails,"],
	["an unknown status", "Ana Ruiz,,Brows,Waiting list"],
])("a row with %s is asked about", (_, cells) => {
	expect(listOutcomes(`Date,Client,Phone,Service,Status\n2027-01-11 10:00,${cells}`)).toEqual([
		"unanswered",
	]);
});

describe("an unmatched name", () => {
	const file = buildFile("Zoe - gel", "zoe - brows");
	const importAs = (answer) => importFile(file, buildSalon(), { answersByName: { Zoe: answer } });

	test("is one question for all its events", () => {
		expect(previewFile(file).questions[0]).toMatchObject({ match: { name: "Zoe" }, eventCount: 2 });
	});

	test("can be an existing client", () => {
		expect(listField(importAs(cora), "clientId")).toEqual([cora.id, cora.id]);
	});

	test("can be one new client", () => {
		const book = importAs("new");
		expect(listField(book, "clientId").map((id) => book.clients.get(id).name)).toEqual([
			"Zoe",
			"Zoe",
		]);
		expect(book.clients.size).toBe(3);
	});

	test.each(["timeOff", "leftOut"])("can be %s", (answer) => {
		expect(listOutcomes(file, buildSalon(), { otherNames: answer })).toEqual([answer, answer]);
	});
});

test.each(["Gel nails + Brows × 2", "Gel nails + Brows x2"])("%s is three lines", (cell) => {
	const [{ services }] = listAppointments(
		importFile(`Date,Client,Service\n2027-01-11 10:00,Ana Ruiz,${cell}`),
	);
	expect(services.map(({ serviceId }) => serviceId)).toEqual([gel.id, brows.id, brows.id]);
});

test("a new service takes its length and price from the file", () => {
	const file = "Date,Client,Service,Minutes,Price\n2027-01-11 10:00,Ana Ruiz,Lashes,75,55";
	const book = importFile(file, buildSalon({ services: [] }), { otherNames: "new" });
	expect(book.services.all()).toMatchObject([
		{ name: "Lashes", durationMin: 75, priceCents: 5500 },
	]);
});

test("leaving out part of a title keeps the appointment, with the title in its notes", () => {
	const book = importFile(buildFile("Ana - gel - bring photo"), buildSalon(), {
		otherNames: "leftOut",
	});
	expect(listAppointments(book)).toMatchObject([
		{ services: [{ serviceId: gel.id }], notes: "Ana - gel - bring photo" },
	]);
});

describe("team members", () => {
	const buildSheet = (...names) =>
		[
			"Date,Client,Service,Staff",
			...names.map((name, index) => `2027-01-11 10:00,${[ana, cora][index].name},Brows,${name}`),
		].join("\n");

	test("the only person in a solo owner's file is the owner", () => {
		expect(listField(importFile(buildSheet("Maria")), "memberId")).toEqual([null]);
	});

	test("two new members can have appointments at the same time", () => {
		const book = importFile(buildSheet("Maria", "Kim"), buildSalon(), { otherNames: "new" });
		expect(
			listField(book, "memberId")
				.map((id) => book.teamMembers.get(id).name)
				.sort(),
		).toEqual(["Kim", "Maria"]);
	});

	test("an event that names nobody goes to the chosen member", () => {
		expect(
			listField(
				importFile(buildFile("Ana - gel"), teamBook, { defaultMemberId: bea.id }),
				"memberId",
			),
		).toEqual([bea.id]);
	});
});
