import type { FieldValues, Version } from "@halfmoon/domain/sync/version";
import { SCHEMA_VERSION, type ServerState } from "@halfmoon/domain/wire/messages";
import type { OwnerRows } from "../../infrastructure/book/ownerRows";
import type { Caller } from "../../infrastructure/models/accountModels";

/** An authenticated request's owner, and her rows. */
export interface BookAccess {
	caller: Caller;
	rows: OwnerRows;
	/** The schema version that the caller named. */
	schemaVersion: number;
}

export function getServerState({ epoch }: Caller): ServerState {
	return { schemaVersion: SCHEMA_VERSION, epoch, serverTime: new Date().toISOString() };
}

/** Replies add `ownerId` to a collection's records. */
export function toReplyRecord({ kind, record }: Version, { ownerId }: Caller): FieldValues | null {
	return record && (kind === "owner" ? record : { ...record, ownerId });
}
