import { groupBy } from "../book/groupBy";
import { isPhoneLike } from "../import/cellTypes";
import { parsePhones } from "../import/phones";
import { cleanLine } from "../text/clean";
import type { BookNames } from "./bookNames";
import { TITLE_STATUS } from "./cellValues";
import { EventError } from "./events";
import { getWordsKey } from "./nameIndex";

export interface TitleNames {
	clientName: string;
	serviceNames: readonly string[];
	memberName?: string;
	phone?: string;
	/** The title also holds a price, a time or the like, so it is kept in the notes. */
	hasOtherText: boolean;
}

const MAX_TEXT_LENGTH = 500;
/** The most separators that a record's own name is searched across, plus one. */
const MAX_NAME_SEGMENTS = 4;
const TITLE_SEPARATOR =
	/( -+ ?|-+ |[–—;|·•+&()[\]]|[:,](?!\d)| w\/ ?|\/| (?:with|for|and|con|com|para|y|e) )/;
const SERVICE_SEPARATOR = /([;|·•+]|,(?!\d))/;
const PHONE_NUMBER = /\+?\(?\d[\d ().-]{5,18}\d/;
const PRICE_OR_TIME =
	/(?:R?\$|[€£]) ?\d[\d.,]*|\d[\d.,]* ?[$€£]|\b\d\d?(?:[:h]\d\d(?: ?[ap]m)?| ?[ap]m)\b/gi;
const QUANTITY_SUFFIX = /^(.+?)(?: ?×| x) ?([1-9]\d?)$/i;

function cleanNames(text: string): string {
	if (text.length > MAX_TEXT_LENGTH) throw new EventError("nameTooLong", text);
	return cleanLine(text.replaceAll("\n", "; "));
}

/** Splits `text` at `separator`, which has one capture group, but not within a known name. */
function splitSegments(
	text: string,
	separator: RegExp,
	isKnownName: (text: string) => boolean,
): string[] {
	const parts = text.split(separator);
	const segments: string[] = [];
	let first = 0;
	while (first < parts.length) {
		const joinThrough = (last: number): string =>
			parts
				.slice(first, last + 1)
				.join("")
				.trim();
		let last = Math.min(parts.length - 1, first + 2 * (MAX_NAME_SEGMENTS - 1));
		while (last > first && !isKnownName(joinThrough(last))) last -= 2;
		segments.push(joinThrough(last));
		first = last + 2;
	}
	return segments.filter(Boolean);
}

/** "Nail art × 4" is that service four times, unless a service has that very name. */
function expandQuantity(text: string, { services }: BookNames): string[] {
	const [, name, quantity] = QUANTITY_SUFFIX.exec(text) ?? [];
	return name && services.findExact(text).length === 0
		? Array<string>(Number(quantity)).fill(name)
		: [text];
}

/** Splits a cell such as "Gel nails, Brows". */
export function splitServiceNames(cell: string, names: BookNames): string[] {
	const isService = (text: string): boolean => names.services.findExact(text).length > 0;
	// "Cut and colour" may be one new service, so it is split only into services that exist.
	const splitKnownServices = (text: string): string[] => {
		const parts = splitSegments(text, TITLE_SEPARATOR, isService);
		return parts.length > 1 && !isService(text) && parts.every(isService) ? parts : [text];
	};
	return splitSegments(cleanNames(cell), SERVICE_SEPARATOR, isService)
		.flatMap(splitKnownServices)
		.flatMap((text) => expandQuantity(text, names));
}

/** Splits text without a separator, such as "Ana gel" or "gel Ana", into a client and a service. */
function splitClientFromService(text: string, { clients, services }: BookNames): string[] {
	if (clients.findMatches(text).length > 0) return [text];
	const gaps = [...text.matchAll(/[ -]/g)].map(({ index }) => index);
	const clientFirst = gaps.map((gap) => [text.slice(0, gap), text.slice(gap + 1)] as const);
	const serviceFirst = clientFirst.map(([left, right]) => [right, left] as const).reverse();
	const withService = [...clientFirst, ...serviceFirst].filter(
		([, service]) => services.findMatches(service).length > 0,
	);
	const split =
		withService.find(([client]) => clients.findMatches(client).length > 0) ??
		clientFirst.find(([client]) => client.includes(" ") && clients.findExact(client).length > 0) ??
		withService[0];
	return split ? [...split] : [text];
}

/** "mani/pedi" names "Manicure and pedicure" once, while "art + art" names its service twice. */
function joinPartsOfOneService(serviceNames: readonly string[], { services }: BookNames): string[] {
	const groups = groupBy(serviceNames, (name) => {
		const matches = services.findMatches(name);
		return matches.length === 1 ? matches[0] : name;
	});
	return [...groups.values()].flatMap((parts) =>
		new Set(parts.map(getWordsKey)).size > 1 ? parts.join(" ") : parts,
	);
}

/** Finds the client, services and team member in a title such as "Ana R - gel with Bea". */
export function parseTitle(title: string, names: BookNames): TitleNames {
	const { clients, services, members } = names;
	const isService = (text: string): boolean => services.findMatches(text).length > 0;
	const isClient = (text: string): boolean => clients.findMatches(text).length > 0;
	const isKnownName = (text: string): boolean =>
		[clients, services].some((index) => index.findExact(text).length > 0);

	const fullText = cleanNames(title);
	const phoneText = PHONE_NUMBER.exec(fullText)?.find(isPhoneLike) ?? "";
	const text = fullText.replace(phoneText, "").replace(PRICE_OR_TIME, "").replace(TITLE_STATUS, "");
	const allSegments = splitSegments(text, TITLE_SEPARATOR, isKnownName);
	const segments = allSegments.filter((segment) => /\p{L}/u.test(segment));

	const people = segments.filter((segment) => !isService(segment));
	const memberName = people.find(
		(segment, index) =>
			people.length > 1 &&
			members.findMatches(segment).length > 0 &&
			(index > 0 || !isClient(segment)),
	);
	if (memberName) segments.splice(segments.lastIndexOf(memberName), 1);

	// A first name, such as Fran, may also abbreviate a service.
	const clientSegment =
		segments.find((segment) => isClient(segment) && !isService(segment)) ??
		segments.find((segment) => !isService(segment)) ??
		segments[0] ??
		"";
	segments.splice(segments.indexOf(clientSegment), 1);
	const [clientName = "", ...attachedServices] = splitClientFromService(clientSegment, names);
	return {
		clientName,
		serviceNames: joinPartsOfOneService([...attachedServices, ...segments], names).flatMap((name) =>
			expandQuantity(name, names),
		),
		memberName,
		phone: parsePhones([phoneText]).valid[0],
		hasOtherText: text !== fullText || allSegments.some((segment) => !/\p{L}/u.test(segment)),
	};
}
