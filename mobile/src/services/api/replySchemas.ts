import { instant } from "@halfmoon/domain/records/fields";
import type { Owner } from "@halfmoon/domain/records/owner";
import { problemKeys } from "@halfmoon/domain/records/problems";
import { fillDefaults, toReadableRecord } from "@halfmoon/domain/sync/unknownData";
import {
	errorCodes,
	type BatchResult,
	type Page,
	type WaitResult,
	type WriteResult,
} from "@halfmoon/domain/wire/messages";
import * as z from "zod/mini";

// These tell our API's replies from a proxy's. Sync checks the records inside them one by one, so
// that a bad record does not spoil its page.

const intervalSchema = z.object({ start: instant, end: instant });

const fieldErrorsSchema = z.optional(z.record(z.string(), z.catch(z.enum(problemKeys), "invalid")));

/** Accepts settings with values from a newer schema, which must not end the session. */
const readableOwnerSchema = z.pipe(
	z.transform((owner) => toReadableRecord("owner", fillDefaults("owner", { ...Object(owner) }))),
	z.custom<Owner>((owner) => owner !== null),
);

export const errorSchema = z.object({
	code: z.enum(errorCodes),
	message: z.string(),
	fields: fieldErrorsSchema,
	serverTime: z.optional(instant),
	retryAfter: z.optional(z.number()),
});

export const grantSchema = z.object({
	token: z.string(),
	refreshToken: z.string(),
	owner: readableOwnerSchema,
	restoreGaps: z.optional(z.array(intervalSchema)),
});

export const healthSchema = z.object({ status: z.literal("ok") });

/** The first release names no schema version, and lacks the fields that later ones require. */
const outdatedReplySchema = z.pipe(
	z.union([
		z.object({ syncedAt: instant, schemaVersion: z.optional(z.never()) }),
		z.object({ applied: z.boolean(), schemaVersion: z.optional(z.never()) }),
	]),
	z.transform(() => ({ schemaVersion: 1 })),
);

/** The caller must check `schemaVersion` before it reads any other field. */
function createDataReplySchema<Reply>(shape: z.core.$ZodShape): z.ZodMiniType<Reply> {
	const serverState = { schemaVersion: z.number(), epoch: z.string(), serverTime: instant };
	const schema = z.union([z.looseObject({ ...serverState, ...shape }), outdatedReplySchema]);
	return schema as unknown as z.ZodMiniType<Reply>;
}

export const pageSchema = createDataReplySchema<Page>({
	syncedAt: instant,
	hasMore: z.boolean(),
	head: instant,
	total: z.optional(z.number()),
	stampGaps: z.array(intervalSchema),
});

export const waitResultSchema = createDataReplySchema<WaitResult>({ hasChanges: z.boolean() });

export const writeResultSchema = createDataReplySchema<WriteResult>({
	id: z.string(),
	applied: z.boolean(),
	updatedAt: instant,
	stamp: instant,
});

export const batchResultSchema = createDataReplySchema<BatchResult>({
	appliedCount: z.number(),
	syncedRange: z.optional(z.object({ since: instant, syncedAt: instant })),
	error: z.optional(
		z.looseObject({ code: z.catch(z.enum(errorCodes), "invalid"), fields: fieldErrorsSchema }),
	),
	versions: z.array(
		z.looseObject({
			kind: z.string(),
			id: z.string(),
			updatedAt: instant,
			stamp: instant,
			record: z.nullable(z.looseObject({})),
		}),
	),
});
