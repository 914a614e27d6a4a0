import { planBooking } from "@halfmoon/domain/appointments/booking";
import { isUpcoming } from "@halfmoon/domain/appointments/lookup";
import { planEdit } from "@halfmoon/domain/book/edit";
import { shiftDay, toLocalDate } from "@halfmoon/domain/calendar/days";
import { createCandidateRequest, listOpenings } from "@halfmoon/domain/openings/openings";
import { timeWindows } from "@halfmoon/domain/openings/timeSearch";
import { getSoonerEntryId } from "@halfmoon/domain/openings/waitlist";

const planEntry = (book, context, fields) =>
	planEdit(book, context, {
		kind: "waitlistEntries",
		originalRecord: book.waitlistEntries.get(fields.id),
		fields: { firstDay: toLocalDate(context.now), ...timeWindows.any, ...fields },
	});

export const waitlistPlanners = {
	addToWaitlist: ({ random, pickRecord }, book, context) =>
		planEntry(book, context, {
			id: random.id(),
			clientId: pickRecord("clients")?.id,
			serviceIds: [pickRecord("services")?.id],
			lastDay: shiftDay(toLocalDate(context.now), 27),
		}),

	/** Two phones that do this for one appointment derive the same id. */
	requestSoonerTime({ pickRecord }, book, context) {
		const appointment = pickRecord("appointments", (each) => isUpcoming(each, context.now));
		if (!appointment) return [];
		const { id: appointmentId, clientId } = appointment;
		return planEntry(book, context, {
			id: getSoonerEntryId(appointmentId),
			appointmentId,
			clientId,
		});
	},

	bookFromWaitlist({ random }, book, context) {
		const candidates = listOpenings(book, context.now).flatMap((opening) => opening.candidates);
		if (candidates.length === 0) return [];
		return planBooking(book, context, createCandidateRequest(random.pick(candidates), random.id));
	},
};
