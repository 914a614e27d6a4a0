import { groupLines } from "../appointments/lines";
import type { Book } from "../book/book";
import { limits } from "../records/limits";
import type { Service } from "../records/service";

/**
 * `lines` with `count` lines of `serviceId`, or as many as an appointment has room for. Add-ons come
 * last, since the first line gives a card its color.
 */
export function setLineCount<Line extends { serviceId: string }>(
	services: Book["services"],
	lines: readonly Line[],
	{ serviceId, count }: { serviceId: string; count: number },
	createLine: (service: Service, firstLine: Line | undefined) => Line,
): Line[] {
	const service = services.get(serviceId);
	const ownLines = lines.filter((line) => line.serviceId === serviceId);
	const removedLines = ownLines.splice(count);
	const result = lines.filter((line) => !removedLines.includes(line));
	while (service && ownLines.length < count && result.length < limits.servicesPerAppointment) {
		const line = createLine(service, ownLines[0]);
		ownLines.push(line);
		result.push(line);
	}
	const isAddOn = (line: Line): boolean => services.get(line.serviceId)?.addOn === true;
	return groupLines([...result.filter((line) => !isAddOn(line)), ...result.filter(isAddOn)]).flat();
}
