import { toLocalDate, shiftDay } from "@halfmoon/domain/calendar/days";
import {
	buildClient,
	buildLine,
	buildAppointment,
	buildService,
} from "../../../domain/test/builders";

export const ana = buildClient({ name: "Ana Test", phone: "+1 202-555-0100" });
export const bea = buildClient({ name: "Bea Test" });
export const gelNails = buildService({ name: "Gel nails", durationMin: 60, priceCents: 4000 });
export const brows = buildService({ name: "Brows", durationMin: 30, priceCents: 2000 });

/** The date `dayOffset` days from today, as `YYYY-MM-DD`. */
export const getDay = (dayOffset) => shiftDay(toLocalDate(new Date()), dayOffset);

/** An appointment of `client` at local `time`. It has one line, for `service`. */
export function buildAppointmentFor(
	client,
	dayOffset,
	time,
	{ service = gelNails, ...fields } = {},
) {
	return buildAppointment({
		clientId: client.id,
		start: `${getDay(dayOffset)}T${time}`,
		services: [buildLine(service)],
		...fields,
	});
}

export function buildCompletedAppointment(client, dayOffset, time, fields = {}) {
	return buildAppointmentFor(client, dayOffset, time, { status: "completed", ...fields });
}

/** An account seed with the two clients and two services above, unless `records` replaces them. */
export function buildSeed({ settings, ...records } = {}) {
	return { settings, records: { clients: [ana, bea], services: [gelNails, brows], ...records } };
}
