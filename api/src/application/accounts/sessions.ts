import { randomUUID } from "node:crypto";
import { Op, type Transaction } from "sequelize";
import { getTypedRecord } from "@halfmoon/domain/sync/version";
import type { SessionGrant } from "@halfmoon/domain/wire/messages";
import type { Database } from "../../infrastructure/database";
import type { Caller, Grant, Session } from "../../infrastructure/models/accountModels";
import { ApiError } from "../apiError";
import { listRestoreGaps } from "../restore";
import { getExpiryCutoff } from "./lifetimes";
import { withAccount } from "./lock";
import { digestOf, newToken } from "./secrets";

async function issueGrant(
	database: Database,
	{ id, ownerId, lastRefreshHash, refreshedAt }: Session,
	transaction: Transaction,
): Promise<SessionGrant> {
	const rows = database.getOwnerRows(ownerId);
	await rows.pruneAppliedActions(getExpiryCutoff("refreshToken"), transaction);
	const [version] = await rows.findVersions("owner", {}, transaction);
	const owner = getTypedRecord("owner", version);
	if (!owner) throw new ApiError("unauthorized");

	const [token, refreshToken] = [newToken(), newToken()];
	await database.grants.create(
		{
			tokenHash: digestOf(token),
			refreshHash: digestOf(refreshToken),
			parentHash: lastRefreshHash,
			sessionId: id,
			ownerId,
			issuedAt: refreshedAt,
		},
		{ transaction },
	);
	return { token, refreshToken, owner };
}

export async function openSession(
	database: Database,
	ownerId: string,
	transaction: Transaction,
): Promise<SessionGrant> {
	const lapsed = { ownerId, refreshedAt: { [Op.lt]: getExpiryCutoff("refreshToken") } };
	await database.sessions.destroy({ where: lapsed, transaction });

	const now = new Date();
	const session = await database.sessions.create(
		{ id: randomUUID(), ownerId, signedInAt: now, refreshedAt: now, lastRefreshHash: null },
		{ transaction },
	);
	const grant = await issueGrant(database, session, transaction);
	const restoreGaps = await listRestoreGaps(database, transaction);
	return restoreGaps.length > 0 ? { ...grant, restoreGaps } : grant;
}

/** A refresh token works until a successor is used. After that, only a copy would come back. */
async function rotate(
	database: Database,
	{ sessionId, refreshHash, parentHash, issuedAt }: Grant,
	transaction: Transaction,
): Promise<SessionGrant | undefined> {
	const session = await database.sessions.findByPk(sessionId, { transaction });
	if (!session) return undefined;

	const cutoff = getExpiryCutoff("refreshToken");
	if (issuedAt < cutoff || ![refreshHash, parentHash].includes(session.lastRefreshHash)) {
		await session.destroy({ transaction });
		return undefined;
	}
	const lapsed = { sessionId, issuedAt: { [Op.lt]: cutoff } };
	await database.grants.destroy({ where: lapsed, transaction });
	await session.update({ lastRefreshHash: refreshHash, refreshedAt: new Date() }, { transaction });
	return issueGrant(database, session, transaction);
}

export async function refreshSession(
	database: Database,
	refreshToken: string,
): Promise<SessionGrant> {
	const refreshHash = digestOf(refreshToken);
	const grant = await database.grants.findByPk(refreshHash);
	const successor =
		grant &&
		(await withAccount(database, { id: grant.ownerId }, (_, transaction) =>
			rotate(database, grant, transaction),
		));
	if (successor) return successor;

	const wasDeleted = await database.deletedGrants.findByPk(refreshHash);
	throw new ApiError(wasDeleted ? "account_deleted" : "unauthorized");
}

async function requireCaller(database: Database, token: string): Promise<Caller> {
	const caller = await database.loadCaller(digestOf(token));
	if (!caller) throw new ApiError("unauthorized");
	return caller;
}

export async function authenticate(database: Database, token: string): Promise<Caller> {
	const caller = await requireCaller(database, token);
	if (caller.issuedAt < getExpiryCutoff("accessToken")) throw new ApiError("unauthorized");
	return caller;
}

/** Takes an expired token too, so that signing out never needs a refresh first. */
export async function endSession(database: Database, token: string): Promise<void> {
	const { sessionId } = await requireCaller(database, token);
	await database.sessions.destroy({ where: { id: sessionId } });
}
