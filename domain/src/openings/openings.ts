import type { BookingRequest } from "../appointments/bookingRequest";
import { holdsSlot, listOverlapping, startingFrom, type Slot } from "../appointments/lookup";
import type { Book } from "../book/book";
import type { EditContext } from "../book/changes";
import { intersectsInterval, type Instant } from "../calendar/interval";
import { toSalonTime } from "../calendar/salonTime";
import { hasSameMember } from "../records/teamMember";
import { compareStrings } from "../text/order";
import { listGaps, type Gap } from "./gaps";
import { wasOffered } from "./offers";
import { listPlacements, type Placement } from "./placements";
import { listSearchDays } from "./timeSearch";
import { listActiveEntries, type ActiveEntry } from "./waitlist";

const EARLIEST_GAPS_PER_ENTRY = 2;

/** A waiting client who fits a gap, with the best time for her in it. */
export interface Candidate extends ActiveEntry {
	placement: Placement;
	isOffered: boolean;
}

/** A gap that at least one waiting client fits. */
export interface Opening {
	gap: Gap;
	/** The earliest of the candidates' starts. */
	start: Instant;
	/** Longest waiting first. */
	candidates: Candidate[];
}

function overlapsAny(slot: Slot, others: readonly Slot[]): boolean {
	return others.some((other) => hasSameMember(slot, other) && intersectsInterval(slot, other));
}

/** Leaves out the times at which the client has, or has cancelled, another appointment. */
export function listEntryPlacements(
	book: Book,
	gap: Gap,
	{ client, appointment, search }: ActiveEntry,
	now: Instant,
): Placement[] {
	const placements = listPlacements(book, gap, search, now);
	if (placements.length === 0) return [];
	const clientAppointments = listOverlapping(book.appointments, gap).filter(
		({ clientId }) => clientId === client.id,
	);
	return placements
		.filter(({ start }) => !appointment || start < appointment.start)
		.filter(
			(placement) => !clientAppointments.some((other) => intersectsInterval(placement, other)),
		);
}

/** Prefers the start of a freed slot, unless another time in that slot leaves less unusable time. */
function selectFreedPlacement(
	bestFirst: readonly Placement[],
	freedSlots: readonly Slot[],
): Placement | undefined {
	const placements = bestFirst.filter((placement) => overlapsAny(placement, freedSlots));
	const [best] = placements;
	const atFreedStart = placements
		.filter(({ unusableMinutes }) => unusableMinutes === best?.unusableMinutes)
		.find(({ start }) => freedSlots.some((slot) => slot.start === start));
	return atFreedStart ?? best;
}

function buildOpenings(
	book: Book,
	gaps: readonly Gap[],
	now: Instant,
	selectPlacement: (bestFirst: Placement[]) => Placement | undefined,
): Opening[] {
	const entries = listActiveEntries(book, now);
	return [...new Set(gaps)]
		.flatMap((gap) => {
			const candidates = entries.flatMap((active) => {
				const placement = selectPlacement(listEntryPlacements(book, gap, active, now));
				if (!placement) return [];
				return { ...active, placement, isOffered: wasOffered(book, active.client.id, gap) };
			});
			const [start] = candidates.map(({ placement }) => placement.start).sort();
			return start ? { gap, start, candidates } : [];
		})
		.sort((a, b) => compareStrings(a.start, b.start));
}

function listGapsAround(book: Book, slots: readonly Slot[]): Gap[] {
	return slots.flatMap((slot) =>
		listGaps(book, toSalonTime(book.owner, slot.start).day).filter((gap) =>
			overlapsAny(gap, [slot]),
		),
	);
}

function listEarliestGaps(book: Book, active: ActiveEntry, now: Instant): Gap[] {
	const gaps: Gap[] = [];
	for (const day of listSearchDays(active.search, toSalonTime(book.owner, now).day)) {
		if (gaps.length >= EARLIEST_GAPS_PER_ENTRY) break;
		gaps.push(
			...listGaps(book, day).filter(
				(gap) => listEntryPlacements(book, gap, active, now).length > 0,
			),
		);
	}
	return gaps.sort((a, b) => compareStrings(a.start, b.start)).slice(0, EARLIEST_GAPS_PER_ENTRY);
}

/** Who fits what is still free of `freedSlots`, in order of time. */
export function listFreedOpenings(
	book: Book,
	freedSlots: readonly Slot[],
	now: Instant,
): Opening[] {
	return buildOpenings(book, listGapsAround(book, freedSlots), now, (placements) =>
		selectFreedPlacement(placements, freedSlots),
	);
}

/** Each waiting client's earliest times, and every cancelled time that one fits, in order of time. */
export function listOpenings(book: Book, now: Instant): Opening[] {
	const entries = listActiveEntries(book, now);
	if (entries.length === 0) return [];
	const cancelled = startingFrom(book.appointments, now).filter((each) => !holdsSlot(each));
	const gaps = [
		...listGapsAround(book, cancelled),
		...entries.flatMap((active) => listEarliestGaps(book, active, now)),
	];
	return buildOpenings(
		book,
		gaps,
		now,
		(placements) => selectFreedPlacement(placements, cancelled) ?? placements[0],
	);
}

/** Books `candidate` at her placement or, if she asked for a sooner time, moves her appointment. */
export function createCandidateRequest(
	{ client, appointment, search, placement }: Candidate,
	newId: EditContext["newId"],
): BookingRequest {
	const { start, memberId } = placement;
	if (appointment) {
		const fields = hasSameMember(appointment, placement) ? { start } : { start, memberId };
		return { originalRecord: appointment, fields, scope: "thisOne" };
	}
	const services = search.lines.map((line) => ({ ...line, id: newId() }));
	return { id: newId(), fields: { clientId: client.id, memberId, start, services } };
}
