import { findNoteMatch, searchClientsAndNotes } from "../../src/clients/noteSearch";
import { buildBook, buildClient } from "../builders";

const ana = buildClient({ name: "Ana Ruiz", alert: "Alérgica (HEMA/látex)" });
const bea = buildClient({ name: "Bea Soto", notes: "Short almond, two coats.\nLikes “rosa” 214" });
const rosa = buildClient({ name: "Rosa Vidal", notes: "Rosa is her mother's name too" });
const { clients } = buildBook({ clients: [ana, bea, rosa] });

test.each([
	["ignores case, accents and punctuation", "LATEX", [ana]],
	["lists a name match once, before a note match", "rosa", [rosa, bea]],
	["combines a name with a note", "bea alm", [bea]],
	["finds a number", "214", [bea]],
	["matches only the start of a word", "ema", []],
	["skips notes for a single letter", "h", []],
])("search %s", (_description, query, expected) => {
	expect(searchClientsAndNotes(clients, query).clients).toEqual(expected);
});

test("a match in the alert names that field", () => {
	expect(findNoteMatch(ana, "hema")).toEqual({ field: "alert", excerpt: ana.alert });
});

test("an excerpt starts just before the matching word", () => {
	expect(findNoteMatch(bea, "soto rosa")).toEqual({
		field: "notes",
		excerpt: "…coats. Likes “rosa” 214",
	});
});
