import fc from "fast-check";
import { planBooking, planDeletion } from "../../src/appointments/booking";
import { editScopes } from "../../src/appointments/series";
import { planUndo } from "../../src/appointments/undo";
import { servicesAsOfToday } from "../../src/appointments/usualServices";
import { applyChanges, invertChanges, createPutChange } from "../../src/book/changes";
import { groupBy } from "../../src/book/groupBy";
import { getInstantAt, sameTimeInDays, shiftDay, toLocalDate } from "../../src/calendar/days";
import { shiftInstant } from "../../src/calendar/interval";
import { findTimes } from "../../src/openings/findTimes";
import { createCandidateRequest, listOpenings } from "../../src/openings/openings";
import { getMemberId, OWNER_MEMBER_ID } from "../../src/records/teamMember";
import { validateRecord } from "../../src/records/validate";
import { planKeepAppointments } from "../../src/rescheduling/coveredAppointments";
import { planDelay } from "../../src/rescheduling/delay";
import { suggestColleagues, suggestStarts } from "../../src/rescheduling/suggestions";
import { planRepricing } from "../../src/services/services";
import { planHandOver } from "../../src/team/handOver";
import { planMemberArchival } from "../../src/team/memberEdits";
import {
	buildBook,
	buildClient,
	buildLine,
	buildService,
	buildTeamMember,
	buildTimeOff,
	buildWaitlistEntry,
} from "../builders";
import { listAppointments, TIME_ZONES, WHOLE_DAY } from "../helpers";
import { anyStatus, generateInteger } from "./arbitraries";

const FIRST_SATURDAY = "2027-03-06";
const NOW = "2027-03-01T00:00:00.000Z";
const client = buildClient();
const services = [30, 60, 240].map((durationMin) => buildService({ durationMin }));
const TEAM = [buildTeamMember(), buildTeamMember()];

// Few days and times, so that requests collide. These weekends include the zones' clock changes.
const anyStart = fc
	.tuple(fc.nat(4), fc.constantFrom(11 * 60, 23 * 60), fc.nat(8))
	.map(([week, baseMinute, slot]) =>
		getInstantAt(shiftDay(FIRST_SATURDAY, week * 7), baseMinute + slot * 15),
	);

/** Answers each question of `planBooking` with the step's own choices, which may be taken times. */
function planWithAnswers({ book, context, scope, dateAction, moveMinutes }, request) {
	const answered = {
		...request,
		id: context.newId(),
		scope,
		hoursAgreed: true,
		clientOverlapAgreed: true,
		earlyCompletionAgreed: true,
	};
	const plan = planBooking(book, context, answered);
	if (plan.error?.kind !== "askDates") return plan;
	const decisions = plan.error.placement.conflicts.map(
		({ appointment: { id, start }, keptAppointment }) => [
			id,
			{
				action: dateAction === "keep" && !keptAppointment ? "omit" : dateAction,
				start: shiftInstant(start, moveMinutes),
			},
		],
	);
	return planBooking(book, context, { ...answered, decisions: Object.fromEntries(decisions) });
}

const planCreation = (step, repeat?) =>
	planWithAnswers(step, {
		fields: {
			clientId: client.id,
			memberId: step.memberId,
			start: step.start,
			services: step.services.map(buildLine),
		},
		repeat,
	});
const planUpdate = (step, request) =>
	planWithAnswers(step, { originalRecord: step.target, ...request });

const buildStepEntry = ({ context, memberId, services: stepServices, start }, fields = {}) =>
	buildWaitlistEntry({
		id: context.newId(),
		clientId: client.id,
		serviceIds: stepServices.map(({ id }) => id),
		memberId,
		firstDay: start.slice(0, 10),
		lastDay: start.slice(0, 10),
		...fields,
	});

/** An offered time must be accepted without a clash or a question. */
function planOfferedTime({ book, context }, request) {
	const plan = planBooking(book, context, request);
	expect(plan.error).toBeUndefined();
	return plan;
}

const ACTIONS = {
	create: (step) => planCreation(step),
	createSeries: (step) => planCreation(step, { everyWeeks: step.weeks, months: 1 }),
	startSeries: (step) => planUpdate(step, { repeat: { everyWeeks: step.weeks, months: 1 } }),
	rebook: (step) =>
		planCreation({
			...step,
			start: sameTimeInDays(step.target.start, step.weeks * 7),
			services: servicesAsOfToday(step.book, step.target),
		}),
	move: (step) => planUpdate(step, { fields: { start: step.start } }),
	handOver: (step) => planUpdate(step, { fields: { memberId: step.memberId } }),
	moveAndHandOver: (step) =>
		planUpdate(step, { fields: { start: step.start, memberId: step.memberId } }),
	handOverCalendar: ({ book, target, memberId }) =>
		planHandOver(book, { fromMemberId: getMemberId(target), toMemberId: memberId }, NOW),
	archiveMember: ({ book, context, memberId }) => planMemberArchival(book, context, memberId),
	delay: ({ book, target, minutes }) =>
		planDelay(book, { originalRecord: target, minutes, warningsAgreed: true }, NOW),
	blockDay({ context, target }) {
		const day = toLocalDate(target.start);
		const fields = {
			id: context.newId(),
			memberId: getMemberId(target),
			firstDay: day,
			lastDay: day,
		};
		return [createPutChange("timeOff", buildTimeOff({ ...WHOLE_DAY, ...fields }))];
	},
	keepInTimeOff: ({ book, target }) => planKeepAppointments(book, [target.id]),
	moveToSuggestedStart(step) {
		const [start = step.start] = suggestStarts(step.book, step.target, NOW);
		return planUpdate(step, { fields: { start } });
	},
	handToSuggestedColleague(step) {
		const [colleague] = suggestColleagues(step.book, step.target, NOW);
		return planUpdate(step, { fields: { memberId: colleague?.id ?? step.memberId } });
	},
	postpone: (step) =>
		planUpdate(step, { fields: { start: sameTimeInDays(step.target.start, step.weeks * 7) } }),
	changeServices: (step) =>
		planUpdate(step, { fields: { services: step.services.map(buildLine) } }),
	changeMinutes: (step) =>
		planUpdate(step, {
			fields: {
				services: step.target.services.map((line) => ({ ...line, durationMin: step.minutes })),
			},
		}),
	changeStatus: (step) => planUpdate(step, { status: step.status }),
	restore: (step) => planUpdate(step, { status: "scheduled" }),
	delete: ({ book, target, scope }) => planDeletion(book, target.id, scope),
	bookFoundTime(step) {
		const lines = step.services.map(buildLine);
		const times = findTimes(step.book, { ...buildStepEntry(step), lines }, NOW)[0]?.times;
		if (!times) return [];
		const { start, memberId } = times[step.index % times.length];
		const fields = { clientId: client.id, start, memberId, services: lines };
		return planOfferedTime(step, { fields, clientOverlapAgreed: true });
	},
	addToWaitlist: (step) => [createPutChange("waitlistEntries", buildStepEntry(step))],
	requestSoonerTime: (step) => [
		createPutChange("waitlistEntries", buildStepEntry(step, { appointmentId: step.target.id })),
	],
	bookFromWaitlist(step) {
		const candidates = listOpenings(step.book, NOW).flatMap((opening) => opening.candidates);
		const candidate = candidates[step.index % candidates.length];
		if (!candidate) return [];
		return planOfferedTime(step, createCandidateRequest(candidate, step.context.newId));
	},
	reprice({ book, services: [service], priceCents }) {
		const change = createPutChange("services", { ...service, priceCents });
		return [change, ...planRepricing(applyChanges(book, [change]), service.id, NOW)];
	},
	undo({ book, history, index }) {
		const { afterAction, inverse } = history[index % history.length];
		return planUndo(book, afterAction, inverse, NOW);
	},
};

const anyStep = fc.record({
	action: fc.constantFrom(...Object.keys(ACTIONS)),
	index: fc.nat(1000),
	memberIndex: fc.nat(TEAM.length),
	start: anyStart,
	services: fc.subarray(services, { minLength: 1 }),
	weeks: generateInteger(1, 2),
	minutes: generateInteger(5, 600),
	priceCents: fc.nat(9000),
	status: anyStatus,
	scope: fc.constantFrom(...editScopes),
	dateAction: fc.constantFrom("omit", "keep", "bookAnyway", "move"),
	moveMinutes: fc.constantFrom(-60, 30, 240, 7 * 24 * 60),
});

/** Sequential ids keep the order of equal starts, and so each seeded run, reproducible. */
function createContext() {
	let idCount = 0;
	return {
		now: NOW,
		newId: () => `${String(idCount++).padStart(8, "0")}-0000-4000-8000-000000000000`,
	};
}

/** Returns the book after each step that the rules accept. */
function runSteps(steps, teamMembers) {
	const context = createContext();
	const history = [];
	let book = buildBook({ clients: [client], services, teamMembers, timeOff: [buildTimeOff()] });
	for (const step of steps) {
		const target = listAppointments(book)[step.index % book.appointments.size];
		const plan = ACTIONS[target ? step.action : "createSeries"]({
			...step,
			memberId: teamMembers[step.memberIndex]?.id ?? OWNER_MEMBER_ID,
			book,
			context,
			target,
			history,
		});
		if ("error" in plan) continue;
		const inverse = invertChanges(book, plan);
		book = applyChanges(book, plan);
		history.push({ afterAction: book, inverse });
	}
	return history.map(({ afterAction }) => afterAction);
}

function listOverlaps(appointments) {
	const active = appointments.filter(({ status }) => ["scheduled", "completed"].includes(status));
	return active.filter((a) => active.some((b) => a !== b && a.start < b.end && b.start < a.end));
}

const anySteps = fc.array(anyStep, { minLength: 1, maxLength: 60, size: "max" });

test.each(TIME_ZONES)("no sequence of actions on one device double-books in %s", (zone) => {
	setTimeZone(zone);
	fc.assert(
		fc.property(anySteps, (steps) => {
			expect(runSteps(steps, []).map(listAppointments).flatMap(listOverlaps)).toEqual([]);
		}),
		{ seed: TIME_ZONES.indexOf(zone), numRuns: 50 },
	);
});

test("no sequence of actions on one device double-books a member of a team", () => {
	const listCalendars = (book) => [...groupBy(listAppointments(book), getMemberId).values()];
	fc.assert(
		fc.property(anySteps, (steps) => {
			expect(runSteps(steps, TEAM).flatMap(listCalendars).flatMap(listOverlaps)).toEqual([]);
		}),
		{ seed: 1, numRuns: 200 },
	);
});

test("every sequence of actions leaves appointments that the API's schema accepts", () => {
	fc.assert(
		fc.property(anySteps, (steps) => {
			const appointments = runSteps(steps, TEAM).slice(-1).flatMap(listAppointments);
			expect(appointments.map((record) => validateRecord("appointments", record).value)).toEqual(
				appointments,
			);
		}),
		{ seed: 1 },
	);
});
