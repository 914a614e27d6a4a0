import { RateLimiterPostgres } from "rate-limiter-flexible";
import { QueryTypes, type Sequelize } from "sequelize";

/** Keeps the counters in PostgreSQL, so that every process counts together. */
export function createRateLimiter(
	sequelize: Sequelize,
	name: string,
	{ tries, minutes }: { tries: number; minutes: number },
): RateLimiterPostgres {
	// Omits each query's name: named prepared statements fail under transaction pooling.
	const storeClient = {
		async query({ text, values }: { text: string; values: unknown[] }) {
			return { rows: await sequelize.query(text, { type: QueryTypes.SELECT, bind: values }) };
		},
	};
	return new RateLimiterPostgres({
		storeClient,
		storeType: "client",
		tableName: "throttles",
		tableCreated: true,
		keyPrefix: name,
		points: tries,
		duration: minutes * 60,
	});
}
