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
		mainCities,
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

/** The country and two main cities, without the city that the zone is named after. */
export function describeTimeZone(timeZone: string, language: Language): string | undefined {
	const zone =
		zones.find(({ name }) => name === timeZone) ??
		zones.find(({ group }) => group.includes(timeZone));
	if (!zone) return undefined;
	const zoneCity = foldText(getTimeZoneCity(timeZone));
	const otherCities = zone.mainCities.filter((city) => foldText(city) !== zoneCity).slice(0, 2);
	return [countries[zone.countryCode]?.[language], otherCities.join(", ")]
		.filter(Boolean)
		.join(" · ");
}
