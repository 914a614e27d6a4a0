import { blanksByKind, fillTemplate, listUnknownBlanks } from "@halfmoon/domain/messages/templates";
import { messageKinds } from "@halfmoon/domain/records/messageKinds";
import { problemKeys } from "@halfmoon/domain/records/problems";
import { languages } from "@halfmoon/domain/text/languages";
import { en } from "../../src/localization/en";
import { dictionaries, createTranslator } from "../../src/localization/translator";

const translatedLanguages = languages.filter((language) => language !== "en");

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

test.each(translatedLanguages)("%s has the keys and placeholders of English", (language) => {
	expect(indexPlaceholders(dictionaries[language])).toEqual(indexPlaceholders(en));
});

test("no text is empty", () => {
	expect(flattenTexts(dictionaries).filter(([, text]) => !text.trim())).toEqual([]);
});

test("every validation problem has a text", () => {
	expect(Object.keys(en.problems)).toEqual(expect.arrayContaining([...problemKeys]));
});

test.each(messageKinds)(
	"the default %s message has the same known blanks in every language",
	(kind) => {
		const blanks = blanksByKind[kind];
		const markers = Object.fromEntries(blanks.map((blank) => [blank, `<${blank}>`]));
		const listBlanks = ({ messages }) =>
			listMatches(fillTemplate(messages.defaults[kind], blanks, markers), /<\w+>/g);
		for (const dictionary of Object.values(dictionaries)) {
			expect(listBlanks(dictionary)).toEqual(listBlanks(en));
			expect(listUnknownBlanks(dictionary.messages.defaults[kind], blanks)).toEqual([]);
		}
	},
);

test.each([
	["en", 0, "0 visits"],
	["en", 1, "1 visit"],
	["es", 1, "1 visita"],
	["es", 2, "2 visitas"],
	["pt", 0, "0 visitas"],
	["pt", 1, "1 visita"],
	["pt", 2, "2 visitas"],
])("%s pluralises %i as %j", (language, count, expected) => {
	expect(createTranslator(language)("reports.visits", { count })).toBe(expected);
});

test.each(["$& $1 $$", "%{count}", "<b>Ana</b>"])("the value %j is inserted as text", (name) => {
	expect(createTranslator("en")("messages.to", { name })).toBe(`Message ${name}`);
});

test.each(languages)("in %s, a transfer is named Pix only in reais", (language) => {
	for (const key of ["finance.methods.transfer", "checkout.footer.by.transfer"]) {
		expect(createTranslator(language, "BRL")(key)).toMatch(/Pix$/);
		expect(createTranslator(language, "EUR")(key)).toMatch(/transfer/i);
	}
});
