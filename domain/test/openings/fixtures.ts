import { getSoonerEntryId } from "../../src/openings/waitlist";
import {
	buildAppointment,
	buildBook,
	buildClient,
	buildLine,
	buildOwner,
	buildService,
	buildWaitlistEntry,
	createEditContext,
} from "../builders";

export const { now } = createEditContext();
export const FRIDAY = "2027-01-08";
export const gel = buildService();
export const ana = buildClient({ name: "Ana" });
export const ivy = buildClient({ name: "Ivy" });

export const buildGelAppointment = (client, start, fields = {}) =>
	buildAppointment({ clientId: client.id, start, services: [buildLine(gel)], ...fields });

/** Ivy fills Friday's three working hours. */
export const fridayAppointments = ["09:00", "10:00", "11:00"].map((time) =>
	buildGelAppointment(ivy, `${FRIDAY}T${time}`),
);

export const buildFridayEntry = (fields = {}) =>
	buildWaitlistEntry({
		clientId: ana.id,
		serviceIds: [gel.id],
		firstDay: FRIDAY,
		lastDay: FRIDAY,
		...fields,
	});

/** Ana waits for a time on a full Friday. */
export const buildWaitingBook = (records = {}) =>
	buildBook({
		owner: buildOwner({ workStart: "09:00", workEnd: "12:00" }),
		clients: [ana, ivy],
		services: [gel],
		appointments: fridayAppointments,
		waitlistEntries: [buildFridayEntry()],
		...records,
	});

export const saturdayAppointment = buildGelAppointment(ana, "2027-01-09T09:00");

/** Ana would like `saturdayAppointment` sooner, and Friday is full. */
export const soonerBook = buildWaitingBook({
	appointments: [...fridayAppointments, saturdayAppointment],
	waitlistEntries: [
		buildFridayEntry({
			id: getSoonerEntryId(saturdayAppointment.id),
			appointmentId: saturdayAppointment.id,
			serviceIds: null,
			lastDay: null,
		}),
	],
});
