import { resolveLocale } from "../../src/localization/locale";

function createLocale(tags, calendar = {}, language = "system") {
	const locales = tags.map((tag) => {
		const [languageCode, regionCode = null] = tag.split("-");
		return { languageCode, regionCode };
	});
	return resolveLocale({ locales, calendar }, language, "EUR");
}

test.each([
	[["es-MX"], "es"],
	[["es"], "es"],
	[["ca-ES", "es-ES", "en-GB"], "es"],
	[["pt-BR"], "pt"],
	[["de-DE"], "en"],
])("a phone set to %j gets the language %s", (tags, expected) => {
	expect(createLocale(tags).language).toBe(expected);
});

test("a chosen language changes the words and keeps the phone's number format", () => {
	const { format } = createLocale(["de-DE"], {}, "es");
	expect([format.weekday(1, "long"), format.money(123_450)]).toEqual(["Lunes", "1.234,50\u00a0€"]);
});

test.each([
	["Sunday", 1, 0],
	["Monday", 2, 1],
	["Saturday", 7, 6],
	["Monday", null, 1],
])("the week starts on %s if the phone's firstWeekday is %j", (_, firstWeekday, expected) => {
	expect(createLocale(["en-US"], { firstWeekday }).weekStartsOn).toBe(expected);
});

test.each([
	["en-US", true, true],
	["es-ES", false, false],
	["en-US", null, false],
	["es-ES", null, true],
])("in %s with uses24hourClock %j, the 24-hour clock is %s", (tag, uses24hourClock, expected) => {
	expect(createLocale([tag], { uses24hourClock }).uses24Hours).toBe(expected);
});

test("a phone in Portugal gets the Brazilian date format, like the texts", () => {
	expect(createLocale(["pt-PT"]).format.dateWithYear("2027-01-07")).toBe("7 jan 2027");
});
