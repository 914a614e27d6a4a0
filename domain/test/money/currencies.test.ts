import { searchCurrencies } from "../../src/money/currencies";

test.each([
	[" jpy ", "en", "JPY"],
	["peso mexican", "en", "MXN"],
	["dolar canadiense", "es", "CAD"],
])("the query %j in %s finds %s", (query, language, expected) => {
	expect(searchCurrencies(query, language).map(({ code }) => code)).toEqual([expected]);
});
