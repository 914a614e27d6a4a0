import { randomUUID } from "node:crypto";
import { planDeletion } from "../../src/appointments/booking";
import { listFreedSlots } from "../../src/openings/freedSlots";
import { planOfferMark } from "../../src/openings/offers";
import {
	createCandidateRequest,
	listFreedOpenings,
	listOpenings,
} from "../../src/openings/openings";
import { hasUrgentOpening, listUrgentOpeningInputs } from "../../src/openings/urgency";
import {
	buildClient,
	buildService,
	buildTeamMember,
	buildTimeOff,
	createEditContext,
} from "../builders";
import { applyPlan, putRecord, saveBooking, toInstant, toLocalTime, WHOLE_DAY } from "../helpers";
import {
	ana,
	buildFridayEntry,
	buildWaitingBook,
	FRIDAY,
	fridayAppointments,
	gel,
	ivy,
	now,
	saturdayAppointment,
	soonerBook,
} from "./fixtures";

const [, originalRecord] = fridayAppointments;

const cancelTenOClock = (book) => saveBooking(book, { originalRecord, status: "cancelled" });
const moveTenOClock = (book) =>
	saveBooking(book, { originalRecord, fields: { start: toInstant("2027-02-05T10:00") } });
const deleteTenOClock = (book) => applyPlan(book, planDeletion(book, originalRecord.id, "thisOne"));

const describeCandidates = (openings) =>
	openings
		.flatMap(({ candidates }) => candidates)
		.map(({ client, placement }) => `${client.name} ${toLocalTime(placement.start)}`);

const listOpeningsOfChange = (before, after) =>
	listFreedOpenings(after, listFreedSlots(before.appointments, after.appointments, now), now);

function bookFirstCandidate(book) {
	const [{ candidates }] = listOpenings(book, now);
	return saveBooking(book, createCandidateRequest(candidates[0], randomUUID));
}

test("a full day has no opening", () => {
	expect(listOpenings(buildWaitingBook(), now)).toEqual([]);
});

describe.each([
	["cancellation", cancelTenOClock],
	["move", moveTenOClock],
	["deletion", deleteTenOClock],
])("time freed by a %s", (_name, freeSlot) => {
	const book = buildWaitingBook();

	test("is derived from the book alone", () => {
		expect(describeCandidates(listOpenings(freeSlot(book), now))).toEqual([`Ana ${FRIDAY}T10:00`]);
	});

	test("is detected from the change", () => {
		expect(describeCandidates(listOpeningsOfChange(book, freeSlot(book)))).toEqual([
			`Ana ${FRIDAY}T10:00`,
		]);
	});
});

test("an edit that keeps the time frees no slot", () => {
	const book = buildWaitingBook();
	const edited = saveBooking(book, { originalRecord, fields: { notes: "Almond" } });
	expect(listFreedSlots(book.appointments, edited.appointments, now)).toEqual([]);
});

test("the freed start is preferred within a longer gap", () => {
	const book = cancelTenOClock(buildWaitingBook({ appointments: [originalRecord] }));
	expect(describeCandidates(listOpenings(book, now))).toEqual([`Ana ${FRIDAY}T10:00`]);
});

describe("a waiting client does not fit", () => {
	const longService = buildService({ durationMin: 75 });
	const bea = buildTeamMember();

	test.each([
		["another weekday", { weekdays: [4] }],
		["another time of day", { startTime: "16:00" }],
		["a gap shorter than her services", { serviceIds: [longService.id] }],
		["another member's calendar", { memberId: bea.id }],
		["the time that she cancelled", { clientId: ivy.id }],
	])("%s", (_name, fields) => {
		const book = buildWaitingBook({
			services: [gel, longService],
			teamMembers: [bea],
			timeOff: [buildTimeOff({ memberId: bea.id, ...WHOLE_DAY })],
			waitlistEntries: [buildFridayEntry(fields)],
		});
		expect(listOpenings(cancelTenOClock(book), now)).toEqual([]);
	});

	test("a time after the appointment that she would like sooner", () => {
		expect(listOpenings(soonerBook, now)).toEqual([]);
	});
});

test("candidates are ordered by how long they have waited", () => {
	const mia = buildClient({ name: "Mia" });
	const book = buildWaitingBook({
		clients: [ana, ivy, mia],
		waitlistEntries: [buildFridayEntry({ createdAt: now }), buildFridayEntry({ clientId: mia.id })],
	});
	const [{ candidates }] = listOpenings(cancelTenOClock(book), now);
	expect(candidates.map(({ client }) => client.name)).toEqual(["Mia", "Ana"]);
});

test("booking a candidate creates her appointment at the offered time", () => {
	const { appointments } = bookFirstCandidate(cancelTenOClock(buildWaitingBook()));
	expect(appointments.all().filter(({ clientId }) => clientId === ana.id)).toMatchObject([
		{ start: originalRecord.start, priceCents: gel.priceCents },
	]);
});

test("booking a candidate who asked for a sooner time moves her appointment", () => {
	const { appointments } = bookFirstCandidate(cancelTenOClock(soonerBook));
	expect(appointments.all().filter(({ clientId }) => clientId === ana.id)).toMatchObject([
		{ id: saturdayAppointment.id, start: originalRecord.start },
	]);
});

describe("an opening", () => {
	const book = cancelTenOClock(buildWaitingBook());

	test("is urgent on the day before", () => {
		expect(hasUrgentOpening(book, now)).toBe(true);
	});

	test("is not urgent two days before", () => {
		expect(hasUrgentOpening(book, toInstant("2027-01-06T08:00"))).toBe(false);
	});

	test("is not urgent once it has been offered", () => {
		const plan = planOfferMark(book, createEditContext(), ana.id, originalRecord.start);
		expect(hasUrgentOpening(applyPlan(book, plan), now)).toBe(false);
	});
});

describe("the inputs of hasUrgentOpening", () => {
	const book = buildWaitingBook();
	const inputs = listUrgentOpeningInputs(book, now);

	test("change with a cancellation tomorrow", () => {
		expect(listUrgentOpeningInputs(cancelTenOClock(book), now)).not.toEqual(inputs);
	});

	test("do not change with a booking after tomorrow", () => {
		const edited = putRecord(book, "appointments", saturdayAppointment);
		expect(listUrgentOpeningInputs(edited, now)).toEqual(inputs);
	});
});
