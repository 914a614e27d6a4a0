import { dayOf, shiftDay } from "@halfmoon/domain/calendar/days";
import { aClient, aLine, anAppointment, aService } from "../../../domain/test/builders";

export const ana = aClient({ name: "Ana Test", phone: "+1 202-555-0100" });
export const bea = aClient({ name: "Bea Test" });
export const gelNails = aService({ name: "Gel nails", durationMin: 60, priceCents: 4000 });
export const brows = aService({ name: "Brows", durationMin: 30, priceCents: 2000 });

/** The date `dayOffset` days from today, as `YYYY-MM-DD`. */
export const getDay = (dayOffset) => shiftDay(dayOf(new Date()), dayOffset);

/** An appointment of `client` at local `time`. It has one line, for `service`. */
export function buildAppointment(client, dayOffset, time, { service = gelNails, ...fields } = {}) {
	return anAppointment({
		clientId: client.id,
		start: `${getDay(dayOffset)}T${time}`,
		services: [aLine(service)],
		...fields,
	});
}

export function buildCompletedAppointment(client, dayOffset, time, fields = {}) {
	return buildAppointment(client, dayOffset, time, { status: "completed", ...fields });
}

/** An account seed with the two clients and two services above, unless `records` replaces them. */
export function buildSeed({ settings, ...records } = {}) {
	return { settings, records: { clients: [ana, bea], services: [gelNails, brows], ...records } };
}
