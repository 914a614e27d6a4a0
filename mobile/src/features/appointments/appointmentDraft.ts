import { findFirstFreeStart } from "@halfmoon/domain/appointments/freeTimes";
import { snapshotOf } from "@halfmoon/domain/appointments/lines";
import { getRebookStart } from "@halfmoon/domain/appointments/rebook";
import {
	type BookingFields,
	toBookingFields,
	getLinesSpan,
	type TypedLine,
} from "@halfmoon/domain/appointments/revise";
import { isSeriesDate, type Repeat } from "@halfmoon/domain/appointments/series";
import { getExtensionPattern } from "@halfmoon/domain/appointments/seriesPattern";
import { servicesAsOfToday, usualServicesOf } from "@halfmoon/domain/appointments/usualServices";
import type { Book } from "@halfmoon/domain/book/book";
import { type Day, toLocalDate } from "@halfmoon/domain/calendar/days";
import { type Instant, minutesIn } from "@halfmoon/domain/calendar/interval";
import { type MoneyStyle, parseMinutes, parseMoney } from "@halfmoon/domain/money/typedNumbers";
import type { Appointment, AppointmentService } from "@halfmoon/domain/records/appointment";
import type { SeriesPattern } from "@halfmoon/domain/records/seriesPattern";
import type { Service } from "@halfmoon/domain/records/service";
import { type Assigned, getMemberId } from "@halfmoon/domain/records/teamMember";
import { findDefaultMemberId } from "@halfmoon/domain/team/defaultMember";
import { getMember } from "@halfmoon/domain/team/members";
import type { Formats } from "../../localization/locale";
import type { AppointmentEditorParams } from "../../navigation/routes";
import { newId } from "../../services/ids";

export type DraftLine = Omit<AppointmentService, "durationMin"> & { durationMin: string };

/** Field names match the paths of validation errors, so text fields keep names like `priceCents`. */
export interface AppointmentDraft {
	clientId: string | null;
	newClient: { name: string; phone: string } | null;
	memberId: string;
	start: Instant;
	services: DraftLine[];
	priceCents: string;
	notes: string;
	repeat: (Repeat & { seriesId?: string | null }) | null;
}

export const DEFAULT_REPEAT: Repeat = { everyWeeks: 3, months: 6 };

function toDraftLine(line: AppointmentService): DraftLine {
	return { ...line, durationMin: String(line.durationMin) };
}

export function createDraftLine(
	service: Service,
	savedLines: readonly AppointmentService[] = [],
): DraftLine {
	return toDraftLine(
		savedLines.find(({ serviceId }) => serviceId === service.id) ?? snapshotOf(service, newId()),
	);
}

export function createDraftFromAppointment(
	appointment: Appointment,
	format: Formats,
): AppointmentDraft {
	const { clientId, start, customPriceCents, notes } = toBookingFields(appointment);
	return {
		clientId,
		start,
		memberId: getMemberId(appointment),
		newClient: null,
		services: appointment.services.map(toDraftLine),
		priceCents: customPriceCents === null ? "" : format.moneyInput(appointment.priceCents),
		notes: notes ?? "",
		repeat: null,
	};
}

function createBlankDraft(
	fields: Pick<AppointmentDraft, "clientId" | "memberId" | "start" | "services">,
): AppointmentDraft {
	return { ...fields, newClient: null, priceCents: "", notes: "", repeat: null };
}

/** The person of `source`, or the default one if she has left. */
function getFollowingMemberId(
	book: Book,
	source: Assigned & Pick<SeriesPattern, "clientId" | "services">,
	start: Instant,
): string {
	const { id, archived } = getMember(book, getMemberId(source));
	return archived
		? findDraftMemberId(book, source.clientId, toLocalDate(start), source.services.map(toDraftLine))
		: id;
}

function createExtensionDraft(
	book: Book,
	pattern: SeriesPattern,
	format: Formats,
): AppointmentDraft {
	const { seriesId, clientId, start, everyWeeks, services, customPriceCents, notes } = pattern;
	return {
		...createBlankDraft({
			clientId,
			memberId: getFollowingMemberId(book, pattern, start),
			start,
			services: services.map(toDraftLine),
		}),
		priceCents: format.moneyInput(customPriceCents),
		notes: notes ?? "",
		repeat: { ...DEFAULT_REPEAT, everyWeeks, seriesId },
	};
}

/** The day on which a new appointment takes the first free time, or null if `params` give a time. */
export function getDefaultStartDay(params: AppointmentEditorParams): Day | null {
	if (params.start || params.rebook || params.extendFromId) return null;
	return params.day ?? toLocalDate(new Date());
}

export function findDraftMemberId(
	book: Book,
	clientId: string | null,
	day: Day,
	lines: readonly DraftLine[],
): string {
	const now = new Date().toISOString();
	const minutes = minutesIn(getLinesSpan(now, parseDraftLines(lines)));
	return findDefaultMemberId(book, { clientId, day, minutes, services: lines }, now);
}

export function findDefaultStart(
	book: Book,
	memberId: string,
	day: Day,
	lines: readonly DraftLine[],
): Instant {
	const now = new Date().toISOString();
	const minutes = minutesIn(getLinesSpan(now, parseDraftLines(lines)));
	return findFirstFreeStart(book, day, now, { memberId, minutes, services: lines });
}

export function createNewAppointmentDraft(
	book: Book,
	{ start, day, clientId, memberId, serviceIds, rebook, extendFromId }: AppointmentEditorParams,
	format: Formats,
): AppointmentDraft {
	const today = toLocalDate(new Date());
	const seriesDate = extendFromId && book.appointments.get(extendFromId);
	if (seriesDate && isSeriesDate(seriesDate))
		return createExtensionDraft(book, getExtensionPattern(book, seriesDate), format);

	const source = rebook && book.appointments.get(rebook.id);
	if (source) {
		const rebookStart = getRebookStart(source.start, rebook.weeks, today);
		return createBlankDraft({
			clientId: source.clientId,
			memberId: getFollowingMemberId(book, source, rebookStart),
			start: rebookStart,
			services: servicesAsOfToday(book, source).map((service) => createDraftLine(service)),
		});
	}

	const usualServices = clientId ? usualServicesOf(book, clientId) : [];
	const services = serviceIds?.flatMap((id) => book.services.get(id) ?? []) ?? usualServices;
	const lines = services.map((service) => createDraftLine(service));
	const draftDay = start ? toLocalDate(start) : (day ?? today);
	const draftMemberId = memberId ?? findDraftMemberId(book, clientId ?? null, draftDay, lines);
	return createBlankDraft({
		clientId: clientId ?? null,
		memberId: draftMemberId,
		start: start ?? findDefaultStart(book, draftMemberId, draftDay, lines),
		services: lines,
	});
}

export function parseDraftLines(lines: readonly DraftLine[]): TypedLine[] {
	return lines.map((line) => ({ ...line, durationMin: parseMinutes(line.durationMin) }));
}

export function parseAppointmentDraft(
	draft: AppointmentDraft,
	style: MoneyStyle,
): Partial<BookingFields> {
	const { clientId, memberId, start, notes } = draft;
	return {
		clientId,
		memberId,
		start,
		notes,
		services: parseDraftLines(draft.services),
		customPriceCents: parseMoney(draft.priceCents, style),
	};
}
