import { minutesOfLines, priceOfLines, snapshotOf } from "../appointments/lines";
import { createAppointment } from "../appointments/revise";
import { createPutChange, type Change, type EditContext } from "../book/changes";
import { deriveId } from "../book/derivedIds";
import { toLocalDate } from "../calendar/days";
import { createRecordBase } from "../payments/moneyRequest";
import type { Appointment, AppointmentService, Status } from "../records/appointment";
import type { Client } from "../records/client";
import { toMonthShardKey } from "../records/declaration";
import { limits } from "../records/limits";
import type { Service } from "../records/service";
import { validateRecord } from "../records/validate";
import { cleanText } from "../text/clean";
import { EventError, type ImportEvent, type ServiceLine } from "./events";
import type { NameMatch } from "./nameMatches";
import { requireValid, type NewRecords } from "./newRecords";

export interface ImportContext extends EditContext {
	/** The line for the notes of an appointment that is no longer scheduled and had a deposit. */
	formatDepositNote(cents: number): string;
}

export interface ServiceChoice {
	match: NameMatch;
	/** Undefined if the service is to be added. */
	service: Service | undefined;
	/** Set if the file gives each service its own price or length. */
	fileLine: ServiceLine | undefined;
}

interface BookingDetails {
	id: string;
	clientId: string;
	memberId: string;
	lines: readonly AppointmentService[];
	status: Status;
	keepsTitle: boolean;
}

const DEFAULT_SERVICE_MIN = 60;

function clampMinutes(minutes: number, lineCount: number = 1): number {
	return Math.min(
		Math.max(minutes, limits.minDurationMin * lineCount),
		limits.maxDurationMin * lineCount,
	);
}

/** Scales the minutes of `lines` so that they add up to `totalMin`. */
function fitLines(lines: readonly AppointmentService[], totalMin: number): AppointmentService[] {
	if (clampMinutes(totalMin, lines.length) !== totalMin) throw new EventError("lengthOutOfRange");
	let remainingMin = totalMin;
	return lines.map((line, index) => {
		const laterLines = lines.slice(index + 1);
		const share = line.durationMin / (line.durationMin + minutesOfLines(laterLines));
		const laterMin = clampMinutes(
			remainingMin - clampMinutes(Math.round(remainingMin * share)),
			laterLines.length,
		);
		const durationMin = remainingMin - laterMin;
		remainingMin = laterMin;
		return { ...line, durationMin };
	});
}

/** A new service takes the minutes, and if it is the only one the price, that the known ones leave. */
export function buildLines(
	event: ImportEvent,
	choices: readonly ServiceChoice[],
	newRecords: NewRecords,
): AppointmentService[] {
	const knownServices = choices.flatMap(
		({ match, service }) => service ?? newRecords.findCreated("services", match) ?? [],
	);
	const newCount = choices.length - knownServices.length;
	const sharedMin = event.durationMin
		? clampMinutes(Math.round((event.durationMin - minutesOfLines(knownServices)) / newCount))
		: DEFAULT_SERVICE_MIN;
	const lines = choices.map(({ match, service, fileLine }) => {
		const priceCents = fileLine?.priceCents;
		const durationMin = fileLine?.durationMin;
		const record =
			service ??
			newRecords.getOrCreate("services", match, {
				durationMin: durationMin ?? sharedMin,
				priceCents:
					priceCents ??
					(newCount === 1 ? Math.max(0, (event.priceCents ?? 0) - priceOfLines(knownServices)) : 0),
			});
		return {
			...snapshotOf(record, record.id),
			priceCents: priceCents ?? record.priceCents,
			durationMin: durationMin ?? record.durationMin,
		};
	});
	return event.durationMin === null ? lines : fitLines(lines, event.durationMin);
}

/** A completed visit takes nothing from stock, which was counted after it. Throws `EventError`. */
export function buildAppointment(
	context: ImportContext,
	event: ImportEvent,
	{ id, clientId, memberId, lines, status, keepsTitle }: BookingDetails,
): Appointment {
	const { start, series, depositCents, priceCents = priceOfLines(lines) } = event;
	const notes = [
		keepsTitle && event.title,
		...event.notes,
		depositCents && status !== "scheduled" && context.formatDepositNote(depositCents),
	];
	const fields = {
		clientId,
		memberId,
		start,
		services: lines,
		customPriceCents: priceCents === priceOfLines(lines) ? null : priceCents,
		notes: notes.filter(Boolean).join("\n"),
	};
	const seriesId = series && deriveId("importedSeries", clientId, cleanText(series.key));
	const scheduled = requireValid(
		createAppointment(context, fields, { id, seriesId, seriesEveryWeeks: series?.everyWeeks }),
	);
	if (status === "scheduled" && !event.visitNote) return scheduled;
	const completion = status === "completed" ? { ...event.payment, completedAt: scheduled.end } : {};
	return requireValid(
		validateRecord("appointments", {
			...scheduled,
			...completion,
			status,
			visitNote: event.visitNote,
		}),
	);
}

/** Adds `appointment` and, if it is scheduled, its deposit: on the day of booking, or as an opening balance. */
export function planImportedBooking(
	context: EditContext,
	{ depositCents, bookedOn }: ImportEvent,
	appointment: Appointment,
	client: Client | undefined,
): Change[] {
	if (!client || !depositCents || appointment.status !== "scheduled")
		return [createPutChange("appointments", appointment)];

	const day = bookedOn && bookedOn <= toLocalDate(context.now) ? bookedOn : undefined;
	const deposit = requireValid(
		validateRecord("accountEntries", {
			...createRecordBase(context, { id: deriveId("importedDeposit", appointment.id), day }),
			type: "deposit",
			clientId: client.id,
			appointmentId: appointment.id,
			amountCents: depositCents,
			memberId: null,
			openingBalance: day ? null : true,
		}),
	);
	const depositMonth = toMonthShardKey(deposit.occurredAt);
	return [
		createPutChange("accountEntries", deposit),
		createPutChange("appointments", { ...appointment, depositMonth }),
	];
}
