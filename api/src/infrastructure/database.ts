import { BaseError, type Sequelize } from "sequelize";
import { SetupError } from "../setupError";
import { OwnerRows } from "./book/ownerRows";
import { createCallerLoader, type CallerLoader } from "./callerLoader";
import { createConnectionPool, DEFAULT_QUERY_TIMEOUT_MS } from "./connectionPool";
import { checkDatabaseSettings } from "./databaseSettings";
import { KeyedQueue } from "./keyedQueue";
import { isMigrationError, runMigrations } from "./migrate";
import { defineAccountModels, type AccountModels } from "./models/accountModels";
import { defineBookModels } from "./models/bookModels";

export interface Database extends AccountModels {
	sequelize: Sequelize;
	/**
	 * One caller's concurrent requests wait here and not in PostgreSQL, so that they occupy one
	 * pooled connection and leave the rest to other callers.
	 */
	connectionQueue: KeyedQueue;
	loadCaller: CallerLoader;
	/** The only way to an owner's records. */
	getOwnerRows(ownerId: string): OwnerRows;
}

/** Uses a pool without a query timeout, because a migration may rewrite a large table. */
async function prepareDatabase(url: string): Promise<void> {
	const sequelize = createConnectionPool(url, 0);
	try {
		await checkDatabaseSettings(sequelize);
		await runMigrations(sequelize);
	} catch (error) {
		if (!(error instanceof BaseError || isMigrationError(error))) throw error;
		const { host, pathname } = new URL(url);
		throw new SetupError(
			`Can't use the database at ${host}${pathname} (${error.message || "no answer"}). ` +
				"Check that PostgreSQL is running and that DATABASE_URL is right.",
		);
	} finally {
		await sequelize.close();
	}
}

/** Connects, and brings the tables up to date. A `queryTimeoutMs` of zero means no limit. */
export async function openDatabase(
	url: string,
	queryTimeoutMs: number = DEFAULT_QUERY_TIMEOUT_MS,
): Promise<Database> {
	await prepareDatabase(url);
	const sequelize = createConnectionPool(url, queryTimeoutMs);
	const accountModels = defineAccountModels(sequelize);
	const tables = { ...defineBookModels(sequelize), sequelize };
	return {
		...accountModels,
		sequelize,
		connectionQueue: new KeyedQueue(),
		loadCaller: createCallerLoader(accountModels.callers),
		getOwnerRows: (ownerId) => new OwnerRows(tables, ownerId),
	};
}
