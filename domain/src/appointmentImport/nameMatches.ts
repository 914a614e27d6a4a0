import { NIL as NIL_UUID } from "uuid";
import type { Book } from "../book/book";
import { groupBy } from "../book/groupBy";
import { getPhoneKey, isSamePhone } from "../clients/duplicates";
import { limits } from "../records/limits";
import { OWNER_MEMBER_ID } from "../records/teamMember";
import { hasTeam } from "../team/members";
import { cleanLine } from "../text/clean";
import type { BookNames } from "./bookNames";
import { EventError, type ImportEvent } from "./events";
import { getWordsKey, listWords } from "./nameIndex";
import { parseTitle, splitServiceNames, type TitleNames } from "./titles";

export type NameKind = "client" | "service" | "member" | "status" | "allDay";

/** A name in the file, and what it matches in the book. Events with the same name share one. */
export interface NameMatch {
	key: string;
	kind: NameKind;
	/** Empty for the service of events that name none. */
	name: string;
	phone?: string;
	/** The only record that fits. */
	matchedId?: string;
	/** False if `matchedId` is missing or inferred, so that the user is shown it. */
	isExact: boolean;
	/** Several records fit. */
	isAmbiguous?: boolean;
	suggestedIds: readonly string[];
}

/** For a status, the `id` of an existing one is its value. */
export type NameAnswer = { type: "existing"; id: string } | { type: "new" | "timeOff" | "leftOut" };

export interface EventNames {
	client?: NameMatch;
	services: readonly NameMatch[];
	member?: NameMatch;
	status?: NameMatch;
	allDay?: NameMatch;
	/** The title holds more than these names. */
	keepsTitle: boolean;
}

type Candidates = Pick<NameMatch, "matchedId" | "isExact" | "isAmbiguous" | "suggestedIds">;

const MAX_SUGGESTIONS = 5;
const NO_CANDIDATES: Candidates = { isExact: false, suggestedIds: [] };
// What the export writes for a deleted client and for the unnamed owner, as `getWordsKey` gives it.
const DELETED_CLIENT = /^(client deleted|cliente (eliminad|excluid|removid)[ao])$/;
const OWNER_NAME = /^(owner|titular|proprietari[ao]|responsavel)$/;

function selectCandidate(
	matches: readonly { id: string }[],
	isExact: boolean,
	similar: readonly { id: string }[] = [],
): Candidates {
	const matchedId = matches.length === 1 ? matches[0]?.id : undefined;
	const suggestedIds = new Set(
		[...matches, ...similar].slice(0, MAX_SUGGESTIONS).map(({ id }) => id),
	);
	return {
		matchedId,
		isExact: isExact && matchedId !== undefined,
		isAmbiguous: matches.length > 1,
		suggestedIds: [...suggestedIds],
	};
}

function preferActive<Item extends { archived: boolean }>(items: readonly Item[]): readonly Item[] {
	const activeItems = items.filter(({ archived }) => !archived);
	return activeItems.length > 0 ? activeItems : items;
}

function getOrCompute<Value>(cache: Map<string, Value>, key: string, compute: () => Value): Value {
	const value = cache.get(key) ?? compute();
	cache.set(key, value);
	return value;
}

/** The returned function matches the names of one of `events`, and throws `EventError`. */
export function createNameMatcher(
	book: Book,
	names: BookNames,
	events: readonly ImportEvent[],
): (event: ImportEvent) => EventNames {
	const { clients, services, members } = names;
	const clientsByPhone = groupBy(book.clients.all(), ({ phone }) => phone && getPhoneKey(phone));
	const memberNames = new Set(
		events.map(({ memberName }) => memberName?.toLowerCase()).filter(Boolean),
	);
	const matchesByKey = new Map<string, NameMatch>();
	const namesByTitle = new Map<string, TitleNames>();

	function findClient(name: string, phone: string | undefined): Candidates {
		if (DELETED_CLIENT.test(getWordsKey(name))) return selectCandidate([{ id: NIL_UUID }], true);
		const namesakes = clients.findMatches(name);
		const isExact = clients.findExact(name).length > 0;
		const similar = isExact ? [] : clients.findSimilar(name);
		if (!phone) return selectCandidate(namesakes, isExact, similar);

		const phoneOwners = (clientsByPhone.get(getPhoneKey(phone)) ?? []).filter((client) =>
			isSamePhone(phone, client.phone ?? ""),
		);
		// Relatives share a number, and a namesake with another number may be another person.
		const matches = [
			phoneOwners.filter((client) => namesakes.includes(client)),
			phoneOwners.filter((client) => listWords(client.name)[0] === listWords(name)[0]),
			namesakes.filter((client) => !client.phone),
		].find((candidates) => candidates.length > 0);
		return selectCandidate(matches ?? [], isExact, [...phoneOwners, ...namesakes, ...similar]);
	}

	/** A column holds whole names, so its "Manicure" is not taken for "Gel manicure". */
	function findService(name: string, isFromTitle: boolean): Candidates {
		const exactMatches = preferActive(services.findExact(name));
		if (exactMatches.length > 0) return selectCandidate(exactMatches, true);
		const matches = services.findMatches(name).filter(({ archived }) => !archived);
		return selectCandidate(isFromTitle ? matches : [], false, [
			...matches,
			...services.findSimilar(name),
		]);
	}

	function findMember(name: string): Candidates {
		const matches = preferActive(members.findMatches(name));
		if (matches.length > 0) return selectCandidate(matches, members.findExact(name).length > 0);
		const isOwnerName = OWNER_NAME.test(getWordsKey(name));
		const isOnlyPerson = !hasTeam(book) && memberNames.size === 1;
		return isOwnerName || isOnlyPerson
			? selectCandidate([{ id: OWNER_MEMBER_ID }], isOwnerName)
			: NO_CANDIDATES;
	}

	function matchName(
		kind: NameKind,
		text: string,
		findCandidates: (name: string) => Candidates,
		phone?: string,
	): NameMatch {
		const name = cleanLine(text);
		const key = [kind, getWordsKey(name), phone ? getPhoneKey(phone) : ""].join("/");
		return getOrCompute(matchesByKey, key, () => ({
			key,
			kind,
			name,
			phone,
			...findCandidates(name),
		}));
	}

	return (event) => {
		const { title, serviceText, serviceLines, unknownStatus } = event;
		const matchMember = (name: string | undefined): NameMatch | undefined =>
			name ? matchName("member", name, findMember) : undefined;
		if (event.isAllDay) {
			const allDay = matchName("allDay", getEventLabel(event), () => NO_CANDIDATES);
			return { allDay, services: [], member: matchMember(event.memberName), keepsTitle: false };
		}

		const titleNames = event.clientName
			? undefined
			: getOrCompute(namesByTitle, title, () => parseTitle(title, names));
		// A row with only a service is a walk-in or a break, and is asked about under that name.
		const clientName = event.clientName || titleNames?.clientName || serviceText;
		if (!clientName) throw new EventError("clientMissing");
		const phone = event.phone ?? titleNames?.phone;

		const columnServices =
			serviceLines?.map(({ name }) => name) ?? splitServiceNames(serviceText ?? "", names);
		const isFromTitle = columnServices.length === 0;
		const serviceNames = isFromTitle
			? (titleNames?.serviceNames ?? splitServiceNames(title, names))
			: columnServices;
		if (serviceNames.length > limits.servicesPerAppointment)
			throw new EventError("valueOutOfRange");
		return {
			client: matchName("client", clientName, (name) => findClient(name, phone), phone),
			services: (serviceNames.length > 0 ? serviceNames : [""]).map((text) =>
				matchName("service", text, (name) => findService(name, isFromTitle)),
			),
			member: matchMember(event.memberName || titleNames?.memberName),
			status: unknownStatus ? matchName("status", unknownStatus, () => NO_CANDIDATES) : undefined,
			keepsTitle: isFromTitle ? (titleNames?.hasOtherText ?? false) : title !== clientName,
		};
	};
}

/** What the file calls `event`. */
export function getEventLabel({ title, clientName, serviceText }: ImportEvent): string {
	return title || [clientName, serviceText].filter(Boolean).join(" · ");
}
