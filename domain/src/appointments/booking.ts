import type { Book } from "../book/book";
import {
	applyChanges,
	createPutChange,
	createRemoveChange,
	type EditContext,
	type Plan,
} from "../book/changes";
import { listHoursConflicts } from "../calendar/availability";
import { toLocalDate } from "../calendar/days";
import { cascadeToWaitlist, planFulfilledEntryRemoval } from "../openings/entryRemoval";
import {
	planAppointmentMoney,
	planVisitDeletion,
	type PaymentQuestion,
} from "../payments/appointmentMoney";
import type { PaymentOutcome } from "../payments/paymentReversal";
import { cascadeToWriteOffs } from "../payments/writeOffs";
import { getMemberId } from "../records/teamMember";
import { recordTimeOffAgreements } from "../rescheduling/timeOffAgreement";
import { getMember, hasTeam } from "../team/members";
import { booksArchivedMember } from "../team/unassigned";
import { buildBookingEdit, type BookingEdit } from "./bookingEdit";
import type { BookingError, BookingRequest } from "./bookingRequest";
import { findClash, takesNewTime } from "./clashes";
import { findClientOverlap } from "./clientOverlap";
import { findIntegrityError } from "./integrity";
import { isCompleted, isUpcoming } from "./lookup";
import { findBlockingAppointment, isSeriesDate, listLaterDates, type EditScope } from "./series";
import { planRepeat, planSeriesEdit } from "./seriesBooking";
import { listAffectedDates, type DateEdit } from "./seriesEdits";

/** The input of each step of `planBooking`. */
interface Booking extends BookingEdit {
	book: Book;
	context: EditContext;
	request: BookingRequest;
	/** Set if the edit can apply to later dates, and the owner has not ruled that out. */
	seriesEdit: DateEdit | undefined;
}

type BookingCheck = (booking: Booking) => BookingError | undefined;

function findSeriesEdit(
	book: Book,
	{ repeat, scope }: BookingRequest,
	{ before, after }: BookingEdit,
): DateEdit | undefined {
	if (!before || !isSeriesDate(before) || repeat || scope === "thisOne") return undefined;
	return listAffectedDates(book, { before, after }).length > 0 ? { before, after } : undefined;
}

/** The first date of an extension is listed with the later ones if it is taken or in time off. */
function isExtension({ repeat }: BookingRequest): boolean {
	return Boolean(repeat?.seriesId);
}

const checkRecreation: BookingCheck = ({ request, before }) =>
	request.originalRecord && !before && !request.recreationAgreed
		? { kind: "askRecreation" }
		: undefined;

const checkMember: BookingCheck = ({ book, context, after }) =>
	booksArchivedMember(book, after, context.now)
		? { kind: "memberArchived", member: getMember(book, getMemberId(after)) }
		: undefined;

const checkClash: BookingCheck = ({ book, request, before, after, seriesEdit }) => {
	if (!takesNewTime(before, after) || isExtension(request)) return undefined;
	const conflictingAppointment = seriesEdit
		? findBlockingAppointment(book.appointments, before, after)
		: findClash(book.appointments, after);
	if (!conflictingAppointment) return undefined;
	return { kind: "clash", clash: { appointment: after, conflictingAppointment } };
};

const checkScope: BookingCheck = ({ request, seriesEdit }) =>
	seriesEdit && !request.scope ? { kind: "askScope" } : undefined;

const checkHours: BookingCheck = ({ book, context, request, before, after }) => {
	const isReopened = before && isCompleted(before) && isUpcoming(after, context.now);
	if (request.hoursAgreed || !(takesNewTime(before, after) || isReopened)) return undefined;
	const conflict = listHoursConflicts(book, after).find(
		({ kind }) => kind !== "timeOff" || !isExtension(request),
	);
	const member = hasTeam(book) ? getMember(book, getMemberId(after)) : undefined;
	return conflict && { kind: "askHours", conflict, member };
};

const checkEarlyCompletion: BookingCheck = ({ context, request, before, after }) => {
	const isCompletion = request.status === "completed" && !(before && isCompleted(before));
	const isLaterDay = toLocalDate(after.start) > toLocalDate(context.now);
	return isCompletion && isLaterDay && !request.earlyCompletionAgreed
		? { kind: "askEarlyCompletion", start: after.start, priceCents: after.priceCents }
		: undefined;
};

/** In the order in which the owner meets them. */
const bookingChecks = [
	checkRecreation,
	checkMember,
	checkClash,
	checkScope,
	checkHours,
	checkEarlyCompletion,
];

function planAppointments(booking: Booking): Plan<BookingError> {
	const { context, request, after, seriesEdit } = booking;
	const book = applyChanges(booking.book, booking.clientChanges);
	if (request.repeat) return planRepeat(book, context, after, request.repeat, request.decisions);
	if (seriesEdit) return planSeriesEdit(book, context, seriesEdit, request.decisions);
	return [createPutChange("appointments", after)];
}

/** Returns the changes for `request`, or the first error or unanswered question. */
export function planBooking(
	book: Book,
	context: EditContext,
	request: BookingRequest,
): Plan<BookingError> {
	const isAlreadyCreated =
		!request.originalRecord && request.id && book.appointments.get(request.id);
	if (isAlreadyCreated) return [];

	const edit = buildBookingEdit(book, context, request);
	if ("error" in edit) return edit;

	const seriesEdit = findSeriesEdit(book, request, edit);
	const booking = { ...edit, book, context, request, seriesEdit };
	for (const check of bookingChecks) {
		const error = check(booking);
		if (error) return { error };
	}

	const plan = planAppointments(booking);
	if ("error" in plan) return plan;

	const changes = [...edit.clientChanges, ...recordTimeOffAgreements(book, plan)];
	const error = findIntegrityError(book, changes, context.now);
	if (error) return { error };

	const clash = !request.clientOverlapAgreed && findClientOverlap(book, changes);
	if (clash) return { error: { kind: "askClientOverlap", clash } };

	const entryRemovals = planFulfilledEntryRemoval(book, changes, context.now);
	return planAppointmentMoney(book, [...changes, ...entryRemovals], request, context.now);
}

/** A deposit of a deleted appointment becomes credit. A paid visit needs `paymentOutcome`. */
export function planDeletion(
	book: Book,
	id: string,
	scope: EditScope,
	paymentOutcome?: PaymentOutcome,
): Plan<PaymentQuestion> {
	const appointment = book.appointments.get(id);
	if (!appointment) return [];
	if (isCompleted(appointment)) return planVisitDeletion(book, appointment, paymentOutcome);
	const later = scope === "thisAndLater" ? listLaterDates(book.appointments, appointment) : [];
	const deletions = [appointment, ...later].map((each) =>
		createRemoveChange("appointments", each.id),
	);
	return cascadeToWriteOffs(book, cascadeToWaitlist(book, deletions));
}
