import { planBooking, planDeletion } from "@halfmoon/domain/appointments/booking";
import { snapshotOf } from "@halfmoon/domain/appointments/lines";
import { nextStatuses } from "@halfmoon/domain/appointments/status";
import { planHoursChange } from "@halfmoon/domain/calendar/hoursChange";
import { shiftInstant } from "@halfmoon/domain/calendar/interval";
import { listConflictChoices } from "@halfmoon/domain/conflicts/choices";
import { listConflictGroups } from "@halfmoon/domain/conflicts/conflictGroups";
import { planConflictResolution } from "@halfmoon/domain/conflicts/resolveConflict";
import { planShare } from "@halfmoon/domain/finance/salonShare";
import { clientChangeOutcomes } from "@halfmoon/domain/payments/appointmentMoney";
import { paymentOutcomes } from "@halfmoon/domain/payments/paymentReversal";
import { paymentMethods } from "@halfmoon/domain/records/appointment";
import { planRepricing } from "@halfmoon/domain/services/services";
import { planMovement, planRestock, planSupplyEdit } from "@halfmoon/domain/supplies/counting";
import { planHandOver } from "@halfmoon/domain/team/handOver";
import {
	planMemberArchival,
	planMemberEdit,
	planMemberRestoration,
} from "@halfmoon/domain/team/memberEdits";
import { listMembers } from "@halfmoon/domain/team/members";
import { clientMergePlanners } from "./clientMergePlanners";
import { LEDGER_SUPPLY } from "./initialRecords";
import { buildHours } from "./recordEdits";
import { paymentPlanners, pickMoneyAnswers } from "./paymentPlanners";
import { reschedulingPlanners } from "./reschedulingPlanners";
import { waitlistPlanners } from "./waitlistPlanners";

/** In months both near and far, past and future. */
const BOOKING_DAYS = ["2026-03-02", "2026-12-31", "2027-01-07", "2027-01-11", "2027-09-14"];

const pickMemberId = (random, book) => random.pick(listMembers(book)).id;

function planNewBooking({ random, pickRecord, nextSerial }, book, context, request = {}) {
	const service = pickRecord("services");
	if (!service) return [];
	const client = random.chance(0.8) ? pickRecord("clients") : undefined;
	const opening = `${random.pick(BOOKING_DAYS)}T08:00:00.000Z`;
	return planBooking(book, context, {
		fields: {
			start: shiftInstant(opening, 30 * random.between(0, 16)),
			services: [snapshotOf(service, random.id())],
			clientId: client?.id,
			memberId: pickMemberId(random, book),
		},
		newClient: client ? undefined : { name: `Client ${nextSerial()}`, phone: "" },
		hoursAgreed: true,
		clientOverlapAgreed: true,
		...request,
	});
}

/** A planner that saves an existing appointment with the request that `buildRequest` returns. */
function createAppointmentPlanner(buildRequest) {
	return (user, book, context) => {
		const originalRecord = user.pickRecord("appointments");
		if (!originalRecord) return planNewBooking(user, book, context);
		const scope = user.random.pick(["thisOne", "thisAndLater"]);
		const request = { ...pickMoneyAnswers(user), ...buildRequest(user, originalRecord) };
		return planBooking(book, context, { originalRecord, scope, hoursAgreed: true, ...request });
	};
}

/** The app's own actions. Each takes `(user, book, context)` and returns a plan. */
export const planners = {
	...clientMergePlanners,
	...paymentPlanners,
	...reschedulingPlanners,
	...waitlistPlanners,

	bookAppointment: planNewBooking,

	bookSeries: (user, book, context) =>
		planNewBooking(user, book, context, { repeat: { everyWeeks: 2, months: 1 } }),

	completeWithPayment: createAppointmentPlanner(({ random, nextSerial }) => ({
		status: "completed",
		earlyCompletionAgreed: true,
		fields: { paymentMethod: random.pick(paymentMethods), tipCents: nextSerial() },
	})),

	changeStatus: createAppointmentPlanner(({ random }, { status }) => ({
		status: random.pick(nextStatuses(status)),
	})),

	moveAppointment: createAppointmentPlanner(({ random }, { start }) => ({
		fields: { start: shiftInstant(start, random.pick([-30, 30, 90, 400 * 24 * 60])) },
	})),

	handOverAppointment: createAppointmentPlanner(({ pickRecord }, { memberId }) => ({
		fields: { memberId: pickRecord("teamMembers", ({ id }) => id !== memberId)?.id ?? null },
	})),

	handOverCalendar: ({ random }, book, { now }) =>
		planHandOver(
			book,
			{ fromMemberId: pickMemberId(random, book), toMemberId: pickMemberId(random, book) },
			now,
		),

	renameMember: ({ random, nextSerial }, book, context) =>
		planMemberEdit(book, context, pickMemberId(random, book), { name: `Member ${nextSerial()}` }),

	toggleMemberArchived({ random }, book, context) {
		const { id, archived } = random.pick(listMembers(book));
		return archived
			? planMemberRestoration(book, context, id)
			: planMemberArchival(book, context, id);
	},

	changeHours: ({ random, nextSerial }, book, context) =>
		planHoursChange(book, context, {
			memberId: random.pick([null, pickMemberId(random, book)]),
			firstDay: random.pick(BOOKING_DAYS),
			hours: buildHours(nextSerial()),
		}),

	changeClient: createAppointmentPlanner(({ pickRecord }, { clientId }) => ({
		fields: { clientId: pickRecord("clients")?.id ?? clientId },
	})),

	editNotes: createAppointmentPlanner(({ nextSerial }) => ({
		fields: { notes: `Note ${nextSerial()}` },
	})),

	/** Two phones that repeat one appointment derive the same ids for its dates. */
	repeatAppointment: createAppointmentPlanner((_user, { seriesId }) => ({
		repeat: { everyWeeks: 2, months: 1, seriesId },
	})),

	addService: createAppointmentPlanner(({ random, pickRecord }, { services }) => {
		const service = pickRecord("services");
		return service && { fields: { services: [...services, snapshotOf(service, random.id())] } };
	}),

	deleteAppointments(user, book) {
		const appointment = user.pickRecord("appointments");
		const { paymentOutcome } = pickMoneyAnswers(user);
		return appointment ? planDeletion(book, appointment.id, "thisAndLater", paymentOutcome) : [];
	},

	repriceAppointments: ({ pickRecord }, book, { now }) =>
		planRepricing(book, pickRecord("services")?.id, now),

	adjustStock({ random, pickRecord, recordIntent }, book, context) {
		const movement = { supplyId: pickRecord("supplies")?.id, delta: random.pick([-1, -1, 1]) };
		recordIntent(movement);
		return planMovement(book, context, { ...movement, reason: "adjustment" });
	},

	restockSupply({ random, pickRecord, recordIntent, nextSerial }, book, context) {
		const [supplyId, delta] = [pickRecord("supplies")?.id, random.between(1, 5)];
		recordIntent({ supplyId, delta });
		return planRestock(book, context, supplyId, { added: delta, costCents: nextSerial() });
	},

	countSupply({ random, pickRecord }, book, context) {
		const originalRecord = pickRecord("supplies", ({ id }) => id !== LEDGER_SUPPLY.id);
		if (!originalRecord) return [];
		const fields = { quantity: random.between(0, 5) };
		return planSupplyEdit(book, context, { kind: "supplies", originalRecord, fields });
	},

	setSalonShare: ({ nextSerial }, book, context) =>
		planShare(book, context, context.now.slice(0, 7), nextSerial()),

	resolveConflict({ random }, book, context) {
		const group = random.pick(listConflictGroups(book));
		if (!group) return [];
		const choice = random.pick(listConflictChoices(group, context.now));
		return planConflictResolution(book, context, {
			group,
			choice,
			restoreAsCancelledAgreed: true,
			paymentOutcome: random.pick(paymentOutcomes),
			clientChangeOutcome: random.pick(clientChangeOutcomes),
		});
	},
};
