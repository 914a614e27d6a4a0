import { searchCurrencies } from "../../src/money/currencies";

test.each([
	[" jpy ", "en", "JPY"],
	["peso mexican", "en", "MXN"],
	["pesos colombianos", "es", "COP"],
	["pesos colombianos", "en", "COP"],
	["dólares canadienses", "es", "CAD"],
	["indian rupees", "en", "INR"],
	["dolar canadiense", "es", "CAD"],
	["reais brasileiros", "pt", "BRL"],
	["dólares canadenses", "pt", "CAD"],
	["florins húngaros", "pt", "HUF"],
	["iene", "pt", "JPY"],
])("the query %j in %s finds %s", (query, language, expected) => {
	expect(searchCurrencies(query, language).map(({ code }) => code)).toEqual([expected]);
});

test.each(["en", "es"])("the query pesos in %s finds every peso", (language) => {
	expect(searchCurrencies("pesos", language).map(({ code }) => code)).toEqual(
		expect.arrayContaining(["ARS", "CLP", "COP", "DOP", "MXN", "PHP", "UYU"]),
	);
});
