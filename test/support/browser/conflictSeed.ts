import { randomUUID } from "node:crypto";
import { buildClient, buildConflict, buildLine } from "../../../domain/test/builders";
import { buildLostDeletion, buildLostValues } from "../../../domain/test/conflicts/builders";
import {
	ana,
	bea,
	brows,
	buildAppointmentFor,
	buildCompletedAppointment,
	buildSeed,
	gelNails,
} from "./seedData";

/** 53 weekly appointments of `client`, from tomorrow. */
export function buildWeeklySeries(client, time, fields = {}) {
	const series = { seriesId: randomUUID(), seriesEveryWeeks: 1, ...fields };
	return Array.from({ length: 53 }, (_, week) =>
		buildAppointmentFor(client, 1 + 7 * week, time, series),
	);
}

/** A book with one conflict of each kind, which the Sync screen lists in this order. */
export function buildConflictSeed() {
	const cora = buildClient({
		name: "Cora Fernández de la Torre y Villanueva",
		notes: "Short almond, nude shades.\nPrefers the seat by the window, and green tea.",
	});
	const dana = buildClient({
		name: "Dana Test",
		phone: "202 555 0142",
		notes: "Sensitive cuticles",
	});
	const series = buildWeeklySeries(bea, "10:00");
	const movedSeries = buildWeeklySeries(bea, "14:00");
	const visit = buildCompletedAppointment(ana, -1, "11:00", { paymentMethod: "cash" });
	const { start, end } = buildAppointmentFor(ana, 3, "11:00");
	const booking = buildAppointmentFor(ana, 5, "12:00");
	const services = [buildLine(gelNails), buildLine(brows)];

	const actions = [
		[
			buildLostValues(
				"clients",
				{ ...cora, notes: "Short almond, nude shades.\nAllergic to HEMA." },
				["notes"],
			),
		],
		series.map(({ id }, week) =>
			buildLostValues("appointments", { ...movedSeries[week], id }, ["start"]),
		),
		[buildLostValues("appointments", { ...visit, start, end }, ["start"])],
		[
			buildLostValues(
				"appointments",
				buildAppointmentFor(ana, 5, "12:00", { id: booking.id, services }),
				["services"],
			),
		],
		[
			buildLostValues("clients", dana),
			...[1, 4].map((dayOffset) =>
				buildLostValues("appointments", buildAppointmentFor(dana, dayOffset, "10:00")),
			),
		],
		[buildLostDeletion("clients", bea)],
		[
			buildConflict({
				reason: "serverRestore",
				recordType: "owner",
				updatedAt: new Date().toISOString(),
			}),
		],
	];
	const conflicts = actions.flatMap((actionConflicts, index) => {
		const action = {
			actionId: randomUUID(),
			occurredAt: new Date(Date.now() - (index + 1) * 3_600_000).toISOString(),
		};
		return actionConflicts.map((conflict) => ({ ...conflict, ...action }));
	});
	return buildSeed({
		clients: [ana, bea, cora],
		appointments: [...series, visit, booking],
		conflicts,
	});
}
