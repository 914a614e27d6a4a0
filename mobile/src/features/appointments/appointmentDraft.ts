import { firstFreeStart } from "@halfmoon/domain/appointments/freeTimes";
import { snapshotOf } from "@halfmoon/domain/appointments/lines";
import { getRebookStart } from "@halfmoon/domain/appointments/rebook";
import { type BookingFields, fieldsOf, type TypedLine } from "@halfmoon/domain/appointments/revise";
import type { Repeat } from "@halfmoon/domain/appointments/series";
import { servicesAsOfToday, usualServicesOf } from "@halfmoon/domain/appointments/usualServices";
import type { Book } from "@halfmoon/domain/book/book";
import { toLocalDate } from "@halfmoon/domain/calendar/days";
import type { Instant } from "@halfmoon/domain/calendar/interval";
import { type NumberStyle, parseMinutes, parseMoney } from "@halfmoon/domain/money/typedNumbers";
import type {
	Appointment,
	AppointmentService,
	PaymentMethod,
} from "@halfmoon/domain/records/appointment";
import type { Service } from "@halfmoon/domain/records/service";
import type { Formats } from "../../localization/locale";
import type { AppointmentEditorParams } from "../../navigation/routes";
import { newId } from "../../services/ids";

export type DraftLine = Omit<AppointmentService, "durationMin"> & { durationMin: string };

/** Field names match the paths of validation errors, so text fields keep names like `priceCents`. */
export interface AppointmentDraft {
	clientId: string | null;
	newClient: { name: string; phone: string } | null;
	start: Instant;
	services: DraftLine[];
	priceCents: string;
	notes: string;
	paymentMethod: PaymentMethod | null;
	tipCents: string;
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
	const { clientId, start, customPriceCents, notes, paymentMethod } = fieldsOf(appointment);
	return {
		clientId,
		start,
		paymentMethod,
		newClient: null,
		services: appointment.services.map(toDraftLine),
		priceCents: customPriceCents === null ? "" : format.moneyInput(appointment.priceCents),
		notes: notes ?? "",
		tipCents: format.moneyInput(appointment.tipCents),
		repeat: null,
	};
}

function createBlankDraft(
	clientId: string | null,
	start: Instant,
	services: readonly Service[],
): AppointmentDraft {
	return {
		clientId,
		start,
		services: services.map((service) => createDraftLine(service)),
		newClient: null,
		priceCents: "",
		notes: "",
		paymentMethod: null,
		tipCents: "",
		repeat: null,
	};
}

export function createNewAppointmentDraft(
	book: Book,
	{ start, day, clientId, rebook }: AppointmentEditorParams,
): AppointmentDraft {
	const now = new Date().toISOString();
	const source = rebook && book.appointments.get(rebook.id);
	if (source) {
		const rebookStart = getRebookStart(source.start, rebook.weeks, toLocalDate(now));
		const draft = createBlankDraft(source.clientId, rebookStart, servicesAsOfToday(book, source));
		if (!rebook.continueSeries) return draft;
		return {
			...draft,
			repeat: { ...DEFAULT_REPEAT, everyWeeks: rebook.weeks, seriesId: source.seriesId },
		};
	}

	const services = clientId ? usualServicesOf(book, clientId) : [];
	return createBlankDraft(
		clientId ?? null,
		start ?? firstFreeStart(book, day ?? toLocalDate(now), now),
		services,
	);
}

export function parseDraftLines(lines: readonly DraftLine[]): TypedLine[] {
	return lines.map((line) => ({ ...line, durationMin: parseMinutes(line.durationMin) }));
}

export function parseAppointmentDraft(draft: AppointmentDraft, style: NumberStyle): BookingFields {
	const { clientId, start, notes, paymentMethod } = draft;
	return {
		clientId,
		start,
		notes,
		paymentMethod,
		services: parseDraftLines(draft.services),
		customPriceCents: parseMoney(draft.priceCents, style),
		tipCents: parseMoney(draft.tipCents, style),
	};
}
