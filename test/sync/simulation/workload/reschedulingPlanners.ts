import { isScheduled } from "@halfmoon/domain/appointments/lookup";
import { planBooking } from "@halfmoon/domain/appointments/booking";
import { applyChanges } from "@halfmoon/domain/book/changes";
import { planEdit } from "@halfmoon/domain/book/edit";
import { toLocalDate } from "@halfmoon/domain/calendar/days";
import { getMemberId } from "@halfmoon/domain/records/teamMember";
import {
	listCoveredAppointments,
	planKeepAppointments,
} from "@halfmoon/domain/rescheduling/coveredAppointments";
import { planDelay } from "@halfmoon/domain/rescheduling/delay";
import { suggestColleagues, suggestStarts } from "@halfmoon/domain/rescheduling/suggestions";
import { WHOLE_DAY } from "../../../../domain/test/helpers";

function planBlockedDay({ random, pickRecord }, book, context) {
	const appointment = pickRecord("appointments", isScheduled);
	if (!appointment) return [];
	const day = toLocalDate(appointment.start);
	const memberId = random.pick([null, getMemberId(appointment)]);
	const fields = { ...WHOLE_DAY, memberId, firstDay: day, lastDay: day };
	return planEdit(book, context, { kind: "timeOff", originalRecord: undefined, fields });
}

/** Few books have a covered appointment, so the planner first blocks a day if there is none. */
function createCoveredPlanner(planCovered) {
	return (user, book, context) => {
		const hasCovered = listCoveredAppointments(book, toLocalDate(context.now)).length > 0;
		const blockPlan = hasCovered ? [] : planBlockedDay(user, book, context);
		if ("error" in blockPlan) return blockPlan;
		const plan = planCovered(user, applyChanges(book, blockPlan), context);
		return "error" in plan ? plan : [...blockPlan, ...plan];
	};
}

export const reschedulingPlanners = {
	delayAppointments({ random, pickRecord }, book, { now }) {
		const originalRecord = pickRecord("appointments", isScheduled);
		if (!originalRecord) return [];
		const minutes = random.pick([5, 20, 90]);
		return planDelay(book, { originalRecord, minutes, warningsAgreed: true }, now);
	},

	blockDay: planBlockedDay,

	keepCoveredAppointments: createCoveredPlanner((_user, book, { now }) => {
		const coveredIds = listCoveredAppointments(book, toLocalDate(now)).map(({ id }) => id);
		return planKeepAppointments(book, coveredIds);
	}),

	acceptSuggestion: createCoveredPlanner(({ random }, book, context) => {
		const { now } = context;
		const originalRecord = random.pick(listCoveredAppointments(book, toLocalDate(now)));
		if (!originalRecord) return [];
		const fields = random.pick([
			...suggestStarts(book, originalRecord, now).map((start) => ({ start })),
			...suggestColleagues(book, originalRecord, now).map(({ id }) => ({ memberId: id })),
		]);
		return fields ? planBooking(book, context, { originalRecord, fields, scope: "thisOne" }) : [];
	}),
};
