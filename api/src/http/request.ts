import type { Request } from "express";
import ipaddr from "ipaddr.js";
import * as z from "zod/mini";
import { validateInput } from "@halfmoon/domain/records/validate";
import * as field from "@halfmoon/domain/records/fields";
import { editSchema, type EditDetails, type WriteRequest } from "@halfmoon/domain/wire/actions";
import { authenticate } from "../application/accounts/sessions";
import { requireValid, ApiError } from "../application/apiError";
import type { BookAccess } from "../application/sync/bookAccess";
import type { Database } from "../infrastructure/database";

const idSchema = z.object({ id: field.id });
const schemaVersionSchema = z.object({
	schemaVersion: z._default(z.pipe(z.coerce.number(), z.int().check(z.gte(1))), 1),
});
const putBodySchema = z.looseObject({
	updatedAt: z.optional(field.instant),
	edit: z.optional(editSchema),
});

export function getBearerToken(request: Request): string {
	const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
	if (!token) throw new ApiError("unauthorized");
	return token;
}

/** Whose request this is, and that owner's book. Nothing but the token decides it. */
export async function authorizeRequest(request: Request, database: Database): Promise<BookAccess> {
	const caller = await authenticate(database, getBearerToken(request));
	const { schemaVersion } = parseQuery(request, schemaVersionSchema);
	return { caller, rows: database.getOwnerRows(caller.ownerId), schemaVersion };
}

/** Where the request came from. An IPv6 subscriber holds a whole /64, which counts as one. */
export function getClientAddress({ ip = "", socket }: Request): string {
	if (!ipaddr.isValid(ip)) return socket.remoteAddress ?? "";
	return ipaddr.process(ip).toByteArray().slice(0, 8).join(".");
}

export function parseBody<T>(request: Request, schema: z.ZodMiniType<T>): T {
	return requireValid(validateInput(schema, request.body));
}

/** The record's fields are validated later, once they are laid over the stored ones. */
export function parsePutBody(
	request: Request,
): Pick<WriteRequest, "record" | "updatedAt"> & { edit?: EditDetails } {
	const { edit, updatedAt, ...record } = parseBody(request, putBodySchema);
	return { edit, updatedAt, record };
}

export function parseId(request: Request): string {
	return requireValid(validateInput(idSchema, request.params)).id;
}

/** An empty parameter counts as absent. */
export function parseQuery<T>(request: Request, schema: z.ZodMiniType<T>): T {
	const parameters = Object.entries(request.query)
		.filter(([, value]) => value)
		// A UTC offset's plus sign arrives as a space unless the caller escaped it.
		.map(([name, value]) => [name, String(value).replace(/ (?=\d\d:\d\d$)/, "+")]);
	return requireValid(validateInput(schema, Object.fromEntries(parameters)));
}
