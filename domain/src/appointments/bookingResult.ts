import type { Book } from "../book/book";
import type { Change } from "../book/changes";
import { isMoneyChange } from "../payments/monthRecords";
import type { Appointment, Status } from "../records/appointment";
import { hasSameMember } from "../records/teamMember";
import { findFieldGroups } from "../sync/fieldGroups";
import type { BookingRequest } from "./bookingRequest";
import { compareByStart } from "./lookup";
import type { DateDecision } from "./seriesConflicts";
import { restrictUndo } from "./undo";

export type BookingAction = "booked" | "moved" | "handedOver" | "updated" | Status;

/** What a saved request did, for the message that reports it. */
export interface BookingResult {
	action: BookingAction;
	/** The edited appointment, or the first new one. */
	appointment: Appointment;
	/** How many appointments `action` applied to. */
	count: number;
	/** How many dates that were not free stayed at their time, or were not booked or removed. */
	keptCount: number;
	omittedCount: number;
	/** Reverses `action`, and no other edit that was saved with it. */
	undo: readonly Change[];
}

/** A change of status can also set or clear the payment and the tip. */
const STATUS_FIELDS = findFieldGroups("appointments", [
	"status",
	"paymentMethod",
	"tipCents",
]).flat();

const MOVE_FIELDS = ["start", "memberId", "agreedTimeOffIds", "completedAt", "occurredAt"];

function getAction({ originalRecord, status, repeat, fields }: BookingRequest): BookingAction {
	if (status) return status;
	if (!originalRecord || repeat) return "booked";
	if (fields?.memberId !== undefined && !hasSameMember(fields, originalRecord)) return "handedOver";
	return fields?.start ? "moved" : "updated";
}

function getActionUndo(
	afterAction: Book,
	action: BookingAction,
	inverse: readonly Change[],
): readonly Change[] {
	if (action === "booked" || action === "updated") return inverse;
	if (action === "moved" || action === "handedOver")
		return restrictUndo(afterAction, inverse, MOVE_FIELDS);
	return [
		...restrictUndo(
			afterAction,
			inverse.filter((change) => !isMoneyChange(change)),
			STATUS_FIELDS,
		),
		...inverse.filter(isMoneyChange),
	];
}

/** `inverse` reverses all of `request`. Returns null if the request's action changed nothing. */
export function summarizeBooking(
	afterAction: Book,
	request: BookingRequest,
	inverse: readonly Change[],
): BookingResult | null {
	const { originalRecord, decisions = {} } = request;
	const action = getAction(request);
	// Money that changed hands with the appointment can only go back together with it.
	const undo = request.clientChangeOutcome ? inverse : getActionUndo(afterAction, action, inverse);
	const saved = undo
		.filter(({ kind, id }) => kind === "appointments" && decisions[id]?.action !== "keep")
		.flatMap(({ id }) => afterAction.appointments.get(id) ?? [])
		.sort(compareByStart);
	const appointment = saved.find(({ id }) => id === originalRecord?.id) ?? saved[0];
	if (!appointment) return null;

	const countDecisions = (expected: DateDecision["action"]): number =>
		Object.values(decisions).filter((decision) => decision.action === expected).length;
	return {
		action,
		appointment,
		count: saved.length,
		keptCount: countDecisions("keep"),
		omittedCount: countDecisions("omit"),
		undo,
	};
}
