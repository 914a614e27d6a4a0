import { foldText } from "@halfmoon/domain/text/clean";
import type { Language } from "@halfmoon/domain/text/languages";
import { rawTimeZones } from "@vvo/tzdb";
import countryNames from "./countryNames.json";
import { getTimeZoneCity } from "./timeZoneCity";

// Country names by ISO 3166 code, from the Unicode CLDR.
const countries: Record<string, Record<Language, string>> = countryNames;

const zones = rawTimeZones.map(
	({ name, group, countryCode, countryName, mainCities, alternativeName }) => ({
		name,
		group,
		countryCode,
		cities: mainCities.slice(0, 2).join(", "),
		searchText: foldText(
			[
				name,
				getTimeZoneCity(name),
				countryName,
				...Object.values(countries[countryCode] ?? {}),
				alternativeName,
				...mainCities,
			].join(" "),
		),
	}),
);

/** The names of the zones whose cities, country or name contain every word of `query`. */
export function searchTimeZones(query: string): string[] {
	const words = foldText(query).split(/[\s,]+/);
	return zones
		.filter(({ searchText }) => words.every((word) => searchText.includes(word)))
		.map(({ name }) => name);
}

export function describeTimeZone(timeZone: string, language: Language): string | undefined {
	const zone =
		zones.find(({ name }) => name === timeZone) ??
		zones.find(({ group }) => group.includes(timeZone));
	return zone && [countries[zone.countryCode]?.[language], zone.cities].filter(Boolean).join(" · ");
}
