import { groupBy } from "../book/groupBy";
import { shiftInstant, type Instant } from "../calendar/interval";
import { sumOf } from "../money/sum";
import type { Appointment, AppointmentService } from "../records/appointment";
import type { Service } from "../records/service";

export function snapshotOf(service: Service, id: string): AppointmentService {
	const { name, durationMin, priceCents } = service;
	return { id, serviceId: service.id, nameSnapshot: name, durationMin, priceCents };
}

export function minutesOfLines(lines: readonly { durationMin: number }[]): number {
	return sumOf(lines, (line) => line.durationMin);
}

export function priceOfLines(lines: readonly { priceCents: number }[]): number {
	return sumOf(lines, (line) => line.priceCents);
}

export function endOfLines(start: Instant, lines: readonly { durationMin: number }[]): Instant {
	return shiftInstant(start, minutesOfLines(lines));
}

/** Each name once, in order, with its count where it repeats: "Nail art × 4". */
export function listCountedNames(names: readonly string[]): string[] {
	if (names.length === 1) return [...names];
	return Array.from(
		groupBy(names, (name) => name),
		([name, { length }]) => (length > 1 ? `${name} × ${length}` : name),
	);
}

export function namesOfLines(lines: readonly { nameSnapshot: string }[]): string {
	return listCountedNames(lines.map((line) => line.nameSnapshot)).join(", ");
}

/** The lines of each service, in order. An add-on has a line for each time that it is booked. */
export function groupLines<Line extends { serviceId: string }>(
	lines: readonly Line[],
): [Line, ...Line[]][] {
	return [...groupBy(lines, ({ serviceId }) => serviceId).values()];
}

export function hasCustomPrice({ customPrice, priceCents, services }: Appointment): boolean {
	return customPrice === true || priceCents !== priceOfLines(services);
}

/** Null if `appointment` costs the sum of its services. */
export function getCustomPrice(appointment: Appointment): number | null {
	return hasCustomPrice(appointment) ? appointment.priceCents : null;
}

/** Equal for lines with the same services and minutes, whatever their order and prices. */
export function getLinesKey(lines: readonly AppointmentService[]): string {
	return lines
		.map(({ serviceId, durationMin }) => `${serviceId}:${durationMin}`)
		.sort()
		.join();
}

/** Compares service ids only, ignoring their order, minutes and prices. */
export function hasSameServices(a: Appointment, b: Appointment): boolean {
	const joinIds = ({ services }: Appointment): string =>
		services
			.map(({ serviceId }) => serviceId)
			.sort()
			.join();
	return joinIds(a) === joinIds(b);
}
