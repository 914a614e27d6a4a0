import { foldText } from "@halfmoon/domain/text/clean";
import { rawTimeZones } from "@vvo/tzdb";
import { getTimeZoneCity } from "./timeZoneCity";

const zones = rawTimeZones.map(({ name, group, countryName, mainCities, alternativeName }) => ({
	name,
	group,
	description: `${countryName} · ${alternativeName}`,
	searchText: foldText(
		[name, getTimeZoneCity(name), countryName, alternativeName, ...mainCities].join(" "),
	),
}));

/** The names of the zones whose cities, country or name contain every word of `query`. */
export function searchTimeZones(query: string): string[] {
	const words = foldText(query).split(/[\s,]+/);
	return zones
		.filter(({ searchText }) => words.every((word) => searchText.includes(word)))
		.map(({ name }) => name);
}

export function describeTimeZone(timeZone: string): string | undefined {
	const zone =
		zones.find(({ name }) => name === timeZone) ??
		zones.find(({ group }) => group.includes(timeZone));
	return zone?.description;
}
