import { hasCustomPrice } from "../appointments/lines";
import { isScheduled, startingFrom, type Appointments } from "../appointments/lookup";
import { reviseAppointment } from "../appointments/revise";
import type { Book } from "../book/book";
import { createPutChange, createRemoveChange, type Change } from "../book/changes";
import { memoizeByReference } from "../book/memoize";
import type { Shard } from "../book/table";
import type { Instant } from "../calendar/interval";
import type { Appointment } from "../records/appointment";
import type { Service } from "../records/service";
import { sortByName } from "../text/order";

const servicesInShard = memoizeByReference(
	(shard: Shard<Appointment>) =>
		new Set([...shard.values()].flatMap(({ services }) => services.map((line) => line.serviceId))),
);

export function isServiceInUse(appointments: Appointments, serviceId: string): boolean {
	return [...appointments.shards.values()].some((shard) => servicesInShard(shard).has(serviceId));
}

export function listServicesUsingSupply({ services }: Book, supplyId: string): Service[] {
	return sortByName(
		services.all().filter(({ supplyUse }) => supplyUse?.some((use) => use.supplyId === supplyId)),
	);
}

/** Returns the color of the appointment's first service. */
export function getAppointmentColor(
	services: Book["services"],
	{ services: [firstLine] }: Appointment,
): string | null {
	return (firstLine && services.get(firstLine.serviceId)?.color) ?? null;
}

/** Returns the first color of `palette` that the fewest active `services` have. */
export function pickLeastUsedColor(
	services: readonly Service[],
	palette: readonly string[],
): string | null {
	const usedColors = services
		.filter(({ archived }) => !archived)
		.map(({ color }) => color?.toUpperCase());
	const counts = palette.map(
		(color) => usedColors.filter((used) => used === color.toUpperCase()).length,
	);
	return palette[counts.indexOf(Math.min(...counts))] ?? null;
}

/** A service in use is archived rather than deleted. */
export function planServiceDeletion(book: Book, id: string): Change[] {
	const service = book.services.get(id);
	if (!service) return [];
	return [
		isServiceInUse(book.appointments, id)
			? createPutChange("services", { ...service, archived: true })
			: createRemoveChange("services", id),
	];
}

/** Gives the service's price to its future scheduled appointments that have no custom one. */
export function planRepricing(book: Book, serviceId: string, now: Instant): Change[] {
	const priceCents = book.services.get(serviceId)?.priceCents;
	if (priceCents === undefined) return [];

	return startingFrom(book.appointments, now)
		.filter((appointment) => isScheduled(appointment) && !hasCustomPrice(appointment))
		.filter(({ services }) =>
			services.some((line) => line.serviceId === serviceId && line.priceCents !== priceCents),
		)
		.flatMap((appointment) => {
			const services = appointment.services.map((line) =>
				line.serviceId === serviceId ? { ...line, priceCents } : line,
			);
			const repriced = reviseAppointment(appointment, { services });
			return repriced.ok ? createPutChange("appointments", repriced.value) : [];
		});
}
