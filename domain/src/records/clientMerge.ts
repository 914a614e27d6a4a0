import * as z from "zod/mini";
import * as field from "./fields";

/** Says that two clients are one person. It holds no personal data, so it outlives them both. */
export const clientMergeSchema = z
	.object({
		id: field.id,
		clientId: field.id,
		duplicateId: field.id,
		createdAt: field.instant,
		updatedAt: field.instant,
	})
	.check(
		field.ruleOn("duplicateId", "sameClient", (merge) => merge.duplicateId !== merge.clientId),
	);

export type ClientMerge = z.output<typeof clientMergeSchema>;
