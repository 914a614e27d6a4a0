import { BaseError, Sequelize } from "sequelize";
import { MigrationError } from "umzug";
import { SetupError } from "../setupError";
import { OwnerRows } from "./book/ownerRows";
import { createCallerLoader, type CallerLoader } from "./callerLoader";
import { migrate } from "./migrate";
import { defineAccountModels, type AccountModels } from "./models/accountModels";
import { defineBookModels } from "./models/bookModels";

export interface Database extends AccountModels {
	sequelize: Sequelize;
	loadCaller: CallerLoader;
	/** The only way to an owner's records. */
	getOwnerRows(ownerId: string): OwnerRows;
}

/** Connects, and brings the tables up to date. */
export async function openDatabase(url: string): Promise<Database> {
	const sequelize = new Sequelize(url, {
		logging: false,
		// `updatedAt` is the phone's, and Sequelize's timestamps would overwrite it.
		define: { timestamps: false, underscored: true },
		pool: { max: 10, acquire: 15_000 },
		dialectOptions: {
			connectionTimeoutMillis: 10_000,
			// Frees an owner's lock if the process that holds it freezes or loses its network.
			idle_in_transaction_session_timeout: 30_000,
		},
	});
	const accountModels = defineAccountModels(sequelize);
	const tables = { ...defineBookModels(sequelize), accounts: accountModels.accounts, sequelize };

	try {
		await migrate(sequelize);
	} catch (error) {
		await sequelize.close();
		if (!(error instanceof BaseError || error instanceof MigrationError)) throw error;
		const { host, pathname } = new URL(url);
		throw new SetupError(
			`Can't use the database at ${host}${pathname} (${error.message || "no answer"}). ` +
				"Check that PostgreSQL is running and that DATABASE_URL is right.",
		);
	}
	return {
		...accountModels,
		sequelize,
		loadCaller: createCallerLoader(accountModels.callers),
		getOwnerRows: (ownerId) => new OwnerRows(tables, ownerId),
	};
}
