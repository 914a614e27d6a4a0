import { buildClientFromQuery, searchClients } from "../../src/clients/search";
import { buildBook, buildClient } from "../builders";

const searchNames = (records, query) =>
	searchClients(buildBook({ clients: records.map(buildClient) }).clients, query).map(
		({ name }) => name,
	);
const toRecords = (names) => names.map((name) => ({ name }));

const CLIENTS = [
	{ name: "Álvaro Núñez", phone: "+1 202-555-0100" },
	{ name: "Mary O’Neil-Díaz", phone: "07700 900123" },
	{ name: "Søren Weiß", phone: "+44 (0)20 7946 0958" },
	{ name: "Małgorzata Yıldız" },
];

test.each([
	["alvaro", "Álvaro Núñez"],
	["  NUNEZ  alv", "Álvaro Núñez"],
	["5550100", "Álvaro Núñez"],
	["(202) 555-0100", "Álvaro Núñez"],
	["\u202d+1 202\u2011555\u20110100\u202c", "Álvaro Núñez"],
	["o'neil", "Mary O’Neil-Díaz"],
	["oneil diaz", "Mary O’Neil-Díaz"],
	["+44 7700 900123", "Mary O’Neil-Díaz"],
	["020 7946 0958", "Søren Weiß"],
	["+442079460958", "Søren Weiß"],
	["+44 (0)20 7946 0958", "Søren Weiß"],
	["soren weiss", "Søren Weiß"],
	["malgorzata yildiz", "Małgorzata Yıldız"],
])("%j finds %s", (query, expected) => {
	expect(searchNames(CLIENTS, query)).toEqual([expected]);
});

test.each(["zoe", "999999", "a*", "[a-z]"])("%j finds nobody", (query) => {
	expect(searchNames(CLIENTS, query)).toEqual([]);
});

test("an empty query lists everyone alphabetically, ignoring case and accents", () => {
	expect(searchNames(toRecords(["Zoe", "bea", "Álvaro", "Ana"]), "")).toEqual([
		"Álvaro",
		"Ana",
		"bea",
		"Zoe",
	]);
});

test("a name that starts with the query ranks above a later word, and that above part of a word", () => {
	expect(searchNames(toRecords(["Adriana Gil", "Alba Anaya", "Ana Test"]), "ana")).toEqual([
		"Ana Test",
		"Alba Anaya",
		"Adriana Gil",
	]);
});

test.each([
	["Bea", { name: "Bea", phone: "" }],
	["202 555 0100", { name: "", phone: "202 555 0100" }],
])("the query %j prefills a new client with %j", (query, expected) => {
	expect(buildClientFromQuery(query)).toEqual(expected);
});
