import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import type { Sequelize } from "sequelize";
import { digestOf } from "../application/accounts/secrets";
import { ApiError } from "../application/apiError";
import type { Throttle, ThrottleLimits, ThrottleRule } from "../application/throttle";

/** Keeps the counters in PostgreSQL, so that every process counts together. */
export function postgresThrottle(sequelize: Sequelize, limits: ThrottleLimits): Throttle {
	const limiters = Object.fromEntries(
		Object.entries(limits).map(([rule, { tries, minutes }]) => [
			rule,
			new RateLimiterPostgres({
				storeClient: sequelize,
				storeType: "sequelize",
				tableName: "throttles",
				tableCreated: true,
				keyPrefix: rule,
				points: tries,
				duration: minutes * 60,
			}),
		]),
	) as Record<ThrottleRule, RateLimiterPostgres>;

	// Hashed, so that the table holds no email or address.
	const keyOf = (subject: string[]): string => digestOf(subject.join(" "));

	return {
		async spend(rule, ...subject) {
			try {
				await limiters[rule].consume(keyOf(subject));
			} catch (outcome) {
				if (!(outcome instanceof RateLimiterRes)) throw outcome;
				throw new ApiError("throttled", { retryAfter: Math.ceil(outcome.msBeforeNext / 1000) });
			}
		},
		async forgive(rule, ...subject) {
			await limiters[rule].delete(keyOf(subject));
		},
	};
}
