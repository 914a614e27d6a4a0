import type { Request } from "express";
import ipaddr from "ipaddr.js";
import * as z from "zod/mini";
import type { Instant } from "@halfmoon/domain/calendar/interval";
import { validateInput } from "@halfmoon/domain/records/validate";
import * as field from "@halfmoon/domain/records/fields";
import { authenticate } from "../application/accounts/sessions";
import { requireValid, ApiError } from "../application/apiError";
import type { Database } from "../infrastructure/database";
import type { Caller } from "../infrastructure/models/accountModels";
import type { OwnerBook } from "../infrastructure/ownerBook";

export function bearerOf(request: Request): string {
	const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
	if (!token) throw new ApiError("unauthorized");
	return token;
}

/** Whose request this is, and that owner's book. Nothing but the token decides it. */
export async function accessOf(
	request: Request,
	database: Database,
): Promise<{ caller: Caller; book: OwnerBook }> {
	const caller = await authenticate(database, bearerOf(request));
	return { caller, book: database.bookOf(caller.ownerId) };
}

/** Where the request came from. An IPv6 subscriber holds a whole /64, which counts as one. */
export function addressOf({ ip = "", socket }: Request): string {
	if (!ipaddr.isValid(ip)) return socket.remoteAddress ?? "";
	return ipaddr.process(ip).toByteArray().slice(0, 8).join(".");
}

export function bodyOf<T>(request: Request, schema: z.ZodMiniType<T>): T {
	return requireValid(validateInput(schema, request.body));
}

const anyFields = z.record(z.string(), z.unknown());

/** A record's fields are checked later, once they are laid over the stored ones. */
export function fieldsOf(request: Request): Record<string, unknown> {
	return bodyOf(request, anyFields);
}

function parameter<T>(name: string, schema: z.ZodMiniType<T>, value: unknown): T {
	const checked = validateInput(schema, value);
	if (checked.ok) return checked.value;
	throw new ApiError("invalid", { fields: { [name]: checked.errors.body ?? "invalid" } });
}

export function idOf(request: Request): string {
	return parameter("id", field.id, request.params.id);
}

export function instantOf(request: Request, name: string): Instant | undefined {
	const value = request.query[name];
	if (!value) return undefined;
	// An offset's plus sign arrives as a space unless the caller escaped it.
	return parameter(name, field.instant, String(value).replace(/ (?=\d\d:\d\d$)/, "+"));
}
