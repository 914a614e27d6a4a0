import { instant } from "@halfmoon/domain/records/fields";
import { ownerSchema } from "@halfmoon/domain/records/owner";
import { problemKeys } from "@halfmoon/domain/records/problems";
import { errorCodes } from "@halfmoon/domain/wire/messages";
import * as z from "zod/mini";

// These tell our API's replies from a proxy's. Sync checks the records inside them one by one, so
// that a bad record does not spoil its page.

export const errorSchema = z.object({
	code: z.enum(errorCodes),
	message: z.string(),
	fields: z.optional(z.record(z.string(), z.catch(z.enum(problemKeys), "invalid"))),
	serverTime: z.optional(instant),
	retryAfter: z.optional(z.number()),
});

export const grantSchema = z.object({
	token: z.string(),
	refreshToken: z.string(),
	owner: ownerSchema,
	restoreGaps: z.optional(z.array(z.object({ start: instant, end: instant }))),
});

export const pageSchema = z.looseObject({
	syncedAt: instant,
	hasMore: z.boolean(),
	total: z.optional(z.number()),
	serverTime: instant,
	epoch: z.string(),
});

export const writeResultSchema = z.looseObject({
	id: z.string(),
	applied: z.boolean(),
	updatedAt: instant,
});
