import * as z from "zod/mini";
import { deriveId } from "../book/derivedIds";
import { appointmentServicesSchema, repeatWeeksSchema } from "./appointment";
import * as field from "./fields";
import { assigneeSchema } from "./teamMemberSchema";

/** What a standing appointment repeats. A date that differs from it has a one-off change. */
export const seriesPatternSchema = z.object({
	id: field.id,
	seriesId: field.id,
	clientId: field.id,
	memberId: assigneeSchema,
	/** Any start that follows the pattern. It gives the weekday, the time and which weeks. */
	start: field.instant,
	everyWeeks: repeatWeeksSchema,
	services: appointmentServicesSchema,
	/** Null charges the sum of the services. */
	customPriceCents: field.orNull(field.amount),
	notes: field.notes,
	updatedAt: field.instant,
});

export type SeriesPattern = z.output<typeof seriesPatternSchema>;

export function getPatternId(seriesId: string): string {
	return deriveId("seriesPattern", seriesId);
}
