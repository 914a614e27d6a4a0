import { blanksByKind, fillTemplate, listUnknownBlanks } from "@halfmoon/domain/messages/templates";
import { messageKinds } from "@halfmoon/domain/records/owner";
import { problemKeys } from "@halfmoon/domain/records/problems";
import { en } from "../../src/localization/en";
import { es } from "../../src/localization/es";
import { translatorFor } from "../../src/localization/translator";

function flattenTexts(node, path = []) {
	return typeof node === "string"
		? [[path.join("."), node]]
		: Object.entries(node).flatMap(([key, child]) => flattenTexts(child, [...path, key]));
}

const listMatches = (text, pattern) => [...new Set(text.match(pattern))].sort();
const indexPlaceholders = (dictionary) =>
	Object.fromEntries(
		flattenTexts(dictionary).map(([key, text]) => [key, listMatches(text, /%\{\w+\}/g)]),
	);

test("English and Spanish have the same texts with the same placeholders", () => {
	expect(indexPlaceholders(es)).toEqual(indexPlaceholders(en));
});

test("no text is empty", () => {
	expect(flattenTexts({ en, es }).filter(([, text]) => !text.trim())).toEqual([]);
});

test("every validation problem has a text", () => {
	expect(Object.keys(en.problems)).toEqual(expect.arrayContaining([...problemKeys]));
});

test.each(messageKinds)(
	"the default %s message has the same known blanks in both languages",
	(kind) => {
		const blanks = blanksByKind[kind];
		const markers = Object.fromEntries(blanks.map((blank) => [blank, `<${blank}>`]));
		const listBlanks = ({ messages }) =>
			listMatches(fillTemplate(messages.defaults[kind], blanks, markers), /<\w+>/g);
		expect(listBlanks(es)).toEqual(listBlanks(en));
		expect(
			listUnknownBlanks(en.messages.defaults[kind] + es.messages.defaults[kind], blanks),
		).toEqual([]);
	},
);

test.each([
	["en", 0, "0 visits"],
	["en", 1, "1 visit"],
	["es", 1, "1 visita"],
	["es", 2, "2 visitas"],
])("%s pluralises %i as %j", (language, count, expected) => {
	expect(translatorFor(language)("reports.visits", { count })).toBe(expected);
});

test.each(["$& $1 $$", "%{count}", "<b>Ana</b>"])("the value %j is inserted as text", (name) => {
	expect(translatorFor("en")("messages.to", { name })).toBe(`Message ${name}`);
});
