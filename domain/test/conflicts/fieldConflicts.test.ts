import { applyChanges, invertChanges } from "../../src/book/changes";
import { listConflictGroups } from "../../src/conflicts/conflictGroups";
import { planConflictResolution } from "../../src/conflicts/resolveConflict";
import { buildBook, buildOwner, buildSupply } from "../builders";
import { applyPlan, listField, putRecord } from "../helpers";
import { buildLostValues } from "./builders";
import { applyChoice, client, context, listChoices, planChoice, visit } from "./fixtures";

const buildClientConflictBook = (lostValues) =>
	buildBook({
		clients: [client],
		conflicts: [buildLostValues("clients", { ...client, ...lostValues }, Object.keys(lostValues))],
	});

describe("a field conflict", () => {
	test("keepCurrent only removes the conflict", () => {
		expect(planChoice(buildClientConflictBook({ notes: "Allergic" }), "keepCurrent")).toMatchObject(
			[{ kind: "conflicts", record: null }],
		);
	});

	test("useOther keeps a later edit to another field", () => {
		const book = putRecord(buildClientConflictBook({ notes: "Allergic" }), "clients", {
			...client,
			phone: "555 0199",
		});
		expect(applyChoice(book, "useOther").clients.get(client.id)).toMatchObject({
			notes: "Allergic",
			phone: "555 0199",
		});
	});

	test("keepBoth writes a shared line once", () => {
		const book = applyChoice(
			buildClientConflictBook({ notes: "Short almond\nAllergic" }),
			"keepBoth",
		);
		expect(book.clients.get(client.id).notes).toBe("Short almond\nLikes red\nAllergic");
		expect(book.conflicts.size).toBe(0);
	});

	test("keepBoth joins two alerts on one line", () => {
		const book = putRecord(buildClientConflictBook({ alert: "Diabetic; No HEMA" }), "clients", {
			...client,
			alert: "Diabetic; No latex",
		});
		expect(applyChoice(book, "keepBoth").clients.get(client.id).alert).toBe(
			"Diabetic; No latex; No HEMA",
		);
	});

	test("keepBoth joins two visit notes", () => {
		const book = buildBook({
			appointments: [{ ...visit, visitNote: "Colour 102" }],
			conflicts: [
				buildLostValues("appointments", { ...visit, visitNote: "Chrome" }, ["visitNote"]),
			],
		});
		expect(listField(applyChoice(book, "keepBoth"), "visitNote")).toEqual(["Colour 102\nChrome"]);
	});

	test("useOther restores a count with its time", () => {
		const supply = buildSupply({ quantity: 4, countedAt: "2027-01-06T12:00:00.000Z" });
		const lost = { ...supply, quantity: 10, countedAt: "2027-01-06T08:00:00.000Z" };
		const book = buildBook({
			supplies: [supply],
			conflicts: [buildLostValues("supplies", lost, ["quantity"])],
		});
		expect(applyChoice(book, "useOther").supplies.all()).toEqual([lost]);
	});

	test("keepBoth leaves a conflicting phone number for review", () => {
		const book = applyChoice(
			buildClientConflictBook({ notes: "Allergic", phone: "555 0199" }),
			"keepBoth",
		);
		expect(book.conflicts.all()).toMatchObject([{ fields: ["phone"] }]);
	});

	test("keepBoth is rejected if the joined text exceeds the limit", () => {
		expect(
			planChoice(buildClientConflictBook({ notes: "x".repeat(5_000) }), "keepBoth").error,
		).toEqual({ kind: "invalid", errors: { notes: "notesTooLong" } });
	});

	test("keepBoth joins one template and keeps the others", () => {
		const templates = { reminder: "A", comeBack: null, birthday: "Happy day" };
		const owner = buildOwner({ templates });
		const lost = { ...owner, templates: { ...templates, reminder: "B", birthday: null } };
		const book = buildBook({
			owner,
			conflicts: [buildLostValues("owner", lost, ["templates.reminder"])],
		});
		expect(applyChoice(book, "keepBoth").owner.templates).toEqual({
			...templates,
			reminder: "A\nB",
		});
	});

	test.each([
		[{ notes: "Allergic" }, ["keepBoth", "keepCurrent", "useOther"]],
		[{ notes: null }, ["keepCurrent", "useOther"]],
		[{ name: "Anna" }, ["keepCurrent", "useOther"]],
		[{ notes: client.notes }, ["keepCurrent"]],
	])("that holds %j offers %j", (lostValues, expected) => {
		expect(listChoices(buildClientConflictBook(lostValues))).toEqual(expected);
	});

	test("a second resolution changes nothing", () => {
		const book = buildClientConflictBook({ notes: "Allergic" });
		const request = { group: listConflictGroups(book)[0], choice: "useOther" };
		expect(planConflictResolution(applyChoice(book, "keepCurrent"), context, request)).toEqual([]);
	});

	test("the inverse of a resolution restores the value and the conflict", () => {
		const book = buildClientConflictBook({ notes: "Allergic" });
		const plan = planChoice(book, "useOther");
		const reverted = applyChanges(applyPlan(book, plan), invertChanges(book, plan));
		expect(listConflictGroups(reverted)).toEqual(listConflictGroups(book));
	});
});
