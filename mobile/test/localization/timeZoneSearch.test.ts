import { describeTimeZone, searchTimeZones } from "../../src/features/settings/searchTimeZones";

test.each([
	["brasil", "America/Sao_Paulo"],
	["Brazil", "America/Sao_Paulo"],
	["España", "Europe/Madrid"],
])("the country %j finds %s", (query, expected) => {
	expect(searchTimeZones(query)).toContain(expected);
});

test("a zone's country is named in the given language", () => {
	expect(describeTimeZone("Europe/Berlin", "pt")).toMatch(/^Alemanha · /);
});

test("a zone's description omits the city in its name", () => {
	expect(describeTimeZone("America/Sao_Paulo", "en")).toBe(
		"Brazil · Rio de Janeiro, Belo Horizonte",
	);
});
