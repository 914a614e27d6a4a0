import type { Book } from "../book/book";
import { createPutChange, type Change, type EditContext } from "../book/changes";
import { resolveClientId } from "../clientMerges/mergeGroups";
import type { Appointment } from "../records/appointment";
import type { Client } from "../records/client";
import { validateInput, validateRecord, type ValidationResult } from "../records/validate";
import { toInvalidError, type BookingError, type BookingRequest } from "./bookingRequest";
import { orphansAppointment } from "./integrity";
import { hasSameServices } from "./lines";
import { isCompleted } from "./lookup";
import { createAppointment, reviseAppointment } from "./revise";
import { repeatSchema } from "./series";
import { nextStatuses, withStatus } from "./status";

/** A request applied to its own appointment, before other appointments are considered. */
export interface BookingEdit {
	/** Undefined for a new appointment, and for one that was deleted while it was open. */
	before: Appointment | undefined;
	after: Appointment;
	/** Creates the client who was added inline, if any. */
	clientChanges: Change[];
}

function validateNewClient(
	{ now, newId }: EditContext,
	input: { name: string; phone: string },
): ValidationResult<Client> {
	const result = validateRecord("clients", {
		...input,
		id: newId(),
		createdAt: now,
		updatedAt: now,
	});
	if (result.ok) return result;
	const errors = Object.entries(result.errors).map(
		([field, key]) => [`newClient.${field}`, key] as const,
	);
	return { ok: false, errors: Object.fromEntries(errors) };
}

/** Validates `request`, and applies its fields and status to the appointment's current version. */
export function buildBookingEdit(
	book: Book,
	context: EditContext,
	request: BookingRequest,
): BookingEdit | { error: BookingError } {
	const { originalRecord, newClient, repeat } = request;
	const before = originalRecord && book.appointments.get(originalRecord.id);
	const base = before ?? originalRecord;

	const client = newClient && validateNewClient(context, newClient);
	const chosenId = request.fields?.clientId;
	const fields = {
		...request.fields,
		...(chosenId && { clientId: resolveClientId(book, chosenId) }),
		...(client && { clientId: client.ok ? client.value.id : context.newId() }),
	};
	const revised = base
		? reviseAppointment(base, fields)
		: createAppointment(context, fields, { id: request.id ?? context.newId() });
	const repeatResult = repeat && validateInput(repeatSchema, repeat);
	if (!revised.ok || client?.ok === false || repeatResult?.ok === false)
		return toInvalidError([client, revised, repeatResult]);

	let after = revised.value;
	const { status = after.status } = request;
	if (status !== after.status && !nextStatuses(after.status).includes(status))
		return { error: { kind: "statusChanged" } };
	if (status !== after.status || (base && !hasSameServices(base, after)))
		after = withStatus(book, after, status, context.now);
	// A visit uses its supplies as of when it took place.
	if (isCompleted(after) && after.start !== base?.start)
		after = { ...after, completedAt: after.start < context.now ? after.start : context.now };

	const clientChanges = client ? [createPutChange("clients", client.value)] : [];
	const choseDeletedClient = !client && fields.clientId && !book.clients.get(fields.clientId);
	const changes = [...clientChanges, createPutChange("appointments", after)];
	if (choseDeletedClient || orphansAppointment(book, changes, context.now))
		return { error: { kind: "clientDeleted" } };
	return { before, after, clientChanges };
}
