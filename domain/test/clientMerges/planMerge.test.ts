import { listLikelyDuplicates } from "../../src/clients/duplicates";
import { buildBook, buildClient, createEditContext } from "../builders";
import { applyPlan } from "../helpers";
import { mergeClients } from "./helpers";

function planPairMerge(clientFields, duplicateFields) {
	const clients = [buildClient(clientFields), buildClient(duplicateFields)];
	return mergeClients(...clients)(buildBook({ clients }), createEditContext());
}

test.each([
	[{}, { phone: "202-555-0100" }, { phone: "202-555-0100", notes: null }],
	[{ phone: "202-555-0100" }, { phone: "+1 202 555 0100" }, { phone: "202-555-0100", notes: null }],
	[{ phone: "202-555-0100" }, { phone: "202-555-0199" }, { notes: "Other phone: 202-555-0199" }],
	[{ name: "Ana Ruíz" }, { name: "ana" }, { name: "Ana Ruíz", notes: null }],
	[{ name: "Mariana" }, { name: "Ana" }, { name: "Mariana", notes: "Other name: Ana" }],
	[{ alert: "HEMA" }, { alert: "Diabetic; hema" }, { alert: "HEMA; Diabetic" }],
	[{ notes: "HEMA" }, { alert: "HEMA" }, { alert: "HEMA" }],
	[{ notes: "Almond\nTea" }, { notes: "Tea\nShort" }, { notes: "Almond\nTea\nShort" }],
	[{ birthday: "--03-25" }, { birthday: "1990-03-25" }, { birthday: "1990-03-25", notes: null }],
	[{ birthday: "1990-03-25" }, { birthday: "--03-25" }, { birthday: "1990-03-25", notes: null }],
	[{ birthday: "--03-25" }, { birthday: "1990-04-01" }, { notes: "Other birthday: 1990-04-01" }],
])("%j merged with %j gives %j", (clientFields, duplicateFields, expected) => {
	const change = planPairMerge(clientFields, duplicateFields).find(
		({ kind }) => kind === "clients",
	);
	expect(change.record).toMatchObject(expected);
});

test.each([
	["alert", 150, "alertTooLong"],
	["notes", 3_000, "notesTooLong"],
])("a merge is rejected if the combined %s would exceed the limit", (field, length, error) => {
	expect(planPairMerge({ [field]: "a".repeat(length) }, { [field]: "b".repeat(length) })).toEqual({
		error,
	});
});

test("merging the same pair again changes nothing", () => {
	const [ana, duplicate] = [buildClient(), buildClient()];
	const book = buildBook({ clients: [ana, duplicate] });
	const mergedBook = applyPlan(book, mergeClients(ana, duplicate)(book, createEditContext()));
	expect(mergeClients(duplicate, ana)(mergedBook, createEditContext())).toEqual([]);
});

test("a merge with a deleted client is rejected", () => {
	const ana = buildClient();
	const plan = mergeClients(ana, buildClient())(buildBook({ clients: [ana] }), createEditContext());
	expect(plan).toEqual({ error: "clientChanged" });
});

test("likely duplicates share the phone or a form of the name, best match first", () => {
	const ana = buildClient({ name: "Ana Ruiz", phone: "202-555-0100" });
	const others = [
		{ name: "Ana R." },
		{ name: "Ana Lopez" },
		{ name: "Mum", phone: "+1 202 555 0100" },
		{ name: "ana ruíz" },
	].map((fields) => buildClient(fields));
	const { clients } = buildBook({ clients: [ana, ...others] });
	expect(listLikelyDuplicates(clients, ana).map(({ name }) => name)).toEqual([
		"ana ruíz",
		"Ana R.",
		"Mum",
	]);
});
