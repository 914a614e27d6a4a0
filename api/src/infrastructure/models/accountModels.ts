import { DataTypes, type Sequelize } from "sequelize";
import type { Interval } from "@halfmoon/domain/calendar/interval";
import type { OwnerSettings } from "@halfmoon/domain/records/owner";
import { getTableColumns, key, type Table } from "./columns";

const { DATE, INTEGER, JSONB, TEXT, UUID } = DataTypes;

export interface Account extends OwnerSettings {
	id: string;
	email: string;
	passwordHash: string;
	createdAt: Date;
	updatedAt: Date;
	stamp: Date;
	/** The last stamp taken in this owner's book. */
	head: Date;
	epoch: string;
	/** The stamps that restores have dropped. */
	stampGaps: Interval[];
}

export interface Session {
	id: string;
	ownerId: string;
	signedInAt: Date;
	refreshedAt: Date;
	/** The refresh token that was used last. */
	lastRefreshHash: string | null;
}

/** An access token and a refresh token, issued together. */
export interface Grant {
	refreshHash: string;
	tokenHash: string;
	/** The refresh token that was exchanged for this pair. */
	parentHash: string | null;
	sessionId: string;
	ownerId: string;
	issuedAt: Date;
}

/** A grant beside its owner's head, so that a pull with nothing new costs one query. */
export type Caller = Omit<Grant, "refreshHash" | "parentHash"> &
	Pick<Account, "head" | "epoch" | "stampGaps">;

interface ResetCode {
	emailHash: string;
	codeHash: string;
	tries: number;
	issuedAt: Date;
}

/** From the last sign-up in a backup until its restore. */
interface RestoreGap {
	epoch: string;
	start: Date;
	end: Date;
}

export interface AccountModels {
	accounts: Table<Account>;
	sessions: Table<Session>;
	grants: Table<Grant>;
	callers: Table<Caller>;
	/** All that is left of deleted accounts. */
	deletedGrants: Table<Pick<Grant, "refreshHash">>;
	resetCodes: Table<ResetCode>;
	restoreGaps: Table<RestoreGap>;
}

export function defineAccountModels(sequelize: Sequelize): AccountModels {
	const issue = { sessionId: UUID, ownerId: UUID, issuedAt: DATE };
	const position = { head: DATE, epoch: UUID, stampGaps: JSONB };
	return {
		accounts: sequelize.define(
			"accounts",
			{ ...getTableColumns("owner"), ...position, passwordHash: TEXT },
			{ tableName: "owners" },
		),
		sessions: sequelize.define("sessions", {
			id: key(UUID),
			ownerId: UUID,
			signedInAt: DATE,
			refreshedAt: DATE,
			lastRefreshHash: TEXT,
		}),
		grants: sequelize.define("grants", {
			refreshHash: key(TEXT),
			tokenHash: TEXT,
			parentHash: TEXT,
			...issue,
		}),
		callers: sequelize.define("callers", { tokenHash: key(TEXT), ...issue, ...position }),
		deletedGrants: sequelize.define("deletedGrants", { refreshHash: key(TEXT) }),
		resetCodes: sequelize.define("resetCodes", {
			emailHash: key(TEXT),
			codeHash: TEXT,
			tries: INTEGER,
			issuedAt: DATE,
		}),
		restoreGaps: sequelize.define("restoreGaps", { epoch: key(UUID), start: DATE, end: DATE }),
	};
}
