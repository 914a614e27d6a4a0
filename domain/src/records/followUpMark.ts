import * as z from "zod/mini";
import * as field from "./fields";

/** "Sent" or "snoozed". It is a record of its own so that marking never overwrites its subject. */
export const followUpMarkSchema = z.object({
	id: field.id,
	kind: z.enum(["reminder", "overdue", "birthday", "seriesEnding", "opening"]),
	/** The appointment, client or series. */
	subjectId: field.id,
	/** What was true when marked, such as the visit's start: a change brings the row back. */
	occasion: field.blankAsNull(field.title),
	/** The last day on which the mark holds. */
	until: field.day,
	/** The client who was reminded. The mark does not hold for another client of the appointment. */
	clientId: field.orNull(field.id),
	/** Null on a mark from version 1.0 of the app. */
	outcome: field.orNull(z.enum(["messaged", "dismissed"])),
	updatedAt: field.instant,
});

export type FollowUpMark = z.output<typeof followUpMarkSchema>;
export type MarkOutcome = NonNullable<FollowUpMark["outcome"]>;
