import { NIL as NIL_UUID } from "uuid";
import { holdsSlot, isUpcoming, listStartingIn } from "../appointments/lookup";
import type { Book } from "../book/book";
import type { Change } from "../book/changes";
import { deriveId } from "../book/derivedIds";
import { groupBy } from "../book/groupBy";
import { memoizeByReference } from "../book/memoize";
import { minutesIn, shiftInstant, type Instant } from "../calendar/interval";
import { getCalendar } from "../calendar/memberCalendar";
import { isSamePhone } from "../clients/duplicates";
import { statuses, type Appointment } from "../records/appointment";
import type { Client } from "../records/client";
import type { TeamMember } from "../records/teamMember";
import type { TimeOff } from "../records/timeOff";
import { getMember, hasTeam, listActiveMembers } from "../team/members";
import { cleanText } from "../text/clean";
import {
	buildAppointment,
	buildLines,
	planImportedBooking,
	type ImportContext,
} from "./buildBooking";
import { buildTimeOff } from "./buildTimeOff";
import { EventError, type ImportEvent } from "./events";
import type { EventNames, NameAnswer, NameMatch } from "./nameMatches";
import type { NewRecords } from "./newRecords";

export const pastStatusAnswers = ["completed", "scheduled", "leftOut"] as const;

export interface ImportAnswers {
	/** By `NameMatch.key`. */
	names: ReadonlyMap<string, NameAnswer>;
	includesPast: boolean;
	/** For past events without a status. Null until the user answers. */
	pastStatus: (typeof pastStatusAnswers)[number] | null;
	/** Who takes the events that name nobody. Null is the first active member. */
	defaultMemberId: string | null;
}

export const INITIAL_ANSWERS: ImportAnswers = {
	names: new Map(),
	includesPast: false,
	pastStatus: null,
	defaultMemberId: null,
};

export interface Booking {
	appointment: Appointment;
	/** Undefined for a deleted client. */
	clientName: string | undefined;
	member: TeamMember;
}

export type EventOutcome =
	| { type: "new"; booking: Booking; changes: readonly Change[] }
	| { type: "timeOff"; parts: readonly TimeOff[] }
	| { type: "overlap"; booking: Booking; blocking: Booking }
	| { type: "rejected"; error: EventError }
	| { type: "existing" | "unanswered" | "leftOut" };

export function getEventId({ key }: ImportEvent): string {
	return deriveId("importedEvent", cleanText(key));
}

/** A completed event counts as past wherever it lies, because it changes revenue too. */
export function isPastEvent({ start, durationMin, status }: ImportEvent, now: Instant): boolean {
	return status === "completed" || minutesIn({ start, end: now }) >= (durationMin ?? 0);
}

export function getNameAnswer(
	answers: ImportAnswers,
	{ key, matchedId }: NameMatch,
): NameAnswer | undefined {
	return answers.names.get(key) ?? (matchedId ? { type: "existing", id: matchedId } : undefined);
}

/** Returns what the answers make of an event, and the names on which that depends. */
export function classifyEvent(
	answers: ImportAnswers,
	{ client, services, member, status, allDay }: EventNames,
): { type: "booking" | "timeOff" | "leftOut"; matches: NameMatch[] } {
	const getType = (match: NameMatch): NameAnswer["type"] | undefined =>
		getNameAnswer(answers, match)?.type;
	const listDefined = (...matches: (NameMatch | undefined)[]): NameMatch[] =>
		matches.filter((match) => match !== undefined);

	const leftOut = listDefined(allDay, client, member, status).find(
		(match) => getType(match) === "leftOut",
	);
	if (leftOut) return { type: "leftOut", matches: [leftOut] };
	const timeOff =
		allDay ?? listDefined(client, ...services).find((match) => getType(match) === "timeOff");
	if (timeOff) return { type: "timeOff", matches: listDefined(timeOff, member) };
	if (services.every((match) => getType(match) === "leftOut"))
		return { type: "leftOut", matches: [...services] };
	return { type: "booking", matches: listDefined(client, ...services, member, status) };
}

/** An import never edits a client, so a number that she lacks goes to the appointment's notes. */
function addPhoneNote(event: ImportEvent, client: Client | undefined): ImportEvent {
	const { phone, notes } = event;
	const isKnown = !phone || (client?.phone && isSamePhone(phone, client.phone));
	return isKnown ? event : { ...event, notes: [...notes, phone] };
}

/**
 * The returned function decides what becomes of one of `events`, and throws `EventError`. It remembers
 * the times that it has given out, so it must be called in order of start.
 */
export function createEventResolver(
	book: Book,
	context: ImportContext,
	events: readonly ImportEvent[],
	answers: ImportAnswers,
	newRecords: NewRecords,
): (event: ImportEvent, id: string, names: EventNames) => EventOutcome {
	const latestByMember = new Map<string, Booking>();
	const eventsByStart = groupBy(events, ({ start }) => start);
	const getEventIds = memoizeByReference((group: ImportEvent[]) => new Set(group.map(getEventId)));

	function getExistingId(match: NameMatch | undefined): string | undefined {
		const answer = match && getNameAnswer(answers, match);
		return answer?.type === "existing" ? answer.id : undefined;
	}

	function resolveMember(match: NameMatch | undefined): TeamMember {
		if (!match) return getMember(book, answers.defaultMemberId ?? listActiveMembers(book)[0].id);
		const id = getExistingId(match);
		return id ? getMember(book, id) : newRecords.getOrCreate("teamMembers", match);
	}

	/** True if the client has an appointment at this start that no other event accounts for. */
	function isAlreadyBooked({ start }: ImportEvent, clientId: string | undefined): boolean {
		return listStartingIn(book.appointments, { start, end: shiftInstant(start, 1) })
			.filter(
				(other) =>
					other.clientId === clientId ||
					(clientId === NIL_UUID && !book.clients.get(other.clientId)),
			)
			.some(({ id }) => !getEventIds(eventsByStart.get(start) ?? []).has(id));
	}

	function findBlocking({ appointment, member }: Booking): Booking | undefined {
		if (!holdsSlot(appointment)) return undefined;
		const stored = getCalendar(book, member.id).listAppointments(appointment).find(holdsSlot);
		if (stored)
			return { appointment: stored, clientName: book.clients.get(stored.clientId)?.name, member };
		const latest = latestByMember.get(member.id);
		return latest && latest.appointment.end > appointment.start ? latest : undefined;
	}

	function resolveTimeOff(event: ImportEvent, id: string, names: EventNames): EventOutcome {
		if (event.status === "cancelled") return { type: "leftOut" };
		const memberId = hasTeam(book) || names.member ? resolveMember(names.member).id : null;
		return { type: "timeOff", parts: buildTimeOff(event, id, memberId, context.now) };
	}

	function resolveBooking(event: ImportEvent, id: string, names: EventNames): EventOutcome {
		const fileStatus =
			event.status ?? statuses.find((value) => value === getExistingId(names.status));
		const status =
			fileStatus ?? (isPastEvent(event, context.now) ? answers.pastStatus : "scheduled");
		if (!status) return { type: "unanswered" };
		if (status === "leftOut") return { type: "leftOut" };

		const existingClientId = getExistingId(names.client);
		const client = existingClientId
			? book.clients.get(existingClientId)
			: names.client && newRecords.getOrCreate("clients", names.client);
		const choices = names.services
			.map((match, index) => ({
				match,
				service: book.services.get(getExistingId(match) ?? ""),
				fileLine: event.serviceLines?.[index],
			}))
			.filter(({ match }) => getNameAnswer(answers, match)?.type !== "leftOut");
		const member = resolveMember(names.member);
		const appointment = buildAppointment(context, addPhoneNote(event, client), {
			id,
			clientId: client?.id ?? NIL_UUID,
			memberId: member.id,
			lines: buildLines(event, choices, newRecords),
			status,
			keepsTitle: names.keepsTitle || choices.length < names.services.length,
		});
		if (!client && isUpcoming(appointment, context.now)) throw new EventError("clientMissing");

		const booking = { appointment, clientName: client?.name, member };
		const blocking = findBlocking(booking);
		if (blocking) return { type: "overlap", booking, blocking };
		const changes = planImportedBooking(context, event, appointment, client);
		if (holdsSlot(appointment)) latestByMember.set(member.id, booking);
		return { type: "new", booking, changes };
	}

	return (event, id, names) => {
		if (isAlreadyBooked(event, getExistingId(names.client))) return { type: "existing" };
		const { type, matches } = classifyEvent(answers, names);
		if (type === "leftOut") return { type };
		if (matches.some((match) => !getNameAnswer(answers, match))) return { type: "unanswered" };
		return type === "timeOff" ? resolveTimeOff(event, id, names) : resolveBooking(event, id, names);
	};
}
