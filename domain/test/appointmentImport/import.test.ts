import { applyChanges, createRemoveChange } from "../../src/book/changes";
import { movedTo } from "../../src/appointments/revise";
import { resolveClientMerges } from "../../src/clientMerges/resolveBook";
import { planAccountEntry, planDepositPayback } from "../../src/payments/accountEntries";
import { planEntryCorrection } from "../../src/payments/corrections";
import { getDepositCents } from "../../src/payments/deposits";
import { collections } from "../../src/records/collections";
import { buildAppointment, builders, createEditContext } from "../builders";
import { mergeClients } from "../clientMerges/helpers";
import { applyPlan, listAppointments, listField, listStarts, putRecord } from "../helpers";
import { getTill } from "../payments/helpers";
import { buildCalendar, buildEvent } from "./calendars";
import {
	ana,
	buildSalon,
	gel,
	importFile,
	listOutcomes,
	prepareImport,
	undoImport,
} from "./helpers";

const buildSheet = (...rows) =>
	["Date,Client,Service,Minutes,Status,Price,Deposit,Created", ...rows].join("\n");
const countRecords = (book) => collections.map((kind) => [kind, book[kind].size]);

test.each([
	[120, [80, 40]],
	[10, [5, 5]],
	[1200, [600, 600]],
])("%i minutes are shared between the services as %j", (minutes, expected) => {
	const [{ services }] = listAppointments(
		importFile(buildSheet(`2027-01-11 10:00,Ana Ruiz,Gel nails + Brows,${minutes}`)),
	);
	expect(services.map(({ durationMin }) => durationMin)).toEqual(expected);
});

describe("money", () => {
	test("the file's price replaces the service's", () => {
		expect(
			listField(importFile(buildSheet("2027-01-11 10:00,Ana Ruiz,Brows,,,17.50")), "priceCents"),
		).toEqual([1750]);
	});

	test("a deposit is held for its appointment, and dated the day of booking", () => {
		const book = importFile(buildSheet("2027-01-11 10:00,Ana Ruiz,Brows,,,,5,2026-12-20"));
		expect(getDepositCents(book, listAppointments(book)[0])).toBe(500);
		expect(book.accountEntries.all()).toMatchObject([{ occurredAt: "2026-12-20T12:00:00.000Z" }]);
	});

	describe("a deposit without a day of booking", () => {
		const book = importFile(buildSheet("2027-01-11 10:00,Ana Ruiz,Brows,,,,5"));
		const [appointment] = listAppointments(book);
		const [deposit] = book.accountEntries.all();

		test("is held for its appointment, and is not received today", () => {
			expect([getDepositCents(book, appointment), getTill(book, "2027-01-07")]).toEqual([500, {}]);
		});

		test("leaves the till when it is paid back", () => {
			const plan = planDepositPayback(book, createEditContext(), appointment.id);
			expect(getTill(applyPlan(book, plan), "2027-01-07")).toEqual({ none: -500 });
		});

		test("is received on the day that the owner gives it", () => {
			const plan = planEntryCorrection(book, createEditContext(), deposit.id, {
				day: "2027-01-04",
			});
			expect(getTill(applyPlan(book, plan), "2027-01-04")).toEqual({ none: 500 });
		});
	});

	test("a cancelled appointment's deposit is a note, not credit", () => {
		const book = importFile(buildSheet("2027-01-11 10:00,Ana Ruiz,Brows,,Cancelled,20,5"));
		expect([book.accountEntries.size, ...listField(book, "notes")]).toEqual([0, "Deposit: 5"]);
	});
});

describe("overlaps", () => {
	test("an event over a stored appointment is not saved", () => {
		const book = buildSalon({ appointments: [buildAppointment({ start: "2027-01-11T09:30" })] });
		const file = buildSheet("2027-01-11 10:00,Ana Ruiz,Brows", "2027-01-11 10:30,Cora Diaz,Brows");
		expect(listStarts(importFile(file, book))).toEqual(["2027-01-11T09:30", "2027-01-11T10:30"]);
	});

	test("of two events in a file, the later is listed", () => {
		expect(
			listOutcomes(
				buildSheet("2027-01-11 10:15,Cora Diaz,Brows", "2027-01-11 10:00,Ana Ruiz,Brows"),
			),
		).toEqual(["new", "overlap"]);
	});

	test("a cancelled event holds no time", () => {
		expect(
			listOutcomes(
				buildSheet(
					"2027-01-11 10:00,Cora Diaz,Brows,,Cancelled",
					"2027-01-11 10:00,Ana Ruiz,Brows",
				),
			),
		).toEqual(["new", "new"]);
	});

	test("nothing is saved if a sync took a time after the preview", () => {
		const planner = prepareImport(buildSheet("2027-01-11 10:00,Ana Ruiz,Brows"), buildSalon());
		const book = buildSalon({ appointments: [buildAppointment({ start: "2027-01-11T10:00" })] });
		expect(planner(book, createEditContext())).toEqual({ error: "previewOutdated" });
	});
});

describe("repeats", () => {
	const importRule = (title, ...lines) =>
		importFile(buildCalendar(buildEvent("a", title, ":20270111T100000", ...lines)), buildSalon(), {
			otherNames: "timeOff",
		});

	test("a weekly rule becomes a series with a pattern", () => {
		const book = importRule("Ana - gel", "RRULE:FREQ=WEEKLY;INTERVAL=3;COUNT=3");
		const [pattern] = book.seriesPatterns.all();
		expect(pattern).toMatchObject({
			clientId: ana.id,
			everyWeeks: 3,
			services: [{ serviceId: gel.id }],
		});
		expect(listField(book, "seriesId")).toEqual(Array(3).fill(pattern.seriesId));
	});

	test("a rule with two weekdays becomes two series", () => {
		expect(
			importRule("Ana - gel", "RRULE:FREQ=WEEKLY;BYDAY=MO,TH;COUNT=4").seriesPatterns.size,
		).toBe(2);
	});

	test("a monthly rule becomes single appointments", () => {
		expect(listField(importRule("Ana - gel", "RRULE:FREQ=MONTHLY;COUNT=2"), "seriesId")).toEqual([
			null,
			null,
		]);
	});

	test("repeating time off is one record on each side of an exception", () => {
		const book = importRule(
			"Lunch",
			"RRULE:FREQ=WEEKLY;BYDAY=MO,TH;COUNT=6",
			"EXDATE:20270121T100000",
		);
		const ranges = book.timeOff
			.all()
			.map(({ firstDay, lastDay, weekdays }) => [firstDay, lastDay, weekdays]);
		expect(ranges.sort()).toEqual([
			["2027-01-11", "2027-01-18", [1, 4]],
			["2027-01-25", "2027-01-28", [1, 4]],
		]);
	});
});

test("an all-day event can become time off for its days", () => {
	const file = buildCalendar(
		buildEvent("a", "Holiday", ";VALUE=DATE:20270201", "DTEND;VALUE=DATE:20270206"),
	);
	expect(importFile(file, buildSalon(), { otherNames: "timeOff" }).timeOff.all()).toMatchObject([
		{
			label: "Holiday",
			firstDay: "2027-02-01",
			lastDay: "2027-02-05",
			startTime: "00:00",
			endTime: "00:00",
		},
	]);
});

test.each([
	[{}, []],
	[{ includesPast: true }, ["no_show"]],
	[{ includesPast: true, pastStatus: "completed" }, ["no_show", "completed"]],
	[{ includesPast: true, pastStatus: "scheduled" }, ["no_show", "scheduled"]],
	[{ includesPast: true, pastStatus: "leftOut" }, ["no_show"]],
])("with the answers %j, past events import as %j", (answers, expected) => {
	const file = buildSheet(
		"2026-12-01 10:00,Ana Ruiz,Brows,,No Show",
		"2026-12-02 10:00,Ana Ruiz,Brows,,Confirmed",
	);
	expect(listField(importFile(file, buildSalon(), answers), "status")).toEqual(expected);
});

describe("after an import", () => {
	const file = buildSheet(
		"2027-01-11 10:00,Zoe,Lashes,60,,50,10",
		"2027-01-12 10:00,Yara,Brows",
		"2027-01-13 12:00,Lunch,,60",
		"2027-01-14 12:00,Lunch,,60",
	);
	const options = { otherNames: "new", answersByName: { Lunch: "timeOff" } };
	const imported = importFile(file, buildSalon(), options);
	const [zoes, yaras] = listAppointments(imported);
	const listClientNames = (book) =>
		book.clients
			.all()
			.map(({ name }) => name)
			.sort();

	test("importing again adds nothing, even if appointments were moved or deleted", () => {
		const moved = putRecord(imported, "appointments", movedTo(zoes, "2027-02-01T10:00:00.000Z"));
		const book = applyChanges(moved, [createRemoveChange("appointments", yaras.id)]);
		expect(listOutcomes(file, book, options)).toEqual(Array(4).fill("existing"));
	});

	test("another device derives the same ids and checksums", () => {
		const getEntries = (book) => book.importBatches.all()[0].entries;
		expect(getEntries(importFile(file, buildSalon(), options))).toEqual(getEntries(imported));
	});

	test("a client who was merged into another does not get her id again", () => {
		const merge = builders.clientMerges({ clientId: ana.id, duplicateId: zoes.clientId });
		const book = importFile(file, buildSalon({ clientMerges: [merge] }), options);
		expect([book.clients.size, book.clients.get(zoes.clientId)]).toEqual([4, undefined]);
	});

	test("undo removes all that was added", () => {
		expect(countRecords(undoImport(imported))).toEqual(countRecords(buildSalon()));
	});

	test("undo removes the appointment and deposit of a client who was merged since", () => {
		const merged = applyPlan(
			imported,
			mergeClients(ana, { id: zoes.clientId })(imported, createEditContext()),
		);
		const book = undoImport(resolveClientMerges(merged));
		expect([book.appointments.size, book.accountEntries.size, listClientNames(book)]).toEqual([
			0,
			0,
			["Ana Ruiz", "Cora Diaz"],
		]);
	});

	test("undo keeps an imported client into whom another was merged", () => {
		const merged = applyPlan(
			imported,
			mergeClients({ id: zoes.clientId }, ana)(imported, createEditContext()),
		);
		expect(listClientNames(undoImport(resolveClientMerges(merged)))).toEqual(["Cora Diaz", "Zoe"]);
	});

	test("importing after an undo adds everything again", () => {
		expect(countRecords(importFile(file, undoImport(imported), options))).toEqual(
			countRecords(imported),
		);
	});

	test("undo keeps an edited appointment with its client, service and deposit", () => {
		const book = undoImport(putRecord(imported, "appointments", { ...zoes, notes: "Red" }));
		expect(listField(book, "id")).toEqual([zoes.id]);
		expect(listClientNames(book)).toEqual(["Ana Ruiz", "Cora Diaz", "Zoe"]);
		expect([book.services.size, getDepositCents(book, zoes)]).toEqual([3, 1000]);
	});

	test("undo keeps an appointment that has had a deposit since", () => {
		const deposit = {
			type: "deposit",
			clientId: zoes.clientId,
			appointmentId: zoes.id,
			amountCents: 500,
		};
		const book = undoImport(
			applyPlan(imported, planAccountEntry(imported, createEditContext(), deposit)),
		);
		expect(listAppointments(book).map((each) => getDepositCents(book, each))).toEqual([1500]);
	});

	test("undo keeps a new client who has been booked since", () => {
		const book = undoImport(
			putRecord(imported, "appointments", buildAppointment({ clientId: yaras.clientId })),
		);
		expect(listClientNames(book)).toEqual(["Ana Ruiz", "Cora Diaz", "Yara"]);
	});
});

test("an appointment that was already typed in is not added", () => {
	const book = buildSalon({
		appointments: [buildAppointment({ clientId: ana.id, start: "2027-01-11T10:00" })],
	});
	expect(listOutcomes(buildSheet("2027-01-11 10:00,Ana Ruiz,Brows"), book)).toEqual(["existing"]);
});
